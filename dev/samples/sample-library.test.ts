import { selectLibraryRecordings } from '~/store/recordings-slice';
import { findSampleWords } from '../fakes/sample-matching';
import { createTestApp } from '../testing/create-test-app';
import { decodeSamples } from '../testing/synthetic-audio';
import { readSampleFile } from './sample-files';
import { loadSampleLibrary } from './sample-library';
import { SAMPLE_RECORDINGS } from './sample-recordings';

test('stores audio that matches the transcript', async () => {
    const app = await createTestApp();
    await loadSampleLibrary(app, readSampleFile);
    const { id, audioPath } = app.getRecording(SAMPLE_RECORDINGS.budgetHearing.id);

    const spokenWords = findSampleWords(await decodeSamples(app.platform.decoder, audioPath!));

    const segments = await app.transcripts.readSegments(id);
    expect(spokenWords.map(word => word.text)).toEqual(segments.flatMap(segment => segment.text.split(' ')));
    expect(segments).toHaveLength(4);
});

test('adds no duplicate when loaded twice', async () => {
    const app = await createTestApp();

    await loadSampleLibrary(app, readSampleFile);
    const { bookmarks } = app.store.getState();
    await loadSampleLibrary(app, readSampleFile);

    expect(selectLibraryRecordings(app.store.getState())).toHaveLength(7);
    expect(app.store.getState().bookmarks).toBe(bookmarks);
});
