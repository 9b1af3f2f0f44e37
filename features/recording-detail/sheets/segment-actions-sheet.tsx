import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Quote from 'lucide-react-native/icons/quote';
import Scissors from 'lucide-react-native/icons/scissors';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '~/components/ui/action-sheet';
import type { Segment } from '~/data/tables/segments';
import { listSpokenTokens } from '~/features/corrections/tokens';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';
import { formatMinutesAndSeconds, formatTimecode } from '~/utils/time-format';
import { mergePair, restorePair } from '../editing/transcript-edits';
import { useEditTranscript } from '../hooks/use-edit-transcript';
import type { SegmentSheetProps } from './sheet-request';

export function SegmentActionsSheet({ recording, segments, segment, onOpenSheet, onClose }: SegmentSheetProps): ReactNode {
    const { t } = useTranslation();
    const { notices, platform } = useServices();
    const editTranscript = useEditTranscript(recording.id);
    const speaker = useFormatters().formatSpeakerName(segment.speakerKey, recording.speakerNames);
    const segmentIndex = segments.findIndex(({ id }) => id === segment.id);
    const tokenCount = listSpokenTokens(segment.text).length;

    function copyQuote(): void {
        const quote = `“${segment.text}” — ${speaker}, ${recording.title} [${formatMinutesAndSeconds(segment.startMs)}]`;
        platform.clipboard.copyText(quote).then(
            () => notices.showNotice({ message: t('segment.quoteCopied') }),
            () => notices.showNotice({ message: t('segment.copyFailed') }),
        );
    }

    function mergeWithUndo(first: Segment, second: Segment): void {
        const undoAction = { label: t('actions.undo'), onPress: () => editTranscript(current => restorePair(current, first, second)) };
        editTranscript(
            current => mergePair(current, first, second),
            () => notices.showNotice({ message: t('segment.merged'), action: undoAction }),
        );
    }

    const actions: SheetAction[] = [
        { label: t('segment.copyQuote'), icon: Quote, onPress: copyQuote },
        { label: t('segment.edit'), icon: Pencil, onPress: () => onOpenSheet({ kind: 'edit-segment', segment }) },
        {
            label: t('wordCorrection.title'),
            description: t('wordCorrection.shortcutHint'),
            icon: SpellCheck,
            isDisabled: tokenCount === 0,
            onPress: () => onOpenSheet({ kind: 'choose-word', segment }),
        },
        { label: t('speakers.assign'), icon: UserRound, onPress: () => onOpenSheet({ kind: 'assign-speaker', segment }) },
        {
            label: t('segment.split'),
            icon: Scissors,
            isDisabled: tokenCount < 2,
            onPress: () => onOpenSheet({ kind: 'split-segment', segment }),
        },
        {
            label: t('segment.mergePrevious'),
            icon: ArrowUpToLine,
            isDisabled: segmentIndex < 1,
            onPress: () => mergeWithUndo(segments[segmentIndex - 1], segments[segmentIndex]),
        },
        {
            label: t('segment.mergeNext'),
            icon: ArrowDownToLine,
            isDisabled: segmentIndex === -1 || segmentIndex === segments.length - 1,
            onPress: () => mergeWithUndo(segments[segmentIndex], segments[segmentIndex + 1]),
        },
    ];

    return <ActionSheet isOpen onClose={onClose} title={`${speaker} · ${formatTimecode(segment.startMs)}`} actions={actions} />;
}
