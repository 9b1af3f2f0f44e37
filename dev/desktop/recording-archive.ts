import { existsSync, readdirSync, renameSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { RecordingMetadata, ResultContent } from '~/protocol/messages';
import { formatMinutesAndSeconds } from '~/utils/time-format';
import { computeFileSha256, readJsonFile, syncDirectory, writeJsonFile } from './durable-files';

const RECORDING_FILE_NAME = 'recording.json';

/** Both parts are safe as directory names: phoneId is a digest, and the message schema requires recordingId to be a UUID. */
export interface RecordingKey {
    phoneId: string;
    recordingId: string;
}

export interface ArchivedRecording extends RecordingKey {
    format: string;
    totalBytes: number;
    sha256: string;
    revision: number;
    metadata: RecordingMetadata;
    /** The outbox: a result is sent until the phone acknowledges its revision. */
    result?: { revision: number; content: ResultContent; isAcknowledged: boolean };
}

export function formatTranscriptLines({ segments }: RecordingMetadata): string[] {
    return segments.map(
        segment =>
            `[${formatMinutesAndSeconds(segment.startMs ?? 0)}] ${segment.speaker ?? segment.speakerKey ?? 'Speaker'}: ${segment.text}`,
    );
}

/** Stores each recording in recordings/PHONE_ID/RECORDING_ID as audio.FORMAT, transcript.txt and recording.json. */
export class RecordingArchive {
    private readonly rootDirectory: string;
    private readonly recordingsByDirectory = new Map<string, ArchivedRecording>();

    constructor(dataDirectory: string) {
        this.rootDirectory = join(dataDirectory, 'recordings');
        const paths = existsSync(this.rootDirectory) ? readdirSync(this.rootDirectory, { recursive: true, encoding: 'utf8' }) : [];
        for (const path of paths.filter(path => basename(path) === RECORDING_FILE_NAME)) {
            const recording = readJsonFile<ArchivedRecording>(join(this.rootDirectory, path));
            if (recording) this.recordingsByDirectory.set(this.getDirectory(recording), recording);
        }
    }

    listRecordings(): ArchivedRecording[] {
        return [...this.recordingsByDirectory.values()];
    }

    findRecording(key: RecordingKey): ArchivedRecording | undefined {
        return this.recordingsByDirectory.get(this.getDirectory(key));
    }

    getDirectory({ phoneId, recordingId }: RecordingKey): string {
        return join(this.rootDirectory, phoneId, recordingId);
    }

    getAudioPath(recording: ArchivedRecording): string {
        return join(this.getDirectory(recording), `audio.${recording.format}`);
    }

    /** Hashes the file on disk. Resolves to null when the recording or its audio is missing. */
    async computeAudioSha256(key: RecordingKey): Promise<string | null> {
        const recording = this.findRecording(key);
        return recording ? computeFileSha256(this.getAudioPath(recording)) : null;
    }

    /** Moves the file at sourcePath into the archive, replacing an earlier copy but keeping its result and any newer metadata. */
    addRecording(recording: ArchivedRecording, sourcePath: string): void {
        const previous = this.findRecording(recording);
        const { revision, metadata } = previous && previous.revision > recording.revision ? previous : recording;
        this.saveRecording({ ...recording, revision, metadata, result: previous?.result });
        renameSync(sourcePath, this.getAudioPath(recording));
        syncDirectory(this.getDirectory(recording));
    }

    /** Ignores an unknown recording and a revision below the stored one. */
    updateMetadata(key: RecordingKey, revision: number, metadata: RecordingMetadata): void {
        const recording = this.findRecording(key);
        if (recording && revision >= recording.revision) this.saveRecording({ ...recording, revision, metadata });
    }

    /** Stores content as the recording's next result revision. */
    saveResult(recording: ArchivedRecording, content: ResultContent): void {
        this.saveRecording({ ...recording, result: { revision: (recording.result?.revision ?? 0) + 1, content, isAcknowledged: false } });
    }

    acknowledgeResult(key: RecordingKey, revision: number): void {
        const recording = this.findRecording(key);
        if (recording?.result?.revision === revision)
            this.saveRecording({ ...recording, result: { ...recording.result, isAcknowledged: true } });
    }

    private saveRecording(recording: ArchivedRecording): void {
        const directory = this.getDirectory(recording);
        writeJsonFile(join(directory, RECORDING_FILE_NAME), recording);
        // The text is derived from the JSON file, so it needs no fsync of its own.
        const lines = [recording.metadata.title, ...formatTranscriptLines(recording.metadata), ''];
        writeFileSync(join(directory, 'transcript.txt'), lines.join('\n'), { mode: 0o600 });
        this.recordingsByDirectory.set(directory, recording);
    }
}
