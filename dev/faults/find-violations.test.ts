import { createHash } from 'node:crypto';
import { createRecording } from '~/data/tables/recordings';
import { bundledModelCatalog } from '~/platform/model-catalog';
import { findViolations } from './find-violations';
import { LIBRARY_FIXTURES } from './fixture-recordings';

function describeFixture({ id, title, audioFile, bookmarkId, lines }) {
    return {
        ...createRecording({ id, title, createdAt: 0, source: 'recorded', language: 'en-US', transcriptState: 'done' }),
        audioFile: { sha256: createHash('sha256').update(audioFile.bytes).digest('hex'), decodedDurationMs: 1000 },
        bookmarkIds: [bookmarkId],
        transcriptText: lines.map(line => line.text).join(' '),
    };
}

function createValidOutcome() {
    const fixtureRecordings = LIBRARY_FIXTURES.map(describeFixture);
    const capture = { id: 'capture', durationMs: 300, audioFile: { decodedDurationMs: 300 }, bookmarkIds: ['mark'], transcriptText: '' };
    const outcome = {
        events: [{ type: 'captured', recordingId: 'capture', durationMs: 300, bookmarkIds: ['mark'] }],
        snapshot: { recordings: [...fixtureRecordings, capture], isModelReady: false, files: [], unfinishedWork: [], databaseErrors: [] },
        desktopCopies: [],
        model: bundledModelCatalog[0],
    };
    return { ...outcome, recording: fixtureRecordings[0], capture };
}

test('finds no violation in a valid outcome', () => {
    expect(findViolations(createValidOutcome())).toEqual([]);
});

test.each([
    ['lost recording', 'a missing row', ({ snapshot }) => snapshot.recordings.shift()],
    ['lost audio', 'a short capture', ({ capture }) => (capture.audioFile.decodedDurationMs = 100)],
    ['lost audio', 'removed audio without a desktop copy', ({ recording }) => (recording.localAudioRemoved = true)],
    ['lost bookmark', 'a capture without its bookmark', ({ capture }) => capture.bookmarkIds.pop()],
    ['wrong transcript', 'a repeated segment', ({ recording }) => (recording.transcriptText += ` ${recording.transcriptText}`)],
    [
        'duplicate recording',
        'the same audio under two ids',
        ({ snapshot, recording }) => snapshot.recordings.push({ ...recording, id: 'copy' }),
    ],
    ['wrong desktop copy', 'a synced recording that the desktop lacks', ({ recording }) => (recording.syncState = 'synced')],
    ['orphaned file', 'an unreferenced part', ({ snapshot }) => snapshot.files.push({ path: 'recorder/part.aac' })],
    ['incomplete model', 'a download that did not resume', ({ events }) => events.push({ type: 'download-started' })],
    [
        'deleted recording exists',
        'a row after a confirmed deletion',
        ({ events, recording }) => events.push({ type: 'presence', fixtureIds: [recording.id], presence: 'forbidden' }),
    ],
])('reports "%s" for %s', (expectedKind, _description, changeOutcome) => {
    const outcome = createValidOutcome();

    changeOutcome(outcome);

    expect(findViolations(outcome)).toEqual([expect.stringContaining(`${expectedKind}:`)]);
});
