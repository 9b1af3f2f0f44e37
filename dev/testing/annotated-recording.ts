import type { Recording } from '~/data/tables/recordings';
import { getSyncRowId } from '~/data/tables/sync';
import { desktopResultSaved } from '~/store/desktop-results-slice';
import type { TestApp } from './create-test-app';
import type { RecordingFixture } from './recording-fixture';
import { createNoise } from './synthetic-audio';

/** Adds a recording that has two speakers, word times, a correction, a bookmark, a note and a desktop result. */
export async function addAnnotatedRecording(app: TestApp, fixture: RecordingFixture = {}): Promise<Recording> {
    const recording = await app.addRecording({
        title: 'Ferry interview',
        audio: createNoise(8000),
        note: 'Call the harbor office',
        speakerNames: { S1: 'Ana' },
        segments: [
            {
                text: 'Joan speaking',
                words: [{ startIndex: 0, endIndex: 4, startMs: 0, endMs: 400 }],
                replacements: [{ startIndex: 0, endIndex: 4, originalText: 'Jon' }],
            },
            { text: 'We touched bottom', speakerKey: 'S2', edited: true },
        ],
        bookmarks: [{ offsetMs: 6000, comment: 'Key quote' }],
        ...fixture,
    });
    app.store.dispatch(
        desktopResultSaved({
            id: getSyncRowId(recording.id, 'desktop'),
            recordingId: recording.id,
            summary: 'The channel is too shallow.',
            actionItems: ['Request the survey', 'Call the pilot'],
            completedActionItems: ['Call the pilot'],
            speakers: { S1: 'Ana' },
            speakerTurns: [{ startMs: 0, endMs: 3000, speakerKey: 'S1' }],
            deviceName: 'Desktop',
            revision: 1,
            receivedAt: recording.createdAt,
        }),
    );
    return recording;
}
