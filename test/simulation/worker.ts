import { getOneMessage, sendMessage } from 'execa';

import { runSeeds } from './run-seeds';

await sendMessage(await runSeeds((await getOneMessage()) as number[]));
