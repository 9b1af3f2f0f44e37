import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useObservable } from '~/hooks/use-observable';
import { ObservableValue } from '~/utils/observable-value';

const totalHeight = new ObservableValue(0);

/** Returns the combined height of the visible BottomBars. */
export function useBottomBarsHeight(): number {
    return useObservable(totalHeight);
}

/** A View around controls at the bottom of the window. The snackbar stays above it. */
export function BottomBar(viewProps: ViewProps): ReactNode {
    const [height, setHeight] = useState(0);
    const visibleHeight = useIsFocused() ? height : 0;

    useEffect(() => {
        totalHeight.setValue(totalHeight.getValue() + visibleHeight);
        return () => totalHeight.setValue(totalHeight.getValue() - visibleHeight);
    }, [visibleHeight]);

    return <View {...viewProps} onLayout={event => setHeight(Math.round(event.nativeEvent.layout.height))} />;
}
