import type { RegistrationPolicy } from '@waxwing/client';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RadioRow, Section, useBottomInset } from '../../components';
import { useRegistrationPolicy } from '../../store/admin-queries';
import { useClient } from '../../store/useClient';
import { spacing } from '../../theme';
import type { Viewer } from './permissions';
import { QueryView } from './QueryView';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { useAdminAction } from './useAdminAction';

const POLICIES = ['open', 'invite_only', 'closed'] as const;
const ICONS = { open: DoorOpen, invite_only: Ticket, closed: DoorClosed };

export function RegistrationTab({ viewer }: { readonly viewer: Viewer }): ReactElement {
  const { t } = useTranslation(['admin', 'onboarding']);
  const client = useClient();
  const paddingBottom = spacing.lg + useBottomInset();
  const query = useRegistrationPolicy();
  const change = useAdminAction(
    (policy: RegistrationPolicy) => client.admin.policy.setRegistrationPolicy(policy),
    (policy) => t(`registration.saved.${policy}`),
  );
  return (
    <QueryView query={query} errorTitle={t('registration.loadFailed')}>
      {(savedPolicy) => (
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
          {!viewer.isAdmin && <ReadOnlyNotice />}
          <Section
            role="radiogroup"
            title={t('registration.title')}
            note={viewer.isAdmin ? t('registration.note') : undefined}
          >
            {POLICIES.map((policy) => (
              <RadioRow
                key={policy}
                icon={ICONS[policy]}
                title={t(`onboarding:policy.${policy}`)}
                subtitle={t(`registration.explanations.${policy}`)}
                isSelected={policy === (change.isPending ? change.variables : savedPolicy)}
                isDisabled={!viewer.isAdmin || change.isPending}
                onSelect={() => policy !== savedPolicy && change.mutate(policy)}
              />
            ))}
          </Section>
        </ScrollView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
});
