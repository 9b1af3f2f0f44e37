import { ChildLauncher } from './child-launcher';
import { OPERATION_NAMES } from './child-protocol';
import { getOperationName, KillTrialRunner } from './kill-trial';

const TRIALS = OPERATION_NAMES.map((_name, index) => ({ seed: index + 1, operation: getOperationName(index + 1) }));

let launcher: ChildLauncher;

beforeAll(async () => {
    launcher = await ChildLauncher.create();
});

afterAll(() => launcher.close());

test.each(TRIALS)('recovers from SIGKILL during $operation and during its recovery, with seed $seed', async ({ seed }) => {
    const reports = await new KillTrialRunner(launcher).runTrial(seed);

    expect(reports.filter(report => report.violations.length > 0)).toEqual([]);
});
