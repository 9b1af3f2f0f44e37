import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '~/components/ui/text';
import { TextField } from '~/components/ui/text-field';
import { useAppSelector } from '~/store/hooks';
import { selectTranscriptLanguage } from '~/store/settings-slice';
import { useServices } from '../../services-context';
import { useEngineAvailability } from '../hooks/use-engine-availability';
import { listDistinctLanguages, searchLanguages } from '../spoken-languages';
import { SpokenLanguageRow } from './spoken-language-row';

/** As many rows as fit above the keyboard. */
const MAX_ROW_COUNT = 5;

interface SheetLanguagePickerProps {
    selectedTag: string;
    onSelect(languageTag: string): void;
}

/** Lists the likely languages, and finds the others by search. */
export function SheetLanguagePicker({ selectedTag, onSelect }: SheetLanguagePickerProps): ReactNode {
    const { t } = useTranslation();
    const { device } = useServices().platform;
    const [query, setQuery] = useState('');
    const defaultTag = useAppSelector(selectTranscriptLanguage);
    const installedTags = useEngineAvailability()?.systemLanguages.installed ?? [];
    const suggestedTags = [selectedTag, defaultTag, ...device.getPreferredLanguages(), ...installedTags];
    const languages = query.trim() === '' ? listDistinctLanguages(suggestedTags) : searchLanguages(query);
    return (
        <>
            <TextField label={t('appLanguage.search')} autoCorrect={false} returnKeyType="search" onChangeText={setQuery} />
            <View role="radiogroup" aria-label={t('settings.spokenLanguage')} className="min-h-72">
                {languages.slice(0, MAX_ROW_COUNT).map(language => (
                    <SpokenLanguageRow key={language.code} language={language} selectedTag={selectedTag} onSelect={onSelect} />
                ))}
                {languages.length === 0 && (
                    <Text color="text-secondary" align="center" className="py-6">
                        {t('common.noResults')}
                    </Text>
                )}
            </View>
        </>
    );
}
