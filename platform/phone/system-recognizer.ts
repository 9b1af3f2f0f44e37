import { Mutex } from 'async-mutex';
import { difference } from 'es-toolkit';
import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { DECODED_SAMPLE_RATE } from '../audio-decoder';
import type { Clock } from '../clock';
import {
    RecognitionError,
    type RecognitionErrorCode,
    type RecognitionRequest,
    type RecognitionResult,
    type SystemLanguages,
    type SystemRecognizer,
} from '../speech-recognizer';
import type { DocumentPaths } from './document-paths';
import type { OperatingSystem } from './operating-system';
import { runRecognitionSession, type SpeechModule } from './recognition-session';
import { UtteranceCollector } from './utterance-collector';

/** The limit of iOS for contextualStrings. */
const MAX_HINT_COUNT = 100;
const NO_SPEECH_ERRORS = ['no-speech', 'speech-timeout'];

const ERROR_CODES: Record<string, RecognitionErrorCode | undefined> = {
    'language-not-supported': 'language-unavailable',
    'service-not-allowed': 'language-unavailable',
    'not-allowed': 'permission-denied',
    busy: 'busy',
    'too-many-requests': 'busy',
    // With on-device recognition, these two mean that the connection to the local service failed.
    client: 'busy',
    network: 'busy',
    // Without an aborted signal, this is a late event from the previous session.
    aborted: 'busy',
};

interface Dependencies {
    speech: SpeechModule;
    paths: DocumentPaths;
    clock: Clock;
    operatingSystem: OperatingSystem;
}

export class PhoneSystemRecognizer implements SystemRecognizer {
    readonly maxWindowMs = 30_000;
    readonly canRunDuringCapture: boolean;
    private readonly mutex = new Mutex();

    constructor(private readonly dependencies: Dependencies) {
        this.canRunDuringCapture = dependencies.operatingSystem === 'ios';
    }

    async listLanguages(): Promise<SystemLanguages> {
        const { speech, operatingSystem } = this.dependencies;
        // On iOS, installedLocales is accurate only with the expo-speech-recognition patch, and no API installs a language.
        const { locales, installedLocales } = await speech.getSupportedLocales({});
        return { installed: installedLocales, installable: operatingSystem === 'android' ? difference(locales, installedLocales) : [] };
    }

    async installLanguagePack(language: string): Promise<void> {
        await this.dependencies.speech.androidTriggerOfflineModelDownload({ locale: language });
    }

    recognizeFile(request: RecognitionRequest): Promise<RecognitionResult> {
        const { speech, clock, operatingSystem } = this.dependencies;
        const { signal, durationMs } = request;
        return this.mutex.runExclusive(async () => {
            if (signal.aborted) throw new RecognitionError('aborted', 'signal was aborted before recognition started');
            const collector = new UtteranceCollector(operatingSystem, durationMs);
            const options = this.createOptions(request);
            const errorEvent = await runRecognitionSession(speech, clock, {
                options,
                signal,
                onResult: event => collector.addEvent(event),
            });
            if (signal.aborted) throw new RecognitionError('aborted', 'signal was aborted during recognition', collector.getResult());
            if (!errorEvent || NO_SPEECH_ERRORS.includes(errorEvent.error)) return collector.getResult();
            throw new RecognitionError(ERROR_CODES[errorEvent.error] ?? 'failed', errorEvent.message, collector.getResult());
        });
    }

    private createOptions({ wavPath, language, hints }: RecognitionRequest): ExpoSpeechRecognitionOptions {
        return {
            requiresOnDeviceRecognition: true,
            audioSource: { uri: this.dependencies.paths.getUri(wavPath), sampleRate: DECODED_SAMPLE_RATE, audioChannels: 1 },
            lang: language,
            contextualStrings: hints.slice(0, MAX_HINT_COUNT),
            addsPunctuation: true,
            continuous: true,
            // Before iOS 18, an utterance that precedes a pause arrives only as an interim result.
            interimResults: true,
            maxAlternatives: 1,
            // Masking would alter quotations.
            androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
        };
    }
}
