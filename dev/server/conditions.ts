import type { PermissionStatus } from '~/platform/system';

/** The state of the simulated phone. The dev server holds it, so it outlasts a launch of the app. */
export interface Conditions {
    /** A locked phone has the app in the background. */
    isLocked: boolean;
    /** The outcome of a biometric prompt. 'unavailable' is a phone without a screen lock. */
    authentication: 'accepted' | 'rejected' | 'unavailable';
    /** BCP-47 tag. Applies at the next launch. */
    deviceLanguage: string;
    /** Applies at the next launch. */
    textScale: number;

    microphone: 'sample' | 'real';
    microphonePermission: PermissionStatus;
    isMicrophoneSilent: boolean;

    /** 'low' is below the minimum for recording. 'full' fails every write. */
    storage: 'normal' | 'low' | 'full';
    /** Fails opening the database and every transaction. */
    isDatabaseFailing: boolean;

    /** 'stalled' keeps each request pending until it is aborted. */
    recognizer: 'working' | 'failing' | 'stalled';
    /** The system recognizer's support for en-US, its only language. */
    languagePack: 'installed' | 'installable' | 'unavailable';
    /** True on iOS and false on Android. */
    canRecognizeDuringCapture: boolean;

    /** 'cellular' and 'no-wifi' both report a cellular connection. With 'cellular' the desktop stays reachable, as on a hotspot. */
    network: 'wifi' | 'cellular' | 'no-wifi' | 'airplane';
    isLocalNetworkDenied: boolean;
    isDiscoveryEmpty: boolean;
}

export const DEFAULT_CONDITIONS: Conditions = {
    isLocked: false,
    authentication: 'accepted',
    deviceLanguage: 'en-US',
    textScale: 1,
    microphone: 'sample',
    microphonePermission: 'granted',
    isMicrophoneSilent: false,
    storage: 'normal',
    isDatabaseFailing: false,
    recognizer: 'working',
    languagePack: 'installed',
    canRecognizeDuringCapture: true,
    network: 'wifi',
    isLocalNetworkDenied: false,
    isDiscoveryEmpty: false,
};

export function isLocalNetworkReachable({ network, isLocalNetworkDenied }: Conditions): boolean {
    return !isLocalNetworkDenied && (network === 'wifi' || network === 'cellular');
}
