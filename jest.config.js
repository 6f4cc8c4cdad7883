const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@flyerhq',
  'gifted-charts-core',
  '@iconify-icons',
  '@kingstinct',
  'stemmer',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/**/*.test.tsx'],
  // The preset for one platform doesn't resolve the alias by itself.
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/nativeMocks.tsx'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };
