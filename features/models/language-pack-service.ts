import { isEqual } from 'es-toolkit';
import type { CancelTimer } from '~/platform/clock';
import type { SystemLanguages } from '~/platform/speech-recognizer';
import { ObservableValue } from '~/utils/observable-value';
import type { CoreServices } from '../core-services';

export const PACK_POLL_INTERVAL_MS = 3000;
/** The system does not report a declined or postponed download, so the offer returns after this time. */
export const PACK_TIMEOUT_MS = 120_000;

/** Tracks the languages of the system recognizer, and installs Android's language packs. */
export class LanguagePackService {
    /** Null until the system has answered. */
    readonly systemLanguages = new ObservableValue<SystemLanguages | null>(null);
    /** The system tag of the pack that the system is downloading. */
    readonly pendingTag = new ObservableValue<string | null>(null);
    private cancelPolling: CancelTimer | null = null;

    constructor(private readonly core: CoreServices) {}

    start(): void {
        void this.refreshLanguages();
        // The user can add and remove languages in the system settings.
        this.core.platform.lifecycle.subscribeToForeground(isForeground => {
            if (isForeground) void this.refreshLanguages();
        });
    }

    /** Shows its own errors. */
    async installLanguagePack(systemTag: string): Promise<void> {
        const { platform, notices, i18n } = this.core;
        this.pendingTag.setValue(systemTag);
        this.pollUntil(platform.clock.getMonotonicMs() + PACK_TIMEOUT_MS);
        try {
            await platform.systemRecognizer.installLanguagePack(systemTag);
            await this.refreshLanguages();
        } catch {
            this.stopPolling();
            notices.showNotice({ message: i18n.t('engine.packFailed') });
        }
    }

    private async refreshLanguages(): Promise<void> {
        const previousLanguages = this.systemLanguages.getValue();
        // listLanguages rejects on a phone without a recognition service.
        const languages = await this.core.platform.systemRecognizer
            .listLanguages()
            .catch((): SystemLanguages => previousLanguages ?? { installed: [], installable: [] });
        if (!isEqual(languages, this.systemLanguages.getValue())) this.systemLanguages.setValue(languages);
        if (languages.installed.some(tag => tag === this.pendingTag.getValue())) this.stopPolling();
    }

    private pollUntil(deadlineMs: number): void {
        const { clock } = this.core.platform;
        this.cancelPolling?.();
        this.cancelPolling = clock.startTimer(PACK_POLL_INTERVAL_MS, () => {
            if (clock.getMonotonicMs() < deadlineMs) this.pollUntil(deadlineMs);
            else this.stopPolling();
            void this.refreshLanguages();
        });
    }

    private stopPolling(): void {
        this.cancelPolling?.();
        this.pendingTag.setValue(null);
    }
}
