import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, TextInput, View, type TextInputProps } from 'react-native';
import { useThemeColors } from '~/theme/colors';
import { TEXT_VARIANTS } from '~/theme/typography';
import { Icon } from './icon';
import { IconButton } from './icon-button';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'className'> {
    /** The placeholder, also read by screen readers. */
    label: string;
    value: string;
    onChangeText(value: string): void;
    onFocus?(): void;
}

/** A search input on the canvas. */
export function SearchField({ label, value, onChangeText, onFocus, className, ...inputProps }: SearchFieldProps): ReactNode {
    const { t } = useTranslation();
    const colors = useThemeColors();
    const [isFocused, setIsFocused] = useState(false);

    function handleFocus(): void {
        setIsFocused(true);
        onFocus?.();
    }

    return (
        <View
            className={clsx(
                'flex-row items-center gap-2 rounded-input border-[1.5px] bg-surface ps-3',
                isFocused ? 'border-primary' : 'border-surface',
                className,
            )}>
            <Icon icon={Search} size={18} color={isFocused ? 'text' : 'text-secondary'} />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors['text-secondary']}
                cursorColor={colors.primary}
                value={value}
                maxLength={MAX_QUERY_LENGTH}
                onChangeText={onChangeText}
                onFocus={handleFocus}
                onBlur={() => setIsFocused(false)}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                maxFontSizeMultiplier={1.5}
                className="min-h-11 min-w-0 flex-1 text-text"
                style={{ fontSize: TEXT_VARIANTS.body.fontSize, textAlign: I18nManager.isRTL ? 'right' : 'left' }}
                {...inputProps}
            />
            {value !== '' && (
                <IconButton icon={X} iconSize={17} variant="plain" label={t('actions.clear')} onPress={() => onChangeText('')} />
            )}
        </View>
    );
}
