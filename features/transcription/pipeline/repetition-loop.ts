import { listSpokenTokens } from '~/features/corrections/tokens';
import type { TextRange } from '~/utils/text-range';

/** People say "no, no, no", and rarely repeat anything more often or for longer. */
const MAX_SPOKEN_REPEAT_COUNT = 3;
const MIN_LOOP_TOKEN_COUNT = 12;
const MAX_PHRASE_TOKEN_COUNT = 20;

/** Returns the range of the repetitions after the third, when text repeats a phrase as a decoder in a loop does. Otherwise null. */
export function findRepetitionLoop(text: string): TextRange | null {
    const tokens = listSpokenTokens(text);
    for (let period = 1; period <= MAX_PHRASE_TOKEN_COUNT; period++) {
        const minTokenCount = Math.max(MIN_LOOP_TOKEN_COUNT, period * (MAX_SPOKEN_REPEAT_COUNT + 1));
        for (let startIndex = 0; startIndex + minTokenCount <= tokens.length; startIndex++) {
            let endIndex = startIndex + period;
            while (tokens[endIndex]?.key === tokens[endIndex - period].key) endIndex++;
            if (endIndex - startIndex < minTokenCount) continue;
            const lastKeptToken = tokens[startIndex + period * MAX_SPOKEN_REPEAT_COUNT - 1];
            return { startIndex: lastKeptToken.endIndex, endIndex: tokens[endIndex - 1].endIndex };
        }
    }
    return null;
}

export function removeRepetitionLoops(text: string): string {
    const loop = findRepetitionLoop(text);
    return loop ? removeRepetitionLoops(text.slice(0, loop.startIndex) + text.slice(loop.endIndex)) : text;
}
