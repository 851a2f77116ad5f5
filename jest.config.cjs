const ESM_ONLY_PACKAGES = ['ofetch', 'destr', 'ufo', 'lucide-react-native', 'standard-navigation'];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['apps/mobile', 'production/mobile', 'dev/mobile'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['./apps/mobile/test/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm|', `.pnpm|${ESM_ONLY_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  // With an empty transform cache, the first test of a file also compiles React Native.
  testTimeout: 180_000,
};
