import { onTestFinished } from 'vitest';

import { TestEnvironment } from './test-environment';

/** Call it in a test or in `beforeEach`. The environment is disposed when the test ends. */
export function createTestEnvironment() {
  const environment = new TestEnvironment();
  onTestFinished(() => environment.dispose());
  return environment;
}
