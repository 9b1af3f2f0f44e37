import { createPermissions } from './permissions';

test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the response %j to %s', async (response, expectedStatus) => {
    const permissions = createPermissions({ getRecordingPermissionsAsync: async () => response }, {});
    expect(await permissions.getMicrophonePermission()).toBe(expectedStatus);
});

test.each([
    [true, 0],
    [false, 1],
])('with granted=%p, makes %d system requests', async (granted, expectedRequestCount) => {
    const audio = {
        getRecordingPermissionsAsync: async () => ({ granted }),
        requestRecordingPermissionsAsync: jest.fn(async () => ({ granted })),
    };
    await createPermissions(audio, {}).requestMicrophonePermission();
    expect(audio.requestRecordingPermissionsAsync).toHaveBeenCalledTimes(expectedRequestCount);
});
