import { router } from 'expo-router';
import Cpu from 'lucide-react-native/icons/cpu';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '~/components/ui/chip';
import { useAppSelector } from '~/store/hooks';
import { selectTranscriptLanguage } from '~/store/settings-slice';
import { useFormatters } from '../../interface-language/use-formatters';
import { useEngineLabel } from '../hooks/use-engine-label';
import { MissingEngineBanner } from './missing-engine-banner';

/** Shows how the next recording will be transcribed. */
export function TranscriptionSetup(): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const language = useAppSelector(selectTranscriptLanguage);
    const engineLabel = useEngineLabel(language);
    return (
        <View className="gap-2 self-stretch">
            <MissingEngineBanner language={language} />
            <View className="flex-row flex-wrap justify-center gap-x-2">
                <Chip
                    icon={Languages}
                    label={formatLanguageName(language)}
                    accessibilityHint={t('settings.spokenLanguage')}
                    onPress={() => router.navigate('/settings/spoken-language')}
                />
                <Chip
                    icon={Cpu}
                    label={engineLabel}
                    accessibilityHint={t('engine.title')}
                    onPress={() => router.navigate('/settings/engine')}
                />
            </View>
        </View>
    );
}
