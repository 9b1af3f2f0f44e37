import { createDocumentPaths } from './document-paths';
import { createAndroidExternalFiles } from './external-files';
import { createShareTarget } from './share-target';

const AUDIO_PAYLOAD = { shareType: 'audio', value: 'content://media/external/audio/7' };

function createAndroidTarget(payloads) {
    const sharing = { payloads, getSharedPayloads: () => sharing.payloads, clearSharedPayloads: () => (sharing.payloads = []) };
    const contentFiles = { describeFile: async uri => ({ uri, name: 'Interview.mp3', sizeBytes: 900 }) };
    return { sharing, target: createShareTarget(sharing, createAndroidExternalFiles(contentFiles, createDocumentPaths('file:///files/'))) };
}

test('describes a shared content URI', async () => {
    const { target } = createAndroidTarget([AUDIO_PAYLOAD]);
    expect(await target.getSharedFiles()).toEqual([{ uri: AUDIO_PAYLOAD.value, name: 'Interview.mp3', sizeBytes: 900 }]);
});

test.each([
    { shareType: 'audio', value: 'file:///files/database/keepsaid.db' },
    { shareType: 'url', value: 'https://example.invalid/a.mp3' },
    { shareType: 'text', value: 'content://media/external/audio/7' },
])('ignores the $shareType payload $value', async payload => {
    expect(await createAndroidTarget([payload]).target.getSharedFiles()).toEqual([]);
});

test('clears the files that it has reported', async () => {
    const { target } = createAndroidTarget([AUDIO_PAYLOAD]);
    await target.getSharedFiles();
    await target.clearSharedFiles();
    expect(await target.getSharedFiles()).toEqual([]);
});

test('keeps a share that arrives between getSharedFiles and clearSharedFiles', async () => {
    const { target, sharing } = createAndroidTarget([AUDIO_PAYLOAD]);
    await target.getSharedFiles();
    sharing.payloads = [{ shareType: 'audio', value: 'content://media/external/audio/8' }];
    await target.clearSharedFiles();
    expect(await target.getSharedFiles()).toHaveLength(1);
});
