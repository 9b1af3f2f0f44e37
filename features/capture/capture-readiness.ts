import { captureChanged } from '~/store/capture-slice';
import type { CoreServices } from '../core-services';
import { hasFreeBytes, MIN_FREE_BYTES_TO_START } from './storage-limits';

/** Resolves to null when the system does not report the free space. */
export async function refreshFreeBytes({ platform, store }: CoreServices): Promise<number | null> {
    const freeBytes = await platform.files.getFreeBytes().catch(() => null);
    store.dispatch(captureChanged({ freeBytes }));
    return freeBytes;
}

/** Updates what the idle screen shows, without a prompt. Never rejects: requestReadiness reports a failure when the user starts. */
export async function refreshReadiness(core: CoreServices): Promise<void> {
    const microphonePermission = await core.platform.permissions.getMicrophonePermission().catch(() => 'undetermined' as const);
    core.store.dispatch(captureChanged({ microphonePermission }));
    await refreshFreeBytes(core);
}

/** Prompts for the microphone where needed, and resolves to whether a capture may start. */
export async function requestReadiness(core: CoreServices): Promise<boolean> {
    if (!hasFreeBytes(await refreshFreeBytes(core), MIN_FREE_BYTES_TO_START)) return false;
    const { permissions } = core.platform;
    // On Android, a request can pause the activity even when it shows no prompt.
    const isGranted =
        (await permissions.getMicrophonePermission()) === 'granted' || (await permissions.requestMicrophonePermission()) === 'granted';
    // Android reports a first refusal as undetermined, and that user needs the explanation too.
    core.store.dispatch(captureChanged({ microphonePermission: isGranted ? 'granted' : 'denied' }));
    return isGranted;
}
