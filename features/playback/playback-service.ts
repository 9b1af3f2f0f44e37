import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import type { Segment } from '~/data/tables/segments';
import type { PlayerStatus } from '~/platform/audio-player';
import type { Unsubscribe } from '~/platform/unsubscribe';
import { selectRecording } from '~/store/recordings-slice';
import type { RootState } from '~/store/store';
import { watchState } from '~/store/watch-state';
import { ObservableValue } from '~/utils/observable-value';
import type { CoreServices } from '../core-services';
import { PlaybackPositions } from './playback-positions';
import { findSkipTargetMs } from './silence-skipping';
import { WaveformCache } from './waveform-cache';

/** A player reports a position slightly before a seek target, because it rounds to a sample or frame. */
const SEEK_TOLERANCE_MS = 50;

interface PlaybackRange {
    /** Defaults to the current position. */
    startMs?: number;
    /** Playback pauses here. Defaults to the end of the recording. */
    endMs?: number;
}

/** The recording that the player holds or is loading. */
interface Track {
    recordingId: string;
    isLoaded: boolean;
    pauseAtMs: number | null;
    segments: Segment[];
    subscriptions: Unsubscribe[];
}

function selectPlayablePath(state: RootState, recordingId: string): string | null {
    const recording = selectRecording(state, recordingId);
    return recording?.deletedAt === null ? recording.audioPath : null;
}

/** Plays one recording at a time. Its promises never reject: a failure releases the player and shows a notice. */
export class PlaybackService {
    /** Null while paused or stopped. */
    readonly playingRecordingId = new ObservableValue<string | null>(null);
    readonly positions: PlaybackPositions;
    readonly waveforms: WaveformCache;
    private readonly commandMutex = new Mutex();
    private track: Track | null = null;

    constructor(private readonly core: CoreServices) {
        this.positions = new PlaybackPositions(core.store);
        this.waveforms = new WaveformCache(core);
    }

    start(): void {
        const { audioSession, platform } = this.core;
        platform.player.subscribeToStatus(status => this.handleStatus(status));
        platform.lifecycle.subscribeToForeground(() => this.positions.savePositions());
        audioSession.isHeldByCapture.subscribe(() => this.stopPlayback());
    }

    /** Loads the file on first use, so that opening a recording does not interrupt another app's audio. */
    async playRecording(recordingId: string, { startMs, endMs }: PlaybackRange = {}): Promise<void> {
        const { audioSession, i18n, notices, platform, store } = this.core;
        const audioPath = selectPlayablePath(store.getState(), recordingId);
        if (audioPath === null) return;
        this.positions.setPosition(recordingId, startMs ?? this.getResumePositionMs(recordingId));
        if (audioSession.isHeldByCapture.getValue()) return notices.showNotice({ message: i18n.t('player.captureRunning') });

        const track = this.track?.recordingId === recordingId ? this.track : this.openTrack(recordingId);
        track.pauseAtMs = endMs ?? null;
        this.playingRecordingId.setValue(recordingId);
        await Promise.all([
            this.queueCommand(track, () => this.loadTrack(track, audioPath)),
            this.queueSeek(track),
            this.queueCommand(track, () => {
                if (this.playingRecordingId.getValue() === recordingId) platform.player.play();
            }),
        ]);
    }

    pausePlayback(): void {
        this.playingRecordingId.setValue(null);
        if (this.track) this.track.pauseAtMs = null;
        if (this.track?.isLoaded) this.core.platform.player.pause();
        this.positions.savePositions();
    }

    /** Releases the player and its lock-screen controls. The position is kept. */
    stopPlayback(): void {
        const { track } = this;
        this.track = null;
        if (track) {
            for (const unsubscribe of track.subscriptions) unsubscribe();
            this.core.platform.player.releaseFile();
        }
        this.playingRecordingId.setValue(null);
        this.positions.savePositions();
    }

    /** Moves the position without starting or pausing playback. */
    async seekTo(recordingId: string, positionMs: number): Promise<void> {
        this.positions.setPosition(recordingId, positionMs);
        if (this.track?.recordingId !== recordingId) return;
        this.track.pauseAtMs = null;
        await this.queueSeek(this.track);
    }

    private getPositionMs(recordingId: string): number {
        return this.positions.getPosition(recordingId).getValue();
    }

    /** Returns the current position, or 0 for a recording that was played to its end. */
    getResumePositionMs(recordingId: string): number {
        const positionMs = this.getPositionMs(recordingId);
        return positionMs === selectRecording(this.core.store.getState(), recordingId)?.durationMs ? 0 : positionMs;
    }

    private openTrack(recordingId: string): Track {
        const { store, transcripts } = this.core;
        this.stopPlayback();
        const track: Track = { recordingId, isLoaded: false, pauseAtMs: null, segments: [], subscriptions: [] };
        const stopPlayback = (): void => this.stopPlayback();
        const configurePlayer = (): void => this.configurePlayer(track);
        track.subscriptions = [
            watchState(store, state => selectPlayablePath(state, recordingId), stopPlayback),
            watchState(store, state => selectRecording(state, recordingId)?.title, configurePlayer),
            watchState(store, state => state.settings.playbackRate, configurePlayer),
            // The screen reports a failed read. Without segments, playback skips no silence.
            transcripts.subscribeToSegments(recordingId, { onSegments: segments => (track.segments = segments), onError: noop }),
        ];
        this.track = track;
        return track;
    }

    private async loadTrack(track: Track, audioPath: string): Promise<void> {
        if (track.isLoaded) return;
        const isSessionAcquired = await this.core.audioSession.acquireForPlayback();
        if (!isSessionAcquired || track !== this.track) return;
        await this.core.platform.player.loadFile(audioPath);
        if (track !== this.track) return this.core.platform.player.releaseFile();
        track.isLoaded = true;
        this.configurePlayer(track);
    }

    private configurePlayer(track: Track): void {
        const { platform, store } = this.core;
        const recording = selectRecording(store.getState(), track.recordingId);
        if (track !== this.track || !track.isLoaded || !recording) return;
        platform.player.setRate(store.getState().settings.playbackRate);
        platform.player.showLockScreenControls(recording.title);
    }

    private queueSeek(track: Track): Promise<void> {
        return this.queueCommand(track, () => this.core.platform.player.seekTo(this.getPositionMs(track.recordingId)));
    }

    /** Runs player commands in order. A command is dropped when its track is released first. */
    private queueCommand(track: Track, runCommand: () => Promise<void> | void): Promise<void> {
        return this.commandMutex.runExclusive(async () => {
            try {
                if (track === this.track) await runCommand();
            } catch {
                if (track === this.track) this.handleFailure();
            }
        });
    }

    private handleFailure(): void {
        this.stopPlayback();
        this.core.notices.showNotice({ message: this.core.i18n.t('player.failed') });
    }

    private handleStatus({ state, positionMs }: PlayerStatus): void {
        const { track } = this;
        if (!track?.isLoaded) return;
        if (state === 'failed') return this.handleFailure();
        if (state === 'ended') {
            this.positions.setPosition(track.recordingId, Infinity);
            return this.stopPlayback();
        }
        // A status that arrives during a command describes the player before that command.
        if (this.commandMutex.isLocked()) return;

        const rewindMs = this.getPositionMs(track.recordingId) - positionMs;
        if (rewindMs < 0 || rewindMs > SEEK_TOLERANCE_MS) this.positions.setPosition(track.recordingId, positionMs);
        this.playingRecordingId.setValue(state === 'playing' ? track.recordingId : null);
        if (state === 'playing') this.handleProgress(track, positionMs);
        else this.positions.savePositions();
    }

    private handleProgress(track: Track, positionMs: number): void {
        if (track.pauseAtMs !== null) {
            if (positionMs >= track.pauseAtMs) this.pausePlayback();
        } else if (this.core.store.getState().settings.isSkipSilenceEnabled) {
            const targetMs = findSkipTargetMs(track.segments, positionMs);
            if (targetMs !== null) void this.seekTo(track.recordingId, targetMs);
        }
    }
}
