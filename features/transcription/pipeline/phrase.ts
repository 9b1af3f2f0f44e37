import { clamp } from 'es-toolkit';
import { SEGMENT_PAUSE_MS, type WindowBounds } from '~/audio/window-planner';
import type { Segment, WordTiming } from '~/data/tables/segments';
import { listSpokenTokens } from '~/features/corrections/tokens';
import type { RecognitionResult, RecognizedWord } from '~/platform/speech-recognizer';
import { shiftRange } from '~/utils/text-range';

/** Recognized speech without a pause of SEGMENT_PAUSE_MS. Times are on the recording's timeline. */
export type Phrase = Pick<Segment, 'text' | 'words' | 'startMs' | 'endMs'>;

/** The text can have tokens that no word has, such as "25" for "twenty five". A match farther ahead is another occurrence. */
const MAX_SKIPPED_TOKEN_COUNT = 4;
const TIME_TOLERANCE_MS = 500;
/** The pause detector responds to vowels, so a word can start this long before speechStartMs. */
export const LEADING_CONSONANT_MS = 200;
/** Whisper describes a sound with a short label such as [Music], (door closes) or *Klopfen*. */
const SOUND_LABEL = /[[(（*][^\])）*]{1,24}[\])）*]/g;

/** Partial results report 0 for every time, and an engine can use an origin other than the start of the file. */
function hasPlausibleTimes(words: RecognizedWord[], durationMs: number): boolean {
    return (
        words.some(word => word.endMs > 0) &&
        words.every((word, index) => word.startMs >= (words[index - 1]?.startMs ?? 0) && word.startMs <= durationMs + TIME_TOLERANCE_MS)
    );
}

/** Locates each word in the text, which can differ from the words in case and punctuation. A word that is not found has no timing. */
function alignWords({ text, words }: RecognitionResult, window: WindowBounds): WordTiming[] {
    if (!hasPlausibleTimes(words, window.endMs - window.startMs)) return [];
    const minStartMs = Math.max(window.startMs, window.speechStartMs - LEADING_CONSONANT_MS);
    const toRecordingMs = (timeMs: number): number => clamp(Math.round(window.startMs + timeMs), minStartMs, window.speechEndMs);
    const remainingTokens = listSpokenTokens(text);
    return words.flatMap(word => {
        const keys = listSpokenTokens(word.text).map(token => token.key);
        const matchIndex = remainingTokens
            .slice(0, MAX_SKIPPED_TOKEN_COUNT + 1)
            .findIndex((_token, index) => keys.every((key, offset) => remainingTokens[index + offset]?.key === key));
        if (keys.length === 0 || matchIndex === -1) return [];
        const consumedTokens = remainingTokens.splice(0, matchIndex + keys.length);
        return {
            startIndex: consumedTokens[matchIndex].startIndex,
            endIndex: consumedTokens[consumedTokens.length - 1].endIndex,
            startMs: toRecordingMs(word.startMs),
            endMs: toRecordingMs(Math.max(word.startMs, word.endMs)),
        };
    });
}

function getPrecedingSeparator({ text, words }: Phrase, wordIndex: number): string {
    return text.slice(words[wordIndex - 1].endIndex, words[wordIndex].startIndex);
}

/** Returns the character index of a split before wordIndex. Punctuation after the last space, such as ¿, stays with that word. */
export function getSplitIndexBeforeWord(phrase: Phrase, wordIndex: number): number {
    const openingPunctuation = /\s(\S*)$/.exec(getPrecedingSeparator(phrase, wordIndex))?.[1] ?? '';
    return phrase.words[wordIndex].startIndex - openingPunctuation.length;
}

/** A gap between two timed words is not a pause when a word without a time lies between them. */
function isAfterPause(phrase: Phrase, wordIndex: number): boolean {
    const gapMs = phrase.words[wordIndex].startMs - phrase.words[wordIndex - 1].endMs;
    return gapMs >= SEGMENT_PAUSE_MS && listSpokenTokens(getPrecedingSeparator(phrase, wordIndex)).length === 0;
}

/** Splits at pauses that noise hid from the pause detector. */
function splitAtPauses(phrase: Phrase): Phrase[] {
    const { text, words } = phrase;
    const wordIndex = words.findIndex((_word, index) => index > 0 && isAfterPause(phrase, index));
    if (wordIndex === -1) return [phrase];

    const splitIndex = getSplitIndexBeforeWord(phrase, wordIndex);
    const laterWords = words.slice(wordIndex).map(word => shiftRange(word, -splitIndex));
    return [
        { ...phrase, text: text.slice(0, splitIndex).trimEnd(), words: words.slice(0, wordIndex), endMs: words[wordIndex - 1].endMs },
        ...splitAtPauses({ ...phrase, text: text.slice(splitIndex), words: laterWords, startMs: laterWords[0].startMs }),
    ];
}

/** Word times exclude noise at the edges of the window, but they are the bounds only when the first and last word have one. */
function getPhraseTimes(text: string, words: WordTiming[], window: WindowBounds): Pick<Phrase, 'startMs' | 'endMs'> {
    const tokens = listSpokenTokens(text);
    return {
        startMs: words.find(word => word.startIndex === tokens[0].startIndex)?.startMs ?? window.speechStartMs,
        endMs: words.find(word => word.endIndex === tokens[tokens.length - 1].endIndex)?.endMs ?? window.speechEndMs,
    };
}

/** Returns no phrase for a result that has only punctuation and sound labels. */
export function createPhrases(result: RecognitionResult, window: WindowBounds): Phrase[] {
    const text = result.text.replace(/[ \t\r\n]+/g, ' ').trim();
    if (listSpokenTokens(text.replace(SOUND_LABEL, '')).length === 0) return [];
    const words = alignWords({ text, words: result.words }, window);
    return splitAtPauses({ text, words, ...getPhraseTimes(text, words, window) });
}
