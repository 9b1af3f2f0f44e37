import type { Recording } from '~/data/tables/recordings';
import { SAMPLES, type SampleAudio } from './sample-audio';

export interface SampleRecording extends Partial<Recording> {
    id: string;
    title: string;
    sample: SampleAudio;
    /** Local time. */
    startTime: { daysAgo: number; hour: number; minute: number };
    bookmarks?: { lineIndex: number; comment: string }[];
}

const INTERVIEWS = { id: '5a3c0000-0000-4000-8000-000000000101', name: 'Interviews' };
const MEETINGS = { id: '5a3c0000-0000-4000-8000-000000000102', name: 'Meetings' };

export const SAMPLE_COLLECTIONS = [INTERVIEWS, MEETINGS];

/** The ids are constant, so that a test can open /recording/ID directly. */
export const SAMPLE_RECORDINGS = {
    productReview: {
        id: '5a3c0000-0000-4000-8000-000000000001',
        title: 'Weekly product review',
        sample: SAMPLES.productReview,
        startTime: { daysAgo: 0, hour: 14, minute: 5 },
        collectionId: MEETINGS.id,
        bookmarks: [
            { lineIndex: 1, comment: '' },
            { lineIndex: 2, comment: 'Follow up on Thursday' },
        ],
    },
    ferryInterview: {
        id: '5a3c0000-0000-4000-8000-000000000002',
        title: 'Harbor ferry interview',
        sample: SAMPLES.ferryInterview,
        startTime: { daysAgo: 0, hour: 10, minute: 30 },
        collectionId: INTERVIEWS.id,
        isFavorite: true,
        speakerNames: { S1: 'Maya', S2: 'Captain Reyes' },
        note: 'On the record. Ask the harbor office for the March letter.',
        bookmarks: [
            { lineIndex: 1, comment: 'Opening quote' },
            { lineIndex: 5, comment: 'Check the spelling of the name' },
            { lineIndex: 7, comment: '' },
        ],
    },
    fieldNotes: {
        id: '5a3c0000-0000-4000-8000-000000000003',
        title: 'Field notes, north marsh',
        sample: SAMPLES.fieldNotes,
        startTime: { daysAgo: 1, hour: 16, minute: 48 },
    },
    marketInterview: {
        id: '5a3c0000-0000-4000-8000-000000000004',
        title: 'Mahojiano sokoni',
        sample: SAMPLES.marketInterview,
        startTime: { daysAgo: 1, hour: 9, minute: 12 },
        collectionId: INTERVIEWS.id,
        language: 'sw',
        transcriptState: 'failed',
        transcriptError: 'needs-model',
        bookmarks: [{ lineIndex: 1, comment: 'Fish prices' }],
    },
    budgetHearing: {
        id: '5a3c0000-0000-4000-8000-000000000005',
        title: 'Budget hearing',
        sample: SAMPLES.budgetHearing,
        startTime: { daysAgo: 3, hour: 13, minute: 0 },
        collectionId: MEETINGS.id,
        speakerNames: { S1: 'Chair', S2: 'Finance director' },
        bookmarks: [{ lineIndex: 2, comment: 'Nobody had the figure' }],
    },
    lecture: {
        id: '5a3c0000-0000-4000-8000-000000000006',
        title: 'River systems, lecture 4',
        sample: SAMPLES.lecture,
        startTime: { daysAgo: 4, hour: 11, minute: 15 },
        source: 'imported',
        isFavorite: true,
        note: 'Chapter 6 is due before the field trip.',
    },
    storyIdeas: {
        id: '5a3c0000-0000-4000-8000-000000000007',
        title: 'Dredging story ideas',
        sample: SAMPLES.storyIdeas,
        startTime: { daysAgo: 10, hour: 21, minute: 40 },
        isLocalOnly: true,
    },
} satisfies Record<string, SampleRecording>;
