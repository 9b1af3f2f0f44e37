import { convertTokensToWords } from './token-words';

test('joins subword tokens and punctuation into words', () => {
    const result = { tokens: [' Hel', 'lo', ',', '\u2581world'], timestamps: [0.08, 0.24, 0.4, 0.8], durations: [0.16, 0.16, 0.08, 0.32] };

    expect(convertTokensToWords(result, 2000)).toEqual([
        { text: 'Hello,', startMs: 80, endMs: 480 },
        { text: 'world', startMs: 800, endMs: 1120 },
    ]);
});

test('splits character tokens at space tokens', () => {
    const result = { tokens: ['h', 'i', ' ', 'y', 'o'], timestamps: [0.1, 0.2, 0.3, 0.4, 0.5], durations: [] };

    expect(convertTokensToWords(result, 1000).map(word => word.text)).toEqual(['hi', 'yo']);
});

test('does not extend a word without durations across a pause', () => {
    const [firstWord] = convertTokensToWords({ tokens: [' yes', ' no'], timestamps: [0, 3], durations: [] }, 4000);

    expect(firstWord.endMs).toBe(200);
});

test('limits word times to the audio duration', () => {
    const [word] = convertTokensToWords({ tokens: [' end'], timestamps: [0.96], durations: [0.32] }, 1000);

    expect(word.endMs).toBe(1000);
});

test('returns no words for tokens without timestamps', () => {
    expect(convertTokensToWords({ tokens: [' Hello'], timestamps: [], durations: [] }, 1000)).toEqual([]);
});
