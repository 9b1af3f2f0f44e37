import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';
import { Icon } from '~/components/ui/icon';
import { useAppSelector } from '~/store/hooks';
import { selectRecording } from '~/store/recordings-slice';
import { useDeleteRecordings } from '../hooks/use-delete-recordings';
import { openRecording } from '../open-recording';
import { RecordingSummary } from './recording-summary';
import { SwipeToDelete } from './swipe-to-delete';

interface RecordingRowProps {
    recordingId: string;
    /** Undefined outside selection mode. */
    isSelected: boolean | undefined;
    onToggle(recordingId: string): void;
    onOpenMenu(recordingId: string): void;
}

function SelectionIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
    return (
        <View
            className={clsx(
                'size-6 items-center justify-center rounded-full border-[1.5px]',
                isSelected ? 'border-primary bg-primary' : 'border-text-secondary bg-surface',
            )}>
            {isSelected && <Icon icon={Check} size={15} color="on-accent" />}
        </View>
    );
}

/** Selects its own recording, so that a change to one recording renders one row. */
export const RecordingRow = memo(function RecordingRow({ recordingId, isSelected, onToggle, onOpenMenu }: RecordingRowProps): ReactNode {
    const { t } = useTranslation();
    const recording = useAppSelector(state => selectRecording(state, recordingId));
    const deleteRecordings = useDeleteRecordings();
    const isSelecting = isSelected !== undefined;

    function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
        if (nativeEvent.actionName === 'delete') void deleteRecordings([recordingId]);
        if (nativeEvent.actionName === 'openMenu') onOpenMenu(recordingId);
    }

    if (!recording) return null;
    return (
        <SwipeToDelete isEnabled={!isSelecting} onDelete={() => deleteRecordings([recordingId])}>
            <Pressable
                testID="recording-row"
                role={isSelecting ? 'checkbox' : 'button'}
                aria-checked={isSelected}
                accessibilityActions={[
                    { name: 'delete', label: t('actions.delete') },
                    { name: 'openMenu', label: t('actions.more') },
                ]}
                onAccessibilityAction={handleAccessibilityAction}
                onPress={() => (isSelecting ? onToggle(recordingId) : openRecording(recordingId))}
                onLongPress={isSelecting ? undefined : () => onOpenMenu(recordingId)}
                className="bg-surface px-5 active:bg-surface-muted">
                <View className="flex-row items-center gap-3.5 border-b border-control py-3">
                    {isSelecting && <SelectionIndicator isSelected={isSelected} />}
                    <RecordingSummary recording={recording} />
                </View>
            </Pressable>
        </SwipeToDelete>
    );
});
