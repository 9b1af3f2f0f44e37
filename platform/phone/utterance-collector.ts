import type { ExpoSpeechRecognitionResult, ExpoSpeechRecognitionResultEvent } from 'expo-speech-recognition';
import { getPhraseSeparator } from '~/utils/unspaced-scripts';
import type { RecognitionResult, RecognizedWord } from '../speech-recognizer';
import type { OperatingSystem } from './operating-system';

/** Android reports only start times. The library ends each word at the next start, across any pause, and the last word at its own. */
const MAX_ANDROID_WORD_MS = 800;
const SAME_START_TOLERANCE_MS = 100;

function joinTexts(texts: string[]): string {
    return texts.reduce((joinedText, text) => joinedText + getPhraseSeparator(joinedText, text) + text, '').trim();
}

function normalizeText(text: string): string {
    return text.toLowerCase().replace(/[\s.,?!。、，？！]/g, '');
}

function haveSameFirstWord({ words: [firstWord] }: RecognitionResult, { words: [secondWord] }: RecognitionResult): boolean {
    if (!firstWord || !secondWord) return false;
    const haveSameStart = Math.abs(firstWord.startMs - secondWord.startMs) <= SAME_START_TOLERANCE_MS;
    return haveSameStart && normalizeText(firstWord.text) === normalizeText(secondWord.text);
}

/** Assembles the result events of one recognition session. Both systems restart the transcript after a pause. */
export class UtteranceCollector {
    private readonly utterances: RecognitionResult[] = [];
    private interimText = '';

    constructor(
        private readonly operatingSystem: OperatingSystem,
        private readonly durationMs: number,
    ) {}

    addEvent({ isFinal, results: [result] }: ExpoSpeechRecognitionResultEvent): void {
        const text = result?.transcript.trim();
        if (!text) return;
        // Before iOS 18, an utterance that ends at a pause is not marked final, but unlike an interim result it has confidence values.
        const isComplete = isFinal || (this.operatingSystem === 'ios' && result.confidence > 0);
        this.interimText = isComplete ? '' : text;
        if (isComplete) this.addUtterance({ text, words: this.convertWords(result) });
    }

    /** Includes the interim text of an utterance that never completed. Word times are reported only when they cover all of the text. */
    getResult(): RecognitionResult {
        const text = joinTexts(this.utterances.map(utterance => utterance.text));
        if (this.interimText) {
            const isCumulative = this.operatingSystem === 'ios' && normalizeText(this.interimText).startsWith(normalizeText(text));
            return { text: isCumulative ? this.interimText : joinTexts([text, this.interimText]), words: [] };
        }
        const words = this.utterances.flatMap(utterance => utterance.words);
        const isFullyTimed = this.utterances.every(utterance => utterance.words.length > 0);
        const isOrdered = words.every((word, index) => word.startMs < (words[index + 1]?.startMs ?? this.durationMs));
        return { text, words: isFullyTimed && isOrdered ? words : [] };
    }

    private addUtterance(utterance: RecognitionResult): void {
        // An iOS result can repeat earlier utterances, and then supersedes them.
        const repeatedIndex = this.utterances.findIndex(earlierUtterance => haveSameFirstWord(earlierUtterance, utterance));
        if (this.operatingSystem === 'ios' && repeatedIndex >= 0) this.utterances.splice(repeatedIndex);
        this.utterances.push(utterance);
    }

    private convertWords({ segments }: ExpoSpeechRecognitionResult): RecognizedWord[] {
        return segments.map(({ segment, startTimeMillis, endTimeMillis }, index) => {
            const reportedEndMs = this.operatingSystem === 'ios' ? endTimeMillis : startTimeMillis + MAX_ANDROID_WORD_MS;
            const nextStartMs = segments[index + 1]?.startTimeMillis ?? this.durationMs;
            return { text: segment.trim(), startMs: Math.round(startTimeMillis), endMs: Math.round(Math.min(reportedEndMs, nextStartMs)) };
        });
    }
}
