/** FileStorage paths. */
export const DATABASE_DIRECTORY = 'database';
export const DATABASE_PATH = `${DATABASE_DIRECTORY}/keepsaid.db`;
/** Finished audio, named RECORDING_ID.EXTENSION. A file appears here only by a rename, so it is always complete. */
export const AUDIO_DIRECTORY = 'audio';
/** Manifests of captures that are not merged yet. */
export const CAPTURE_DIRECTORY = 'capture';
export const MODEL_DIRECTORY = 'models';
/** Emptied at start-up. */
export const TEMPORARY_DIRECTORY = 'temporary';

export function getAudioPath(recordingId: string, extension: string): string {
    return `${AUDIO_DIRECTORY}/${recordingId}.${extension}`;
}
