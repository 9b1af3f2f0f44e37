import { createRecording, type Recording } from '~/data/tables/recordings';
import { recordingAdded, selectAllRecordings } from '~/store/recordings-slice';
import { selectTranscriptLanguage } from '~/store/settings-slice';
import type { CoreServices } from '../core-services';

type TitleKind = 'morning' | 'afternoon' | 'evening' | 'night' | 'recovered';

function getTimeOfDay(timestamp: number): TitleKind {
    const hour = new Date(timestamp).getHours();
    if (hour < 5 || hour >= 22) return 'night';
    if (hour < 12) return 'morning';
    return hour < 18 ? 'afternoon' : 'evening';
}

/** Returns a title that no other recording has, such as "Morning recording, Jan 8 (2)". */
export function createDefaultTitle(core: CoreServices, createdAt: number, kind = getTimeOfDay(createdAt)): string {
    const { formatMonthAndDay, formatNumber } = core.getFormatters();
    const existingTitles = new Set(selectAllRecordings(core.store.getState()).map(recording => recording.title));
    const baseTitle = core.i18n.t(`captureTitle.${kind}`, { date: formatMonthAndDay(createdAt) });
    let title = baseTitle;
    for (let number = 2; existingTitles.has(title) && number <= existingTitles.size + 1; number++) {
        title = core.i18n.t('captureTitle.numbered', { title: baseTitle, number: formatNumber(number) });
    }
    return title;
}

/** Adds a recording to the store. The title, language and engine default to those of a new capture. */
export function addCapturedRecording(core: CoreServices, fields: Pick<Recording, 'id' | 'createdAt'> & Partial<Recording>): Recording {
    const state = core.store.getState();
    const recording = createRecording({
        title: createDefaultTitle(core, fields.createdAt),
        source: 'recorded',
        language: selectTranscriptLanguage(state),
        engine: state.settings.engine,
        modelId: state.settings.modelId,
        ...fields,
    });
    core.store.dispatch(recordingAdded(recording));
    return recording;
}
