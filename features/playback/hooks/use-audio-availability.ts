import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { Recording } from '~/data/tables/recordings';
import { useServices } from '~/features/services-context';

/** 'removed' means that the user removed the local copy of a synced recording. */
export type AudioAvailability = 'available' | 'removed' | 'missing';

/** The audio counts as available until the file is known to be missing. Play reports any other file error. */
export function useAudioAvailability({ audioPath, localAudioRemoved }: Recording): AudioAvailability {
    const { files } = useServices().platform;
    const [isFileMissing, setIsFileMissing] = useState(false);
    useEffect(() => {
        if (audioPath !== null) files.getFileInfo(audioPath).then(fileInfo => setIsFileMissing(fileInfo === null), noop);
    }, [files, audioPath]);

    if (localAudioRemoved) return 'removed';
    return audioPath === null || isFileMissing ? 'missing' : 'available';
}
