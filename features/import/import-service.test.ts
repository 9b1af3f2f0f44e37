import { rmSync, truncateSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { SAMPLE_CONVERSATION } from '~/dev/samples/sample-audio';
import { readSampleFile } from '~/dev/samples/sample-files';
import { createTestApp } from '~/dev/testing/create-test-app';
import { getNoticeMessages } from '~/dev/testing/notice-messages';
import { createWavFile, importFiles, listRejections, listStoredPaths, listTitles } from '~/dev/testing/transfer-fixtures';
import { waitUntil } from '~/dev/testing/wait-until';
import { StorageFullError } from '~/platform/file-storage';
import { RESERVED_BYTES } from '~/utils/free-space';

let app;

beforeEach(async () => {
    app = await createTestApp();
});

describe('an accepted file', () => {
    test('becomes a durable recording with the title and duration of the file', async () => {
        const [{ id }] = await importFiles(app, createWavFile(app, 'Harbor interview.wav', 2500));
        await app.restart();

        expect(app.getRecording(id)).toMatchObject({ title: 'Harbor interview', durationMs: 2500, source: 'imported', audioBytes: 80_044 });
    });

    test('is transcribed without a further action', async () => {
        const [{ id }] = await importFiles(app, app.createExternalFile('talk.aac', await readSampleFile(SAMPLE_CONVERSATION.fileName)));
        await waitUntil(() => app.getRecording(id).transcriptState === 'done');

        expect((await app.transcripts.readSegments(id))[0].text).toBe(SAMPLE_CONVERSATION.lines[0].text);
    });

    test('is remuxed from ADTS to m4a', async () => {
        const [{ audioPath }] = await importFiles(app, app.createExternalFile('talk.aac', await readSampleFile('headset.aac')));

        expect(audioPath).toMatch(/\.m4a$/);
        expect(Buffer.from(await app.platform.files.readBytes(audioPath, 4, 4)).toString()).toBe('ftyp');
    });

    test.each(['memo.WAV', 'memo', 'memo.mp3'])('is stored by its content when it is named %s', async name => {
        const [recording] = await importFiles(app, createWavFile(app, name));

        expect(await listStoredPaths(app)).toEqual([`audio/${recording.id}.wav`]);
    });

    test.each([
        ['Notes 2027.01.08', 'Notes 2027.01.08'],
        ['Call.3gp', 'Call'],
        ['Jose\u0301.wav', 'José'],
        ['.wav', 'Imported recording'],
        [`${'🎙'.repeat(301)}.wav`, '🎙'.repeat(300)],
    ])('takes its title from the file name (case %#)', async (name, expectedTitle) => {
        await importFiles(app, createWavFile(app, name));

        expect(listTitles(app)).toEqual([expectedTitle]);
    });

    test('needs no reported size', async () => {
        await importFiles(app, { ...createWavFile(app, 'memo.wav'), sizeBytes: null });

        expect(listTitles(app)).toEqual(['memo']);
    });

    test('has its temporary system copy released', async () => {
        const file = createWavFile(app, 'memo.wav');
        await importFiles(app, file);

        expect(app.platform.files.releasedExternalFiles).toEqual([file]);
    });
});

describe('a rejected file', () => {
    test.each([
        ['empty', ''],
        ['unsupported', 'Minutes of the meeting'],
        ['undecodable', '\0\0\0\x1cftypM4A truncated'],
    ])('is reported as %s and leaves no file', async (cause, content) => {
        await importFiles(app, app.createExternalFile('bad.m4a', content));

        expect(listRejections(app)).toEqual([{ name: 'bad.m4a', cause }]);
        expect(await listStoredPaths(app)).toEqual([]);
    });

    test('does not stop the rest of its batch', async () => {
        await importFiles(app, createWavFile(app, 'a.wav', 1000), app.createExternalFile('b.wav', ''), createWavFile(app, 'c.wav', 2000));

        expect(listTitles(app)).toEqual(['a', 'c']);
    });

    test.each([
        ['too-large', 2_000_000_001],
        ['storage-full', 1_000_001],
    ])('is reported as %s before it is copied', async (cause, sizeBytes) => {
        app.platform.files.freeBytes = RESERVED_BYTES + 1_000_000;
        const copyExternalFile = jest.spyOn(app.platform.files, 'copyExternalFile');
        await importFiles(app, { ...createWavFile(app, 'long.wav'), sizeBytes });

        expect(listRejections(app)).toEqual([{ name: 'long.wav', cause }]);
        expect(copyExternalFile).not.toHaveBeenCalled();
    });

    test('is reported as too-large after the copy when its size was unknown', async () => {
        const { files } = app.platform;
        files.copyExternalFile = async (_file, path) => {
            await files.writeFile(path, '');
            truncateSync(files.getAbsolutePath(path), 2_000_000_001);
        };
        await importFiles(app, { ...createWavFile(app, 'long.wav'), sizeBytes: null });

        expect(listRejections(app)).toEqual([{ name: 'long.wav', cause: 'too-large' }]);
    });

    test('is reported as unreadable when its provider fails', async () => {
        const file = createWavFile(app, 'cloud.wav');
        rmSync(fileURLToPath(file.uri));
        await importFiles(app, file);

        expect(listRejections(app)).toEqual([{ name: 'cloud.wav', cause: 'unreadable' }]);
    });

    test('leaves no file when the disk fills during remuxing', async () => {
        app.platform.files.beforeOperation = ({ name }) => {
            if (name === 'appendFile') throw new StorageFullError();
        };
        await importFiles(app, app.createExternalFile('talk.aac', await readSampleFile('headset.aac')));

        expect(listRejections(app)).toEqual([{ name: 'talk.aac', cause: 'storage-full' }]);
        expect(await listStoredPaths(app)).toEqual([]);
    });

    test('leaves no recording or file when the database write fails', async () => {
        app.platform.sqlite.writeError = new Error('SQLITE_IOERR');

        expect(await importFiles(app, createWavFile(app, 'memo.wav'))).toEqual([]);
        expect(listRejections(app)).toEqual([{ name: 'memo.wav', cause: 'save-failed' }]);
        expect(await listStoredPaths(app)).toEqual([]);
    });

    test('keeps its source for a retry until the rejection is dismissed', async () => {
        const { files } = app.platform;
        files.isDiskFull = true;
        await importFiles(app, createWavFile(app, 'memo.wav'));
        expect(files.releasedExternalFiles).toHaveLength(0);

        await app.importer.dismissRejections(app.store.getState().imports.rejections);
        expect(files.releasedExternalFiles).toHaveLength(1);
    });
});

describe('a duplicate', () => {
    test('is detected within one batch, whatever its name', async () => {
        await importFiles(app, createWavFile(app, 'memo.wav'), createWavFile(app, 'copy.wav'));

        expect(listRejections(app)).toEqual([{ name: 'copy.wav', cause: 'duplicate' }]);
    });

    test('is detected for a remuxed file', async () => {
        const file = app.createExternalFile('talk.aac', await readSampleFile('headset.aac'));
        await importFiles(app, file);

        expect(await importFiles(app, file)).toHaveLength(1);
    });

    test.each([
        ['that has no cached hash', { audioSha256: null }],
        ['in Recently deleted', { deletedAt: Date.now() }],
    ])('points to a recording %s', async (_description, fields) => {
        const { id } = await app.addRecording({ durationMs: 1000, ...fields });
        await importFiles(app, createWavFile(app, 'copy.wav', 1000));

        expect(app.store.getState().imports.rejections).toMatchObject([{ cause: 'duplicate', duplicateId: id }]);
    });

    test('is imported when the existing recording has lost its audio', async () => {
        const [{ audioPath }] = await importFiles(app, createWavFile(app, 'memo.wav'));
        await app.platform.files.deletePath(audioPath);

        expect(await importFiles(app, createWavFile(app, 'copy.wav'))).toHaveLength(2);
    });
});

test('shows a notice when the picker fails', async () => {
    app.platform.filePicker.pickAudioFiles = () => Promise.reject(new Error('No activity found'));
    await app.importer.pickAndImportFiles();

    expect(getNoticeMessages(app)).toEqual([app.i18n.t('importRejection.unreadable')]);
});
