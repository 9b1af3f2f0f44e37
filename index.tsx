import '~/platform/phone/install-crypto';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRoot } from '~/bootstrap/app-root';
import { createServices } from '~/bootstrap/create-services';
import { createPhonePlatform } from '~/platform/phone/create-phone-platform';
import { holdSplashScreen } from '~/platform/phone/system-ui';

// AppRoot hides the splash screen when start-up has finished.
holdSplashScreen();

const services = createServices(createPhonePlatform());

function PhoneApp(): ReactElement {
    return <AppRoot services={services} />;
}

registerRootComponent(PhoneApp);
