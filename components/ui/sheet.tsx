import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '~/hooks/use-back-button';
import { ModalPortal } from './modal-portal';
import { Text } from './text';
import { useCloseRequest } from './use-close-request';

const TRANSITION_MS = 180;
const MAX_SHEET_WIDTH = 600;

export interface SheetVisibilityProps {
    isOpen: boolean;
    onClose(): void;
}

interface SheetProps extends SheetVisibilityProps {
    title: string;
    /** For a sheet that draws its own heading. Screen readers still read the title. */
    isTitleHidden?: boolean;
    /** A button beside the title. */
    titleAccessory?: ReactNode;
    /** Disables the swipe down, and asks before the backdrop or the back button closes the sheet. */
    hasUnsavedChanges?: boolean;
    children: ReactNode;
}

function SheetHandle(): ReactNode {
    return <View className="my-2.5 h-1 w-9 self-center rounded-full bg-waveform" />;
}

/** Replaces the library's default, which screen readers announce in English. */
function SheetBackground(): ReactNode {
    return <View className="absolute inset-0 rounded-t-sheet bg-surface" />;
}

function OpenSheet({ onClose, title, isTitleHidden, titleAccessory, hasUnsavedChanges = false, children }: SheetProps): ReactNode {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const requestClose = useCloseRequest(onClose, hasUnsavedChanges);
    useBackButton(true, requestClose);

    return (
        <View role="dialog" aria-label={title} aria-modal onAccessibilityEscape={requestClose} className="absolute inset-0 items-center">
            <Animated.View
                entering={FadeIn.duration(TRANSITION_MS)}
                exiting={FadeOut.duration(TRANSITION_MS)}
                style={StyleSheet.absoluteFill}>
                <Pressable role="button" aria-label={t('actions.close')} onPress={requestClose} className="flex-1 bg-scrim/50" />
            </Animated.View>
            <Animated.View exiting={SlideOutDown.duration(TRANSITION_MS)} style={styles.frame}>
                <BottomSheet
                    accessible={false}
                    accessibilityRole="none"
                    accessibilityLabel={null}
                    topInset={insets.top + 8}
                    enablePanDownToClose={!hasUnsavedChanges}
                    keyboardBlurBehavior="restore"
                    handleComponent={SheetHandle}
                    backgroundComponent={SheetBackground}
                    onClose={onClose}>
                    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                        <View className="gap-3 px-5" style={{ paddingBottom: Math.max(insets.bottom, 20) }}>
                            {!isTitleHidden && (
                                <View className="min-h-11 flex-row items-center gap-3">
                                    <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
                                        {title}
                                    </Text>
                                    {titleAccessory}
                                </View>
                            )}
                            {children}
                        </View>
                    </BottomSheetScrollView>
                </BottomSheet>
            </Animated.View>
        </View>
    );
}

/**
 * A bottom sheet that fits its content and scrolls. Its children are 12 pt apart and mounted only while it is open.
 * It renders in a portal above the navigator: close it before navigating, and use the `router` object inside it.
 */
export function Sheet(sheetProps: SheetProps): ReactNode {
    if (!sheetProps.isOpen) return null;
    return (
        <ModalPortal>
            <OpenSheet {...sheetProps} />
        </ModalPortal>
    );
}

const styles = StyleSheet.create({ frame: { flex: 1, width: '100%', maxWidth: MAX_SHEET_WIDTH, pointerEvents: 'box-none' } });
