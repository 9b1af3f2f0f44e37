import { selectLibraryRecordings } from '~/store/recordings-slice';
import { createTestApp } from '../testing/create-test-app';
import { createTemporaryDirectory } from '../testing/test-cleanup';
import { LONG_RECORDING_ID, writeLargeLibrary } from './large-library';

async function openGeneratedLibrary() {
    const dataDirectory = createTemporaryDirectory();
    await writeLargeLibrary({ dataDirectory, recordingCount: 8, segmentCount: 100, longDurationMs: 120_000 });
    return createTestApp({ dataDirectory });
}

test('writes the requested numbers of recordings and segments', async () => {
    const app = await openGeneratedLibrary();

    expect(selectLibraryRecordings(app.store.getState())).toHaveLength(8);
    expect(await app.database.runStatement('SELECT count(*) FROM segments')).toEqual([[100]]);
});

test('writes equal transcripts for equal seeds', async () => {
    const firstApp = await openGeneratedLibrary();
    const secondApp = await openGeneratedLibrary();

    const segments = await firstApp.transcripts.readSegments(LONG_RECORDING_ID);

    expect(segments).toHaveLength(20);
    expect(await secondApp.transcripts.readSegments(LONG_RECORDING_ID)).toEqual(segments);
});
