import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/components/ui/button';
import { useIsPlaying } from '~/features/playback/hooks/use-is-playing';
import type { PlaybackFollower } from '../hooks/use-follow-playback';

/** Floats above the list after the user has scrolled during playback. */
export function FollowButton({ recordingId, follower }: { recordingId: string; follower: PlaybackFollower }): ReactNode {
    const { t } = useTranslation();
    const isPlaying = useIsPlaying(recordingId);
    if (!isPlaying || follower.isFollowing) return null;
    return (
        <Button
            size="small"
            icon={LocateFixed}
            label={t('detail.followPlayback')}
            className="absolute bottom-2 self-center"
            onPress={follower.startFollowing}
        />
    );
}
