import type { Bookmark } from '~/data/tables/bookmarks';
import type { Recording } from '~/data/tables/recordings';
import type { Segment } from '~/data/tables/segments';
import type { DesktopResult } from '~/data/tables/sync';
import type { CoreServices } from '~/features/core-services';
import { getSpokenExcerpt } from '~/features/recording-detail/transcript/excerpts';
import { selectBookmarks } from '~/store/bookmarks-slice';
import { selectDesktopResults } from '~/store/desktop-results-slice';
import { formatMinutesAndSeconds, formatTimecode } from '~/utils/time-format';
import { splitLines, toSingleLine } from './plain-text';

/** Includes the tables, strikethrough and math of common dialects. */
const INLINE_SYNTAX = /[\\`*_[\]<>&#|~$]/g;
const BULLET_OR_UNDERLINE = /^[-+=]/;
const LIST_NUMBER = /^(\d+)([.)])/;

function escapeLine(text: string): string {
    return toSingleLine(text).replace(INLINE_SYNTAX, '\\$&').replace(BULLET_OR_UNDERLINE, '\\$&').replace(LIST_NUMBER, '$1\\$2');
}

/** Returns the paragraphs of text, escaped and with their line breaks. */
export function formatParagraphs(text: string): string[] {
    const escapedText = splitLines(text).map(escapeLine).join('\n').trim();
    return escapedText === '' ? [] : escapedText.split(/\n{2,}/).map(paragraph => paragraph.replaceAll('\n', '  \n'));
}

function formatList(items: string[]): string[] {
    return items.length === 0 ? [] : [items.map(item => `- ${item}`).join('\n')];
}

function formatSection(heading: string, blocks: string[]): string[] {
    return blocks.length === 0 ? [] : [`## ${heading}`, ...blocks];
}

function formatActionItems({ actionItems, completedActionItems }: DesktopResult): string[] {
    return actionItems.map(item => `[${completedActionItems.includes(item) ? 'x' : ' '}] ${escapeLine(item)}`);
}

function formatBookmark({ offsetMs, comment }: Bookmark, segments: Segment[]): string {
    const excerpt = getSpokenExcerpt(segments, offsetMs);
    const parts = [`**${formatMinutesAndSeconds(offsetMs)}**`, escapeLine(comment), excerpt && `“${escapeLine(excerpt)}”`];
    return parts.filter(part => part !== '').join(' · ');
}

/** Omits the sections that would be empty. */
export async function renderMarkdown({ store, transcripts, i18n, getFormatters }: CoreServices, recording: Recording): Promise<string> {
    const { formatDateTime, formatSpeakerName } = getFormatters();
    const segments = await transcripts.readSegments(recording.id);
    const results = selectDesktopResults(store.getState(), recording.id);
    const summaryBlocks = results.flatMap(result => formatParagraphs(result.summary));
    const bookmarkItems = selectBookmarks(store.getState(), recording.id).map(bookmark => formatBookmark(bookmark, segments));
    const segmentBlocks = segments.map(({ startMs, speakerKey, text }) => {
        const speakerName = escapeLine(formatSpeakerName(speakerKey, recording.speakerNames));
        return `**[${formatMinutesAndSeconds(startMs)}] ${speakerName}:** ${escapeLine(text)}`;
    });
    const blocks = [
        `# ${escapeLine(recording.title)}`,
        escapeLine(`${formatDateTime(recording.createdAt)} · ${formatTimecode(recording.durationMs)}`),
        ...formatSection(i18n.t('desktopResults.summary'), summaryBlocks),
        ...formatSection(i18n.t('desktopResults.actionItems'), formatList(results.flatMap(formatActionItems))),
        ...formatSection(i18n.t('detail.note'), formatParagraphs(recording.note)),
        ...formatSection(i18n.t('marks.title'), formatList(bookmarkItems)),
        ...formatSection(i18n.t('export.transcript'), segmentBlocks),
    ];
    return `${blocks.join('\n\n')}\n`;
}
