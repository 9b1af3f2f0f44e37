import { pick } from 'es-toolkit';
import type { ParseKeys } from 'i18next';
import type { RecordingFixture } from '~/dev/testing/recording-fixture';
import { readSampleSpeech } from '~/dev/testing/synthetic-audio';
import { createTimedSegment } from '~/dev/testing/timed-segment';
import type { AppDriver } from '../support/app-driver';
import { defineScenario } from './scenario';

const LINES = [
    'When did you first notice the channel was getting shallower?',
    'It was the spring after the dredging stopped. We touched bottom twice in one week, and that had never happened.',
    'Did you report it to the harbor office?',
    'The same afternoon. Jon took the call and said a survey was already planned for June.',
    'And did Jon carry it out before the dredging budget ran out?',
    'Not that year.',
];

const INTERVIEW: RecordingFixture = {
    title: 'Harbor ferry interview',
    speakerNames: { S1: 'Interviewer', S2: 'Captain' },
    bookmarks: [{ offsetMs: 11_000, comment: 'Lead quote' }, { offsetMs: 22_000 }],
    segments: LINES.map((text, index) => ({
        ...pick(createTimedSegment(text, { startMs: 500 + index * 6000 }), ['text', 'startMs', 'words']),
        endMs: (index + 1) * 6000,
        speakerKey: `S${(index % 2) + 1}`,
    })),
};

async function openInterview(app: AppDriver, fixture: RecordingFixture = {}) {
    const recordingId = await app.addRecording({ ...INTERVIEW, audio: await readSampleSpeech(), ...fixture });
    // Settles with a rejection when the fixture has no audio file.
    await app.evaluate(({ services }, id) => Promise.allSettled([services.playback.waveforms.loadPeaks(id)]), recordingId);
    await app.navigate(`/recording/${recordingId}`);
    await app.page.getByTestId('recording-title').waitFor();
}

async function runRecordingAction(app: AppDriver, actionKey: ParseKeys, fixture?: RecordingFixture) {
    await openInterview(app, fixture);
    await app.getButton('actions.more').click();
    await app.getButton(actionKey).click();
}

async function openSegmentActions(app: AppDriver) {
    await openInterview(app, { playbackPositionMs: 7000 });
    await app.getButton('segment.actions').click();
}

async function openCorrection(app: AppDriver, word: string, fixture?: RecordingFixture) {
    await openInterview(app, fixture);
    await app.longPress(app.page.getByTestId('segment-text').getByText(word, { exact: true }).first());
    await app.getByRole('textbox', 'wordCorrection.field').waitFor();
}

defineScenario('done', ({ app }) => openInterview(app));
defineScenario('no-speech', ({ app }) => openInterview(app, { segments: [], bookmarks: [], transcriptState: 'done' }));
defineScenario('scrolled', ({ app }) => openInterview(app, { playbackPositionMs: 27_000 }));
defineScenario('note-and-interruptions', ({ app }) =>
    openInterview(app, {
        note: 'Met on the upper deck. Ask for the logbook pages from April.',
        interruptions: [
            { offsetMs: 6200, cause: 'call' },
            { offsetMs: 12_200, cause: 'crash' },
        ],
    }),
);

defineScenario('playing', async ({ app, page }) => {
    await openInterview(app);
    await page.getByRole('button', { name: LINES[1] }).click();
    await page
        .getByTestId('elapsed-time')
        .filter({ hasText: /00:(09|[1-3])/ })
        .waitFor();
});

defineScenario('audio-missing', async ({ app }) => {
    await openInterview(app, { audioPath: 'audio/missing.m4a' });
    await app.getByText('player.missingTitle').waitFor();
});

defineScenario('not-found', async ({ app }) => {
    await app.navigate('/recording/unknown');
    await app.getByText('detail.notFoundTitle').waitFor();
});

defineScenario('find', async ({ app }) => {
    await runRecordingAction(app, 'detail.findShort');
    await app.getByRole('searchbox', 'detail.find').fill('dredging');
});

defineScenario('speed', async ({ app, page }) => {
    await openInterview(app);
    await page.getByRole('button', { name: app.translateKey('player.speed') }).click();
    await page.getByRole('switch').click();
});

defineScenario('actions', async ({ app }) => {
    await openInterview(app);
    await app.getButton('actions.more').click();
});

defineScenario('bookmarks', ({ app }) => runRecordingAction(app, 'marks.title'));
defineScenario('bookmarks-empty', ({ app }) => runRecordingAction(app, 'marks.title', { bookmarks: [] }));
defineScenario('note', ({ app }) => runRecordingAction(app, 'detail.note'));

defineScenario('speakers', async ({ app, page }) => {
    await openInterview(app);
    await page.getByRole('button', { name: 'Captain', exact: true }).first().click();
});

defineScenario('segment-actions', ({ app }) => openSegmentActions(app));

defineScenario('segment-editing', async ({ app }) => {
    await openSegmentActions(app);
    await app.getButton('segment.edit').click();
});

defineScenario('segment-splitting', async ({ app }) => {
    await openSegmentActions(app);
    await app.getButton('segment.split').click();
});

defineScenario('correction', async ({ app }) => {
    await openCorrection(app, 'Jon', { playbackPositionMs: 19_000 });
    await app.getByRole('textbox', 'wordCorrection.field').fill('Joan');
});

defineScenario('correction-automatic', ({ app }) =>
    openCorrection(app, 'Joan', {
        segments: [{ text: 'Joan took the call.', replacements: [{ startIndex: 0, endIndex: 4, originalText: 'Jon' }] }],
    }),
);

defineScenario('correction-chinese', async ({ app, page }) => {
    await openCorrection(app, '背', { language: 'zh-CN', segments: ['我们下个星期一去背景参加港口会议。'] });
    await page.getByRole('checkbox', { name: '景' }).click();
});

defineScenario('arabic-transcript', ({ app }) =>
    openInterview(app, {
        language: 'ar-EG',
        segments: ['متى لاحظت لأول مرة أن القناة أصبحت أقل عمقًا مما كانت عليه في السابق؟', 'في الربيع الماضي.'],
    }),
);
