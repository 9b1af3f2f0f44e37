import type * as ExpoFileSystem from 'expo-file-system';
import type { ExternalFile } from '../file-storage';
import { getBaseName, type DocumentPaths } from './document-paths';
import type { ContentFilesModule } from './native-modules';

/** Access to the files that the system picker and other apps provide. */
export interface ExternalFiles {
    isUriAllowed(uri: string): boolean;
    describeFile(uri: string): Promise<ExternalFile>;
    copyFile(uri: string, destinationPath: string): Promise<void>;
    releaseFile(uri: string): void;
}

/** iOS provides temporary copies that the app owns. */
export function createIosExternalFiles({ File }: Pick<typeof ExpoFileSystem, 'File'>, paths: DocumentPaths): ExternalFiles {
    return {
        isUriAllowed: uri => uri.startsWith('file://'),
        describeFile: async uri => ({ uri, name: getBaseName(uri), sizeBytes: new File(uri).info().size ?? null }),
        copyFile: (uri, destinationPath) => new File(uri).copy(new File(paths.getUri(destinationPath)), { overwrite: true }),
        releaseFile(uri) {
            const file = new File(uri);
            if (file.exists) file.delete();
        },
    };
}

/** Android provides the user's originals, so there is nothing to release. */
export function createAndroidExternalFiles(contentFiles: ContentFilesModule, paths: DocumentPaths): ExternalFiles {
    return {
        // Another app can put any URI in a share intent, including the file:// URI of this app's private data.
        isUriAllowed: uri => uri.startsWith('content://'),
        describeFile: uri => contentFiles.describeFile(uri),
        copyFile: (uri, destinationPath) => contentFiles.copyFile(uri, paths.getAbsolutePath(destinationPath)),
        releaseFile: () => undefined,
    };
}
