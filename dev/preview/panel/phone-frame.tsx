import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useObservable } from '~/hooks/use-observable';
import type { PreviewControls } from '../preview-controls';
import './phone-frame.css';

/** The screen, its bezel and a margin. */
const REQUIRED_WINDOW_HEIGHT = 900;
const REFRESH_INTERVAL_MS = 250;
const NETWORK_ICONS = { wifi: Wifi, cellular: Signal, 'no-wifi': Signal, airplane: Plane };

function LockScreen({ controls, timeText }: { controls: PreviewControls; timeText: string }): ReactNode {
    const { notifier, player } = controls.platform;
    const playbackCards = player.lockScreenTitle === null ? [] : [{ title: player.lockScreenTitle, body: 'Playback controls' }];
    return (
        <div className="lock-screen">
            <time>{timeText}</time>
            {[...playbackCards, ...notifier.notifications].map(({ title, body }, index) => (
                <p key={index}>
                    <strong>{title}</strong>
                    {body}
                </p>
            ))}
            <button onClick={() => controls.connection.rpc.setConditions({ isLocked: false })}>Unlock</button>
        </div>
    );
}

/** Renders at an interval, because the stand-ins that it reads have no change events. */
function SystemOverlay({ controls }: { controls: PreviewControls }): ReactNode {
    const { isLocked, network } = useObservable(controls.connection.conditions);
    const [now, setNow] = useState(() => new Date());

    useEffect(() => {
        const timerId = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
        return () => clearInterval(timerId);
    }, []);

    const { systemUi, recorder } = controls.platform;
    const timeText = now.toLocaleTimeString('en-GB', { timeStyle: 'short' });
    const NetworkIcon = NETWORK_ICONS[network];
    return (
        <div className="system-overlay" data-dark={isLocked || systemUi.theme?.isDark}>
            {isLocked && <LockScreen controls={controls} timeText={timeText} />}
            <div className="status-bar">
                <span>{timeText}</span>
                <span className="camera-cutout" data-recording={recorder.getStatus().isRecording} />
                <span>
                    <NetworkIcon size={17} strokeWidth={2.5} />
                    <BatteryFull size={24} />
                </span>
            </div>
            <div className="home-indicator" />
        </div>
    );
}

export function PhoneFrame({ controls }: { controls: PreviewControls | null }): ReactNode {
    const scale = Math.min(1, useWindowDimensions().height / REQUIRED_WINDOW_HEIGHT);
    return (
        <div className="phone-frame" style={{ transform: `scale(${scale})` }}>
            <iframe title="Keepsaid" src={location.href} />
            {controls && <SystemOverlay controls={controls} />}
        </div>
    );
}
