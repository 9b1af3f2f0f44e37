import { useId, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useObservableSelector } from '~/hooks/use-observable';
import { ObservableValue } from '~/utils/observable-value';

/** In opening order. */
const openModalIds = new ObservableValue<string[]>([]);

/** Android has no modal views, and the flag on iOS hides only sibling views, so each covered layer hides itself from screen readers. */
function Layer({ modalId, children }: { modalId?: string; children: ReactNode }): ReactNode {
    const isCovered = useObservableSelector(openModalIds, modalIds => modalIds.at(-1) !== modalId);
    return (
        <View
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            style={styles.layer}>
            {children}
        </View>
    );
}

/** Hosts the portals of its children. */
export function ModalHost({ children }: { children: ReactNode }): ReactNode {
    return (
        <Portal.Host>
            <Layer>{children}</Layer>
        </Portal.Host>
    );
}

/** A portal that confines screen readers to its children. */
export function ModalPortal({ children }: { children: ReactNode }): ReactNode {
    const modalId = useId();
    useLayoutEffect(() => {
        openModalIds.setValue([...openModalIds.getValue(), modalId]);
        return () => openModalIds.setValue(openModalIds.getValue().filter(id => id !== modalId));
    }, [modalId]);

    return (
        <Portal>
            <Layer modalId={modalId}>{children}</Layer>
        </Portal>
    );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
