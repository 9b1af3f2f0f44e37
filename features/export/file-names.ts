/** Leaves room for a counter and an extension within the limit of 255 bytes that file systems have. */
const MAX_BASE_NAME_BYTES = 200;
export const DEFAULT_BASE_NAME = 'Keepsaid';

/** Characters that file systems forbid or URIs reserve, control characters, unpaired surrogates and direction overrides. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToBytes(text: string, maxBytes: number): string {
    const encoder = new TextEncoder();
    let truncatedText = '';
    let byteCount = 0;
    for (const character of text) {
        byteCount += encoder.encode(character).length;
        if (byteCount > maxBytes) break;
        truncatedText += character;
    }
    return truncatedText;
}

/** Converts a title to a file name without an extension that is valid on Android, iOS, macOS and Windows. */
export function createBaseName(title: string): string {
    const safeText = title
        .normalize('NFC')
        .replace(UNSAFE_CHARACTERS, ' ')
        .replace(/\s+/g, ' ')
        .replace(/^[. ]+/, '');
    const baseName = truncateToBytes(safeText, MAX_BASE_NAME_BYTES).replace(/[. ]+$/, '');
    return baseName.replace(WINDOWS_DEVICE_NAME, '$1_') || DEFAULT_BASE_NAME;
}

/** Returns a name such as "Keepsaid 2027-01-08", with the local date. */
export function createDatedName(prefix: string, timestamp: number): string {
    const localTimestamp = timestamp - new Date(timestamp).getTimezoneOffset() * 60_000;
    return `${prefix} ${new Date(localTimestamp).toISOString().slice(0, 10)}`;
}

/** Assigns base names that differ from each other even on a case-insensitive file system. */
export class BaseNameAllocator {
    private readonly usedNames = new Set<string>();

    allocateName(title: string): string {
        const baseName = createBaseName(title);
        let name = baseName;
        for (let number = 2; this.usedNames.has(name.toLowerCase()); number++) name = `${baseName} (${number})`;
        this.usedNames.add(name.toLowerCase());
        return name;
    }
}
