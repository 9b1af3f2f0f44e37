import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '~/components/ui/banner';
import { useObservable } from '~/hooks/use-observable';
import { useFormatters } from '../../interface-language/use-formatters';
import { useServices } from '../../services-context';
import { useEngineAvailability, useEngineChoice } from '../hooks/use-engine-availability';
import { findRecommendedModel, rankModels } from '../model-ranking';
import { findSystemTag } from '../system-language-tags';
import { ModelCard } from './model-card';

function LanguagePackOffer({ language, systemTag }: { language: string; systemTag: string }): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const { languagePacks } = useServices();
    const isPending = useObservable(languagePacks.pendingTag) === systemTag;
    return (
        <Banner
            icon={Download}
            tone="info"
            message={isPending ? t('engine.packPending') : t('engine.packOffer', { language: formatLanguageName(language) })}
            action={{ label: t('models.get'), isBusy: isPending, onPress: () => void languagePacks.installLanguagePack(systemTag) }}
        />
    );
}

function ModelOffer({ language }: { language: string }): ReactNode {
    const { t } = useTranslation();
    const { formatBytes, formatLanguageName } = useFormatters();
    const { platform, models } = useServices();
    const model = findRecommendedModel(platform.modelCatalog, language, platform.device.totalMemoryBytes);
    if (!model) return <Banner icon={CircleAlert} message={t('engine.noOffer', { language: formatLanguageName(language) })} />;
    return (
        <Banner
            icon={Download}
            tone="info"
            message={t('engine.modelOffer', { language: formatLanguageName(language), size: formatBytes(model.sizeBytes) })}
            action={{ label: t('models.get'), onPress: () => models.downloadModel(model.id, language) }}
        />
    );
}

/** Offers the language pack or model that language needs, and then shows its download. Renders nothing when an engine is ready. */
export function MissingEngineBanner({ language }: { language: string }): ReactNode {
    const availability = useEngineAvailability();
    const choice = useEngineChoice(language);
    if (!availability || choice) return null;

    const { catalog, speechModels, systemLanguages } = availability;
    const requestedModel = rankModels(catalog, language).find(model => speechModels.some(({ id }) => id === model.id));
    if (requestedModel) return <ModelCard model={requestedModel} language={language} className="border border-control" />;
    const systemTag = findSystemTag(language, systemLanguages.installable);
    return systemTag ? <LanguagePackOffer language={language} systemTag={systemTag} /> : <ModelOffer language={language} />;
}
