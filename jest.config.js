const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  '@reduxjs',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server/(?!src/domain)', '<rootDir>/build'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^@domain/(.*)$': '<rootDir>/server/src/domain/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  projects: [
    createProject('android'),
    // Screens and native adapters differ by platform. The rest is plain logic, which one run covers.
    { ...createProject('ios'), testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/device/**/*.test.ts'] },
  ],
};
