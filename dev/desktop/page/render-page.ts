import { formatTimecode } from '~/utils/time-format';
import type { PageState, PhoneView, RecordingView } from '../page-state';
import type { PairingPrompt } from '../pairing-responder';
import { fillTemplate, getElement } from './dom';
import { postAction } from './post-action';
import { openResultDialog } from './result-dialog';

function renderPrompt({ phoneName, code, isConfirmed }: PairingPrompt): void {
    getElement('#prompt-title').textContent = isConfirmed ? `${phoneName} is admitted` : `Pair with ${phoneName}?`;
    getElement('#prompt-message').textContent = isConfirmed
        ? 'If the phone still asks, confirm this code there too.'
        : 'Check that both screens show this code.';
    getElement('#code').replaceChildren(...[...code].map(digit => Object.assign(document.createElement('span'), { textContent: digit })));
    getElement('#prompt-actions').hidden = isConfirmed;
    getElement('#confirm').onclick = () => postAction('confirm', { code });
}

function createPhoneRow({ id, name, isConnected }: PhoneView): DocumentFragment {
    const row = fillTemplate('#phone-template', { '.name': name, '.status': isConnected ? 'Admitted · connected' : 'Admitted · away' });
    getElement('.status', row).classList.toggle('success', isConnected);
    getElement('button', row).onclick = () => postAction('unpair', { phoneId: id });
    return row;
}

function describeResult(result: RecordingView['result']): string {
    if (!result) return '';
    return result.isAcknowledged ? 'Result delivered' : 'Result waiting for the phone';
}

function createRecordingRow(recording: RecordingView): DocumentFragment {
    const date = new Date(recording.createdAt).toLocaleString([], { dateStyle: 'medium', timeStyle: 'short' });
    const row = fillTemplate('#recording-template', {
        '.title': recording.title,
        '.details': `${date} · ${formatTimecode(recording.durationMs)} · ${(recording.totalBytes / 1e6).toFixed(1)} MB`,
        '.status': describeResult(recording.result),
        '.transcript': recording.previewLines.join('\n'),
    });
    getElement('.status', row).classList.toggle('success', recording.result?.isAcknowledged === true);
    getElement('button', row).onclick = () => openResultDialog(recording);
    return row;
}

export function renderPage(state: PageState): void {
    getElement('#name').textContent = state.name;
    getElement('#addresses').textContent = state.addresses.join(', ');
    getElement('#inviting').hidden = !state.isInviting || state.prompt?.isConfirmed === false;
    getElement('#limit').hidden = !state.isPairingLimitReached;
    getElement('#prompt').hidden = state.prompt === null;
    if (state.prompt) renderPrompt(state.prompt);
    getElement('#phones').replaceChildren(...state.phones.map(createPhoneRow));
    getElement('#recordings').replaceChildren(...state.recordings.map(createRecordingRow));
    getElement<HTMLSelectElement>('#condition').value = state.transferCondition;
}
