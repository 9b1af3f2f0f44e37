import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export type Direction = 'ltr' | 'rtl';

/** Lays its children out in direction, whatever the direction of the interface language. */
export function DirectionView({ direction, ...viewProps }: Omit<ViewProps, 'style'> & { direction: Direction }): ReactNode {
    return <View style={{ direction }} {...viewProps} />;
}
