export type Axis = 'latitude' | 'longitude';

/** One half of a coordinate pair, with the details of its notation that tell a pair from other text. */
export type Angle = {
  /** Negative to the south and west. */
  degrees: number;
  /** Null when neither a hemisphere letter nor a label names it. */
  axis: Axis | null;
  hemispherePosition: 'prefix' | 'suffix' | null;
  /** 1 for degrees, 2 with minutes, 3 with seconds. */
  fieldCount: number;
  decimalSeparator: string | null;
  hasDegreeSign: boolean;
  /** True when the minutes or the seconds are 60 or more. */
  hasFieldOverflow: boolean;
};

const FRACTION = '(?:[.,]\\d+)?';
const LABEL = '(?:(LAT|LATITUDE|LON|LONG|LNG|LONGITUDE)\\.? ?[:=]? ?)?';
const HEMISPHERE = '([NSEW])?';
const SECONDS = `(?:(?: ?' ?|[ :])(\\d{1,2}${FRACTION})(?: ?")?| ?')?`;
const MINUTES_AND_SECONDS = `(?:(?: ?° ?|[ :])(\\d{1,2}${FRACTION})${SECONDS}| ?°)?`;
const ANGLE_PATTERN = new RegExp(
  `^${LABEL}${HEMISPHERE} ?([+-])?(\\d{1,3}${FRACTION})${MINUTES_AND_SECONDS} ?${HEMISPHERE}$`,
);

function getAxis(labelOrHemisphere: string): Axis {
  return /^(LAT|N|S)/.test(labelOrHemisphere) ? 'latitude' : 'longitude';
}

function findDecimalSeparator(field: string): string | null {
  return /[.,]/.exec(field)?.[0] ?? null;
}

/**
 * Parses degrees with optional minutes and seconds. Returns null for any other text, and for an angle that
 * contradicts itself, such as `-48N` or `LAT 15E`.
 *
 * @param text Uppercase and trimmed, with single spaces and ASCII digits, signs and quotes.
 */
export function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) return null;
  const [, label, prefix, sign, degreeField, minuteField, secondField, suffix] = match;
  const fields = [degreeField, minuteField, secondField].filter(Boolean);
  const hemisphere = prefix ?? suffix;
  const isNegative = hemisphere ? 'SW'.includes(hemisphere) : sign === '-';
  const axes = [label, hemisphere].filter(Boolean).map(getAxis);

  const isContradictory =
    (prefix && suffix) ||
    (sign && isNegative !== (sign === '-')) ||
    axes.some((axis) => axis !== axes[0]) ||
    fields.slice(0, -1).some(findDecimalSeparator);
  if (isContradictory) return null;

  const [degrees, minutes = 0, seconds = 0] = fields.map((field) => Number(field.replace(',', '.')));
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return {
    degrees: isNegative && magnitude > 0 ? -magnitude : magnitude,
    axis: axes[0] ?? null,
    hemispherePosition: prefix ? 'prefix' : suffix ? 'suffix' : null,
    fieldCount: fields.length,
    decimalSeparator: findDecimalSeparator(fields[fields.length - 1]),
    hasDegreeSign: text.includes('°'),
    hasFieldOverflow: minutes >= 60 || seconds >= 60,
  };
}
