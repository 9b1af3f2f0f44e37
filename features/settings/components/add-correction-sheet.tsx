import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '~/components/ui/button';
import { Sheet } from '~/components/ui/sheet';
import { Text } from '~/components/ui/text';
import { TextField } from '~/components/ui/text-field';
import { useCloseRequest } from '~/components/ui/use-close-request';
import { useAppSelector } from '~/store/hooks';
import { selectTranscriptLanguage } from '~/store/settings-slice';
import { recordCorrection } from '../../corrections/record-correction';
import { useFormatters } from '../../interface-language/use-formatters';
import { useServices } from '../../services-context';

const PHRASE_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, maxLength: 100 } as const;

export function AddCorrectionSheet({ onClose }: { onClose(): void }): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const services = useServices();
    const language = useAppSelector(selectTranscriptLanguage);
    const [originalText, setOriginalText] = useState('');
    const [replacementText, setReplacementText] = useState('');
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const hasUnsavedChanges = originalText !== '' || replacementText !== '';
    const requestClose = useCloseRequest(onClose, hasUnsavedChanges);

    const validatePresence = (text: string): string | null => (text === '' ? t('vocabulary.required') : null);
    const originalError = validatePresence(originalText);
    const replacementError = validatePresence(replacementText) ?? (replacementText === originalText ? t('vocabulary.unchanged') : null);

    function submitCorrection(): void {
        setHasSubmitted(true);
        if (originalError || replacementError) return;
        recordCorrection(services, { originalText, replacementText, language });
        onClose();
    }

    return (
        <Sheet isOpen onClose={onClose} title={t('vocabulary.add')} hasUnsavedChanges={hasUnsavedChanges}>
            <TextField
                {...PHRASE_INPUT_PROPS}
                autoFocus
                label={t('vocabulary.original')}
                error={hasSubmitted ? originalError : null}
                onChangeText={text => setOriginalText(text.trim())}
            />
            <TextField
                {...PHRASE_INPUT_PROPS}
                label={t('vocabulary.replacement')}
                error={hasSubmitted ? replacementError : null}
                onChangeText={text => setReplacementText(text.trim())}
                onSubmitEditing={submitCorrection}
            />
            <Text variant="caption" color="text-secondary">
                {t('vocabulary.appliesTo', { language: formatLanguageName(language) })}
            </Text>
            <ButtonRow>
                <Button variant="secondary" label={t('actions.cancel')} onPress={requestClose} />
                <Button label={t('actions.add')} onPress={submitCorrection} />
            </ButtonRow>
        </Sheet>
    );
}
