import type { ReactNode } from 'react';
import { RadioRow } from '~/components/ui/list-row';
import { findSpokenLanguage, type SpokenLanguage } from '~/i18n/languages';
import { useServices } from '../../services-context';
import { useEngineLabel } from '../hooks/use-engine-label';
import { getSpokenLanguageTag } from '../spoken-languages';

interface SpokenLanguageRowProps {
    language: SpokenLanguage;
    selectedTag: string;
    onSelect(languageTag: string): void;
}

/** A language with the engine that covers it. */
export function SpokenLanguageRow({ language, selectedTag, onSelect }: SpokenLanguageRowProps): ReactNode {
    const { device } = useServices().platform;
    const languageTag = getSpokenLanguageTag(language, device.getPreferredLanguages());
    const engineLabel = useEngineLabel(languageTag);
    return (
        <RadioRow
            title={language.name}
            description={language.name === language.englishName ? engineLabel : `${language.englishName} · ${engineLabel}`}
            isSelected={findSpokenLanguage(selectedTag) === language}
            onPress={() => onSelect(languageTag)}
        />
    );
}
