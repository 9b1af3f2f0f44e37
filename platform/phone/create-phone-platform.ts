import { hash, mkdir } from '@dr.pogodin/react-native-fs';
import { streamAudioData } from '@siteed/audio-studio';
import { requireNativeModule } from 'expo';
import * as ExpoAudio from 'expo-audio';
import * as Clipboard from 'expo-clipboard';
import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync, getInfoAsync } from 'expo-file-system/legacy';
import * as Network from 'expo-network';
import * as QuickActions from 'expo-quick-actions';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import * as Sqlite from 'expo-sqlite';
import { fetch } from 'expo/fetch';
import { AppState, Linking, Platform as ReactNativePlatform } from 'react-native';
import { fromByteArray } from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';
import TcpSocket from 'react-native-tcp-socket';
import Zeroconf from 'react-native-zeroconf';
import { createAdtsContainer } from '~/audio/adts-container';
import { systemClock } from '../clock';
import { bundledModelCatalog } from '../model-catalog';
import { createOpenSslCryptoProvider } from '../openssl-crypto-provider';
import type { Platform } from '../platform';
import { createAppLifecycle } from './app-lifecycle';
import { PhoneAudioDecoder } from './audio-decoder';
import { createAudioModeSetter } from './audio-mode';
import { PhoneAudioPlayer } from './audio-player';
import { PhoneAudioRecorder } from './audio-recorder';
import { authenticator } from './authenticator';
import { deviceInfo } from './device-info';
import { createDocumentPaths } from './document-paths';
import { createAndroidExternalFiles, createIosExternalFiles } from './external-files';
import { createFilePicker } from './file-picker';
import { PhoneFileStorage } from './file-storage';
import { haptics } from './haptics';
import { createHttpClient } from './http-client';
import { layoutDirection } from './layout-direction';
import type { ContentFilesModule, FileFlushModule } from './native-modules';
import { createNetworkMonitor } from './network-monitor';
import { notifier } from './notifier';
import { createPermissions } from './permissions';
import { PhoneRecordShortcut } from './record-shortcut';
import { createSecretStore } from './secret-store';
import { createServiceDiscovery } from './service-discovery';
import { createShareTarget } from './share-target';
import { createSherpaModelRuntime } from './sherpa/model-runtime';
import { openSqlConnection } from './sql-connection';
import { PhoneSystemRecognizer } from './system-recognizer';
import { systemUi } from './system-ui';
import { createTcpClient } from './tcp-client';

export function createPhonePlatform(): Platform {
    const operatingSystem = ReactNativePlatform.OS === 'ios' ? 'ios' : 'android';
    const paths = createDocumentPaths(Paths.document.uri);
    const fileFlush = requireNativeModule<FileFlushModule>('FileFlush');
    const fileLibraries = { Directory, File, FileMode, Paths, getFreeDiskStorageAsync, getInfoAsync, hash, fileFlush };
    const externalFiles =
        operatingSystem === 'ios'
            ? createIosExternalFiles(fileLibraries, paths)
            : createAndroidExternalFiles(requireNativeModule<ContentFilesModule>('ContentFiles'), paths);
    const files = new PhoneFileStorage(fileLibraries, paths, externalFiles);
    const secrets = createSecretStore(SecureStore);

    return {
        clock: systemClock,
        files,
        async openSqlConnection(path) {
            // The database opens before any user data is written. Android's backups are disabled in its manifest.
            if (operatingSystem === 'ios') await mkdir(paths.getAbsolutePath(''), { NSURLIsExcludedFromBackupKey: true });
            return openSqlConnection(Sqlite, paths.getAbsolutePath(path));
        },

        setAudioMode: createAudioModeSetter(ExpoAudio),
        recorder: new PhoneAudioRecorder(ExpoAudio, operatingSystem, systemClock),
        partContainer: createAdtsContainer(files),
        player: new PhoneAudioPlayer(ExpoAudio, paths),
        decoder: new PhoneAudioDecoder({ streamAudioData }, paths),

        systemRecognizer: new PhoneSystemRecognizer({ speech: ExpoSpeechRecognitionModule, paths, clock: systemClock, operatingSystem }),
        modelRuntime: createSherpaModelRuntime({ getAbsolutePath: paths.getAbsolutePath }),
        modelCatalog: bundledModelCatalog,

        http: createHttpClient(fetch),
        tcp: createTcpClient({ tcpSocket: TcpSocket, encodeBase64: fromByteArray, operatingSystem }),
        discovery: createServiceDiscovery(Zeroconf),
        network: createNetworkMonitor(Network),
        crypto: createOpenSslCryptoProvider(QuickCrypto, QuickCrypto.Buffer),
        secrets,

        filePicker: createFilePicker(DocumentPicker),
        shareTarget: createShareTarget(Sharing, externalFiles),
        shareSheet: { shareFile: (path, mimeType) => Sharing.shareAsync(paths.getUri(path), { mimeType }) },
        clipboard: { copyText: async text => void (await Clipboard.setStringAsync(text)) },

        lifecycle: createAppLifecycle(AppState),
        permissions: createPermissions(ExpoAudio, Linking),
        notifier,
        haptics,
        device: deviceInfo,
        systemUi,
        layoutDirection,
        authenticator,
        recordShortcut: new PhoneRecordShortcut(QuickActions, secrets, operatingSystem),
    };
}
