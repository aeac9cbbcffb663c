import type { FederationMode, FederationRules } from '@waxwing/client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, showToast } from '../../../components';
import type { DraftsProps } from '../drafts';
import { RulesForm } from './RulesForm';

export interface RulesEdit {
  /** The rules that the user saw. A reload must not change what the user confirms. */
  readonly rules: FederationRules;
  readonly mode: FederationMode;
}

interface RulesSheetProps extends DraftsProps {
  /** The sheet is visible while this is not null. */
  readonly edit: RulesEdit | null;
  readonly onClose: () => void;
}

export function RulesSheet({
  edit,
  drafts: { domainLists },
  onChangeDrafts,
  onClose,
}: RulesSheetProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'federation' });

  function handleSaved(): void {
    onChangeDrafts({ domainLists: {} });
    showToast(t('saved'));
  }

  return (
    <Sheet label={t('title')} isVisible={edit !== null} onClose={onClose}>
      {edit && (
        <RulesForm
          {...edit}
          text={domainLists[edit.mode] ?? ''}
          onChangeText={(text) =>
            onChangeDrafts({ domainLists: { ...domainLists, [edit.mode]: text } })
          }
          onSaved={handleSaved}
        />
      )}
    </Sheet>
  );
}
