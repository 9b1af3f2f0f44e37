import { useTranslation } from 'react-i18next';
import type { SpeechModel } from '~/data/tables/speech-models';
import { useObservable } from '~/hooks/use-observable';
import type { CatalogModel } from '~/platform/model-runtime';
import { selectCaptureRecordingId } from '~/store/capture-slice';
import { useAppSelector } from '~/store/hooks';
import { useFormatters } from '../../interface-language/use-formatters';
import { useServices } from '../../services-context';
import { isConnectionAllowed, TRANSFER_PERCENT } from '../model-downloader';
import { getRequiredFreeBytes } from '../model-installation';

const MIN_DISPLAYED_REMAINING_MS = 1000;

interface DownloadStatus {
    message: string;
    needsMobileDataConsent?: boolean;
}

/** Describes a model that is downloading or has failed. */
export function useDownloadStatus(model: CatalogModel, speechModel: SpeechModel): DownloadStatus {
    const { t } = useTranslation();
    const { formatBytes, formatDuration } = useFormatters();
    const { models } = useServices();
    const connectionType = useObservable(models.connectionType);
    const activeDownload = useObservable(models.activeDownload);
    const isCapturing = useAppSelector(selectCaptureRecordingId) !== null;
    const progress = activeDownload?.modelId === model.id ? activeDownload : null;

    if (speechModel.error) return { message: t(`modelErrors.${speechModel.error}`, { size: formatBytes(getRequiredFreeBytes(model)) }) };
    if (progress && progress.phase !== 'transferring') return { message: t(`models.${progress.phase}`) };
    if (isCapturing && speechModel.progress >= TRANSFER_PERCENT) return { message: t('transcription.afterCapture') };
    if (connectionType === 'none') return { message: t('models.waitingForNetwork') };
    if (!isConnectionAllowed(connectionType, speechModel)) return { message: t('models.waitingForWifi'), needsMobileDataConsent: true };
    if (!progress) return { message: t('models.queued') };
    if (progress.remainingMs === undefined) return { message: t('models.transferring') };
    return { message: t('common.timeLeft', { duration: formatDuration(Math.max(progress.remainingMs, MIN_DISPLAYED_REMAINING_MS)) }) };
}
