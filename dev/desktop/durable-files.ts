import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname } from 'node:path';

/** Makes the renames in directory durable. */
export function syncDirectory(directory: string): void {
    // Windows cannot fsync a directory.
    if (process.platform === 'win32') return;
    const descriptor = fs.openSync(directory, 'r');
    try {
        fs.fsyncSync(descriptor);
    } finally {
        fs.closeSync(descriptor);
    }
}

/** Replaces the file atomically. Only its owner can read it. */
export function writeJsonFile(path: string, value: unknown): void {
    const temporaryPath = `${path}.tmp`;
    fs.mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    fs.writeFileSync(temporaryPath, `${JSON.stringify(value, null, 4)}\n`, { mode: 0o600, flush: true });
    fs.renameSync(temporaryPath, path);
    syncDirectory(dirname(path));
}

/** Returns null when the file is missing. */
export function readJsonFile<Value>(path: string): Value | null {
    return fs.existsSync(path) ? JSON.parse(fs.readFileSync(path, 'utf8')) : null;
}

/** Resolves to null when the file is missing. */
export async function computeFileSha256(path: string): Promise<string | null> {
    if (!fs.existsSync(path)) return null;
    const hash = createHash('sha256');
    for await (const block of fs.createReadStream(path, { highWaterMark: 1024 * 1024 })) hash.update(block);
    return hash.digest('hex');
}
