/** Lower case and without accents, for comparing what people type. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\ufeff]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .trim();
}
