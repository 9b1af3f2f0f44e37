import { groupBy, orderBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '~/components/layout/screen';
import { StackHeader } from '~/components/layout/screen-header';
import { Button } from '~/components/ui/button';
import { CardList } from '~/components/ui/card-list';
import { EmptyState } from '~/components/ui/empty-state';
import { IconButton } from '~/components/ui/icon-button';
import { ListRow } from '~/components/ui/list-row';
import { ScreenIntro } from '~/components/ui/screen-intro';
import type { Correction } from '~/data/tables/corrections';
import { correctionRemoved, correctionSaved, selectAllCorrections } from '~/store/corrections-slice';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { useFormatters } from '../interface-language/use-formatters';
import { useServices } from '../services-context';
import { AddCorrectionSheet } from './components/add-correction-sheet';

function CorrectionRow({ correction }: { correction: Correction }): ReactNode {
    const { t } = useTranslation();
    const { notices } = useServices();
    const dispatch = useAppDispatch();
    const text = correction.replacementText;

    function deleteCorrection(): void {
        dispatch(correctionRemoved(correction.id));
        notices.showNotice({
            message: t('vocabulary.deleted', { text }),
            action: { label: t('actions.undo'), onPress: () => dispatch(correctionSaved(correction)) },
        });
    }

    return (
        <ListRow
            title={text}
            description={t('vocabulary.replaces', { text: correction.originalText })}
            trailing={
                <IconButton
                    icon={Trash}
                    iconSize={18}
                    variant="plain"
                    className="-me-2"
                    label={t('vocabulary.delete', { text })}
                    onPress={deleteCorrection}
                />
            }
        />
    );
}

function CorrectionList({ corrections }: { corrections: Correction[] }): ReactNode {
    const { t } = useTranslation();
    const { formatLanguageName } = useFormatters();
    const correctionsByLanguage = groupBy(orderBy(corrections, ['updatedAt'], ['desc']), ({ language }) => formatLanguageName(language));
    return (
        <CardList
            header={<ScreenIntro text={t('vocabulary.intro')} />}
            sections={Object.entries(correctionsByLanguage).map(([title, items]) => ({ title, items }))}
            getKey={correction => correction.id}
            renderRow={correction => <CorrectionRow correction={correction} />}
        />
    );
}

export function VocabularyScreen(): ReactNode {
    const { t } = useTranslation();
    const corrections = useAppSelector(selectAllCorrections);
    const [isAdding, setIsAdding] = useState(false);
    const addButtonProps = { icon: Plus, label: t('vocabulary.add'), onPress: () => setIsAdding(true) };
    return (
        <Screen>
            <StackHeader title={t('vocabulary.title')}>{corrections.length > 0 && <IconButton {...addButtonProps} />}</StackHeader>
            {corrections.length > 0 ? (
                <CorrectionList corrections={corrections} />
            ) : (
                <ScreenScrollView>
                    <EmptyState icon={SpellCheck} title={t('vocabulary.emptyTitle')} message={t('vocabulary.emptyMessage')}>
                        <Button {...addButtonProps} />
                    </EmptyState>
                </ScreenScrollView>
            )}
            {isAdding && <AddCorrectionSheet onClose={() => setIsAdding(false)} />}
        </Screen>
    );
}
