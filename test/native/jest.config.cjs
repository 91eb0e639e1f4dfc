const path = require('node:path');

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createProject({ watchPlugins, ...preset }) {
  const { [SCRIPT_PATTERN]: scriptTransform, ...assetTransforms } = preset.transform;
  const { caller } = scriptTransform[1];
  const appOptions = {
    presets: ['babel-preset-expo'],
    caller: { ...caller, supportsReactCompiler: true },
  };
  // No UI runtime exists under Jest, and compiling the worklets of dependencies is slow.
  const dependencyOptions = {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    caller,
  };

  return {
    ...preset,
    rootDir: path.dirname(require.resolve('../../package.json')),
    roots: ['<rootDir>/test/native'],
    // A file named *.test.ios.ts or *.test.android.ts runs on that platform only.
    testMatch: [`**/*.test?(.${caller.platform}).ts`],
    transform: {
      ...assetTransforms,
      'apps/mobile/src/.+\\.tsx?$': ['babel-jest', appOptions],
      [SCRIPT_PATTERN]: ['babel-jest', dependencyOptions],
    },
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
      // The package's "react-native" export is an ES module, which Jest cannot require.
      '^lucide-react-native/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/$1.js',
    },
    setupFilesAfterEnv: ['<rootDir>/test/native/support/install-fakes.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(createProject),
  // The first test of a cold run also transforms the modules that are loaded lazily.
  testTimeout: 180_000,
  maxWorkers: 2,
};
