export interface PartInfo {
    /** Duration of the complete frames. */
    durationMs: number;
    /** Parts can be merged only when their formatKey is equal. */
    formatKey: string;
}

/** A range on the timeline of the merged parts. */
export interface AudioRange {
    startMs: number;
    endMs: number;
}

/** Reads the parts of one capture while the last of them is growing. Calls must not overlap. */
export interface RangeExtractor {
    /**
     * Writes the complete frames of range to outputPath, in the merged format. The timeline ends at the first change of format.
     * Resolves to the range of the file, which can start before range.startMs, or to null when no audio follows range.startMs.
     */
    extractRange(partPaths: string[], range: AudioRange, outputPath: string): Promise<AudioRange | null>;
}

/** Reads and merges the part files of an AudioRecorder. It never modifies a part. */
export interface PartContainer {
    /** Extension of the merged file, without the dot. */
    readonly mergedExtension: string;
    /** Resolves to null when the file is missing or has no complete frame. */
    inspectPart(partPath: string): Promise<PartInfo | null>;
    /** Rejects when the parts have no complete frame or differ in format. The caller deletes outputPath after a rejection. */
    mergeParts(partPaths: string[], outputPath: string): Promise<void>;
    createRangeExtractor(): RangeExtractor;
}
