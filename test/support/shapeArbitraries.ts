import fc from 'fast-check';

export const ANTIMERIDIAN_ORIGIN = { lat: -16.8, lon: 179.9995 };

/** A uniform distribution; `fc.double` concentrates near zero. */
export function createUniformArbitrary(min, max) {
  return fc.integer({ min: 0, max: 1e9 }).map((step) => min + ((max - min) * step) / 1e9);
}

export const originArbitrary = fc.oneof(
  fc.record({ lat: createUniformArbitrary(-85, 85), lon: createUniformArbitrary(-180, 180) }),
  fc.constantFrom(ANTIMERIDIAN_ORIGIN, { lat: 0, lon: 0 }),
);

/** Offsets of a simple ring in either direction, with every edge between 28 and 100 m from the origin. */
export const starOffsetsArbitrary = fc
  .record({
    radiiM: fc.array(createUniformArbitrary(40, 100), { minLength: 4, maxLength: 80, size: 'max' }),
    startAngle: createUniformArbitrary(0, 2 * Math.PI),
    direction: fc.constantFrom(1, -1),
  })
  .map(({ radiiM, startAngle, direction }) =>
    radiiM.map((radiusM, index) => {
      const angle = startAngle + (direction * 2 * Math.PI * index) / radiiM.length;
      return [radiusM * Math.cos(angle), radiusM * Math.sin(angle)];
    }),
  );
