import base64
import json
from pathlib import Path

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st
from starlette.datastructures import Headers

from tests.support.identities import Identity, encode_base64
from waxwing_server.addresses import derive_account_id
from waxwing_server.auth.signatures import (
    RequestContent,
    build_signed_text,
    parse_credentials,
    verify_credentials,
)
from waxwing_server.errors import ApiError, ErrorCode

VECTORS = json.loads(Path(__file__).with_name("signed_request_vectors.json").read_text())
HOST = "chat.example.org"
CONTENT = RequestContent("GET", HOST, "/account")
IDENTITY = Identity(HOST)
FIELD_NAMES = ["address", "key", "timestamp", "nonce", "signature"]


def create_headers(credentials):
    return Headers({f"waxwing-{name}": str(value) for name, value in credentials.items()})


def get_refusal_code(credentials, content=CONTENT):
    with pytest.raises(ApiError) as error:
        verify_credentials(parse_credentials(create_headers(credentials)), content)
    return error.value.code


@pytest.mark.parametrize("vector", VECTORS["signedRequests"])
def test_vector_of_an_independent_implementation_verifies(vector):
    _, method, host, target, address, timestamp, nonce, _ = vector["signedText"].split("\n")
    path, _, query = target.partition("?")
    content = RequestContent(method, host, path, query.encode(), vector["body"].encode())
    values = [address, VECTORS["identityKey"], timestamp, nonce, vector["signature"]]
    credentials = parse_credentials(create_headers(dict(zip(FIELD_NAMES, values, strict=True))))

    with time_machine.travel(int(timestamp)):
        caller = verify_credentials(credentials, content)

    assert build_signed_text(credentials, content).decode() == vector["signedText"]
    assert caller.address == VECTORS["address"]


@pytest.mark.parametrize(
    "content",
    [
        RequestContent("DELETE", HOST, "/account"),
        RequestContent("GET", "other.example.org", "/account"),
        RequestContent("GET", HOST, "/messages"),
        RequestContent("GET", HOST, "/account", raw_query=b"a=1"),
        RequestContent("GET", HOST, "/account", body=b"{}"),
    ],
    ids=["method", "host", "path", "query", "body"],
)
def test_signature_covers_each_part_of_the_request(content):
    credentials = IDENTITY.create_credentials("GET", HOST, "/account")

    assert get_refusal_code(credentials, content) == ErrorCode.INVALID_SIGNATURE


def test_key_that_does_not_hash_to_the_address_is_refused():
    other_identity = Identity(HOST)
    other_identity.address = IDENTITY.address

    credentials = other_identity.create_credentials("GET", HOST, "/account")

    assert get_refusal_code(credentials) == ErrorCode.INVALID_SIGNATURE


def test_low_order_key_is_refused_despite_a_universally_valid_signature():
    neutral_point = (1).to_bytes(32, "little")
    credentials = IDENTITY.create_credentials("GET", HOST, "/account") | {
        "address": f"{derive_account_id(neutral_point)}@{HOST}",
        "key": encode_base64(neutral_point),
        "signature": encode_base64(neutral_point + bytes(32)),
    }

    assert get_refusal_code(credentials) == ErrorCode.INVALID_SIGNATURE


@pytest.mark.parametrize("host", ["Example.org", "example.org:443", "example.org.", "192.0.2.1"])
def test_address_with_a_non_canonical_host_is_refused(host):
    credentials = Identity(host).create_credentials("GET", HOST, "/account")

    assert get_refusal_code(credentials) == ErrorCode.INVALID_SIGNATURE


@pytest.mark.parametrize("name", FIELD_NAMES)
def test_missing_header_is_refused(name):
    credentials = IDENTITY.create_credentials("GET", HOST, "/account")
    del credentials[name]

    assert get_refusal_code(credentials) == ErrorCode.INVALID_SIGNATURE


@given(
    name=st.sampled_from(FIELD_NAMES),
    value=st.one_of(
        st.text(st.characters(codec="latin-1")),
        st.binary(max_size=70).map(lambda value: base64.b64encode(value).decode()),
        st.integers().map(str),
        st.just("9" * 5000),
    ),
)
def test_arbitrary_header_value_is_refused_with_a_protocol_error(name, value):
    credentials = IDENTITY.create_credentials("GET", HOST, "/account") | {name: value}

    assert get_refusal_code(credentials) == ErrorCode.INVALID_SIGNATURE
