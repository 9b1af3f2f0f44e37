import { mean } from 'es-toolkit';
import { measureFrameLevels } from '~/audio/frame-levels';
import { createTestApp } from '~/dev/testing/create-test-app';
import { concatenateAudio } from '~/dev/testing/synthetic-audio';
import { createFileSource, createLiveSource } from './audio-sources';

const CAPTURE_MS = 12_000;

async function readSamples(readAudio) {
    const blocks = [];
    await readAudio(0, async samples => void blocks.push(samples));
    return concatenateAudio(...blocks);
}

test('reads the same audio from a growing capture as from its saved file', async () => {
    const { platform, capture, store, getRecording } = await createTestApp({ settings: { isLiveTranscriptEnabled: false } });
    platform.clock.freeze();
    await capture.startRecording();
    const { recordingId } = store.getState().capture;
    const { signal } = new AbortController();
    const isPaused = () => platform.recorder.writtenDurationMs >= CAPTURE_MS;
    // Each poll interval passes at once, and the recorder writes its audio.
    function startTimer(delayMs, callback) {
        if (!isPaused()) platform.clock.advance(delayMs);
        callback();
        return () => {};
    }

    const liveSamples = await readSamples(
        createLiveSource({ platform: { ...platform, clock: { startTimer } }, capture, recordingId, isPaused, signal }),
    );
    await capture.stopRecording();
    const savedSamples = await readSamples(createFileSource(platform.decoder, getRecording(recordingId).audioPath, signal));

    expect(liveSamples.length).toBeCloseTo(savedSamples.length, -1);
    const savedLevelsDb = measureFrameLevels(savedSamples);
    const liveLevelsDb = measureFrameLevels(liveSamples);
    expect(mean(savedLevelsDb.map((levelDb, index) => Math.abs(levelDb - liveLevelsDb[index])))).toBeLessThan(0.5);
});
