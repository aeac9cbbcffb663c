"""Message encryption for Web Push (RFC 8291), as a single `aes128gcm` record (RFC 8188)."""

import struct

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

PUBLIC_KEY_LENGTH = 65
AUTH_SECRET_LENGTH = 16
SALT_LENGTH = 16

_RECORD_SIZE = 4096
_LAST_RECORD_DELIMITER = b"\x02"


def generate_private_key() -> ec.EllipticCurvePrivateKey:
    """Generates a P-256 key."""
    return ec.generate_private_key(ec.SECP256R1())


def encode_public_key(public_key: ec.EllipticCurvePublicKey) -> bytes:
    """Returns the uncompressed point of `public_key`."""
    return public_key.public_bytes(Encoding.X962, PublicFormat.UncompressedPoint)


def decode_public_key(point: bytes) -> ec.EllipticCurvePublicKey:
    """Decodes a P-256 point, and raises `ValueError` if it is not on the curve."""
    return ec.EllipticCurvePublicKey.from_encoded_point(ec.SECP256R1(), point)


def encrypt_payload(
    payload: bytes,
    *,
    receiver_public_key: bytes,
    auth_secret: bytes,
    sender_key: ec.EllipticCurvePrivateKey,
    salt: bytes,
) -> bytes:
    """Returns the request body of a push. `sender_key` and `salt` must be new for each call."""
    sender_public_key = encode_public_key(sender_key.public_key())
    ecdh_secret = sender_key.exchange(ec.ECDH(), decode_public_key(receiver_public_key))
    key_info = b"WebPush: info\0" + receiver_public_key + sender_public_key
    key_material = _derive_key(ecdh_secret, auth_secret, key_info, length=32)
    content_key = _derive_key(key_material, salt, b"Content-Encoding: aes128gcm\0", length=16)
    nonce = _derive_key(key_material, salt, b"Content-Encoding: nonce\0", length=12)

    header = salt + struct.pack("!IB", _RECORD_SIZE, len(sender_public_key)) + sender_public_key
    return header + AESGCM(content_key).encrypt(nonce, payload + _LAST_RECORD_DELIMITER, None)


def _derive_key(key_material: bytes, salt: bytes, info: bytes, *, length: int) -> bytes:
    return HKDF(hashes.SHA256(), length, salt, info).derive(key_material)
