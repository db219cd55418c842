import { buf } from 'crc-32';
import JSZip from 'jszip';
import type { Pace } from '@/domain/pacer';
import { checkSize, Refusal } from '../refusal';

/** What JSZip's types leave out. Its version is pinned for the sake of `_data`. */
interface Member extends JSZip.JSZipObject {
  /** From the zip file's directory. An empty member has neither. */
  _data: { uncompressedSize?: number; crc32?: number };
  internalStream: (type: 'uint8array') => JSZip.JSZipStreamHelper<Uint8Array>;
}

const sizeOf = ({ _data }: Member): number => (_data.uncompressedSize ?? 0) >>> 0;

function damaged(): never {
  throw new Refusal('damaged');
}

function unpack(member: Member, advance: (bytes: number) => Promise<void>): Promise<Uint8Array> {
  const bytes = new Uint8Array(sizeOf(member));
  let [length, checksum] = [0, 0];
  const stream = member.internalStream('uint8array');
  return new Promise((resolve, reject) => {
    const refuse = (): void => reject(new Refusal('damaged'));
    stream
      .on('data', (chunk) => {
        stream.pause();
        length += chunk.length;
        if (length > bytes.length) return refuse();
        bytes.set(chunk, length - chunk.length);
        checksum = buf(chunk, checksum);
        void advance(chunk.length).then(() => length <= bytes.length && stream.resume());
      })
      .on('error', refuse)
      .on('end', () => (checksum === (member._data.crc32 ?? 0) ? resolve(bytes) : refuse()))
      .resume();
  });
}

/** The members whose names match. Their sizes are added up before anything is unpacked. */
export async function unzip(
  bytes: Uint8Array,
  names: RegExp,
  pace: Pace,
): Promise<Map<string, Uint8Array>> {
  const members = (await JSZip.loadAsync(bytes).catch(damaged)).file(names) as Member[];
  const size = members.reduce((sum, member) => sum + sizeOf(member), 0);
  checkSize(size);
  const unpacked = new Map<string, Uint8Array>();
  let done = 0;
  for (const member of members)
    unpacked.set(member.name, await unpack(member, (count) => pace((done += count) / size)));
  return unpacked;
}
