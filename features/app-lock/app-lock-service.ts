import { settingsChanged } from '~/store/settings-slice';
import type { RootState } from '~/store/store';
import { watchState } from '~/store/watch-state';
import { ObservableValue } from '~/utils/observable-value';
import type { CoreServices } from '../core-services';

type AuthenticationResult = 'verified' | 'rejected' | 'unavailable' | 'failed';

/** Android reports the result of its passcode activity just before the app returns to the foreground. */
const BACKGROUND_VERIFICATION_TIMEOUT_MS = 2000;

export function selectIsAppLockEnabled(state: RootState): boolean {
    return state.settings.isAppLockEnabled;
}

/** Locks only the interface. Capture and the other services keep running. */
export class AppLockService {
    /** False at launch and after leaving the foreground. The app is locked while this is false and the lock is enabled. */
    readonly isUserVerified = new ObservableValue(false);
    /** True when the last unlock attempt ended with a system error. */
    readonly hasUnlockFailed = new ObservableValue(false);
    private pendingPromptCount = 0;
    private shouldPromptInForeground = true;
    /** The monotonic time of a verification that succeeded since the app left the foreground. */
    private backgroundVerificationMs = -Infinity;

    constructor(private readonly core: CoreServices) {}

    start(): void {
        const { platform, store } = this.core;
        if (this.isEnabled()) void this.setAppSwitcherImageHidden(true);
        watchState(store, selectIsAppLockEnabled, isEnabled => void this.setAppSwitcherImageHidden(isEnabled));
        platform.lifecycle.subscribeToForeground(isForeground => this.handleForegroundChange(isForeground));
        this.handleForegroundChange(platform.lifecycle.isForeground());
    }

    /** Starts a new prompt even while one is pending, because the system can dismiss a prompt without a result. */
    async unlockApp(): Promise<void> {
        const result = await this.authenticateUser();
        this.hasUnlockFailed.setValue(result === 'failed');
    }

    /** Verifies the user first, which also proves that the lock can be opened. Shows its own errors. */
    async setLockEnabled(isEnabled: boolean): Promise<void> {
        const { store, notices, i18n } = this.core;
        const result = await this.authenticateUser();
        if (result === 'verified') store.dispatch(settingsChanged({ isAppLockEnabled: isEnabled }));
        if (result === 'failed') notices.showNotice({ message: i18n.t('appLock.failed') });
    }

    private isEnabled(): boolean {
        return selectIsAppLockEnabled(this.core.store.getState());
    }

    private handleForegroundChange(isForeground: boolean): void {
        if (!isForeground) {
            this.isUserVerified.setValue(false);
            this.backgroundVerificationMs = -Infinity;
            // Android's passcode prompt is another activity. Prompting on the return from it would loop when the user cancels.
            this.shouldPromptInForeground = this.pendingPromptCount === 0;
        } else if (this.core.platform.clock.getMonotonicMs() - this.backgroundVerificationMs <= BACKGROUND_VERIFICATION_TIMEOUT_MS) {
            this.isUserVerified.setValue(true);
        } else if (this.shouldPromptInForeground) {
            this.shouldPromptInForeground = false;
            if (this.isEnabled()) void this.unlockApp();
        }
    }

    private async authenticateUser(): Promise<AuthenticationResult> {
        const { platform, i18n } = this.core;
        this.pendingPromptCount++;
        try {
            if (!(await platform.authenticator.isAvailable())) {
                this.disableUnusableLock();
                return 'unavailable';
            }
            if (!(await platform.authenticator.authenticateUser(i18n.t('appLock.prompt')))) return 'rejected';
            if (platform.lifecycle.isForeground()) this.isUserVerified.setValue(true);
            else this.backgroundVerificationMs = platform.clock.getMonotonicMs();
            return 'verified';
        } catch {
            return 'failed';
        } finally {
            this.pendingPromptCount--;
        }
    }

    /** Without a screen lock nobody could unlock the app. Removing the screen lock has already required the passcode. */
    private disableUnusableLock(): void {
        const { store, notices, i18n } = this.core;
        store.dispatch(settingsChanged({ isAppLockEnabled: false }));
        notices.showNotice({ message: i18n.t('appLock.needsScreenLock') });
    }

    private async setAppSwitcherImageHidden(isHidden: boolean): Promise<void> {
        const { platform, notices, i18n } = this.core;
        try {
            await platform.authenticator.setAppSwitcherImageHidden(isHidden);
        } catch {
            if (isHidden) notices.showNotice({ message: i18n.t('appLock.switcherFailed') });
        }
    }
}
