export type Voice = 'rms' | 'slt' | 'awb';

export interface SampleScript {
    /** The extension selects the container: ADTS for .aac and MP4 for .m4a. */
    fileName: string;
    sampleRate: number;
    bitRate: number;
    lines: [voice: Voice, text: string][];
}

const LIBRARY_FORMAT = { sampleRate: 16_000, bitRate: 20_000 };

/** The input of generate-samples.ts. Numbers are spelled out, so that each written word is one spoken word. */
export const SAMPLE_SCRIPTS: Record<string, SampleScript> = {
    conversation: {
        fileName: 'conversation.aac',
        sampleRate: 44_100,
        bitRate: 40_000,
        lines: [
            ['rms', 'Good morning Jon.'],
            ['awb', 'Thank you for coming down to the harbor so early.'],
            ['rms', 'When did you first notice that the water was getting lower?'],
            ['awb', 'It was last spring, when the ferry touched the bottom twice in one week.'],
            ['rms', 'People say that Jon knows this river better than anyone.'],
            ['awb', 'I have worked on these boats for more than twenty years.'],
            ['rms', 'We will send the report to the city council on Friday.'],
            ['awb', 'Please call me when they make a decision.'],
        ],
    },
    headset: {
        fileName: 'headset.aac',
        sampleRate: 16_000,
        bitRate: 24_000,
        lines: [['rms', 'Now I am speaking through the headset.']],
    },
    productReview: {
        fileName: 'product-review.m4a',
        ...LIBRARY_FORMAT,
        lines: [
            ['slt', 'The new checkout went live on Monday, and support calls are down by a third.'],
            ['rms', 'That is good news. What is still blocking the tablet release?'],
            ['slt', 'Only the receipt printer. I will have an answer by Thursday.'],
        ],
    },
    ferryInterview: {
        fileName: 'ferry-interview.m4a',
        ...LIBRARY_FORMAT,
        lines: [
            ['slt', 'How long has the crossing been this difficult at low tide?'],
            ['rms', 'Ever since the dredging stopped. The sand comes back a little more with every storm.'],
            ['slt', 'What does that mean for the people who ride with you?'],
            ['rms', 'We cancel the early boat about twice a week. Nurses and teachers have to drive around the bay.'],
            ['slt', 'Have you raised it with the harbor office?'],
            ['rms', 'I wrote to Jon Mercer in March. He agrees, but nobody has a budget for dredging.'],
            ['slt', 'And if nothing changes before winter?'],
            ['rms', 'Then we tie up the big ferry and run the small one.'],
        ],
    },
    fieldNotes: {
        fileName: 'field-notes.m4a',
        ...LIBRARY_FORMAT,
        lines: [
            ['slt', 'The boardwalk is under water again from the gate to the second bench.'],
            ['slt', 'I counted eleven herons and two otters. Bring the long lens next time.'],
        ],
    },
    marketInterview: {
        fileName: 'market-interview.m4a',
        ...LIBRARY_FORMAT,
        lines: [
            ['slt', 'Habari za asubuhi. Biashara inaendeleaje leo?'],
            ['awb', 'Nzuri sana. Bei ya samaki imepanda wiki hii.'],
        ],
    },
    budgetHearing: {
        fileName: 'budget-hearing.m4a',
        ...LIBRARY_FORMAT,
        lines: [
            ['awb', 'Our next item is the maintenance budget for the waterfront.'],
            ['slt', 'Staff recommend that we delay the dredging contract until the state grant arrives.'],
            ['rms', 'We heard the same advice last year. What does one more year without dredging cost us?'],
            ['awb', 'Please bring that figure to the next meeting. We will vote then.'],
        ],
    },
    lecture: {
        fileName: 'lecture.m4a',
        ...LIBRARY_FORMAT,
        lines: [
            ['awb', 'A river drops its heaviest sediment first, as soon as the current slows.'],
            ['awb', 'That is why gravel stays upstream while fine clay reaches the sea.'],
            ['awb', 'Read chapter six before the field trip.'],
        ],
    },
    storyIdeas: {
        fileName: 'story-ideas.m4a',
        ...LIBRARY_FORMAT,
        lines: [['slt', 'Follow one commuter for a whole week, and find out where the old sand was taken.']],
    },
};
