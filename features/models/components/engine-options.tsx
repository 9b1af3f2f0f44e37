import Cpu from 'lucide-react-native/icons/cpu';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '~/components/ui/card';
import { RadioRow } from '~/components/ui/list-row';
import { createEnginePreference, type EngineChoice, type EnginePreference } from '../engine-selection';
import { useEngineAvailability } from '../hooks/use-engine-availability';
import { hasLanguage } from '../model-ranking';
import { getModelSummary } from '../model-summary';
import { findSystemTag } from '../system-language-tags';

interface EngineOptionsProps {
    language: string;
    choice: EngineChoice | null;
    onSelect(preference: EnginePreference): void;
}

/** Radio rows for the system recognizer and the ready models. An engine that lacks language is disabled. */
export function EngineOptions({ language, choice, onSelect }: EngineOptionsProps): ReactNode {
    const { t } = useTranslation();
    const availability = useEngineAvailability();
    if (!availability) return null;

    const { catalog, speechModels, systemLanguages } = availability;
    const hasSystemLanguage = findSystemTag(language, systemLanguages.installed) !== undefined;
    const unavailableKey = findSystemTag(language, systemLanguages.installable) ? 'engine.needsPack' : 'engine.lacksLanguage';
    const readyModels = catalog.filter(model => speechModels.some(({ id, state }) => id === model.id && state === 'ready'));
    return (
        <View role="radiogroup" aria-label={t('engine.title')}>
            <RadioRow
                icon={Smartphone}
                title={t('engine.system')}
                description={t(hasSystemLanguage ? 'engine.systemHint' : unavailableKey)}
                disabled={!hasSystemLanguage}
                isSelected={choice?.engine === 'system'}
                onPress={() => onSelect(createEnginePreference(null))}
            />
            {readyModels.map(model => (
                <Fragment key={model.id}>
                    <Divider />
                    <RadioRow
                        icon={Cpu}
                        title={model.name}
                        description={hasLanguage(model, language) ? getModelSummary(t, model) : t('engine.lacksLanguage')}
                        disabled={!hasLanguage(model, language)}
                        isSelected={choice?.engine === 'model' && choice.model.id === model.id}
                        onPress={() => onSelect(createEnginePreference(model.id))}
                    />
                </Fragment>
            ))}
        </View>
    );
}
