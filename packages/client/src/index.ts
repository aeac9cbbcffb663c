export { AccountManager, type NewAccount } from './account/account-manager';
export type { AccountProfile } from './account/account-table';
export type { LocalAccount } from './account/open-account';
export type { Invite, NewInvite, OwnInvite } from './admin/invite-service';
export type { DeletedUser, Report, ReportFilter, ServerUser } from './admin/moderation-service';
export type { FederationMode, FederationRules, RegistrationPolicy } from './admin/schemas';
export type { Role, ServerInfo } from './api/schemas';
export { fetchServerInfo } from './api/server-info';
export type { AccountCounts } from './chats/chat-service';
export type { Conversation, DraftOriginal } from './chats/conversation-queries';
export type { Client } from './client';
export { isBlocked, type BlockState, type Contact, type ContactStatus } from './contacts/contact';
export type { ContactProfile, ReportReason } from './contacts/contact-service';
export type { LookAlike } from './contacts/look-alike';
export type { Peer } from './contacts/peer-service';
export type { MessageRequest } from './contacts/request-service';
export type { ConnectionState } from './context';
export { ClientError, hasErrorCode } from './errors';
export {
  buildQuotePreview,
  type Direction,
  type FailureReason,
  type Message,
  type MessageState,
  type MessageType,
  type Quote,
} from './messages/message';
export type { MessageWindow, WindowEntry, WindowRange } from './messages/message-window';
export { createAxiosTransport } from './platform/axios-transport';
export type * from './platform/interfaces';
export { systemClock } from './platform/system-clock';
export { createWebSocketTransport } from './platform/websocket-transport';
export type { PushResult } from './push/push-subscription-service';
export type { MessageMatch } from './search/search-service';
export { buildSnippet } from './search/snippet';
export type { Change } from './storage/database';
