import type { FederationMode, FederationRules } from '@waxwing/client';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, RadioRow, Section, SectionLabel, Text } from '../../../components';
import { spacing } from '../../../theme';
import { ReadOnlyNotice } from '../ReadOnlyNotice';

const MODES = ['open', 'allowlist', 'blocklist'] as const;

interface RulesHeaderProps {
  readonly rules: FederationRules;
  readonly isEditable: boolean;
  /** Called with another mode to switch to it, or with the current one to add servers. */
  readonly onEdit: (mode: FederationMode) => void;
}

/** The choice of mode, and the heading of the list with what that list means. */
export function RulesHeader({ rules, isEditable, onEdit }: RulesHeaderProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'federation' });
  const { mode, domains } = rules;
  return (
    <View style={styles.header}>
      {!isEditable && <ReadOnlyNotice />}
      <Section role="radiogroup" title={t('title')}>
        {MODES.map((choice) => (
          <RadioRow
            key={choice}
            title={t(`modes.${choice}`)}
            subtitle={t(`explanations.${choice}`)}
            isSelected={choice === mode}
            isDisabled={!isEditable}
            onSelect={() => choice !== mode && onEdit(choice)}
          />
        ))}
      </Section>
      {mode !== 'open' && (
        <View style={styles.listHeading}>
          <SectionLabel>{t(`${mode}.title`)}</SectionLabel>
          <Text variant="note" color="textSecondary">
            {t(domains.length === 0 ? `${mode}.empty` : `${mode}.matching`)}
          </Text>
          {isEditable && (
            <Section>
              <ListRow
                icon={Plus}
                tone="accent"
                title={t(`${mode}.add`)}
                onPress={() => onEdit(mode)}
              />
            </Section>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  listHeading: { gap: spacing.sm, marginTop: spacing.xs },
});
