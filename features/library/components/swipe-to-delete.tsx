import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';

interface SwipeToDeleteProps {
    isEnabled: boolean;
    /** Asks for confirmation and deletes. The row stays open until it resolves. */
    onDelete(): Promise<unknown>;
    children: ReactNode;
}

function DeleteIndicator(): ReactNode {
    const { t } = useTranslation();
    return (
        <View aria-hidden className="min-w-28 items-center justify-center gap-1 bg-danger-strong px-4">
            <Icon icon={Trash} color="on-accent" />
            <Text variant="caption" weight="semibold" color="on-accent">
                {t('actions.delete')}
            </Text>
        </View>
    );
}

function renderDeleteIndicator(): ReactNode {
    return <DeleteIndicator />;
}

export function SwipeToDelete({ isEnabled, onDelete, children }: SwipeToDeleteProps): ReactNode {
    const swipeableRef = useRef<SwipeableMethods>(null);
    // Swipeable's sides are physical.
    const actionProps = I18nManager.isRTL ? { renderLeftActions: renderDeleteIndicator } : { renderRightActions: renderDeleteIndicator };

    async function handleOpen(): Promise<void> {
        await onDelete();
        swipeableRef.current?.close();
    }

    return (
        <Swipeable
            ref={swipeableRef}
            enabled={isEnabled}
            overshootLeft={false}
            overshootRight={false}
            onSwipeableOpen={handleOpen}
            {...actionProps}>
            {children}
        </Swipeable>
    );
}
