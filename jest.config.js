// The phone's own code paths, once as iOS and once as Android, on the fakes in tests/native/fakes.
function project(system) {
  // Watch plugins are no setting of a single project.
  const { watchPlugins, ...preset } = require(`jest-expo/${system}/jest-preset`);
  return {
    ...preset,
    // The hash library comes only as ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(@noble|')),
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/native/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/native/setup.ts'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: 2 };
