import { strFromU8 } from 'fflate';
import { existsSync } from 'node:fs';
import { addAnnotatedRecording } from '~/dev/testing/annotated-recording';
import { createTestApp } from '~/dev/testing/create-test-app';
import { getNoticeMessages } from '~/dev/testing/notice-messages';
import { getSharedPath, listStoredPaths, readSharedFile, unzipSharedFile } from '~/dev/testing/transfer-fixtures';
import { RESERVED_BYTES } from '~/utils/free-space';
import { SHARED_FILE_RETENTION_MS } from './export-service';

let app;
let ferry;

beforeEach(async () => {
    app = await createTestApp({ configure: platform => platform.clock.freeze() });
    ferry = await addAnnotatedRecording(app);
});

function readAudio({ audioPath }) {
    return app.platform.files.readBytes(audioPath, 0, Infinity);
}

describe('plain text', () => {
    test('has the title, then "[mm:ss] Speaker: text" per segment, in a file named after the title', async () => {
        await app.exporter.shareTranscripts([ferry.id], 'text');

        expect(readSharedFile(app)).toMatchObject({
            name: 'Ferry interview.txt',
            text: 'Ferry interview\n[00:00] Ana: Joan speaking\n[00:05] Speaker 2: We touched bottom\n',
        });
    });

    test.each([
        ['keeps counting minutes past an hour', { text: 'Late', startMs: 4_503_000 }, '[75:03] Speaker 1: Late'],
        ['keeps a multiline segment on one line', 'One\r\n\n[09:99] Two', '[00:00] Speaker 1: One [09:99] Two'],
    ])('%s', async (_description, segment, expectedLine) => {
        const { id } = await app.addRecording({ title: 'Memo', audio: null, segments: [segment] });
        await app.exporter.shareTranscripts([id], 'text');

        expect(readSharedFile(app).text).toBe(`Memo\n${expectedLine}\n`);
    });

    test('joins several recordings with a blank line', async () => {
        const memo = await app.addRecording({ title: 'Memo', segments: ['Hello'] });
        await app.exporter.shareTranscripts([memo.id, ferry.id], 'text');

        expect(readSharedFile(app).text).toMatch(/^Memo\n.+Hello\n\nFerry interview\n/);
    });

    test('is replaced by a notice when there is no transcript', async () => {
        await app.exporter.shareTranscripts([(await app.addRecording()).id], 'text');

        expect(app.platform.shareSheet.sharedFiles).toEqual([]);
        expect(getNoticeMessages(app)).toEqual(['There’s no transcript to share yet.']);
    });
});

test('exports JSON with an index and a speaker per segment', async () => {
    await app.exporter.shareTranscripts([ferry.id], 'json');

    expect(JSON.parse(readSharedFile(app).text)).toMatchObject({
        recording: { id: ferry.id, title: 'Ferry interview', createdAt: new Date(ferry.createdAt).toISOString(), durationMs: 8000 },
        segments: [
            { recordingId: ferry.id, index: 0, startMs: 0, endMs: 3000, speaker: 'Ana', text: 'Joan speaking', edited: false },
            { recordingId: ferry.id, index: 1, startMs: 5000, endMs: 8000, speaker: null, speakerKey: 'S2', edited: true },
        ],
        bookmarks: [{ offsetMs: 6000, comment: 'Key quote' }],
        desktopResults: [{ summary: 'The channel is too shallow.', actionItems: ['Request the survey', 'Call the pilot'] }],
    });
});

test('archives the transcripts of equally titled recordings under different names', async () => {
    const other = await app.addRecording({ title: ferry.title, segments: ['Second take'] });
    await app.exporter.shareTranscripts([ferry.id, other.id], 'srt');
    const entries = unzipSharedFile(app);

    expect(Object.keys(entries)).toEqual(['Ferry interview.srt', 'Ferry interview (2).srt']);
    expect(strFromU8(entries['Ferry interview (2).srt'])).toContain('Second take');
});

describe('audio', () => {
    test('is shared unchanged, named after the title', async () => {
        await app.exporter.shareAudio([ferry.id]);

        expect(app.platform.shareSheet.sharedFiles).toEqual([
            { path: expect.stringMatching(/\/Ferry interview\.wav$/), mimeType: 'audio/wav' },
        ]);
        expect(Buffer.compare(readSharedFile(app).bytes, await readAudio(ferry))).toBe(0);
    });

    test('of several recordings is shared as one ZIP archive', async () => {
        const memo = await app.addRecording({ title: 'Memo' });
        await app.exporter.shareAudio([memo.id, ferry.id]);
        const entries = unzipSharedFile(app);

        expect(Object.keys(entries)).toEqual(['Memo.wav', 'Ferry interview.wav']);
        expect(Buffer.compare(entries['Ferry interview.wav'], await readAudio(ferry))).toBe(0);
    });

    test('that is not on the phone is left out with a notice', async () => {
        const removed = await app.addRecording({ localAudioRemoved: true });
        await app.exporter.shareAudio([removed.id, ferry.id]);

        expect(readSharedFile(app).name).toBe('Ferry interview.wav');
        expect(getNoticeMessages(app)).toEqual([app.i18n.t('export.audioMissing')]);
    });

    test('that would not fit is reported with the missing space', async () => {
        app.platform.files.freeBytes = RESERVED_BYTES + ferry.audioBytes - 3_000_000;
        await app.exporter.shareAudio([ferry.id]);

        expect(getNoticeMessages(app)).toEqual([expect.stringMatching(/Free up 3\sMB/)]);
    });
});

describe('the temporary file', () => {
    test('outlives the share sheet by the retention time', async () => {
        await app.exporter.shareAudio([ferry.id]);
        app.platform.clock.advance(SHARED_FILE_RETENTION_MS - 1);
        expect(existsSync(getSharedPath(app))).toBe(true);

        app.platform.clock.advance(1);
        expect(await listStoredPaths(app)).toEqual([ferry.audioPath]);
    });

    test('is deleted early when the next export needs its space', async () => {
        await app.exporter.shareLibraryBackup();
        const firstPath = getSharedPath(app);
        app.platform.files.getFreeBytes = async () => RESERVED_BYTES + (existsSync(firstPath) ? 0 : ferry.audioBytes);
        await app.exporter.shareLibraryBackup();

        expect(app.platform.shareSheet.sharedFiles).toHaveLength(2);
    });

    test('is deleted when the share sheet fails', async () => {
        app.platform.shareSheet.shareFile = () => Promise.reject(new Error('No activity found'));
        await app.exporter.shareAudio([ferry.id]);

        expect(await listStoredPaths(app)).toEqual([ferry.audioPath]);
        expect(getNoticeMessages(app)).toEqual([app.i18n.t('export.failed')]);
    });

    test('is deleted unshared after a cancellation', async () => {
        app.platform.files.beforeOperation = () => app.exporter.task.cancelOperation();
        await app.exporter.shareAudio([ferry.id]);

        expect(await listStoredPaths(app)).toEqual([ferry.audioPath]);
        expect(app.platform.shareSheet.sharedFiles).toEqual([]);
    });
});

test('opens one share sheet for a double tap', async () => {
    await Promise.all([app.exporter.shareTranscripts([ferry.id], 'text'), app.exporter.shareTranscripts([ferry.id], 'text')]);

    expect(app.platform.shareSheet.sharedFiles).toHaveLength(1);
});
