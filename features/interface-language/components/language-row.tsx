import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import type { InterfaceLanguage } from '~/i18n/languages';
import { LOCALES } from '~/i18n/locale-index';
import { useFormatters } from '../use-formatters';

interface LanguageRowProps {
    language: InterfaceLanguage;
    description: string;
    isSelected: boolean;
    onPress(): void;
}

export function LanguageRow({ language, description, isSelected, onPress }: LanguageRowProps): ReactNode {
    const { t } = useTranslation();
    const { completeness } = LOCALES[language.code];
    const percent = useFormatters().formatPercent(completeness);
    return (
        <Pressable
            role="radio"
            aria-checked={isSelected}
            aria-label={[language.name, description, t('appLanguage.completeness', { percent })].join(', ')}
            onPress={onPress}
            className="min-h-[60px] flex-row items-center gap-3 py-2 active:opacity-60">
            <View className="flex-1">
                <Text variant="row">{language.name}</Text>
                <Text variant="caption" color="text-secondary">
                    {description}
                </Text>
            </View>
            {isSelected && <Icon icon={Check} color="info" />}
            <View className="items-end gap-0.5">
                <Text variant="caption" color="text-secondary" isTabular>
                    {percent}
                </Text>
                <View className="h-1 w-[52px] flex-row rounded-full bg-control">
                    <View
                        className={clsx('rounded-full', completeness === 100 ? 'bg-success' : 'bg-primary')}
                        style={{ width: `${completeness}%` }}
                    />
                </View>
            </View>
        </Pressable>
    );
}
