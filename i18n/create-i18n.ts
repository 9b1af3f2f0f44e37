import { createInstance, type i18n } from 'i18next';
import { english } from './english';
import { FALLBACK_LANGUAGE_CODE } from './languages';

export function createI18n(languageCode: string): i18n {
    const instance = createInstance();
    void instance.init({
        lng: languageCode,
        fallbackLng: FALLBACK_LANGUAGE_CODE,
        initAsync: false,
        resources: { en: { translation: english } },
        interpolation: { escapeValue: false },
    });
    return instance;
}
