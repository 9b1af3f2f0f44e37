const { availableParallelism } = require('node:os');
const expoPreset = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    'lucide-react-native',
    '@shopify/flash-list',
    '@gorhom',
    '@siteed',
    '@dr.pogodin',
    '@noble',
    '@audio',
    'uuid',
    'immer',
    '@reduxjs/toolkit',
    'react-redux',
];

const swcTransform = ['@swc/jest', { jsc: { target: 'es2022' } }];

const commonOptions = {
    moduleNameMapper: { '^~/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/.dev-data/'],
};

const nodeOptions = {
    ...commonOptions,
    testEnvironment: 'node',
    transform: { '\\.m?[jt]s$': swcTransform },
    transformIgnorePatterns: ['/node_modules/(?!(uuid|@noble|@audio|birpc)/)'],
};

const reactNativeOptions = {
    ...commonOptions,
    moduleNameMapper: {
        ...commonOptions.moduleNameMapper,
        // The entry that Metro uses. In the CommonJS build, worklets capture the whole react-native module and evaluate its getters.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
        // lucide-react-native ships .mjs files, which the preset does not transform.
        '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'],
        // The AAC decoder reads import.meta.url, which the preset compiles for Metro only.
        '/node_modules/@audio/.+\\.js$': swcTransform,
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`, ...expoPreset.transformIgnorePatterns.slice(1)],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/screen-test-setup.ts'],
};

const phoneEntryOptions = {
    ...reactNativeOptions,
    transform: { ...reactNativeOptions.transform, '\\.css$': '<rootDir>/dev/testing/css-transformer.js' },
    testMatch: ['**/*.phone.test.tsx'],
};

module.exports = {
    // The first screen test compiles React Native when the transform cache is cold.
    testTimeout: 240_000,
    // The default leaves one core unused, which is half of a 2-core machine.
    maxWorkers: Math.min(availableParallelism(), 4),
    workerIdleMemoryLimit: '1500MB',
    projects: [
        {
            ...nodeOptions,
            displayName: 'services',
            testMatch: ['**/*.test.ts'],
            testPathIgnorePatterns: ['/node_modules/', '\\.(corpus|native)\\.test\\.ts$'],
        },
        { ...nodeOptions, displayName: 'corpus', testMatch: ['**/*.corpus.test.ts'] },
        { ...nodeOptions, displayName: 'native', testMatch: ['**/*.native.test.ts'] },
        {
            ...reactNativeOptions,
            displayName: 'screens',
            preset: 'jest-expo',
            testMatch: ['**/*.test.tsx'],
            testPathIgnorePatterns: ['/node_modules/', '\\.phone\\.test\\.tsx$'],
        },
        { ...phoneEntryOptions, displayName: 'phone-ios', preset: 'jest-expo/ios' },
        { ...phoneEntryOptions, displayName: 'phone-android', preset: 'jest-expo/android' },
    ],
};
