import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { DirectionView, getLanguageDirection } from '~/components/ui/direction-view';
import { Text } from '~/components/ui/text';
import type { Token } from '~/features/corrections/tokens';
import { hasOverlap, type TextRange } from '~/utils/text-range';

interface TokenPickerProps {
    text: string;
    /** BCP-47 tag of text. */
    language: string;
    tokens: Token[];
    /** Makes the tokens checkboxes. */
    selection?: TextRange;
    disabledToken?: Token;
    onPressToken(token: Token): void;
}

/** Shows each word, or each character of a script without spaces, as a touch target. */
export function TokenPicker({ text, language, tokens, selection, disabledToken, onPressToken }: TokenPickerProps): ReactNode {
    return (
        <DirectionView direction={getLanguageDirection(language)} className="flex-row flex-wrap gap-1.5">
            {tokens.map(token => {
                const isSelected = selection && hasOverlap(token, selection);
                return (
                    <Pressable
                        key={token.startIndex}
                        role={selection ? 'checkbox' : 'button'}
                        aria-checked={isSelected}
                        disabled={token === disabledToken}
                        className={clsx(
                            'min-h-11 min-w-11 max-w-full items-center justify-center rounded-chip px-3 active:opacity-60',
                            isSelected ? 'bg-primary-strong' : 'bg-surface-muted',
                            token === disabledToken && 'opacity-40',
                        )}
                        onPress={() => onPressToken(token)}>
                        <Text variant="transcript" color={isSelected ? 'on-accent' : 'text'}>
                            {text.slice(token.startIndex, token.endIndex)}
                        </Text>
                    </Pressable>
                );
            })}
        </DirectionView>
    );
}
