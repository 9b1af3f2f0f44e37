import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '~/components/ui/button';
import { SearchField } from '~/components/ui/search-field';
import { useBackButton } from '~/hooks/use-back-button';

interface SearchBarProps {
    /** Null outside search mode. */
    query: string | null;
    onChange(query: string | null): void;
}

export function SearchBar({ query, onChange }: SearchBarProps): ReactNode {
    const { t } = useTranslation();
    const isSearching = query !== null;

    function endSearch(): void {
        Keyboard.dismiss();
        onChange(null);
    }

    useBackButton(useIsFocused() && isSearching, endSearch);

    return (
        <View className={clsx('flex-row items-center gap-4 px-4', isSearching ? 'pb-3 pt-1.5' : 'pb-2')}>
            <SearchField
                className="flex-1"
                label={t('search.placeholder')}
                value={query ?? ''}
                onChangeText={onChange}
                onFocus={() => onChange(query ?? '')}
            />
            {isSearching && <Button variant="link" label={t('actions.cancel')} onPress={endSearch} />}
        </View>
    );
}
