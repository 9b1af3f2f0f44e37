function padToTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}

/** Formats as mm:ss. Minutes keep counting past an hour: 75:03. */
export function formatMinutesAndSeconds(timeMs: number): string {
    const totalSeconds = Math.floor(Math.max(0, timeMs) / 1000);
    return `${padToTwoDigits(Math.floor(totalSeconds / 60))}:${padToTwoDigits(totalSeconds % 60)}`;
}

/** Formats as mm:ss, or as h:mm:ss from one hour. */
export function formatTimecode(timeMs: number): string {
    const hourCount = Math.floor(timeMs / 3_600_000);
    return hourCount > 0 ? `${hourCount}:${formatMinutesAndSeconds(timeMs % 3_600_000)}` : formatMinutesAndSeconds(timeMs);
}
