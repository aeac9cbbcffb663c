import type { ServerUser } from '@waxwing/client';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, memoizeRow } from '../../../components';
import { spacing } from '../../../theme';
import type { Viewer } from '../permissions';
import { UserSummary } from './UserSummary';

interface UserButtonProps {
  readonly user: ServerUser;
  readonly viewer: Viewer;
  readonly onPress: (user: ServerUser) => void;
}

/** A row for a card that has no padding of its own. */
export const UserButton = memoizeRow(function UserButton({
  user,
  viewer,
  onPress,
}: UserButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress(user)} style={styles.button}>
      <UserSummary user={user} viewer={viewer} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
