import { findRepetitionLoop, removeRepetitionLoops } from './repetition-loop';

test.each(['No, no, no.', 'No, no, no, no, no, that is wrong.', 'I do not know, I do not know, I do not know.', '对对对对'])(
    'finds no loop in "%s"',
    text => {
        expect(findRepetitionLoop(text)).toBeNull();
    },
);

test.each([
    [`So ${'thank you. '.repeat(20)}Goodbye.`, 'So thank you. thank you. thank you. Goodbye.'],
    [`${'谢谢大家'.repeat(10)}。`, '谢谢大家谢谢大家谢谢大家。'],
])('shortens a loop to three repetitions (%#)', (text, expectedText) => {
    expect(removeRepetitionLoops(text)).toBe(expectedText);
});
