import type { Unsubscribe } from './unsubscribe';

export interface AppLifecycle {
    /** True while the app is on screen, including under a system prompt. */
    isForeground(): boolean;
    subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** 'denied' means that the system no longer shows its prompt. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permissions {
    getMicrophonePermission(): Promise<PermissionStatus>;
    requestMicrophonePermission(): Promise<PermissionStatus>;
    openSystemSettings(): Promise<void>;
}

export interface LocalNotification {
    title: string;
    body: string;
    /** Name of the category in Android's notification settings. */
    channelName: string;
}

/** Local notifications. Without the permission, showNotification resolves and shows nothing. */
export interface Notifier {
    requestPermission(): Promise<void>;
    showNotification(notification: LocalNotification): Promise<void>;
    dismissNotifications(): Promise<void>;
}

export type HapticPattern = 'start' | 'stop' | 'mark' | 'warning' | 'selection';

export interface Haptics {
    playPattern(pattern: HapticPattern): void;
}

export interface DeviceInfo {
    /** The model name, such as "Pixel 9", which does not identify the owner. */
    readonly modelName: string;
    readonly totalMemoryBytes: number;
    readonly appVersion: string;
    /** BCP-47 tags in the user's order of preference. Never empty. */
    getPreferredLanguages(): string[];
    /** The system's time format, or null when the system does not report one. */
    uses24HourClock(): boolean | null;
}

export interface SystemTheme {
    /** 'system' removes the app's override of the system color scheme. */
    preference: 'system' | 'light' | 'dark';
    isDark: boolean;
    backgroundColor: string;
}

export interface SystemUi {
    /** Themes the root view, the navigation bar, the keyboard and native dialogs. */
    applyTheme(theme: SystemTheme): void;
    hideSplashScreen(): void;
    /** Prevents the automatic screen lock until the returned function is called. */
    keepScreenAwake(): () => void;
}

export interface LayoutDirection {
    /** The direction of the running app, which is fixed until it reloads. */
    isRtl(): boolean;
    /** Takes effect at the next reload or launch. */
    setRtl(isRtl: boolean): void;
    reloadApp(): Promise<void>;
}

/** The phone's biometrics, with its passcode as the alternative. */
export interface Authenticator {
    /** False when the phone has no screen lock. */
    isAvailable(): Promise<boolean>;
    /** Resolves to whether the user was verified. */
    authenticateUser(promptMessage: string): Promise<boolean>;
    setAppSwitcherImageHidden(isHidden: boolean): Promise<void>;
}

/** The "New recording" shortcut on the app icon. Other apps cannot trigger it. */
export interface RecordShortcut {
    setTitle(title: string): Promise<void>;
    /** Also calls the listener once when the shortcut launched the app. */
    subscribeToActivation(listener: () => void): Unsubscribe;
}
