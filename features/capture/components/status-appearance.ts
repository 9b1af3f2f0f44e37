import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import Pause from 'lucide-react-native/icons/pause';
import type { ActiveCapture } from '~/store/capture-slice';

export const STATUS_APPEARANCES = {
    recording: { labelKey: 'capture.recording', icon: Circle, tone: 'danger' },
    paused: { labelKey: 'capture.paused', icon: Pause, tone: 'warning' },
    failed: { labelKey: 'capture.failed', icon: CircleAlert, tone: 'danger' },
    saving: { labelKey: 'capture.saving', icon: LoaderCircle, tone: 'info' },
} as const satisfies Record<ActiveCapture['status'], unknown>;
