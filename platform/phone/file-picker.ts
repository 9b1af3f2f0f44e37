import type * as DocumentPicker from 'expo-document-picker';
import type { ExternalFile } from '../file-storage';
import type { FilePicker } from '../sharing';

/** Providers assign these container types to audio-only files too. */
const AUDIO_MIME_TYPES = ['audio/*', 'video/mp4', 'video/3gpp', 'video/quicktime', 'application/ogg'];
const ARCHIVE_MIME_TYPES = ['application/zip', 'application/x-zip-compressed'];

export function createFilePicker(picker: Pick<typeof DocumentPicker, 'getDocumentAsync'>): FilePicker {
    async function pickFiles(options: DocumentPicker.DocumentPickerOptions): Promise<ExternalFile[]> {
        // The default copy to the cache directory would precede the size and free-space checks.
        const { assets } = await picker.getDocumentAsync({ ...options, copyToCacheDirectory: false });
        return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null }));
    }

    return {
        pickAudioFiles: () => pickFiles({ type: AUDIO_MIME_TYPES, multiple: true }),
        pickArchive: async () => (await pickFiles({ type: ARCHIVE_MIME_TYPES }))[0] ?? null,
    };
}
