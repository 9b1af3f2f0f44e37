import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Engine } from './recordings';

export interface Settings {
    /** An interface language code. Null follows the phone's language. */
    uiLanguage: string | null;
    /** BCP-47 tag. Null follows the phone's language. */
    transcriptLanguage: string | null;
    engine: Engine;
    modelId: string | null;
    theme: 'system' | 'light' | 'dark';
    isLiveTranscriptEnabled: boolean;
    playbackRate: number;
    isSkipSilenceEnabled: boolean;
    isAutoSyncEnabled: boolean;
    /** Nothing uses the local network until this is true. */
    hasVisitedSyncTab: boolean;
    /** True once this database has its own sync key. iOS keeps the keychain across reinstalls. */
    hasSyncIdentity: boolean;
    /** True from a permanent deletion until its text is erased from the search index and the write-ahead log. */
    hasUnerasedText: boolean;
    isAppLockEnabled: boolean;
    /** True from a reload for a new layout direction until that direction is in effect. */
    hasReloadedForDirection: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
    uiLanguage: null,
    transcriptLanguage: null,
    engine: 'system',
    modelId: null,
    theme: 'system',
    isLiveTranscriptEnabled: true,
    playbackRate: 1,
    isSkipSilenceEnabled: false,
    isAutoSyncEnabled: true,
    hasVisitedSyncTab: false,
    hasSyncIdentity: false,
    hasUnerasedText: false,
    isAppLockEnabled: false,
    hasReloadedForDirection: false,
};

/** One row per setting that the user has changed. */
export const settings = sqliteTable('settings', {
    id: text().primaryKey(),
    valueJson: text().notNull(),
});
