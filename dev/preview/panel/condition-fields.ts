import type { Conditions } from '~/dev/server/conditions';
import { INTERFACE_LANGUAGES } from '~/i18n/languages';

type FieldOf<Name extends keyof Conditions> = {
    name: Name;
    label: string;
    /** A field without options is a switch. */
    options?: [value: Conditions[Name], label: string][];
    requiresRelaunch?: boolean;
};

export type ConditionField = { [Name in keyof Conditions]: FieldOf<Name> }[keyof Conditions];

const OTHER_DEVICE_LANGUAGES = INTERFACE_LANGUAGES.filter(({ tier, code }) => tier === 1 && code !== 'en');

export const PHONE_FIELDS: ConditionField[] = [
    { name: 'isLocked', label: 'Screen locked' },
    {
        name: 'authentication',
        label: 'Biometrics',
        options: [
            ['accepted', 'Accepted'],
            ['rejected', 'Rejected'],
            ['unavailable', 'Not set up'],
        ],
    },
    {
        name: 'deviceLanguage',
        label: 'Language',
        options: [['en-US', 'English'], ...OTHER_DEVICE_LANGUAGES.map(({ code, englishName }): [string, string] => [code, englishName])],
        requiresRelaunch: true,
    },
    { name: 'textScale', label: 'Text size', options: [1, 1.3, 1.5, 2].map(scale => [scale, `${scale * 100}%`]), requiresRelaunch: true },
];

export const MICROPHONE_FIELDS: ConditionField[] = [
    {
        name: 'microphone',
        label: 'Input',
        options: [
            ['sample', 'Sample conversation'],
            ['real', 'This computer'],
        ],
    },
    {
        name: 'microphonePermission',
        label: 'Permission',
        options: [
            ['granted', 'Granted'],
            ['undetermined', 'Not requested'],
            ['denied', 'Denied'],
        ],
    },
    { name: 'isMicrophoneSilent', label: 'Silence' },
];

export const RECOGNIZER_FIELDS: ConditionField[] = [
    {
        name: 'recognizer',
        label: 'Recognizer',
        options: [
            ['working', 'Working'],
            ['failing', 'Failing'],
            ['stalled', 'Stalled'],
        ],
    },
    {
        name: 'languagePack',
        label: 'English pack',
        options: [
            ['installed', 'Installed'],
            ['installable', 'Not installed'],
            ['unavailable', 'Unavailable'],
        ],
    },
    { name: 'canRecognizeDuringCapture', label: 'Runs while recording (iOS)' },
];

export const STORAGE_FIELDS: ConditionField[] = [
    {
        name: 'storage',
        label: 'Free space',
        options: [
            ['normal', 'Normal'],
            ['low', 'Low'],
            ['full', 'Disk full'],
        ],
    },
    { name: 'isDatabaseFailing', label: 'Failing database' },
];

export const NETWORK_FIELDS: ConditionField[] = [
    {
        name: 'network',
        label: 'Connection',
        options: [
            ['wifi', 'Wi-Fi'],
            ['cellular', 'Cellular, hotspot on'],
            ['no-wifi', 'Cellular, no Wi-Fi'],
            ['airplane', 'Airplane mode'],
        ],
    },
    { name: 'isLocalNetworkDenied', label: 'Local network denied' },
    { name: 'isDiscoveryEmpty', label: 'Nothing discovered' },
];
