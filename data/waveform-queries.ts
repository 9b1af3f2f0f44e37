import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { waveforms } from './tables/waveforms';

/** Resolves to null when no waveform is cached for recordingId. */
export async function queryPeaks(database: Database, recordingId: string): Promise<number[] | null> {
    const rows = await database.orm.select().from(waveforms).where(eq(waveforms.id, recordingId)).all();
    return rows.at(0)?.peaks ?? null;
}
