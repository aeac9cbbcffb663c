// Runs `--count` seeds from `--first` in `--workers` processes, or prints the trace of one `--seed`.
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { execaNode } from 'execa';

import { parseCount } from '../support/parse-count';
import { createWorldTemplate } from './account-templates';
import { addCounts, type EventCounts } from './journal';
import { runSeed } from './run-seed';
import type { Summary } from './run-seeds';

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string' },
    first: { type: 'string', default: '0' },
    count: { type: 'string', default: '10000' },
    workers: { type: 'string', default: String(availableParallelism()) },
  },
});

async function replaySeed(seed: number) {
  const { trace, violations } = await runSeed(seed, await createWorldTemplate());
  console.log(trace.join('\n'));
  return violations;
}

async function runWorker(seeds: number[]) {
  const { ipcOutput } = await execaNode(new URL('worker.ts', import.meta.url), {
    ipcInput: seeds,
    stderr: 'inherit',
  });
  return ipcOutput[0] as Summary;
}

async function runWorkers(firstSeed: number, seedCount: number, workerCount: number) {
  console.log(`Simulating ${seedCount} seeds in ${workerCount} processes.`);
  const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);
  const share = Math.ceil(seedCount / workerCount);
  const summaries = await Promise.all(
    Array.from({ length: workerCount }, (_, index) =>
      runWorker(seeds.slice(index * share, (index + 1) * share)),
    ),
  );
  const totals: EventCounts = {};
  for (const { counts } of summaries) addCounts(totals, counts);
  console.table(Object.fromEntries(Object.entries(totals).sort()));
  return summaries.flatMap(({ failures }) => failures);
}

const failures =
  options.seed === undefined
    ? await runWorkers(
        parseCount('first', options.first, 0),
        parseCount('count', options.count),
        parseCount('workers', options.workers),
      )
    : await replaySeed(parseCount('seed', options.seed, 0));
console.log([...failures, `${failures.length} failures.`].join('\n'));
process.exitCode = failures.length > 0 ? 1 : 0;
