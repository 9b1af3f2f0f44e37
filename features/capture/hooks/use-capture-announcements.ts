import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '~/features/services-context';
import type { CaptureStatus } from '~/store/capture-slice';
import { watchState } from '~/store/watch-state';

const ANNOUNCEMENT_KEYS = {
    idle: null,
    starting: null,
    recording: 'capture.startedAnnouncement',
    paused: 'captureNotification.paused',
    failed: 'capture.failed',
    saving: 'capture.stoppedAnnouncement',
} as const satisfies Record<CaptureStatus, string | null>;

/** Tells screen readers when the microphone turns on or off. */
export function useCaptureAnnouncements(): void {
    const { t } = useTranslation();
    const { store } = useServices();

    useEffect(() => {
        function announceStatus(status: CaptureStatus): void {
            const key = ANNOUNCEMENT_KEYS[status];
            if (key) AccessibilityInfo.announceForAccessibility(t(key));
        }
        return watchState(store, state => state.capture.status, announceStatus);
    }, [store, t]);
}
