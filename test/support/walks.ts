import { createPoint, ORIGIN, SQUARE_OFFSETS } from './geodesy';

/** Synthetic walks. Offsets are meters east and north of the origin. */

export const WALK_START_MS = Date.UTC(2027, 0, 1, 10);

/** One lap of the 100 m square, ending on its start. */
export const SQUARE_LAP_OFFSETS = closeOffsets(SQUARE_OFFSETS);

export function closeOffsets(offsets) {
  return [...offsets, offsets[0]];
}

/** The offsets at every `stepM` along a polyline, followed by its last offset. */
export function sampleOffsets(offsets, stepM) {
  const samples = [];
  let edgeStartM = 0;
  for (let index = 1; index < offsets.length; index++) {
    const [[startEastM, startNorthM], [endEastM, endNorthM]] = [offsets[index - 1], offsets[index]];
    const lengthM = Math.hypot(endEastM - startEastM, endNorthM - startNorthM);
    while (samples.length * stepM < edgeStartM + lengthM - 1e-6) {
      const fraction = (samples.length * stepM - edgeStartM) / lengthM;
      samples.push([
        startEastM + (endEastM - startEastM) * fraction,
        startNorthM + (endNorthM - startNorthM) * fraction,
      ]);
    }
    edgeStartM += lengthM;
  }
  return [...samples, offsets.at(-1)];
}

/** One fix per offset, `intervalMs` apart, each reporting `speedMps`. */
export function createFixes(
  offsets,
  { startMs = WALK_START_MS, intervalMs = 1_000, speedMps = 1.4, accuracyM = 5, origin = ORIGIN } = {},
) {
  return offsets.map((offset, index) => {
    const { lat, lon } = createPoint(offset, origin);
    return { lat, lon, timestampMs: startMs + index * intervalMs, accuracyM, speedMps };
  });
}

/** One fix per `intervalMs` along a polyline: the first on its first offset, the last on its last. */
export function createWalkFixes(offsets, { speedMps = 1.4, intervalMs = 1_000, ...options } = {}) {
  return createFixes(sampleOffsets(offsets, (speedMps * intervalMs) / 1_000), {
    speedMps,
    intervalMs,
    ...options,
  });
}
