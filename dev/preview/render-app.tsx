import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { AppRoot } from '~/bootstrap/app-root';
import { createServices } from '~/bootstrap/create-services';
import type { PreviewPlatform } from './browser/preview-platform';
import type { ServerConnection } from './browser/server-connection';
import { PreviewControls } from './preview-controls';

export function renderApp(platform: PreviewPlatform, connection: ServerConnection): void {
    const services = createServices(platform);
    // The browser selects fonts and line breaks by the document's language.
    document.documentElement.lang = services.i18n.language;
    services.i18n.on('languageChanged', language => (document.documentElement.lang = language));

    // react-native-web resolves start and end styles from this prop, which React Native's types lack.
    const directionProps = { dir: document.documentElement.dir };
    registerRootComponent(() => (
        <View style={{ flex: 1 }} {...directionProps}>
            <AppRoot services={services} />
        </View>
    ));

    window.previewControls = new PreviewControls(services, platform, connection);
    window.parent.dispatchEvent(new CustomEvent('applaunch', { detail: window.previewControls }));
}
