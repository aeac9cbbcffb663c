import { useMutation } from '@tanstack/react-query';
import Activity from 'lucide-react-native/icons/activity';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Sheet, SheetContent, Text, TextField } from '../../../components';
import { useClient } from '../../../store/useClient';
import type { DraftsProps } from '../drafts';
import { describeHostError, HOST_FIELD_PROPS } from './host-input';

/** The button and the sheet that say whether federation with a server works. */
export function ServerTest({ drafts, onChangeDrafts }: DraftsProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'federation' });
  const { policy } = useClient().admin;
  const [isVisible, setIsVisible] = useState(false);
  const { host } = drafts.serverTest;
  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: (typedHost: string) => policy.testFederation(typedHost),
  });

  function runTest(): void {
    if (isPending) return;
    mutate(host, { onSuccess: () => onChangeDrafts({ serverTest: { host, isTested: true } }) });
  }

  function changeHost(newHost: string): void {
    reset();
    onChangeDrafts({ serverTest: { host: newHost, isTested: false } });
  }

  // The rules may change before the sheet opens again.
  function handleClose(): void {
    reset();
    setIsVisible(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Activity}
        label={t('test.title')}
        onPress={() => setIsVisible(true)}
      />
      <Sheet label={t('test.title')} isVisible={isVisible} onClose={handleClose}>
        <SheetContent>
          <Text role="heading" variant="headline">
            {t('test.title')}
          </Text>
          <TextField
            {...HOST_FIELD_PROPS}
            enterKeyHint="go"
            label={t('test.field')}
            placeholder={t('placeholder')}
            hint={t('test.hint')}
            error={error && describeHostError(error)}
            value={host}
            onChangeText={changeHost}
            onSubmitEditing={runTest}
          />
          {data && (
            <Banner
              isAnnounced
              icon={data.result === 'works' ? CircleCheck : CircleAlert}
              tone={data.result === 'works' ? 'success' : 'warning'}
              message={t(`test.results.${data.result}`, { host: data.host })}
            />
          )}
          <Button label={t('test.run')} isLoading={isPending} onPress={runTest} />
        </SheetContent>
      </Sheet>
    </>
  );
}
