import { Mutex } from 'async-mutex';
import type { AudioMode } from '~/platform/audio-player';
import type { Platform } from '~/platform/platform';
import { ObservableValue } from '~/utils/observable-value';

/** The only caller of setAudioMode. Capture has priority over playback. */
export class AudioSession {
    /** True from the start of a capture until it stops, including while it is paused. The player holds no file meanwhile. */
    readonly isHeldByCapture = new ObservableValue(false);
    private readonly mutex = new Mutex();
    private appliedMode: AudioMode | null = null;

    constructor(private readonly platform: Pick<Platform, 'player' | 'setAudioMode'>) {}

    async acquireForCapture(): Promise<void> {
        this.isHeldByCapture.setValue(true);
        // The lock screen's Play button bypasses JavaScript, so the controls must not outlive the start of a capture.
        this.platform.player.releaseFile();
        await this.applyMode();
    }

    async releaseFromCapture(): Promise<void> {
        this.isHeldByCapture.setValue(false);
        await this.applyMode();
    }

    /** Resolves to false while a capture holds the session. */
    async acquireForPlayback(): Promise<boolean> {
        await this.applyMode();
        return !this.isHeldByCapture.getValue();
    }

    /** Skips a redundant call, because setAudioMode resets Android's system audio mode even during a phone call. */
    private applyMode(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const mode = this.isHeldByCapture.getValue() ? 'recording' : 'playback';
            if (mode === this.appliedMode) return;
            await this.platform.setAudioMode(mode);
            this.appliedMode = mode;
        });
    }
}
