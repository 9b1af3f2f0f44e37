import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
// expo-router/testing-library installs Reanimated's mock, on which the bottom sheet throws.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

configure({ asyncUtilTimeout: 30_000 });

const EXPECTED_ERROR_MESSAGES = [
    // babel-jest leaves some gesture callbacks untransformed that Metro turns into worklets.
    'Some of the callbacks in the gesture are worklets',
    // Services dispatch from their own asynchronous work, which no act call can enclose.
    'not wrapped in act(',
];

const logError = console.error;
console.error = (...args: unknown[]): void => {
    if (!EXPECTED_ERROR_MESSAGES.some(message => String(args[0]).includes(message))) logError(...args);
};
