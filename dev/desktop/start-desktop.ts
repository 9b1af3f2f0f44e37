import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { systemClock, type Clock } from '~/platform/clock';
import type { KeyPair } from '~/platform/crypto-provider';
import { createKeyPair } from '~/protocol/keys';
import { nodeCryptoProvider } from '../fakes/node/node-crypto-provider';
import { Desktop, LOOPBACK_HOST } from './desktop';
import type { DesktopContext } from './desktop-context';
import { readJsonFile, writeJsonFile } from './durable-files';
import { deleteExpiredPartials } from './partial-file';
import { PhoneRegistry } from './phone-registry';
import { RecordingArchive } from './recording-archive';

export interface DesktopOptions {
    /** The sync port. 0 selects a free one. */
    port: number;
    dataDirectory: string;
    name?: string;
    /** The address to bind. Defaults to loopback. */
    host?: string;
    clock?: Clock;
    ackDelayMs?: number;
}

function loadKeyPair(dataDirectory: string): KeyPair {
    const path = join(dataDirectory, 'identity.json');
    const identity = readJsonFile<{ privateKey: string }>(path);
    if (identity) return createKeyPair(nodeCryptoProvider, hexToBytes(identity.privateKey));
    const keyPair = createKeyPair(nodeCryptoProvider);
    writeJsonFile(path, { privateKey: bytesToHex(keyPair.privateKey) });
    return keyPair;
}

export async function startDesktop(options: DesktopOptions): Promise<Desktop> {
    const { port, dataDirectory, name = 'Studio desktop', host = LOOPBACK_HOST, clock = systemClock, ackDelayMs = 0 } = options;
    const context: DesktopContext = {
        name,
        clock,
        crypto: nodeCryptoProvider,
        keyPair: loadKeyPair(dataDirectory),
        phones: new PhoneRegistry(dataDirectory),
        archive: new RecordingArchive(dataDirectory),
        partialDirectory: join(dataDirectory, 'partials'),
        ackDelayMs,
        transferCondition: 'normal',
    };
    deleteExpiredPartials(context.partialDirectory, clock.getEpochMs());
    const server = createServer({ noDelay: true }).listen(port, host);
    await once(server, 'listening');
    return new Desktop(context, server);
}
