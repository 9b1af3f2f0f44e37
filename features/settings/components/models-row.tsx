import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '~/components/ui/list-row';
import { useAppSelector } from '~/store/hooks';
import { selectAllSpeechModels } from '~/store/speech-models-slice';
import { useFormatters } from '../../interface-language/use-formatters';

function useModelsSummary(): string | undefined {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const states = useAppSelector(selectAllSpeechModels).map(speechModel => speechModel.state);
    if (states.includes('downloading')) return t('models.transferring');
    if (states.includes('failed')) return t('models.failed');
    return states.length > 0 ? t('models.readyCount', { number: formatNumber(states.length) }) : undefined;
}

export function ModelsRow(): ReactNode {
    const { t } = useTranslation();
    const summary = useModelsSummary();
    return <NavigationRow icon={Download} title={t('models.title')} value={summary} onPress={() => router.navigate('/settings/models')} />;
}
