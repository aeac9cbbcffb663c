import { FlashList } from '@shopify/flash-list';
import type { FederationMode, FederationRules } from '@waxwing/client';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFederationRules } from '../../../store/admin-queries';
import { useClient } from '../../../store/useClient';
import { spacing } from '../../../theme';
import { ActionDialog } from '../ActionDialog';
import type { DraftsProps } from '../drafts';
import type { Viewer } from '../permissions';
import { QueryView } from '../QueryView';
import { DomainRow } from './DomainRow';
import { RulesHeader } from './RulesHeader';
import { RulesSheet, type RulesEdit } from './RulesSheet';

/** Anchoring to the first row would scroll the header away when a domain is added above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface RulesViewProps extends DraftsProps {
  readonly rules: FederationRules;
  readonly isEditable: boolean;
}

interface Removal {
  readonly mode: Exclude<FederationMode, 'open'>;
  readonly domain: string;
}

function RulesView({ rules, isEditable, ...draftsProps }: RulesViewProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'federation' });
  const { policy } = useClient().admin;
  const [edit, setEdit] = useState<RulesEdit | null>(null);
  const [removal, setRemoval] = useState<Removal | null>(null);
  const { mode } = rules;
  const domains = mode === 'open' ? [] : rules.domains;
  const askToRemove = useCallback(
    (domain: string) => setRemoval(mode === 'open' ? null : { mode, domain }),
    [mode],
  );
  return (
    <>
      <FlashList
        data={domains}
        keyExtractor={(domain) => domain}
        renderItem={({ item, index }) => (
          <DomainRow
            domain={item}
            isFirst={index === 0}
            isLast={index === domains.length - 1}
            onRemove={isEditable ? askToRemove : undefined}
          />
        )}
        ListHeaderComponent={
          <RulesHeader
            rules={rules}
            isEditable={isEditable}
            onEdit={(newMode) => setEdit({ rules, mode: newMode })}
          />
        }
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
      />
      <RulesSheet {...draftsProps} edit={edit} onClose={() => setEdit(null)} />
      <ActionDialog
        input={removal}
        buildConfirmation={(entry) => ({
          title: t('removeTitle', { domain: entry.domain }),
          message: t(`${entry.mode}.removeMessage`),
          confirmLabel: t('remove'),
          isDestructive: true,
        })}
        runChange={(entry) => policy.removeDomain(entry.mode, entry.domain)}
        successMessage={t('saved')}
        onClose={() => setRemoval(null)}
      />
    </>
  );
}

export function FederationTab({
  viewer,
  ...draftsProps
}: DraftsProps & { readonly viewer: Viewer }): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <QueryView query={useFederationRules()} errorTitle={t('federation.loadFailed')}>
      {(rules) => <RulesView {...draftsProps} rules={rules} isEditable={viewer.isAdmin} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
});
