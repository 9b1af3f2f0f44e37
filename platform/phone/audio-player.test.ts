import { FakeExpoEmitter } from '~/dev/testing/fake-expo-emitter';
import { PhoneAudioPlayer } from './audio-player';
import { createDocumentPaths } from './document-paths';

const PAUSED_STATUS = { isLoaded: true, playing: false, didJustFinish: false, currentTime: 0, timeControlStatus: 'paused', error: null };

class NativePlayer extends FakeExpoEmitter {
    currentStatus = { ...PAUSED_STATUS, isLoaded: false };
    pause = jest.fn();
    seekTo = jest.fn(async currentTime => this.emitStatus({ currentTime }));
    setPlaybackRate = jest.fn();
    setActiveForLockScreen = jest.fn();
    remove = jest.fn();
    release = jest.fn();

    emitStatus(fields = {}) {
        this.emit('playbackStatusUpdate', { ...PAUSED_STATUS, ...fields });
    }
}

function createPlayer() {
    const nativePlayer = new NativePlayer();
    const createAudioPlayer = jest.fn(() => nativePlayer);
    const player = new PhoneAudioPlayer({ createAudioPlayer }, createDocumentPaths('file:///documents/'));
    const statuses = [];
    player.subscribeToStatus(status => statuses.push(status));
    return { player, nativePlayer, createAudioPlayer, statuses };
}

async function createLoadedPlayer() {
    const fixture = createPlayer();
    const loading = fixture.player.loadFile('audio/a.m4a');
    fixture.nativePlayer.emitStatus();
    await loading;
    return fixture;
}

test('creates a player that keeps the audio session active', async () => {
    const { createAudioPlayer } = await createLoadedPlayer();
    expect(createAudioPlayer).toHaveBeenCalledWith(
        { uri: 'file:///documents/audio/a.m4a' },
        { updateInterval: 100, keepAudioSessionActive: true },
    );
});

test('resolves a load that finishes before the first event', async () => {
    const { player, nativePlayer } = createPlayer();
    nativePlayer.currentStatus = PAUSED_STATUS;
    await expect(player.loadFile('audio/a.m4a')).resolves.toBeUndefined();
});

test('rejects a load on an error event', async () => {
    const { player, nativePlayer } = createPlayer();
    const loading = player.loadFile('audio/a.m4a');
    nativePlayer.emitStatus({ isLoaded: false, error: 'Source error' });
    await expect(loading).rejects.toThrow('Source error');
});

test('rejects a pending load on releaseFile', async () => {
    const { player } = createPlayer();
    const loading = player.loadFile('audio/a.m4a');
    player.releaseFile();
    await expect(loading).rejects.toThrow('released');
});

test('seeks in seconds with zero tolerance', async () => {
    const { player, nativePlayer } = await createLoadedPlayer();
    await player.seekTo(1500);
    expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
});

test('reports buffering on iOS as playing', async () => {
    const { nativePlayer, statuses } = await createLoadedPlayer();
    nativePlayer.emitStatus({ timeControlStatus: 'waitingToPlayAtSpecifiedRate', currentTime: 2.5 });
    expect(statuses).toEqual([{ state: 'playing', positionMs: 2500 }]);
});

test('keeps the ended state through the events that follow didJustFinish', async () => {
    const { nativePlayer, statuses } = await createLoadedPlayer();
    nativePlayer.emitStatus({ didJustFinish: true, currentTime: 9 });
    nativePlayer.emitStatus({ currentTime: 9 });
    expect(statuses.at(-1)).toEqual({ state: 'ended', positionMs: 9000 });
});

test('leaves the ended state on a seek', async () => {
    const { player, nativePlayer, statuses } = await createLoadedPlayer();
    nativePlayer.emitStatus({ didJustFinish: true, currentTime: 9 });
    await player.seekTo(1000);
    expect(statuses.at(-1)).toEqual({ state: 'paused', positionMs: 1000 });
});

test('pauses the native player at the end of the file', async () => {
    const { nativePlayer } = await createLoadedPlayer();
    nativePlayer.emitStatus({ didJustFinish: true });
    expect(nativePlayer.pause).toHaveBeenCalled();
});

test('clears the lock-screen controls on releaseFile', async () => {
    const { player, nativePlayer } = await createLoadedPlayer();
    player.showLockScreenControls('Interview');
    player.releaseFile();
    expect(nativePlayer.setActiveForLockScreen).toHaveBeenLastCalledWith(false);
});

test('releases the native player once for repeated releaseFile calls', async () => {
    const { player, nativePlayer } = await createLoadedPlayer();
    player.releaseFile();
    player.releaseFile();
    expect(nativePlayer.release).toHaveBeenCalledTimes(1);
});
