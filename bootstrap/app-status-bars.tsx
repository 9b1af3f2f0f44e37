import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '~/components/ui/banner';
import { ActiveRecordingBar } from '~/features/capture/components/active-recording-bar';
import { selectCaptureRecordingId } from '~/store/capture-slice';
import { useAppSelector } from '~/store/hooks';
import type { RootState } from '~/store/store';

export function selectHasAppStatus(state: RootState): boolean {
    return state.app.hasCommitFailed || selectCaptureRecordingId(state) !== null;
}

/** States that concern every screen: unsaved changes and a running capture. */
export function AppStatusBars(): ReactNode {
    const { t } = useTranslation();
    const hasCommitFailed = useAppSelector(state => state.app.hasCommitFailed);
    return (
        <View className="w-full max-w-content self-center">
            {hasCommitFailed && <Banner tone="danger" icon={TriangleAlert} message={t('startup.commitFailed')} className="mx-4 my-2" />}
            <ActiveRecordingBar />
        </View>
    );
}
