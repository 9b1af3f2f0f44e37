import { sumBy } from 'es-toolkit';
import Play from 'lucide-react-native/icons/play';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/components/ui/banner';
import { Button, ButtonRow } from '~/components/ui/button';
import { SwitchRow } from '~/components/ui/list-row';
import { Sheet } from '~/components/ui/sheet';
import { TextField } from '~/components/ui/text-field';
import { recordCorrection } from '~/features/corrections/record-correction';
import { findOccurrences } from '~/features/corrections/word-ranges';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';
import type { TextRange } from '~/utils/text-range';
import { SelectionEditor } from '../components/selection-editor';
import { findCurrentSegment, findSelectionOccurrences, replaceAllOccurrences, replaceSelection } from '../editing/transcript-edits';
import { useEditTranscript } from '../hooks/use-edit-transcript';
import { getListenRange } from '../transcript/excerpts';
import type { SegmentSheetProps } from './sheet-request';

interface CorrectionSheetProps extends SegmentSheetProps {
    initialSelection: TextRange;
}

export function CorrectionSheet({ recording, segments, segment, initialSelection, hasAudio, onClose }: CorrectionSheetProps): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    const { formatNumber } = useFormatters();
    const editTranscript = useEditTranscript(recording.id);
    const [selection, setSelection] = useState(initialSelection);
    const selectedText = segment.text.slice(selection.startIndex, selection.endIndex);
    // The field is uncontrolled, and is remounted whenever defaultText changes.
    const [defaultText, setDefaultText] = useState(selectedText);
    const [fieldText, setFieldText] = useState(selectedText);
    const [isVocabularyEnabled, setIsVocabularyEnabled] = useState(true);

    const replacement = segment.replacements.find(
        range => range.startIndex === selection.startIndex && range.endIndex === selection.endIndex,
    );
    const recognizedText = replacement?.originalText ?? selectedText;
    const replacementText = fieldText.trim();
    // Corrections do not chain, so the vocabulary needs recognizedText. Typing that text back records the opposite correction instead.
    const originalText = replacementText === recognizedText ? selectedText : recognizedText;
    const hasChanged = replacementText !== '' && replacementText !== selectedText;
    const isStale = !findCurrentSegment(segments, segment);
    const canSave = hasChanged && !isStale;
    // Memoized, so that a keystroke does not scan the whole transcript.
    const matchingSegments = useMemo(
        () => segments.filter(other => other.id === segment.id || findOccurrences(other.text, selectedText).length > 0),
        [segments, segment.id, selectedText],
    );
    const occurrenceCount = sumBy(matchingSegments, other => findSelectionOccurrences(other, segment, selection, replacementText).length);

    /** The field follows the selection unless the user has typed in it. */
    function changeSelection(newSelection: TextRange): void {
        setSelection(newSelection);
        if (fieldText !== defaultText) return;
        const newText = segment.text.slice(newSelection.startIndex, newSelection.endIndex);
        setDefaultText(newText);
        setFieldText(newText);
    }

    function saveCorrection(replaceText: typeof replaceSelection): void {
        if (!canSave) return;
        onClose();
        editTranscript(current => replaceText(current, segment, selection, replacementText));
        if (isVocabularyEnabled) recordCorrection(services, { originalText, replacementText, language: recording.language });
    }

    function revertReplacement(): void {
        onClose();
        editTranscript(current => replaceSelection(current, segment, selection, recognizedText));
    }

    const listenButton = (
        <Button
            variant="tinted"
            size="small"
            icon={Play}
            label={t('wordCorrection.listen')}
            disabled={!hasAudio}
            onPress={() => services.playback.playRecording(recording.id, getListenRange(segment, selection))}
        />
    );

    return (
        <Sheet isOpen onClose={onClose} title={t('wordCorrection.title')} titleAccessory={listenButton} hasUnsavedChanges={hasChanged}>
            <SelectionEditor
                text={segment.text}
                language={recording.language}
                initialSelection={initialSelection}
                selection={selection}
                onChange={changeSelection}
            />
            {replacement && (
                <Banner
                    icon={WandSparkles}
                    tone="info"
                    message={t('wordCorrection.automatic', { original: recognizedText })}
                    action={{ label: t('wordCorrection.revert'), onPress: revertReplacement }}
                />
            )}
            <TextField
                key={defaultText}
                autoFocus
                selectTextOnFocus
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="done"
                label={t('wordCorrection.field')}
                isLabelHidden
                defaultValue={defaultText}
                error={isStale ? t('segment.editFailed') : null}
                onChangeText={setFieldText}
                onSubmitEditing={() => saveCorrection(replaceSelection)}
            />
            <SwitchRow
                title={t('wordCorrection.remember')}
                description={t('wordCorrection.rememberHint', { original: originalText, replacement: hasChanged ? replacementText : '…' })}
                isOn={isVocabularyEnabled}
                onChange={setIsVocabularyEnabled}
            />
            <ButtonRow>
                {occurrenceCount > 1 && (
                    <Button
                        variant="secondary"
                        label={t('wordCorrection.fixAll', { total: formatNumber(occurrenceCount) })}
                        disabled={!canSave}
                        onPress={() => saveCorrection(replaceAllOccurrences)}
                    />
                )}
                <Button label={t('actions.save')} disabled={!canSave} onPress={() => saveCorrection(replaceSelection)} />
            </ButtonRow>
        </Sheet>
    );
}
