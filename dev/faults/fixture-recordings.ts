import { readFileSync } from 'node:fs';
import { v5 as deriveUuid } from 'uuid';
import { encodeWav } from '~/audio/wav';
import { SAMPLES, type SampleAudio, type SampleLine } from '../samples/sample-audio';
import { getSampleFilePath } from '../samples/sample-files';
import { createSilence } from '../testing/synthetic-audio';

/** 2.2 MB as WAV, which sync sends in three chunks. */
const LARGE_RECORDING_DURATION_MS = 70_000;

/** Each fixture has different audio, so its digest identifies it under any recording id. */
export interface FixtureRecording {
    id: string;
    title: string;
    bookmarkId: string;
    audioFile: { bytes: Uint8Array; extension: string };
    lines: SampleLine[];
}

function createFixture(title: string, audioFile: FixtureRecording['audioFile'], lines: SampleLine[]): FixtureRecording {
    const id = deriveUuid(title, deriveUuid.URL);
    return { id, title, bookmarkId: deriveUuid('bookmark', id), audioFile, lines };
}

function createSampleFixture({ fileName, lines }: SampleAudio): FixtureRecording {
    return createFixture(fileName, { bytes: readFileSync(getSampleFilePath(fileName)), extension: 'm4a' }, lines);
}

export const UNTRANSCRIBED_FIXTURE = createSampleFixture(SAMPLES.budgetHearing);
export const TRANSCRIBED_FIXTURE = createSampleFixture(SAMPLES.marketInterview);
export const LARGE_FIXTURE = createFixture(
    'large.wav',
    { bytes: encodeWav(createSilence(LARGE_RECORDING_DURATION_MS)), extension: 'wav' },
    [],
);

/** The library before each operation. */
export const LIBRARY_FIXTURES = [UNTRANSCRIBED_FIXTURE, TRANSCRIBED_FIXTURE, LARGE_FIXTURE];
/** Backed up and then permanently deleted, so that import and restore can add them. Each title is the name of a sample file. */
export const BACKUP_FIXTURES = [SAMPLES.fieldNotes, SAMPLES.storyIdeas].map(createSampleFixture);

export function getFixtureIds(fixtures: FixtureRecording[]): string[] {
    return fixtures.map(fixture => fixture.id);
}
