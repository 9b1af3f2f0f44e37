import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { navigateBack } from '~/components/layout/screen-header';
import { IconButton } from '~/components/ui/icon-button';
import { Text } from '~/components/ui/text';
import type { Recording } from '~/data/tables/recordings';
import { useServices } from '~/features/services-context';

const TITLE_FADE_MS = 150;

interface DetailHeaderProps {
    recording: Recording;
    hasTranscript: boolean;
    /** The title takes the space of the Find button, which is also in the action sheet. */
    isTitleVisible: boolean;
    onFind(): void;
    onOpenActions(): void;
}

export function DetailHeader({ recording, hasTranscript, isTitleVisible, onFind, onOpenActions }: DetailHeaderProps): ReactNode {
    const { t } = useTranslation();
    const { exporter } = useServices();
    return (
        <View className="min-h-14 flex-row items-center gap-1 px-3.5">
            <IconButton icon={ArrowLeft} isDirectional label={t('actions.back')} onPress={navigateBack} />
            <View className="flex-1 px-2">
                {isTitleVisible && (
                    <Animated.View entering={FadeIn.duration(TITLE_FADE_MS)}>
                        <Text role="heading" variant="row" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.5}>
                            {recording.title}
                        </Text>
                    </Animated.View>
                )}
            </View>
            {!isTitleVisible && <IconButton icon={Search} label={t('detail.find')} disabled={!hasTranscript} onPress={onFind} />}
            <IconButton
                icon={Share}
                label={t('detail.shareTranscript')}
                disabled={!hasTranscript}
                onPress={() => exporter.shareTranscripts([recording.id], 'text')}
            />
            <IconButton icon={Ellipsis} label={t('actions.more')} onPress={onOpenActions} />
        </View>
    );
}
