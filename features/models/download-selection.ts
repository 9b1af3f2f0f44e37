import type { CatalogModel } from '~/platform/model-runtime';
import { selectTranscriptLanguage } from '~/store/settings-slice';
import { selectSpeechModel } from '~/store/speech-models-slice';
import type { RootState } from '~/store/store';
import { getPrimarySubtag } from '~/utils/language-tag';
import { isUnreliable, rankModels } from './model-ranking';

/** A download for the transcription language selects its model, unless that would make the transcripts less accurate. */
export function shouldSelectDownloadedModel(state: RootState, catalog: CatalogModel[], model: CatalogModel): boolean {
    const language = selectTranscriptLanguage(state);
    const requestedLanguage = selectSpeechModel(state, model.id)?.requestedLanguage;
    if (!requestedLanguage || getPrimarySubtag(requestedLanguage) !== getPrimarySubtag(language)) return false;
    const betterModel = rankModels(catalog, language).find(({ id }) => id === model.id || id === state.settings.modelId);
    return betterModel === model && !isUnreliable(model, language);
}
