import type { Collection } from '~/data/tables/collections';
import type { Correction } from '~/data/tables/corrections';
import { collectionSaved, selectAllCollections } from '~/store/collections-slice';
import { correctionSaved, selectAllCorrections } from '~/store/corrections-slice';
import type { AppStore } from '~/store/store';
import { getPhraseKey } from '../corrections/phrase-matcher';

/** Adds the collections that match none on this phone by id or name. Returns a map from each archived id to its id on this phone. */
export function mergeCollections(store: AppStore, collections: Collection[]): Map<string, string> {
    const collectionIds = new Map<string, string>();
    for (const collection of collections) {
        const existingCollections = selectAllCollections(store.getState());
        const existingCollection =
            existingCollections.find(({ id }) => id === collection.id) ??
            existingCollections.find(({ name }) => name.toLowerCase() === collection.name.toLowerCase());
        if (!existingCollection) store.dispatch(collectionSaved(collection));
        collectionIds.set(collection.id, (existingCollection ?? collection).id);
    }
    return collectionIds;
}

/** Equal for a correction and its opposite, of which the vocabulary holds only one. */
function getPairKey({ language, originalText, replacementText }: Correction): string {
    return JSON.stringify([language, ...[getPhraseKey(originalText), getPhraseKey(replacementText)].sort()]);
}

/** Adds the corrections whose pair of phrases is not in the vocabulary. */
export function mergeCorrections(store: AppStore, corrections: Correction[]): void {
    const existingKeys = new Set(selectAllCorrections(store.getState()).map(getPairKey));
    for (const correction of corrections) {
        if (!existingKeys.has(getPairKey(correction))) store.dispatch(correctionSaved(correction));
    }
}
