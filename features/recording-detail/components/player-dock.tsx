import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from '~/components/layout/bottom-bar';
import { IconTile } from '~/components/ui/icon-tile';
import { Text } from '~/components/ui/text';
import type { Recording } from '~/data/tables/recordings';
import { Player } from '~/features/playback/components/player';
import type { AudioAvailability } from '~/features/playback/hooks/use-audio-availability';
import { useServices } from '~/features/services-context';
import { RemovedAudioPanel } from '~/features/sync/components/removed-audio-panel';
import { FLOATING_SHADOW } from '~/theme/colors';
import { formatTimecode } from '~/utils/time-format';
import { useAddBookmark } from '../hooks/use-add-bookmark';

interface PlayerDockProps {
    recording: Recording;
    audioAvailability: AudioAvailability;
    onPlayOrSeek(): void;
}

function MissingAudioPanel(): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="flex-row items-center gap-3">
            <IconTile icon={FileX} tone="warning" />
            <View className="flex-1">
                <Text weight="semibold">{t('player.missingTitle')}</Text>
                <Text variant="caption" color="text-secondary">
                    {t('player.missingMessage')}
                </Text>
            </View>
        </View>
    );
}

export function PlayerDock({ recording, audioAvailability, onPlayOrSeek }: PlayerDockProps): ReactNode {
    const { t } = useTranslation();
    const { notices } = useServices();
    const insets = useSafeAreaInsets();
    const addBookmark = useAddBookmark(recording.id);

    function addBookmarkWithNotice(): void {
        const { offsetMs } = addBookmark();
        notices.showNotice({ message: t('marks.added', { time: formatTimecode(offsetMs) }) });
    }

    return (
        <BottomBar className="rounded-t-sheet bg-surface px-5" style={[FLOATING_SHADOW, { paddingBottom: Math.max(insets.bottom, 16) }]}>
            {audioAvailability === 'available' ? (
                <Player recording={recording} onPlayOrSeek={onPlayOrSeek} onAddBookmark={addBookmarkWithNotice} />
            ) : (
                <View className="pt-4">
                    {audioAvailability === 'removed' ? <RemovedAudioPanel recordingId={recording.id} /> : <MissingAudioPanel />}
                </View>
            )}
        </BottomBar>
    );
}
