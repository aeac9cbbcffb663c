import type { OwnInvite } from '@waxwing/client';
import { getHost } from '@waxwing/protocol';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, QrCode, Sheet, SheetContent, Text, useCloseSheet } from '../../../components';
import { useAdminReload } from '../../../store/admin-queries';
import { useClient } from '../../../store/useClient';
import { spacing } from '../../../theme';
import { describeSharedInvite } from './describe-invite';
import { useInviteSharing } from './useInviteSharing';

interface InviteQrSheetProps {
  /** The sheet is visible while this is not null. */
  readonly invite: OwnInvite | null;
  readonly onClose: () => void;
}

/** A button whose `onPress` runs after the sheet has closed. */
function SheetButton({ onPress, ...props }: ComponentProps<typeof Button>): ReactElement {
  const closeSheet = useCloseSheet();
  return <Button onPress={() => closeSheet(onPress)} {...props} />;
}

export function InviteQrSheet({ invite, onClose }: InviteQrSheetProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'invites' });
  const { address } = useClient();
  const { shareInvite, copyLink } = useInviteSharing();
  const reload = useAdminReload();

  function handleClose(): void {
    onClose();
    // Someone may have joined with the code while it was showing.
    void reload();
  }

  return (
    <Sheet
      showsLabel
      label={t('qrTitle', { host: getHost(address) })}
      isVisible={invite !== null}
      onClose={handleClose}
    >
      {invite && (
        <SheetContent>
          <QrCode value={invite.link} label={t('qrCode')} />
          <View style={styles.group}>
            <Text selectable variant="code" font="monoMedium" align="center">
              {invite.code}
            </Text>
            <Text variant="note" color="textSecondary" align="center">
              {describeSharedInvite(invite)}
            </Text>
          </View>
          <View style={styles.group}>
            <SheetButton
              variant="secondary"
              icon={Copy}
              label={t('copyLink')}
              onPress={() => copyLink(invite)}
            />
            <SheetButton icon={Share} label={t('share')} onPress={() => shareInvite(invite)} />
          </View>
        </SheetContent>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
