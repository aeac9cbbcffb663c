"""Addresses, which bind an identity key to a host: `accountId@host`."""

import base64
import hashlib

ACCOUNT_ID_LENGTH = 26
ALIAS_LENGTH = 5
ACCOUNT_ID_PATTERN = f"[a-z2-7]{{{ACCOUNT_ID_LENGTH}}}"
HOST_PATTERN = r"[a-z0-9-]{1,63}(?:\.[a-z0-9-]{1,63})*(?::[1-9][0-9]{0,4})?"
# 253 characters of domain name, a colon and five digits.
MAX_HOST_LENGTH = 259
MAX_ADDRESS_LENGTH = ACCOUNT_ID_LENGTH + 1 + MAX_HOST_LENGTH


def derive_account_id(identity_key: bytes) -> str:
    # 20 bytes give 32 characters. `b32encode` is pure Python, so the rest is not encoded.
    digest = hashlib.sha256(identity_key).digest()[:20]
    return base64.b32encode(digest).decode().lower()[:ACCOUNT_ID_LENGTH]


def format_address(account_id: str, host: str) -> str:
    return f"{account_id}@{host}"


def split_address(address: str) -> tuple[str, str]:
    """Returns the account id and the host."""
    account_id, _, host = address.partition("@")
    return account_id, host


def get_local_account_id(address: str, local_host: str) -> str | None:
    """Returns the account id of `address`, or None if its host is not `local_host`."""
    account_id, host = split_address(address)
    return account_id if host == local_host else None
