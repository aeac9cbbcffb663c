import re
import time

import httpx
import jwt
import pytest
from jwt.utils import base64url_decode

from waxwing_server.push.encryption import decode_public_key
from waxwing_server.push.vapid import VapidKey


def create_verified_claims(endpoint):
    authorization = VapidKey.generate().create_authorization(
        httpx.URL(endpoint), subject="https://chat.example"
    )
    token, public_key = re.fullmatch(r"vapid t=(\S+), k=([\w-]{87})", authorization).groups()
    key = decode_public_key(base64url_decode(public_key))
    return jwt.decode(token, key, algorithms=["ES256"], options={"verify_aud": False})


@pytest.mark.parametrize(
    ("endpoint", "origin"),
    [
        ("https://push.example:443/topic?up=1", "https://push.example"),
        ("https://push.example:8443/topic", "https://push.example:8443"),
    ],
)
def test_token_audience_is_the_origin_of_the_endpoint(endpoint, origin):
    assert create_verified_claims(endpoint)["aud"] == origin


def test_token_expires_within_24_hours():
    assert create_verified_claims("https://push.example/")["exp"] < time.time() + 24 * 3600


def test_key_survives_serialization():
    key = VapidKey.generate()

    assert VapidKey.from_bytes(key.to_bytes()).public_key == key.public_key
