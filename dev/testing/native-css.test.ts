import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { compileNativeCss, listClassNames } from './native-css';

const UNSUPPORTED_CLASS_NAMES = ['text-start', 'grid', 'truncate', 'bg-unknown'];
const classNames = listClassNames();
let rules;

beforeAll(async () => {
    ({ rules } = cssToReactNativeRuntime(await compileNativeCss([...classNames, ...UNSUPPORTED_CLASS_NAMES])));
});

function isDropped(className) {
    return !rules[className] || rules[className].warnings !== undefined;
}

test('lists classes from attributes, conditions, constants and template literals', () => {
    expect(classNames).toEqual(expect.arrayContaining(['max-w-content', 'opacity-40', 'text-right', 'h-3']));
});

test.each(UNSUPPORTED_CLASS_NAMES)('detects that native NativeWind drops %s', className => {
    expect(isDropped(className)).toBe(true);
});

test('the app uses no class that native NativeWind drops', () => {
    expect(classNames.filter(isDropped)).toEqual([]);
});

test('the app uses no direction variant, which native NativeWind always applies', () => {
    expect(classNames.filter(className => /\b(rtl|ltr):/.test(className))).toEqual([]);
});

test('the app uses no class that remounts a component when it is added after the first render', () => {
    const causesRemount = rule => rule?.variables || rule?.animation || rule?.container;
    expect(classNames.filter(className => causesRemount(rules[className]))).toEqual([]);
});
