// Checks the Android and iOS projects as far as that is possible without their SDKs.
import {
  checkKotlin,
  checkLibraryPermissions,
  checkManifest,
  checkResources,
} from './native/android';
import {
  checkAndroidLibrariesAreOpenSource,
  checkAutolinking,
  checkCodegen,
  loadAutolinkingConfig,
} from './native/autolinking';
import { checkPlists, checkXcodeProject } from './native/ios';
import { runChecks } from './project';
import { checkVersions } from './native/versions';

const config = await loadAutolinkingConfig();

await runChecks({
  autolinking: () => checkAutolinking(config),
  codegen: checkCodegen,
  'Kotlin syntax and style': checkKotlin,
  'Android manifest': checkManifest,
  'Android resources': checkResources,
  'Android permissions of libraries': () => checkLibraryPermissions(config),
  'no proprietary Android library': () => checkAndroidLibrariesAreOpenSource(config),
  plists: checkPlists,
  'Xcode project': checkXcodeProject,
  'one version': checkVersions,
});
