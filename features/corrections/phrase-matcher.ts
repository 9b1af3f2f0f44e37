import type { TextRange } from '~/utils/text-range';
import { splitIntoTokens, type Token } from './tokens';

export interface PhraseMatch<Value> extends TextRange {
    value: Value;
}

interface TrieNode<Value> {
    children: Map<string, TrieNode<Value>>;
    value?: Value;
}

/** Pairs of characters that belong to one word: two katakana, or a Thai or Lao vowel letter and its consonant. */
const WORD_INTERNAL_PAIR = /[ァ-ヺー]{2}|[เ-ไເ-ໄ]\S|\S[ะาำະາຳ]/;

function isInsideWord(text: string, index: number): boolean {
    return WORD_INTERNAL_PAIR.test(text.charAt(index - 1) + text.charAt(index));
}

/** Returns a key that is equal for two phrases exactly when they match the same text. */
export function getPhraseKey(phrase: string): string {
    return splitIntoTokens(phrase)
        .map(token => token.key)
        .join(' ');
}

/** Finds whole words and phrases, ignoring case, at a cost that is independent of the phrase count. */
export class PhraseMatcher<Value> {
    private readonly root: TrieNode<Value> = { children: new Map() };

    /** Replaces the value of an equal phrase. */
    addPhrase(phrase: string, value: Value): void {
        let node = this.root;
        for (const { key } of splitIntoTokens(phrase)) {
            const child = node.children.get(key) ?? { children: new Map() };
            node.children.set(key, child);
            node = child;
        }
        node.value = value;
    }

    /** Returns matches that do not overlap, in order. The longest phrase wins at each position. */
    findMatches(text: string): PhraseMatch<Value>[] {
        const tokens = splitIntoTokens(text);
        const matches: PhraseMatch<Value>[] = [];
        let matchedEndIndex = 0;
        for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex++) {
            const match = tokens[tokenIndex].startIndex >= matchedEndIndex && this.findLongestMatch(text, tokens, tokenIndex);
            if (!match) continue;
            matches.push(match);
            matchedEndIndex = match.endIndex;
        }
        return matches;
    }

    private findLongestMatch(text: string, tokens: Token[], firstTokenIndex: number): PhraseMatch<Value> | null {
        const { startIndex } = tokens[firstTokenIndex];
        let match: PhraseMatch<Value> | null = null;
        let node: TrieNode<Value> | undefined = this.root;
        for (let tokenIndex = firstTokenIndex; node && tokenIndex < tokens.length; tokenIndex++) {
            const { key, endIndex } = tokens[tokenIndex];
            node = node.children.get(key);
            if (node?.value !== undefined && !isInsideWord(text, endIndex)) match = { startIndex, endIndex, value: node.value };
        }
        return match && !isInsideWord(text, startIndex) ? match : null;
    }
}
