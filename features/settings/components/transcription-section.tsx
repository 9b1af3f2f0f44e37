import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Captions from 'lucide-react-native/icons/captions';
import Cpu from 'lucide-react-native/icons/cpu';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, SectionTitle } from '~/components/ui/card';
import { NavigationRow, SwitchRow } from '~/components/ui/list-row';
import { selectAllCorrections } from '~/store/corrections-slice';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { selectTranscriptLanguage, settingsChanged } from '~/store/settings-slice';
import { useFormatters } from '../../interface-language/use-formatters';
import { useEngineChoice } from '../../models/hooks/use-engine-availability';
import { useEngineLabel } from '../../models/hooks/use-engine-label';
import { useServices } from '../../services-context';
import { ModelsRow } from './models-row';

function LiveTranscriptRow({ language }: { language: string }): ReactNode {
    const { t } = useTranslation();
    const { systemRecognizer } = useServices().platform;
    const dispatch = useAppDispatch();
    const isEnabled = useAppSelector(state => state.settings.isLiveTranscriptEnabled);
    const needsModel = useEngineChoice(language)?.engine !== 'model' && !systemRecognizer.canRunDuringCapture;
    return (
        <SwitchRow
            icon={Captions}
            title={t('liveTranscript.title')}
            description={t(needsModel ? 'settings.liveTranscriptNeedsModel' : 'settings.liveTranscriptHint')}
            isOn={isEnabled}
            onChange={isLiveTranscriptEnabled => dispatch(settingsChanged({ isLiveTranscriptEnabled }))}
        />
    );
}

export function TranscriptionSection(): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName, formatNumber } = useFormatters();
    const language = useAppSelector(selectTranscriptLanguage);
    const engineLabel = useEngineLabel(language);
    const correctionCount = useAppSelector(selectAllCorrections).length;
    return (
        <>
            <SectionTitle title={t('settings.transcription')} />
            <RowCard>
                <NavigationRow
                    icon={AudioLines}
                    title={t('settings.spokenLanguage')}
                    value={formatLanguageName(language)}
                    onPress={() => router.navigate('/settings/spoken-language')}
                />
                <NavigationRow
                    icon={Cpu}
                    title={t('engine.title')}
                    value={engineLabel}
                    onPress={() => router.navigate('/settings/engine')}
                />
                <ModelsRow />
                <NavigationRow
                    icon={SpellCheck}
                    title={t('vocabulary.title')}
                    value={correctionCount > 0 ? formatNumber(correctionCount) : undefined}
                    onPress={() => router.navigate('/settings/vocabulary')}
                />
                <LiveTranscriptRow language={language} />
            </RowCard>
        </>
    );
}
