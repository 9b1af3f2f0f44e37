import { useEffect, useState, type ReactNode } from 'react';
import type { PreviewControls } from '../preview-controls';
import { DevPanel } from './dev-panel';
import { PhoneFrame } from './phone-frame';
import './preview-shell.css';

export function PreviewShell(): ReactNode {
    const [controls, setControls] = useState<PreviewControls | null>(null);

    useEffect(() => {
        const handleLaunch = (event: CustomEvent<PreviewControls>): void => setControls(event.detail);
        window.addEventListener('applaunch', handleLaunch);
        return () => window.removeEventListener('applaunch', handleLaunch);
    }, []);

    return (
        <main className="preview-shell">
            <PhoneFrame controls={controls} />
            <aside className="dev-panel">
                <h1>Keepsaid preview</h1>
                {controls ? <DevPanel controls={controls} /> : <p>Bundling the app. The first time, this can take two minutes.</p>}
            </aside>
        </main>
    );
}
