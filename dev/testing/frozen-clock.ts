import { FakeLifecycle } from '../fakes/fake-system';
import { TestClock } from '../fakes/test-clock';
import { registerCleanup } from './test-cleanup';

/** A clock that moves only when the test advances it, so that no timeout depends on the speed of the machine. */
export function createFrozenClock(): TestClock {
    const clock = new TestClock(new FakeLifecycle());
    clock.freeze();
    registerCleanup(() => clock.dispose());
    return clock;
}
