import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/ui/button';
import { IconButton } from '~/components/ui/icon-button';
import { SearchField } from '~/components/ui/search-field';
import { Text } from '~/components/ui/text';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useBackButton } from '~/hooks/use-back-button';
import type { TranscriptSearch } from '../hooks/use-transcript-search';

/** Replaces the header during a search. All of its controls are at the top, where the keyboard does not cover them. */
export function FindBar({ search }: { search: TranscriptSearch }): ReactNode {
    const { query, matchCount, matchIndex, setQuery, stepMatch } = search;
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    useBackButton(true, () => setQuery(null));

    const matchSummary =
        matchCount > 0
            ? t('detail.matchPosition', { position: formatNumber(matchIndex + 1), total: formatNumber(matchCount) })
            : t('common.noResults');

    return (
        <View className="border-b border-control px-4 pb-1">
            <View className="min-h-14 flex-row items-center gap-3">
                <SearchField autoFocus label={t('detail.find')} value={query ?? ''} onChangeText={setQuery} className="flex-1" />
                <Button variant="link" label={t('actions.done')} onPress={() => setQuery(null)} />
            </View>
            <View className="flex-row items-center ps-1">
                <Text aria-live="polite" variant="caption" weight="medium" color="text-secondary" isTabular className="flex-1">
                    {query?.trim() ? matchSummary : ''}
                </Text>
                <IconButton
                    icon={ChevronUp}
                    size={36}
                    label={t('detail.previousMatch')}
                    disabled={matchCount === 0}
                    onPress={() => stepMatch(-1)}
                />
                <IconButton
                    icon={ChevronDown}
                    size={36}
                    label={t('detail.nextMatch')}
                    disabled={matchCount === 0}
                    onPress={() => stepMatch(1)}
                />
            </View>
        </View>
    );
}
