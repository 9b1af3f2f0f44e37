import { retry } from 'es-toolkit';
import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const PREVIEW_DIRECTORY = join(__dirname, '../preview');
const METRO_POLL_INTERVAL_MS = 250;
const METRO_START_TIMEOUT_MS = 120_000;

// EXPO_UNSTABLE_HEADLESS disables the Bonjour advertisement and the debugger window.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the CLI's script in Node, because npx needs a shell on Windows. The DNS order makes Metro bind to 127.0.0.1. */
function spawnExpo(commandArguments: string[], stdio: StdioOptions): ChildProcess {
    const nodeArguments = ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli'), ...commandArguments];
    return spawn(process.execPath, nodeArguments, { cwd: PREVIEW_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT }, stdio });
}

async function findFreePort(): Promise<number> {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}

/** Resolves to Metro's URL once it responds. Metro is stopped when this process exits. */
export async function startMetro(onExit: (exitCode: number | null) => void): Promise<string> {
    const port = await findFreePort();
    const metro = spawnExpo(['start', '--localhost', '--port', String(port)], ['ignore', 'pipe', 'inherit']).once('exit', onExit);
    createInterface({ input: metro.stdout! }).on('line', line => {
        // Omits Metro's own address, at which the app cannot reach the dev server.
        if (!line.includes('Waiting on')) console.log(line);
    });
    process.once('exit', () => metro.kill());
    const url = `http://127.0.0.1:${port}`;
    await retry(() => fetch(`${url}/status`), { delay: METRO_POLL_INTERVAL_MS, retries: METRO_START_TIMEOUT_MS / METRO_POLL_INTERVAL_MS });
    return url;
}

/** Writes a production build of the preview, replacing outputDirectory. */
export async function exportPreview(outputDirectory: string): Promise<void> {
    const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], ['ignore', 'ignore', 'inherit']);
    const [exitCode] = await once(expo, 'exit');
    if (exitCode !== 0) throw new Error(`expo export failed with exitCode ${exitCode}`);
}
