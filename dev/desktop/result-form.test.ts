import { parseResultForm } from './result-form';

const EMPTY_FORM = { summary: '', actionItems: '', speakers: '', speakerTurns: '' };

it('reads one action item per non-empty line', () => {
    expect(parseResultForm({ ...EMPTY_FORM, actionItems: ' Call Ada \r\n\nBook a room' }).actionItems).toEqual(['Call Ada', 'Book a room']);
});

it('omits a speaker without a name', () => {
    expect(parseResultForm({ ...EMPTY_FORM, speakers: 'S1 = Ada\nS2 = ' }).speakers).toEqual({ S1: 'Ada' });
});

it('converts turn times to milliseconds', () => {
    expect(parseResultForm({ ...EMPTY_FORM, speakerTurns: '01:05.5-75:00 S2' }).speakerTurns).toEqual([
        { startMs: 65_500, endMs: 4_500_000, speakerKey: 'S2' },
    ]);
});

it.each([{ speakers: 'Ada' }, { speakerTurns: '5-8 S2' }, { speakerTurns: '00:08-00:05 S2' }])('rejects %j', fields => {
    expect(() => parseResultForm({ ...EMPTY_FORM, ...fields })).toThrow(RangeError);
});
