import Constants from 'expo-constants';
import { modelName, totalMemory } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceInfo } from '../system';

export const deviceInfo: DeviceInfo = {
    modelName: modelName ?? 'Keepsaid',
    totalMemoryBytes: totalMemory ?? 0,
    appVersion: Constants.expoConfig?.version ?? '',
    getPreferredLanguages: () => getLocales().map(locale => locale.languageTag),
    uses24HourClock: () => getCalendars()[0].uses24hourClock,
};
