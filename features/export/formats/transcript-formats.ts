import type { Recording } from '~/data/tables/recordings';
import type { CoreServices } from '~/features/core-services';
import { renderJson } from './json';
import { renderMarkdown } from './markdown';
import { formatPlainText } from './plain-text';
import { formatSrt, formatWebVtt } from './subtitles';

export type TranscriptFormat = 'text' | 'markdown' | 'srt' | 'vtt' | 'json';

interface FormatDefinition {
    extension: string;
    mimeType: string;
    /** False for a format that has other content, such as the note. */
    requiresSegments: boolean;
    renderRecording(core: CoreServices, recording: Recording): Promise<string>;
}

function defineSegmentFormat(extension: string, mimeType: string, formatSegments: typeof formatPlainText): FormatDefinition {
    return {
        extension,
        mimeType,
        requiresSegments: true,
        renderRecording: async (core, recording) =>
            formatSegments(recording, await core.transcripts.readSegments(recording.id), core.getFormatters()),
    };
}

export const TRANSCRIPT_FORMATS: Record<TranscriptFormat, FormatDefinition> = {
    text: defineSegmentFormat('txt', 'text/plain', formatPlainText),
    srt: defineSegmentFormat('srt', 'application/x-subrip', formatSrt),
    vtt: defineSegmentFormat('vtt', 'text/vtt', formatWebVtt),
    markdown: { extension: 'md', mimeType: 'text/markdown', requiresSegments: false, renderRecording: renderMarkdown },
    json: { extension: 'json', mimeType: 'application/json', requiresSegments: false, renderRecording: renderJson },
};

export function canExportTranscripts(recordings: Recording[], format: TranscriptFormat): boolean {
    return recordings.some(recording => recording.previewText !== '' || !TRANSCRIPT_FORMATS[format].requiresSegments);
}
