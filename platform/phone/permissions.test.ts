import { createPermissions } from './permissions';

test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the response %j to %s', async (response, expectedStatus) => {
    const permissions = createPermissions({ getRecordingPermissionsAsync: async () => response }, {});
    expect(await permissions.getMicrophonePermission()).toBe(expectedStatus);
});
