/** The checks behind `npm run check:native`. They run Metro, so they are not part of `npm test`. */
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.check.ts'],
  testTimeout: 900_000,
  verbose: true,
};
