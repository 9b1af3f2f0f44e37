import { partition } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenScrollView } from '~/components/layout/screen';
import { StackHeader } from '~/components/layout/screen-header';
import { SectionTitle } from '~/components/ui/card';
import { ScreenIntro } from '~/components/ui/screen-intro';
import type { CatalogModel } from '~/platform/model-runtime';
import { useAppSelector } from '~/store/hooks';
import { selectTranscriptLanguage } from '~/store/settings-slice';
import { useFormatters } from '../interface-language/use-formatters';
import { useServices } from '../services-context';
import { ModelCard } from './components/model-card';
import { fitsInMemory, hasLanguage, rankModels } from './model-ranking';

function ModelSection({ title, models, language }: { title: string; models: CatalogModel[]; language: string }): ReactNode {
    if (models.length === 0) return null;
    return (
        <>
            <SectionTitle title={title} />
            <View className="gap-2.5">
                {models.map(model => (
                    <ModelCard key={model.id} model={model} language={language} />
                ))}
            </View>
        </>
    );
}

export function ModelsScreen(): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const { modelCatalog, device } = useServices().platform;
    const routeParams = useLocalSearchParams();
    const defaultLanguage = useAppSelector(selectTranscriptLanguage);
    const language = typeof routeParams.language === 'string' ? routeParams.language : defaultLanguage;
    const [usableModels, oversizedModels] = partition(rankModels(modelCatalog, language), model =>
        fitsInMemory(model, device.totalMemoryBytes),
    );
    const otherModels = modelCatalog.filter(model => !hasLanguage(model, language));
    return (
        <Screen>
            <StackHeader title={t('models.title')} />
            <ScreenScrollView>
                <ScreenIntro text={t('models.intro')} />
                <ModelSection
                    title={t('models.forLanguage', { language: formatLanguageName(language) })}
                    models={[...usableModels, ...oversizedModels]}
                    language={language}
                />
                <ModelSection title={t('models.others')} models={otherModels} language={language} />
            </ScreenScrollView>
        </Screen>
    );
}
