import type { FederationMode, FederationRules } from '@waxwing/client';
import { getHost } from '@waxwing/protocol';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ErrorText, SheetContent, Text, TextField } from '../../../components';
import { useClient } from '../../../store/useClient';
import { useSheetAction } from '../useAdminAction';
import { describeDomainListError, HOST_FIELD_PROPS, includesHost } from './host-input';

interface RulesFormProps {
  readonly rules: FederationRules;
  /** The mode of `rules` adds to their list. Any other mode switches to it, with a new list. */
  readonly mode: FederationMode;
  /** Held by the parent, so that closing the sheet loses nothing. */
  readonly text: string;
  readonly onChangeText: (text: string) => void;
  readonly onSaved: () => void;
}

/** The content of the sheet that adds servers or switches the mode, in one request. */
export function RulesForm({
  rules,
  mode,
  text,
  onChangeText,
  onSaved,
}: RulesFormProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'federation' });
  const {
    address,
    admin: { policy },
  } = useClient();
  const host = getHost(address);
  // The rules apply to other servers only, so this entry would stop nobody.
  const blocksOwnHost = mode === 'blocklist' && includesHost(text, host);
  const isAdding = mode === rules.mode && mode !== 'open';
  const { submit, isBusy, errorMessage } = useSheetAction(
    (typedDomains: string) =>
      isAdding
        ? policy.addDomains(mode, typedDomains)
        : policy.switchFederationMode(rules.mode, mode, typedDomains),
    onSaved,
    describeDomainListError,
  );
  return (
    <SheetContent>
      <Text role="heading" variant="headline">
        {isAdding ? t(`${mode}.add`) : t(`switchTitles.${mode}`)}
      </Text>
      {!isAdding && <Text color="textSecondary">{t(`switchMessages.${mode}`)}</Text>}
      {!isAdding && rules.mode !== 'open' && rules.domains.length > 0 && (
        <Banner
          icon={TriangleAlert}
          message={t(`${rules.mode}.cleared`, { count: rules.domains.length })}
        />
      )}
      {mode === 'open' ? (
        errorMessage !== null && <ErrorText message={errorMessage} />
      ) : (
        <TextField
          {...HOST_FIELD_PROPS}
          multiline
          label={t(`${mode}.field`)}
          placeholder={t('placeholder')}
          hint={t('hint')}
          error={blocksOwnHost ? t('ownHost', { host }) : errorMessage}
          value={text}
          onChangeText={onChangeText}
        />
      )}
      <Button
        label={isAdding ? t('addToList') : t(`switchActions.${mode}`)}
        isDisabled={blocksOwnHost}
        isLoading={isBusy}
        onPress={() => submit(text)}
      />
    </SheetContent>
  );
}
