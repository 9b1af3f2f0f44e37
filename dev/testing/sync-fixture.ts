import { readFileSync } from 'node:fs';
import type { Recording } from '~/data/tables/recordings';
import type { PairedDevice, SyncItem } from '~/data/tables/sync';
import type { SocketAddress } from '~/platform/network';
import { selectAllPairedDevices } from '~/store/paired-devices-slice';
import { selectAllSyncItems } from '~/store/sync-items-slice';
import type { ConnectionStatus, Pairing } from '~/store/sync-slice';
import type { Desktop } from '../desktop/desktop';
import type { ArchivedRecording } from '../desktop/recording-archive';
import { startDesktop, type DesktopOptions } from '../desktop/start-desktop';
import { createTestApp, type TestApp, type TestAppOptions } from './create-test-app';
import { createFrozenClock } from './frozen-clock';
import type { RecordingFixture } from './recording-fixture';
import { createNoise } from './synthetic-audio';
import { createTemporaryDirectory, registerCleanup } from './test-cleanup';
import { waitUntil } from './wait-until';

/** 2.2 MB as WAV, which is three chunks. A stalled desktop acknowledges the first. */
const THREE_CHUNK_DURATION_MS = 70_000;

export async function startTestDesktop(options: Partial<DesktopOptions> = {}): Promise<Desktop> {
    const desktop = await startDesktop({
        port: 0,
        clock: createFrozenClock(),
        ...options,
        dataDirectory: options.dataDirectory ?? createTemporaryDirectory(),
    });
    registerCleanup(() => desktop.stop());
    return desktop;
}

/** An app on the Sync tab. Its clock is frozen, so that no retry or timeout occurs until the test advances it. */
export async function createSyncApp(options: TestAppOptions = {}): Promise<TestApp> {
    const app = await createTestApp({ configure: platform => platform.clock.freeze(), ...options });
    app.sync.discovery.setSyncTabVisible(true);
    await waitUntil(() => app.store.getState().sync.permission !== 'unknown');
    return app;
}

export function waitForPairing<Phase extends Pairing['phase']>(app: TestApp, phase: Phase): Promise<Extract<Pairing, { phase: Phase }>> {
    return waitUntil(() => {
        const { pairing } = app.store.getState().sync;
        return pairing?.phase === phase ? (pairing as Extract<Pairing, { phase: Phase }>) : null;
    });
}

/** Resolves to the phone's code once both devices show one. */
export async function startPairing(app: TestApp, desktop: Desktop, address = desktop.address): Promise<string> {
    app.sync.pairing.startPairing({ name: 'Desktop', addresses: [address] });
    await waitUntil(() => desktop.pairing.getPrompt()?.isConfirmed === false);
    return (await waitForPairing(app, 'comparing')).code;
}

/** Resolves to the desktop's device id once it is connected. */
export async function pairDesktop(app: TestApp, desktop: Desktop, address?: SocketAddress): Promise<string> {
    desktop.confirmPairing(await startPairing(app, desktop, address));
    app.sync.pairing.confirmCode();
    const { deviceId } = await waitForPairing(app, 'paired');
    app.sync.pairing.closePairing();
    await waitForConnection(app, deviceId, 'connected');
    await app.persistence.waitForCommit();
    return deviceId;
}

export async function createPairedApp(
    desktopOptions?: Partial<DesktopOptions>,
): Promise<{ app: TestApp; desktop: Desktop; deviceId: string }> {
    const desktop = await startTestDesktop(desktopOptions);
    const app = await createSyncApp();
    return { app, desktop, deviceId: await pairDesktop(app, desktop) };
}

export function waitForConnection(app: TestApp, deviceId: string, status: ConnectionStatus): Promise<unknown> {
    return waitUntil(() => app.store.getState().sync.connections[deviceId] === status);
}

export function listDevices(app: TestApp): PairedDevice[] {
    return selectAllPairedDevices(app.store.getState());
}

export function listItems(app: TestApp): SyncItem[] {
    return selectAllSyncItems(app.store.getState());
}

export function waitForItem(app: TestApp, expectedFields: Partial<SyncItem>): Promise<SyncItem> {
    const isMatch = (item: SyncItem): boolean =>
        Object.entries(expectedFields).every(([name, value]) => item[name as keyof SyncItem] === value);
    return waitUntil(() => listItems(app).find(isMatch));
}

export function addThreeChunkRecording(app: TestApp, fixture: RecordingFixture = {}): Promise<Recording> {
    return app.addRecording({ audio: createNoise(THREE_CHUNK_DURATION_MS), ...fixture });
}

export async function addSyncedRecording(app: TestApp, fixture: RecordingFixture = {}): Promise<Recording> {
    const { id } = await app.addRecording(fixture);
    await waitForItem(app, { recordingId: id, state: 'done' });
    await app.persistence.waitForCommit();
    return app.getRecording(id);
}

/** Items are sent in order, so a recording that was wrongly queued earlier arrives before this one. */
export function syncSentinel(app: TestApp): Promise<Recording> {
    return addSyncedRecording(app, { title: 'Sentinel' });
}

/** Adds a recording and resolves when its transfer has stalled after the first chunk. */
export async function addStalledRecording(app: TestApp, desktop: Desktop): Promise<Recording> {
    desktop.context.transferCondition = 'stall-halfway';
    const recording = await addThreeChunkRecording(app);
    await waitUntil(() => listItems(app).some(item => item.recordingId === recording.id && item.bytesSent > 0));
    return recording;
}

export function listArchivedRecordings(desktop: Desktop): ArchivedRecording[] {
    return desktop.context.archive.listRecordings();
}

export function listArchivedTitles(desktop: Desktop): string[] {
    return listArchivedRecordings(desktop).map(recording => recording.metadata.title);
}

export function readPhoneAudio(app: TestApp, recording: Recording): Buffer {
    return readFileSync(app.platform.files.getAbsolutePath(recording.audioPath ?? ''));
}
