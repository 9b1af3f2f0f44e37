import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { IconTile } from '~/components/ui/icon-tile';
import { ProgressBar } from '~/components/ui/progress-bar';
import { Text } from '~/components/ui/text';
import { useFormatters } from '~/features/interface-language/use-formatters';
import { useObservable } from '~/hooks/use-observable';
import type { CancellableTask } from '~/utils/cancellable-task';

interface TaskCardProps {
    icon: LucideIcon;
    title: string;
    caption?: string;
    message: string;
    task: CancellableTask;
    progressLabel: string;
    /** Replaced by the progress while the task runs. */
    children: ReactNode;
}

function TaskProgress({ label, percent, onCancel }: { label: string; percent: number; onCancel(): void }): ReactNode {
    const { t } = useTranslation();
    const { formatPercent } = useFormatters();
    return (
        <View className="-mb-3">
            <View className="flex-row gap-3">
                <Text aria-live="polite" weight="semibold" className="flex-1">
                    {label}
                </Text>
                <Text weight="semibold" color="info" isTabular>
                    {formatPercent(percent)}
                </Text>
            </View>
            <ProgressBar percent={percent > 0 ? percent : null} label={label} className="mt-2" />
            <View className="flex-row items-center gap-3">
                <Text variant="caption" color="text-secondary" className="flex-1 py-2">
                    {t('transcription.keepOpen')}
                </Text>
                <Button variant="link" size="small" label={t('actions.cancel')} onPress={onCancel} />
            </View>
        </View>
    );
}

export function TaskCard({ icon, title, caption, message, task, progressLabel, children }: TaskCardProps): ReactNode {
    const percent = useObservable(task.percent);
    return (
        <Card className="mt-3 gap-3 py-4">
            <View className="flex-row items-center gap-3">
                <IconTile icon={icon} />
                <View className="flex-1">
                    <Text role="heading" variant="row">
                        {title}
                    </Text>
                    {caption !== undefined && (
                        <Text variant="caption" color="text-secondary">
                            {caption}
                        </Text>
                    )}
                </View>
            </View>
            <Text color="text-secondary">{message}</Text>
            {percent === null ? children : <TaskProgress label={progressLabel} percent={percent} onCancel={() => task.cancelOperation()} />}
        </Card>
    );
}
