import { rmSync } from 'node:fs';
import type { WebSocket } from 'ws';
import type { DiscoveredService } from '~/platform/network';
import type { ReadonlyObservable } from '~/utils/observable-value';
import { Emitter } from '../fakes/emitter';
import { createNodePlatform, type NodePlatform } from '../fakes/node/node-platform';
import { AppLaunch } from './app-launch';
import { DEFAULT_CONDITIONS, type Conditions } from './conditions';
import { applyNodeConditions } from './node-conditions';
import type { LaunchInfo } from './rpc-contract';

interface SimulatedPhoneOptions extends Pick<LaunchInfo, 'modelCatalog' | 'recognizerKind' | 'desktopPageUrl'> {
    /** The root of the app's FileStorage. */
    dataDirectory: string;
    advertisements: ReadonlyObservable<DiscoveredService[]>;
}

/** Holds what outlasts a launch of the app, and runs one launch at a time. */
export class SimulatedPhone {
    readonly dataDirectory: string;
    /** Reports the stand-ins of each launch before the app uses them. */
    readonly launches = new Emitter<NodePlatform>();
    private conditions = DEFAULT_CONDITIONS;
    private launch: AppLaunch | null = null;

    constructor(private readonly options: SimulatedPhoneOptions) {
        this.dataDirectory = options.dataDirectory;
        options.advertisements.subscribe(advertisements => this.launch?.sendAdvertisements(advertisements));
    }

    /** The stand-ins of the latest launch. */
    get platform(): NodePlatform {
        if (!this.launch) throw new Error('platform is unavailable before the first launch');
        return this.launch.platform;
    }

    /** Terminates the previous launch first, because both would write to the same database. */
    launchApp(socket: WebSocket): void {
        this.terminateApp();
        const platform = createNodePlatform({ dataDirectory: this.dataDirectory, recognizerKind: this.options.recognizerKind });
        applyNodeConditions(platform, this.conditions, this.conditions);
        this.launches.emit(platform);
        this.launch = new AppLaunch(socket, platform, {
            getLaunchInfo: () => this.getLaunchInfo(),
            getConditions: () => this.conditions,
            setConditions: changes => this.setConditions(changes),
            eraseAppData: () => this.eraseAppData(),
        });
    }

    terminateApp(): void {
        this.launch?.terminate();
    }

    async setConditions(changes: Partial<Conditions>): Promise<void> {
        this.conditions = { ...this.conditions, ...changes };
        if (!this.launch) return;
        applyNodeConditions(this.launch.platform, this.conditions, changes);
        await this.launch.sendConditions(this.conditions);
    }

    private getLaunchInfo(): LaunchInfo {
        const { advertisements, modelCatalog, recognizerKind, desktopPageUrl } = this.options;
        return {
            conditions: this.conditions,
            advertisements: advertisements.getValue(),
            systemMaxWindowMs: this.platform.systemRecognizer.maxWindowMs,
            modelCatalog,
            recognizerKind,
            desktopPageUrl,
        };
    }

    private eraseAppData(): void {
        this.platform.terminate();
        rmSync(this.dataDirectory, { recursive: true, force: true, maxRetries: 5 });
    }
}
