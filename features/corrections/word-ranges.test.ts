import { findOccurrences, findWordRanges } from './word-ranges';

const sliceRanges = (text, ranges) => ranges.map(range => text.slice(range.startIndex, range.endIndex));

test.each([
    ['“Hello,” said Jon.', ['Hello', 'said', 'Jon']],
    ["It's O'Neil, don’t ask", ["It's", "O'Neil", 'don’t', 'ask']],
    ['C++, Node.js and 1,500.', ['C++', 'Node.js', 'and', '1,500']],
    ['well-known', ['well', 'known']],
    ['नमस्ते दुनिया।', ['नमस्ते', 'दुनिया']],
    ['我叫Jon，住在北京。', ['我叫', 'Jon', '住在北京']],
    ['민수는 왔다.', ['민수는', '왔다']],
    ['🙂 …', []],
])('finds the words of %s', (text, expectedWords) => {
    expect(sliceRanges(text, findWordRanges(text))).toEqual(expectedWords);
});

test('finds whole-word occurrences in any case', () => {
    const text = 'Jon met JON and Jonathan';
    expect(sliceRanges(text, findOccurrences(text, 'jon'))).toEqual(['Jon', 'JON']);
});

test('finds no occurrence of a blank phrase', () => {
    expect(findOccurrences('Jon met Ann', ' ')).toEqual([]);
});
