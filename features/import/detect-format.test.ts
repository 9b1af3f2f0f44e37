import { readSampleFile } from '~/dev/samples/sample-files';
import { createAdtsStream, createId3Tag } from '~/dev/testing/adts-fixtures';
import { createTestPlatform } from '~/dev/testing/create-test-platform';
import { detectFormat } from './detect-format';

const MP3_FRAMES = `\xff\xfb\x90\x00${'U'.repeat(413)}`.repeat(4);

function toBytes(text) {
    return Buffer.from(text, 'latin1');
}

async function detectContent(...parts) {
    const { files } = createTestPlatform();
    await files.writeFile('input', Buffer.concat(parts));
    return detectFormat(files, 'input');
}

test.each([
    ['m4a', '\0\0\0\x1cftypM4A '],
    ['mp4', '\0\0\0\x18ftypisom'],
    ['3gp', '\0\0\0\x18ftyp3gp4'],
    ['mov', '\0\0\0\x14ftypqt  '],
    ['wav', 'RIFF\n\r\0\0WAVE'],
    ['flac', 'fLaC\0'],
    ['opus', `OggS${'\0'.repeat(24)}OpusHead`],
    ['ogg', `OggS${'\0'.repeat(24)}\x01vorbis`],
    ['amr', '#!AMR-WB\n'],
    ['mp3', MP3_FRAMES],
])('detects %s by its signature', async (expectedFormat, content) => {
    expect(await detectContent(toBytes(content))).toBe(expectedFormat);
});

test('detects an MP3 stream that starts inside a frame', async () => {
    expect(await detectContent(toBytes(MP3_FRAMES.slice(100)))).toBe('mp3');
});

test('detects an ADTS stream that starts inside a frame', async () => {
    expect(await detectContent((await readSampleFile('headset.aac')).subarray(100))).toBe('adts');
});

test('detects ADTS after an ID3 tag with large cover art', async () => {
    expect(await detectContent(createId3Tag(new Uint8Array(300_000)), createAdtsStream(5))).toBe('adts');
});

test.each([
    ['MIDI', 'MThd\0\0\0\x06'],
    ['AVI', 'RIFF\0\0\0\0AVI '],
    ['JPEG', '\xff\xd8\xff\xe2'],
    ['UTF-16 text', '\xff\xfeH\0i\0'],
])('detects no audio format in %s', async (_name, content) => {
    expect(await detectContent(toBytes(content))).toBeNull();
});
