import type { SecretStore } from '~/platform/crypto-provider';
import type { FileStorage } from '~/platform/file-storage';
import type { CatalogModel, ExtractionRequest } from '~/platform/model-runtime';
import type { DiscoveredService, HttpRequest, HttpResponse, SocketAddress } from '~/platform/network';
import type { RecognitionRequest, RecognitionResult, SystemLanguages } from '~/platform/speech-recognizer';
import type { SqlStatement, SqlValue } from '~/platform/sql-connection';
import type { Conditions } from './conditions';

export const RPC_PATH = '/dev-server/rpc';
/** Serves FileStorage paths, with Range support. */
export const FILES_PATH = '/dev-server/files';
/** Serves dev/samples/audio. */
export const SAMPLES_PATH = '/dev-server/samples';

export const RECOGNIZER_DESCRIPTIONS = {
    pocketsphinx: 'PocketSphinx (English only, and far less accurate than a phone)',
    scripted: 'Scripted (recognizes only the sample audio; real speech needs PocketSphinx)',
};

export type RecognizerKind = keyof typeof RECOGNIZER_DESCRIPTIONS;

/** Identifies an object that stays in the dev server. The browser chooses the value. */
export type Handle = string;

export interface LaunchInfo {
    conditions: Conditions;
    advertisements: DiscoveredService[];
    modelCatalog: CatalogModel[];
    recognizerKind: RecognizerKind;
    systemMaxWindowMs: number;
    desktopPageUrl: string;
}

/** External files are excluded, because their URIs can point outside the data directory. */
export interface StorageFunctions extends Omit<FileStorage, 'copyExternalFile' | 'releaseExternalFile'>, SecretStore {
    openDatabase(handle: Handle, path: string): Promise<void>;
    runStatement(handle: Handle, statement: SqlStatement): Promise<SqlValue[][]>;
    runTransaction(handle: Handle, statements: SqlStatement[]): Promise<void>;
    closeDatabase(handle: Handle): Promise<void>;
}

export interface NetworkFunctions {
    sendRequest(handle: Handle, request: Omit<HttpRequest, 'signal'>): Promise<Omit<HttpResponse, 'readChunk'>>;
    readResponseChunk(handle: Handle): Promise<Uint8Array | null>;
    openSocket(handle: Handle, address: SocketAddress, timeoutMs: number): Promise<void>;
    writeToSocket(handle: Handle, bytes: Uint8Array): Promise<void>;
    readFromSocket(handle: Handle): Promise<Uint8Array | null>;
    closeSocket(handle: Handle): void;
}

export interface SpeechFunctions {
    listSystemLanguages(): Promise<SystemLanguages>;
    installLanguagePack(language: string): Promise<void>;
    /** A modelHandle of null selects the system recognizer. */
    recognizeFile(handle: Handle, modelHandle: Handle | null, request: Omit<RecognitionRequest, 'signal'>): Promise<RecognitionResult>;
    extractArchive(handle: Handle, request: Omit<ExtractionRequest, 'signal' | 'onProgress'>): Promise<void>;
    createModelRecognizer(modelHandle: Handle, model: CatalogModel, modelDirectory: string): void;
    releaseModel(modelHandle: Handle): Promise<void>;
}

export interface ServerFunctions extends StorageFunctions, NetworkFunctions, SpeechFunctions {
    getLaunchInfo(): LaunchInfo;
    setConditions(changes: Partial<Conditions>): Promise<void>;
    /** Aborts the signal of the request, recognition or extraction that has this handle. */
    abortOperation(handle: Handle): void;
    /** Terminates the app and deletes its files. */
    eraseAppData(): void;
}

export interface BrowserFunctions {
    applyConditions(conditions: Conditions): void;
    applyAdvertisements(advertisements: DiscoveredService[]): void;
    reportExtractionProgress(handle: Handle, percent: number): void;
}
