import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import MonitorCheck from 'lucide-react-native/icons/monitor-check';
import MonitorUp from 'lucide-react-native/icons/monitor-up';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '~/components/ui/badge';
import type { Recording } from '~/data/tables/recordings';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useAppSelector } from '~/store/hooks';
import { getSentPercent } from '../sync-rules';
import { selectRecordingItems } from '../sync-selectors';

interface SyncStateBadgeProps {
    recording: Recording;
    /** Shows the label in every state. Sending and failed always show it. */
    hasLabel?: boolean;
}

/** A separate component, so that only the row of the current transfer subscribes to its progress. */
function SendingBadge({ recordingId }: { recordingId: string }): ReactNode {
    const { t } = useTranslation();
    const { formatPercent } = useFormatters();
    const percent = useAppSelector(state => {
        const item = selectRecordingItems(state, recordingId).find(({ state: itemState }) => itemState === 'sending');
        return item ? getSentPercent(item) : 0;
    });
    return <Badge icon={ArrowUp} tone="info" label={t('syncState.sending', { percent: formatPercent(percent) })} />;
}

export function SyncStateBadge({ recording, hasLabel }: SyncStateBadgeProps): ReactNode {
    const { t } = useTranslation();
    switch (recording.syncState) {
        case 'sending':
            return <SendingBadge recordingId={recording.id} />;
        case 'failed':
            return <Badge icon={CircleAlert} tone="danger" label={t('syncState.failed')} />;
        case 'synced':
            return <Badge icon={MonitorCheck} tone="success" label={t('syncState.synced')} isIconOnly={!hasLabel} />;
        case 'queued':
            return <Badge icon={MonitorUp} label={t('syncState.queued')} isIconOnly={!hasLabel} />;
        case 'local':
            if (recording.isLocalOnly) return <Badge icon={Lock} label={t('syncState.localOnly')} isIconOnly={!hasLabel} />;
            return <Badge icon={Smartphone} label={t('syncState.local')} isIconOnly={!hasLabel} />;
    }
}
