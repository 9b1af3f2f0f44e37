import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '~/components/ui/confirmation';
import type { Recording } from '~/data/tables/recordings';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useServices } from '~/features/services-context';

/** Returns a function that asks for confirmation, then removes the local audio of the recordings. */
export function useAudioRemoval(): (recordings: Recording[]) => Promise<void> {
    const { t } = useTranslation();
    const { formatBytes } = useFormatters();
    const { sync } = useServices();
    const confirmAction = useConfirmation();

    return async recordings => {
        const isConfirmed = await confirmAction({
            title: t('audioRemoval.confirmTitle', { size: formatBytes(sumBy(recordings, recording => recording.audioBytes)) }),
            message: t('audioRemoval.confirmMessage'),
            confirmLabel: t('audioRemoval.confirm'),
            isDestructive: true,
        });
        if (isConfirmed) await sync.audioRemover.removeLocalAudio(recordings.map(recording => recording.id));
    };
}
