"""The server's identity towards push services (VAPID, RFC 8292)."""

from datetime import UTC, datetime, timedelta
from typing import Self

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from jwt.utils import base64url_encode

from waxwing_server.push.encryption import encode_public_key, generate_private_key

# Half of the permitted 24 hours, which tolerates a push service whose clock is off.
TOKEN_LIFETIME = timedelta(hours=12)

_PRIVATE_KEY_LENGTH = 32


class VapidKey:
    """A P-256 signing key. Subscriptions are bound to it, so a server never replaces it."""

    def __init__(self, private_key: ec.EllipticCurvePrivateKey) -> None:
        self._private_key = private_key
        self.public_key = encode_public_key(private_key.public_key())

    @classmethod
    def generate(cls) -> Self:
        """Generates a new key."""
        return cls(generate_private_key())

    @classmethod
    def from_bytes(cls, private_value: bytes) -> Self:
        """Loads a key from the output of `to_bytes`."""
        return cls(ec.derive_private_key(int.from_bytes(private_value), ec.SECP256R1()))

    def to_bytes(self) -> bytes:
        """Returns the private scalar."""
        return self._private_key.private_numbers().private_value.to_bytes(_PRIVATE_KEY_LENGTH)

    def create_authorization(self, endpoint: httpx.URL, *, subject: str) -> str:
        """Returns the `Authorization` header for `endpoint`. `subject` is the server's URL."""
        claims = {
            "aud": f"{endpoint.scheme}://{endpoint.netloc.decode('ascii')}",
            "exp": datetime.now(UTC) + TOKEN_LIFETIME,
            "sub": subject,
        }
        token = jwt.encode(claims, self._private_key, algorithm="ES256")
        return f"vapid t={token}, k={base64url_encode(self.public_key).decode('ascii')}"
