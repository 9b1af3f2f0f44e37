import { createBirpc } from 'birpc';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { WebSocket } from 'ws';
import { StorageFullError } from '~/platform/file-storage';
import { RecognitionError } from '~/platform/speech-recognizer';
import { createTemporaryDirectory, registerCleanup } from '../testing/test-cleanup';
import { waitUntil } from '../testing/wait-until';
import { startDevServer, type DevServer } from './dev-server';
import { createStaticPageSource } from './page-source';
import { RPC_OPTIONS } from './rpc-codec';
import { FILES_PATH, RPC_PATH, type ServerFunctions } from './rpc-contract';

const RECOGNITION_REQUEST = { wavPath: 'window.wav', durationMs: 1000, language: 'en-US', hints: [] };
const CONNECT_TIMEOUT_MS = 30_000;

let dataDirectory: string;
let server: DevServer;

beforeEach(async () => {
    dataDirectory = createTemporaryDirectory();
    const pageSource = createStaticPageSource(createTemporaryDirectory());
    server = await startDevServer({ port: 0, dataDirectory, recognizerKind: 'scripted', pageSource });
    registerCleanup(server.stop);
});

async function connectPage(origin = server.url) {
    const socket = new WebSocket(server.url + RPC_PATH, { origin });
    await once(socket, 'open');
    const rpc = createBirpc<ServerFunctions>(
        { applyConditions: () => {} },
        { ...RPC_OPTIONS, post: bytes => socket.send(bytes), on: listener => void socket.on('message', listener) },
    );
    return { socket, rpc };
}

describe('access', () => {
    test('rejects a WebSocket from another origin', async () => {
        await expect(connectPage('http://example.test')).rejects.toThrow('403');
    });

    test('rejects a file request from another origin', async () => {
        const response = await fetch(`${server.url}${FILES_PATH}/audio.wav`, { headers: { origin: 'http://example.test' } });

        expect(response.status).toBe(403);
    });

    test("rejects a path outside the phone's directory", async () => {
        const { rpc } = await connectPage();

        await expect(rpc.writeFile('../outside.txt', 'text')).rejects.toThrow('outside rootDirectory');
    });

    test("serves no file outside the phone's directory", async () => {
        const response = await fetch(`${server.url}${FILES_PATH}/..%2Fdesktop%2Fidentity.json`);

        expect(response.status).toBe(404);
    });

    test("rejects a database outside the phone's directory", async () => {
        const { rpc } = await connectPage();

        await expect(rpc.openDatabase('database', join(dataDirectory, 'outside.db'))).rejects.toThrow('outside rootDirectory');
    });

    test.each(['ATTACH ? AS other', 'VACUUM INTO ?'])('rejects the statement %s', async sql => {
        const { rpc } = await connectPage();
        await rpc.openDatabase('database', 'test.db');

        const result = rpc.runStatement('database', { sql, params: [join(dataDirectory, 'outside.db')] });

        await expect(result).rejects.toThrow('outside the data directory');
    });
});

describe('launches', () => {
    test("closes the app's sockets when its page closes", async () => {
        const { rpc, socket } = await connectPage();
        await rpc.openSocket('socket', server.desktop.address, CONNECT_TIMEOUT_MS);
        expect(server.phone.platform.tcp.openSocketCount).toBe(1);

        socket.close();

        await waitUntil(() => server.phone.platform.tcp.openSocketCount === 0);
    });

    test('rolls back the open transaction of the previous page', async () => {
        const { rpc: previousRpc } = await connectPage();
        await previousRpc.openDatabase('database', 'test.db');
        for (const sql of ['CREATE TABLE notes (text)', 'BEGIN EXCLUSIVE', "INSERT INTO notes VALUES ('draft')"]) {
            await previousRpc.runStatement('database', { sql, params: [] });
        }

        const { rpc } = await connectPage();

        await rpc.openDatabase('database', 'test.db');
        expect(await rpc.runStatement('database', { sql: 'SELECT text FROM notes', params: [] })).toEqual([]);
    });

    test("erases the phone's data and keeps the desktop's", async () => {
        const { rpc } = await connectPage();
        await rpc.writeFile('audio/interview.wav', 'audio');

        await rpc.eraseAppData();

        expect(existsSync(join(dataDirectory, 'phone'))).toBe(false);
        expect(existsSync(join(dataDirectory, 'desktop'))).toBe(true);
    });
});

describe('calls', () => {
    test('keeps the call order of concurrent appends', async () => {
        const { rpc } = await connectPage();

        await Promise.all(['a', 'b', 'c', 'd'].map(text => rpc.appendFile('log.txt', text)));

        expect(await rpc.readText('log.txt')).toBe('abcd');
    });

    test('rejects a write to a full disk with StorageFullError', async () => {
        await server.phone.setConditions({ storage: 'full' });
        const { rpc } = await connectPage();

        await expect(rpc.writeFile('note.txt', 'text')).rejects.toBeInstanceOf(StorageFullError);
    });

    test("rejects an aborted recognition with a RecognitionError of the code 'aborted'", async () => {
        const { rpc } = await connectPage();
        await rpc.setConditions({ recognizer: 'stalled' });
        const recognitionError = rpc.recognizeFile('recognition', null, RECOGNITION_REQUEST).catch(error => error);

        await rpc.abortOperation('recognition');

        expect(await recognitionError).toBeInstanceOf(RecognitionError);
        expect(await recognitionError).toMatchObject({ code: 'aborted' });
    });

    test('fails an HTTP request in airplane mode', async () => {
        const { rpc } = await connectPage();
        await rpc.setConditions({ network: 'airplane' });

        const response = rpc.sendRequest('request', { url: server.modelHost.catalog[0].url, method: 'HEAD', headers: {} });

        await expect(response).rejects.toThrow('airplane mode');
    });

    test('drops the socket to the desktop when Wi-Fi is lost', async () => {
        const { rpc } = await connectPage();
        await rpc.openSocket('socket', server.desktop.address, CONNECT_TIMEOUT_MS);

        await rpc.setConditions({ network: 'no-wifi' });

        await expect(rpc.writeToSocket('socket', Uint8Array.of(1))).rejects.toMatchObject({ code: 'ERR_STREAM_DESTROYED' });
    });
});
