import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads each new message with VoiceOver, because iOS has no live regions. */
export function useIosAnnouncement(message: string | null | undefined): void {
    useEffect(() => {
        if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
