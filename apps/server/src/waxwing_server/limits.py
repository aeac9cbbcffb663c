"""Limits that the protocol fixes. Those that an operator can change are in settings.py."""

MAX_BODY_BYTES = 1024 * 1024
MAX_CIPHERTEXT_BYTES = 32 * 1024
MAX_ENVELOPES_PER_REQUEST = 20
MAILBOX_PAGE_SIZE = 100
MAX_ACKNOWLEDGEMENTS_PER_REQUEST = 1000
MAX_ONE_TIME_PREKEY_COUNT = 500
# Below this count the owner is told to upload more one-time prekeys.
LOW_ONE_TIME_PREKEY_COUNT = 20
MAX_CLOCK_SKEW_SECONDS = 300
# A timestamp is valid for the skew in both directions, and its nonce must outlive it.
NONCE_LIFETIME_SECONDS = 2 * MAX_CLOCK_SKEW_SECONDS
# The largest frame that a client sends is `authenticate`, at under 1 KiB.
MAX_SOCKET_FRAME_BYTES = 4096
