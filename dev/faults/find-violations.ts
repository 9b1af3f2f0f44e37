import { difference, range, sumBy } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { DATABASE_DIRECTORY } from '~/data/paths';
import { getModelPaths } from '~/features/models/model-paths';
import { listRequiredPaths, type CatalogModel } from '~/platform/model-runtime';
import { SECRETS_PATH } from '../fakes/node/node-platform';
import { SAMPLE_CONVERSATION } from '../samples/sample-audio';
import { filterEvents, type ChildEvent, type LibrarySnapshot, type Presence, type RecordingSnapshot } from './child-protocol';
import { BACKUP_FIXTURES, LIBRARY_FIXTURES, UNTRANSCRIBED_FIXTURE, type FixtureRecording } from './fixture-recordings';

const FIXTURES = [...LIBRARY_FIXTURES, ...BACKUP_FIXTURES];
/** Every completed write of the recorder must survive, which is stricter than the limit of 1 s. This allows for the decoder's delay. */
const DURATION_TOLERANCE_MS = 100;
/** The recognizer stand-in does not recognize a line of which the audio has only the start. */
const TRUNCATED_LINE_MS = 2000;

export interface DesktopCopy {
    recordingId: string;
    sha256: string | null;
    transcriptText: string;
}

export interface RecoveryOutcome {
    /** The events of the killed operation, which say what the app had confirmed to the user. */
    events: ChildEvent[];
    snapshot: LibrarySnapshot;
    desktopCopies: DesktopCopy[];
    model: CatalogModel;
}

function joinWords(words: { text: string }[]): string {
    return words.map(word => word.text).join(' ');
}

function getFixtureSha256(fixture: FixtureRecording): string {
    return createHash('sha256').update(fixture.audioFile.bytes).digest('hex');
}

function findFixtureRecordings({ snapshot }: RecoveryOutcome, fixture: FixtureRecording): RecordingSnapshot[] {
    const sha256 = getFixtureSha256(fixture);
    return snapshot.recordings.filter(recording => recording.id === fixture.id || recording.audioFile?.sha256 === sha256);
}

function getExpectedPresence({ events }: RecoveryOutcome, fixture: FixtureRecording): Presence {
    const lastChange = filterEvents(events, 'presence').findLast(event => event.fixtureIds.includes(fixture.id));
    return lastChange?.presence ?? (LIBRARY_FIXTURES.includes(fixture) ? 'required' : 'forbidden');
}

function* checkFixtureContent(outcome: RecoveryOutcome, fixture: FixtureRecording, recording: RecordingSnapshot): Generator<string> {
    const audio = recording.localAudioRemoved ? outcome.desktopCopies.find(copy => copy.recordingId === recording.id) : recording.audioFile;
    if (audio?.sha256 !== getFixtureSha256(fixture)) yield `lost audio: ${fixture.title}`;

    const isUntranscribed = fixture === UNTRANSCRIBED_FIXTURE && recording.transcriptState === 'none';
    const expectedText = isUntranscribed ? '' : joinWords(fixture.lines.flatMap(line => line.words));
    if (recording.transcriptText !== expectedText) yield `wrong transcript: ${fixture.title} has "${recording.transcriptText}"`;

    // An imported file has a new id, and no bookmark.
    if (recording.id !== fixture.id) return;
    if (recording.title !== fixture.title) yield `lost title: ${fixture.title} is now "${recording.title}"`;
    if (!recording.bookmarkIds.includes(fixture.bookmarkId)) yield `lost bookmark: ${fixture.title}`;
}

function* checkFixtures(outcome: RecoveryOutcome): Generator<string> {
    for (const fixture of FIXTURES) {
        const recordings = findFixtureRecordings(outcome, fixture);
        const presence = getExpectedPresence(outcome, fixture);
        if (recordings.length === 0 && presence === 'required') yield `lost recording: ${fixture.title}`;
        if (recordings.length > 0 && presence === 'forbidden') yield `deleted recording exists: ${fixture.title}`;
        if (recordings.length > 1) yield `duplicate recording: ${fixture.title}`;
        for (const recording of recordings) yield* checkFixtureContent(outcome, fixture, recording);
    }
}

/** The recorder stand-in repeats SAMPLE_CONVERSATION. */
function isCaptureTranscriptCorrect({ durationMs, transcriptText }: RecordingSnapshot): boolean {
    const words = range(0, durationMs, SAMPLE_CONVERSATION.durationMs).flatMap(offsetMs =>
        SAMPLE_CONVERSATION.lines.flatMap(line => line.words.map(word => ({ ...word, endMs: offsetMs + word.endMs }))),
    );
    const requiredWords = words.filter(word => word.endMs < durationMs - TRUNCATED_LINE_MS);
    return transcriptText.startsWith(joinWords(requiredWords)) && joinWords(words).startsWith(transcriptText);
}

function* checkCapture(outcome: RecoveryOutcome): Generator<string> {
    const fixtureRecordings = FIXTURES.flatMap(fixture => findFixtureRecordings(outcome, fixture));
    const recordings = difference(outcome.snapshot.recordings, fixtureRecordings);
    if (recordings.length > 1) yield `duplicate recording: the capture has ${recordings.length} recordings`;

    const capture = filterEvents(outcome.events, 'captured').at(-1);
    if (!capture) {
        if (recordings.length > 0) yield `unexpected recording: "${recordings[0].title}"`;
        return;
    }
    const recording = recordings.find(({ id }) => id === capture.recordingId);
    const decodedDurationMs = recording?.audioFile?.decodedDurationMs ?? 0;
    if (decodedDurationMs < capture.durationMs - DURATION_TOLERANCE_MS) {
        yield `lost audio: the capture has ${decodedDurationMs} of ${Math.round(capture.durationMs)} ms`;
    }
    for (const id of difference(capture.bookmarkIds, recording?.bookmarkIds ?? [])) yield `lost bookmark: ${id}`;
    if (recording && !isCaptureTranscriptCorrect(recording)) yield `wrong transcript: the capture has "${recording.transcriptText}"`;
}

function* checkDesktopCopies({ snapshot, desktopCopies }: RecoveryOutcome): Generator<string> {
    for (const { id, title, audioSha256, transcriptText } of snapshot.recordings.filter(({ syncState }) => syncState === 'synced')) {
        const copy = desktopCopies.find(({ recordingId }) => recordingId === id);
        if (copy?.sha256 !== audioSha256 || copy.transcriptText !== transcriptText) yield `wrong desktop copy: ${title}`;
    }
}

function* checkFiles({ events, snapshot, model }: RecoveryOutcome): Generator<string> {
    const modelPaths = snapshot.isModelReady ? listRequiredPaths(model, getModelPaths(model.id).installedDirectory) : [];
    const expectedPaths = [SECRETS_PATH, ...modelPaths, ...snapshot.recordings.map(recording => recording.audioPath)];
    for (const { path } of snapshot.files) {
        if (!expectedPaths.includes(path) && !path.startsWith(`${DATABASE_DIRECTORY}/`)) yield `orphaned file: ${path}`;
    }

    const isModelExpected = snapshot.isModelReady || filterEvents(events, 'download-started').length > 0;
    const modelBytes = sumBy(snapshot.files, file => (modelPaths.includes(file.path) ? file.sizeBytes : 0));
    if (isModelExpected && modelBytes !== model.weightBytes) yield `incomplete model: ${modelBytes} of ${model.weightBytes} bytes`;
}

/** Returns one message, of the form "KIND: DETAIL", for each guarantee that the recovered app breaks. */
export function findViolations(outcome: RecoveryOutcome): string[] {
    return [
        ...checkFixtures(outcome),
        ...checkCapture(outcome),
        ...checkDesktopCopies(outcome),
        ...checkFiles(outcome),
        ...outcome.snapshot.unfinishedWork.map(description => `stuck state: ${description}`),
        ...outcome.snapshot.databaseErrors.map(message => `corrupt database: ${message}`),
    ];
}
