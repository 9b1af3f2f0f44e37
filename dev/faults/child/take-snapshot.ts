import { noop } from 'es-toolkit';
import { readLibrary } from '~/data/library-queries';
import type { Bookmark } from '~/data/tables/bookmarks';
import type { Recording } from '~/data/tables/recordings';
import { selectAllRecordings, selectRecording } from '~/store/recordings-slice';
import { selectAllSpeechModels } from '~/store/speech-models-slice';
import type { RootState } from '~/store/store';
import { selectAllSyncItems } from '~/store/sync-items-slice';
import { waitUntil } from '../../testing/wait-until';
import type { LibrarySnapshot, RecordingSnapshot } from '../child-protocol';
import type { ChildApp } from './child-app';

function isRecordingSettled({ recState, transcriptState, syncState }: Recording): boolean {
    return recState === 'saved' && ['none', 'done'].includes(transcriptState) && ['local', 'synced'].includes(syncState);
}

function listUnfinishedWork(state: RootState): string[] {
    return [
        ...(state.app.startupState === 'ready' ? [] : [`start-up is ${state.app.startupState}`]),
        ...(state.settings.hasUnerasedText ? ['deleted text is not erased'] : []),
        ...selectAllRecordings(state)
            .filter(recording => !isRecordingSettled(recording))
            .map(({ title, recState, transcriptState, syncState }) => `"${title}" is ${recState}, ${transcriptState}, ${syncState}`),
        ...selectAllSyncItems(state)
            .filter(item => item.state !== 'done' || item.syncedRevision !== selectRecording(state, item.recordingId)?.revision)
            .map(item => `sync item ${item.id} is ${item.state} at revision ${item.syncedRevision}`),
        ...selectAllSpeechModels(state)
            .filter(model => model.state !== 'ready')
            .map(model => `model ${model.id} is ${model.state}`),
        ...state.transcriptionJobs.ids.map(id => `transcription job ${id} exists`),
        ...state.fileTombstones.ids.map(path => `tombstone ${path} exists`),
    ];
}

async function describeAudioFile({ platform }: ChildApp, { audioPath }: Recording): Promise<RecordingSnapshot['audioFile']> {
    if (audioPath === null || !(await platform.files.getFileInfo(audioPath))) return null;
    const decodedDurationMs = (await platform.decoder.readDurationMs(audioPath).catch(noop)) ?? 0;
    return { sha256: await platform.files.computeSha256(audioPath), decodedDurationMs };
}

async function describeRecording(app: ChildApp, recording: Recording, bookmarks: Bookmark[]): Promise<RecordingSnapshot> {
    // Includes draft segments, so that a leftover draft counts as duplicated text.
    const rows = await app.database.runStatement('SELECT text FROM segments WHERE recording_id = ? ORDER BY start_ms', [recording.id]);
    return {
        ...recording,
        audioFile: await describeAudioFile(app, recording),
        bookmarkIds: bookmarks.filter(bookmark => bookmark.recordingId === recording.id).map(bookmark => bookmark.id),
        transcriptText: rows.flat().join(' '),
    };
}

async function listDatabaseErrors({ database }: ChildApp): Promise<string[]> {
    const rows = [...(await database.runStatement('PRAGMA integrity_check')), ...(await database.runStatement('PRAGMA foreign_key_check'))];
    return rows.map(row => row.join(' ')).filter(message => message !== 'ok');
}

/** Waits until the app has finished the work that it resumed by itself. */
export async function takeSnapshot(app: ChildApp): Promise<LibrarySnapshot> {
    const { store, persistence, database, platform } = app;
    // After a timeout, unfinishedWork describes the cause.
    await waitUntil(() => listUnfinishedWork(store.getState()).length === 0).catch(noop);
    await persistence.waitForCommit();
    const { recordings, bookmarks, speechModels } = await readLibrary(database);
    return {
        recordings: await Promise.all(recordings.map(recording => describeRecording(app, recording, bookmarks))),
        isModelReady: speechModels.some(model => model.state === 'ready'),
        files: await platform.files.listFiles(''),
        unfinishedWork: listUnfinishedWork(store.getState()),
        databaseErrors: await listDatabaseErrors(app),
    };
}
