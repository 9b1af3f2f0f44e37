import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { Button, ButtonRow } from './button';
import { Sheet, type SheetVisibilityProps } from './sheet';
import { TextField } from './text-field';
import { useCloseRequest } from './use-close-request';

interface TextPromptSheetProps extends SheetVisibilityProps {
    title: string;
    label: string;
    initialValue?: string;
    /** Defaults to "Save". */
    submitLabel?: string;
    isEmptyAllowed?: boolean;
    /** Returns a message for an invalid trimmed value, or null. */
    validateValue?(value: string): string | null;
    /** Receives the trimmed value, after onClose. */
    onSubmit(value: string): void;
    inputProps?: Pick<
        TextInputProps,
        'multiline' | 'maxLength' | 'placeholder' | 'keyboardType' | 'autoCapitalize' | 'autoCorrect' | 'selectTextOnFocus'
    >;
}

function OpenTextPromptSheet({
    onClose,
    title,
    label,
    initialValue = '',
    submitLabel,
    isEmptyAllowed,
    validateValue,
    onSubmit,
    inputProps,
}: TextPromptSheetProps): ReactNode {
    const { t } = useTranslation();
    const [text, setText] = useState(initialValue);
    const [error, setError] = useState<string | null>(null);
    const value = text.trim();
    const canSubmit = isEmptyAllowed || value !== '';
    const hasUnsavedChanges = text !== initialValue;
    const requestClose = useCloseRequest(onClose, hasUnsavedChanges);

    function changeText(newText: string): void {
        setText(newText);
        setError(null);
    }

    function submitValue(): void {
        if (!canSubmit) return;
        const validationError = validateValue?.(value) ?? null;
        setError(validationError);
        if (validationError) return;
        onClose();
        onSubmit(value);
    }

    return (
        <Sheet isOpen onClose={onClose} title={title} hasUnsavedChanges={hasUnsavedChanges}>
            <TextField
                autoFocus
                label={label}
                isLabelHidden={label === title}
                defaultValue={initialValue}
                error={error}
                onChangeText={changeText}
                onSubmitEditing={inputProps?.multiline ? undefined : submitValue}
                {...inputProps}
            />
            <ButtonRow>
                <Button variant="secondary" label={t('actions.cancel')} onPress={requestClose} />
                <Button label={submitLabel ?? t('actions.save')} disabled={!canSubmit} onPress={submitValue} />
            </ButtonRow>
        </Sheet>
    );
}

/** A sheet with one text field. The field starts from initialValue each time the sheet opens. */
export function TextPromptSheet(promptProps: TextPromptSheetProps): ReactNode {
    return promptProps.isOpen ? <OpenTextPromptSheet {...promptProps} /> : null;
}
