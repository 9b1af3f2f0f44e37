import { createContext, use } from 'react';
import type { AppLockService } from './app-lock/app-lock-service';
import type { BackupService } from './backup/backup-service';
import type { CaptureService } from './capture/capture-service';
import type { CoreServices } from './core-services';
import type { ExportService } from './export/export-service';
import type { ImportService } from './import/import-service';
import type { InterfaceLanguageService } from './interface-language/interface-language-service';
import type { DeletionService } from './library/deletion-service';
import type { LanguagePackService } from './models/language-pack-service';
import type { ModelDownloader } from './models/model-downloader';
import type { PlaybackService } from './playback/playback-service';
import type { SyncService } from './sync/sync-service';
import type { TranscriptionQueue } from './transcription/transcription-queue';

export interface Services extends CoreServices {
    capture: CaptureService;
    transcription: TranscriptionQueue;
    playback: PlaybackService;
    deletion: DeletionService;
    importer: ImportService;
    exporter: ExportService;
    backup: BackupService;
    languagePacks: LanguagePackService;
    models: ModelDownloader;
    sync: SyncService;
    appLock: AppLockService;
    interfaceLanguage: InterfaceLanguageService;
    /** Loads the library and starts the services, once. After a failure, which sets startupState, the call can be repeated. */
    startApp(): Promise<void>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
    const services = use(ServicesContext);
    if (!services) throw new Error('useServices requires a ServicesContext provider');
    return services;
}
