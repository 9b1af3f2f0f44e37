import { createInstance, type BackendModule, type i18n } from 'i18next';
// Hermes has no Intl.PluralRules, and without it i18next selects wrong plural forms silently.
import 'intl-pluralrules';
import { FALLBACK_LANGUAGE_CODE } from './languages';
import { LOCALES } from './locale-index';

const bundledLocaleBackend: BackendModule = {
    type: 'backend',
    init: () => undefined,
    read: (languageCode, _namespace, callback) => callback(null, LOCALES[languageCode].loadStrings()),
};

/** Evaluates only the files of languageCode and English. changeLanguage evaluates another one synchronously. */
export function createI18n(languageCode: string): i18n {
    const instance = createInstance().use(bundledLocaleBackend);
    void instance.init({
        lng: languageCode,
        fallbackLng: FALLBACK_LANGUAGE_CODE,
        load: 'currentOnly',
        initAsync: false,
        // React escapes text itself.
        interpolation: { escapeValue: false },
    });
    return instance;
}
