const { dirname } = require('node:path');

const lucide = dirname(require.resolve('lucide-react-native'));
const SHIPPED_AS_SOURCE = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  'country-to-currency',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/src/testing/native-mocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  moduleNameMapper: { '^lucide-react-native/icons/(.*)$': `${lucide}/icons/$1.js` },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 60_000,
  // The query cache keeps free times for a minute, on a timer that outlives the last test.
  forceExit: true,
};
