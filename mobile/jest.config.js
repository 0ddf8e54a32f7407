const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const SHIPPED_AS_ESM = 'sonner-native|lucide-react-native|three|@react-three|@gorhom';

module.exports = {
  testTimeout: 240_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // As Metro does: its worklets compile only from its source.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${SHIPPED_AS_ESM}|`),
    ),
    globalSetup: './test/support/start-server.js',
    globalTeardown: './test/support/stop-server.js',
    setupFilesAfterEnv: ['./test/support/setup.js'],
  })),
};
