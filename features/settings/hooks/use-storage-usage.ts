import { createSelector } from '@reduxjs/toolkit';
import { sumBy } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { DATABASE_DIRECTORY, MODEL_DIRECTORY } from '~/data/paths';
import type { FileStorage } from '~/platform/file-storage';
import { useAppSelector } from '~/store/hooks';
import { selectAllRecordings } from '~/store/recordings-slice';
import { useServices } from '../../services-context';

interface DiskUsage {
    modelBytes: number;
    textBytes: number;
    freeBytes: number;
}

export interface StorageUsage extends DiskUsage {
    audioBytes: number;
}

/** Includes Recently deleted. */
export const selectRecordingsWithAudio = createSelector(selectAllRecordings, recordings =>
    recordings.filter(({ audioPath }) => audioPath !== null),
);

/** Comes from the store, which saves a file-system call per recording. */
const selectAudioBytes = createSelector(selectRecordingsWithAudio, recordings => sumBy(recordings, recording => recording.audioBytes));

async function measureDiskUsage(files: FileStorage): Promise<DiskUsage> {
    const measureDirectory = async (directory: string): Promise<number> => sumBy(await files.listFiles(directory), file => file.sizeBytes);
    return {
        modelBytes: await measureDirectory(MODEL_DIRECTORY),
        textBytes: await measureDirectory(DATABASE_DIRECTORY),
        freeBytes: await files.getFreeBytes(),
    };
}

/** Measures when the screen gains focus, and again whenever audio or model files change. */
export function useStorageUsage(): StorageUsage | 'loading' | 'failed' {
    const { files } = useServices().platform;
    const isFocused = useIsFocused();
    const audioBytes = useAppSelector(selectAudioBytes);
    const speechModels = useAppSelector(state => state.speechModels);
    const fileTombstones = useAppSelector(state => state.fileTombstones);
    const [diskUsage, setDiskUsage] = useState<DiskUsage | 'loading' | 'failed'>('loading');

    useEffect(() => {
        if (!isFocused) return;
        let isCurrent = true;
        measureDiskUsage(files).then(
            usage => isCurrent && setDiskUsage(usage),
            () => isCurrent && setDiskUsage('failed'),
        );
        return () => {
            isCurrent = false;
        };
    }, [files, isFocused, audioBytes, speechModels, fileTombstones]);

    return typeof diskUsage === 'string' ? diskUsage : { ...diskUsage, audioBytes };
}
