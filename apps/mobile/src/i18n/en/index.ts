import { accounts } from './accounts';
import { admin } from './admin';
import { blocked } from './blocked';
import { chats } from './chats';
import { common } from './common';
import { conversation } from './conversation';
import { errors } from './errors';
import { identity } from './identity';
import { newChat } from './new-chat';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { profile } from './profile';
import { report } from './report';
import { requests } from './requests';
import { scanner } from './scanner';
import { settings } from './settings';

export const en = {
  accounts,
  admin,
  blocked,
  chats,
  common,
  conversation,
  errors,
  identity,
  newChat,
  notifications,
  onboarding,
  profile,
  report,
  requests,
  scanner,
  settings,
} as const;
