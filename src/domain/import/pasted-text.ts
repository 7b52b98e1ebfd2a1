import { listLinkFragments } from '@/domain/formats/link/fragments';

/** Returns true when `text` has no link, and has tabs or several lines with commas or semicolons. */
export function isSpreadsheetText(text: string): boolean {
  if (listLinkFragments(text).length > 0) return false;
  const content = text.trim();
  return content.includes('\t') || (/[\r\n]/.test(content) && /[,;]/.test(content));
}
