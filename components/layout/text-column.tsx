import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

interface TextColumnProps extends Omit<ViewProps, 'style'> {
    /** In points at the default text size. It scales with the system text size. */
    minWidth: number;
}

/** Fills a wrapping row. A sibling that would leave the column less than minWidth moves to its own line. */
export function TextColumn({ minWidth, ...viewProps }: TextColumnProps): ReactNode {
    const { fontScale } = useWindowDimensions();
    return <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale }} {...viewProps} />;
}
