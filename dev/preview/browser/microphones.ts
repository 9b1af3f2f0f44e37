import { once } from 'es-toolkit';
import { SAMPLES_PER_MS } from '~/audio/frame-levels';
import { SAMPLE_CONVERSATION } from '~/dev/samples/sample-audio';
import { DECODED_SAMPLE_RATE } from '~/platform/audio-decoder';
import { decodeAudioBytes } from './browser-audio-decoder';
import { fetchSampleFile } from './remote-storage';

const BLOCK_MS = 50;

/** A source of 16 kHz mono audio for one part. */
export interface Microphone {
    start(onSamples: (samples: Float32Array) => void): void;
    close(): void;
}

const loadConversation = once(async () => decodeAudioBytes(await fetchSampleFile(SAMPLE_CONVERSATION.fileName)));

/** Loops the sample conversation in real time, starting at the sample at startIndex. */
export async function openSampleMicrophone(startIndex: number): Promise<Microphone> {
    const conversation = await loadConversation();
    let timerId: number | undefined;
    return {
        start(onSamples) {
            const startMs = performance.now();
            let nextIndex = startIndex;
            timerId = window.setInterval(() => {
                // The block length follows the clock, because the browser throttles the timers of a hidden tab.
                const length = startIndex + Math.floor((performance.now() - startMs) * SAMPLES_PER_MS) - nextIndex;
                if (length > 0) onSamples(Float32Array.from({ length }, () => conversation[nextIndex++ % conversation.length]));
            }, BLOCK_MS);
        },
        close: () => window.clearInterval(timerId),
    };
}

export async function openRealMicrophone(): Promise<Microphone> {
    const stream = await navigator.mediaDevices.getUserMedia({
        audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
    });
    const context = new AudioContext({ sampleRate: DECODED_SAMPLE_RATE, latencyHint: 'playback' });
    await context.audioWorklet.addModule('/capture-worklet.js');
    return {
        start(onSamples) {
            const worklet = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit' });
            const pendingSamples: number[] = [];
            worklet.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
                pendingSamples.push(...data);
                if (pendingSamples.length >= BLOCK_MS * SAMPLES_PER_MS) onSamples(Float32Array.from(pendingSamples.splice(0)));
            };
            context.createMediaStreamSource(stream).connect(worklet);
        },
        close() {
            for (const track of stream.getTracks()) track.stop();
            void context.close();
        },
    };
}
