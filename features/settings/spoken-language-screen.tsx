import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '~/components/layout/screen';
import { navigateBack, StackHeader } from '~/components/layout/screen-header';
import { CardList, type CardSection } from '~/components/ui/card-list';
import { EmptyState } from '~/components/ui/empty-state';
import { SearchField } from '~/components/ui/search-field';
import type { SpokenLanguage } from '~/i18n/languages';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { selectTranscriptLanguage, settingsChanged } from '~/store/settings-slice';
import { SpokenLanguageRow } from '../models/components/spoken-language-row';
import { listDistinctLanguages, searchLanguages } from '../models/spoken-languages';
import { useServices } from '../services-context';

export function SpokenLanguageScreen(): ReactNode {
    const { t } = useTranslation();
    const { device } = useServices().platform;
    const dispatch = useAppDispatch();
    const selectedTag = useAppSelector(selectTranscriptLanguage);
    const [query, setQuery] = useState('');
    const matches = searchLanguages(query);
    const unfilteredSections: CardSection<SpokenLanguage>[] = [
        { title: t('appLanguage.suggested'), items: listDistinctLanguages([selectedTag, ...device.getPreferredLanguages()]) },
        { title: t('appLanguage.allLanguages'), items: matches },
    ];

    function selectLanguage(languageTag: string): void {
        dispatch(settingsChanged({ transcriptLanguage: languageTag }));
        navigateBack();
    }

    return (
        <Screen>
            <StackHeader title={t('settings.spokenLanguage')} />
            <SearchField label={t('appLanguage.search')} value={query} onChangeText={setQuery} className="mx-4 my-1" />
            {matches.length === 0 ? (
                <View>
                    <EmptyState icon={SearchX} title={t('common.noResults')} />
                </View>
            ) : (
                <CardList
                    // Resets the scroll position for each query.
                    key={query}
                    sections={query.trim() === '' ? unfilteredSections : [{ items: matches }]}
                    getKey={language => language.code}
                    renderRow={language => <SpokenLanguageRow language={language} selectedTag={selectedTag} onSelect={selectLanguage} />}
                />
            )}
        </Screen>
    );
}
