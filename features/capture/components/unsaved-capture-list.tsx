import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Text } from '~/components/ui/text';
import { useServices } from '~/features/services-context';
import type { UnsavedCapture } from '~/store/capture-slice';
import { useAppSelector } from '~/store/hooks';
import { selectRecording } from '~/store/recordings-slice';

const MESSAGE_KEYS = {
    saving: 'capture.addingToLibrary',
    'storage-full': 'captureProblem.unsavedStorageFull',
    failed: 'captureProblem.unsavedFailed',
} as const satisfies Record<UnsavedCapture['status'], string>;

function UnsavedCaptureCard({ recordingId, status }: UnsavedCapture): ReactNode {
    const { t } = useTranslation();
    const { capture } = useServices();
    const title = useAppSelector(state => selectRecording(state, recordingId)?.title);
    return (
        <Card className="gap-1 pb-3 pt-4">
            <Text variant="row">{title}</Text>
            <Text role="alert" variant="caption" color={status === 'saving' ? 'text-secondary' : 'warning'}>
                {t(MESSAGE_KEYS[status])}
            </Text>
            <Button
                size="small"
                variant="tinted"
                icon={RotateCcw}
                label={t('actions.retry')}
                isBusy={status === 'saving'}
                onPress={() => capture.retryUnsavedCaptures()}
                className="mt-1"
            />
        </Card>
    );
}

/** The audio that is on the phone but not in the library yet. */
export function UnsavedCaptureList(): ReactNode {
    const unsavedCaptures = useAppSelector(state => state.capture.unsavedCaptures);
    return Object.values(unsavedCaptures).map(unsavedCapture => (
        <UnsavedCaptureCard key={unsavedCapture.recordingId} {...unsavedCapture} />
    ));
}
