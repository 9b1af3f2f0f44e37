import type { Segment } from '~/data/tables/segments';
import type { RecognizedWord } from '~/platform/speech-recognizer';

/** Joins at least one word with spaces. */
export function buildSegmentContent(words: RecognizedWord[]): Pick<Segment, 'text' | 'startMs' | 'endMs' | 'words'> {
    let nextIndex = 0;
    return {
        text: words.map(word => word.text).join(' '),
        startMs: words[0].startMs,
        endMs: words[words.length - 1].endMs,
        words: words.map(({ text, startMs, endMs }) => {
            const startIndex = nextIndex;
            nextIndex += text.length + 1;
            return { startIndex, endIndex: startIndex + text.length, startMs, endMs };
        }),
    };
}
