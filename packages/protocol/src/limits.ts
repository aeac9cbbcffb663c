/** Lengths of text count Unicode code points. */
export const MAX_BODY_LENGTH = 4000;
export const MAX_NAME_LENGTH = 40;
export const MAX_REPORT_NOTE_LENGTH = 500;

/** Keeps a receipt or a resend request far below the ciphertext limit. */
export const MAX_IDS_PER_LIST = 100;

export const MAX_ENVELOPES_PER_REQUEST = 20;

/** Bounds the key derivations that one unauthenticated header can cause. */
export const MAX_FORWARD_JUMP = 2000;

/** Bounds the size of a session. The oldest skipped keys are dropped first. */
export const MAX_SKIPPED_KEYS = 2000;

/**
 * A skipped key is deleted after this many Diffie-Hellman ratchet steps, so that a later compromise
 * of the phone does not expose a message that was recorded but never delivered.
 */
export const SKIPPED_KEY_LIFETIME_STEPS = 20;

/** Bounds what one contact can make the app store. The least recently used is dropped first. */
export const MAX_SESSIONS_PER_CONTACT = 40;
