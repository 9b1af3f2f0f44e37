import type { AudioDecoder } from './audio-decoder';
import type { AudioPlayer, SetAudioMode } from './audio-player';
import type { AudioRecorder } from './audio-recorder';
import type { Clock } from './clock';
import type { CryptoProvider, SecretStore } from './crypto-provider';
import type { FileStorage } from './file-storage';
import type { CatalogModel, ModelRuntime } from './model-runtime';
import type { HttpClient, NetworkMonitor, ServiceDiscovery, TcpClient } from './network';
import type { PartContainer } from './part-container';
import type { Clipboard, FilePicker, ShareSheet, ShareTarget } from './sharing';
import type { SystemRecognizer } from './speech-recognizer';
import type { OpenSqlConnection } from './sql-connection';
import type {
    AppLifecycle,
    Authenticator,
    DeviceInfo,
    Haptics,
    LayoutDirection,
    Notifier,
    Permissions,
    RecordShortcut,
    SystemUi,
} from './system';

/** Every device capability that the app uses. An entry point builds one and passes it to createServices. */
export interface Platform {
    clock: Clock;
    files: FileStorage;
    openSqlConnection: OpenSqlConnection;

    setAudioMode: SetAudioMode;
    recorder: AudioRecorder;
    partContainer: PartContainer;
    player: AudioPlayer;
    decoder: AudioDecoder;

    systemRecognizer: SystemRecognizer;
    modelRuntime: ModelRuntime;
    modelCatalog: CatalogModel[];

    http: HttpClient;
    tcp: TcpClient;
    discovery: ServiceDiscovery;
    network: NetworkMonitor;
    crypto: CryptoProvider;
    secrets: SecretStore;

    filePicker: FilePicker;
    shareTarget: ShareTarget;
    shareSheet: ShareSheet;
    clipboard: Clipboard;

    lifecycle: AppLifecycle;
    permissions: Permissions;
    notifier: Notifier;
    haptics: Haptics;
    device: DeviceInfo;
    systemUi: SystemUi;
    layoutDirection: LayoutDirection;
    authenticator: Authenticator;
    recordShortcut: RecordShortcut;
}
