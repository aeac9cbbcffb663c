"""Invite codes: 60 random bits as 12 characters of Crockford base32."""

import re
import secrets

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 12
GROUP_LENGTH = 4

# Crockford base32 reads the letters that it leaves out as the digits that they resemble.
_LOOKALIKE_DIGITS = str.maketrans("OIL", "011")
# Keyboards and word processors turn a hyphen into any of U+2010 to U+2015.
_SEPARATORS = re.compile(r"[\s\-\u2010-\u2015]")


def generate_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Returns the stored form of a typed code, ignoring case, spaces and hyphens."""
    return _SEPARATORS.sub("", text).upper().translate(_LOOKALIKE_DIGITS)


def format_code(code: str) -> str:
    """Returns the form that people see: groups of four, joined by hyphens."""
    starts = range(0, CODE_LENGTH, GROUP_LENGTH)
    return "-".join(code[start : start + GROUP_LENGTH] for start in starts)


def build_join_link(host: str, code: str) -> str:
    return f"waxwing://join/{host}?code={format_code(code)}"
