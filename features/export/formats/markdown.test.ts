import { array, assert, constantFrom, property } from 'fast-check';
import MarkdownIt from 'markdown-it';
import { addAnnotatedRecording } from '~/dev/testing/annotated-recording';
import { createTestApp } from '~/dev/testing/create-test-app';
import { formatParagraphs, renderMarkdown } from './markdown';

const parser = new MarkdownIt({ html: true });
const SYNTAX_FRAGMENTS = [...'\\`*_[]()<>#|~!-+=:. \n\t', '    ', '```', '---', '1.', '2)', '&amp;', '<b>', 'word', '[a](b)', '[a]: b'];

function removeWhitespace(text) {
    return text.replace(/\s/g, '');
}

test('includes the summary, action items, note, bookmarks and transcript', async () => {
    const app = await createTestApp();
    const recording = await addAnnotatedRecording(app);

    expect((await renderMarkdown(app, recording)).split('\n\n')).toEqual([
        '# Ferry interview',
        `${app.getFormatters().formatDateTime(recording.createdAt)} · 00:08`,
        '## Summary',
        'The channel is too shallow.',
        '## Action items',
        '- [ ] Request the survey\n- [x] Call the pilot',
        '## Note',
        'Call the harbor office',
        '## Marks',
        '- **00:06** · Key quote · “We touched bottom”',
        '## Transcript',
        '**[00:00] Ana:** Joan speaking',
        '**[00:05] Speaker 2:** We touched bottom\n',
    ]);
});

test('omits empty sections', async () => {
    const app = await createTestApp();
    const markdown = await renderMarkdown(app, await app.addRecording({ segments: ['Hello'] }));

    expect(markdown.match(/^## .*/gm)).toEqual(['## Transcript']);
});

test('renders markup in the title, speaker, comment, note and segment as text', async () => {
    const app = await createTestApp();
    const text = '<i>*a*</i> [b](c) #';
    const recording = await app.addRecording({
        title: text,
        note: text,
        speakerNames: { S1: text },
        segments: [text],
        bookmarks: [{ offsetMs: 60_000, comment: text }],
    });
    const html = parser.render(await renderMarkdown(app, recording));

    expect(html.split(parser.utils.escapeHtml(text))).toHaveLength(6);
});

test('renders any multiline text as plain paragraphs', () => {
    assert(
        property(array(constantFrom(...SYNTAX_FRAGMENTS), { maxLength: 30 }), fragments => {
            const text = fragments.join('');
            const html = parser.render(formatParagraphs(text).join('\n\n'));

            expect(removeWhitespace(html.replace(/<\/?p>|<br>/g, ''))).toBe(removeWhitespace(parser.utils.escapeHtml(text)));
        }),
        { numRuns: 1000 },
    );
});
