const FILE_SCHEME = 'file://';

/** Converts FileStorage paths to the forms that native libraries accept. */
export interface DocumentPaths {
    /** Returns a percent-encoded file:// URI. */
    getUri(path: string): string;
    getAbsolutePath(path: string): string;
}

/** @param documentDirectoryUri A file:// URI that ends with a slash. */
export function createDocumentPaths(documentDirectoryUri: string): DocumentPaths {
    function getUri(path: string): string {
        const segments = path.split('/');
        if (segments.includes('..')) throw new Error('path must not contain a ".." segment');
        // expo-file-system's own encoding keeps brackets and "|", which java.net.URI rejects.
        return documentDirectoryUri + segments.map(encodeURIComponent).join('/');
    }

    return { getUri, getAbsolutePath: path => decodeURIComponent(getUri(path).slice(FILE_SCHEME.length)) };
}

/** Returns the decoded last segment of a file or directory URI. */
export function getBaseName(uri: string): string {
    const segments = uri.split('/').filter(segment => segment !== '');
    return decodeURIComponent(segments[segments.length - 1]);
}
