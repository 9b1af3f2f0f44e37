import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The frame of every screen: the canvas, the top and side safe areas, and a centered column on a tablet. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <View
            className="flex-1 items-center bg-background"
            style={{ paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) }}>
            <View className="w-full max-w-content flex-1">{children}</View>
        </View>
    );
}

/** Returns the padding for the end of scrolling content. The bottom inset is 0 above the tab bar and above the recording bar. */
export function useContentBottomPadding(): number {
    return useSafeAreaInsets().bottom + 16;
}

/** The scrolling body of a screen, with the side margins for cards. */
export function ScreenScrollView({ contentContainerClassName, children, ...scrollViewProps }: ScrollViewProps): ReactNode {
    const paddingBottom = useContentBottomPadding();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            className="flex-1"
            contentContainerStyle={{ flexGrow: 1, paddingBottom }}
            {...scrollViewProps}>
            <View className={clsx('grow px-4', contentContainerClassName)}>{children}</View>
        </ScrollView>
    );
}
