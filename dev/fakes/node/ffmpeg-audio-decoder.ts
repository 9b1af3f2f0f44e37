import { Buffer } from 'node:buffer';
import { execFile, spawn } from 'node:child_process';
import { promisify } from 'node:util';
import * as v from 'valibot';
import { AudioDecodeError, DECODED_SAMPLE_RATE, type AudioDecoder, type DecodeRequest } from '~/platform/audio-decoder';
import { deliverBlocks, requireAudioFile } from './decoded-blocks';
import type { NodeFileStorage } from './node-file-storage';
import { ProcessLifetime } from './process-lifetime';

/** Only containers that a phone reads. This excludes playlists, which would make ffmpeg open other files and URLs. */
const INPUT_ARGUMENTS = ['-v', 'error', '-format_whitelist', 'aac,aiff,amr,caf,flac,matroska,mov,mp3,ogg,wav'];
const PROBE_ARGUMENTS = ['-select_streams', 'a:0', '-show_entries', 'stream=duration:format=duration', '-of', 'json'];
const OUTPUT_ARGUMENTS = ['-map', '0:a:0', '-ac', '1', '-rematrix_maxval', '1', '-ar', String(DECODED_SAMPLE_RATE), '-f', 'f32le', '-'];

const durationSchema = v.object({ duration: v.optional(v.pipe(v.string(), v.toNumber())) });
const probeSchema = v.object({ streams: v.array(durationSchema), format: durationSchema });

async function probeFile(absolutePath: string): Promise<v.InferOutput<typeof probeSchema>> {
    try {
        const { stdout } = await promisify(execFile)('ffprobe', [...INPUT_ARGUMENTS, ...PROBE_ARGUMENTS, absolutePath]);
        return v.parse(probeSchema, JSON.parse(stdout));
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') throw new Error('ffprobe is not on PATH. Install ffmpeg.');
        throw new AudioDecodeError('unsupported-format', String(error));
    }
}

async function* streamSamples(absolutePath: string, startMs: number, lifetime: ProcessLifetime): AsyncGenerator<Float32Array> {
    const seekArguments = startMs > 0 ? ['-ss', (startMs / 1000).toFixed(6)] : [];
    const ffmpeg = spawn('ffmpeg', [...INPUT_ARGUMENTS, ...seekArguments, '-i', absolutePath, ...OUTPUT_ARGUMENTS], {
        stdio: ['ignore', 'pipe', 'ignore'],
    });
    const exitStatus = new Promise(resolve => ffmpeg.once('error', resolve).once('close', resolve));
    const stopFfmpeg = (): void => {
        ffmpeg.kill('SIGKILL');
        ffmpeg.stdout.destroy();
    };
    const unsubscribe = lifetime.subscribeToTermination(stopFfmpeg);
    try {
        let pendingBytes = Buffer.alloc(0);
        for await (const chunk of ffmpeg.stdout) {
            const bytes = Buffer.concat([pendingBytes, chunk]);
            const alignedLength = bytes.length - (bytes.length % Float32Array.BYTES_PER_ELEMENT);
            pendingBytes = bytes.subarray(alignedLength);
            yield new Float32Array(new Uint8Array(bytes.subarray(0, alignedLength)).buffer);
        }
        if ((await exitStatus) !== 0) throw new AudioDecodeError('decode-failed', `ffmpeg ended with exitStatus ${await exitStatus}`);
    } finally {
        unsubscribe();
        stopFfmpeg();
    }
}

/** Streams any phone audio format through ffmpeg. Memory use is independent of the file size. */
export class FfmpegAudioDecoder implements AudioDecoder {
    constructor(
        private readonly files: NodeFileStorage,
        private readonly lifetime = new ProcessLifetime(),
    ) {}

    async readDurationMs(path: string): Promise<number | null> {
        const { streams, format } = await this.probeAudioFile(path);
        const durationSeconds = streams[0].duration ?? format.duration;
        return durationSeconds === undefined ? null : Math.round(durationSeconds * 1000);
    }

    async decodeFile(request: DecodeRequest): Promise<void> {
        await this.probeAudioFile(request.path);
        const chunks = streamSamples(this.files.getAbsolutePath(request.path), request.startMs, this.lifetime);
        await this.lifetime.runNativeCall(() => deliverBlocks(chunks, request.startMs, request));
    }

    private async probeAudioFile(path: string): Promise<v.InferOutput<typeof probeSchema>> {
        await requireAudioFile(this.files, path);
        const probe = await probeFile(this.files.getAbsolutePath(path));
        if (probe.streams.length === 0) throw new AudioDecodeError('no-audio-track', `The file at path ${path} has no audio track`);
        return probe;
    }
}
