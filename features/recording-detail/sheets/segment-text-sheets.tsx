import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '~/components/ui/sheet';
import { Text } from '~/components/ui/text';
import { TextPromptSheet } from '~/components/ui/text-prompt-sheet';
import { listSpokenTokens, type Token } from '~/features/corrections/tokens';
import { TokenPicker } from '../components/token-picker';
import { findCurrentSegment, setSegmentText, splitAtIndex } from '../editing/transcript-edits';
import { getInitialSelection, getSplitIndex, listTokensWithPunctuation } from '../editing/word-selection';
import { useEditTranscript } from '../hooks/use-edit-transcript';
import type { SegmentSheetProps } from './sheet-request';

export function EditSegmentSheet({ recording, segments, segment, onClose }: SegmentSheetProps): ReactNode {
    const { t } = useTranslation();
    const editTranscript = useEditTranscript(recording.id);

    function saveText(text: string): void {
        // A segment is one line of the shared transcript.
        const singleLineText = text.replace(/\s*\n\s*/g, ' ');
        editTranscript(current => setSegmentText(current, segment, singleLineText));
    }

    return (
        <TextPromptSheet
            isOpen
            onClose={onClose}
            title={t('segment.edit')}
            label={t('segment.edit')}
            initialValue={segment.text}
            inputProps={{ multiline: true }}
            validateValue={() => (findCurrentSegment(segments, segment) ? null : t('segment.editFailed'))}
            onSubmit={saveText}
        />
    );
}

export function SplitSegmentSheet({ recording, segment, onClose }: SegmentSheetProps): ReactNode {
    const { t } = useTranslation();
    const editTranscript = useEditTranscript(recording.id);
    const tokens = listTokensWithPunctuation(segment.text);

    function splitBeforeToken(token: Token): void {
        onClose();
        editTranscript(current => splitAtIndex(current, segment, getSplitIndex(segment.text, token)));
    }

    return (
        <Sheet isOpen onClose={onClose} title={t('segment.split')}>
            <Text color="text-secondary">{t('segment.splitHint')}</Text>
            <TokenPicker
                text={segment.text}
                language={recording.language}
                tokens={tokens}
                disabledToken={tokens[0]}
                onPressToken={splitBeforeToken}
            />
        </Sheet>
    );
}

/** The alternative to a long press on a word, which a screen reader cannot target. */
export function ChooseWordSheet({ recording, segment, onOpenSheet, onClose }: SegmentSheetProps): ReactNode {
    const { t } = useTranslation();
    return (
        <Sheet isOpen onClose={onClose} title={t('wordCorrection.title')}>
            <TokenPicker
                text={segment.text}
                language={recording.language}
                tokens={listSpokenTokens(segment.text)}
                onPressToken={token => onOpenSheet({ kind: 'correction', segment, selection: getInitialSelection(segment, token) })}
            />
        </Sheet>
    );
}
