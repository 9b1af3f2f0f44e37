import { sortBy } from 'es-toolkit';
import type { CatalogModel } from '~/platform/model-runtime';
import { getPrimarySubtag } from '~/utils/language-tag';

const UNRELIABLE_ERROR_PERCENT = 50;
/** Admits the 1 GB weights of Whisper Turbo on a phone sold with 6 GB, which reports about 5.5 GB. */
const MIN_MEMORY_TO_WEIGHT_RATIO = 5;

export function hasLanguage(model: CatalogModel, language: string): boolean {
    return model.languages.includes(getPrimarySubtag(language));
}

function getErrorPercent(model: CatalogModel, language: string): number | undefined {
    return model.errorPercentByLanguage[getPrimarySubtag(language)];
}

export function isUnreliable(model: CatalogModel, language: string): boolean {
    return (getErrorPercent(model, language) ?? 0) >= UNRELIABLE_ERROR_PERCENT;
}

export function fitsInMemory(model: CatalogModel, totalMemoryBytes: number): boolean {
    return model.weightBytes * MIN_MEMORY_TO_WEIGHT_RATIO <= totalMemoryBytes;
}

/** Returns the models that have language, best first. */
export function rankModels(models: CatalogModel[], language: string): CatalogModel[] {
    const candidates = models.filter(model => hasLanguage(model, language));
    return sortBy(candidates, [
        model => isUnreliable(model, language),
        model => getErrorPercent(model, language) === undefined,
        // Omnilingual has no language parameter, so its output can be in the wrong language.
        model => model.modelType === 'omnilingual',
        model => getErrorPercent(model, language) ?? 0,
        model => -model.weightBytes,
    ]);
}

export function findRecommendedModel(catalog: CatalogModel[], language: string, totalMemoryBytes: number): CatalogModel | undefined {
    return rankModels(catalog, language).find(model => fitsInMemory(model, totalMemoryBytes));
}
