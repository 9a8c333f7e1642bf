const path = require('node:path');

const lucideIcons = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons');

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest runs CommonJS, and takes the browser's build of tus as Metro does.
    '^lucide-react-native/icons/(.*)$': `${lucideIcons}/$1.js`,
    '^tus-js-client$': require.resolve('tus-js-client').replace(/node(.index\.js)$/, 'browser$1'),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|standard-navigation|@shopify/flash-list))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  projects: [project('android'), project('ios')],
  testTimeout: 60_000,
  maxWorkers: 2,
};
