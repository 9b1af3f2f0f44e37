/** The JavaScript interfaces of the modules in modules/keepsaid-native. */
import type { ExternalFile } from '../file-storage';

export interface LocalNotificationsModule {
    requestPermission(): Promise<void>;
    showNotification(title: string, body: string, channelName: string): Promise<void>;
    dismissNotifications(): Promise<void>;
}

export interface AppSwitcherModule {
    setImageHidden(isHidden: boolean): Promise<void>;
}

export interface FileFlushModule {
    /** Resolves once the content of the file would survive a power loss. */
    flushFile(absolutePath: string): Promise<void>;
}

/** Android only. Each uri is a content:// URI. */
export interface ContentFilesModule {
    describeFile(uri: string): Promise<ExternalFile>;
    copyFile(uri: string, absolutePath: string): Promise<void>;
}
