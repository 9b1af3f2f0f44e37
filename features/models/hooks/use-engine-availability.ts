import { useMemo } from 'react';
import { useObservable } from '~/hooks/use-observable';
import { useAppSelector } from '~/store/hooks';
import { selectAllSpeechModels } from '~/store/speech-models-slice';
import { useServices } from '../../services-context';
import { chooseEngine, type EngineAvailability, type EngineChoice, type EnginePreference } from '../engine-selection';

/** Returns null until the system recognizer has listed its languages. */
export function useEngineAvailability(): EngineAvailability | null {
    const { platform, languagePacks } = useServices();
    const systemLanguages = useObservable(languagePacks.systemLanguages);
    const speechModels = useAppSelector(selectAllSpeechModels);
    return useMemo(
        () => systemLanguages && { systemLanguages, catalog: platform.modelCatalog, speechModels },
        [systemLanguages, platform, speechModels],
    );
}

/** Returns the engine that would transcribe language now. preference defaults to the engine in the settings. */
export function useEngineChoice(language: string, preference?: EnginePreference): EngineChoice | null {
    const availability = useEngineAvailability();
    const settings = useAppSelector(state => state.settings);
    return availability && chooseEngine(language, preference ?? settings, availability);
}
