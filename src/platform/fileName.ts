const LONGEST_STEM = 80;

/** The owner's text as part of a file name: no separators, and nothing that hides the file. */
export function safeFileName(name: string): string {
  const dot = name.lastIndexOf('.');
  const stem = name
    .slice(0, dot)
    .replace(/[^\p{L}\p{N}()+-]+/gu, ' ')
    .trim();
  return [...stem].slice(0, LONGEST_STEM).join('') + name.slice(dot);
}
