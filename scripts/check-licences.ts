// Fails on an incompatible licence or a stale notices file. With --write, it updates the files.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { isCompatibleLicence, sortComponents } from './licences/component';
import { listNativeComponents } from './licences/native-components';
import { formatAppLicences, formatNotices } from './licences/notices';
import { listNpmComponents } from './licences/npm-packages';
import { listPythonComponents } from './licences/python-packages';
import { readText, ROOT_DIRECTORY, runChecks } from './project';

const appComponents = sortComponents([...listNpmComponents(), ...listNativeComponents()]);
const serverComponents = sortComponents(await listPythonComponents());
const generatedFiles = Object.entries({
  'THIRD_PARTY_NOTICES.md': formatNotices(appComponents, serverComponents),
  'apps/mobile/src/screens/settings/licences.generated.json': formatAppLicences(appComponents),
});

function checkCompatibility(): void {
  const problems = [...appComponents, ...serverComponents]
    .filter(({ license }) => !isCompatibleLicence(license))
    .map(({ name, license }) => `${name} has "${license}", which is not in COMPATIBLE_LICENCES`);
  assert.ok(problems.length === 0, problems.join('\n'));
}

function checkGeneratedFiles(): void {
  for (const [file, content] of generatedFiles) {
    const message = `${file} is stale. Run "npm run generate:licences".`;
    assert.ok(readText(ROOT_DIRECTORY, file) === content, message);
  }
}

if (process.argv.includes('--write')) {
  for (const [file, content] of generatedFiles) {
    writeFileSync(path.join(ROOT_DIRECTORY, file), content);
  }
}
await runChecks({ 'Compatible licences': checkCompatibility, Notices: checkGeneratedFiles });
