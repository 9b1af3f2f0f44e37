import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '~/components/ui/badge';
import type { Recording } from '~/data/tables/recordings';
import { useFormatters } from '~/features/interface-language/use-formatters';

export function TranscriptStateBadge({ recording }: { recording: Recording }): ReactNode {
    const { t } = useTranslation();
    const { formatPercent } = useFormatters();
    switch (recording.transcriptState) {
        case 'none':
            return <Badge icon={CircleDashed} label={t('transcriptBadge.none')} />;
        case 'queued':
            return <Badge icon={Hourglass} label={t('transcriptBadge.queued')} />;
        case 'running': {
            const percent = formatPercent(recording.transcriptProgress);
            return <Badge icon={LoaderCircle} tone="info" label={t('transcriptBadge.running', { percent })} />;
        }
        case 'done':
            return <Badge icon={TextAlignStart} isIconOnly label={t('transcriptBadge.done')} />;
        case 'failed': {
            const label = recording.transcriptError === 'needs-model' ? t('transcriptBadge.needsModel') : t('transcriptBadge.failed');
            return <Badge icon={CircleAlert} tone="danger" label={label} />;
        }
    }
}
