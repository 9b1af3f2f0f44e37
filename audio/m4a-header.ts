import { sumBy } from 'es-toolkit';
import { strToU8 } from 'fflate';
import { concatBytes } from '~/utils/bytes';
import { getAacDurationMs, getChannelCount, getSampleRate, SAMPLES_PER_AAC_FRAME } from './adts-header';

/** Android's extractor sums the sizes within a chunk for every frame that it reads, so chunks must be short. */
const FRAMES_PER_CHUNK = 64;
const MOVIE_TIMESCALE = 1000;
const TRACK_ID = 1;
const UNIT_RATE = 0x0001_0000;
const FULL_VOLUME = 0x0100;
const IDENTITY_MATRIX = [0x0001_0000, 0, 0, 0, 0x0001_0000, 0, 0, 0, 0x4000_0000];
const UNDETERMINED_LANGUAGE = 0x55c4;
const MEDIA_DATA_HEADER_BYTE_COUNT = 16;

/** Consecutive byte arrays, so that nesting a box does not copy its content. */
type ByteList = Uint8Array[];

/** The sizes and offsets of AAC frames, collected block by block. */
export class FrameTable {
    frameCount = 0;
    payloadByteCount = 0;
    readonly encodedSizes: ByteList = [];
    /** Relative to the first frame. */
    readonly chunkOffsets: number[] = [];

    addFrames(frameSizes: number[]): void {
        this.encodedSizes.push(...encodeUint32(frameSizes));
        for (const frameSize of frameSizes) {
            if (this.frameCount % FRAMES_PER_CHUNK === 0) this.chunkOffsets.push(this.payloadByteCount);
            this.frameCount++;
            this.payloadByteCount += frameSize;
        }
    }
}

function encodeUint8(values: number[]): ByteList {
    return [Uint8Array.from(values)];
}

function encodeUint16(values: number[]): ByteList {
    return encodeUint8(values.flatMap(value => [value >> 8, value & 0xff]));
}

function encodeUint32(values: number[]): ByteList {
    const view = new DataView(new ArrayBuffer(values.length * 4));
    values.forEach((value, index) => view.setUint32(index * 4, value));
    return [new Uint8Array(view.buffer)];
}

function encodeUint64(values: number[]): ByteList {
    return encodeUint32(values.flatMap(value => [Math.floor(value / 2 ** 32), value % 2 ** 32]));
}

function encodeText(text: string): ByteList {
    return [strToU8(text, true)];
}

function countBytes(byteList: ByteList): number {
    return sumBy(byteList, bytes => bytes.length);
}

function createBox(type: string, ...fields: ByteList[]): ByteList {
    const content = fields.flat();
    return [...encodeUint32([8 + countBytes(content)]), ...encodeText(type), ...content];
}

function createFullBox(type: string, { version = 0, flags = 0 }, ...fields: ByteList[]): ByteList {
    return createBox(type, encodeUint32([(version << 24) | flags]), ...fields);
}

function createDescriptor(tag: number, ...fields: ByteList[]): ByteList {
    const content = fields.flat();
    return [...encodeUint8([tag, countBytes(content)]), ...content];
}

/** The elementary stream descriptor of ISO/IEC 14496-1, which carries the decoder's configuration. */
function createStreamDescriptorBox(audioConfig: number, table: FrameTable): ByteList {
    const bitRate = Math.round((table.payloadByteCount * 8000) / getAacDurationMs(audioConfig, table.frameCount));
    const mpeg4AudioStreamType = encodeUint8([0x40, 0x15]);
    const bufferSize = encodeUint8([0x00, 0x20, 0x00]);
    const decoderSpecificInfo = createDescriptor(0x05, encodeUint16([audioConfig]));
    const decoderConfig = createDescriptor(0x04, mpeg4AudioStreamType, bufferSize, encodeUint32([bitRate, bitRate]), decoderSpecificInfo);
    const syncLayerConfig = createDescriptor(0x06, encodeUint8([0x02]));
    return createFullBox('esds', {}, createDescriptor(0x03, encodeUint16([TRACK_ID]), encodeUint8([0]), decoderConfig, syncLayerConfig));
}

function createSampleEntryBox(audioConfig: number, table: FrameTable): ByteList {
    const sampleRate = getSampleRate(audioConfig);
    const dataReferenceIndex = 1;
    const bitsPerSample = 16;
    return createBox(
        'mp4a',
        encodeUint16([0, 0, 0, dataReferenceIndex, 0, 0, 0, 0, getChannelCount(audioConfig), bitsPerSample, 0, 0]),
        // A 16.16 fixed-point number. Decoders take a higher rate from audioConfig.
        encodeUint16([sampleRate <= 0xffff ? sampleRate : 0, 0]),
        createStreamDescriptorBox(audioConfig, table),
    );
}

function createSampleToChunkBox({ frameCount, chunkOffsets }: FrameTable): ByteList {
    // Each run is the number of its first chunk, its frames per chunk and the number of its sample entry.
    const runs: number[][] = [];
    if (frameCount >= FRAMES_PER_CHUNK) runs.push([1, FRAMES_PER_CHUNK, 1]);
    if (frameCount % FRAMES_PER_CHUNK > 0) runs.push([chunkOffsets.length, frameCount % FRAMES_PER_CHUNK, 1]);
    return createFullBox('stsc', {}, encodeUint32([runs.length, ...runs.flat()]));
}

function createSampleTableBox(audioConfig: number, table: FrameTable, payloadOffset: number): ByteList {
    const chunkOffsets = table.chunkOffsets.map(chunkOffset => payloadOffset + chunkOffset);
    return createBox(
        'stbl',
        createFullBox('stsd', {}, encodeUint32([1]), createSampleEntryBox(audioConfig, table)),
        createFullBox('stts', {}, encodeUint32([1, table.frameCount, SAMPLES_PER_AAC_FRAME])),
        createSampleToChunkBox(table),
        createFullBox('stsz', {}, encodeUint32([0, table.frameCount]), table.encodedSizes),
        createFullBox('co64', {}, encodeUint32([chunkOffsets.length]), encodeUint64(chunkOffsets)),
    );
}

function createMediaBox(audioConfig: number, table: FrameTable, payloadOffset: number): ByteList {
    // Version 1 has a 64-bit duration. 32 bits overflow after 27 hours at 44.1 kHz.
    const mediaHeader = createFullBox(
        'mdhd',
        { version: 1 },
        encodeUint64([0, 0]),
        encodeUint32([getSampleRate(audioConfig)]),
        encodeUint64([table.frameCount * SAMPLES_PER_AAC_FRAME]),
        encodeUint16([UNDETERMINED_LANGUAGE, 0]),
    );
    const handler = createFullBox('hdlr', {}, encodeUint32([0]), encodeText('soun'), encodeUint32([0, 0, 0]), encodeText('SoundHandler\0'));
    const selfReference = createFullBox('url ', { flags: 1 });
    const mediaInformation = createBox(
        'minf',
        createFullBox('smhd', {}, encodeUint32([0])),
        createBox('dinf', createFullBox('dref', {}, encodeUint32([1]), selfReference)),
        createSampleTableBox(audioConfig, table, payloadOffset),
    );
    return createBox('mdia', mediaHeader, handler, mediaInformation);
}

function createMovieBox(audioConfig: number, table: FrameTable, payloadOffset: number): ByteList {
    const durationMs = Math.ceil(getAacDurationMs(audioConfig, table.frameCount));
    const movieHeader = createFullBox(
        'mvhd',
        {},
        encodeUint32([0, 0, MOVIE_TIMESCALE, durationMs, UNIT_RATE]),
        encodeUint16([FULL_VOLUME, 0]),
        encodeUint32([0, 0, ...IDENTITY_MATRIX, 0, 0, 0, 0, 0, 0, TRACK_ID + 1]),
    );
    const enabledTrackHeader = createFullBox(
        'tkhd',
        { flags: 3 },
        encodeUint32([0, 0, TRACK_ID, 0, durationMs, 0, 0]),
        encodeUint16([0, 0, FULL_VOLUME, 0]),
        encodeUint32([...IDENTITY_MATRIX, 0, 0]),
    );
    return createBox('moov', movieHeader, createBox('trak', enabledTrackHeader, createMediaBox(audioConfig, table, payloadOffset)));
}

function createHeaderBoxes(audioConfig: number, table: FrameTable, payloadOffset: number): ByteList {
    const fileType = createBox('ftyp', encodeText('M4A '), encodeUint32([0]), encodeText('M4A mp42isom'));
    // A size of 1 declares that a 64-bit size follows the type.
    const mediaDataHeader = [encodeUint32([1]), encodeText('mdat'), encodeUint64([MEDIA_DATA_HEADER_BYTE_COUNT + table.payloadByteCount])];
    return [...fileType, ...createMovieBox(audioConfig, table, payloadOffset), ...mediaDataHeader.flat()];
}

/** Returns the bytes of an m4a file (ISO/IEC 14496-12) that precede the frames of table. Unnamed zero fields are reserved or unused. */
export function createM4aHeader(audioConfig: number, table: FrameTable): Uint8Array {
    // The chunk offsets depend on the size of the header, which does not depend on their values.
    const payloadOffset = countBytes(createHeaderBoxes(audioConfig, table, 0));
    return concatBytes(createHeaderBoxes(audioConfig, table, payloadOffset));
}
