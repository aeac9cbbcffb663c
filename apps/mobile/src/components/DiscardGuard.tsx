import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  readonly hasUnsavedText: boolean;
  readonly title: string;
  readonly message: string;
}

/**
 * Asks before its screen is removed with unsaved text: by a button, a gesture, the back key, a link,
 * a notification or a switch of accounts. A screen has at most one.
 */
export function DiscardGuard({ hasUnsavedText, title, message }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const { key: routeKey } = useRoute();
  const isDiscarded = useRef(false);

  /** iOS presents no dialog from a covered screen, and the user should see the text in question. */
  function popCoveringScreens(): void {
    navigation.dispatch(({ index, routes }) =>
      StackActions.pop(index - routes.findIndex(({ key }) => key === routeKey)),
    );
  }

  usePreventRemove(hasUnsavedText, ({ data: { action } }) => {
    // The guard of a screen under this one is popping this one, after the user has answered here.
    if (isDiscarded.current) return navigation.dispatch(action);
    if (!navigation.isFocused()) popCoveringScreens();
    setHeldAction(action);
  });

  function discardText(): void {
    isDiscarded.current = true;
    if (heldAction) navigation.dispatch(heldAction);
  }

  return (
    <ConfirmDialog
      isVisible={heldAction !== null}
      isDestructive
      title={title}
      message={message}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      onClose={() => setHeldAction(null)}
      onConfirm={discardText}
    />
  );
}
