import { range, sortBy, uniq } from 'es-toolkit';
import { createHash } from 'node:crypto';
import type { KillPoint } from './child-protocol';

/** Maps key to a uniformly distributed number in [0, 1). */
function hashToFraction(key: string): number {
    return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}

/** Rendezvous hashing. Unlike a random index, the choice does not shift when timing adds or removes another candidate. */
function chooseCandidate<Candidate>(seed: string, candidates: Candidate[]): Candidate {
    const rankedCandidates = candidates.map(candidate => ({ candidate, rank: hashToFraction(`${seed}/${candidate}`) }));
    return sortBy(rankedCandidates, ['rank'])[0].candidate;
}

/**
 * Chooses the label first, so that a single rename is as likely as a write that occurs a hundred times.
 * @param visitedLabels The label of every point that a complete launch visited.
 */
export function chooseKillPoint(seed: string, visitedLabels: string[]): KillPoint {
    const label = chooseCandidate(seed, uniq(visitedLabels));
    const visitCount = visitedLabels.filter(visitedLabel => visitedLabel === label).length;
    return { label, occurrence: chooseCandidate(seed, range(1, visitCount + 1)), completedFraction: hashToFraction(seed) };
}
