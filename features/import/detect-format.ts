import { range } from 'es-toolkit';
import { ADTS_HEADER_BYTE_COUNT, parseAdtsHeader } from '~/audio/adts-header';
import { getId3TagByteCount } from '~/audio/adts-parser';
import type { FileStorage } from '~/platform/file-storage';
import type { AudioExtension } from '~/utils/audio-formats';

type DetectedFormat = AudioExtension | 'adts';

/** Holds three MP3 frames of the maximum size after a partial one. */
const HEADER_BYTE_COUNT = 8192;
/** Covers a stereo AAC frame at the maximum bitrate. */
const MAX_PARTIAL_FRAME_BYTE_COUNT = 2048;
const MIN_ADTS_FRAME_COUNT = 3;

/** Matched in order against the start of a file, with one character per byte. */
const SIGNATURES: [DetectedFormat, RegExp][] = [
    ['m4a', /^.{4}ftypM4[AB]/s],
    ['3gp', /^.{4}ftyp3g/s],
    ['mov', /^.{4}(ftypqt|moov|mdat|wide)/s],
    ['mp4', /^.{4}ftyp/s],
    ['wav', /^(RIFF|RF64|BW64).{4}WAVE/s],
    ['flac', /^fLaC/],
    ['opus', /^OggS.{24}OpusHead/s],
    ['ogg', /^OggS/],
    ['amr', /^#!AMR/],
    ['aiff', /^FORM.{4}AIF[FC]/s],
    ['caf', /^caff\0/],
    ['webm', /^\x1a\x45\xdf\xa3/],
    ['adts', /^\0*\xff[\xf0\xf1\xf8\xf9]/],
];

/** Three equal sync words that are each a frame apart. */
const MP3_FRAMES = /(\xff[\xe2\xe3\xf2-\xf5\xfa-\xfd])(.{22,1727}\1){2}/s;

/** Returns whether consecutive ADTS frames fill bytes from startOffset to the end. */
function hasAdtsFrames(bytes: Uint8Array, startOffset: number): boolean {
    let frameCount = 0;
    for (let offset = startOffset; offset + ADTS_HEADER_BYTE_COUNT <= bytes.length; frameCount++) {
        const header = parseAdtsHeader(bytes, offset);
        if (!header) return false;
        offset += header.frameByteCount;
    }
    return frameCount >= MIN_ADTS_FRAME_COUNT;
}

/** A recorded stream has no signature, and can start inside a frame. */
function detectStreamFormat(bytes: Uint8Array): DetectedFormat | null {
    // ADTS comes first, because its headers usually end with the bytes of an MP3 sync word.
    if (range(MAX_PARTIAL_FRAME_BYTE_COUNT).some(offset => hasAdtsFrames(bytes, offset))) return 'adts';
    return MP3_FRAMES.test(String.fromCharCode(...bytes)) ? 'mp3' : null;
}

/** Identifies the container by its signature, after any ID3 tags. Resolves to null for any other kind of file. */
export async function detectFormat(files: FileStorage, path: string, offset = 0): Promise<DetectedFormat | null> {
    const bytes = await files.readBytes(path, offset, HEADER_BYTE_COUNT);
    const tagByteCount = getId3TagByteCount(bytes, 0);
    // Taggers often write a wrong tag size, which MP3 decoders tolerate.
    if (tagByteCount > 0) return (await detectFormat(files, path, offset + tagByteCount)) ?? 'mp3';
    const header = String.fromCharCode(...bytes);
    return SIGNATURES.find(([, signature]) => signature.test(header))?.[0] ?? detectStreamFormat(bytes);
}
