import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';
import { selectRecording } from '~/store/recordings-slice';
import type { Selection } from '../hooks/use-selection';
import { groupByDay, type LibraryItem } from '../library-items';
import { ListCaption } from './list-sheet';
import { RecordingMenu } from './recording-menu';
import { RecordingRow } from './recording-row';

interface RecordingListProps {
    /** Ordered newest first. */
    recordingIds: string[];
    startOfToday: number;
    selection: Selection;
}

export function RecordingList({ recordingIds, startOfToday, selection }: RecordingListProps): ReactNode {
    const { store, platform } = useServices();
    const { formatDay } = useFormatters();
    const listRef = useRef<FlashListRef<LibraryItem>>(null);
    // recordingId outlives isOpen, because the menu's actions open further sheets.
    const [menu, setMenu] = useState<{ recordingId: string; isOpen: boolean } | null>(null);
    // createdAt never changes, so the list needs no subscription to the recordings.
    const items = useMemo(() => groupByDay(recordingIds.flatMap(id => selectRecording(store.getState(), id) ?? [])), [store, recordingIds]);

    useScrollToTop(listRef);

    const openMenu = useCallback(
        (recordingId: string) => {
            platform.haptics.playPattern('selection');
            setMenu({ recordingId, isOpen: true });
        },
        [platform],
    );

    function renderItem({ item }: { item: LibraryItem }): ReactElement {
        if (item.type === 'day') return <ListCaption text={formatDay(item.startOfDay, startOfToday)} />;
        return (
            <RecordingRow
                recordingId={item.key}
                isSelected={selection.selectedIds?.has(item.key)}
                onToggle={selection.toggleId}
                onOpenMenu={openMenu}
            />
        );
    }

    return (
        <>
            <FlashList
                ref={listRef}
                data={items}
                renderItem={renderItem}
                keyExtractor={item => item.key}
                getItemType={item => item.type}
                maintainVisibleContentPosition={{ disabled: true }}
            />
            {menu && (
                <RecordingMenu
                    {...menu}
                    onClose={() => setMenu({ ...menu, isOpen: false })}
                    onSelect={() => selection.selectIds([menu.recordingId])}
                />
            )}
        </>
    );
}
