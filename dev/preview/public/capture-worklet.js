/** Posts each block of the first input channel to the main thread. */
class CaptureProcessor extends AudioWorkletProcessor {
    process([[samples]]) {
        if (samples) this.port.postMessage(samples);
        return true;
    }
}

registerProcessor('capture', CaptureProcessor);
