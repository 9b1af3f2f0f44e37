import type { Engine } from '~/data/tables/recordings';
import type { SpeechModel } from '~/data/tables/speech-models';
import type { CatalogModel } from '~/platform/model-runtime';
import type { SystemLanguages } from '~/platform/speech-recognizer';
import { rankModels } from './model-ranking';
import { findSystemTag } from './system-language-tags';

export interface EnginePreference {
    engine: Engine;
    modelId: string | null;
}

export interface EngineAvailability {
    systemLanguages: SystemLanguages;
    catalog: CatalogModel[];
    speechModels: SpeechModel[];
}

/** language is the tag to pass to recognizeFile. */
export type EngineChoice =
    { engine: 'system'; language: string } | { engine: 'model'; language: string; model: CatalogModel; modelDirectory: string };

/** Returns every ready engine that has language: the system recognizer, then the models from best to worst. */
function listEngineChoices(language: string, { systemLanguages, catalog, speechModels }: EngineAvailability): EngineChoice[] {
    const modelChoices = rankModels(catalog, language).flatMap((model): EngineChoice[] => {
        const modelDirectory = speechModels.find(({ id, state }) => id === model.id && state === 'ready')?.path;
        return modelDirectory ? [{ engine: 'model', language, model, modelDirectory }] : [];
    });
    const systemTag = findSystemTag(language, systemLanguages.installed);
    return systemTag ? [{ engine: 'system', language: systemTag }, ...modelChoices] : modelChoices;
}

/** Returns the preferred engine when it has the language, otherwise another ready engine that has it, otherwise null. */
export function chooseEngine(language: string, preference: EnginePreference, availability: EngineAvailability): EngineChoice | null {
    const choices = listEngineChoices(language, availability);
    const preferredModelId = preference.engine === 'model' ? preference.modelId : null;
    return choices.find(choice => choice.engine === 'model' && choice.model.id === preferredModelId) ?? choices.at(0) ?? null;
}

/** @param modelId Null selects the system recognizer. */
export function createEnginePreference(modelId: string | null): EnginePreference {
    return { engine: modelId === null ? 'system' : 'model', modelId };
}
