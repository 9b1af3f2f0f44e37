import { FakeExpoEmitter } from '~/dev/testing/fake-expo-emitter';
import { systemClock } from '../clock';
import { createDocumentPaths } from './document-paths';
import { PhoneSystemRecognizer } from './system-recognizer';

const AUDIO_START = ['audiostart'];
const END = ['end'];
const createResult = transcript => ['result', { isFinal: true, results: [{ transcript, confidence: 1, segments: [] }] }];
const createError = error => ['error', { error, message: error }];

class FakeSpeechModule extends FakeExpoEmitter {
    sessions = [];
    start = jest.fn(() => this.sessions.shift().forEach(event => this.emit(...event)));
    abort = jest.fn(() => this.emit(...createError('aborted')));
    getSupportedLocales = async () => ({ locales: ['de-DE', 'en-US'], installedLocales: ['en-US'] });
}

function createRecognizer(sessions, operatingSystem = 'ios') {
    const speech = Object.assign(new FakeSpeechModule(), { sessions });
    const paths = createDocumentPaths('file:///documents/');
    const recognizer = new PhoneSystemRecognizer({ speech, paths, clock: systemClock, operatingSystem });
    const recognizeFile = (signal = new AbortController().signal) =>
        recognizer.recognizeFile({ wavPath: 'temporary/window.wav', durationMs: 5000, language: 'de-DE', hints: ['Joan'], signal });
    return { speech, recognizer, recognizeFile };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
    ['requires on-device recognition', { requiresOnDeviceRecognition: true }],
    ['reads the file instead of the microphone', { audioSource: { uri: 'file:///documents/temporary/window.wav', sampleRate: 16_000 } }],
    ['passes the language and the hints', { lang: 'de-DE', contextualStrings: ['Joan'] }],
    ['disables the masking of offensive words', { androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false } }],
])('%s', async (_title, expectedOptions) => {
    const { speech, recognizeFile } = createRecognizer([[AUDIO_START, END]]);
    await recognizeFile();
    expect(speech.start.mock.calls[0][0]).toMatchObject(expectedOptions);
});

test('collects every final result until the end event', async () => {
    const { recognizeFile } = createRecognizer([[AUDIO_START, createResult('Eins.'), ['nomatch'], createResult(' Zwei.'), END]]);
    expect((await recognizeFile()).text).toBe('Eins. Zwei.');
});

test.each(['no-speech', 'speech-timeout'])('treats %s as a normal end', async error => {
    const { recognizeFile } = createRecognizer([[AUDIO_START, createResult('Eins.'), createError(error), END]]);
    expect((await recognizeFile()).text).toBe('Eins.');
});

test.each([
    ['language-not-supported', 'language-unavailable'],
    ['service-not-allowed', 'language-unavailable'],
    ['not-allowed', 'permission-denied'],
    ['busy', 'busy'],
    ['network', 'busy'],
    ['audio-capture', 'failed'],
])('maps the error %s to %s', async (error, expectedCode) => {
    await expect(createRecognizer([[createError(error), END]]).recognizeFile()).rejects.toMatchObject({ code: expectedCode });
});

test('attaches the text that preceded an error', async () => {
    const { recognizeFile } = createRecognizer([[AUDIO_START, createResult('Eins.'), createError('network'), END]]);
    await expect(recognizeFile()).rejects.toMatchObject({ partialResult: { text: 'Eins.' } });
});

test('rejects 2000 ms after an error without an end event', async () => {
    const { recognizeFile } = createRecognizer([[createError('audio-capture')]]);
    const failure = recognizeFile().catch(error => error);
    await jest.advanceTimersByTimeAsync(2000);
    expect((await failure).code).toBe('failed');
});

test('ignores late events of the previous session', async () => {
    const { recognizeFile } = createRecognizer([[createResult('Alt.'), END, AUDIO_START, createError('busy'), END]]);
    await expect(recognizeFile()).rejects.toMatchObject({ code: 'busy', partialResult: { text: '' } });
});

test('does not start with an aborted signal', async () => {
    await expect(createRecognizer([]).recognizeFile(AbortSignal.abort())).rejects.toMatchObject({ code: 'aborted' });
});

describe('after an abort during recognition', () => {
    async function abortSession() {
        const fixture = createRecognizer([[AUDIO_START], [AUDIO_START]]);
        const controller = new AbortController();
        const failure = fixture.recognizeFile(controller.signal).catch(error => error);
        await jest.advanceTimersByTimeAsync(0);
        controller.abort();
        return { ...fixture, failure };
    }

    test('rejects with the code aborted', async () => {
        const { speech, failure } = await abortSession();
        speech.emit(...END);
        expect((await failure).code).toBe('aborted');
    });

    test('starts the next session only after the end event', async () => {
        const { speech, recognizeFile } = await abortSession();
        void recognizeFile();
        await jest.advanceTimersByTimeAsync(100);
        expect(speech.start).toHaveBeenCalledTimes(1);
        speech.emit(...END);
        await jest.advanceTimersByTimeAsync(0);
        expect(speech.start).toHaveBeenCalledTimes(2);
    });
});

test.each([
    ['android', ['de-DE']],
    ['ios', []],
])('lists the installable languages on %s', async (operatingSystem, installable) => {
    expect(await createRecognizer([], operatingSystem).recognizer.listLanguages()).toEqual({ installed: ['en-US'], installable });
});
