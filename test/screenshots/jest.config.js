const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'acceptance'),
  displayName: 'screenshots',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/screenshots/*.screenshots.ts'],
  testTimeout: 300_000,
};
