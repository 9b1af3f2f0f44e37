import type { StorageFullError } from '~/platform/file-storage';
import { InsufficientSpaceError } from '~/utils/free-space';
import type { CoreServices } from '../core-services';

/** Names the missing amount of space where it is known. */
export function getStorageFullMessage({ i18n, getFormatters }: CoreServices, error: StorageFullError): string {
    return error instanceof InsufficientSpaceError
        ? i18n.t('export.needsSpace', { size: getFormatters().formatBytes(error.missingBytes) })
        : i18n.t('importRejection.storage-full');
}
