import { noop } from 'es-toolkit';
import type { CaptureProblem, CaptureWarning } from '~/store/capture-slice';
import type { CoreServices } from '../core-services';

export const PROBLEM_MESSAGE_KEYS = {
    'no-sound': 'captureProblem.noSound',
    stalled: 'captureProblem.stalled',
    'low-storage': 'captureProblem.lowStorage',
    interrupted: 'captureProblem.interrupted',
    'recorder-failed': 'captureProblem.recorderFailed',
    'storage-full': 'captureProblem.storageFull',
} as const satisfies Record<CaptureProblem, string>;

/** The Record screen and the recording bar show the same state, so a failed notification needs no other handling. */
function showAlert({ platform, i18n }: CoreServices, title: string, body: string): void {
    platform.haptics.playPattern('warning');
    platform.notifier.showNotification({ title, body, channelName: i18n.t('captureNotification.channel') }).catch(noop);
}

export function showPausedAlert(core: CoreServices): void {
    const { t } = core.i18n;
    showAlert(core, t('captureNotification.paused'), t('captureNotification.pausedBody'));
}

export function showWarningAlert(core: CoreServices, warning: CaptureWarning): void {
    const { t } = core.i18n;
    showAlert(core, t('captureNotification.warning'), t(PROBLEM_MESSAGE_KEYS[warning]));
}

export function dismissAlerts({ platform }: CoreServices): void {
    platform.notifier.dismissNotifications().catch(noop);
}
