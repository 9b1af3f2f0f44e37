import type { Unsubscribe } from './unsubscribe';

export interface PlayerStatus {
    state: 'playing' | 'paused' | 'ended' | 'failed';
    positionMs: number;
}

/** Plays one file at a time. */
export interface AudioPlayer {
    /** Replaces the loaded file and leaves it paused at 0 ms. Rejects when the file cannot be played. */
    loadFile(path: string): Promise<void>;
    play(): void;
    pause(): void;
    /** Seeks with zero tolerance. */
    seekTo(positionMs: number): Promise<void>;
    /** Accepts rates from 0.5 to 2 and preserves the pitch. */
    setRate(rate: number): void;
    /** Shows the lock-screen controls for the loaded file, or updates their title. */
    showLockScreenControls(title: string): void;
    /** Stops playback, clears the lock-screen controls and frees the file. Safe when no file is loaded. */
    releaseFile(): void;
    /** Reports every state change, and the position about every 100 ms during playback. */
    subscribeToStatus(listener: (status: PlayerStatus) => void): Unsubscribe;
}

export type AudioMode = 'recording' | 'playback';

/** Configures the system audio session. Switching to 'playback' stops a running recorder on iOS. */
export type SetAudioMode = (mode: AudioMode) => Promise<void>;
