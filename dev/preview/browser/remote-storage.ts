import { v4 as createUuid } from 'uuid';
import { FILES_PATH, SAMPLES_PATH } from '~/dev/server/rpc-contract';
import type { ExternalFile, FileStorage } from '~/platform/file-storage';
import type { SqlConnection } from '~/platform/sql-connection';
import type { ServerRpc } from './server-connection';

const COPY_BLOCK_BYTES = 4 * 1024 * 1024;

async function fetchBlob(url: string): Promise<Blob> {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`Request for url ${url} failed with status ${response.status}`);
    return response.blob();
}

async function readBlobBytes(blob: Blob): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(await blob.arrayBuffer());
}

export function getFileUrl(path: string): string {
    return [FILES_PATH, ...path.split('/').map(encodeURIComponent)].join('/');
}

export async function fetchStoredFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
    return readBlobBytes(await fetchBlob(getFileUrl(path)));
}

export async function fetchSampleFile(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
    return readBlobBytes(await fetchBlob(`${SAMPLES_PATH}/${fileName}`));
}

export function describeBrowserFile(file: File): ExternalFile {
    return { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size };
}

export function createRemoteFileStorage(rpc: ServerRpc): FileStorage {
    return {
        getFileInfo: rpc.getFileInfo,
        listFiles: rpc.listFiles,
        readBytes: rpc.readBytes,
        readText: rpc.readText,
        writeFile: rpc.writeFile,
        appendFile: rpc.appendFile,
        copyFile: rpc.copyFile,
        movePath: rpc.movePath,
        deletePath: rpc.deletePath,
        computeSha256: rpc.computeSha256,
        getFreeBytes: rpc.getFreeBytes,
        async copyExternalFile({ uri }, destinationPath) {
            const blob = await fetchBlob(uri);
            await rpc.writeFile(destinationPath, '');
            for (let offset = 0; offset < blob.size; offset += COPY_BLOCK_BYTES) {
                await rpc.appendFile(destinationPath, await readBlobBytes(blob.slice(offset, offset + COPY_BLOCK_BYTES)));
            }
        },
        releaseExternalFile: async ({ uri }) => URL.revokeObjectURL(uri),
    };
}

export async function openRemoteSqlConnection(rpc: ServerRpc, path: string): Promise<SqlConnection> {
    const handle = createUuid();
    await rpc.openDatabase(handle, path);
    return {
        runStatement: statement => rpc.runStatement(handle, statement),
        runTransaction: statements => rpc.runTransaction(handle, statements),
        close: () => rpc.closeDatabase(handle),
    };
}
