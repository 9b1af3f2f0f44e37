import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

export function getSampleFilePath(fileName: string): string {
    return join(__dirname, 'audio', fileName);
}

export async function readSampleFile(fileName: string): Promise<Uint8Array> {
    return new Uint8Array(await readFile(getSampleFilePath(fileName)));
}
