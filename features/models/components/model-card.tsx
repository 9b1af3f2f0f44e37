import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '~/components/ui/badge';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Icon } from '~/components/ui/icon';
import { ProgressBar } from '~/components/ui/progress-bar';
import { Text } from '~/components/ui/text';
import type { SpeechModel } from '~/data/tables/speech-models';
import type { CatalogModel } from '~/platform/model-runtime';
import { useAppSelector } from '~/store/hooks';
import { selectSpeechModel } from '~/store/speech-models-slice';
import { useFormatters } from '../../interface-language/use-formatters';
import { useServices } from '../../services-context';
import { useDownloadStatus } from '../hooks/use-download-status';
import { useEngineChoice } from '../hooks/use-engine-availability';
import { findRecommendedModel, fitsInMemory, isUnreliable } from '../model-ranking';
import { getModelSummary } from '../model-summary';
import { ModelActions } from './model-actions';

interface ModelCardProps {
    model: CatalogModel;
    /** The language that the badges refer to. */
    language: string;
}

function DownloadState({ model, speechModel }: { model: CatalogModel; speechModel: SpeechModel }): ReactNode {
    const { t } = useTranslation();
    const { formatPercent } = useFormatters();
    const { models } = useServices();
    const { message, needsMobileDataConsent } = useDownloadStatus(model, speechModel);
    if (speechModel.state === 'failed') {
        return (
            <View className="flex-row items-center gap-2">
                <Icon icon={CircleAlert} size={15} color="danger" />
                <Text role="alert" aria-live="polite" variant="caption" color="danger" className="flex-1">
                    {message}
                </Text>
            </View>
        );
    }
    return (
        <View className="gap-2">
            <ProgressBar percent={speechModel.progress} label={model.name} />
            <View className="flex-row gap-3">
                <Text variant="caption" color="text-secondary" className="flex-1">
                    {message}
                </Text>
                <Text variant="caption" color="text-secondary" isTabular>
                    {formatPercent(speechModel.progress)}
                </Text>
            </View>
            {needsMobileDataConsent && (
                <Button variant="tinted" size="small" label={t('models.useMobileData')} onPress={() => models.allowMobileData(model.id)} />
            )}
        </View>
    );
}

function ModelBadges({ model, language, isReady, isInUse }: ModelCardProps & { isReady: boolean; isInUse: boolean }): ReactNode {
    const { t } = useTranslation();
    const { modelCatalog, device } = useServices().platform;
    const isRecommended = findRecommendedModel(modelCatalog, language, device.totalMemoryBytes)?.id === model.id;
    const badges = [
        isReady && (
            <Badge key="ready" icon={Check} tone={isInUse ? 'success' : 'neutral'} label={t(isInUse ? 'models.inUse' : 'models.ready')} />
        ),
        isRecommended && !isInUse && <Badge key="recommended" icon={ThumbsUp} tone="info" label={t('models.recommended')} />,
        isUnreliable(model, language) && <Badge key="unreliable" icon={CircleAlert} tone="warning" label={t('models.unreliable')} />,
        !fitsInMemory(model, device.totalMemoryBytes) && <Badge key="memory" icon={CircleAlert} label={t('models.tooLarge')} />,
    ];
    return badges.some(Boolean) && <View className="flex-row flex-wrap gap-1.5">{badges}</View>;
}

/** One Text per item, so that a line never breaks inside one and right-to-left text cannot reorder them. */
function ModelFacts({ model }: { model: CatalogModel }): ReactNode {
    const { formatBytes } = useFormatters();
    return (
        <View accessible className="flex-row flex-wrap gap-x-1">
            {[model.name, '·', formatBytes(model.sizeBytes), '·', model.license].map((text, index) => (
                <Text key={index} variant="caption" color="text-secondary">
                    {text}
                </Text>
            ))}
        </View>
    );
}

export function ModelCard({ model, language, className }: ModelCardProps & { className?: string }): ReactNode {
    const { t } = useTranslation();
    const speechModel = useAppSelector(state => selectSpeechModel(state, model.id));
    const choice = useEngineChoice(language);
    const isInUse = choice?.engine === 'model' && choice.model.id === model.id;
    const isReady = speechModel?.state === 'ready';
    return (
        <Card role="group" aria-label={model.name} className={clsx('gap-2 py-3.5', className)}>
            <View className="flex-row flex-wrap items-center justify-end gap-x-2">
                <View className="min-w-[58%] flex-1">
                    <Text variant="row">{getModelSummary(t, model)}</Text>
                    <ModelFacts model={model} />
                </View>
                <ModelActions model={model} language={language} state={speechModel?.state ?? 'absent'} isInUse={isInUse} />
            </View>
            {speechModel && !isReady ? (
                <DownloadState model={model} speechModel={speechModel} />
            ) : (
                <ModelBadges model={model} language={language} isReady={isReady} isInUse={isInUse} />
            )}
        </Card>
    );
}
