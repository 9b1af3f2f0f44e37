export interface PartInfo {
    /** Duration of the complete frames. */
    durationMs: number;
    /** Parts can be merged only when their formatKey is equal. */
    formatKey: string;
}

/** Reads and merges the part files of an AudioRecorder. */
export interface PartContainer {
    /** Extension of the merged file, without the dot. */
    readonly mergedExtension: string;
    /** Resolves to null when the file is missing or has no complete frame. */
    inspectPart(partPath: string): Promise<PartInfo | null>;
    mergeParts(partPaths: string[], outputPath: string): Promise<void>;
}
