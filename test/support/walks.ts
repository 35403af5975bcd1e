import { convertFixToPoint } from '@/src/domain/recording/classifyFix';
import { listTrackPoints } from '@/src/domain/recording/track';
import { advanceTrackFilter, finishTrackFilter, startTrackFilter } from '@/src/domain/recording/trackFilter';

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

/** A seeded generator of standard normal values: a 32-bit linear congruential generator and Box-Muller. */
function createNormalGenerator(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  const generateUniform = () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return (state + 0.5) / 2 ** 32;
  };
  return () => Math.sqrt(-2 * Math.log(generateUniform())) * Math.cos(2 * Math.PI * generateUniform());
}

/**
 * Adds first-order Gauss-Markov noise, the usual model of GPS error. `deviationM` is the standard deviation
 * per axis, and `correlationCount` is the correlation time in samples; 0 gives white noise.
 */
export function addNoise(offsets, { seed, deviationM = 2, correlationCount = 60 }) {
  const generateNormal = createNormalGenerator(seed);
  const correlation = Math.exp(-1 / correlationCount);
  let errors = [generateNormal(), generateNormal()];
  return offsets.map((offset) => {
    errors = errors.map((error) => correlation * error + Math.sqrt(1 - correlation ** 2) * generateNormal());
    return offset.map((valueM, axis) => valueM + deviationM * errors[axis]);
  });
}

/** One recorded point per offset. The points at `gapIndexes` end a gap. */
export function createGpsPoints(offsets, { gapIndexes = [], ...options } = {}) {
  return createFixes(offsets, options).map((fix, index) => ({
    ...convertFixToPoint(fix),
    ...(gapIndexes.includes(index) && { isAfterGap: true }),
  }));
}

/** The points that one recording interval yields. */
export function filterFixes(fixes, baseTrack = null) {
  return listTrackPoints(finishTrackFilter(fixes.reduce(advanceTrackFilter, startTrackFilter(baseTrack))));
}
