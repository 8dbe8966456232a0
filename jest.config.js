const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'lucide',
  'color',
];

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
    setupFilesAfterEnv: ['<rootDir>/tests/helpers/jestSetup.ts'],
    // Lucide's icons are .mjs files.
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first test of a file also compiles React Native when Jest's cache is empty.
  testTimeout: 120_000,
  projects: [
    createProject('android', ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('ios', ['<rootDir>/{services,tests/acceptance}/*.test.{ts,tsx}']),
  ],
};
