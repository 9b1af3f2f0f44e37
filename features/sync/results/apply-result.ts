import { intersection, isEqual, maxBy, pickBy, uniq } from 'es-toolkit';
import { DEFAULT_SPEAKER_KEY } from '~/data/tables/segments';
import { getSyncRowId, type DesktopResult, type PairedDevice } from '~/data/tables/sync';
import type { CoreServices } from '~/features/core-services';
import type { Header } from '~/protocol/messages';
import { desktopResultSaved, selectDesktopResults } from '~/store/desktop-results-slice';
import { recordingUpdated, selectRecording } from '~/store/recordings-slice';
import { applySpeakerTurns } from './speaker-turns';

function findSavedResult({ store }: CoreServices, device: PairedDevice, recordingId: string): DesktopResult | undefined {
    return store.getState().desktopResults.entities[getSyncRowId(recordingId, device.id)];
}

function buildResultRow(core: CoreServices, device: PairedDevice, message: Header<'result'>): DesktopResult {
    const { recordingId, revision } = message;
    const actionItems = uniq(message.actionItems.map(actionItem => actionItem.trim())).filter(actionItem => actionItem !== '');
    return {
        id: getSyncRowId(recordingId, device.id),
        recordingId,
        summary: message.summary.trim(),
        actionItems,
        completedActionItems: intersection(findSavedResult(core, device, recordingId)?.completedActionItems ?? [], actionItems),
        speakers: pickBy(message.speakers, name => name.trim() !== '') as Record<string, string>,
        speakerTurns: message.speakerTurns ?? [],
        deviceName: device.name,
        revision,
        receivedAt: core.platform.clock.getEpochMs(),
    };
}

/**
 * Discards a result for an unknown recording, and one whose revision has already been applied.
 * Speaker names and turns that repeat the saved result are skipped, because the user may have corrected them since.
 */
export async function applyResult(core: CoreServices, device: PairedDevice, message: Header<'result'>): Promise<void> {
    const { store, transcripts } = core;
    const { recordingId, speakerTurns } = message;
    const savedResult = findSavedResult(core, device, recordingId);
    const isKnownRecording = Object.hasOwn(store.getState().recordings.entities, recordingId);
    if (!isKnownRecording || (savedResult && savedResult.revision >= message.revision)) return;

    if (speakerTurns?.length && !isEqual(speakerTurns, savedResult?.speakerTurns)) {
        await transcripts.updateSegments(recordingId, segments => applySpeakerTurns(segments, speakerTurns));
    }
    const recording = selectRecording(store.getState(), recordingId);
    if (!recording) return;
    const result = buildResultRow(core, device, message);
    const changedNames = Object.entries(result.speakers).filter(([speakerKey, name]) => name !== savedResult?.speakers[speakerKey]);
    const speakerNames = { ...recording.speakerNames, ...Object.fromEntries(changedNames) };
    store.dispatch(desktopResultSaved(result));
    // An equal copy would increment the recording's revision and send a needless update.
    if (!isEqual(speakerNames, recording.speakerNames)) store.dispatch(recordingUpdated({ id: recordingId, changes: { speakerNames } }));
}

/** Applies the newest saved speaker turns to a transcript that finished after they arrived. Assigned speakers are kept. */
export async function reapplySpeakerTurns({ store, transcripts }: CoreServices, recordingId: string): Promise<void> {
    const results = selectDesktopResults(store.getState(), recordingId).filter(result => result.speakerTurns.length > 0);
    const turns = maxBy(results, result => result.receivedAt)?.speakerTurns;
    if (!turns) return;
    await transcripts.updateSegments(recordingId, segments =>
        segments.flatMap(segment => (segment.speakerKey === DEFAULT_SPEAKER_KEY ? applySpeakerTurns([segment], turns) : segment)),
    );
}
