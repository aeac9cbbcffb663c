import type { FederationMode, FederationRules } from '@waxwing/client';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard, Sheet, showToast } from '../../../components';
import { RulesForm } from './RulesForm';

interface RulesEdit {
  /** The rules that the user saw. A reload must not change what the user confirms. */
  readonly rules: FederationRules;
  readonly mode: FederationMode;
}

type OpenRulesEditor = (edit: RulesEdit) => void;

const RulesEditorContext = createContext<OpenRulesEditor | null>(null);

export function useOpenRulesEditor(): OpenRulesEditor {
  const openEditor = use(RulesEditorContext);
  if (openEditor === null) throw new Error('useOpenRulesEditor needs a RulesEditor above it.');
  return openEditor;
}

/** The sheet that changes the rules. It wraps all tabs, so that its drafts survive a tab change. */
export function RulesEditor({ children }: { readonly children: ReactNode }): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'federation' });
  const [edit, setEdit] = useState<RulesEdit | null>(null);
  // One draft for each mode, so that servers typed to be blocked are never offered to be allowed.
  const [drafts, setDrafts] = useState<Partial<Record<FederationMode, string>>>({});

  function handleSaved(): void {
    setDrafts({});
    showToast(t('saved'));
  }

  return (
    <RulesEditorContext value={setEdit}>
      {children}
      <Sheet label={t('title')} isVisible={edit !== null} onClose={() => setEdit(null)}>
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
    </RulesEditorContext>
  );
}
