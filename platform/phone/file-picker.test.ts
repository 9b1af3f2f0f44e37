import { createFilePicker } from './file-picker';

test('returns no archive after a cancellation', async () => {
    expect(await createFilePicker({ getDocumentAsync: async () => ({ canceled: true, assets: null }) }).pickArchive()).toBeNull();
});

test('reports a missing size as null', async () => {
    const picker = createFilePicker({ getDocumentAsync: async () => ({ assets: [{ uri: 'content://files/1', name: 'a.mp3' }] }) });
    expect(await picker.pickAudioFiles()).toEqual([{ uri: 'content://files/1', name: 'a.mp3', sizeBytes: null }]);
});

test('disables the copy to the cache directory', async () => {
    const getDocumentAsync = jest.fn(async () => ({ assets: [] }));
    await createFilePicker({ getDocumentAsync }).pickAudioFiles();
    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
});
