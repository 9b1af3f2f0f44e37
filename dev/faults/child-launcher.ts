import { build } from 'esbuild';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { bundledModelCatalog } from '~/platform/model-catalog';
import type { CatalogModel } from '~/platform/model-runtime';
import type { Desktop } from '../desktop/desktop';
import { startDesktop } from '../desktop/start-desktop';
import { startModelHost, type ModelHost } from '../model-host/model-host';
import { waitUntil } from '../testing/wait-until';
import type { ChildEvent, KillPoint, LaunchRequest } from './child-protocol';
import type { DesktopCopy } from './find-violations';

const PROJECT_DIRECTORY = join(__dirname, '../..');
/** The only catalog model with unused files, which the installation deletes. */
const MODEL_ID = 'whisper-base';

export interface LaunchResult {
    wasKilled: boolean;
    events: ChildEvent[];
    desktopCopies: DesktopCopy[];
}

async function bundleChild(outputPath: string): Promise<void> {
    await build({
        entryPoints: [join(__dirname, 'child/main.ts')],
        outfile: outputPath,
        bundle: true,
        platform: 'node',
        // These packages load a binary relative to their own files.
        external: ['libsql', '@audio/decode-aac'],
        // Only dev/samples reads __dirname.
        define: { __dirname: JSON.stringify(join(PROJECT_DIRECTORY, 'dev/samples')) },
    });
}

function listDesktopCopies({ context: { archive } }: Desktop): Promise<DesktopCopy[]> {
    return Promise.all(
        archive.listRecordings().map(async recording => ({
            recordingId: recording.recordingId,
            sha256: await archive.computeAudioSha256(recording),
            transcriptText: recording.metadata.segments.map(segment => segment.text).join(' '),
        })),
    );
}

async function readEvents(eventLogPath: string): Promise<ChildEvent[]> {
    const lines = (await readFile(eventLogPath, 'utf8')).split('\n');
    return lines.filter(line => line !== '').map(line => JSON.parse(line));
}

/** Runs the app in a child process. A state directory holds the files of one phone and its desktop, and can be copied between launches. */
export class ChildLauncher {
    readonly model: CatalogModel;
    /** The state from which every operation starts. */
    readonly initialStateDirectory: string;
    private readonly bundlePath: string;

    private constructor(
        private readonly rootDirectory: string,
        private readonly modelHost: ModelHost,
    ) {
        [this.model] = modelHost.catalog;
        this.initialStateDirectory = join(rootDirectory, 'initial-state');
        this.bundlePath = join(rootDirectory, 'child.cjs');
    }

    /** The caller closes the launcher. */
    static async create(): Promise<ChildLauncher> {
        const sourceCatalog = bundledModelCatalog.filter(model => model.id === MODEL_ID);
        const modelHost = await startModelHost({ sourceCatalog, sizeRatio: 0.005 });
        const launcher = new ChildLauncher(await mkdtemp(join(tmpdir(), 'keepsaid-kills-')), modelHost);
        try {
            await bundleChild(launcher.bundlePath);
            await launcher.launchChild(launcher.initialStateDirectory, 'prepare');
        } catch (error) {
            await launcher.close();
            throw error;
        }
        return launcher;
    }

    /** Passes a copy of stateDirectory to operation, and deletes the copy afterwards. */
    async runWithCopy<Result>(stateDirectory: string, operation: (copyDirectory: string) => Promise<Result>): Promise<Result> {
        const copyDirectory = await mkdtemp(join(this.rootDirectory, 'state-'));
        try {
            await cp(stateDirectory, copyDirectory, { recursive: true, preserveTimestamps: true });
            return await operation(copyDirectory);
        } finally {
            await rm(copyDirectory, { recursive: true });
        }
    }

    async launchChild(
        stateDirectory: string,
        command: LaunchRequest['command'],
        killPoint: KillPoint | null = null,
    ): Promise<LaunchResult> {
        const desktop = await startDesktop({ port: 0, dataDirectory: join(stateDirectory, 'desktop') });
        const request: LaunchRequest = {
            command,
            killPoint,
            dataDirectory: join(stateDirectory, 'phone'),
            eventLogPath: join(stateDirectory, 'events.jsonl'),
            backupPath: join(this.rootDirectory, 'backup.zip'),
            desktopAddress: desktop.address,
            model: this.model,
        };
        const wasKilled = await this.runProcess(request, desktop).finally(() => desktop.stop());
        return { wasKilled, events: await readEvents(request.eventLogPath), desktopCopies: await listDesktopCopies(desktop) };
    }

    async close(): Promise<void> {
        await this.modelHost.close();
        await rm(this.rootDirectory, { recursive: true, force: true });
    }

    /** Resolves to whether the process ended with SIGKILL. */
    private async runProcess(request: LaunchRequest, desktop: Desktop): Promise<boolean> {
        await writeFile(request.eventLogPath, '');
        const child = fork(this.bundlePath, [JSON.stringify(request)], {
            env: { ...process.env, NODE_PATH: join(PROJECT_DIRECTORY, 'node_modules') },
            execArgv: [],
            stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
        });
        child.on('message', async (pairingCode: string) => {
            await waitUntil(() => desktop.pairing.getPrompt());
            desktop.confirmPairing(pairingCode);
        });
        const [errorOutput, [exitCode, signal]] = await Promise.all([child.stderr && text(child.stderr), once(child, 'exit')]);
        if (exitCode !== 0 && signal !== 'SIGKILL')
            throw new Error(`command ${request.command} ended with ${signal ?? exitCode}: ${errorOutput}`);
        return signal === 'SIGKILL';
    }
}
