import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow } from '~/components/ui/button';
import { Divider } from '~/components/ui/card';
import { useConfirmation } from '~/components/ui/confirmation';
import { NavigationRow } from '~/components/ui/list-row';
import { Sheet, type SheetVisibilityProps } from '~/components/ui/sheet';
import { Text } from '~/components/ui/text';
import type { Recording } from '~/data/tables/recordings';
import { DEFAULT_SPEAKER_KEY, type Segment } from '~/data/tables/segments';
import { useAppSelector } from '~/store/hooks';
import { selectRecording } from '~/store/recordings-slice';
import { useFormatters } from '../../interface-language/use-formatters';
import { useServices } from '../../services-context';
import { createEnginePreference, type EnginePreference } from '../engine-selection';
import { useEngineChoice } from '../hooks/use-engine-availability';
import { EngineOptions } from './engine-options';
import { MissingEngineBanner } from './missing-engine-banner';
import { SheetLanguagePicker } from './sheet-language-picker';

interface RetranscribeFormProps {
    recordingId: string;
    language: string;
    onChangeLanguage(): void;
    onClose(): void;
}

function hasEdits(segments: Segment[]): boolean {
    return segments.some(segment => segment.edited || segment.speakerKey !== DEFAULT_SPEAKER_KEY);
}

function RetranscribeForm({ recordingId, language, onChangeLanguage, onClose }: RetranscribeFormProps): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const { transcription, transcripts } = useServices();
    const confirmAction = useConfirmation();
    const [preference, setPreference] = useState<EnginePreference>();
    const [isSubmitting, setIsSubmitting] = useState(false);
    const choice = useEngineChoice(language, preference);

    async function confirmReplacement(): Promise<boolean> {
        const mayHaveEdits = await transcripts.readSegments(recordingId).then(hasEdits, () => true);
        if (!mayHaveEdits) return true;
        return confirmAction({
            title: t('retranscribe.replaceTitle'),
            message: t('retranscribe.replaceMessage'),
            confirmLabel: t('retranscribe.replace'),
            isDestructive: true,
        });
    }

    async function submitRequest(): Promise<void> {
        setIsSubmitting(true);
        const isConfirmed = await confirmReplacement();
        setIsSubmitting(false);
        if (!isConfirmed) return;
        onClose();
        await transcription.retranscribe(recordingId, {
            language,
            ...createEnginePreference(choice?.engine === 'model' ? choice.model.id : null),
        });
    }

    function openModels(): void {
        onClose();
        router.push({ pathname: '/settings/models', params: { language } });
    }

    return (
        <>
            <View>
                <NavigationRow
                    icon={Languages}
                    title={t('settings.spokenLanguage')}
                    value={formatLanguageName(language)}
                    onPress={onChangeLanguage}
                />
                <Divider />
                <EngineOptions language={language} choice={choice} onSelect={setPreference} />
                <Divider />
                <NavigationRow icon={Download} title={t('models.title')} onPress={openModels} />
            </View>
            <MissingEngineBanner language={language} />
            <Text variant="caption" color="text-secondary">
                {t('retranscribe.hint')}
            </Text>
            <ButtonRow>
                <Button variant="secondary" label={t('actions.cancel')} onPress={onClose} />
                <Button label={t('transcription.start')} disabled={!choice || isSubmitting} onPress={submitRequest} />
            </ButtonRow>
        </>
    );
}

function OpenRetranscribeSheet({ recording, onClose }: { recording: Recording; onClose(): void }): ReactNode {
    const { t } = useTranslation();
    const [language, setLanguage] = useState(recording.language);
    const [isPickingLanguage, setIsPickingLanguage] = useState(false);

    function selectLanguage(languageTag: string): void {
        setLanguage(languageTag);
        setIsPickingLanguage(false);
    }

    return (
        <Sheet isOpen onClose={onClose} title={t(isPickingLanguage ? 'settings.spokenLanguage' : 'detail.retranscribe')}>
            {isPickingLanguage ? (
                <SheetLanguagePicker selectedTag={language} onSelect={selectLanguage} />
            ) : (
                <RetranscribeForm
                    recordingId={recording.id}
                    language={language}
                    onChangeLanguage={() => setIsPickingLanguage(true)}
                    onClose={onClose}
                />
            )}
        </Sheet>
    );
}

export function RetranscribeSheet({ recordingId, isOpen, onClose }: SheetVisibilityProps & { recordingId: string }): ReactNode {
    const recording = useAppSelector(state => selectRecording(state, recordingId));
    return isOpen && recording ? <OpenRetranscribeSheet recording={recording} onClose={onClose} /> : null;
}
