import { delay } from 'es-toolkit';
import { getElement } from './dom';
import { postAction } from './post-action';
import { renderPage } from './render-page';

const POLL_INTERVAL_MS = 300;

/** Resolves to null when the server does not answer. */
function fetchStateJson(): Promise<string | null> {
    return fetch('/api/state')
        .then(response => (response.ok ? response.text() : null))
        .catch(() => null);
}

/** Renders only after a change, because rendering replaces the rows and their focus. */
async function pollState(): Promise<never> {
    let renderedJson = '';
    while (true) {
        const stateJson = await fetchStateJson();
        getElement('#offline').hidden = stateJson !== null;
        if (stateJson !== null && stateJson !== renderedJson) {
            renderPage(JSON.parse(stateJson));
            renderedJson = stateJson;
        }
        await delay(POLL_INTERVAL_MS);
    }
}

for (const name of ['invite', 'decline', 'reset-limit', 'drop'] as const) getElement(`#${name}`).onclick = () => postAction(name);

const conditionSelect = getElement<HTMLSelectElement>('#condition');
conditionSelect.onchange = () => postAction('condition', { condition: conditionSelect.value });

void pollState();
