const path = require('node:path');

/** Packages that publish Flow, JSX or ES modules only. */
const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'd3-[^/]*',
  'internmap',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    transform: {
      '\\.(m?js|tsx?)$': ['babel-jest', { configFile: path.join(__dirname, 'babel.config.js') }],
    },
    transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
