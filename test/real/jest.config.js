const { projects, testTimeout } = require('../../jest.config');

if (!process.env.VEREDA_DATA) {
  throw new Error('Set VEREDA_DATA to the folder of real data that docs/preview.md describes.');
}

module.exports = {
  ...projects[0],
  testTimeout,
  displayName: 'real',
  testMatch: ['<rootDir>/test/real/*.test.ts'],
};
