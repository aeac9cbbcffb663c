import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  readonly hasUnsavedText: boolean;
  readonly title: string;
  readonly message: string;
}

/** Asks before its screen is left with unsaved text, by a button, a gesture or the back key. */
export function DiscardGuard({ hasUnsavedText, title, message }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedText, ({ data }) => setHeldAction(data.action));
  return (
    <ConfirmDialog
      isVisible={heldAction !== null}
      isDestructive
      title={title}
      message={message}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      onClose={() => setHeldAction(null)}
      onConfirm={() => heldAction && navigation.dispatch(heldAction)}
    />
  );
}
