const { projects } = require('../../jest.config');

/** The checks behind `npm run check:native`. They run Metro, so they are not part of `npm test`. */
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'logic'),
  displayName: 'native',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/native/*.check.ts'],
  testTimeout: 900_000,
  verbose: true,
};
