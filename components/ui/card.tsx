import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

/** A surface with 16 pt side padding. Add py-4 unless it holds ListRows. */
export function Card({ className, ...viewProps }: ViewProps): ReactNode {
    return <View className={clsx('rounded-card bg-surface px-4', className)} {...viewProps} />;
}

export function Divider({ className }: { className?: string }): ReactNode {
    return <View className={clsx('h-px bg-control', className)} />;
}

/** A card with a divider between its direct children. */
export function RowCard({ children, className, ...viewProps }: ViewProps): ReactNode {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <Card className={clsx('py-1', className)} {...viewProps}>
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

/** The caption above a card, with the spacing between sections. */
export function SectionTitle({ title, icon }: { title: string; icon?: LucideIcon }): ReactNode {
    return (
        <View className="flex-row items-center gap-1.5 px-4 pb-1.5 pt-4">
            {icon && <Icon icon={icon} size={14} color="text-secondary" />}
            <Text role="heading" variant="caption" weight="semibold" color="text-secondary" className="shrink">
                {title}
            </Text>
        </View>
    );
}
