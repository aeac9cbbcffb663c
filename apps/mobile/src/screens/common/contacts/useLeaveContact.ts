import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that pops the contact's consecutive screens from the top of the stack. */
export function useLeaveContact(contactId: number): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    navigation.dispatch(({ routes }) => {
      const isAboutContact = routes.map(
        ({ params }) =>
          params !== undefined && 'contactId' in params && params.contactId === contactId,
      );
      return StackActions.pop(isAboutContact.reverse().indexOf(false));
    });
  }, [navigation, contactId]);
}
