import { intersection, isEqual, maxBy, pickBy, uniq } from 'es-toolkit';
import { getSyncRowId, type DesktopResult, type PairedDevice } from '~/data/tables/sync';
import type { CoreServices } from '~/features/core-services';
import type { Header, SpeakerTurn } from '~/protocol/messages';
import { desktopResultSaved, selectDesktopResults } from '~/store/desktop-results-slice';
import { recordingUpdated, selectRecording } from '~/store/recordings-slice';
import { applySpeakerTurns } from './speaker-turns';

function findSavedResult({ store }: CoreServices, device: PairedDevice, recordingId: string): DesktopResult | undefined {
    return store.getState().desktopResults.entities[getSyncRowId(recordingId, device.id)];
}

async function saveSpeakerTurns({ transcripts }: CoreServices, recordingId: string, turns: SpeakerTurn[]): Promise<void> {
    if (turns.length > 0) await transcripts.updateSegments(recordingId, segments => applySpeakerTurns(segments, turns));
}

function buildResultRow(core: CoreServices, device: PairedDevice, message: Header<'result'>): DesktopResult {
    const { recordingId, revision, speakerTurns = [] } = message;
    const actionItems = uniq(message.actionItems.map(actionItem => actionItem.trim())).filter(actionItem => actionItem !== '');
    return {
        id: getSyncRowId(recordingId, device.id),
        recordingId,
        summary: message.summary.trim(),
        actionItems,
        completedActionItems: intersection(findSavedResult(core, device, recordingId)?.completedActionItems ?? [], actionItems),
        speakers: pickBy(message.speakers, name => name.trim() !== '') as Record<string, string>,
        speakerTurns,
        deviceName: device.name,
        revision,
        receivedAt: core.platform.clock.getEpochMs(),
    };
}

/** Discards a result for an unknown recording, and one whose revision has already been applied. */
export async function applyResult(core: CoreServices, device: PairedDevice, message: Header<'result'>): Promise<void> {
    const { store } = core;
    const { recordingId } = message;
    const savedResult = findSavedResult(core, device, recordingId);
    const isKnownRecording = Object.hasOwn(store.getState().recordings.entities, recordingId);
    if (!isKnownRecording || (savedResult && savedResult.revision >= message.revision)) return;

    await saveSpeakerTurns(core, recordingId, message.speakerTurns ?? []);
    const recording = selectRecording(store.getState(), recordingId);
    if (!recording) return;
    const result = buildResultRow(core, device, message);
    const speakerNames = { ...recording.speakerNames, ...result.speakers };
    store.dispatch(desktopResultSaved(result));
    // An equal copy would increment the recording's revision and send a needless update.
    if (!isEqual(speakerNames, recording.speakerNames)) store.dispatch(recordingUpdated({ id: recordingId, changes: { speakerNames } }));
}

/** Applies the newest saved speaker turns to a transcript that finished after they arrived. */
export async function reapplySpeakerTurns(core: CoreServices, recordingId: string): Promise<void> {
    const results = selectDesktopResults(core.store.getState(), recordingId).filter(result => result.speakerTurns.length > 0);
    await saveSpeakerTurns(core, recordingId, maxBy(results, result => result.receivedAt)?.speakerTurns ?? []);
}
