import type { ClientPlatform } from '@waxwing/client';

import { OnlinePhone } from '../../dev/node/online-phone';
import { AppRun } from '../support/app-run';

/** Runs in an `AppRun`, which turns fsync off: every phone's commits would wait in one process. */
export class SoakPhone extends OnlinePhone {
  protected override createRunPlatform(): ClientPlatform {
    return new AppRun(this.platform, () => undefined).platform;
  }
}
