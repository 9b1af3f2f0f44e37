/** Rules against code that works in Node and Chromium but not on a phone. */

const NOT_IN_HERMES = 'Hermes does not provide it.';

const MISSING_GLOBALS = [
    'Atomics',
    'Buffer',
    'document',
    'FinalizationRegistry',
    'Iterator',
    'localStorage',
    'location',
    'MessageChannel',
    'navigator',
    'SharedArrayBuffer',
    'WebAssembly',
    'window',
    'Worker',
];

const MISSING_PROPERTIES = [
    { object: 'Array', property: 'fromAsync' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Promise', property: 'try' },
    { object: 'RegExp', property: 'escape' },
    ...['toSorted', 'fromBase64', 'toBase64', 'fromHex', 'toHex'].map(property => ({ property })),
];

const ITERATOR_HELPER = 'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]';

const RESTRICTED_SYNTAX = {
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|PluralRules|getCanonicalLocales)$/]':
        NOT_IN_HERMES,
    'MemberExpression[property.name=/^(formatRange|formatToParts)$/]': 'Hermes implements only format on both platforms.',
    'NewExpression[callee.object.name="Intl"] Property[key.name=/^(notation|roundingMode|signDisplay|unit)$/]':
        'Hermes does not implement this option on both platforms.',
    [`${ITERATOR_HELPER}[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0]`]:
        'Hermes has no iterator helpers. Spread the iterator into an array.',
    [`${ITERATOR_HELPER}[object.callee.property.name="matchAll"]`]: 'Hermes has no iterator helpers. Spread the matches into an array.',
    'MemberExpression[property.name=/^(reason|throwIfAborted)$/]:matches([object.name=/signal$/i], [object.property.name="signal"])':
        "React Native's AbortController sets no reason, and its signal has no throwIfAborted.",
    'NewExpression[callee.name="TextDecoder"][arguments.length>0][arguments.0.value!="utf-8"]': "Expo's TextDecoder decodes only UTF-8.",
    'Literal[regex.flags=/v/]': 'Hermes does not support the regular expression flag v.',
    'JSXOpeningElement[name.object.name="Animated"] > JSXAttribute[name.name="className"]':
        'NativeWind drops className beside an animated style. Put it on a View inside.',
    'JSXOpeningElement[name.name=/^(BottomSheet.*|FlashList|Modal|Snackbar|Svg|Swipeable)$/] > JSXAttribute[name.name=/className$/i]':
        'On a phone, NativeWind styles only the components of react-native. Use style.',
};

module.exports = {
    'import/no-nodejs-modules': 'error',
    'no-restricted-globals': ['error', ...MISSING_GLOBALS.map(name => ({ name, message: NOT_IN_HERMES }))],
    'no-restricted-properties': ['error', ...MISSING_PROPERTIES.map(restriction => ({ ...restriction, message: NOT_IN_HERMES }))],
    'no-restricted-syntax': ['error', ...Object.entries(RESTRICTED_SYNTAX).map(([selector, message]) => ({ selector, message }))],
};
