import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from './list-row';
import { Sheet, type SheetVisibilityProps } from './sheet';

export interface SheetAction {
    label: string;
    description?: string;
    icon: LucideIcon;
    isDestructive?: boolean;
    isDisabled?: boolean;
    /** Runs after the sheet's onClose, so it can open another sheet. */
    onPress(): void;
}

interface ActionSheetProps extends SheetVisibilityProps {
    title: string;
    actions: SheetAction[];
    /** Shown above the actions. */
    children?: ReactNode;
}

export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactNode {
    function runAction(action: SheetAction): void {
        sheetProps.onClose();
        action.onPress();
    }

    return (
        <Sheet {...sheetProps}>
            {children}
            <View>
                {actions.map(action => (
                    <ListRow
                        key={action.label}
                        title={action.label}
                        description={action.description}
                        icon={action.icon}
                        color={action.isDestructive ? 'danger' : 'text'}
                        disabled={action.isDisabled}
                        onPress={() => runAction(action)}
                    />
                ))}
            </View>
        </Sheet>
    );
}
