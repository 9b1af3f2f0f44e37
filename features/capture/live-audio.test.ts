import { TEMPORARY_DIRECTORY } from '~/data/paths';
import { FRAME_DURATION_MS } from '~/dev/testing/adts-fixtures';
import { createCaptureApp, recordAudio } from '~/dev/testing/capture-fixtures';

async function startCapture() {
    const app = await createCaptureApp();
    const recordingId = await recordAudio(app, 5000);
    const extractAudio = (startMs: number) => app.capture.extractLiveAudio({ recordingId, startMs, maxDurationMs: 2000 });
    return { app, recordingId, extractAudio };
}

test('copies the requested range into a decodable file', async () => {
    const { app, extractAudio } = await startCapture();

    const { path, startMs, endMs } = (await extractAudio(43 * FRAME_DURATION_MS))!;

    expect([startMs, endMs]).toEqual([expect.closeTo(42 * FRAME_DURATION_MS), expect.closeTo(3000, -2)]);
    expect(await app.platform.decoder.readDurationMs(path)).toBeCloseTo(endMs - startMs, -2);
});

test('returns null when no audio follows startMs', async () => {
    const { extractAudio } = await startCapture();

    expect(await extractAudio(5000)).toBeNull();
});

test('returns null for another recordingId', async () => {
    const { app } = await startCapture();

    expect(await app.capture.extractLiveAudio({ recordingId: 'other', startMs: 0, maxDurationMs: 2000 })).toBeNull();
});

test('returns null and leaves no file when Stop runs concurrently', async () => {
    const { app, extractAudio } = await startCapture();
    app.platform.lifecycle.setForeground(false);

    const [liveAudio] = await Promise.all([extractAudio(0), app.capture.stopRecording()]);

    expect(liveAudio).toBeNull();
    expect(await app.platform.files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});

test('an extraction that never finishes does not delay Stop', async () => {
    const { app, recordingId, extractAudio } = await startCapture();
    await new Promise<void>(resolve => {
        jest.spyOn(app.platform.files, 'readBytes').mockImplementationOnce(() => new Promise(() => resolve()));
        void extractAudio(0);
    });

    expect(await app.capture.stopRecording()).toBe(recordingId);
});

test('a failed extraction does not affect the audio', async () => {
    const { app, recordingId, extractAudio } = await startCapture();
    jest.spyOn(app.platform.files, 'writeFile').mockRejectedValueOnce(new Error('EIO'));

    await expect(extractAudio(0)).rejects.toThrow('EIO');
    app.platform.clock.advance(1000);
    await app.capture.stopRecording();

    expect(app.getRecording(recordingId).durationMs).toBeCloseTo(6000, -2);
});
