import { clsx } from 'clsx';
import { xor } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, SectionTitle } from '~/components/ui/card';
import { Icon } from '~/components/ui/icon';
import { Text } from '~/components/ui/text';
import type { DesktopResult } from '~/data/tables/sync';
import { desktopResultUpdated, selectDesktopResults } from '~/store/desktop-results-slice';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { selectRecording } from '~/store/recordings-slice';

function ActionItemRow({ result, actionItem }: { result: DesktopResult; actionItem: string }): ReactNode {
    const dispatch = useAppDispatch();
    const isCompleted = result.completedActionItems.includes(actionItem);

    function toggleCompletion(): void {
        dispatch(
            desktopResultUpdated({ id: result.id, changes: { completedActionItems: xor(result.completedActionItems, [actionItem]) } }),
        );
    }

    return (
        <Pressable
            role="checkbox"
            aria-checked={isCompleted}
            onPress={toggleCompletion}
            className="min-h-11 flex-row gap-2.5 py-[11px] active:opacity-60">
            <Icon icon={isCompleted ? CircleCheck : Circle} size={22} color={isCompleted ? 'info' : 'text-secondary'} />
            <Text color={isCompleted ? 'text-secondary' : 'text'} className={clsx('flex-1', isCompleted && 'line-through')}>
                {actionItem}
            </Text>
        </Pressable>
    );
}

function ResultSection({ result }: { result: DesktopResult }): ReactNode {
    const { t } = useTranslation();
    return (
        <View>
            <SectionTitle icon={Monitor} title={t('desktopResults.from', { name: result.deviceName })} />
            <View className="gap-2.5">
                {result.summary !== '' && (
                    <Card className="gap-1.5 py-4">
                        <Text role="heading" variant="row" weight="semibold">
                            {t('desktopResults.summary')}
                        </Text>
                        <Text selectable>{result.summary}</Text>
                    </Card>
                )}
                {result.actionItems.length > 0 && (
                    <Card className="pb-1.5 pt-4">
                        <Text role="heading" variant="row" weight="semibold">
                            {t('desktopResults.actionItems')}
                        </Text>
                        {result.actionItems.map(actionItem => (
                            <ActionItemRow key={actionItem} result={result} actionItem={actionItem} />
                        ))}
                    </Card>
                )}
            </View>
        </View>
    );
}

export function DesktopResults({ recordingId }: { recordingId: string }): ReactNode {
    const { t } = useTranslation();
    const isLocal = useAppSelector(state => selectRecording(state, recordingId)?.syncState === 'local');
    const results = useAppSelector(state => selectDesktopResults(state, recordingId));
    const visibleResults = results.filter(result => result.summary !== '' || result.actionItems.length > 0);

    if (visibleResults.length > 0) return visibleResults.map(result => <ResultSection key={result.id} result={result} />);
    return (
        <View>
            <SectionTitle icon={Monitor} title={t('desktopResults.title')} />
            <Card className="py-4">
                <Text color="text-secondary">{t(isLocal ? 'desktopResults.unpairedPlaceholder' : 'desktopResults.placeholder')}</Text>
            </Card>
        </View>
    );
}
