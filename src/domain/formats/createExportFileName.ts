const MAX_FILE_NAME_BYTE_COUNT = 255;
const DEFAULT_STEM = 'measurement';

/** Persian and Indic spelling needs the zero-width non-joiner and joiner inside a word. */
const WORD_PATTERN = /[\p{L}\p{N}](?:[\u200C\u200D]?[\p{L}\p{N}\p{M}])*/gu;

/** A base character with its combining marks and any separator or joiner before it. */
const CLUSTER_PATTERN = /[-\u200C\u200D]?\P{M}\p{M}*/gu;

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function truncateStem(stem: string, maxByteCount: number): string {
  let truncatedStem = '';
  for (const cluster of stem.match(CLUSTER_PATTERN) ?? []) {
    if (countUtf8Bytes(truncatedStem + cluster) > maxByteCount) break;
    truncatedStem += cluster;
  }
  return truncatedStem;
}

function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((field) => String(field).padStart(2, '0'))
    .join('-');
}

/**
 * Joins the words of `name`, in any script, and the local date with hyphens: `Lot-12-3-2027-01-07.kml`.
 * The result is at most 255 bytes of UTF-8.
 *
 * @param extension Without the leading dot.
 */
export function createExportFileName(name: string, date: Date, extension: string): string {
  const suffix = `-${formatLocalDate(date)}.${extension}`;
  const words = name.normalize('NFC').match(WORD_PATTERN) ?? [];
  const stem = truncateStem(words.join('-'), MAX_FILE_NAME_BYTE_COUNT - countUtf8Bytes(suffix));
  return (stem || DEFAULT_STEM) + suffix;
}
