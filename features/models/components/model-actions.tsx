import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '~/components/ui/button';
import { useConfirmation } from '~/components/ui/confirmation';
import { IconButton } from '~/components/ui/icon-button';
import type { SpeechModel } from '~/data/tables/speech-models';
import type { CatalogModel } from '~/platform/model-runtime';
import { useAppDispatch } from '~/store/hooks';
import { settingsChanged } from '~/store/settings-slice';
import { useServices } from '../../services-context';
import { createEnginePreference } from '../engine-selection';
import { fitsInMemory, hasLanguage } from '../model-ranking';

const ICON_BUTTON_PROPS = { iconSize: 18, variant: 'muted', isRound: true } as const;

interface ModelActionsProps {
    model: CatalogModel;
    language: string;
    state: SpeechModel['state'] | 'absent';
    isInUse: boolean;
}

export function ModelActions({ model, language, state, isInUse }: ModelActionsProps): ReactNode {
    const { t } = useTranslation();
    const { models, platform } = useServices();
    const dispatch = useAppDispatch();
    const confirmAction = useConfirmation();
    const downloadModel = (): void => models.downloadModel(model.id, language);
    const selectModel = (): void => void dispatch(settingsChanged(createEnginePreference(model.id)));
    const addModelName = (actionLabel: string): string => t('models.action', { action: actionLabel, name: model.name });
    const getButtonProps = (label: string) => ({ label, 'aria-label': addModelName(label), variant: 'tinted', size: 'small' }) as const;

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('models.deleteTitle', { name: model.name }),
            message: t('models.deleteMessage'),
            confirmLabel: t('actions.delete'),
            isDestructive: true,
        });
        if (isConfirmed) await models.deleteModel(model.id);
    }

    if (state === 'absent') {
        const isTooLarge = !fitsInMemory(model, platform.device.totalMemoryBytes);
        return <Button {...getButtonProps(t('models.get'))} icon={Download} disabled={isTooLarge} onPress={downloadModel} />;
    }
    if (state === 'downloading') {
        return (
            <IconButton
                icon={X}
                {...ICON_BUTTON_PROPS}
                label={addModelName(t('actions.cancel'))}
                onPress={() => models.deleteModel(model.id)}
            />
        );
    }
    const canSelect = state === 'ready' && !isInUse && hasLanguage(model, language);
    return (
        <View className="flex-row items-center gap-1">
            {state === 'failed' && <Button {...getButtonProps(t('actions.retry'))} onPress={downloadModel} />}
            {canSelect && <Button {...getButtonProps(t('models.use'))} onPress={selectModel} />}
            <IconButton icon={Trash} {...ICON_BUTTON_PROPS} label={addModelName(t('actions.delete'))} onPress={confirmDeletion} />
        </View>
    );
}
