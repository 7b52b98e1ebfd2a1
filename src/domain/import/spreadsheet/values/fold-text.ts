/** Returns `text` in lower case, with full-width forms, Latin accents and every kind of dash reduced to ASCII. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\p{Pd}~∼−]/gu, '-');
}
