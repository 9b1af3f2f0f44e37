import { requireNativeModule } from 'expo';
import type { Notifier } from '../system';
import type { LocalNotificationsModule } from './native-modules';

const localNotifications = requireNativeModule<LocalNotificationsModule>('LocalNotifications');

export const notifier: Notifier = {
    requestPermission: () => localNotifications.requestPermission(),
    showNotification: ({ title, body, channelName }) => localNotifications.showNotification(title, body, channelName),
    dismissNotifications: () => localNotifications.dismissNotifications(),
};
