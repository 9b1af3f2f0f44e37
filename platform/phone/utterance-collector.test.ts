import { UtteranceCollector } from './utterance-collector';

/** Each word lasts 300 ms and starts 400 ms after the previous one. */
function createTimedEvent(transcript, startMs, isFinal = true) {
    const segments = transcript
        .trim()
        .split(' ')
        .map((segment, index) => {
            const startTimeMillis = startMs + index * 400;
            return { segment, startTimeMillis, endTimeMillis: startTimeMillis + 300 };
        });
    return { isFinal, results: [{ transcript, confidence: 0.9, segments }] };
}

function createUntimedEvent(transcript, isFinal = false) {
    return { isFinal, results: [{ transcript, confidence: 0, segments: [] }] };
}

function collectEvents(operatingSystem, events) {
    const collector = new UtteranceCollector(operatingSystem, 10_000);
    events.forEach(event => collector.addEvent(event));
    return collector.getResult();
}

describe('iOS', () => {
    test('joins the final results that iOS 18 sends at each pause', () => {
        const events = [createTimedEvent('Hello.', 200), createTimedEvent(' Welcome.', 3000), { isFinal: true, results: [] }];
        expect(collectEvents('ios', events)).toEqual({
            text: 'Hello. Welcome.',
            words: [
                { text: 'Hello.', startMs: 200, endMs: 500 },
                { text: 'Welcome.', startMs: 3000, endMs: 3300 },
            ],
        });
    });

    test('keeps an utterance that iOS 17 resets without marking it final', () => {
        const events = [
            createUntimedEvent('Good'),
            createTimedEvent('Good morning', 200, false),
            createUntimedEvent('Sit'),
            createTimedEvent('Sit down', 3000),
        ];
        expect(collectEvents('ios', events).text).toBe('Good morning Sit down');
    });

    test('replaces the utterances that a cumulative final result repeats', () => {
        const events = [createTimedEvent('Good morning', 200, false), createTimedEvent('Good morning, sit down', 230)];
        expect(collectEvents('ios', events).text).toBe('Good morning, sit down');
    });

    test('does not duplicate the text that a cumulative interim result repeats', () => {
        const events = [createTimedEvent('Good morning.', 200), createUntimedEvent('Good morning sit')];
        expect(collectEvents('ios', events).text).toBe('Good morning sit');
    });

    test('keeps a phrase that the speaker repeats', () => {
        expect(collectEvents('ios', [createTimedEvent('No.', 200), createTimedEvent('No.', 1400)]).text).toBe('No. No.');
    });
});

describe('Android', () => {
    const segments = [
        { segment: 'one', startTimeMillis: 100, endTimeMillis: 399 },
        { segment: 'two', startTimeMillis: 400, endTimeMillis: 9499 },
        { segment: 'three', startTimeMillis: 9500, endTimeMillis: 9500 },
    ];

    test.each([
        ['at the start of the next word', 0, 400],
        ['before a pause', 1, 1200],
        ['after its own start when it is the last', 2, 10_000],
    ])('ends a word %s', (_description, wordIndex, expectedEndMs) => {
        const { words } = collectEvents('android', [{ isFinal: true, results: [{ transcript: 'one two three', segments }] }]);
        expect(words[wordIndex].endMs).toBe(expectedEndMs);
    });

    test('returns text without words on Android 13', () => {
        const events = [createUntimedEvent('one', true), createUntimedEvent(' two', true)];
        expect(collectEvents('android', events)).toEqual({ text: 'one two', words: [] });
    });

    test('discards word times that restart in each utterance', () => {
        expect(collectEvents('android', [createTimedEvent('No.', 0), createTimedEvent('No.', 0)])).toEqual({ text: 'No. No.', words: [] });
    });

    test('keeps the interim text when the final result is empty', () => {
        const events = [createTimedEvent('one', 0), createUntimedEvent('two'), createUntimedEvent('', true)];
        expect(collectEvents('android', events).text).toBe('one two');
    });

    test('joins Chinese utterances without a space', () => {
        expect(collectEvents('android', [createUntimedEvent('你好。', true), createUntimedEvent(' 请坐', true)]).text).toBe('你好。请坐');
    });
});
