import { v4 as createUuid } from 'uuid';
import type { Correction } from '~/data/tables/corrections';
import { correctionRemoved, correctionSaved, selectAllCorrections } from '~/store/corrections-slice';
import { getPrimarySubtag } from '~/utils/language-tag';
import type { CoreServices } from '../core-services';
import { getPhraseKey } from './phrase-matcher';

type CorrectionRequest = Pick<Correction, 'originalText' | 'replacementText' | 'language'>;

/**
 * Adds a correction to the vocabulary, or increments the count of an equal one, and removes its opposite.
 * Does nothing when either text is blank or both are equal.
 */
export function recordCorrection({ store, platform }: Pick<CoreServices, 'store' | 'platform'>, request: CorrectionRequest): void {
    const originalText = request.originalText.trim();
    const replacementText = request.replacementText.trim();
    if (originalText === '' || replacementText === '' || originalText === replacementText) return;

    const language = getPrimarySubtag(request.language);
    const corrections = selectAllCorrections(store.getState()).filter(correction => correction.language === language);
    const findCorrection = (originalKey: string, replacementKey: string): Correction | undefined =>
        corrections.find(
            correction =>
                getPhraseKey(correction.originalText) === originalKey && getPhraseKey(correction.replacementText) === replacementKey,
        );
    const equalCorrection = findCorrection(getPhraseKey(originalText), getPhraseKey(replacementText));
    const oppositeCorrection = findCorrection(getPhraseKey(replacementText), getPhraseKey(originalText));

    // A correction that changes only the case is its own opposite.
    if (oppositeCorrection && oppositeCorrection !== equalCorrection) store.dispatch(correctionRemoved(oppositeCorrection.id));
    store.dispatch(
        correctionSaved({
            id: equalCorrection?.id ?? createUuid(),
            originalText,
            replacementText,
            language,
            count: (equalCorrection?.count ?? 0) + 1,
            updatedAt: platform.clock.getEpochMs(),
        }),
    );
}
