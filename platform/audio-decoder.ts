/** Sample rate of decoded audio, in hertz. */
export const DECODED_SAMPLE_RATE = 16_000;

export type AudioDecodeErrorCode = 'no-audio-track' | 'unsupported-format' | 'file-missing' | 'decode-failed';

export class AudioDecodeError extends Error {
    override readonly name = 'AudioDecodeError';

    constructor(
        readonly code: AudioDecodeErrorCode,
        message: string,
    ) {
        super(message);
    }
}

export interface DecodeRequest {
    path: string;
    startMs: number;
    /** Defaults to the end of the file. */
    endMs?: number;
    /** Aborting stops the decoder and resolves decodeFile. */
    signal?: AbortSignal;
    /** Receives consecutive mono blocks of about 1 s. The decoder awaits each call, and a rejection rejects decodeFile. */
    onBlock(samples: Float32Array): Promise<void> | void;
}

/** Both methods reject with AudioDecodeError when the file cannot be decoded. */
export interface AudioDecoder {
    /** Resolves to the duration that the container declares, or null when it declares none. A declared duration can be wrong. */
    readDurationMs(path: string): Promise<number | null>;
    decodeFile(request: DecodeRequest): Promise<void>;
}
