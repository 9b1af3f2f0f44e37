import { Emitter } from '~/dev/fakes/emitter';
import type { AudioPlayer, PlayerStatus } from '~/platform/audio-player';
import { getFileUrl } from './remote-storage';

const STATUS_INTERVAL_MS = 100;
const STATE_EVENTS = ['play', 'pause', 'ended', 'error'];

function getPlayerState(audio: HTMLAudioElement): PlayerStatus['state'] {
    if (audio.error) return 'failed';
    if (audio.ended) return 'ended';
    return audio.paused ? 'paused' : 'playing';
}

export class BrowserAudioPlayer implements AudioPlayer {
    /** Null while the lock screen has no controls. */
    lockScreenTitle: string | null = null;
    readonly seekPositionsMs: number[] = [];

    private readonly statuses = new Emitter<PlayerStatus>();
    readonly subscribeToStatus = this.statuses.subscribe;
    private audio: HTMLAudioElement | null = null;
    private rate = 1;
    private statusTimerId: number | undefined;

    async loadFile(path: string): Promise<void> {
        this.audio?.pause();
        const audio = new Audio(getFileUrl(path));
        this.audio = audio;
        await new Promise((resolve, reject) => {
            audio.addEventListener('loadedmetadata', resolve);
            audio.addEventListener('error', () => reject(new Error(`Cannot play path ${path}: ${audio.error?.message}`)));
        });
        audio.playbackRate = this.rate;
        for (const eventName of STATE_EVENTS) audio.addEventListener(eventName, () => this.reportStatus(audio));
    }

    play(): void {
        const { audio } = this;
        // The promise also rejects when pause is called before playback begins.
        audio?.play().catch(() => this.reportStatus(audio));
    }

    pause(): void {
        this.audio?.pause();
    }

    async seekTo(positionMs: number): Promise<void> {
        if (!this.audio) return;
        this.seekPositionsMs.push(positionMs);
        this.audio.currentTime = positionMs / 1000;
        this.reportStatus(this.audio);
    }

    setRate(rate: number): void {
        this.rate = rate;
        if (this.audio) this.audio.playbackRate = rate;
    }

    showLockScreenControls(title: string): void {
        this.lockScreenTitle = title;
    }

    releaseFile(): void {
        this.audio?.pause();
        this.audio = null;
        this.lockScreenTitle = null;
    }

    /** Repeats itself during playback, because timeupdate events are about 250 ms apart. */
    private reportStatus(audio: HTMLAudioElement): void {
        if (audio !== this.audio) return;
        const state = getPlayerState(audio);
        window.clearTimeout(this.statusTimerId);
        if (state === 'playing') this.statusTimerId = window.setTimeout(() => this.reportStatus(audio), STATUS_INTERVAL_MS);
        this.statuses.emit({ state, positionMs: Math.round(audio.currentTime * 1000) });
    }
}
