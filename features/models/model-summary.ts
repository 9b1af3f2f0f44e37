import type { ParseKeys, TFunction } from 'i18next';
import type { CatalogModel } from '~/platform/model-runtime';

const SUMMARY_KEYS: Record<string, ParseKeys> = {
    'moonshine-tiny-en': 'models.moonshineTiny',
    'parakeet-tdt-110m-en': 'models.parakeet',
    'whisper-base': 'models.whisperBase',
    'omnilingual-300m-v2': 'models.omnilingual',
    'whisper-turbo': 'models.whisperTurbo',
};

/** Describes a model in plain words, such as "English, smallest". */
export function getModelSummary(t: TFunction, model: CatalogModel): string {
    return t(SUMMARY_KEYS[model.id]);
}
