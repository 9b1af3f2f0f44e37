import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenScrollView } from '~/components/layout/screen';
import { Button } from '~/components/ui/button';
import { EmptyState } from '~/components/ui/empty-state';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { ListCaption } from '~/features/library/components/list-sheet';
import { useSearch } from '../use-search';
import { SearchHitRow } from './search-hit-row';

/** Keeps a message at the top of the list, where the keyboard does not cover it. */
function SearchMessage({ children }: { children: ReactNode }): ReactNode {
    return (
        <ScreenScrollView keyboardDismissMode="on-drag">
            <View className="pt-10">{children}</View>
        </ScreenScrollView>
    );
}

export function SearchResults({ query, startOfToday }: { query: string; startOfToday: number }): ReactNode {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    const { result, showMoreRecordings, showMoreSegments, retrySearch } = useSearch(query);

    if (result === null) return null;
    if (result === 'failed') {
        return (
            <SearchMessage>
                <EmptyState tone="danger" icon={SearchX} title={t('startup.errorTitle')}>
                    <Button label={t('actions.retry')} onPress={retrySearch} />
                </EmptyState>
            </SearchMessage>
        );
    }
    const { hits, terms, matchCount, recordingCount } = result;
    if (hits.length === 0) {
        return (
            <SearchMessage>
                <EmptyState icon={SearchX} title={t('common.noResults')} message={t('search.noResultsMessage')} />
            </SearchMessage>
        );
    }
    const totals = [
        t('search.matchCount', { count: matchCount, number: formatNumber(matchCount) }),
        t('search.recordingCount', { count: recordingCount, number: formatNumber(recordingCount) }),
    ];
    return (
        <FlashList
            key={terms.join(' ')}
            data={hits}
            keyExtractor={hit => hit.recording.id}
            renderItem={({ item: hit }) => (
                <SearchHitRow hit={hit} terms={terms} startOfToday={startOfToday} onShowMore={() => showMoreSegments(hit)} />
            )}
            ListHeaderComponent={<ListCaption text={totals.join(' · ')} />}
            onEndReached={hits.length < recordingCount ? showMoreRecordings : undefined}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
        />
    );
}
