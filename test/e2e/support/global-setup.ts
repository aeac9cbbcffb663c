import { findMissingPrerequisites } from '../../../dev/runner/prerequisites';
import { servePreviewBuild } from '../../../dev/servers/preview-build';
import { startTemporaryServer } from '../../../dev/servers/temporary-server';
import { publishEnvironment } from './environment';

/** `WAXWING_PREVIEW_URL` names a preview that is already running, which saves the build. */
async function startPreview() {
  const url = process.env.WAXWING_PREVIEW_URL;
  return url ? { url, dispose: () => Promise.resolve() } : servePreviewBuild();
}

/** Starts what all tests share, on free ports. Returns the teardown. */
export default async function startEnvironment() {
  const problems = await findMissingPrerequisites();
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  const pending = [
    startPreview(),
    startTemporaryServer({ name: 'Harbour Street' }),
    startTemporaryServer({ name: 'Relay' }),
  ] as const;

  async function stopEnvironment() {
    await Promise.allSettled(pending.map(async (service) => (await service).dispose()));
  }

  try {
    const [preview, home, remote] = await Promise.all(pending);
    publishEnvironment(preview.url, home, remote);
    return stopEnvironment;
  } catch (error) {
    await stopEnvironment();
    throw error;
  }
}
