import { normalizeLine, shortenText } from '@/domain/import/import-text';
import { joinText } from '@/domain/text/join-text';

const MAX_SAMPLE_COUNT = 50;
const MAX_SUMMARY_LENGTH = 36;

/** Returns the first distinct `texts` in one short line, as in `Algebra, Botany, Dra…`. */
export function summarizeTexts(texts: readonly string[]): string {
  return shortenText(normalizeLine(joinText([...new Set(texts.slice(0, MAX_SAMPLE_COUNT))], ', ')), MAX_SUMMARY_LENGTH);
}
