import { uniqBy } from 'es-toolkit';
import { v5 as deriveUuid } from 'uuid';
import type { Bookmark } from '~/data/tables/bookmarks';
import type { Interruption } from '~/data/tables/recordings';
import type { PartInfo } from '~/platform/part-container';
import type { CaptureManifest } from './capture-manifest';

export interface InspectedPart {
    path: string;
    /** Null when the part has no audio. */
    info: PartInfo | null;
}

/** Consecutive parts of one audio format, which become one recording. */
export interface PartGroup {
    recordingId: string;
    /** Milliseconds of the capture that precede the group. */
    captureOffsetMs: number;
    /** Null until the group has a part with audio. */
    formatKey: string | null;
    partPaths: string[];
    durationMs: number;
    bookmarks: Bookmark[];
    interruptions: Interruption[];
}

/** Deterministic, so that a repeated recovery finds the files of an earlier attempt. */
export function getGroupRecordingId(captureRecordingId: string, groupIndex: number): string {
    return groupIndex === 0 ? captureRecordingId : deriveUuid(`${captureRecordingId}/${groupIndex}`, deriveUuid.URL);
}

function createGroup(recordingId: string, captureOffsetMs: number): PartGroup {
    return { recordingId, captureOffsetMs, formatKey: null, partPaths: [], durationMs: 0, bookmarks: [], interruptions: [] };
}

function addPart(group: PartGroup, { path, info }: InspectedPart, manifest: CaptureManifest): void {
    const partStartMs = group.durationMs;
    if (info) {
        group.formatKey = info.formatKey;
        group.partPaths.push(path);
        group.durationMs += info.durationMs;
    }
    for (const { id, partOffsetMs, createdAt } of manifest.getEntries('bookmark').filter(entry => entry.partPath === path)) {
        // partOffsetMs comes from a clock, so it can exceed the audio that reached the file.
        const offsetMs = Math.round(Math.min(partStartMs + partOffsetMs, group.durationMs));
        group.bookmarks.push({ id, recordingId: group.recordingId, offsetMs, comment: '', createdAt });
    }
    for (const { cause } of manifest.getEntries('interruption').filter(entry => entry.partPath === path)) {
        group.interruptions = uniqBy(
            [...group.interruptions, { offsetMs: Math.round(group.durationMs), cause }],
            ({ offsetMs }) => offsetMs,
        );
    }
}

/** Splits a capture at each change of format, because a merged file has one sample rate. A capture without audio has no group. */
export function groupParts(manifest: CaptureManifest, parts: InspectedPart[]): PartGroup[] {
    let group = createGroup(manifest.recordingId, 0);
    const groups = [group];
    for (const part of parts) {
        if (part.info && group.formatKey !== null && part.info.formatKey !== group.formatKey) {
            group = createGroup(getGroupRecordingId(manifest.recordingId, groups.length), group.captureOffsetMs + group.durationMs);
            groups.push(group);
        }
        addPart(group, part, manifest);
    }
    return groups.filter(({ partPaths }) => partPaths.length > 0);
}
