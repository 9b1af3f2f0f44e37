import { resolveInterfaceLanguage, type InterfaceLanguage } from '~/i18n/languages';
import { selectCaptureRecordingId } from '~/store/capture-slice';
import { settingsChanged } from '~/store/settings-slice';
import type { RootState } from '~/store/store';
import { watchState } from '~/store/watch-state';
import { ObservableValue } from '~/utils/observable-value';
import type { CoreServices } from '../core-services';

/** How the layout direction of the running app relates to that of the interface language. */
type DirectionState = 'applied' | 'needs-reload' | 'reload-pending' | 'needs-reopen';

function selectInterfaceLanguage(state: RootState, preferredLanguages: string[]): InterfaceLanguage {
    const { uiLanguage } = state.settings;
    return resolveInterfaceLanguage(uiLanguage === null ? preferredLanguages : [uiLanguage]);
}

export class InterfaceLanguageService {
    readonly directionState = new ObservableValue<DirectionState>('applied');

    constructor(private readonly core: CoreServices) {}

    /** Never reloads by itself: where a reload does not change the direction, that would loop. */
    start(): void {
        const { store, notices, i18n } = this.core;
        this.applyLanguage();
        if (this.directionState.getValue() === 'needs-reopen') notices.showNotice({ message: i18n.t('appLanguage.reopen') });
        if (this.directionState.getValue() === 'needs-reload') {
            const action = { label: i18n.t('appLanguage.reload'), onPress: () => void this.requestReload() };
            notices.showNotice({ message: i18n.t('appLanguage.reloadMessage'), action });
        }
        watchState(
            store,
            state => state.settings.uiLanguage,
            () => this.applyLanguage(),
        );
        watchState(store, selectCaptureRecordingId, () => void this.reloadIfPending());
    }

    /** Reloads once no capture is running and every change is saved. */
    requestReload(): Promise<void> {
        if (this.directionState.getValue() === 'needs-reload') this.directionState.setValue('reload-pending');
        return this.reloadIfPending();
    }

    private applyLanguage(): void {
        const { store, i18n, platform } = this.core;
        const language = selectInterfaceLanguage(store.getState(), platform.device.getPreferredLanguages());
        void i18n.changeLanguage(language.code);
        platform.layoutDirection.setRtl(language.rtl);
        if (platform.layoutDirection.isRtl() === language.rtl) {
            store.dispatch(settingsChanged({ hasReloadedForDirection: false }));
            this.directionState.setValue('applied');
        } else {
            this.directionState.setValue(store.getState().settings.hasReloadedForDirection ? 'needs-reopen' : 'needs-reload');
        }
    }

    private canReload(): boolean {
        return this.directionState.getValue() === 'reload-pending' && selectCaptureRecordingId(this.core.store.getState()) === null;
    }

    private async reloadIfPending(): Promise<void> {
        const { store, persistence, platform } = this.core;
        if (!this.canReload()) return;
        try {
            store.dispatch(settingsChanged({ hasReloadedForDirection: true }));
            await persistence.waitForCommit();
            // A capture can start during the commit.
            if (this.canReload()) await platform.layoutDirection.reloadApp();
        } catch {
            // The app shows a failed commit, and the language screen offers the reload again.
            store.dispatch(settingsChanged({ hasReloadedForDirection: false }));
            this.applyLanguage();
        }
    }
}
