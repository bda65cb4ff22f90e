const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  'react-error-boundary',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['android', 'ios'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/src'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    // Fault injection is slow. writeFaults.test.tsx selects the few flows that differ on iOS.
    testPathIgnorePatterns: platform === 'ios' ? ['<rootDir>/test/faults/(?!writeFaults)'] : [],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/@react-native/babel-preset/',
    ],
  })),
};
