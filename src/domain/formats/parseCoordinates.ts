import type { Coordinate } from '@/src/types/geometry';

import { parseAngle, type Angle, type Axis } from './parseAngle';

export type ParsedCoordinates =
  { kind: 'coordinate'; coordinate: Coordinate } | { kind: 'outOfRange'; axis: Axis } | { kind: 'text' };

type AnglePair = { latitude: Angle; longitude: Angle };

/** Longer than any supported notation. It bounds the search for the separator. */
const MAX_TEXT_LENGTH = 120;

const SEPARATOR_PATTERN = /^ ?[,;/]? ?/;

function normalizeText(text: string): string {
  return (
    text
      .replace(/[º˚]/g, '°')
      .replace(/[′‘’´`ʹʼ]/g, "'")
      .replace(/[″“”ʺ]|''/g, '"')
      // Folds full-width characters. It must follow the replacements above, whose symbols it decomposes.
      .normalize('NFKC')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      // Both ranges of Arabic-Indic digits start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066B/g, '.')
      .replace(/[\u060C\u3001]/g, ',')
      // Text copied from a web page can hold zero-width and directional characters.
      .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
      .toUpperCase()
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/^GEO:/, '')
      .replace(/^\( ?(.*?) ?\)$/, '$1')
  );
}

/** Such a number could as well belong to an address, a postal code or a phone number. */
function isPlainInteger(angle: Angle): boolean {
  return angle.decimalSeparator === null && !angle.hasDegreeSign;
}

function isCoordinatePair(first: Angle, separator: string, second: Angle): boolean {
  if (
    first.decimalSeparator &&
    second.decimalSeparator &&
    first.decimalSeparator !== second.decimalSeparator
  ) {
    return false;
  }
  if (first.axis && second.axis) {
    return first.axis !== second.axis && first.hemispherePosition === second.hemispherePosition;
  }
  if (first.axis || second.axis || separator === '') return false;
  if (first.hasDegreeSign || second.hasDegreeSign) return first.hasDegreeSign && second.hasDegreeSign;
  if (first.fieldCount !== second.fieldCount) return false;
  // `114 55` is a postal code, and `48 12.5` is one angle with minutes.
  if (separator === ' ') return !isPlainInteger(first) && !isPlainInteger(second);
  // `48,15` is one number with a decimal comma, and `12/3` is a lot number.
  return ![',', '/'].includes(separator) || !isPlainInteger(first) || !isPlainInteger(second);
}

/** Commas and spaces also occur inside an angle, so every index is tried as the end of the first one. */
function findAnglePairs(text: string): AnglePair[] {
  const pairs: AnglePair[] = [];
  for (let index = 1; index < text.length; index++) {
    const first = text[index - 1] === ' ' ? null : parseAngle(text.slice(0, index));
    if (!first) continue;
    const separator = SEPARATOR_PATTERN.exec(text.slice(index))?.[0] ?? '';
    const second = parseAngle(text.slice(index + separator.length));
    if (!second || !isCoordinatePair(first, separator, second)) continue;
    pairs.push(
      first.axis === 'longitude'
        ? { latitude: second, longitude: first }
        : { latitude: first, longitude: second },
    );
  }
  return pairs;
}

function findOutOfRangeAxis({ latitude, longitude }: AnglePair): Axis | null {
  if (latitude.hasFieldOverflow || Math.abs(latitude.degrees) > 90) return 'latitude';
  return longitude.hasFieldOverflow || Math.abs(longitude.degrees) > 180 ? 'longitude' : null;
}

/**
 * Reads a search query as a coordinate pair. Latitude comes first unless hemisphere letters or labels say
 * otherwise. A query with no reading, or with more than one, is `text`.
 */
export function parseCoordinates(text: string): ParsedCoordinates {
  const normalizedText = normalizeText(text);
  const pairs = normalizedText.length > MAX_TEXT_LENGTH ? [] : findAnglePairs(normalizedText);
  if (pairs.length !== 1) return { kind: 'text' };

  const { latitude, longitude } = pairs[0];
  const axis = findOutOfRangeAxis(pairs[0]);
  if (!axis) return { kind: 'coordinate', coordinate: { lat: latitude.degrees, lon: longitude.degrees } };

  // For example `300 N 200 W`.
  const isStreetGridAddress = [latitude, longitude].every(
    (angle) => angle.hemispherePosition && angle.fieldCount === 1 && isPlainInteger(angle),
  );
  return isStreetGridAddress ? { kind: 'text' } : { kind: 'outOfRange', axis };
}
