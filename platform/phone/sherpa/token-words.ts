import type { SttRecognitionResult } from 'react-native-sherpa-onnx/stt';
import type { RecognizedWord } from '~/platform/speech-recognizer';

/** CTC models report no durations. Without this limit a word would extend across the following pause. */
const DEFAULT_TOKEN_DURATION_MS = 200;
/** sherpa-onnx replaces the SentencePiece marker U+2581 with a space. Omnilingual emits the space as a separate token. */
const WORD_START = /^[\s\u2581]+/;

type TimedTokens = Pick<SttRecognitionResult, 'tokens' | 'timestamps' | 'durations'>;

/** Joins subword tokens, whose times are in seconds, into words. Returns no words when the model reports no times. */
export function convertTokensToWords({ tokens, timestamps, durations }: TimedTokens, audioDurationMs: number): RecognizedWord[] {
    if (timestamps.length !== tokens.length) return [];
    const startTimesMs = timestamps.map(seconds => Math.min(Math.round(seconds * 1000), audioDurationMs));
    const words: RecognizedWord[] = [];
    let currentWord: RecognizedWord | null = null;

    for (const [index, token] of tokens.entries()) {
        const text = token.replace(WORD_START, '');
        if (WORD_START.test(token)) currentWord = null;
        if (text === '') continue;

        const startMs = startTimesMs[index];
        const durationMs = durations[index] ? Math.round(durations[index] * 1000) : DEFAULT_TOKEN_DURATION_MS;
        const endMs = Math.min(startMs + durationMs, startTimesMs[index + 1] ?? audioDurationMs);
        if (currentWord) {
            currentWord.text += text;
            currentWord.endMs = endMs;
        } else {
            currentWord = { text, startMs, endMs };
            words.push(currentWord);
        }
    }
    return words;
}
