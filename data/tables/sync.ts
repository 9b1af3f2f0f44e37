import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const pairedDevices = sqliteTable('paired_devices', {
    /** SHA-256 of publicKey. */
    id: text().primaryKey(),
    name: text().notNull(),
    publicKey: text().notNull(),
    state: text({ enum: ['pending', 'admitted', 'declined', 'removed'] }).notNull(),
    /** True once the phone's user has confirmed the pairing code. */
    isCodeVerified: integer({ mode: 'boolean' }).notNull(),
    lastSeenAt: integer().notNull(),
});

export type PairedDevice = typeof pairedDevices.$inferSelect;

export const syncItems = sqliteTable('sync_items', {
    id: text().primaryKey(),
    recordingId: text().notNull(),
    deviceId: text().notNull(),
    /** The offset that the desktop has acknowledged. */
    bytesSent: integer().notNull(),
    totalBytes: integer().notNull(),
    state: text({ enum: ['queued', 'sending', 'done', 'failed'] }).notNull(),
    error: text(),
    attempts: integer().notNull(),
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
    deviceName: text().notNull(),
    receivedAt: integer().notNull(),
});

export type DesktopResult = typeof desktopResults.$inferSelect;
