import type * as AudioStudio from '@siteed/audio-studio';
import { AudioDecodeError, DECODED_SAMPLE_RATE, type AudioDecodeErrorCode, type AudioDecoder, type DecodeRequest } from '../audio-decoder';
import type { DocumentPaths } from './document-paths';

/** backpressureTimeoutMs stays unset, because the consumer can hold a block for minutes. */
const STREAM_OPTIONS = { targetSampleRate: DECODED_SAMPLE_RATE, channels: 1, chunkDurationMs: 1000 };

interface StreamOutcome {
    deliveredSampleCount: number;
    error: AudioDecodeError | null;
}

function getErrorCode({ code, message }: AudioStudio.AudioStreamError): AudioDecodeErrorCode {
    if (code === 'ERR_AUDIO_STREAM_FILE_NOT_FOUND') return 'file-missing';
    if (message.includes('No audio track')) return 'no-audio-track';
    // Android reports an unrecognized container as a failure of MediaExtractor.setDataSource.
    if (code === 'ERR_AUDIO_STREAM_UNSUPPORTED_FORMAT' || message.includes('setDataSource')) return 'unsupported-format';
    return 'decode-failed';
}

function convertError(error: AudioStudio.AudioStreamError): AudioDecodeError {
    return new AudioDecodeError(getErrorCode(error), error.message);
}

/** The iOS module casts the channels option from Double to Int, which fails, so a stereo file can arrive interleaved. */
function mixToMono({ samples, channels }: AudioStudio.StreamAudioDataChunk): Float32Array {
    if (channels === 1) return samples;
    const monoSamples = new Float32Array(samples.length / channels);
    for (let frameIndex = 0; frameIndex < monoSamples.length; frameIndex++) {
        let sum = 0;
        for (let channelIndex = 0; channelIndex < channels; channelIndex++) sum += samples[frameIndex * channels + channelIndex];
        monoSamples[frameIndex] = sum / channels;
    }
    return monoSamples;
}

export class PhoneAudioDecoder implements AudioDecoder {
    constructor(
        private readonly audioStudio: Pick<typeof AudioStudio, 'streamAudioData'>,
        private readonly paths: DocumentPaths,
    ) {}

    async readDurationMs(path: string): Promise<number | null> {
        const controller = new AbortController();
        const options = { ...STREAM_OPTIONS, fileUri: this.paths.getUri(path), signal: controller.signal };
        // The result of a cancelled stream has the durationMs of its last progress event, and 0 means unknown.
        const { durationMs } = await this.audioStudio
            .streamAudioData(options, { onChunk: () => undefined, onProgress: () => controller.abort() })
            .catch(error => Promise.reject(convertError(error)));
        return durationMs > 0 ? Math.round(durationMs) : null;
    }

    /** Both systems can invalidate a decoder while the app is in the background, so a stream that fails after progress is reopened. */
    async decodeFile(request: DecodeRequest): Promise<void> {
        let { startMs } = request;
        while (!request.signal?.aborted && startMs < (request.endMs ?? Infinity)) {
            const { deliveredSampleCount, error } = await this.runStream({ ...request, startMs });
            if (!error) return;
            if (deliveredSampleCount === 0) throw error;
            startMs += (deliveredSampleCount * 1000) / DECODED_SAMPLE_RATE;
        }
    }

    /** After an error or an abort, the library still delivers its queued chunks and does not wait for the current one. */
    private async runStream({ path, startMs, endMs, signal, onBlock }: DecodeRequest): Promise<StreamOutcome> {
        const outcome: StreamOutcome = { deliveredSampleCount: 0, error: null };
        let lastDelivery = Promise.resolve();

        async function deliverChunk(chunk: AudioStudio.StreamAudioDataChunk): Promise<void> {
            if (outcome.error || signal?.aborted || chunk.samples.length === 0) return;
            const samples = mixToMono(chunk);
            outcome.deliveredSampleCount += samples.length;
            await onBlock(samples);
        }

        function onChunk(chunk: AudioStudio.StreamAudioDataChunk): Promise<void> {
            lastDelivery = lastDelivery.then(() => deliverChunk(chunk));
            return lastDelivery;
        }

        const range = endMs === undefined ? { startTimeMs: startMs } : { startTimeMs: startMs, endTimeMs: endMs };
        const options = { ...STREAM_OPTIONS, ...range, fileUri: this.paths.getUri(path), signal };
        await this.audioStudio.streamAudioData(options, { onChunk }).catch(error => (outcome.error = convertError(error)));
        // Rejects with the original error of onBlock, which the library replaces with its own.
        await lastDelivery;
        return outcome;
    }
}
