const MAX_NAME_LENGTH = 63;

/** Control characters, and the bidirectional overrides that could reorder the sentence around a name. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** Makes a name from the network safe to display. */
export function sanitizeDeviceName(name: string): string {
    return [...name.replace(UNSAFE_CHARACTER_PATTERN, ' ').trim()].slice(0, MAX_NAME_LENGTH).join('');
}
