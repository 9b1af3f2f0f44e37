import { bytesToHex } from '@noble/ciphers/utils.js';
import { compact, sumBy } from 'es-toolkit';
import * as v from 'valibot';
import type { Collection } from '~/data/tables/collections';
import type { Correction } from '~/data/tables/corrections';
import type { Recording } from '~/data/tables/recordings';
import type { Segment } from '~/data/tables/segments';
import { selectBookmarks } from '~/store/bookmarks-slice';
import { selectAllCollections } from '~/store/collections-slice';
import { selectAllCorrections } from '~/store/corrections-slice';
import { selectDesktopResults } from '~/store/desktop-results-slice';
import { selectLibraryRecordings, selectRecording } from '~/store/recordings-slice';
import type { RootState } from '~/store/store';
import { selectTranscriptionJob } from '~/store/transcription-jobs-slice';
import { getAudioExtension } from '~/utils/audio-formats';
import { mapWithProgress, type ReportProgress } from '~/utils/cancellable-task';
import { requireFreeBytes } from '~/utils/free-space';
import type { ZipWriter } from '~/utils/zip/zip-writer';
import type { CoreServices } from '../core-services';
import { getLocalAudioBytes, listAudioFiles } from '../export/audio-export';
import { describeZipFile, type ExportFile } from '../export/export-file';
import { BaseNameAllocator } from '../export/file-names';
import { formatPlainText } from '../export/formats/plain-text';
import {
    detailsSchema,
    FORMAT_NAME,
    FORMAT_VERSION,
    MANIFEST_NAME,
    manifestSchema,
    MAX_JSON_BYTES,
    type ManifestItem,
    type RecordingDetails,
} from './backup-format';

const FILE_NAME_PREFIX = 'Keepsaid backup';

/** An unfinished transcription continues after a restore, and a failed one waits for the user. */
const ARCHIVED_TRANSCRIPT_STATES = { none: 'none', failed: 'none', queued: 'queued', running: 'queued', done: 'done' } as const;

type TranscriptFields = Pick<RecordingDetails['recording'], 'transcriptState' | 'transcriptProgress'>;

interface BackupContent {
    recordings: Recording[];
    collections: Collection[];
    corrections: Correction[];
}

export function selectLibraryContent(state: RootState): BackupContent {
    return {
        recordings: selectLibraryRecordings(state),
        collections: selectAllCollections(state),
        corrections: selectAllCorrections(state),
    };
}

/** Omits the vocabulary and other collections, which can name people from recordings outside the selection. */
export function selectSelectionContent(state: RootState, recordings: Recording[]): BackupContent {
    const collectionIds = new Set(recordings.map(recording => recording.collectionId));
    return { recordings, collections: selectAllCollections(state).filter(({ id }) => collectionIds.has(id)), corrections: [] };
}

/** During a retranscription the backup holds the previous transcript, so it takes the state of that one. */
function getTranscriptFields(state: RootState, { id, transcriptState, transcriptProgress }: Recording): TranscriptFields {
    const job = selectTranscriptionJob(state, id);
    if (!job?.isRetranscription) return { transcriptState: ARCHIVED_TRANSCRIPT_STATES[transcriptState], transcriptProgress };
    return { transcriptState: job.stateAfterCancel, transcriptProgress: job.stateAfterCancel === 'done' ? 100 : 0 };
}

/** Parsing drops the fields that are not archived, and fails now for anything that a restore would refuse. */
function buildDetails(state: RootState, recording: Recording, segments: Segment[]): RecordingDetails {
    return v.parse(detailsSchema, {
        recording: { ...recording, ...getTranscriptFields(state, recording) },
        segments,
        bookmarks: selectBookmarks(state, recording.id),
        desktopResults: selectDesktopResults(state, recording.id),
    } satisfies RecordingDetails);
}

function encodeJson(value: unknown): Uint8Array {
    const bytes = new TextEncoder().encode(JSON.stringify(value));
    if (bytes.length > MAX_JSON_BYTES) throw new RangeError(`JSON length ${bytes.length} exceeds MAX_JSON_BYTES ${MAX_JSON_BYTES}`);
    return bytes;
}

class BackupWriter {
    private readonly baseNames = new BaseNameAllocator();

    constructor(
        private readonly core: CoreServices,
        private readonly zip: ZipWriter,
    ) {}

    async addContent({ recordings, collections, corrections }: BackupContent, reportProgress: ReportProgress): Promise<void> {
        const { files, clock } = this.core.platform;
        await requireFreeBytes(files, sumBy(recordings, getLocalAudioBytes));
        const items = await mapWithProgress(
            recordings,
            { getByteCount: getLocalAudioBytes, reportProgress },
            ({ id }, reportItemProgress) => this.addRecording(id, reportItemProgress),
        );
        const header = { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt: clock.getEpochMs() };
        await this.zip.addBytes(
            MANIFEST_NAME,
            encodeJson(v.parse(manifestSchema, { ...header, recordings: compact(items), collections, corrections })),
        );
    }

    /** Reads the current row, because a recording can change during a long backup. Resolves to null when it is deleted. */
    private async addRecording(recordingId: string, reportProgress: ReportProgress): Promise<ManifestItem | null> {
        const { store, transcripts, platform, getFormatters } = this.core;
        const recording = selectRecording(store.getState(), recordingId);
        if (!recording) return null;
        const basePath = `recordings/${this.baseNames.allocateName(recording.title)}`;
        const segments = await transcripts.readSegments(recording.id);
        await this.zip.addBytes(`${basePath}.txt`, new TextEncoder().encode(formatPlainText(recording, segments, getFormatters())));

        const detailsBytes = encodeJson(buildDetails(store.getState(), recording, segments));
        const detailsEntry = await this.zip.addBytes(`${basePath}.json`, detailsBytes);
        return {
            details: { ...detailsEntry, sha256: bytesToHex(platform.crypto.computeSha256(detailsBytes)) },
            audio: await this.addAudio(recording, basePath, reportProgress),
        };
    }

    private async addAudio(recording: Recording, basePath: string, reportProgress: ReportProgress): Promise<ManifestItem['audio']> {
        const { files } = this.core.platform;
        const [file] = await listAudioFiles(files, [recording]);
        if (!file) return null;
        const extension = getAudioExtension(file.path);
        const entry = await this.zip.addFile(`${basePath}.${extension}`, file, reportProgress);
        // With the cached audioSha256, one file that has been damaged since would make the whole backup invalid.
        return { ...entry, sha256: await files.computeSha256(file.path), extension };
    }
}

export function describeBackup(core: CoreServices, content: BackupContent): ExportFile {
    return describeZipFile(core.platform, FILE_NAME_PREFIX, (zip, reportProgress) =>
        new BackupWriter(core, zip).addContent(content, reportProgress),
    );
}
