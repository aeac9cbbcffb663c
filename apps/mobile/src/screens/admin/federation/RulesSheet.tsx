import type { FederationMode, FederationRules } from '@waxwing/client';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard, Sheet, showToast } from '../../../components';
import { RulesForm } from './RulesForm';

export interface RulesEdit {
  /** The rules that the user saw. They stay fixed, so that a reload cannot change what the user confirms. */
  readonly rules: FederationRules;
  readonly mode: FederationMode;
}

interface RulesSheetProps {
  /** The sheet is visible while this is not null. */
  readonly edit: RulesEdit | null;
  readonly onClose: () => void;
}

export function RulesSheet({ edit, onClose }: RulesSheetProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'federation' });
  // One draft for each mode, so that servers typed to be blocked are never offered to be allowed.
  const [drafts, setDrafts] = useState<Partial<Record<FederationMode, string>>>({});

  function handleSaved(): void {
    setDrafts({});
    showToast(t('saved'));
  }

  return (
    <>
      <Sheet label={t('title')} isVisible={edit !== null} onClose={onClose}>
        {edit && (
          <RulesForm
            {...edit}
            text={drafts[edit.mode] ?? ''}
            onChangeText={(text) => setDrafts({ ...drafts, [edit.mode]: text })}
            onSaved={handleSaved}
          />
        )}
      </Sheet>
      <DiscardGuard
        hasUnsavedText={Object.values(drafts).some((text) => text.trim() !== '')}
        isSheetVisible={edit !== null}
        title={t('discardTitle')}
        message={t('discardMessage')}
      />
    </>
  );
}
