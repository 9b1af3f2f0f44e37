import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createServices } from '~/bootstrap/create-services';
import type { Recording } from '~/data/tables/recordings';
import type { Settings } from '~/data/tables/settings';
import type { Services } from '~/features/services-context';
import type { ExternalFile } from '~/platform/file-storage';
import type { Platform } from '~/platform/platform';
import { selectRecording } from '~/store/recordings-slice';
import { settingsChanged } from '~/store/settings-slice';
import { describeExternalFile } from '../fakes/node/node-file-storage';
import type { NodePlatform, NodePlatformOptions } from '../fakes/node/node-platform';
import { insertRecording } from '../samples/insert-recording';
import { createTestPlatform } from './create-test-platform';
import { buildRecordingContent, type RecordingFixture } from './recording-fixture';
import { createTemporaryDirectory } from './test-cleanup';

export interface TestAppOptions extends Partial<Omit<NodePlatformOptions, keyof Platform>> {
    overrides?: Partial<Platform>;
    /** Prepares the stand-ins before the services are created, at every launch. */
    configure?(platform: NodePlatform): unknown;
    /** Changed after start-up, as by the user. Call restart to launch with them. */
    settings?: Partial<Settings>;
    /** Defaults to 0, so that commits take no real time. Pass COMMIT_INTERVAL_MS to test uncommitted state. */
    commitIntervalMs?: number;
    /** With false, the test calls startApp itself. */
    isStarted?: boolean;
}

interface AppInstance extends Services {
    platform: NodePlatform;
}

export interface TestApp extends AppInstance {
    dataDirectory: string;
    /**
     * Simulates process death and launches again on dataDirectory, with new stand-ins and the same system time.
     * Replaces the members of this object, so earlier references to them belong to the terminated process.
     * @param options Merged into the options of createTestApp, for this launch only.
     */
    restart(options?: TestAppOptions): Promise<TestApp>;
    /** Resolves once the recording is committed. */
    addRecording(fixture?: RecordingFixture): Promise<Recording>;
    /** Throws when the store has no such recording. */
    getRecording(recordingId: string): Recording;
    /** Creates a file outside dataDirectory, for the file picker or the share target. */
    createExternalFile(name: string, content: Uint8Array | string): ExternalFile;
}

const externalFileUris = new Set<string>();

function createExternalFile(name: string, content: Uint8Array | string): ExternalFile {
    // Like a content URI on Android, the path is independent of name, which can contain any character.
    const absolutePath = join(createTemporaryDirectory(), 'document');
    writeFileSync(absolutePath, content);
    const file = { ...describeExternalFile(absolutePath), name };
    externalFileUris.add(file.uri);
    return file;
}

/** Deletes only the files of createExternalFile, never a sample or corpus file. */
function deleteExternalFile({ uri }: ExternalFile): void {
    if (externalFileUris.delete(uri)) rmSync(fileURLToPath(uri), { force: true });
}

async function launchApp(options: TestAppOptions, previousPlatform?: NodePlatform): Promise<AppInstance> {
    const { overrides, configure, settings, commitIntervalMs = 0, isStarted = true, ...platformOptions } = options;
    const platform = createTestPlatform({ ...platformOptions, ...overrides });
    if (!overrides?.shareTarget) platform.shareTarget.clearedFiles.subscribe(deleteExternalFile);
    if (previousPlatform) {
        const { isRtlAtNextLaunch } = previousPlatform.layoutDirection;
        Object.assign(platform.layoutDirection, { isRtlNow: isRtlAtNextLaunch, isRtlAtNextLaunch });
        platform.clock.setEpochMs(previousPlatform.clock.getEpochMs());
    }
    await configure?.(platform);

    const services = createServices(platform, { commitIntervalMs });
    if (isStarted) await services.startApp();
    if (settings) {
        services.store.dispatch(settingsChanged(settings));
        await services.persistence.waitForCommit();
    }
    return { ...services, platform };
}

/** Starts the real services on the Node stand-ins in a temporary directory. Everything is released after the current test. */
export async function createTestApp(options: TestAppOptions = {}): Promise<TestApp> {
    const { settings, dataDirectory = createTemporaryDirectory(), ...launchOptions } = options;
    const app: TestApp = {
        ...(await launchApp({ ...launchOptions, dataDirectory, settings })),
        dataDirectory,
        createExternalFile,
        async restart(restartOptions) {
            app.platform.terminate();
            return Object.assign(app, await launchApp({ ...launchOptions, ...restartOptions, dataDirectory }, app.platform));
        },
        async addRecording(fixture = {}) {
            const recordingId = await insertRecording(app, buildRecordingContent(fixture));
            await app.persistence.waitForCommit();
            return app.getRecording(recordingId);
        },
        getRecording(recordingId) {
            const recording = selectRecording(app.store.getState(), recordingId);
            if (!recording) throw new Error(`No recording has recordingId ${recordingId}`);
            return recording;
        },
    };
    return app;
}
