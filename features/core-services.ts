import type { Mutex } from 'async-mutex';
import type { i18n } from 'i18next';
import type { Database } from '~/data/database';
import type { Formatters } from '~/i18n/formatters';
import type { Platform } from '~/platform/platform';
import type { Persistence } from '~/store/persistence';
import type { AppStore } from '~/store/store';
import type { TranscriptStore } from '~/store/transcript-store';
import type { NoticeQueue } from './notices/notice-queue';
import type { AudioSession } from './playback/audio-session';

/** The infrastructure that the feature services share. */
export interface CoreServices {
    platform: Platform;
    database: Database;
    store: AppStore;
    persistence: Persistence;
    transcripts: TranscriptStore;
    i18n: i18n;
    /** Returns the formatters of the current interface language. */
    getFormatters(): Formatters;
    notices: NoticeQueue;
    audioSession: AudioSession;
    /** Held during model inference and during sync traffic, because inference blocks the native queue that sockets use. */
    nativeQueueMutex: Mutex;
}
