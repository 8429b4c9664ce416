// A zone with daylight saving time, so that date arithmetic is tested across clock changes.
process.env.TZ = 'Europe/London';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const modulePathIgnorePatterns = ['/dist/', '<rootDir>/dev/.data/'];
const emulatorSetupFiles = ['<rootDir>/test/support/setUpEmulatorTests.ts'];

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(.pnpm|react-native|@react-native|expo|@expo|@react-navigation|@shopify|standard-navigation))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    createNodeProject('unit', ['domain', 'store', 'services', 'tooling']),
    { ...createNodeProject('server', ['rules', 'functions']), setupFiles: emulatorSetupFiles },
    {
      ...createNodeProject('integration', ['integration']),
      resolver: '<rootDir>/test/support/resolvePhoneFirestore.js',
      setupFiles: emulatorSetupFiles,
      transformIgnorePatterns: ['/node_modules/(?!@firebase/firestore/)'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
