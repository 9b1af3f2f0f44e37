import { Mutex } from 'async-mutex';
import { memoize } from 'es-toolkit';
import { Database } from '~/data/database';
import { AppLockService } from '~/features/app-lock/app-lock-service';
import { BackupService } from '~/features/backup/backup-service';
import { CaptureService } from '~/features/capture/capture-service';
import type { CoreServices } from '~/features/core-services';
import { ExportService } from '~/features/export/export-service';
import { ImportService } from '~/features/import/import-service';
import { InterfaceLanguageService } from '~/features/interface-language/interface-language-service';
import { DeletionService } from '~/features/library/deletion-service';
import { LanguagePackService } from '~/features/models/language-pack-service';
import { ModelDownloader } from '~/features/models/model-downloader';
import { NoticeQueue } from '~/features/notices/notice-queue';
import { AudioSession } from '~/features/playback/audio-session';
import { PlaybackService } from '~/features/playback/playback-service';
import type { Services } from '~/features/services-context';
import { SyncService } from '~/features/sync/sync-service';
import { TranscriptionQueue } from '~/features/transcription/transcription-queue';
import { createI18n } from '~/i18n/create-i18n';
import { createFormatters } from '~/i18n/formatters';
import { resolveInterfaceLanguage } from '~/i18n/languages';
import type { Platform } from '~/platform/platform';
import { COMMIT_INTERVAL_MS, Persistence } from '~/store/persistence';
import { createAppStore } from '~/store/store';
import { TranscriptStore } from '~/store/transcript-store';
import { Startup } from './startup';

function createCoreServices(platform: Platform, commitIntervalMs: number): CoreServices {
    const { clock, lifecycle, device } = platform;
    const database = new Database(platform.openSqlConnection);
    const store = createAppStore();
    const persistence = new Persistence({ store, database, clock, lifecycle, commitIntervalMs });
    const i18n = createI18n(resolveInterfaceLanguage(device.getPreferredLanguages()).code);
    const getFormattersForLanguage = memoize((language: string) =>
        createFormatters({ language, t: i18n.getFixedT(language), uses24HourClock: device.uses24HourClock() }),
    );
    return {
        platform,
        database,
        store,
        persistence,
        transcripts: new TranscriptStore({ store, database, persistence }),
        i18n,
        getFormatters: () => getFormattersForLanguage(i18n.language),
        notices: new NoticeQueue(),
        audioSession: new AudioSession(platform),
        nativeQueueMutex: new Mutex(),
    };
}

/** Call once per process, outside React: Android can remount the root component while a capture is running. */
export function createServices(
    platform: Platform,
    { commitIntervalMs = COMMIT_INTERVAL_MS }: { commitIntervalMs?: number } = {},
): Services {
    const core = createCoreServices(platform, commitIntervalMs);
    const capture = new CaptureService(core);
    const services = {
        ...core,
        capture,
        transcription: new TranscriptionQueue(core, capture),
        playback: new PlaybackService(core),
        deletion: new DeletionService(core),
        importer: new ImportService(core),
        exporter: new ExportService(core),
        backup: new BackupService(core),
        languagePacks: new LanguagePackService(core),
        models: new ModelDownloader(core),
        sync: new SyncService(core),
        appLock: new AppLockService(core),
        interfaceLanguage: new InterfaceLanguageService(core),
    };
    const startup = new Startup(services);
    return { ...services, startApp: () => startup.startApp() };
}
