import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SpeakerTurn } from '~/protocol/messages';

export const pairedDevices = sqliteTable('paired_devices', {
    /** SHA-256 of publicKey. */
    id: text().primaryKey(),
    name: text().notNull(),
    publicKey: text().notNull(),
    state: text({ enum: ['pending', 'admitted', 'declined', 'removed'] }).notNull(),
    /** True once the phone's user has confirmed the pairing code. */
    isCodeVerified: integer({ mode: 'boolean' }).notNull(),
    /** Recordings created before this time are sent only on request. */
    pairedAt: integer().notNull(),
    lastSeenAt: integer().notNull(),
    /** The address of the last connection, for networks that block discovery. */
    host: text().notNull(),
    port: integer().notNull(),
});

export type PairedDevice = typeof pairedDevices.$inferSelect;

export type SyncError = 'connection-lost' | 'transfer-failed' | 'disk-full' | 'source-missing' | 'version-mismatch';

/** The id of a sync item or desktop result. Each exists at most once per recording and desktop. */
export function getSyncRowId(recordingId: string, deviceId: string): string {
    return `${recordingId}:${deviceId}`;
}

export const syncItems = sqliteTable('sync_items', {
    id: text().primaryKey(),
    recordingId: text().notNull(),
    deviceId: text().notNull(),
    /** The offset that the desktop has acknowledged. */
    bytesSent: integer().notNull(),
    totalBytes: integer().notNull(),
    state: text({ enum: ['queued', 'sending', 'done', 'failed'] }).notNull(),
    /** In the state 'done', the reason why the last update failed. */
    error: text().$type<SyncError>(),
    attempts: integer().notNull(),
    /** The revision of the recording that the desktop has acknowledged. */
    syncedRevision: integer().notNull(),
    /** True when automatic sync queued the item and the user has not requested it since. */
    isAutomatic: integer({ mode: 'boolean' }).notNull(),
});

export type SyncItem = typeof syncItems.$inferSelect;

export const desktopResults = sqliteTable('desktop_results', {
    id: text().primaryKey(),
    recordingId: text().notNull(),
    summary: text().notNull(),
    actionItems: text({ mode: 'json' }).$type<string[]>().notNull(),
    /** The entries of actionItems that the user has checked. */
    completedActionItems: text({ mode: 'json' }).$type<string[]>().notNull(),
    speakers: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
    /** Kept for a transcript that finishes after the result has arrived. */
    speakerTurns: text({ mode: 'json' }).$type<SpeakerTurn[]>().notNull(),
    deviceName: text().notNull(),
    /** The desktop's own counter, unrelated to the revision of the recording. */
    revision: integer().notNull(),
    receivedAt: integer().notNull(),
});

export type DesktopResult = typeof desktopResults.$inferSelect;
