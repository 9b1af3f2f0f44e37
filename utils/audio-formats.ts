/** The containers in which the library stores audio, by file extension. */
export const AUDIO_MIME_TYPES = {
    m4a: 'audio/mp4',
    mp3: 'audio/mpeg',
    wav: 'audio/wav',
    flac: 'audio/flac',
    ogg: 'audio/ogg',
    opus: 'audio/ogg',
    amr: 'audio/amr',
    aiff: 'audio/aiff',
    caf: 'audio/x-caf',
    webm: 'audio/webm',
    '3gp': 'audio/3gpp',
    mp4: 'video/mp4',
    mov: 'video/quicktime',
};

export type AudioExtension = keyof typeof AUDIO_MIME_TYPES;

/** @param audioPath The audioPath of a recording. */
export function getAudioExtension(audioPath: string): AudioExtension {
    return audioPath.slice(audioPath.lastIndexOf('.') + 1) as AudioExtension;
}
