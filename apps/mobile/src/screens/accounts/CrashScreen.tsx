import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorView, Screen } from '../../components';
import { useServices } from '../../store/useServices';
import { SwitchAccountButtons } from './SwitchAccountButtons';

/** Replaces the navigator after a render error. Retrying starts again at the first screen. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('accounts');
  const { platform } = useServices();
  useEffect(() => {
    platform.lifecycle.hideSplashScreen().catch(platform.reportError);
  }, [platform]);
  return (
    <Screen layout="list">
      <ErrorView title={t('crash.title')} message={t('crash.message')} onRetry={resetErrorBoundary}>
        <SwitchAccountButtons onSwitch={resetErrorBoundary} />
      </ErrorView>
    </Screen>
  );
}
