const untranspiledPackages = [
  '(jest-)?react-native.*',
  '@react-native(-community)?',
  'expo.*',
  '@expo(-google-fonts)?',
  '@react-navigation',
  '@gorhom',
  '@sentry',
  '@shopify/flash-list',
  'bad-words',
  'badwords-list',
  'kdbush',
  'supercluster',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/__tests__/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
    // The path aliases of tsconfig.json.
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|dev)/(.*)$': '<rootDir>/$1/$2',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
  // Each screen test loads the whole app, and a worker slows down as those copies accumulate.
  workerIdleMemoryLimit: '800MB',
};
