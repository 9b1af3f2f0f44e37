import { isEqual } from 'es-toolkit';
import type * as Sharing from 'expo-sharing';
import type { ShareTarget } from '../sharing';
import type { ExternalFiles } from './external-files';

/** The library's resolving functions are left out: they request shared URLs over the network, and copy files before any size check. */
type SharingLibrary = Pick<typeof Sharing, 'clearSharedPayloads' | 'getSharedPayloads'>;

export function createShareTarget(sharing: SharingLibrary, externalFiles: ExternalFiles): ShareTarget {
    let reportedUris: string[] = [];

    function listSharedUris(): string[] {
        const filePayloads = sharing.getSharedPayloads().filter(({ shareType }) => shareType !== 'text' && shareType !== 'url');
        return filePayloads.map(payload => payload.value).filter(externalFiles.isUriAllowed);
    }

    return {
        async getSharedFiles() {
            reportedUris = listSharedUris();
            return Promise.all(reportedUris.map(externalFiles.describeFile));
        },
        async clearSharedFiles() {
            // A share that arrived after getSharedFiles has replaced the list, and clearing would delete its files unread.
            if (isEqual(listSharedUris(), reportedUris)) sharing.clearSharedPayloads();
        },
    };
}
