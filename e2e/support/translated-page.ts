import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import { createInstance, type i18n, type ParseKeys } from 'i18next';

type Role = Parameters<Page['getByRole']>[0];
type Values = Record<string, string | number>;

/** Locates elements by translation key, in the language that the app shows. Hidden elements, such as those of other tabs, never match. */
export class TranslatedPage {
    private readonly i18n: i18n = createInstance();

    constructor(readonly page: Page) {}

    /** Copies the app's current language and strings. Call it again after the language changes without a relaunch. */
    async loadTranslations(): Promise<void> {
        const options = await this.page.evaluate(() => {
            const { language, store } = window.previewControls!.services.i18n;
            return { lng: language, resources: store.data };
        });
        await this.i18n.init({ ...options, fallbackLng: 'en', interpolation: { escapeValue: false } });
    }

    translateKey(key: ParseKeys, values: Values = {}): string {
        if (!this.i18n.exists(key, values)) throw new Error(`key ${key} has no translation. A plural key requires values.count.`);
        return (this.i18n.t as (key: string, values: Values) => string)(key, values);
    }

    /** Matches the complete translation. A placeholder that is missing from values matches any text. */
    getPattern(key: ParseKeys, values?: Values): RegExp {
        const literalParts = this.translateKey(key, values).split(/\{\{.*?\}\}/);
        return new RegExp(`^${literalParts.map(escapeRegExp).join('.+').replace(/\s+/g, '\\s+')}$`);
    }

    getByRole(role: Role, key: ParseKeys, values?: Values): Locator {
        return this.page.getByRole(role, { name: this.getPattern(key, values) });
    }

    getButton(key: ParseKeys, values?: Values): Locator {
        return this.getByRole('button', key, values);
    }

    getByText(key: ParseKeys, values?: Values): Locator {
        return this.excludeHidden(this.page.getByText(this.getPattern(key, values)));
    }

    getByLabel(key: ParseKeys, values?: Values): Locator {
        return this.excludeHidden(this.page.getByLabel(this.getPattern(key, values)));
    }

    /** An inactive tab stays laid out behind the active one, so Playwright considers it visible. */
    excludeHidden(locator: Locator): Locator {
        return locator.and(this.page.locator(':visible:not([aria-hidden="true"][style*="background-color"] *)'));
    }
}
