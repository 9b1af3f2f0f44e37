import { createFakeDevice, type FakeDevice } from '~/dev/fakes/fake-device';
import { createWavPartContainer } from '~/dev/fakes/wav-part-container';
import { systemClock } from '~/platform/clock';
import type { Platform } from '~/platform/platform';
import { BrowserAudioDecoder } from './browser-audio-decoder';
import { BrowserAudioPlayer } from './browser-audio-player';
import { BrowserAudioRecorder } from './browser-audio-recorder';
import { watchConditions } from './browser-conditions';
import { createBrowserLayoutDirection } from './browser-layout-direction';
import { BrowserClipboard, browserFilePicker, BrowserShareSheet } from './browser-sharing';
import { nobleCryptoProvider } from './noble-crypto-provider';
import { createRemoteHttpClient, createRemoteTcpClient } from './remote-network';
import { createRemoteModelRuntime, createRemoteSystemRecognizer } from './remote-speech';
import { createRemoteFileStorage, openRemoteSqlConnection } from './remote-storage';
import type { ServerConnection } from './server-connection';

type SharedFakes = Omit<FakeDevice, 'filePicker' | 'layoutDirection'>;

export interface PreviewPlatform extends Omit<Platform, keyof SharedFakes>, SharedFakes {
    recorder: BrowserAudioRecorder;
    player: BrowserAudioPlayer;
}

export function createPreviewPlatform(connection: ServerConnection): PreviewPlatform {
    const { rpc, launchInfo, conditions } = connection;
    const fakeDevice = createFakeDevice();
    const files = createRemoteFileStorage(rpc);
    const recorder = new BrowserAudioRecorder(files, conditions);
    watchConditions(fakeDevice, connection);
    return {
        ...fakeDevice,
        clock: systemClock,
        files,
        openSqlConnection: path => openRemoteSqlConnection(rpc, path),
        setAudioMode: recorder.setAudioMode,
        recorder,
        partContainer: createWavPartContainer(files),
        player: new BrowserAudioPlayer(),
        decoder: new BrowserAudioDecoder(files),
        systemRecognizer: createRemoteSystemRecognizer(connection),
        modelRuntime: createRemoteModelRuntime(connection),
        modelCatalog: launchInfo.modelCatalog,
        http: createRemoteHttpClient(rpc),
        tcp: createRemoteTcpClient(rpc),
        crypto: nobleCryptoProvider,
        secrets: { readSecret: rpc.readSecret, writeSecret: rpc.writeSecret },
        filePicker: browserFilePicker,
        shareSheet: new BrowserShareSheet(),
        clipboard: new BrowserClipboard(),
        layoutDirection: createBrowserLayoutDirection(launchInfo.conditions.deviceLanguage),
    };
}
