import { createTestApp } from '~/dev/testing/create-test-app';
import { concatenateAudio, createSilence, createTone } from '~/dev/testing/synthetic-audio';

let app;
let recording;

beforeEach(async () => {
    app = await createTestApp();
    recording = await app.addRecording({ audio: concatenateAudio(createSilence(600), createTone(600)), transcriptState: 'none' });
});

test('computes the peaks of a recording without a transcript', async () => {
    expect(await app.playback.waveforms.loadPeaks(recording.id)).toEqual([...Array(30).fill(0), ...Array(30).fill(1)]);
});

test('decodes once for concurrent loads', async () => {
    const decodeFile = jest.spyOn(app.platform.decoder, 'decodeFile');
    await Promise.all([app.playback.waveforms.loadPeaks(recording.id), app.playback.waveforms.loadPeaks(recording.id)]);
    expect(decodeFile).toHaveBeenCalledTimes(1);
});

test('reads the stored peaks after a restart, without the audio file', async () => {
    const expectedPeaks = await app.playback.waveforms.loadPeaks(recording.id);
    await app.persistence.waitForCommit();
    await app.restart();
    await app.platform.files.deletePath(recording.audioPath);
    expect(await app.playback.waveforms.loadPeaks(recording.id)).toEqual(expectedPeaks);
});

test('computes again after a decoder failure', async () => {
    jest.spyOn(app.platform.decoder, 'decodeFile').mockRejectedValueOnce(new Error('Decoder is busy'));
    await expect(app.playback.waveforms.loadPeaks(recording.id)).rejects.toThrow('Decoder is busy');
    expect(await app.playback.waveforms.loadPeaks(recording.id)).toContain(1);
});
