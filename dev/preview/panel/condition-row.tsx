import type { ReactNode } from 'react';
import type { Conditions } from '~/dev/server/conditions';
import { useObservable } from '~/hooks/use-observable';
import type { PreviewControls } from '../preview-controls';
import type { ConditionField } from './condition-fields';

export function ConditionRow({ controls, field }: { controls: PreviewControls; field: ConditionField }): ReactNode {
    const { name, label, options, requiresRelaunch } = field;
    const currentValue = useObservable(controls.connection.conditions)[name];

    async function setValue(value: Conditions[keyof Conditions]): Promise<void> {
        await controls.connection.rpc.setConditions({ [name]: value });
        if (requiresRelaunch) controls.forceQuitAndRelaunch();
    }

    return (
        <div className="condition-row">
            <label htmlFor={name}>{label}</label>
            {options ? (
                <select id={name} value={String(currentValue)} onChange={event => setValue(options[event.target.selectedIndex][0])}>
                    {options.map(([value, optionLabel]) => (
                        <option key={optionLabel} value={String(value)}>
                            {optionLabel}
                        </option>
                    ))}
                </select>
            ) : (
                <button id={name} role="switch" aria-checked={currentValue === true} onClick={() => setValue(!currentValue)} />
            )}
        </div>
    );
}
