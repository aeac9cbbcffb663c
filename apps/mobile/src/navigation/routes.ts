import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** What a scan is for. It decides which codes are accepted and where the result goes. */
export type ScanPurpose =
  | { readonly purpose: 'invite' }
  | { readonly purpose: 'contact' }
  | { readonly purpose: 'verification'; readonly contactId: number };

// React Navigation requires a type alias here, because an interface has no index signature.
export type RouteParameters = {
  Welcome: undefined;
  /** `link` is a `waxwing://join` link that fills in the form. */
  Connect: { link?: string } | undefined;
  Scanner: ScanPurpose;
  Chats: undefined;
  /** `input` fills in the field. Nothing is looked up until the user confirms. */
  NewChat: { input?: string } | undefined;
  /** A chat that could not be opened because the key check failed. */
  KeyMismatch: { address: string };
  /** A chat or a request. `sequence` is the message to open at. */
  Conversation: { contactId: number; sequence?: number };
  Requests: undefined;
  Blocked: undefined;
  Profile: { contactId: number };
  Report: { contactId: number };
  Identity: undefined;
  RegisterAgain: undefined;
  Settings: undefined;
  DisplayName: undefined;
  PushMethod: undefined;
  About: undefined;
  /** `index` is a position in the list of licences. */
  Licence: { index: number };
  Admin: undefined;
  Reports: undefined;
  /** Replaces the whole stack, so that each screen with unsaved text can ask first. */
  SwitchAccount: { accountId: string; route?: Route };
};

/** A route's name with its parameters. */
export type Route = {
  [Name in keyof RouteParameters]: undefined extends RouteParameters[Name]
    ? { readonly name: Name; readonly params?: RouteParameters[Name] }
    : { readonly name: Name; readonly params: RouteParameters[Name] };
}[keyof RouteParameters];

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types its hooks
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParameters {}
  }
}
