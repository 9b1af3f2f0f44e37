import type {
    AppLifecycle,
    Authenticator,
    DeviceInfo,
    HapticPattern,
    Haptics,
    LayoutDirection,
    LocalNotification,
    Notifier,
    Permissions,
    PermissionStatus,
    RecordShortcut,
    SystemTheme,
    SystemUi,
} from '~/platform/system';
import type { Unsubscribe } from '~/platform/unsubscribe';
import { ObservableValue } from '~/utils/observable-value';
import { Emitter } from './emitter';

export class FakeLifecycle implements AppLifecycle {
    private readonly foreground = new ObservableValue(true);
    readonly isForeground = this.foreground.getValue;
    readonly subscribeToForeground = this.foreground.subscribe;

    setForeground(isForeground: boolean): void {
        this.foreground.setValue(isForeground);
    }
}

export class FakePermissions implements Permissions {
    microphoneStatus: PermissionStatus = 'granted';
    /** The user's answer to the prompt, which appears only while microphoneStatus is 'undetermined'. */
    promptResult: PermissionStatus = 'granted';
    promptCount = 0;
    settingsOpenCount = 0;

    async getMicrophonePermission(): Promise<PermissionStatus> {
        return this.microphoneStatus;
    }

    async requestMicrophonePermission(): Promise<PermissionStatus> {
        if (this.microphoneStatus === 'undetermined') {
            this.promptCount++;
            this.microphoneStatus = this.promptResult;
        }
        return this.microphoneStatus;
    }

    async openSystemSettings(): Promise<void> {
        this.settingsOpenCount++;
    }
}

export class FakeNotifier implements Notifier {
    isPermitted = true;
    permissionRequestCount = 0;
    /** The notifications that are shown now. */
    notifications: LocalNotification[] = [];

    async requestPermission(): Promise<void> {
        this.permissionRequestCount++;
    }

    async showNotification(notification: LocalNotification): Promise<void> {
        if (this.isPermitted) this.notifications.push(notification);
    }

    async dismissNotifications(): Promise<void> {
        this.notifications = [];
    }
}

export class FakeHaptics implements Haptics {
    readonly patterns: HapticPattern[] = [];

    playPattern(pattern: HapticPattern): void {
        this.patterns.push(pattern);
    }
}

export class FakeDeviceInfo implements DeviceInfo {
    modelName = 'Pixel 9';
    totalMemoryBytes = 8 * 1024 ** 3;
    appVersion = '1.0.0';
    preferredLanguages = ['en-US'];
    is24HourClock: boolean | null = null;

    getPreferredLanguages(): string[] {
        return this.preferredLanguages;
    }

    uses24HourClock(): boolean | null {
        return this.is24HourClock;
    }
}

export class FakeSystemUi implements SystemUi {
    theme: SystemTheme | null = null;
    isSplashScreenVisible = true;
    private readonly wakeLocks = new Set<symbol>();

    get isScreenKeptAwake(): boolean {
        return this.wakeLocks.size > 0;
    }

    applyTheme(theme: SystemTheme): void {
        this.theme = theme;
    }

    hideSplashScreen(): void {
        this.isSplashScreenVisible = false;
    }

    keepScreenAwake(): () => void {
        const wakeLock = Symbol('wakeLock');
        this.wakeLocks.add(wakeLock);
        return () => void this.wakeLocks.delete(wakeLock);
    }
}

export class FakeLayoutDirection implements LayoutDirection {
    isRtlNow = false;
    isRtlAtNextLaunch = false;
    reloadCount = 0;

    isRtl(): boolean {
        return this.isRtlNow;
    }

    setRtl(isRtl: boolean): void {
        this.isRtlAtNextLaunch = isRtl;
    }

    async reloadApp(): Promise<void> {
        this.reloadCount++;
    }
}

export class FakeAuthenticator implements Authenticator {
    hasScreenLock = true;
    /** The outcome of each prompt. A pending promise keeps the prompt open. */
    promptResult: boolean | Promise<boolean> = true;
    readonly promptMessages: string[] = [];
    isAppSwitcherImageHidden = false;

    async isAvailable(): Promise<boolean> {
        return this.hasScreenLock;
    }

    async authenticateUser(promptMessage: string): Promise<boolean> {
        this.promptMessages.push(promptMessage);
        return this.hasScreenLock && this.promptResult;
    }

    async setAppSwitcherImageHidden(isHidden: boolean): Promise<void> {
        this.isAppSwitcherImageHidden = isHidden;
    }
}

export class FakeRecordShortcut implements RecordShortcut {
    title: string | null = null;
    private readonly activations = new Emitter();
    private hasPendingActivation = false;

    async setTitle(title: string): Promise<void> {
        this.title = title;
    }

    subscribeToActivation(listener: () => void): Unsubscribe {
        const unsubscribe = this.activations.subscribe(listener);
        if (this.hasPendingActivation) this.activateShortcut();
        return unsubscribe;
    }

    /** An activation before the first subscription stands for a launch from the shortcut. */
    activateShortcut(): void {
        this.hasPendingActivation = this.activations.listenerCount === 0;
        this.activations.emit();
    }
}
