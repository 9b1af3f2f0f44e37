import { difference } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { extractArchive } from 'react-native-sherpa-onnx/extraction';
import { createSTT } from 'react-native-sherpa-onnx/stt';
import { INTERFACE_LANGUAGES } from '~/i18n/languages';
import { bundledModelCatalog } from '~/platform/model-catalog';
import { createSherpaModelRuntime } from './model-runtime';

jest.mock('react-native-sherpa-onnx/stt', () => ({ createSTT: jest.fn() }));
jest.mock('react-native-sherpa-onnx/extraction', () => ({ extractArchive: jest.fn() }));

const NATIVE_RESULT = { text: ' Hello', tokens: [' Hello'], timestamps: [0.5], durations: [0.25] };
const runtime = createSherpaModelRuntime({ getAbsolutePath: path => `/documents/${path}` });
const engine = { transcribeFile: jest.fn(), destroy: jest.fn() };

/** Reads the list from the binding's source, because the binding cannot be imported without its native module. */
function readWhisperLanguages() {
    const source = readFileSync('node_modules/react-native-sherpa-onnx/src/stt/sttModelLanguages.ts', 'utf8');
    const [declaration] = /const WHISPER_LANGUAGES\b.*?\n\]/s.exec(source);
    return [...declaration.matchAll(/id: '(\w+)'/g)].map(match => match[1]);
}

function createRecognizer(modelId) {
    return runtime.createRecognizer(
        bundledModelCatalog.find(model => model.id === modelId),
        'installed',
    );
}

function createRequest(fields = {}) {
    return { wavPath: 'window.wav', durationMs: 5000, language: 'en-US', hints: ['Joan'], signal: new AbortController().signal, ...fields };
}

/** Returns the function that ends the next inference. */
function deferInference() {
    let finishInference;
    engine.transcribeFile.mockReturnValueOnce(new Promise(resolve => (finishInference = () => resolve(NATIVE_RESULT))));
    return finishInference;
}

beforeEach(() => {
    jest.resetAllMocks();
    createSTT.mockResolvedValue(engine);
    engine.transcribeFile.mockResolvedValue(NATIVE_RESULT);
});

describe.each(bundledModelCatalog)('$id', model => {
    test('passes only arguments that the runtime accepts, for every language', async () => {
        const recognizer = createRecognizer(model.id);
        const phoneTags = ['en-US', 'zh-Hant-TW', 'cmn-Hans-CN', 'iw-IL', 'no-NO', 'tl-PH', 'PT_br', 'xx', ''];
        const whisperLanguages = difference(readWhisperLanguages(), model.id === 'whisper-turbo' ? [] : ['yue']);
        const acceptedOptions =
            model.modelType === 'whisper' ? whisperLanguages.map(language => ({ whisper: { language, task: 'transcribe' } })) : [{}];

        for (const language of model.languages) await recognizer.recognizeFile(createRequest({ language }));
        const otherTags = [...INTERFACE_LANGUAGES.map(({ code }) => code), ...phoneTags];
        await Promise.allSettled(otherTags.map(language => recognizer.recognizeFile(createRequest({ language }))));

        expect(createSTT).toHaveBeenCalled();
        for (const [{ modelOptions, ...otherOptions }] of createSTT.mock.calls) {
            expect(acceptedOptions).toContainEqual(modelOptions);
            expect(otherOptions).toEqual({
                modelPath: { type: 'file', path: `/documents/installed/${model.rootDirectory}` },
                modelType: 'auto',
                preferInt8: true,
                numThreads: 4,
            });
        }
    });

    test('rejects a window above its limit', async () => {
        const request = createRequest({ durationMs: model.maxChunkSeconds * 1000 + 1 });

        await expect(createRecognizer(model.id).recognizeFile(request)).rejects.toMatchObject({ code: 'failed' });
    });
});

describe('recognizeFile', () => {
    test('returns the text and word times of the absolute WAV path', async () => {
        const result = await createRecognizer('parakeet-tdt-110m-en').recognizeFile(createRequest());

        expect(engine.transcribeFile).toHaveBeenCalledWith('/documents/window.wav');
        expect(result).toEqual({ text: 'Hello', words: [{ text: 'Hello', startMs: 500, endMs: 750 }] });
    });

    test('rejects an unsupported language', async () => {
        const result = createRecognizer('whisper-base').recognizeFile(createRequest({ language: 'yue' }));

        await expect(result).rejects.toMatchObject({ code: 'language-unavailable' });
    });

    test('runs no inference on fewer than 400 samples', async () => {
        await createRecognizer('omnilingual-300m-v2').recognizeFile(createRequest({ durationMs: 24 }));

        expect(engine.transcribeFile).not.toHaveBeenCalled();
    });

    test('reloads Whisper only when the language changes', async () => {
        const recognizer = createRecognizer('whisper-base');

        for (const language of ['de-DE', 'de-AT', 'fil']) await recognizer.recognizeFile(createRequest({ language }));

        expect(createSTT.mock.calls.map(([options]) => options.modelOptions.whisper.language)).toEqual(['de', 'tl']);
        expect(engine.destroy).toHaveBeenCalledTimes(1);
    });

    test('loads the model again after a failed load', async () => {
        const recognizer = createRecognizer('whisper-base');
        createSTT.mockRejectedValueOnce(new Error('INIT_ERROR'));
        await expect(recognizer.recognizeFile(createRequest())).rejects.toMatchObject({ code: 'failed' });

        expect(await recognizer.recognizeFile(createRequest())).toMatchObject({ text: 'Hello' });
    });

    test('rejects on abort while the inference is still running', async () => {
        const controller = new AbortController();
        deferInference();
        const result = createRecognizer('whisper-base').recognizeFile(createRequest({ signal: controller.signal }));
        await setImmediate();

        controller.abort();

        await expect(result).rejects.toMatchObject({ code: 'aborted' });
    });
});

test('releaseModel destroys the engine only after the running inference', async () => {
    const recognizer = createRecognizer('whisper-base');
    const finishInference = deferInference();
    const calls = [recognizer.recognizeFile(createRequest()), recognizer.releaseModel()];
    await setImmediate();
    expect(engine.destroy).not.toHaveBeenCalled();

    finishInference();
    await Promise.all(calls);

    expect(engine.destroy).toHaveBeenCalledTimes(1);
});

describe('extractArchive', () => {
    const request = { archivePath: 'archive.tar.bz2', outputDirectory: 'staging', signal: new AbortController().signal, onProgress() {} };

    test('passes absolute paths and disables the Android notification', async () => {
        extractArchive.mockResolvedValue({ success: true });

        await runtime.extractArchive(request);

        expect(extractArchive).toHaveBeenCalledWith(
            expect.objectContaining({ archivePath: '/documents/archive.tar.bz2', format: 'tar.bz2' }),
            '/documents/staging',
            expect.objectContaining({ showNotificationsEnabled: false, signal: request.signal }),
        );
    });

    test('rejects a paused extraction', async () => {
        extractArchive.mockResolvedValue({ success: false, paused: true, lastEntryIndex: 2 });

        await expect(runtime.extractArchive(request)).rejects.toThrow('paused at entry 2');
    });
});
