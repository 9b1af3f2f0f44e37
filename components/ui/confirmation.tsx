import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';
import { Button, ButtonRow } from './button';
import { ModalHost, ModalPortal } from './modal-portal';
import { Text } from './text';

interface ConfirmationRequest {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

type ConfirmAction = (request: ConfirmationRequest) => Promise<boolean>;

interface PendingConfirmation extends ConfirmationRequest {
    onAnswer(isConfirmed: boolean): void;
}

const ConfirmationContext = createContext<ConfirmAction | null>(null);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): ConfirmAction {
    const confirmAction = use(ConfirmationContext);
    if (!confirmAction) throw new Error('useConfirmation requires a ConfirmationProvider');
    return confirmAction;
}

function ConfirmationDialog({ title, message, confirmLabel, cancelLabel, isDestructive, onAnswer }: PendingConfirmation): ReactNode {
    const { t } = useTranslation();
    return (
        <ModalPortal>
            <Modal
                visible
                onDismiss={() => onAnswer(false)}
                overlayAccessibilityLabel={t('actions.close')}
                contentContainerStyle={{ width: '88%', maxWidth: 400, maxHeight: '90%', alignSelf: 'center', borderRadius: 26 }}>
                <ScrollView
                    role="alertdialog"
                    aria-label={title}
                    className="grow-0 rounded-sheet border border-control bg-surface"
                    contentContainerClassName="gap-2 p-5">
                    <Text role="heading" variant="heading">
                        {title}
                    </Text>
                    {message !== undefined && <Text color="text-secondary">{message}</Text>}
                    <ButtonRow className="mt-3">
                        <Button variant="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={() => onAnswer(false)} />
                        <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={() => onAnswer(true)} />
                    </ButtonRow>
                </ScrollView>
            </Modal>
        </ModalPortal>
    );
}

/** Also hosts the portals of its children, so that a sheet can ask for a confirmation. */
export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
    const [pendingConfirmations, setPendingConfirmations] = useState<PendingConfirmation[]>([]);
    const confirmAction = useCallback<ConfirmAction>(request => {
        Keyboard.dismiss();
        return new Promise(resolve => {
            const confirmation: PendingConfirmation = {
                ...request,
                onAnswer(isConfirmed) {
                    setPendingConfirmations(confirmations => confirmations.filter(other => other !== confirmation));
                    resolve(isConfirmed);
                },
            };
            setPendingConfirmations(confirmations => [...confirmations, confirmation]);
        });
    }, []);
    return (
        <ConfirmationContext value={confirmAction}>
            <ModalHost>
                {children}
                {pendingConfirmations.length > 0 && <ConfirmationDialog {...pendingConfirmations[0]} />}
            </ModalHost>
        </ConfirmationContext>
    );
}
