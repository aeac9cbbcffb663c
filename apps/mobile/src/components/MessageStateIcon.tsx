import type { MessageState } from '@waxwing/client';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { ColorName } from '../theme';
import { Icon } from './Icon';

const ICONS = { queued: Clock, sent: Check, delivered: CheckCheck, failed: CircleAlert };

interface MessageStateIconProps {
  readonly state: MessageState;
  readonly size?: number;
  readonly color?: ColorName;
  readonly label?: string;
}

export function MessageStateIcon({ state, ...props }: MessageStateIconProps): ReactElement {
  return <Icon icon={ICONS[state]} {...props} />;
}
