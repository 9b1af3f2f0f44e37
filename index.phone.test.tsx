import { mkdir } from '@dr.pogodin/react-native-fs';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { getMockContext } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { pathToFileURL } from 'node:url';
import { AppRegistry, Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { Card } from '~/components/ui/card';
import { compileNativeCss, listClassNames } from '~/dev/testing/native-css';
import { createTemporaryDirectory, registerCleanup } from '~/dev/testing/test-cleanup';
import { AppThemeProvider } from '~/theme/app-theme-provider';

jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn() }));
jest.mock('@siteed/audio-studio', () => ({}));
jest.mock('expo', () => ({
    ...jest.requireActual('expo'),
    requireNativeModule: () => ({ dismissNotifications: async () => undefined, setImageHidden: async () => undefined }),
}));
jest.mock('expo-audio', () => ({ getRecordingPermissionsAsync: async () => ({ granted: false, canAskAgain: true }) }));
jest.mock('expo-file-system', () => ({ ...jest.requireActual('~/dev/testing/fake-expo-file-system'), Paths: {} }));
jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: async () => 1e10 }));
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [], clearSharedPayloads: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
    ExpoSpeechRecognitionModule: { getSupportedLocales: async () => ({ locales: ['en-US'], installedLocales: ['en-US'] }) },
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() }));
jest.mock('expo-sqlite', () => jest.requireActual('~/dev/testing/fake-expo-sqlite'));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-quick-crypto', () => ({
    ...jest.requireActual('node:crypto'),
    ...jest.requireActual('node:buffer'),
    install: jest.fn(),
}));
jest.mock('react-native-tcp-socket', () => ({}));

/** Metro implements require.context. In Jest, each module's require function inherits it from this prototype. */
function installRequireContext() {
    const requirePrototype = Object.getPrototypeOf(require);
    requirePrototype.context = () => getMockContext('./app');
    registerCleanup(() => delete requirePrototype.context);
}

function launchApp() {
    Paths.document = { uri: `${pathToFileURL(createTemporaryDirectory())}/` };
    installRequireContext();
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('./index');
    const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
    const RootComponent = getRootComponent();
    render(<RootComponent />);
}

let nativeCss;

beforeAll(async () => {
    nativeCss = await compileNativeCss(listClassNames());
});

// NativeWind leaves className unresolved under Jest, unless a test registers the components and the stylesheet.
beforeEach(() => {
    setupAllComponents();
    registerCSS(nativeCss);
});

test('a color class resolves to the value of the current theme', () => {
    render(
        <AppThemeProvider isDark={false}>
            <Card testID="card" />
        </AppThemeProvider>,
    );
    expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: 'rgba(255, 255, 255, 1)' });
});

test('the phone entry completes start-up and shows the empty library', async () => {
    launchApp();
    expect(await screen.findByText('No recordings yet')).toBeOnTheScreen();
    await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
    const expectedMkdirCalls = Platform.OS === 'ios' ? [[expect.any(String), { NSURLIsExcludedFromBackupKey: true }]] : [];
    expect(mkdir.mock.calls).toEqual(expectedMkdirCalls);
});
