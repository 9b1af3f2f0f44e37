import type { UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { difference } from 'es-toolkit';
import type { Database } from '~/data/database';
import { queryLastSegment, queryLeadingSegments, querySegments, type SegmentChange, type TranscriptKey } from '~/data/segment-queries';
import type { Segment } from '~/data/tables/segments';
import type { Unsubscribe } from '~/platform/unsubscribe';
import type { Persistence } from './persistence';
import { selectRecording, transcriptChanged } from './recordings-slice';
import type { AppStore } from './store';

const PREVIEW_CHARACTER_COUNT = 120;

interface TranscriptStoreDependencies {
    store: AppStore;
    database: Database;
    persistence: Persistence;
}

export interface TranscriptObserver {
    /** Receives the loaded transcript, then each new version. Unchanged segments keep their identity. */
    onSegments(segments: Segment[]): void;
    onError(error: unknown): void;
}

interface Subscription {
    recordingId: string;
    observer: TranscriptObserver;
    /** Null until loaded. */
    segments: Segment[] | null;
}

export interface AppendRequest extends TranscriptKey {
    /** Returns the segments to save. To extend lastSegment, return a segment with its id. */
    buildSegments(lastSegment: Segment | null): Segment[];
    /** Committed in the same transaction as the segments. */
    actions: UnknownAction[];
}

function applyChanges(segments: Segment[], changes: SegmentChange[], isDraft: boolean): Segment[] {
    if (changes.length === 0) return segments;
    const segmentsById = new Map(segments.map(segment => [segment.id, segment]));
    for (const { upserted, deletedIds } of changes) {
        for (const id of deletedIds) segmentsById.delete(id);
        for (const segment of upserted) segmentsById.set(segment.id, segment);
    }
    return [...segmentsById.values()]
        .filter(segment => segment.isDraft === isDraft)
        .sort((first, second) => first.startMs - second.startMs);
}

function getPreviewText(firstSegment: Segment | undefined): string {
    return [...(firstSegment?.text ?? '')].slice(0, PREVIEW_CHARACTER_COUNT).join('');
}

function getIds(segments: Segment[]): string[] {
    return segments.map(segment => segment.id);
}

/**
 * Reads and writes segments, which are not in the Redux store. Reads include uncommitted writes and are ordered by startMs.
 * Operations are serialized, so a user's edit and a running job never overwrite each other.
 */
export class TranscriptStore {
    private readonly mutex = new Mutex();
    private readonly subscriptions = new Set<Subscription>();

    constructor(private readonly dependencies: TranscriptStoreDependencies) {}

    readSegments(recordingId: string): Promise<Segment[]> {
        return this.mutex.runExclusive(() => this.loadSegments({ recordingId, isDraft: false }));
    }

    /** Reads the segments that start before endMs. */
    readLeadingSegments(recordingId: string, endMs: number): Promise<Segment[]> {
        const { database, persistence } = this.dependencies;
        return this.mutex.runExclusive(async () => {
            const pendingChanges = persistence.getPendingSegmentChanges(recordingId);
            const storedSegments = await queryLeadingSegments(database, { recordingId, isDraft: false }, endMs);
            return applyChanges(storedSegments, pendingChanges, false).filter(segment => segment.startMs < endMs);
        });
    }

    subscribeToSegments(recordingId: string, observer: TranscriptObserver): Unsubscribe {
        const subscription: Subscription = { recordingId, observer, segments: null };
        this.subscriptions.add(subscription);
        this.mutex
            .runExclusive(async () => {
                subscription.segments = await this.loadSegments({ recordingId, isDraft: false });
                if (this.subscriptions.has(subscription)) observer.onSegments(subscription.segments);
            })
            .catch(observer.onError);
        return () => this.subscriptions.delete(subscription);
    }

    /**
     * Replaces the transcript with the result of transformSegments, writing only the segments whose identity changed.
     * @param actions Dispatched after the transform and committed in the same transaction.
     */
    updateSegments(
        recordingId: string,
        transformSegments: (segments: Segment[]) => Segment[],
        actions: UnknownAction[] = [],
    ): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const previousSegments = await this.loadSegments({ recordingId, isDraft: false });
            const segments = transformSegments(previousSegments);
            const change = {
                upserted: difference(segments, previousSegments),
                deletedIds: difference(getIds(previousSegments), getIds(segments)),
            };
            this.dispatchActions(actions);
            this.saveTranscriptChange(recordingId, change, getPreviewText(segments[0]));
        });
    }

    /** Adds to the end of a transcript or draft, at a cost that is independent of its length. */
    appendSegments({ recordingId, isDraft, buildSegments, actions }: AppendRequest): Promise<void> {
        const { store, persistence } = this.dependencies;
        return this.mutex.runExclusive(async () => {
            const lastSegment = await this.loadLastSegment({ recordingId, isDraft });
            const change = { upserted: buildSegments(lastSegment), deletedIds: [] };
            if (isDraft) {
                persistence.queueSegmentChange(recordingId, change);
            } else {
                const previewText = lastSegment ? selectRecording(store.getState(), recordingId)?.previewText : undefined;
                this.saveTranscriptChange(recordingId, change, previewText ?? getPreviewText(change.upserted[0]));
            }
            this.dispatchActions(actions);
        });
    }

    /** Replaces the transcript with its draft, in one transaction with actions. */
    publishDraft(recordingId: string, actions: UnknownAction[]): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const previousSegments = await this.loadSegments({ recordingId, isDraft: false });
            const draftSegments = await this.loadSegments({ recordingId, isDraft: true });
            const upserted = draftSegments.map(segment => ({ ...segment, isDraft: false }));
            this.saveTranscriptChange(recordingId, { upserted, deletedIds: getIds(previousSegments) }, getPreviewText(upserted[0]));
            this.dispatchActions(actions);
        });
    }

    /** Deletes the draft, in one transaction with actions. */
    discardDraft(recordingId: string, actions: UnknownAction[]): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const draftSegments = await this.loadSegments({ recordingId, isDraft: true });
            this.dependencies.persistence.queueSegmentChange(recordingId, { upserted: [], deletedIds: getIds(draftSegments) });
            this.dispatchActions(actions);
        });
    }

    private async loadSegments(key: TranscriptKey): Promise<Segment[]> {
        const openSegments = key.isDraft ? null : this.findSubscriptions(key.recordingId)[0]?.segments;
        if (openSegments) return openSegments;
        // Taken before the query: a change that commits in between is applied twice, which has no effect.
        const pendingChanges = this.dependencies.persistence.getPendingSegmentChanges(key.recordingId);
        return applyChanges(await querySegments(this.dependencies.database, key), pendingChanges, key.isDraft);
    }

    private async loadLastSegment(key: TranscriptKey): Promise<Segment | null> {
        const pendingChanges = this.dependencies.persistence.getPendingSegmentChanges(key.recordingId);
        const changedIds = pendingChanges.flatMap(change => [...change.deletedIds, ...getIds(change.upserted)]);
        const storedSegments = await queryLastSegment(this.dependencies.database, key, changedIds);
        return applyChanges(storedSegments, pendingChanges, key.isDraft).at(-1) ?? null;
    }

    private saveTranscriptChange(recordingId: string, change: SegmentChange, previewText: string): void {
        if (change.upserted.length === 0 && change.deletedIds.length === 0) return;
        this.dependencies.persistence.queueSegmentChange(recordingId, change);
        for (const subscription of this.findSubscriptions(recordingId)) {
            if (!subscription.segments) continue;
            subscription.segments = applyChanges(subscription.segments, [change], false);
            subscription.observer.onSegments(subscription.segments);
        }
        this.dependencies.store.dispatch(transcriptChanged({ id: recordingId, previewText }));
    }

    private findSubscriptions(recordingId: string): Subscription[] {
        return [...this.subscriptions].filter(subscription => subscription.recordingId === recordingId);
    }

    private dispatchActions(actions: UnknownAction[]): void {
        for (const action of actions) this.dependencies.store.dispatch(action);
    }
}
