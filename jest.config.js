const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

// A zone with daylight saving, so that time bugs show on every machine.
process.env.TZ = 'Europe/Berlin';

const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^@workbook-reader/(.*)$': '<rootDir>/node_modules/read-excel-file/commonjs/$1',
};
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@wuba',
  'echarts',
  'zrender',
  'kysely',
  'lucide-react-native',
];
const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/scripts', '<rootDir>/__mocks__'],
  testEnvironment: '<rootDir>/test/environment.js',
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')}))`],
};

function phoneProject(name, { watchPlugins, passWithNoTests, ...preset }) {
  return {
    ...preset,
    ...shared,
    displayName: name,
    testMatch: ['**/*.phone.test.ts?(x)'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    moduleNameMapper: { ...preset.moduleNameMapper, ...aliases },
    setupFilesAfterEnv: ['@shopify/flash-list/jestSetup', '<rootDir>/test/phone/setup.ts'],
  };
}

module.exports = {
  // A phone test that starts on a cold cache first has React Native compiled.
  testTimeout: 300_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
      moduleNameMapper: aliases,
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    },
    phoneProject('ios', iosPreset),
    phoneProject('android', androidPreset),
  ],
};
