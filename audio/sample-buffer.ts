/** Holds the latest samples of a stream. Indexes count from the start of the recording. */
export class SampleBuffer {
    private storage = new Float32Array(0);
    /** The index of the sample in storage[0]. */
    private storageStartIndex: number;
    private startIndex: number;
    private endIndex: number;

    constructor(startIndex: number) {
        this.storageStartIndex = startIndex;
        this.startIndex = startIndex;
        this.endIndex = startIndex;
    }

    getEndIndex(): number {
        return this.endIndex;
    }

    appendSamples(samples: Float32Array): void {
        if (this.endIndex + samples.length > this.storageStartIndex + this.storage.length) this.reallocateStorage(samples.length);
        this.storage.set(samples, this.endIndex - this.storageStartIndex);
        this.endIndex += samples.length;
    }

    /** Returns a view, which later calls never overwrite. */
    getSamples(startIndex: number, endIndex: number): Float32Array {
        return this.storage.subarray(startIndex - this.storageStartIndex, endIndex - this.storageStartIndex);
    }

    discardSamplesBefore(startIndex: number): void {
        this.startIndex = startIndex;
    }

    private reallocateStorage(addedSampleCount: number): void {
        const retainedSamples = this.getSamples(this.startIndex, this.endIndex);
        this.storage = new Float32Array(2 * (retainedSamples.length + addedSampleCount));
        this.storage.set(retainedSamples);
        this.storageStartIndex = this.startIndex;
    }
}
