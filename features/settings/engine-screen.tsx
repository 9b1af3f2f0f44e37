import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenScrollView } from '~/components/layout/screen';
import { StackHeader } from '~/components/layout/screen-header';
import { RowCard, SectionTitle } from '~/components/ui/card';
import { ScreenIntro } from '~/components/ui/screen-intro';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { selectTranscriptLanguage, settingsChanged } from '~/store/settings-slice';
import { useFormatters } from '../interface-language/use-formatters';
import { EngineOptions } from '../models/components/engine-options';
import { MissingEngineBanner } from '../models/components/missing-engine-banner';
import { useEngineChoice } from '../models/hooks/use-engine-availability';
import { ModelsRow } from './components/models-row';

export function EngineScreen(): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const dispatch = useAppDispatch();
    const language = useAppSelector(selectTranscriptLanguage);
    const choice = useEngineChoice(language);
    return (
        <Screen>
            <StackHeader title={t('engine.title')} />
            <ScreenScrollView>
                <ScreenIntro text={t('engine.intro')} />
                <SectionTitle title={t('models.forLanguage', { language: formatLanguageName(language) })} />
                <View className="gap-2.5">
                    <RowCard>
                        <EngineOptions language={language} choice={choice} onSelect={preference => dispatch(settingsChanged(preference))} />
                    </RowCard>
                    <MissingEngineBanner language={language} />
                    <RowCard>
                        <ModelsRow />
                    </RowCard>
                </View>
            </ScreenScrollView>
        </Screen>
    );
}
