import { createSegment } from '~/data/tables/segments';
import { systemClock } from '~/platform/clock';
import { selectAllCorrections } from '~/store/corrections-slice';
import { createAppStore } from '~/store/store';
import { recordCorrection } from './record-correction';
import { Vocabulary } from './vocabulary';

function recordCorrections(...requests) {
    const store = createAppStore();
    for (const [originalText, replacementText, language = 'en-US'] of requests) {
        recordCorrection({ store, platform: { clock: systemClock } }, { originalText, replacementText, language });
    }
    return selectAllCorrections(store.getState());
}

test('stores trimmed texts under the primary language subtag', () => {
    expect(recordCorrections([' Jon ', 'Joan '])).toMatchObject([
        { originalText: 'Jon', replacementText: 'Joan', language: 'en', count: 1 },
    ]);
});

test('increments count when the pair exists in any case', () => {
    expect(recordCorrections(['Jon', 'Joan'], ['jon', 'Joan', 'en-GB'])).toMatchObject([{ count: 2 }]);
});

test('keeps the same pair separately for another language', () => {
    expect(recordCorrections(['Jon', 'Joan'], ['Jon', 'Joan', 'de'])).toMatchObject([{ language: 'en' }, { language: 'de' }]);
});

test('applies only the newer of two opposite corrections', () => {
    const vocabulary = new Vocabulary(recordCorrections(['Jon', 'Joan'], ['Joan', 'Jon']), 'en');
    expect(vocabulary.correctSegment(createSegment({ text: 'Jon and Joan' })).text).toBe('Jon and Jon');
});

test('counts a repeated correction that changes only the case', () => {
    expect(recordCorrections(['nasa', 'NASA'], ['nasa', 'NASA'])).toMatchObject([{ replacementText: 'NASA', count: 2 }]);
});

test('ignores blank and unchanged texts', () => {
    expect(recordCorrections(['Jon', ' '], ['', 'Joan'], ['Jon', 'Jon'])).toEqual([]);
});
