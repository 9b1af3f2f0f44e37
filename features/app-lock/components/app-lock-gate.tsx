import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useObservable } from '~/hooks/use-observable';
import { useAppSelector } from '~/store/hooks';
import { useServices } from '../../services-context';
import { selectIsAppLockEnabled } from '../app-lock-service';
import { LockScreen } from './lock-screen';

/**
 * Hides its children while the app is locked. They stay mounted, which keeps the navigation state and any typed text.
 * They must include the portal host, so that sheets and dialogs are hidden too.
 */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
    const { appLock } = useServices();
    const isUserVerified = useObservable(appLock.isUserVerified);
    const isLocked = useAppSelector(selectIsAppLockEnabled) && !isUserVerified;
    return (
        <View className="flex-1">
            <View
                collapsable={false}
                aria-hidden={isLocked}
                className="flex-1"
                style={{ opacity: isLocked ? 0 : 1, pointerEvents: isLocked ? 'none' : 'auto' }}>
                {children}
            </View>
            {isLocked && <LockScreen />}
        </View>
    );
}
