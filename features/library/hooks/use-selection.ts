import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useBackButton } from '~/hooks/use-back-button';

export interface Selection {
    /** Null outside selection mode. */
    selectedIds: ReadonlySet<string> | null;
    /** Enters selection mode with exactly these ids. */
    selectIds(ids: string[]): void;
    toggleId(id: string): void;
    endSelection(): void;
}

/** Tracks a selection among visibleIds. An id that leaves visibleIds is no longer selected. */
export function useSelection(visibleIds: string[]): Selection {
    const [chosenIds, setChosenIds] = useState<ReadonlySet<string> | null>(null);
    const selectedIds = useMemo(() => chosenIds && new Set(visibleIds.filter(id => chosenIds.has(id))), [chosenIds, visibleIds]);
    const endSelection = (): void => setChosenIds(null);

    const toggleId = useCallback((id: string) => {
        setChosenIds(previousIds => {
            const ids = new Set(previousIds);
            if (!ids.delete(id)) ids.add(id);
            return ids;
        });
    }, []);

    useBackButton(useIsFocused() && selectedIds !== null, endSelection);

    return { selectedIds, selectIds: ids => setChosenIds(new Set(ids)), toggleId, endSelection };
}
