import { createAppLifecycle } from './app-lifecycle';

test.each([
    ['a system prompt on iOS', ['inactive', 'active'], []],
    ['an app switch on iOS', ['inactive', 'background', 'active'], [false, true]],
])('reports the foreground changes of %s', (_description, states, expectedChanges) => {
    const appState = { currentState: 'active', addEventListener: jest.fn() };
    const changes = [];
    createAppLifecycle(appState).subscribeToForeground(isForeground => changes.push(isForeground));
    const [, emitChange] = appState.addEventListener.mock.calls[0];
    for (const state of states) {
        appState.currentState = state;
        emitChange(state);
    }
    expect(changes).toEqual(expectedChanges);
});
