import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DirectionView, getLanguageDirection } from '~/components/ui/direction-view';
import { HighlightedText } from '~/components/ui/highlighted-text';
import { IconButton } from '~/components/ui/icon-button';
import { Text } from '~/components/ui/text';
import { listSpokenTokens } from '~/features/corrections/tokens';
import { hasOverlap, type TextRange } from '~/utils/text-range';
import { isUnspacedCharacter } from '~/utils/unspaced-scripts';
import { toggleToken } from '../editing/word-selection';
import { getSelectionContext } from '../transcript/excerpts';
import { TokenPicker } from './token-picker';

/** How many tokens the picker offers on each side of initialSelection. */
const NEIGHBOR_COUNTS = { spaced: 3, unspaced: 6 };

interface SelectionEditorProps {
    text: string;
    /** BCP-47 tag of text. */
    language: string;
    initialSelection: TextRange;
    selection: TextRange;
    onChange(selection: TextRange): void;
}

/** Shows the selection in its context. A script without spaces starts with the picker, because only the user knows where its words end. */
export function SelectionEditor({ text, language, initialSelection, selection, onChange }: SelectionEditorProps): ReactNode {
    const { t } = useTranslation();
    const isUnspaced = isUnspacedCharacter(text[initialSelection.startIndex]);
    const [isPickerVisible, setIsPickerVisible] = useState(isUnspaced);

    if (!isPickerVisible) {
        const context = getSelectionContext(text, selection);
        const direction = getLanguageDirection(language);
        return (
            <DirectionView direction={direction} className="-my-1.5 flex-row items-center">
                <HighlightedText
                    text={context.text}
                    ranges={[context.selection]}
                    color="text-secondary"
                    className="flex-1 py-1.5"
                    style={{ writingDirection: direction }}
                />
                <IconButton
                    icon={MoveHorizontal}
                    variant="plain"
                    label={t('wordCorrection.selectMore')}
                    onPress={() => setIsPickerVisible(true)}
                />
            </DirectionView>
        );
    }

    const tokens = listSpokenTokens(text);
    const neighborCount = isUnspaced ? NEIGHBOR_COUNTS.unspaced : NEIGHBOR_COUNTS.spaced;
    const firstIndex = tokens.findIndex(token => hasOverlap(token, initialSelection));
    const lastIndex = tokens.findLastIndex(token => hasOverlap(token, initialSelection));
    return (
        <View className="gap-1.5">
            <TokenPicker
                text={text}
                language={language}
                tokens={tokens.slice(Math.max(0, firstIndex - neighborCount), lastIndex + neighborCount + 1)}
                selection={selection}
                onPressToken={token => onChange(toggleToken(tokens, selection, token))}
            />
            <Text variant="caption" color="text-secondary">
                {t('wordCorrection.selectHint')}
            </Text>
        </View>
    );
}
