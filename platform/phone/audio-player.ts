import type * as ExpoAudio from 'expo-audio';
import type { AudioPlayer, PlayerStatus } from '../audio-player';
import type { Unsubscribe } from '../unsubscribe';
import type { DocumentPaths } from './document-paths';

/** Without keepAudioSessionActive, iOS deactivates the audio session 100 ms after a pause, even when a recorder has started since. */
const PLAYER_OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };

export class PhoneAudioPlayer implements AudioPlayer {
    private readonly listeners = new Set<(status: PlayerStatus) => void>();
    private player: ExpoAudio.AudioPlayer | null = null;
    private pendingLoad: { resolve(): void; reject(error: Error): void } | null = null;
    private rate = 1;
    private hasEnded = false;

    constructor(
        private readonly audio: Pick<typeof ExpoAudio, 'createAudioPlayer'>,
        private readonly paths: DocumentPaths,
    ) {}

    loadFile(path: string): Promise<void> {
        return new Promise((resolve, reject) => {
            this.releaseFile();
            const player = this.audio.createAudioPlayer({ uri: this.paths.getUri(path) }, PLAYER_OPTIONS);
            this.player = player;
            this.pendingLoad = { resolve, reject };
            player.setPlaybackRate(this.rate);
            player.addListener('playbackStatusUpdate', status => (this.pendingLoad ? this.settleLoad(status) : this.reportStatus(status)));
            this.settleLoad(player.currentStatus);
        });
    }

    play(): void {
        this.player?.play();
    }

    pause(): void {
        this.player?.pause();
    }

    async seekTo(positionMs: number): Promise<void> {
        this.hasEnded = false;
        // The default tolerance on iOS is infinite.
        await this.player?.seekTo(positionMs / 1000, 0, 0);
    }

    setRate(rate: number): void {
        this.rate = rate;
        this.player?.setPlaybackRate(rate);
    }

    showLockScreenControls(title: string): void {
        this.player?.setActiveForLockScreen(true, { title }, { showSeekBackward: true, showSeekForward: true });
    }

    releaseFile(): void {
        const { player } = this;
        if (!player) return;
        this.player = null;
        this.hasEnded = false;
        this.pendingLoad?.reject(new Error('The file was released before it loaded'));
        this.pendingLoad = null;
        player.removeAllListeners('playbackStatusUpdate');
        player.pause();
        // Unlike clearLockScreenControls, this call also cancels an activation whose Android service is still binding.
        player.setActiveForLockScreen(false);
        // remove only unregisters the player, and release frees it.
        player.remove();
        player.release();
    }

    subscribeToStatus(listener: (status: PlayerStatus) => void): Unsubscribe {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    private settleLoad(status: ExpoAudio.AudioStatus): void {
        if (!status.error && !status.isLoaded) return;
        if (status.error) this.pendingLoad?.reject(new Error(status.error));
        else this.pendingLoad?.resolve();
        this.pendingLoad = null;
    }

    private reportStatus(status: ExpoAudio.AudioStatus): void {
        // didJustFinish is set on one event only, and further events follow it at the same position.
        this.hasEnded = status.didJustFinish || (this.hasEnded && !status.playing);
        // Android would otherwise resume at the next seek.
        if (status.didJustFinish) this.pause();
        const playerStatus = { state: this.getState(status), positionMs: Math.round(status.currentTime * 1000) };
        this.listeners.forEach(listener => listener(playerStatus));
    }

    private getState(status: ExpoAudio.AudioStatus): PlayerStatus['state'] {
        if (status.error) return 'failed';
        if (this.hasEnded) return 'ended';
        const isBufferingOnIos = status.timeControlStatus === 'waitingToPlayAtSpecifiedRate';
        return status.playing || isBufferingOnIos ? 'playing' : 'paused';
    }
}
