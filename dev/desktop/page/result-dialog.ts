import type { RecordingView } from '../page-state';
import { getElement } from './dom';
import { postAction } from './post-action';

/** Opens the form with the recording's last result. */
export function openResultDialog({ phoneId, recordingId, title, speakerKeys, result }: RecordingView): void {
    const dialog = getElement<HTMLDialogElement>('#result-dialog');
    const fields = [...dialog.querySelectorAll<HTMLTextAreaElement | HTMLInputElement>('[name]')];
    const initialValues: Record<string, string | undefined> = {
        phoneId,
        recordingId,
        summary: result?.content.summary,
        actionItems: result?.content.actionItems.join('\n'),
        speakers: speakerKeys.map(speakerKey => `${speakerKey} = ${result?.content.speakers[speakerKey] ?? ''}`).join('\n'),
    };
    for (const field of fields) field.value = initialValues[field.name] ?? '';

    getElement('#result-title').textContent = title;
    getElement('#result-error').hidden = true;
    getElement('#cancel-result').onclick = () => dialog.close();
    getElement('#result-form').onsubmit = async event => {
        event.preventDefault();
        const values = Object.fromEntries(fields.map(field => [field.name, field.value]));
        if (await postAction('result', values, '#result-error')) dialog.close();
    };
    dialog.showModal();
}
