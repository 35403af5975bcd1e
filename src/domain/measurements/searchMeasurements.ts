import type { Measurement } from '@/src/types/measurement';

import { memoizeByReference } from '../memoizeByReference';

/** Characters that Unicode does not decompose, with what people type for them. */
const CHARACTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[\\u0300-\\u036f${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTER_PATTERN, (character) => CHARACTER_FOLDS[character] ?? '');
}

const getSearchText = memoizeByReference(({ name, description }: Measurement) =>
  foldText(`${name}\n${description}`),
);

/** Keeps the measurements whose name or notes contain every word of `query`, ignoring case and accents. */
export function searchMeasurements(measurements: Measurement[], query: string): Measurement[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return measurements;
  return measurements.filter((measurement) =>
    words.every((word) => getSearchText(measurement).includes(word)),
  );
}
