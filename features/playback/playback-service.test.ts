import { createTestApp } from '~/dev/testing/create-test-app';
import { getNoticeMessages } from '~/dev/testing/notice-messages';
import { waitUntil } from '~/dev/testing/wait-until';
import { recordingsRemoved } from '~/store/recordings-removed';
import { recordingUpdated } from '~/store/recordings-slice';
import { settingsChanged } from '~/store/settings-slice';

let app;
let recordingId;

const getPositionMs = () => app.playback.positions.getPosition(recordingId).getValue();

async function playFor(durationMs, range) {
    await app.playback.playRecording(recordingId, range);
    app.platform.clock.advance(durationMs);
}

function expectPlayerReleased() {
    expect(app.platform.player).toMatchObject({ loadedPath: null, lockScreenTitle: null });
    expect(app.playback.playingRecordingId.getValue()).toBeNull();
}

beforeEach(async () => {
    app = await createTestApp();
    recordingId = (await app.addRecording({ title: 'Interview', durationMs: 10_000, segments: ['First.', 'Second.'] })).id;
    app.platform.clock.freeze();
});

describe('transport', () => {
    test('plays from startMs', async () => {
        await playFor(300, { startMs: 5000 });
        expect(getPositionMs()).toBe(5300);
    });

    test('leaves the store unchanged while the position advances', async () => {
        const state = app.store.getState();
        await playFor(2000);
        expect(app.store.getState()).toBe(state);
    });

    test('pauses at endMs', async () => {
        await playFor(3000, { startMs: 1000, endMs: 2000 });
        expect(app.platform.player).toMatchObject({ state: 'paused', positionMs: 2000 });
    });

    test('plays from the later of two overlapping requests', async () => {
        await Promise.all([1000, 5000].map(startMs => app.playback.playRecording(recordingId, { startMs })));
        expect(app.platform.player).toMatchObject({ state: 'playing', positionMs: 5000 });
    });

    test('stays paused after a pause during loading', async () => {
        const playRequest = app.playback.playRecording(recordingId);
        app.playback.pausePlayback();
        await playRequest;
        expect(app.platform.player.state).toBe('paused');
    });

    test('plays the second recording when it is requested while the first is loading', async () => {
        const second = await app.addRecording();
        await Promise.all([app.playback.playRecording(recordingId), app.playback.playRecording(second.id)]);
        expect(app.platform.player).toMatchObject({ state: 'playing', loadedPath: second.audioPath });
    });

    test('seeks without loading the file', async () => {
        await app.playback.seekTo(recordingId, 4000);
        expect([getPositionMs(), app.platform.player.loadedPath]).toEqual([4000, null]);
    });

    test('clamps a seek before the start to 0 ms', async () => {
        await playFor(1000);
        await app.playback.seekTo(recordingId, -14_000);
        expect(app.platform.player.seekPositionsMs.at(-1)).toBe(0);
    });

    test('stops after a seek past the end', async () => {
        await playFor(1000);
        await app.playback.seekTo(recordingId, 16_000);
        expectPlayerReleased();
    });

    test('keeps a seek target that the player reports 20 ms early', async () => {
        await playFor(0, { startMs: 5000 });
        await app.platform.player.seekTo(4980);
        expect(getPositionMs()).toBe(5000);
    });

    test('restarts from 0 ms after the end', async () => {
        await playFor(11_000);
        await playFor(200);
        expect(getPositionMs()).toBe(200);
    });

    test('applies a changed playbackRate at once', async () => {
        await playFor(0);
        app.store.dispatch(settingsChanged({ playbackRate: 2 }));
        app.platform.clock.advance(1000);
        expect(getPositionMs()).toBe(2000);
    });

    test('skips the gap between segments when isSkipSilenceEnabled is set', async () => {
        app.store.dispatch(settingsChanged({ isSkipSilenceEnabled: true }));
        await playFor(0, { startMs: 3000 });
        await app.transcripts.readSegments(recordingId);
        app.platform.clock.advance(400);
        await waitUntil(() => app.platform.player.seekPositionsMs.length === 2);
        expect(app.platform.player.positionMs).toBe(4600);
    });
});

describe('lock screen', () => {
    test('shows the current title', async () => {
        await playFor(0);
        expect(app.platform.player.lockScreenTitle).toBe('Interview');
        app.store.dispatch(recordingUpdated({ id: recordingId, changes: { title: 'Ferry' } }));
        expect(app.platform.player.lockScreenTitle).toBe('Ferry');
    });

    test('follows a pause that bypasses the service', async () => {
        await playFor(500);
        app.platform.player.pause();
        expect(app.playback.playingRecordingId.getValue()).toBeNull();
    });

    test('follows a resume that bypasses the service', async () => {
        await playFor(500);
        app.playback.pausePlayback();
        app.platform.player.play();
        expect(app.playback.playingRecordingId.getValue()).toBe(recordingId);
    });
});

describe('remembered position', () => {
    test.each([
        ['a pause', () => app.playback.pausePlayback()],
        ['a stop', () => app.playback.stopPlayback()],
        ['leaving the foreground', () => app.platform.lifecycle.setForeground(false)],
    ])('survives a restart after %s', async (_event, triggerEvent) => {
        await playFor(2500);
        triggerEvent();
        await app.persistence.waitForCommit();
        await app.restart();
        expect(getPositionMs()).toBe(2500);
    });
});

describe('release', () => {
    test.each([
        ['is moved to Recently deleted', () => recordingUpdated({ id: recordingId, changes: { deletedAt: Date.now() } })],
        ['is removed', () => recordingsRemoved([recordingId])],
        ['loses its audio', () => recordingUpdated({ id: recordingId, changes: { audioPath: null, localAudioRemoved: true } })],
    ])('releases the player when the recording %s', async (_event, createAction) => {
        await playFor(500);
        app.store.dispatch(createAction());
        expectPlayerReleased();
    });

    test('releases the player when a capture starts', async () => {
        await playFor(500);
        await app.audioSession.acquireForCapture();
        expectPlayerReleased();
    });

    test('releases a file that finishes loading after a capture has started', async () => {
        const { player } = app.platform;
        const loadFile = player.loadFile.bind(player);
        jest.spyOn(player, 'loadFile').mockImplementation(path => app.audioSession.acquireForCapture().then(() => loadFile(path)));
        await playFor(0);
        expectPlayerReleased();
    });

    test('refuses to play during a capture, with a notice', async () => {
        await app.audioSession.acquireForCapture();
        await playFor(0);
        expectPlayerReleased();
        expect(getNoticeMessages(app)).toEqual(['Stop the current recording to play this one.']);
    });

    test('reports a missing audio file', async () => {
        await app.platform.files.deletePath(app.getRecording(recordingId).audioPath);
        await playFor(0);
        expectPlayerReleased();
        expect(getNoticeMessages(app)).toEqual(['This audio couldn’t be played. Try again.']);
    });

    test('continues at the same position after a player failure', async () => {
        await playFor(1500);
        app.platform.player.failPlayback();
        await playFor(0);
        expect(app.platform.player).toMatchObject({ state: 'playing', positionMs: 1500 });
    });
});
