import { createTestPlatform } from '../testing/create-test-platform';

function createFrozenPlatform() {
    const platform = createTestPlatform();
    platform.clock.freeze();
    return platform;
}

test('fires each timer at its due time during advance', () => {
    const { clock } = createFrozenPlatform();
    const startMs = clock.getMonotonicMs();
    const elapsedTimesMs: number[] = [];
    for (const delayMs of [300, 100, 501]) clock.startTimer(delayMs, () => elapsedTimesMs.push(clock.getMonotonicMs() - startMs));

    clock.advance(500);

    expect(elapsedTimesMs).toEqual([100, 300]);
});

test('suspends timers in the background', () => {
    const { clock, lifecycle } = createFrozenPlatform();
    const callback = jest.fn();
    lifecycle.setForeground(false);

    clock.startTimer(0, callback);
    clock.advance(1000);

    expect(callback).not.toHaveBeenCalled();
});

test('fires an overdue timer after the return to the foreground', async () => {
    const { clock, lifecycle } = createFrozenPlatform();
    lifecycle.setForeground(false);
    const result = new Promise(resolve => clock.startTimer(100, () => resolve('fired')));
    clock.advance(1000);

    lifecycle.setForeground(true);

    expect(await result).toBe('fired');
});
