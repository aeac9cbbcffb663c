import { createWorldTemplate } from './account-templates';
import { addCounts, type EventCounts } from './journal';
import { runSeed } from './run-seed';

export interface Summary {
  counts: EventCounts;
  /** For each failing seed, its first violation and the command that replays it. */
  failures: string[];
}

export async function runSeeds(seeds: readonly number[]) {
  const template = await createWorldTemplate();
  const summary: Summary = { counts: {}, failures: [] };
  for (const seed of seeds) {
    const { counts, violations } = await runSeed(seed, template);
    addCounts(summary.counts, counts);
    if (violations.length > 0) {
      summary.failures.push(`${violations[0]} (npx tsx test/simulation/main.ts --seed ${seed})`);
    }
  }
  return summary;
}
