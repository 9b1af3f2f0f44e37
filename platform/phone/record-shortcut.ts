import { Mutex } from 'async-mutex';
import type * as QuickActions from 'expo-quick-actions';
import { v4 as createUuid } from 'uuid';
import type { SecretStore } from '../crypto-provider';
import type { RecordShortcut } from '../system';
import type { Unsubscribe } from '../unsubscribe';
import type { OperatingSystem } from './operating-system';

const TOKEN_KEY = 'record-shortcut-token';
const ICONS = { ios: 'symbol:mic', android: 'shortcut_icon' };

/**
 * Any app can send the shortcut's intent to Android's exported launcher activity, and both systems report the launch action
 * again after a reload. The shortcut therefore carries a secret token that is valid for one activation.
 */
export class PhoneRecordShortcut implements RecordShortcut {
    private readonly mutex = new Mutex();
    private readonly listeners = new Set<() => void>();
    private isListening = false;

    constructor(
        private readonly quickActions: Pick<typeof QuickActions, 'addListener' | 'initial' | 'setItems'>,
        private readonly secrets: SecretStore,
        private readonly operatingSystem: OperatingSystem,
    ) {}

    setTitle(title: string): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const token = (await this.secrets.readSecret(TOKEN_KEY)) ?? (await this.replaceToken());
            await this.publishShortcut(title, token);
        });
    }

    subscribeToActivation(listener: () => void): Unsubscribe {
        this.listeners.add(listener);
        if (!this.isListening) {
            this.isListening = true;
            this.quickActions.addListener(action => this.handleAction(action));
            if (this.quickActions.initial) this.handleAction(this.quickActions.initial);
        }
        return () => this.listeners.delete(listener);
    }

    private handleAction(action: QuickActions.Action): void {
        // After a keychain failure the shortcut only opens the app. The next setTitle call repairs a failed publication.
        this.mutex.runExclusive(() => this.activateIfAuthentic(action)).catch(() => undefined);
    }

    private async activateIfAuthentic(action: QuickActions.Action): Promise<void> {
        const expectedToken = await this.secrets.readSecret(TOKEN_KEY);
        if (expectedToken === null || action.params?.token !== expectedToken) return;
        const nextToken = await this.replaceToken();
        this.listeners.forEach(listener => listener());
        await this.publishShortcut(action.title, nextToken);
    }

    private async replaceToken(): Promise<string> {
        const token = createUuid();
        await this.secrets.writeSecret(TOKEN_KEY, token);
        return token;
    }

    private publishShortcut(title: string, token: string): Promise<void> {
        return this.quickActions.setItems([{ id: 'record', title, icon: ICONS[this.operatingSystem], params: { token } }]);
    }
}
