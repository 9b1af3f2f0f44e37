import { useState, type ReactNode } from 'react';
import { RECOGNIZER_DESCRIPTIONS } from '~/dev/server/rpc-contract';
import { pickBrowserFiles } from '../browser/browser-sharing';
import type { PreviewControls } from '../preview-controls';
import {
    MICROPHONE_FIELDS,
    NETWORK_FIELDS,
    PHONE_FIELDS,
    RECOGNIZER_FIELDS,
    STORAGE_FIELDS,
    type ConditionField,
} from './condition-fields';
import { ConditionRow } from './condition-row';

interface PanelAction {
    label: string;
    variant?: 'primary' | 'danger';
    run(controls: PreviewControls): Promise<void> | void;
}

interface PanelSection {
    title: string;
    fields: ConditionField[];
    actions?: PanelAction[];
}

async function confirmAndResetData(controls: PreviewControls): Promise<void> {
    if (window.confirm('Delete all recordings and settings on the preview’s phone?')) await controls.resetData();
}

const MAIN_ACTIONS: PanelAction[] = [
    { label: 'Load sample library', variant: 'primary', run: controls => controls.loadSampleLibrary() },
    { label: 'Open the desktop', run: ({ connection }) => void window.open(connection.launchInfo.desktopPageUrl, '_blank', 'noopener') },
    { label: 'Reset data', variant: 'danger', run: confirmAndResetData },
];

const SECTIONS: PanelSection[] = [
    { title: 'Phone', fields: PHONE_FIELDS },
    {
        title: 'Microphone',
        fields: MICROPHONE_FIELDS,
        actions: [
            { label: 'Incoming call', run: ({ platform }) => platform.recorder.endPart('interrupted') },
            { label: 'Recorder error', run: ({ platform }) => platform.recorder.endPart('error') },
        ],
    },
    { title: 'Speech recognition', fields: RECOGNIZER_FIELDS },
    { title: 'Network', fields: NETWORK_FIELDS },
    { title: 'Storage', fields: STORAGE_FIELDS },
    {
        title: 'System events',
        fields: [],
        actions: [
            { label: 'Share a file in', run: async controls => controls.receiveSharedFiles(await pickBrowserFiles({ multiple: true })) },
            { label: 'Force quit', run: controls => controls.forceQuitAndRelaunch() },
            { label: '“New recording” shortcut', run: ({ platform }) => platform.recordShortcut.activateShortcut() },
        ],
    },
];

function ActionButtons({ controls, actions }: { controls: PreviewControls; actions: PanelAction[] }): ReactNode {
    const [errorText, setErrorText] = useState<string | null>(null);

    async function runAction({ label, run }: PanelAction): Promise<void> {
        setErrorText(null);
        try {
            await run(controls);
        } catch (error) {
            setErrorText(`${label} failed. ${String(error)}`);
        }
    }

    return (
        <div className="action-buttons">
            {actions.map(action => (
                <button key={action.label} data-variant={action.variant} onClick={() => runAction(action)}>
                    {action.label}
                </button>
            ))}
            {errorText && <p role="alert">{errorText}</p>}
        </div>
    );
}

export function DevPanel({ controls }: { controls: PreviewControls }): ReactNode {
    return (
        <>
            <p>Recognizer: {RECOGNIZER_DESCRIPTIONS[controls.connection.launchInfo.recognizerKind]}</p>
            <ActionButtons controls={controls} actions={MAIN_ACTIONS} />
            <div className="panel-sections">
                {SECTIONS.map(({ title, fields, actions }) => (
                    <section key={title}>
                        <h2>{title}</h2>
                        {fields.map(field => (
                            <ConditionRow key={field.name} controls={controls} field={field} />
                        ))}
                        {actions && <ActionButtons controls={controls} actions={actions} />}
                    </section>
                ))}
            </div>
        </>
    );
}
