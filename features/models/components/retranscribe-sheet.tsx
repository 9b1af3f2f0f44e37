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
import { Sheet } from '~/components/ui/sheet';
import { Text } from '~/components/ui/text';
import type { Recording } from '~/data/tables/recordings';
import { DEFAULT_SPEAKER_KEY, type Segment } from '~/data/tables/segments';
import { useFormatters } from '../../interface-language/use-formatters';
import { useServices } from '../../services-context';
import { createEnginePreference, type EnginePreference } from '../engine-selection';
import { useEngineChoice } from '../hooks/use-engine-availability';
import { EngineOptions } from './engine-options';
import { MissingEngineBanner } from './missing-engine-banner';
import { SheetLanguagePicker } from './sheet-language-picker';

interface RetranscribeSheetProps {
    /** Must not be empty. */
    recordings: Recording[];
    onClose(): void;
    /** Called after onClose when the user has confirmed the request. */
    onSubmitted?(): void;
}

interface RetranscribeFormProps extends RetranscribeSheetProps {
    language: string;
    onChangeLanguage(): void;
}

function hasEdits(segments: Segment[]): boolean {
    return segments.some(segment => segment.edited || segment.speakerKey !== DEFAULT_SPEAKER_KEY);
}

function RetranscribeForm({ recordings, language, onChangeLanguage, onClose, onSubmitted }: RetranscribeFormProps): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const { transcription, transcripts } = useServices();
    const confirmAction = useConfirmation();
    const [preference, setPreference] = useState<EnginePreference>();
    const [isSubmitting, setIsSubmitting] = useState(false);
    const choice = useEngineChoice(language, preference);

    /** Reads one transcript at a time, because a selection can be the whole library. An unreadable transcript counts as edited. */
    async function hasEditedTranscript(): Promise<boolean> {
        for (const { id } of recordings) {
            if (await transcripts.readSegments(id).then(hasEdits, () => true)) return true;
        }
        return false;
    }

    async function confirmReplacement(): Promise<boolean> {
        if (!(await hasEditedTranscript())) return true;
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
        onSubmitted?.();
        const options = { language, ...createEnginePreference(choice?.engine === 'model' ? choice.model.id : null) };
        await Promise.all(recordings.map(({ id }) => transcription.retranscribe(id, options)));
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

/** Open while it is mounted. It starts at the language of the first recording. */
export function RetranscribeSheet({ recordings, onClose, onSubmitted }: RetranscribeSheetProps): ReactNode {
    const { t } = useTranslation();
    const [language, setLanguage] = useState(recordings[0].language);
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
                    recordings={recordings}
                    language={language}
                    onChangeLanguage={() => setIsPickingLanguage(true)}
                    onClose={onClose}
                    onSubmitted={onSubmitted}
                />
            )}
        </Sheet>
    );
}
