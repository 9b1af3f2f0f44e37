import type { Recording } from '~/data/tables/recordings';
import type { FileInfo } from '~/platform/file-storage';
import type { CatalogModel } from '~/platform/model-runtime';
import type { SocketAddress } from '~/platform/network';

export const OPERATION_NAMES = ['recording', 'merging', 'import', 'transcription', 'download', 'sync', 'deletion', 'restore'] as const;

export type OperationName = (typeof OPERATION_NAMES)[number];

/** Counted per label, so that the interleaving of concurrent work does not move it. */
export interface KillPoint {
    label: string;
    /** 1 for the first time that the process reaches label. */
    occurrence: number;
    /** The share of an interrupted write or deletion that reaches the disk. */
    completedFraction: number;
}

/** The argument of the child process. */
export interface LaunchRequest {
    command: 'prepare' | 'recover' | OperationName;
    killPoint: KillPoint | null;
    dataDirectory: string;
    eventLogPath: string;
    backupPath: string;
    desktopAddress: SocketAddress;
    model: CatalogModel;
}

/** 'optional' applies from the start of an addition or deletion until the app has confirmed it. */
export type Presence = 'required' | 'optional' | 'forbidden';

export interface RecordingSnapshot extends Recording {
    /** Null when no file exists at audioPath. */
    audioFile: { sha256: string; decodedDurationMs: number } | null;
    bookmarkIds: string[];
    transcriptText: string;
}

/** The committed rows and the files, after the app has finished its pending work. */
export interface LibrarySnapshot {
    recordings: RecordingSnapshot[];
    isModelReady: boolean;
    files: FileInfo[];
    /** Descriptions of the work that was still pending or failed at the timeout. */
    unfinishedWork: string[];
    /** The output of SQLite's integrity and foreign key checks. */
    databaseErrors: string[];
}

/** The child appends each event synchronously to its log, so the log is complete at any kill. */
export type ChildEvent =
    | { type: 'kill-point'; label: string }
    | { type: 'captured'; recordingId: string; durationMs: number; bookmarkIds: string[] }
    | { type: 'presence'; fixtureIds: string[]; presence: Presence }
    | { type: 'download-started' }
    | { type: 'snapshot'; snapshot: LibrarySnapshot };

export function filterEvents<Type extends ChildEvent['type']>(events: ChildEvent[], type: Type): Extract<ChildEvent, { type: Type }>[] {
    return events.filter((event): event is Extract<ChildEvent, { type: Type }> => event.type === type);
}
