import { FakeExpoEmitter } from '~/dev/testing/fake-expo-emitter';
import { PhoneAudioRecorder } from './audio-recorder';

function createRecorder(operatingSystem = 'android') {
    const nativeRecorders = [];

    class NativeRecorder extends FakeExpoEmitter {
        isRecording = false;
        record = jest.fn(() => (this.isRecording = true));
        stop = jest.fn(async () => this.emitFinish());
        release = jest.fn();
        getStatus = jest.fn(() => ({ isRecording: true, durationMillis: 1200, metering: -20 }));

        constructor(options) {
            super();
            this.options = options;
            nativeRecorders.push(this);
        }

        async prepareToRecordAsync() {
            this.uri = `file:///private/documents/parts/recording-${nativeRecorders.length}.aac`;
        }

        emitFinish(fields = {}) {
            this.isRecording = false;
            this.emit('recordingStatusUpdate', { isFinished: true, hasError: false, ...fields });
        }
    }

    const audio = { AudioModule: { AudioRecorder: NativeRecorder }, AudioQuality: { HIGH: 96 }, IOSOutputFormat: { MPEG4AAC: 'aac ' } };
    const clock = { getMonotonicMs: jest.fn(() => 0) };
    const recorder = new PhoneAudioRecorder(audio, operatingSystem, clock);
    const endReasons = [];
    recorder.subscribeToPartEnd(reason => endReasons.push(reason));

    async function startPart() {
        await recorder.preparePart();
        await recorder.startPart();
        return nativeRecorders.at(-1);
    }

    return { recorder, clock, nativeRecorders, endReasons, startPart };
}

test.each([
    ['ios', 'ExpoAudio/recording-1.aac'],
    ['android', 'Audio/recording-1.aac'],
])('returns a relative part path on %s', async (operatingSystem, expectedPath) => {
    expect(await createRecorder(operatingSystem).recorder.preparePart()).toBe(expectedPath);
});

test.each([
    ['ios', { outputFormat: 'aac ', audioQuality: 96 }],
    ['android', { outputFormat: 'aac_adts', audioEncoder: 'aac' }],
])('flattens the ADTS options for the constructor on %s', async (operatingSystem, expectedOptions) => {
    const nativeRecorder = await createRecorder(operatingSystem).startPart();
    expect(nativeRecorder.options).toMatchObject({ extension: '.aac', directory: 'document', ...expectedOptions });
});

test('rejects a start that fails without an exception', async () => {
    const { recorder, nativeRecorders } = createRecorder('ios');
    await recorder.preparePart();
    nativeRecorders[0].record.mockImplementation(() => undefined);
    await expect(recorder.startPart()).rejects.toThrow('did not start');
});

test.each([
    ['interrupted', {}],
    ['interrupted', { mediaServicesDidReset: true, url: null }],
    ['paused', { isPausedByUser: true }],
    ['error', { hasError: true }],
])('reports %s for the unrequested finish event %j', async (expectedReason, fields) => {
    const { startPart, endReasons } = createRecorder();
    (await startPart()).emitFinish(fields);
    expect(endReasons).toEqual([expectedReason]);
});

test('reports one interruption for two finish events', async () => {
    const { startPart, endReasons } = createRecorder('ios');
    const nativeRecorder = await startPart();
    nativeRecorder.emitFinish();
    nativeRecorder.emitFinish();
    expect(endReasons).toEqual(['interrupted']);
});

test('ignores the finish event that stopPart causes', async () => {
    const { recorder, startPart, endReasons } = createRecorder();
    await startPart();
    await recorder.stopPart();
    expect(endReasons).toEqual([]);
});

test('ignores an error of the previous part that arrives after the next start', async () => {
    const { recorder, startPart, endReasons } = createRecorder();
    const firstRecorder = await startPart();
    firstRecorder.stop.mockResolvedValue();
    await recorder.stopPart();
    await startPart();
    firstRecorder.emitFinish({ hasError: true, url: null });
    expect(endReasons).toEqual([]);
});

test('releases the native recorder when stop rejects', async () => {
    const { recorder, startPart } = createRecorder();
    const nativeRecorder = await startPart();
    nativeRecorder.stop.mockRejectedValue(new Error('Missing RECORD_AUDIO'));
    await recorder.stopPart();
    expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
});

test('reports a status event that is not a finish event as a heartbeat', async () => {
    const { recorder, endReasons, startPart } = createRecorder();
    const listener = jest.fn();
    recorder.subscribeToHeartbeat(listener);
    (await startPart()).emit('recordingStatusUpdate', { isFinished: false });
    expect(listener).toHaveBeenCalledTimes(1);
    expect(endReasons).toEqual([]);
});

test('reports the duration and level of the current part', async () => {
    const { recorder, startPart } = createRecorder();
    await startPart();
    expect(recorder.getStatus()).toEqual({ isRecording: true, partDurationMs: 1200, levelDb: -20 });
});

test('reports an idle status after stopPart', async () => {
    const { recorder, startPart } = createRecorder();
    await startPart();
    await recorder.stopPart();
    expect(recorder.getStatus()).toEqual({ isRecording: false, partDurationMs: 0, levelDb: -160 });
});

test.each([
    [-20, 39],
    [-160, 40],
])('reports %d dB for a silent reading %d ms after a peak of -20 dB', async (expectedLevelDb, elapsedMs) => {
    const { recorder, clock, startPart } = createRecorder();
    const nativeRecorder = await startPart();
    recorder.getStatus();
    nativeRecorder.getStatus.mockReturnValue({ metering: -160 });
    clock.getMonotonicMs.mockReturnValue(elapsedMs);
    expect(recorder.getStatus().levelDb).toBe(expectedLevelDb);
});
