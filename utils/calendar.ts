/** Returns the first instant of the local calendar day that is dayCount days after the day of timestamp. */
export function addDays(timestamp: number, dayCount: number): number {
    const date = new Date(timestamp);
    return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayCount).getTime();
}

export function getStartOfDay(timestamp: number): number {
    return addDays(timestamp, 0);
}
