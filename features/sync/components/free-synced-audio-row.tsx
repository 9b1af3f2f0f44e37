import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/ui/button';
import { Divider } from '~/components/ui/card';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useAppSelector } from '~/store/hooks';
import { useAudioRemoval } from '../hooks/use-audio-removal';
import { selectRemovableRecordings } from '../sync-selectors';

export function FreeSyncedAudioRow(): ReactNode {
    const { t } = useTranslation();
    const { formatBytes } = useFormatters();
    const confirmAndRemoveAudio = useAudioRemoval();
    const recordings = useAppSelector(selectRemovableRecordings);
    const isRemovingAudio = useAppSelector(state => state.sync.isRemovingAudio);
    if (recordings.length === 0) return null;

    const size = formatBytes(sumBy(recordings, recording => recording.audioBytes));
    return (
        <>
            <Divider />
            <Button
                variant="link"
                className="self-start"
                label={isRemovingAudio ? t('audioRemoval.checking') : t('audioRemoval.removeAll', { size })}
                isBusy={isRemovingAudio}
                onPress={() => confirmAndRemoveAudio(recordings)}
            />
        </>
    );
}
