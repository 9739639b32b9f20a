const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  '@exodus/bytes',
  'encoding-sniffer',
  'tinyqueue',
  'd3-',
  'internmap',
];

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@tests/(.*)$': '<rootDir>/tests/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
};

const inNode = {
  ...common,
  testEnvironment: 'node',
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios', isServer: true } }] },
  setupFiles: ['<rootDir>/tests/support/seed.ts'],
};

const onPhone = (platform, testMatch) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', platform } }] },
  setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.ts'],
  testMatch,
});

/** With REFERENCE_DATA set to a folder of real files, Jest checks those instead. See docs/architecture.md. */
const projects = process.env.REFERENCE_DATA
  ? [{ ...inNode, displayName: 'reference', testMatch: ['<rootDir>/tests/reference/*.test.ts'] }]
  : [
      {
        ...inNode,
        displayName: 'node',
        testMatch: [
          '<rootDir>/src/{lib,utils,api,storage,services,constants}/**/*.test.ts',
          '<rootDir>/tests/project/*.test.ts',
        ],
      },
      onPhone('ios', ['<rootDir>/src/{device,startup}/**/*.test.ts', '<rootDir>/{src,tests}/**/!(*.android).test.tsx']),
      onPhone('android', ['<rootDir>/{src,tests}/**/*.android.test.tsx']),
    ];

module.exports = { projects, testTimeout: 120_000 };
