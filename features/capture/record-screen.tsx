import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';
import { Screen, ScreenScrollView } from '~/components/layout/screen';
import { TabHeader } from '~/components/layout/screen-header';
import { selectActiveCapture } from '~/store/capture-slice';
import { useAppSelector } from '~/store/hooks';
import { useServices } from '../services-context';
import { refreshReadiness } from './capture-readiness';
import { ActiveCaptureView } from './components/active-capture-view';
import { LowStorageState, PermissionDeniedState } from './components/blocked-states';
import { ReadyState } from './components/ready-state';
import { UnsavedCaptureList } from './components/unsaved-capture-list';
import { useCaptureAnnouncements } from './hooks/use-capture-announcements';
import { MIN_FREE_BYTES_TO_START } from './storage-limits';

const FADE_IN = FadeIn.duration(200);

function ReadinessState(): ReactNode {
    const microphonePermission = useAppSelector(state => state.capture.microphonePermission);
    const freeBytes = useAppSelector(state => state.capture.freeBytes);
    if (microphonePermission === 'denied') return <PermissionDeniedState />;
    if (freeBytes !== null && freeBytes < MIN_FREE_BYTES_TO_START) return <LowStorageState freeBytes={freeBytes} />;
    return <ReadyState />;
}

function IdleView(): ReactNode {
    const { t } = useTranslation();
    const services = useServices();
    useFocusEffect(useCallback(() => void refreshReadiness(services), [services]));
    return (
        <>
            <TabHeader title={t('tabs.record')} />
            <ScreenScrollView contentContainerClassName="gap-2.5">
                <UnsavedCaptureList />
                <ReadinessState />
            </ScreenScrollView>
        </>
    );
}

export function RecordScreen(): ReactNode {
    const activeCapture = useAppSelector(selectActiveCapture);
    useCaptureAnnouncements();
    return (
        <Screen>
            <LayoutAnimationConfig skipEntering>
                <Animated.View key={activeCapture ? 'active' : 'idle'} entering={FADE_IN} style={{ flex: 1 }}>
                    {activeCapture ? <ActiveCaptureView activeCapture={activeCapture} /> : <IdleView />}
                </Animated.View>
            </LayoutAnimationConfig>
        </Screen>
    );
}
