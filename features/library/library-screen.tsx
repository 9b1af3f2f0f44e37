import FileInput from 'lucide-react-native/icons/file-input';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Screen } from '~/components/layout/screen';
import { TabHeader } from '~/components/layout/screen-header';
import { IconButton } from '~/components/ui/icon-button';
import { ImportStatus } from '~/features/import/components/import-status';
import { useAppSelector } from '~/store/hooks';
import { selectLibraryRecordings } from '~/store/recordings-slice';
import { SearchBar } from '../search/components/search-bar';
import { SearchResults } from '../search/components/search-results';
import { useServices } from '../services-context';
import { CollectionMenu } from './components/collection-menu';
import { EmptyFilter, EmptyLibrary } from './components/empty-library';
import { FilterChips } from './components/filter-chips';
import { ListSheet } from './components/list-sheet';
import { RecordingList } from './components/recording-list';
import { SelectionHeader } from './components/selection-header';
import { SelectionToolbar } from './components/selection-toolbar';
import { useSelection } from './hooks/use-selection';
import { useStartOfToday } from './hooks/use-start-of-today';
import { selectFilteredIds, type LibraryFilter } from './library-items';

function PopulatedLibrary(): ReactNode {
    const { t } = useTranslation();
    const { importer } = useServices();
    const startOfToday = useStartOfToday();
    const [filter, setFilter] = useState<LibraryFilter>({ kind: 'all' });
    const [query, setQuery] = useState<string | null>(null);
    const recordingIds = useAppSelector(state => selectFilteredIds(state, filter), shallowEqual);
    const collection = useAppSelector(state =>
        filter.kind === 'collection' ? state.collections.entities[filter.collectionId] : undefined,
    );
    const selection = useSelection(recordingIds);
    const isSelecting = selection.selectedIds !== null;
    const isBrowsing = !isSelecting && query === null;

    function renderList(): ReactNode {
        if (query?.trim()) return <SearchResults query={query} startOfToday={startOfToday} />;
        if (recordingIds.length === 0) return <EmptyFilter filter={filter} />;
        // A new filter starts at the top, and a new UTC offset regroups the days.
        const listKey = JSON.stringify([filter, new Date(startOfToday).getTimezoneOffset()]);
        return <RecordingList key={listKey} recordingIds={recordingIds} startOfToday={startOfToday} selection={selection} />;
    }

    return (
        <>
            {isBrowsing && (
                <TabHeader title={t('tabs.library')}>
                    {collection && <CollectionMenu collection={collection} onDeleted={() => setFilter({ kind: 'all' })} />}
                    <IconButton icon={FileInput} label={t('library.import')} onPress={() => importer.pickAndImportFiles()} />
                    <IconButton
                        icon={ListChecks}
                        isDirectional
                        label={t('library.select')}
                        disabled={recordingIds.length === 0}
                        onPress={() => selection.selectIds([])}
                    />
                </TabHeader>
            )}
            {isSelecting ? (
                <SelectionHeader selection={selection} visibleIds={recordingIds} />
            ) : (
                <SearchBar query={query} onChange={setQuery} />
            )}
            {isBrowsing && <FilterChips filter={filter} onChange={setFilter} />}
            {isBrowsing && <ImportStatus />}
            <ListSheet>{renderList()}</ListSheet>
            {isSelecting && <SelectionToolbar selection={selection} />}
        </>
    );
}

export function LibraryScreen(): ReactNode {
    const { t } = useTranslation();
    const isEmpty = useAppSelector(state => selectLibraryRecordings(state).length === 0);
    return (
        <Screen>
            {isEmpty ? (
                <>
                    <TabHeader title={t('tabs.library')} />
                    <ImportStatus />
                    <EmptyLibrary />
                </>
            ) : (
                <PopulatedLibrary />
            )}
        </Screen>
    );
}
