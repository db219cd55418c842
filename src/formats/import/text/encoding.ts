const ENCODINGS = ['ascii', 'utf-8', 'utf-8-sig', 'utf-16', 'utf-16le', 'utf-16be', 'windows-1252'];

export async function decodeText(bytes: Uint8Array): Promise<string> {
  const { detect } = await import('jschardet');
  // The detector looks at 200 kB, and the first umlaut may come later. UTF-16 needs an even start.
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - 1000) & ~1;
  const encoding = detect(bytes.subarray(start), { detectEncodings: ENCODINGS })
    .encoding?.replace(/-sig$/i, '')
    .replace(/^ascii$/i, 'utf-8');
  const label = /^utf-16$/i.test(encoding ?? '') && bytes[0] === 0xfe ? 'utf-16be' : encoding;
  // Without `stream`, Node 20 reads Windows-1252 as Latin-1 and loses the euro sign.
  return new TextDecoder(label ?? 'utf-8').decode(bytes, { stream: true });
}

/** The detector's first use takes up to a second, which can pass while the owner picks a file. */
export async function prepareDecoding(): Promise<void> {
  await decodeText(Uint8Array.of(0x53, 0xfc, 0x64));
}
