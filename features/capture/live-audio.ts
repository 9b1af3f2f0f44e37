import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import { TEMPORARY_DIRECTORY } from '~/data/paths';
import type { AudioRange, RangeExtractor } from '~/platform/part-container';
import type { Platform } from '~/platform/platform';
import type { CaptureManifest } from './capture-manifest';

export interface LiveAudioRequest {
    recordingId: string;
    startMs: number;
    maxDurationMs: number;
}

/** The file's first sample is at startMs on the recording's timeline, which is at or before the requested startMs. */
export interface LiveAudio extends AudioRange {
    path: string;
}

/** Gives the decoder, which cannot follow a growing file, copies of a running capture's audio. Capture never waits for it. */
export class LiveAudioSource {
    private readonly extractor: RangeExtractor;
    private readonly mutex = new Mutex();
    private isClosed = false;

    constructor(
        private readonly platform: Platform,
        private readonly manifest: CaptureManifest,
    ) {
        this.extractor = platform.partContainer.createRangeExtractor();
    }

    extractAudio({ startMs, maxDurationMs }: LiveAudioRequest): Promise<LiveAudio | null> {
        return this.mutex.runExclusive(() => (this.isClosed ? null : this.writeRange({ startMs, endMs: startMs + maxDurationMs })));
    }

    /** The parts can be deleted after this call, so an extraction in progress resolves to null. */
    close(): void {
        this.isClosed = true;
    }

    private async writeRange(requestedRange: AudioRange): Promise<LiveAudio | null> {
        const { files, partContainer } = this.platform;
        const path = `${TEMPORARY_DIRECTORY}/live-${createUuid()}.${partContainer.mergedExtension}`;
        let liveAudio: LiveAudio | null = null;
        try {
            const range = await this.extractor.extractRange(this.manifest.getPartPaths(), requestedRange, path);
            if (range && !this.isClosed) liveAudio = { path, ...range };
        } catch (error) {
            if (!this.isClosed) throw error;
        } finally {
            if (!liveAudio) await files.deletePath(path);
        }
        return liveAudio;
    }
}
