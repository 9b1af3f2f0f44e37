import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
// expo-router/testing-library installs Reanimated's mock, on which the bottom sheet throws.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

configure({ asyncUtilTimeout: 30_000 });

function suppressMessage(method: 'error' | 'warn', expectedText: string): void {
    const logMessage = console[method];
    console[method] = (...args: unknown[]): void => {
        if (!String(args[0]).includes(expectedText)) logMessage(...args);
    };
}

// Services dispatch from their own asynchronous work, which no act call can enclose.
suppressMessage('error', 'not wrapped in act(');
// The bottom sheet looks for a native view, which the test renderer does not create.
suppressMessage('warn', "Couldn't find the scrollable node handle id");
// babel-jest leaves some gesture callbacks untransformed that Metro turns into worklets.
suppressMessage('error', 'Some of the callbacks in the gesture are worklets');
