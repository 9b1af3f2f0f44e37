import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '~/features/services-context';
import { LocalOnlyToggle } from '~/features/sync/components/local-only-toggle';
import { useAppSelector } from '~/store/hooks';

export function CaptureLocalOnlyToggle(): ReactNode {
    const { capture } = useServices();
    const isLocalOnly = useAppSelector(state => state.capture.isLocalOnly);
    return (
        <View className="items-center">
            <LocalOnlyToggle isLocalOnly={isLocalOnly} onChange={value => capture.setLocalOnly(value)} />
        </View>
    );
}
