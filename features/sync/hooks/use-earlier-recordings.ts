import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';
import { useAppSelector } from '~/store/hooks';
import { selectUnqueuedRecordings } from '../sync-selectors';

interface EarlierRecordings {
    /** Their number and total size. */
    description: string;
    sendAll(): void;
}

/** The recordings that the desktop has not been offered, or null when there are none. */
export function useEarlierRecordings(deviceId: string): EarlierRecordings | null {
    const { t } = useTranslation();
    const { formatBytes, formatNumber } = useFormatters();
    const { sync } = useServices();
    const recordings = useAppSelector(state => selectUnqueuedRecordings(state, deviceId), shallowEqual);
    if (recordings.length === 0) return null;

    const size = formatBytes(sumBy(recordings, recording => recording.audioBytes));
    const recordingIds = recordings.map(recording => recording.id);
    return {
        description: t('syncDevice.recordingTotal', { number: formatNumber(recordings.length), size }),
        sendAll: () => sync.queue.enqueueRecordings(recordingIds, deviceId),
    };
}
