const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'd3-|internmap|lucide-react-native|geolib';

// West of UTC and with daylight saving, so that code that confuses local time and UTC fails.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1GB',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/test/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  })),
};
