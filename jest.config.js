/** Packages that ship untranspiled code. Each name also matches the names that start with it. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rnmapbox',
  '@gorhom',
  'uuid',
  '@shopify/flash-list',
];

const PHONE_DIRECTORIES = ['<rootDir>/src/platform/', '<rootDir>/modules/'];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/.cache/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/**/*.test.tsx',
      ...PHONE_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/mockNativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.ts'],
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/test/integration/',
        ...PHONE_DIRECTORIES,
      ],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...sharedOptions,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
    },
  ],
};
