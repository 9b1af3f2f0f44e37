import { range } from 'es-toolkit';
import { decodeWav } from '~/dev/fakes/pcm-audio';
import { SAMPLE_CONVERSATION } from '~/dev/samples/sample-audio';
import { createTestApp } from '~/dev/testing/create-test-app';
import { concatenateAudio, createNoise, createSilence, readSampleLine } from '~/dev/testing/synthetic-audio';
import {
    createSyllables,
    queueRecording,
    SAMPLE_TEXTS,
    stallAfterRequests,
    waitForTexts,
    waitForTranscriptState,
} from '~/dev/testing/transcription-fixtures';
import { recordCorrection } from '~/features/corrections/record-correction';

let app;

beforeEach(async () => {
    app = await createTestApp();
});

async function transcribeFixture(fixture) {
    const recordingId = await queueRecording(app, fixture);
    await waitForTranscriptState(app, recordingId, 'done');
    return app.transcripts.readSegments(recordingId);
}

function queueTexts(...texts) {
    app.platform.systemRecognizer.queueResponses(...texts.map(text => ({ text, words: [] })));
}

const joinWithPauses = (pauseMs, ...parts) => concatenateAudio(...parts.flatMap(part => [part, createSilence(pauseMs)]));
const getTexts = segments => segments.map(segment => segment.text);

describe('segments', () => {
    test.each([
        [1500, ['one', 'two']],
        [1400, ['one two']],
    ])('turns speech around a pause of %d ms into %j', async (pauseMs, expectedTexts) => {
        queueTexts('one', 'two');
        const audio = joinWithPauses(pauseMs, createSyllables(6000), createSyllables(2000));
        expect(getTexts(await transcribeFixture({ audio }))).toEqual(expectedTexts);
    });

    test('keeps the speech on both sides of 10 s of silence', async () => {
        const audio = joinWithPauses(10_000, await readSampleLine(0), await readSampleLine(1));
        expect(getTexts(await transcribeFixture({ audio }))).toEqual(SAMPLE_TEXTS.slice(0, 2));
    });

    test('ends a segment at the first window boundary after 45 s', async () => {
        queueTexts('one', 'two', 'three', 'four');
        const audio = joinWithPauses(1000, ...range(4).map(() => createSyllables(19_000)));
        expect(await transcribeFixture({ audio })).toMatchObject([
            { text: 'one two three', startMs: 0, endMs: 59_000 },
            { text: 'four', endMs: 79_000 },
        ]);
    });

    test('splits a segment at an interruption', async () => {
        const interruptions = [{ cause: 'call', offsetMs: SAMPLE_CONVERSATION.lines[0].words[2].startMs - 50 }];
        expect(getTexts(await transcribeFixture({ interruptions }))).toEqual(['Good morning', 'Jon.', ...SAMPLE_TEXTS.slice(1)]);
    });

    test('starts a segment without word times 200 ms before its first vowel', async () => {
        queueTexts('one');
        const audio = concatenateAudio(createSilence(3000), createSyllables(1000));
        expect(await transcribeFixture({ audio })).toMatchObject([{ startMs: 2800, endMs: 4000 }]);
    });

    test('places word times on the timeline of the recording', async () => {
        const { words } = (await transcribeFixture({}))[2];
        const expectedWords = SAMPLE_CONVERSATION.lines[2].words;
        expect(words.map(word => word.startMs / 1000)).toEqual(expectedWords.map(word => expect.closeTo(word.startMs / 1000, 0.5)));
    });

    test.each([
        ['silence', createSilence(20_000)],
        ['steady noise', createNoise(20_000, { amplitude: 0.1 })],
    ])('finishes %s without a segment or a recognition request', async (_name, audio) => {
        expect(await transcribeFixture({ audio })).toEqual([]);
        expect(app.platform.systemRecognizer.requests).toEqual([]);
    });

    test('keeps times exact over three hours', async () => {
        const [speechBlock, silentBlock] = [createSyllables(1000), createSilence(1000)];
        app.platform.systemRecognizer.defaultResponse = { text: 'word', words: [] };
        app.platform.decoder.decodeFile = async ({ onBlock }) => {
            for (const second of range(3 * 3600)) await onBlock(second % 120 === 119 ? speechBlock : silentBlock);
        };
        const segments = await transcribeFixture({ durationMs: 3 * 3_600_000 });
        expect(segments.map(segment => segment.endMs)).toEqual(range(1, 91).map(index => index * 120_000));
    });
});

describe('quiet speech', () => {
    const attenuateBy30Db = samples => samples.map(sample => sample / 31.6);

    // Like a system recognizer, this one ignores audio below -26 dBFS.
    beforeEach(() => {
        const { files, systemRecognizer } = app.platform;
        systemRecognizer.defaultResponse = async request => {
            const [samples] = decodeWav(await files.readBytes(request.wavPath, 0, Infinity)).channelData;
            const { words } = await systemRecognizer.recognizeAudio(request);
            const isAudible = word => samples.subarray(word.startMs * 16, word.endMs * 16).some(sample => sample > 0.05);
            return { text: getTexts(words.filter(isAudible)).join(' '), words: [] };
        };
    });

    test('transcribes speech attenuated by 30 dB', async () => {
        const audio = attenuateBy30Db(joinWithPauses(1000, await readSampleLine(1)));
        expect(getTexts(await transcribeFixture({ audio }))).toEqual([SAMPLE_TEXTS[1]]);
    });

    test('transcribes a quiet speaker directly after a loud one', async () => {
        const audio = joinWithPauses(400, await readSampleLine(0), attenuateBy30Db(await readSampleLine(1)));
        expect(getTexts(await transcribeFixture({ audio }))).toEqual([`${SAMPLE_TEXTS[0]} ${SAMPLE_TEXTS[1]}`]);
    });
});

describe('corrections', () => {
    const addCorrection = (originalText, replacementText) => recordCorrection(app, { originalText, replacementText, language: 'en' });

    test('replaces and marks a corrected word in a later transcript', async () => {
        addCorrection('Jon', 'Joan');
        expect((await transcribeFixture({}))[0]).toMatchObject({
            text: 'Good morning Joan.',
            edited: false,
            replacements: [{ startIndex: 13, endIndex: 17, originalText: 'Jon' }],
        });
    });

    test('passes corrected terms to the recognizer as hints', async () => {
        addCorrection('Jon', 'Joan');
        await transcribeFixture({});
        expect(app.platform.systemRecognizer.requests.map(request => request.hints)).toEqual([['Joan'], ['Joan'], ['Joan']]);
    });

    test('replaces a phrase that spans two windows', async () => {
        addCorrection('new work', 'Newark');
        queueTexts('fly to new', 'work today');
        const audio = joinWithPauses(1000, createSyllables(6000), createSyllables(2000));
        expect(getTexts(await transcribeFixture({ audio }))).toEqual(['fly to Newark today']);
    });

    test('does not correct a replacement again when its segment grows', async () => {
        addCorrection('Ann', 'Bea');
        addCorrection('Bea', 'Cy');
        queueTexts('Ann met', 'Bea');
        const audio = joinWithPauses(1000, createSyllables(6000), createSyllables(2000));
        expect(getTexts(await transcribeFixture({ audio }))).toEqual(['Bea met Cy']);
    });

    test('keeps an edit that the user makes during the job', async () => {
        const stalledRequest = stallAfterRequests(app.platform.systemRecognizer, 1);
        const recordingId = await queueRecording(app);
        await stalledRequest;
        await app.transcripts.updateSegments(recordingId, ([segment]) => [{ ...segment, text: 'Hello.', words: [], edited: true }]);
        app.platform.lifecycle.setForeground(false);
        app.platform.lifecycle.setForeground(true);
        expect(await waitForTexts(app, recordingId)).toEqual(['Hello.', ...SAMPLE_TEXTS.slice(1)]);
    });
});
