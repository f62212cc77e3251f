const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const shared = {
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // The phone presets would get its ES module, which they do not transform.
    '^uuid$': require.resolve('uuid'),
  },
};

const inNode = (displayName, folders) => ({
  ...shared,
  displayName,
  testMatch: [`<rootDir>/${folders}/**/*.test.ts`],
});

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // The entry's plural rules ship only as ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@formatjs|'),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phoneSetup.ts'],
  testMatch: ['<rootDir>/{src,targets,test}/**/*.test.tsx'],
});

// A `.test.ts` file runs in plain Node, and a `.test.tsx` file once under each phone preset.
module.exports = {
  // With a cold cache, the test that first boots the app also waits for Babel to compile all of it.
  testTimeout: 600_000,
  projects: [
    inNode('unit', '{src,targets,dev,scripts,plugins}'),
    inNode('server', '{server,test}'),
    onPhone('ios'),
    onPhone('android'),
  ],
};
