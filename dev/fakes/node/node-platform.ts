import { createAdtsContainer } from '~/audio/adts-container';
import { createFakeModelRuntime, type FakeModelRuntime } from '~/dev/model-host/fake-model-runtime';
import { bundledModelCatalog } from '~/platform/model-catalog';
import type { Platform } from '~/platform/platform';
import { FakeAudioPlayer } from '../fake-audio-player';
import { createFakeDevice, type FakeDevice } from '../fake-device';
import type { FakeSystemRecognizer } from '../fake-system-recognizer';
import { ScriptedRecognizer } from '../scripted-recognizer';
import { TestClock } from '../test-clock';
import { FfmpegAudioDecoder } from './ffmpeg-audio-decoder';
import { FileSecretStore } from './file-secret-store';
import { LoopbackHttpClient } from './loopback-http-client';
import { LoopbackTcpClient } from './loopback-tcp-client';
import { NodeAudioDecoder } from './node-audio-decoder';
import { NodeAudioRecorder } from './node-audio-recorder';
import { nodeCryptoProvider } from './node-crypto-provider';
import { NodeFileStorage } from './node-file-storage';
import { NodeSqlite } from './node-sqlite';
import { PocketSphinxRecognizer } from './pocketsphinx-recognizer';
import { ProcessLifetime } from './process-lifetime';

export const SECRETS_PATH = 'keychain.json';

const DECODER_CLASSES = { node: NodeAudioDecoder, ffmpeg: FfmpegAudioDecoder };
const RECOGNIZER_CLASSES = { scripted: ScriptedRecognizer, pocketsphinx: PocketSphinxRecognizer };

/** A member of Platform replaces its stand-in. The other stand-ins keep using the default one. */
export interface NodePlatformOptions extends Partial<Platform> {
    /** The root of FileStorage. */
    dataDirectory: string;
    decoderKind?: keyof typeof DECODER_CLASSES;
    recognizerKind?: keyof typeof RECOGNIZER_CLASSES;
}

export interface NodePlatform extends Omit<Platform, keyof FakeDevice>, FakeDevice {
    clock: TestClock;
    files: NodeFileStorage;
    sqlite: NodeSqlite;
    recorder: NodeAudioRecorder;
    player: FakeAudioPlayer;
    systemRecognizer: FakeSystemRecognizer;
    /** Recognizes speech on behalf of every downloaded model. */
    modelRecognizer: FakeSystemRecognizer;
    modelRuntime: FakeModelRuntime;
    http: LoopbackHttpClient;
    tcp: LoopbackTcpClient;
    secrets: FileSecretStore;
    /** Simulates process death: timers stop, the database and sockets close, and no pending or later native call settles. */
    terminate(): void;
}

export function createNodePlatform(options: NodePlatformOptions): NodePlatform {
    const { dataDirectory, decoderKind = 'node', recognizerKind = 'scripted', ...overrides } = options;
    const lifetime = new ProcessLifetime();
    const fakeDevice = createFakeDevice();
    const clock = new TestClock(fakeDevice.lifecycle);
    const files = new NodeFileStorage(dataDirectory, lifetime);
    const sqlite = new NodeSqlite(files, lifetime);
    const recorder = new NodeAudioRecorder({ files, clock, permissions: fakeDevice.permissions, lifetime });
    const decoder = new DECODER_CLASSES[decoderKind](files, lifetime);
    const modelRecognizer = new RECOGNIZER_CLASSES[recognizerKind](files);
    modelRecognizer.acceptsEveryLanguage = true;
    modelRecognizer.maxWindowMs = Infinity;
    lifetime.subscribeToTermination(() => clock.dispose());

    const platform: NodePlatform = {
        ...fakeDevice,
        clock,
        files,
        sqlite,
        openSqlConnection: sqlite.openConnection,
        setAudioMode: recorder.setAudioMode,
        recorder,
        partContainer: createAdtsContainer(files),
        player: new FakeAudioPlayer(clock, path => decoder.readDurationMs(path)),
        decoder,
        systemRecognizer: new RECOGNIZER_CLASSES[recognizerKind](files),
        modelRecognizer,
        modelRuntime: createFakeModelRuntime({ files, rootDirectory: files.rootDirectory, recognizer: modelRecognizer }),
        modelCatalog: bundledModelCatalog,
        http: new LoopbackHttpClient(lifetime),
        tcp: new LoopbackTcpClient(lifetime),
        crypto: nodeCryptoProvider,
        secrets: new FileSecretStore(files.getAbsolutePath(SECRETS_PATH), lifetime),
        terminate: () => lifetime.terminate(),
    };
    return Object.assign(platform, overrides);
}
