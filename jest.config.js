const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  'react-error-boundary',
  'd3-',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    fakeTimers: { enableGlobally: true },
    roots: ['<rootDir>/test'],
    testPathIgnorePatterns: ['<rootDir>/test/native/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { displayName: 'native', roots: ['<rootDir>/test/native'] },
  ],
};
