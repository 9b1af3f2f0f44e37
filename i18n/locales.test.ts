import { difference, uniq } from 'es-toolkit';
import PluralRules from 'intl-pluralrules/plural-rules';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildLocaleIndex, computeCompleteness, LOCALE_INDEX_PATH, readLocaleStrings, removePluralSuffix } from '~/scripts/locale-files';
import { INTERFACE_LANGUAGES } from './languages';

const SOURCE_DIRECTORIES = ['bootstrap', 'components', 'features', 'i18n'];
/** A config plugin writes these groups into the native projects. */
const NATIVE_GROUPS = ['permissions', 'recordingNotification'];
const SCRIPT_PATTERNS = [
    /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u,
    ...`Arabic Armenian Bengali Cyrillic Devanagari Ethiopic Georgian Greek Gujarati Gurmukhi Hangul Hebrew Kannada Khmer Lao Latin
        Malayalam Myanmar Oriya Sinhala Tamil Telugu Thaana Thai Tibetan`
        .split(/\s+/)
        .map(script => new RegExp(`\\p{sc=${script}}`, 'u')),
];

const englishStrings = readLocaleStrings('en');
const englishKeys = uniq([...englishStrings.keys()].map(removePluralSuffix));

function listPlaceholders(text = '') {
    return (text.match(/\{\{.*?\}\}|[{}]/g) ?? []).sort().join();
}

function getEnglishString(key: string) {
    return englishStrings.get(key) ?? englishStrings.get(`${removePluralSuffix(key)}_other`);
}

function readSourceText() {
    return SOURCE_DIRECTORIES.map(directory => path.join(__dirname, '..', directory))
        .flatMap(directory => readdirSync(directory, { recursive: true }).map(name => path.join(directory, String(name))))
        .filter(filePath => /(?<!\.test)\.tsx?$/.test(filePath))
        .map(filePath => readFileSync(filePath, 'utf8'))
        .join('\n');
}

it('has a current locale index, which `npm run locales` writes', () => {
    expect(readFileSync(LOCALE_INDEX_PATH, 'utf8')).toBe(buildLocaleIndex());
});

it('has no English key that the source does not use', () => {
    const sourceText = readSourceText();
    const unusedKeys = englishKeys.filter(key => {
        const [group] = key.split('.');
        const isGroupIndexed = sourceText.includes(`\`${group}.\${`);
        return !sourceText.includes(`'${key}'`) && !isGroupIndexed && !NATIVE_GROUPS.includes(group);
    });
    expect(unusedKeys).toEqual([]);
});

it('has every tier 1 language complete', () => {
    const incompleteLanguages = INTERFACE_LANGUAGES.filter(({ code, tier }) => tier === 1 && computeCompleteness(code) < 100);
    expect(incompleteLanguages.map(({ code }) => code)).toEqual([]);
});

it('has at least 100 strings in every language except Kalaallisut', () => {
    const sparseLanguages = INTERFACE_LANGUAGES.filter(({ code }) => readLocaleStrings(code).size < 100);
    expect(sparseLanguages.filter(({ code }) => code !== 'kl')).toEqual([]);
});

describe('every locale file', () => {
    const locales = INTERFACE_LANGUAGES.map(language => ({ ...language, strings: [...readLocaleStrings(language.code)] }));

    /** Returns "code key" for each string that fails the check. */
    function findViolations(isViolation: (entry: { key: string; text: string; languageName: string }) => boolean) {
        return locales.flatMap(({ code, name, strings }) =>
            strings.filter(([key, text]) => isViolation({ key, text, languageName: name })).map(([key]) => `${code} ${key}`),
        );
    }

    it('has only keys that English has', () => {
        expect(findViolations(({ key }) => getEnglishString(key) === undefined)).toEqual([]);
    });

    it('has no blank string', () => {
        expect(findViolations(({ text }) => text.trim() === '')).toEqual([]);
    });

    it('has the placeholders of the English strings', () => {
        expect(findViolations(({ key, text }) => listPlaceholders(text) !== listPlaceholders(getEnglishString(key)))).toEqual([]);
    });

    it('has exactly the plural categories of its language', () => {
        const mismatchedKeys = locales.flatMap(({ code, strings }) => {
            const keys = strings.map(([key]) => key).filter(key => englishStrings.has(`${removePluralSuffix(key)}_other`));
            // The rules of the polyfill, which phones use. A language without a CLDR rule gets the English one.
            const { pluralCategories } = new PluralRules([code, 'en']).resolvedOptions();
            const expectedKeys = uniq(keys.map(removePluralSuffix)).flatMap(key => pluralCategories.map(category => `${key}_${category}`));
            return [...difference(keys, expectedKeys), ...difference(expectedKeys, keys)].map(key => `${code} ${key}`);
        });
        expect(mismatchedKeys).toEqual([]);
    });

    it('uses no script besides that of its native name and Latin', () => {
        const violations = findViolations(({ text, languageName }) =>
            SCRIPT_PATTERNS.some(pattern => pattern.test(text) && !pattern.test(`${languageName} Latin`)),
        );
        expect(violations).toEqual([]);
    });

    it('uses the script of its native name in 90% of its strings', () => {
        const mismatchedLocales = locales.filter(({ name, strings }) => {
            const scriptPattern = SCRIPT_PATTERNS.find(pattern => pattern.test(name));
            return strings.filter(([, text]) => scriptPattern?.test(text)).length < 0.9 * strings.length;
        });
        expect(mismatchedLocales.map(({ code }) => code)).toEqual([]);
    });

    it('equals English in at most 20% of its strings, unless it is English', () => {
        const untranslatedLocales = locales.filter(
            ({ strings }) => strings.filter(([key, text]) => text === getEnglishString(key)).length > 0.2 * strings.length,
        );
        expect(untranslatedLocales.map(({ code }) => code)).toEqual(['en']);
    });
});
