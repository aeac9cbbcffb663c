const preset = require('@react-native/jest-preset');

/** Dependencies that publish ES modules, JSX or Flow, and so need Babel. */
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'linkify-it',
  'lucide-react-native',
  'nanoid',
  'qr',
  'standard-navigation',
  'uc.micro',
];

// Without `configFile`, Babel would look for its configuration in the working directory.
const babelTransform = ['babel-jest', { configFile: require.resolve('./babel.config.js') }];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    resolver: '<rootDir>/test/resolver.js',
    transform: {
      '^.+\\.(js|ts|tsx)$': babelTransform,
      '^.+\\.mjs$': babelTransform,
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = { projects: ['android', 'ios'].map(createProject), testTimeout: 60_000 };
