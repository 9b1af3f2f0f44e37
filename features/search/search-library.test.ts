import * as fc from 'fast-check';
import { createTestApp, type TestApp } from '~/dev/testing/create-test-app';
import { COMMIT_INTERVAL_MS } from '~/store/persistence';
import { normalizeForSearch } from '~/utils/search-text';
import { searchLibrary } from './search-library';

function runSearch(app: TestApp, query: string, recordingLimit = 20) {
    return searchLibrary(app, { query, recordingLimit, segmentLimits: {} });
}

async function findSegmentTexts(segments: string[], query: string) {
    const app = await createTestApp();
    await app.addRecording({ segments });
    const { hits } = await runSearch(app, query);
    return hits.flatMap(hit => hit.segments.map(segment => segment.text));
}

test.each([
    ['DREDGING', 'After the dredging stopped'],
    ['jose', 'Ask José about it'],
    ['Müller', 'Frau Muller kommt'],
    ['strasse', 'In der Hauptstraße'],
    ['istanbul', 'İSTANBUL toplantısı'],
    ['ИВАН', 'Это сказал Иван'],
    ['محمد', 'قال مُحَمَّد ذلك'],
    ['مصطفي', 'قال مصطفى ذلك'],
    ['مدرسه', 'في المدرسة'],
    ['2027', 'في عام ٢٠٢٧'],
    ['۱۴۰۵', 'سال 1405'],
    ["м'ясо", 'Це мʼясо'],
    ["o'zbek", 'Oʻzbek tili'],
    ['🎙️', 'The 🎙 emoji'],
    ['\u202aharbor\u202c', 'The harbor office'],
    ['well-known', 'A well\u2011known pilot'],
    ['会议', '今天的会议很长'],
    ['北京大学', '他在北京大学工作'],
    ['ประชุม', 'วันนี้มีการประชุมใหญ่'],
    ['회의', '오늘 회의가 있습니다'],
    ["don't", 'We don’t know'],
    ['contract dredging', 'The dredging contract'],
    ['contract we', 'We signed the contract'],
])('finds "%s" in "%s"', async (query, text) => {
    expect(await findSegmentTexts(['Unrelated line', text], query)).toEqual([text]);
});

test.each(['*', '?', '[a-z]', '%', '_', "'; --", '\\', 'C++'])('treats "%s" as text', async query => {
    expect(await findSegmentTexts(['Unrelated line', `x ${query} y`], query)).toEqual([`x ${query} y`]);
});

test('finds the same segments as a scan for any query', async () => {
    const unit = fc.constantFrom('a', 'B', 'é', 'ж', '会', '회', 'ก่', '𠮷', '*', '[', ']', '^', '-', "'", ' ');
    const texts = fc.sample(fc.string({ unit, minLength: 40, maxLength: 60 }), { seed: 1, numRuns: 100 });
    const app = await createTestApp();
    await app.addRecording({ title: '', segments: texts, audio: null });
    const property = fc.asyncProperty(fc.string({ unit, minLength: 1, maxLength: 5 }), async query => {
        const { terms, matchCount } = await runSearch(app, query);
        fc.pre(terms.length > 0);
        expect(matchCount).toBe(texts.filter(text => terms.every(term => normalizeForSearch(text).includes(term))).length);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('matches a quoted query as a phrase', async () => {
    expect(await findSegmentTexts(['The harbor office', 'The office by the harbor'], '“harbor office”')).toEqual(['The harbor office']);
});

test.each(['a/b: c*d? 100% #1', '..', '🎙️ notes', 'اجتماع الفريق', 'long '.repeat(60)])('finds the title "%s"', async title => {
    const app = await createTestApp();
    await app.addRecording({ title: 'Other' });
    await app.addRecording({ title });
    expect((await runSearch(app, title)).hits).toMatchObject([{ recording: { title }, isTitleMatch: true }]);
});

test('finds a note', async () => {
    const app = await createTestApp();
    await app.addRecording({ note: 'Check the survey date' });
    expect((await runSearch(app, 'survey')).hits).toMatchObject([{ isNoteMatch: true }]);
});

test('omits Recently deleted', async () => {
    const app = await createTestApp();
    const { id } = await app.addRecording({ segments: ['dredging'] });
    app.deletion.moveToRecentlyDeleted([id]);
    expect((await runSearch(app, 'dredging')).hits).toEqual([]);
});

test('counts the matches beyond recordingLimit', async () => {
    const app = await createTestApp();
    await app.addRecording({ segments: Array(5).fill('dredging') });
    await app.addRecording({ segments: Array(5).fill('dredging') });
    expect(await runSearch(app, 'dredging', 1)).toMatchObject({ matchCount: 10, recordingCount: 2, hits: [{ segmentMatchCount: 5 }] });
});

test('finds an edit that is not committed yet', async () => {
    const app = await createTestApp({ commitIntervalMs: COMMIT_INTERVAL_MS });
    const { id } = await app.addRecording({ segments: ['Jon called'] });
    await app.transcripts.updateSegments(id, ([segment]) => [{ ...segment, text: 'Joan called' }]);
    expect((await runSearch(app, 'joan')).matchCount).toBe(1);
});
