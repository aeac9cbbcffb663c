import { getHost } from '@waxwing/protocol';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, ListRow, Section, Text, useAnnouncement } from '../../components';
import { useClient } from '../../store/useClient';
import { usePushState } from '../../store/usePushState';
import { useServices } from '../../store/useServices';
import { useTheme } from '../../theme';
import { describePushStatus } from './describe-push';

const ICONS = {
  working: { icon: CircleCheck, color: 'accentText' },
  off: { icon: CircleOff, color: 'textSecondary' },
  problem: { icon: TriangleAlert, color: 'warning' },
} as const;

export function PushStatusCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const client = useClient();
  const { push } = useServices();
  const state = usePushState();
  const { tone, title, detail } = describePushStatus(state, getHost(client.address));
  useAnnouncement(title);
  return (
    <Section>
      <ListRow
        leading={
          tone === 'busy' ? (
            <ActivityIndicator aria-hidden color={colors.accentText} />
          ) : (
            <Icon {...ICONS[tone]} />
          )
        }
        title={<Text variant="name">{title}</Text>}
        subtitle={detail}
      />
      {state.phase === 'failed' && tone === 'problem' && (
        <ListRow
          icon={RotateCw}
          tone="accent"
          title={t('tryAgain')}
          onPress={() => void push.updateRegistrations()}
        />
      )}
    </Section>
  );
}
