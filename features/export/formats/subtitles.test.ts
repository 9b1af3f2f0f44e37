import { createTestApp } from '~/dev/testing/create-test-app';
import { TRANSCRIPT_FORMATS } from './transcript-formats';

async function renderSubtitles(format, fixture) {
    const app = await createTestApp();
    return TRANSCRIPT_FORMATS[format].renderRecording(app, await app.addRecording({ audio: null, ...fixture }));
}

async function listSrtCues(segment) {
    const blocks = (await renderSubtitles('srt', { segments: [segment] })).trim().split('\n\n');
    return blocks.map(block => block.split('\n')).map(([, timing, text]) => ({ timing, text }));
}

test('numbers SRT cues and counts hours', async () => {
    const segments = ['Hello', { text: 'Goodbye', startMs: 4_503_045, endMs: 4_504_000 }];

    expect(await renderSubtitles('srt', { segments })).toBe(
        '1\n00:00:00,000 --> 00:00:03,000\nHello\n\n2\n01:15:03,045 --> 01:15:04,000\nGoodbye\n\n',
    );
});

test('names the speaker in SRT at each change of speaker', async () => {
    const srt = await renderSubtitles('srt', {
        speakerNames: { S1: 'Joan' },
        segments: ['One', 'Two', { text: 'Three', speakerKey: 'S2' }],
    });

    expect(srt.match(/^\D.*[a-z]$/gm)).toEqual(['Joan: One', 'Two', 'Speaker 2: Three']);
});

test('escapes the text and the voice of a WebVTT cue', async () => {
    const vtt = await renderSubtitles('vtt', { speakerNames: { S1: 'R&D <lead>' }, segments: ['a --> <b>\n\nb'] });

    expect(vtt).toBe('WEBVTT\n\n00:00:00.000 --> 00:00:03.000\n<v R&amp;D &lt;lead&gt;>a --&gt; &lt;b&gt; b\n\n');
});

test('splits a long segment after a sentence, at the time of the next word', async () => {
    const sentences = ['The channel was dredged every spring until the money ran out.', 'After that we touched bottom twice.'];
    const startIndex = sentences[0].length + 1;
    const words = [{ startIndex, endIndex: startIndex + 5, startMs: 7250, endMs: 7500 }];

    expect(await listSrtCues({ text: sentences.join(' '), startMs: 1000, endMs: 9000, words })).toEqual([
        { timing: '00:00:01,000 --> 00:00:07,250', text: sentences[0] },
        { timing: '00:00:07,250 --> 00:00:09,000', text: sentences[1] },
    ]);
});

test.each([
    ['without punctuation', 'harbor '.repeat(60).trim(), ' '],
    ['without spaces', '港'.repeat(200), ''],
])('splits text %s into cues of at most 84 characters, losing none', async (_description, text, separator) => {
    const cueTexts = (await listSrtCues({ text })).map(cue => cue.text);

    expect(Math.max(...cueTexts.map(cueText => cueText.length))).toBeLessThanOrEqual(84);
    expect(cueTexts.join(separator)).toBe(text);
});
