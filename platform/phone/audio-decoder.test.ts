import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { PhoneAudioDecoder } from './audio-decoder';
import { createDocumentPaths } from './document-paths';

const DECODE_FAILED = { code: 'ERR_AUDIO_STREAM_DECODE_FAILED', message: 'Operation Interrupted' };

function createChunk(value) {
    return { samples: new Float32Array(16_000).fill(value), channels: 1 };
}

/** Like the library, queues all chunks, continues the queue after a failure, and rejects without waiting for the queue. */
function replayStream({ chunks = [], error, durationMs = 0 }, { onChunk, onProgress }) {
    return new Promise((resolve, reject) => {
        let queue = Promise.resolve();
        for (const chunk of chunks) {
            queue = queue.then(() => onChunk(chunk)).catch(() => reject(DECODE_FAILED));
            onProgress?.({ durationMs });
        }
        if (error) setImmediate(() => reject(error));
        else queue.then(() => resolve({ durationMs }));
    });
}

function createDecoder(...streams) {
    const streamAudioData = jest.fn((_options, callbacks) => replayStream(streams.shift(), callbacks));
    const decoder = new PhoneAudioDecoder({ streamAudioData }, createDocumentPaths('file:///documents/'));
    const onBlock = jest.fn();
    return {
        decoder,
        onBlock,
        getOptions: streamIndex => streamAudioData.mock.calls[streamIndex][0],
        decodeFile: request => decoder.decodeFile({ path: 'audio/a.m4a', startMs: 0, onBlock, ...request }),
    };
}

test.each([
    [61_000.4, 61_000],
    [0, null],
])('converts the declared duration %d to %p', async (durationMs, expectedDurationMs) => {
    const { decoder } = createDecoder({ chunks: [createChunk(0)], durationMs });
    expect(await decoder.readDurationMs('audio/a.m4a')).toBe(expectedDurationMs);
});

test('cancels the duration stream at its first progress event', async () => {
    const { decoder, getOptions } = createDecoder({ chunks: [createChunk(0)] });
    await decoder.readDurationMs('audio/a.m4a');
    expect(getOptions(0).signal.aborted).toBe(true);
});

test.each([
    ['ERR_AUDIO_STREAM_FILE_NOT_FOUND', 'File not found: a.m4a', 'file-missing'],
    ['ERR_AUDIO_STREAM_UNSUPPORTED_FORMAT', 'No audio track found', 'no-audio-track'],
    ['ERR_AUDIO_STREAM_UNSUPPORTED_FORMAT', 'No decoder for audio/ac3', 'unsupported-format'],
    ['ERR_AUDIO_STREAM_DECODE_FAILED', 'setDataSource failed: Failed to instantiate extractor.', 'unsupported-format'],
    ['ERR_AUDIO_STREAM_DECODE_FAILED', 'startReading failed', 'decode-failed'],
])('maps %s with "%s" to %s', async (code, message, expectedCode) => {
    await expect(createDecoder({ error: { code, message } }).decodeFile()).rejects.toMatchObject({ code: expectedCode });
});

test('requests the range at 16 kHz', async () => {
    const { decodeFile, getOptions } = createDecoder({});
    await decodeFile({ startMs: 500, endMs: 900 });
    expect(getOptions(0)).toMatchObject({ startTimeMs: 500, endTimeMs: 900, targetSampleRate: 16_000 });
});

test('sets no backpressure timeout', async () => {
    const { decodeFile, getOptions } = createDecoder({});
    await decodeFile();
    expect(getOptions(0)).not.toHaveProperty('backpressureTimeoutMs');
});

test('resolves for an empty range, which the library rejects', async () => {
    const { decodeFile } = createDecoder({ error: { code: 'ERR_AUDIO_STREAM_INVALID_RANGE', message: '' } });
    await expect(decodeFile({ startMs: 500, endMs: 500 })).resolves.toBeUndefined();
});

test('omits the empty final chunk', async () => {
    const { decodeFile, onBlock } = createDecoder({ chunks: [createChunk(1), { samples: new Float32Array(0), channels: 1 }] });
    await decodeFile();
    expect(onBlock).toHaveBeenCalledTimes(1);
});

test('mixes interleaved stereo to mono', async () => {
    const { decodeFile, onBlock } = createDecoder({ chunks: [{ samples: Float32Array.of(1, 0, 0, -0.5), channels: 2 }] });
    await decodeFile();
    expect(onBlock).toHaveBeenCalledWith(Float32Array.of(0.5, -0.25));
});

test('rejects with the original error of onBlock', async () => {
    const { decodeFile, onBlock } = createDecoder({ chunks: [createChunk(1), createChunk(2)] });
    const consumerError = new Error('Recognition failed');
    onBlock.mockRejectedValue(consumerError);
    await expect(decodeFile()).rejects.toBe(consumerError);
});

test('drops queued chunks after an abort', async () => {
    const { decodeFile, onBlock } = createDecoder({ chunks: [createChunk(1), createChunk(2)] });
    const controller = new AbortController();
    onBlock.mockImplementation(() => controller.abort());
    await decodeFile({ signal: controller.signal });
    expect(onBlock).toHaveBeenCalledTimes(1);
});

describe('when the system invalidates the decoder while the consumer holds a block', () => {
    async function decodeWithInterruption() {
        const fixture = createDecoder(
            { chunks: [createChunk(1), createChunk(2)], error: DECODE_FAILED },
            { chunks: [createChunk(2), createChunk(3)] },
        );
        // The first block is held until the error has arrived.
        fixture.onBlock.mockImplementationOnce(() => yieldToEventLoop());
        await fixture.decodeFile({ startMs: 5000 });
        return fixture;
    }

    test('reopens the stream after the last delivered sample', async () => {
        const { getOptions } = await decodeWithInterruption();
        expect(getOptions(1).startTimeMs).toBe(6000);
    });

    test('delivers each block once', async () => {
        const { onBlock } = await decodeWithInterruption();
        expect(onBlock.mock.calls.map(([samples]) => samples[0])).toEqual([1, 2, 3]);
    });
});

test('rejects when the reopened stream fails without progress', async () => {
    const { decodeFile } = createDecoder({ chunks: [createChunk(1)], error: DECODE_FAILED }, { error: DECODE_FAILED });
    await expect(decodeFile()).rejects.toMatchObject({ code: 'decode-failed' });
});
