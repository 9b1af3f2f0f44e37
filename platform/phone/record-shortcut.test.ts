import { setImmediate as flushPromises } from 'node:timers/promises';
import { PhoneRecordShortcut } from './record-shortcut';

/** The keychain and the launcher's shortcut, which both outlive the process. */
function createDevice() {
    const secretsByKey = new Map();
    const secrets = {
        readSecret: async key => secretsByKey.get(key) ?? null,
        writeSecret: async (key, value) => secretsByKey.set(key, value),
    };
    return { secrets, publishedAction: undefined };
}

async function launchApp(device, initial = undefined) {
    const quickActions = { initial, addListener: jest.fn(), setItems: async ([action]) => (device.publishedAction = action) };
    const shortcut = new PhoneRecordShortcut(quickActions, device.secrets, 'android');
    const onActivation = jest.fn();
    shortcut.subscribeToActivation(onActivation);
    await shortcut.setTitle('New recording');

    async function sendAction(action) {
        quickActions.addListener.mock.calls[0][0](action);
        await flushPromises();
    }

    return { onActivation, sendAction };
}

test('activates on each tap while the app is running', async () => {
    const device = createDevice();
    const { onActivation, sendAction } = await launchApp(device);
    await sendAction(device.publishedAction);
    await sendAction(device.publishedAction);
    expect(onActivation).toHaveBeenCalledTimes(2);
});

test('activates once when iOS reports the launch action as an event too', async () => {
    const device = createDevice();
    await launchApp(device);
    const launchAction = device.publishedAction;
    const { onActivation, sendAction } = await launchApp(device, launchAction);
    await sendAction(launchAction);
    expect(onActivation).toHaveBeenCalledTimes(1);
});

test('ignores the launch action after a reload', async () => {
    const device = createDevice();
    await launchApp(device);
    const launchAction = device.publishedAction;
    await launchApp(device, launchAction);
    const { onActivation } = await launchApp(device, launchAction);
    expect(onActivation).not.toHaveBeenCalled();
});

test.each([undefined, { token: 'incorrect' }])('ignores an action with the params %j', async params => {
    const { onActivation, sendAction } = await launchApp(createDevice());
    await sendAction({ id: 'record', title: 'New recording', params });
    expect(onActivation).not.toHaveBeenCalled();
});

test('ignores a null token before the first publication', async () => {
    const { onActivation } = await launchApp(createDevice(), { id: 'record', title: '', params: { token: null } });
    expect(onActivation).not.toHaveBeenCalled();
});
