import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '~/components/layout/screen';
import { StackHeader } from '~/components/layout/screen-header';
import { CardList, type CardSection } from '~/components/ui/card-list';
import { useConfirmation } from '~/components/ui/confirmation';
import { EmptyState } from '~/components/ui/empty-state';
import { SearchField } from '~/components/ui/search-field';
import { Text } from '~/components/ui/text';
import { isInterfaceLanguage, resolveInterfaceLanguage, type InterfaceLanguage } from '~/i18n/languages';
import { useAppSelector } from '~/store/hooks';
import { settingsChanged } from '~/store/settings-slice';
import { searchLanguages } from '../models/spoken-languages';
import { useServices } from '../services-context';
import { DirectionBanner } from './components/direction-banner';
import { LanguageRow } from './components/language-row';

interface LanguageOption {
    language: InterfaceLanguage;
    /** The value of settings.uiLanguage. */
    uiLanguage: string | null;
}

export function AppLanguageScreen(): ReactNode {
    const { t, i18n } = useTranslation();
    const { store, platform, interfaceLanguage } = useServices();
    const confirmAction = useConfirmation();
    const selectedCode = useAppSelector(state => state.settings.uiLanguage);
    const [query, setQuery] = useState('');

    async function selectLanguage(uiLanguage: string | null): Promise<void> {
        store.dispatch(settingsChanged({ uiLanguage }));
        if (interfaceLanguage.directionState.getValue() !== 'needs-reload') return;
        // i18n.t, because t is still bound to the previous language.
        const isConfirmed = await confirmAction({
            title: i18n.t('appLanguage.reloadTitle'),
            message: i18n.t('appLanguage.reloadMessage'),
            confirmLabel: i18n.t('appLanguage.reload'),
            cancelLabel: i18n.t('appLanguage.later'),
        });
        if (isConfirmed) await interfaceLanguage.requestReload();
    }

    function renderOption({ language, uiLanguage }: LanguageOption): ReactNode {
        const description = uiLanguage === null ? t('appLanguage.phoneLanguage') : language.englishName;
        return (
            <LanguageRow
                language={language}
                description={description}
                isSelected={uiLanguage === selectedCode}
                onPress={() => selectLanguage(uiLanguage)}
            />
        );
    }

    const matches = searchLanguages(query)
        .filter(isInterfaceLanguage)
        .map(language => ({ language, uiLanguage: language.code }));
    const unfilteredSections: CardSection<LanguageOption>[] = [
        {
            title: t('appLanguage.suggested'),
            items: [{ language: resolveInterfaceLanguage(platform.device.getPreferredLanguages()), uiLanguage: null }],
        },
        { title: t('appLanguage.allLanguages'), items: matches },
    ];

    return (
        <Screen>
            <StackHeader title={t('appLanguage.title')} />
            <SearchField className="mx-4 my-1" label={t('appLanguage.search')} value={query} onChangeText={setQuery} />
            <DirectionBanner />
            <CardList
                key={query}
                sections={query.trim() === '' ? unfilteredSections : [{ items: matches }]}
                getKey={option => option.language.code}
                renderRow={renderOption}
                header={
                    matches.length === 0 ? (
                        <EmptyState icon={SearchX} title={t('common.noResults')} />
                    ) : (
                        <Text variant="caption" color="text-secondary" className="px-4 pt-2">
                            {t('appLanguage.modelTranslated')}
                        </Text>
                    )
                }
            />
        </Screen>
    );
}
