/** One sentence or two for each `ClientErrorCode`: what happened, and what to do next. */
export const errors = {
  theServer: 'the server',
  unexpected: 'Something went wrong on this phone. Check that it has free storage, and try again.',
  unreachable: 'Can’t reach {{host}}. Check your connection, or try again later.',
  unreachable_typed: 'Can’t reach {{host}}. Check the address and your connection.',
  untrusted_certificate:
    'This phone doesn’t trust the security certificate of {{host}}. Tell the person who runs it.',
  invalid_response: 'The answer from {{host}} isn’t from a Waxwing server. Check the address.',
  unsupported_protocol: 'This version of Waxwing can’t talk to {{host}}. Update the app.',
  host_mismatch: 'This server calls itself {{host}}. Use that address instead.',
  invalid_host: 'That isn’t a server address. It should look like chat.example.org.',
  invalid_address: 'Enter one full address, a 5-character alias, or alias@server.',
  own_address: 'That’s your own address. Enter someone else’s.',
  blocked: 'You blocked this address. Unblock it to send messages.',
  key_mismatch: 'Identity key does not match address.',
  invalid_keys:
    'This person’s server gave keys that fail the security check. Nothing was sent. Let them know another way.',
  request_not_accepted: 'Accept this request before you reply.',
  text_empty: 'Enter some text first.',
  text_too_long: 'That’s too long. Shorten it and try again.',
  pin_limit_reached: 'A chat can have 10 pinned messages. Unpin one first.',
  federation_mode_changed: 'Another admin has just changed the federation mode. Check it first.',
  closed: 'This account is no longer on this phone.',
  invalid_signature:
    'This phone couldn’t prove its identity to {{host}}. Tell the person who runs it.',
  clock_skew: 'This phone’s clock is far from that of {{host}}. Check the date and time.',
  nonce_reused: 'Something got mixed up on the way. Try again.',
  account_unknown: 'Your server no longer knows your account. You can register again from Chats.',
  registration_closed: 'This server isn’t taking new accounts. Choose another server.',
  invite_required: 'Invite required',
  invite_invalid: 'This invite code isn’t valid. Check it, or ask for a new one.',
  invite_expired: 'This invite has expired. Ask for a new one.',
  invite_exhausted: 'This invite has been used up. Ask for a new one.',
  account_suspended: 'Your account is suspended. Ask your server’s admin.',
  role_required: 'Your role on this server doesn’t allow that. Ask an admin.',
  sender_unverified: 'Your server didn’t confirm your account to {{host}}. Ask your admin.',
  federation_refused:
    'Not federated: {{host}} doesn’t accept messages from your server. Ask your admin.',
  federation_refused_by_sender:
    'Not federated: your server doesn’t allow contact with {{host}}. Ask your admin.',
  not_found: 'Not found on {{host}}. Check it and try again.',
  alias_ambiguous: 'Several people have this alias. Ask for their full address.',
  last_admin: 'A server needs an admin. Make someone else an admin first.',
  payload_too_large: 'That’s more than {{host}} accepts. Shorten it and try again.',
  invalid_request:
    'Waxwing sent something that {{host}} doesn’t understand. Updating the app may help.',
  rate_limited: 'Too many attempts. Wait a while, then try again.',
  mailbox_full: 'Their mailbox is full. Try again later.',
  sender_server_unreachable:
    'Your server can’t be reached from {{host}} right now. Try again later.',
  unavailable: 'Waxwing on {{host}} is unavailable right now. Try again in a moment.',
} as const;
