const fake = name => `<rootDir>/test/support/fakes/${name}`;

const WITHOUT_FLOW = [
  'react-native-(reanimated|worklets|gesture-handler|screens|svg)',
  '@react-navigation|standard-navigation|@shopify|lucide-react-native',
  '@reduxjs|react-redux|immer|uuid',
].join('|');

// The phone's screens, against a real server. Tests without a screen end in .ts and run in Vitest.
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  testTimeout: 120_000,
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    [`node_modules/(${WITHOUT_FLOW})/.*\\.m?[jt]sx?$`]:
      '<rootDir>/test/support/quickTransformer.js',
    '\\.m?[jt]sx?$': ['babel-jest', {configFile: require.resolve('./babel.config.js')}],
  },
  transformIgnorePatterns: [
    `node_modules/(?!@?react-native|${WITHOUT_FLOW})`,
    // React Native's renderer is large, and already compiled.
    'Renderer/implementations/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/aroundTests.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@bam.tech/react-native-image-resizer$': fake('resizer'),
    '^@dr.pogodin/react-native-fs$': fake('fileSystem'),
    '^@react-native-async-storage/async-storage$': fake('asyncStorage'),
    '^@react-native-community/datetimepicker$': fake('datePicker'),
    '^@react-native-community/netinfo$': fake('netInfo'),
    '^react-native-image-picker$': fake('imagePicker'),
    '^react-native-keychain$': fake('keychain'),
    '^react-native-vision-camera$': fake('visionCamera'),
    '^react-native-webview$': fake('webView'),
    // Their builds for React Native need a phone's networking.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
};
