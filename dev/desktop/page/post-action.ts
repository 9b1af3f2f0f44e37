import type { ActionName } from '../page-api';
import { getElement } from './dom';

/** Resolves to whether the action succeeded. A failure is shown in the element at errorSelector. */
export async function postAction(name: ActionName, body: object = {}, errorSelector = '#page-error'): Promise<boolean> {
    const errorElement = getElement(errorSelector);
    try {
        const response = await fetch(`/api/${name}`, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify(body),
        });
        if (!response.ok) throw new Error(await response.text());
        errorElement.hidden = true;
        return true;
    } catch (error) {
        errorElement.textContent = (error as Error).message;
        errorElement.hidden = false;
        return false;
    }
}
