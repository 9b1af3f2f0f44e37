import type { ChildLauncher, LaunchResult } from './child-launcher';
import { filterEvents, OPERATION_NAMES, type ChildEvent, type KillPoint, type LaunchRequest, type OperationName } from './child-protocol';
import { chooseKillPoint } from './choose-kill-point';
import { findViolations } from './find-violations';

export interface KillReport {
    seed: number;
    operation: OperationName;
    phase: 'operation' | 'recovery';
    killPoint: KillPoint;
    /** Found after the next complete launch. */
    violations: string[];
}

interface KillPlan {
    stateDirectory: string;
    command: LaunchRequest['command'];
    /** The events of a launch of command that was not killed. */
    referenceEvents: ChildEvent[];
    seed: number;
}

interface KilledState {
    stateDirectory: string;
    killPoint: KillPoint;
    events: ChildEvent[];
}

export function getOperationName(seed: number): OperationName {
    return OPERATION_NAMES[(seed - 1) % OPERATION_NAMES.length];
}

/** Kills the app during an operation, and again during the recovery from that kill. The seed selects the operation and both points. */
export class KillTrialRunner {
    private readonly referenceLaunches = new Map<OperationName, Promise<LaunchResult>>();

    constructor(private readonly launcher: ChildLauncher) {}

    async runTrial(seed: number): Promise<KillReport[]> {
        const operation = getOperationName(seed);
        const { events: referenceEvents } = await this.getReferenceLaunch(operation);
        const plan = { stateDirectory: this.launcher.initialStateDirectory, command: operation, referenceEvents, seed };

        return this.runWithKilledState(plan, async ({ stateDirectory, killPoint, events }) => {
            const recovery = await this.launchOnCopy(stateDirectory, 'recover');
            const recoveryPlan: KillPlan = { stateDirectory, command: 'recover', referenceEvents: recovery.events, seed };
            const recoveryKill = await this.runWithKilledState(recoveryPlan, async state => ({
                killPoint: state.killPoint,
                violations: this.checkRecovery(events, await this.launcher.launchChild(state.stateDirectory, 'recover')),
            }));
            return [
                { seed, operation, phase: 'operation', killPoint, violations: this.checkRecovery(events, recovery) },
                { seed, operation, phase: 'recovery', ...recoveryKill },
            ];
        });
    }

    private getReferenceLaunch(operation: OperationName): Promise<LaunchResult> {
        const launch = this.referenceLaunches.get(operation) ?? this.launchOnCopy(this.launcher.initialStateDirectory, operation);
        this.referenceLaunches.set(operation, launch);
        return launch;
    }

    private launchOnCopy(stateDirectory: string, command: LaunchRequest['command']): Promise<LaunchResult> {
        return this.launcher.runWithCopy(stateDirectory, copyDirectory => this.launcher.launchChild(copyDirectory, command));
    }

    private runWithKilledState<Result>(plan: KillPlan, operation: (state: KilledState) => Promise<Result>): Promise<Result> {
        return this.launcher.runWithCopy(plan.stateDirectory, async stateDirectory => {
            const labels = filterEvents(plan.referenceEvents, 'kill-point').map(event => event.label);
            const killPoint = chooseKillPoint(`${plan.seed}/${plan.command}`, labels);
            const { wasKilled, events } = await this.launcher.launchChild(stateDirectory, plan.command, killPoint);
            if (wasKilled) return operation({ stateDirectory, killPoint, events });
            // The number of commits and network chunks depends on timing, so a launch can end before the chosen occurrence.
            return this.runWithKilledState({ ...plan, referenceEvents: events }, operation);
        });
    }

    private checkRecovery(operationEvents: ChildEvent[], { events, desktopCopies }: LaunchResult): string[] {
        const [{ snapshot }] = filterEvents(events, 'snapshot');
        return findViolations({ events: operationEvents, snapshot, desktopCopies, model: this.launcher.model });
    }
}
