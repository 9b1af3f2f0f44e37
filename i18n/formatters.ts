import type { TFunction } from 'i18next';
import { addDays, getStartOfDay } from '~/utils/calendar';
import { FALLBACK_LANGUAGE_CODE, findSpokenLanguage } from './languages';

/** Formats values for one interface language. Timestamps are epoch milliseconds, shown in the local time zone. */
export interface Formatters {
    formatNumber(value: number): string;
    /** 64% for a percent of 64. */
    formatPercent(percent: number): string;
    /** 4.6 MB, in decimal units. */
    formatBytes(byteCount: number): string;
    /** A rounded estimate in the largest fitting unit: 40 s, 2 min, 212 h. */
    formatDuration(durationMs: number): string;
    /** 2:05 PM */
    formatTime(timestamp: number): string;
    /** Today, Yesterday, or Tuesday, January 5. */
    formatDay(timestamp: number, nowTimestamp: number): string;
    /** Today, Yesterday, or Jan 5. */
    formatShortDay(timestamp: number, nowTimestamp: number): string;
    /** Jan 5 */
    formatMonthAndDay(timestamp: number): string;
    /** Jan 5, 2027, 2:05 PM */
    formatDateTime(timestamp: number): string;
    /** The language's name in itself, or the tag when it is unknown. */
    formatLanguageName(languageTag: string): string;
    /** The speaker's name, or "Speaker 2" for the unnamed key S2. */
    formatSpeakerName(speakerKey: string, speakerNames: Record<string, string>): string;
}

interface FormatterOptions {
    language: string;
    t: TFunction;
    uses24HourClock: boolean | null;
}

export function createFormatters({ language, t, uses24HourClock }: FormatterOptions): Formatters {
    const locales = [language, FALLBACK_LANGUAGE_CODE];
    const integerFormat = new Intl.NumberFormat(locales, { maximumFractionDigits: 0 });
    const decimalFormat = new Intl.NumberFormat(locales, { maximumFractionDigits: 1 });
    const percentFormat = new Intl.NumberFormat(locales, { style: 'percent' });
    const timeOptions: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
    if (uses24HourClock) timeOptions.hourCycle = 'h23';

    // Intl.DateTimeFormat is slow to construct on Hermes and keeps the time zone of its construction, so instances are cached per UTC offset.
    const dateFormats = new Map<string, Intl.DateTimeFormat>();
    function formatDate(timestamp: number, options: Intl.DateTimeFormatOptions): string {
        const cacheKey = JSON.stringify([options, new Date().getTimezoneOffset()]);
        const dateFormat = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locales, options);
        dateFormats.set(cacheKey, dateFormat);
        return dateFormat.format(timestamp);
    }

    function formatRelativeDay(timestamp: number, nowTimestamp: number, options: Intl.DateTimeFormatOptions): string {
        const startOfToday = getStartOfDay(nowTimestamp);
        if (getStartOfDay(timestamp) === startOfToday) return t('common.today');
        if (getStartOfDay(timestamp) === addDays(startOfToday, -1)) return t('common.yesterday');
        const isCurrentYear = new Date(timestamp).getFullYear() === new Date(nowTimestamp).getFullYear();
        return formatDate(timestamp, isCurrentYear ? options : { ...options, year: 'numeric' });
    }

    function formatQuantity(value: number): string {
        return (value < 10 ? decimalFormat : integerFormat).format(value);
    }

    return {
        formatNumber: value => integerFormat.format(value),
        formatPercent: percent => percentFormat.format(percent / 100),
        formatBytes(byteCount) {
            if (byteCount >= 999.5e6) return t('units.gigabytes', { value: formatQuantity(byteCount / 1e9) });
            if (byteCount >= 999.5e3) return t('units.megabytes', { value: formatQuantity(byteCount / 1e6) });
            return t('units.kilobytes', { value: integerFormat.format(Math.ceil(byteCount / 1e3)) });
        },
        formatDuration(durationMs) {
            if (durationMs >= 3_600_000) return t('units.hours', { value: formatQuantity(durationMs / 3_600_000) });
            if (durationMs >= 60_000) return t('units.minutes', { value: integerFormat.format(durationMs / 60_000) });
            return t('units.seconds', { value: integerFormat.format(durationMs / 1000) });
        },
        formatTime: timestamp => formatDate(timestamp, timeOptions),
        formatDay: (timestamp, nowTimestamp) =>
            formatRelativeDay(timestamp, nowTimestamp, { weekday: 'long', month: 'long', day: 'numeric' }),
        formatShortDay: (timestamp, nowTimestamp) => formatRelativeDay(timestamp, nowTimestamp, { month: 'short', day: 'numeric' }),
        formatMonthAndDay: timestamp => formatDate(timestamp, { month: 'short', day: 'numeric' }),
        formatDateTime: timestamp => formatDate(timestamp, { year: 'numeric', month: 'short', day: 'numeric', ...timeOptions }),
        formatLanguageName: languageTag => findSpokenLanguage(languageTag)?.name ?? languageTag,
        formatSpeakerName(speakerKey, speakerNames) {
            if (Object.hasOwn(speakerNames, speakerKey)) return speakerNames[speakerKey];
            return t('common.speaker', { number: speakerKey.replace(/^S(?=\d+$)/, '') });
        },
    };
}
