"""Parsing and verification of a signed request. Nothing here touches the database."""

import hashlib
import time
from dataclasses import dataclass
from typing import Annotated

from nacl.exceptions import BadSignatureError
from nacl.signing import VerifyKey
from pydantic import Field, ValidationError
from starlette.datastructures import Headers

from waxwing_server.addresses import derive_account_id, split_address
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.hosts import is_valid_host
from waxwing_server.limits import MAX_CLOCK_SKEW_SECONDS
from waxwing_server.schemas import (
    Address,
    ApiModel,
    Base64Bytes,
    PublicKey,
    Signature,
    encode_base64,
)

SIGNATURE_CONTEXT = "waxwing-request-v1"
NONCE_BYTES = 16


class Credentials(ApiModel):
    """The five `Waxwing-*` headers, or the same fields of a socket's first frame."""

    address: Address
    key: PublicKey
    timestamp: Annotated[int, Field(ge=0, lt=2**53, description="Unix seconds.")]
    nonce: Annotated[Base64Bytes, Field(min_length=NONCE_BYTES, max_length=NONCE_BYTES)]
    signature: Signature


_FIELD_NAMES_BY_HEADER = {f"waxwing-{name}".encode(): name for name in Credentials.model_fields}


@dataclass(frozen=True, slots=True)
class RequestContent:
    """What a signature covers besides the credentials."""

    method: str
    host: str
    path: str
    raw_query: bytes = b""
    body: bytes = b""


@dataclass(frozen=True, slots=True)
class Caller:
    """The holder of the key that signed a request."""

    address: str
    account_id: str
    host: str
    is_local: bool
    identity_key: bytes
    nonce: bytes


def parse_credentials(headers: Headers) -> Credentials:
    values = {
        _FIELD_NAMES_BY_HEADER[header]: value.decode("latin-1")
        for header, value in headers.raw
        if header in _FIELD_NAMES_BY_HEADER
    }
    try:
        return Credentials.model_validate(values)
    except ValidationError as error:
        name = str(error.errors()[0]["loc"][0]).capitalize()
        detail = f"The Waxwing-{name} header is missing or malformed."
        raise ApiError(ErrorCode.INVALID_SIGNATURE, detail) from None


def build_signed_text(credentials: Credentials, content: RequestContent) -> bytes:
    target = content.path.encode() + (b"?" + content.raw_query if content.raw_query else b"")
    lines = (
        SIGNATURE_CONTEXT.encode(),
        content.method.encode(),
        content.host.encode(),
        target,
        credentials.address.encode(),
        str(credentials.timestamp).encode(),
        encode_base64(credentials.nonce).encode(),
        hashlib.sha256(content.body).hexdigest().encode(),
    )
    return b"\n".join(lines)


def is_signature_valid(identity_key: bytes, message: bytes, signature: bytes) -> bool:
    """libsodium also refuses low-order keys, for which anyone could forge a signature."""
    try:
        VerifyKey(identity_key).verify(message, signature)
    except BadSignatureError:
        return False
    return True


def verify_credentials(credentials: Credentials, content: RequestContent) -> Caller:
    """Checks the key against the address, then the signature, then the timestamp."""
    account_id, host = split_address(credentials.address)
    is_local = host == content.host
    if not is_local and not is_valid_host(host):
        raise ApiError(ErrorCode.INVALID_SIGNATURE, "The address has an invalid host.")
    if derive_account_id(credentials.key) != account_id:
        raise ApiError(ErrorCode.INVALID_SIGNATURE, "The key does not match the address.")
    signed_text = build_signed_text(credentials, content)
    if not is_signature_valid(credentials.key, signed_text, credentials.signature):
        raise ApiError(ErrorCode.INVALID_SIGNATURE, f"Not a valid signature for {content.host}.")
    if abs(time.time() - credentials.timestamp) > MAX_CLOCK_SKEW_SECONDS:
        raise ApiError(ErrorCode.CLOCK_SKEW)
    return Caller(
        credentials.address, account_id, host, is_local, credentials.key, credentials.nonce
    )
