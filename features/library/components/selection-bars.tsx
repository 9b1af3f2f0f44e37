import FolderInput from 'lucide-react-native/icons/folder-input';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '~/components/layout/bottom-bar';
import { Button } from '~/components/ui/button';
import { IconButton } from '~/components/ui/icon-button';
import { Text } from '~/components/ui/text';
import { ExportSheet } from '~/features/export/components/export-sheet';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useDeleteRecordings } from '../hooks/use-delete-recordings';
import type { Selection } from '../hooks/use-selection';
import { MoveToCollectionSheet } from './move-to-collection-sheet';

export function SelectionHeader({ selection, visibleIds }: { selection: Selection; visibleIds: string[] }): ReactNode {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const selectedCount = selection.selectedIds?.size ?? 0;
    const isAllSelected = selectedCount === visibleIds.length;
    return (
        <View className="mb-2 min-h-14 flex-row items-center gap-3 pe-5 ps-3.5">
            <IconButton icon={X} label={t('actions.cancel')} onPress={selection.endSelection} />
            <Text role="heading" aria-live="polite" variant="heading" className="flex-1">
                {t('library.selectedCount', { number: formatNumber(selectedCount) })}
            </Text>
            <Button
                variant="link"
                className="shrink"
                label={t(isAllSelected ? 'actions.clear' : 'library.selectAll')}
                onPress={() => selection.selectIds(isAllSelected ? [] : visibleIds)}
            />
        </View>
    );
}

export function SelectionToolbar({ selection }: { selection: Selection }): ReactNode {
    const { t } = useTranslation();
    const deleteRecordings = useDeleteRecordings();
    const [openSheet, setOpenSheet] = useState<'move' | 'share' | null>(null);
    const closeSheet = (): void => setOpenSheet(null);
    const recordingIds = [...(selection.selectedIds ?? [])];
    const buttonProps = { size: 'small', className: 'grow', disabled: recordingIds.length === 0 } as const;

    async function deleteSelection(): Promise<void> {
        if (await deleteRecordings(recordingIds)) selection.endSelection();
    }

    return (
        <BottomBar className="flex-row flex-wrap gap-x-2 border-t border-control bg-surface px-4 py-1.5">
            <Button
                {...buttonProps}
                variant="secondary"
                icon={FolderInput}
                label={t('collections.move')}
                onPress={() => setOpenSheet('move')}
            />
            <Button {...buttonProps} variant="secondary" icon={Share} label={t('actions.share')} onPress={() => setOpenSheet('share')} />
            <Button {...buttonProps} variant="danger" icon={Trash} label={t('actions.delete')} onPress={deleteSelection} />
            <MoveToCollectionSheet
                recordingIds={recordingIds}
                isOpen={openSheet === 'move'}
                onClose={closeSheet}
                onMoved={selection.endSelection}
            />
            <ExportSheet recordingIds={recordingIds} isOpen={openSheet === 'share'} onClose={closeSheet} />
        </BottomBar>
    );
}
