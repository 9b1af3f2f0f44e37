import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { I18nManager, View, type TextInputProps } from 'react-native';
import { useIosAnnouncement } from '~/hooks/use-ios-announcement';
import { useThemeColors } from '~/theme/colors';
import { TEXT_VARIANTS } from '~/theme/typography';
import { Text } from './text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
    label: string;
    /** Hides the label from view where the sheet's title says the same. Screen readers still read it. */
    isLabelHidden?: boolean;
    error?: string | null;
}

/**
 * A text input for a Sheet, which keeps it above the keyboard. Pass defaultValue when the text state lives outside the Sheet:
 * a portal delivers new props one render late, which makes the cursor of a controlled input jump.
 */
export function TextField({ label, isLabelHidden, error, ...inputProps }: TextFieldProps): ReactNode {
    const colors = useThemeColors();
    const [isFocused, setIsFocused] = useState(false);
    const validBorderColor = isFocused ? colors.primary : colors.waveform;
    useIosAnnouncement(error);
    return (
        <View className="gap-1.5">
            {!isLabelHidden && (
                <Text variant="caption" weight="semibold" color="text-secondary">
                    {label}
                </Text>
            )}
            <BottomSheetTextInput
                aria-label={label}
                placeholderTextColor={colors['text-secondary']}
                cursorColor={colors.primary}
                textAlignVertical={inputProps.multiline ? 'top' : 'center'}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={{
                    minHeight: inputProps.multiline ? 132 : 52,
                    maxHeight: 220,
                    paddingHorizontal: 14,
                    paddingVertical: 12,
                    borderRadius: 14,
                    borderWidth: 1.5,
                    borderColor: error ? colors.danger : validBorderColor,
                    color: colors.text,
                    fontSize: TEXT_VARIANTS.transcript.fontSize,
                    // Unlike Text, TextInput does not swap its alignment in a right-to-left layout.
                    textAlign: I18nManager.isRTL ? 'right' : 'auto',
                }}
                {...inputProps}
            />
            {error ? (
                <Text role="alert" aria-live="polite" variant="caption" color="danger">
                    {error}
                </Text>
            ) : null}
        </View>
    );
}
