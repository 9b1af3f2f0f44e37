import { useTranslation } from 'react-i18next';
import { hasLanguage } from '../model-ranking';
import { findSystemTag } from '../system-language-tags';
import { useEngineAvailability, useEngineChoice } from './use-engine-availability';

/** Names the engine that would transcribe language, or says what is missing. */
export function useEngineLabel(language: string): string {
    const { t } = useTranslation();
    const availability = useEngineAvailability();
    const choice = useEngineChoice(language);
    if (!availability) return t('common.loading');
    if (choice) return choice.engine === 'model' ? choice.model.name : t('engine.system');
    if (findSystemTag(language, availability.systemLanguages.installable)) return t('engine.needsPack');
    return t(availability.catalog.some(model => hasLanguage(model, language)) ? 'transcriptBadge.needsModel' : 'engine.unsupported');
}
