const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@formatjs',
  'react-intl',
  'intl-messageformat',
  'nanoid',
  'clipper2-ts',
  'delaunator',
  'flatbush',
  'flatqueue',
  'robust-predicates',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${untranspiled.join('|')}))`,
];

const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['<rootDir>/jest.setup.js'],
  // The phone presets replace `fetch`, so tests that need a socket run in plain Node.
  testMatch: [
    '<rootDir>/src/{device,ui}/**/*.test.{js,jsx,ts,tsx}',
    '!**/*.node.test.js',
  ],
  transformIgnorePatterns,
});

module.exports = {
  // Only to stop a hang: no test is about time.
  testTimeout: 600_000,
  // A worker's memory grows with every suite, so it is replaced past this.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/src/{core,cli}/**/*.test.{js,ts}',
        '<rootDir>/{messages,plugins}/*.test.js',
        '<rootDir>/src/**/*.node.test.js',
      ],
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
