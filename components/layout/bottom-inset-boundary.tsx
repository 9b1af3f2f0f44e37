import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface BottomInsetBoundaryProps {
    /** True when a bar below the children already covers the bottom safe area. */
    isInsetConsumed: boolean;
    children: ReactNode;
}

export function BottomInsetBoundary({ isInsetConsumed, children }: BottomInsetBoundaryProps): ReactNode {
    const insets = useSafeAreaInsets();
    const remainingInsets = useMemo(() => (isInsetConsumed ? { ...insets, bottom: 0 } : insets), [insets, isInsetConsumed]);
    return <SafeAreaInsetsContext.Provider value={remainingInsets}>{children}</SafeAreaInsetsContext.Provider>;
}
