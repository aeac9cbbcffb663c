from contextlib import AsyncExitStack
from urllib.parse import quote

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.schema_strategies import HOSTILE_VALUES, corrupt_value, create_valid_strategy
from tests.support.servers import run_server
from waxwing_server.openapi import build_openapi_document

DOCUMENT = build_openapi_document()
ROUTES = [(method, path) for path, path_item in DOCUMENT["paths"].items() for method in path_item]


@pytest.fixture(scope="module")
async def shared_server(database_pool):
    """Every name resolves to loopback, which this server refuses, so it connects nowhere."""
    async with AsyncExitStack() as stack:
        database_url = await stack.enter_async_context(database_pool.acquire_database())
        yield await stack.enter_async_context(
            run_server(database_url, allow_insecure_loopback=False)
        )


@pytest.fixture
async def accounts(shared_server):
    """An admin who calls the route, and a member whom generated values can refer to."""
    await shared_server.update_policy(registration_policy="open")
    return await shared_server.register_account("admin"), await shared_server.register_account()


def encode_parameter(value):
    # Dots are encoded so that the client does not remove a "." or ".." path segment.
    return quote(str(value), safe="", errors="surrogatepass").replace(".", "%2E")


@st.composite
def generate_request(draw, method, path, known_strings):
    """Generates a URL and a body from the route's schemas, each part valid or corrupted."""
    operation = DOCUMENT["paths"][path][method]
    query = []
    for parameter in operation.get("parameters", []):
        valid_values = create_valid_strategy(parameter["schema"], DOCUMENT, known_strings)
        value = draw(valid_values if draw(st.booleans()) else HOSTILE_VALUES)
        if parameter["in"] == "path":
            path = path.replace(f"{{{parameter['name']}}}", encode_parameter(value))
        elif parameter["required"] or draw(st.booleans()):
            query.append(f"{parameter['name']}={encode_parameter(value)}")
    body = None
    if "requestBody" in operation:
        schema = operation["requestBody"]["content"]["application/json"]["schema"]
        body = draw(create_valid_strategy(schema, DOCUMENT, known_strings))
        if draw(st.booleans()):
            body = draw(corrupt_value(body))
    return f"{path}?{'&'.join(query)}".removesuffix("?"), body


def assert_no_server_error(response):
    assert response.status_code < 500
    assert response.is_success or response.headers["content-type"] == "application/problem+json"
    assert response.status_code != 401 or response.json()["code"] == "account_unknown"


@pytest.mark.parametrize(("method", "path"), ROUTES)
@settings(max_examples=40)
@given(data=st.data())
async def test_signed_request_never_causes_a_server_error(accounts, method, path, data):
    admin, member = accounts
    known_strings = [member.address, member.account_id, "https://push.example.org/a", "example.org"]
    url, body = data.draw(generate_request(method, path, known_strings))

    assert_no_server_error(await admin.request(method.upper(), url, body))


@settings(max_examples=60)
@given(data=st.data())
async def test_registration_with_one_corrupted_field_never_causes_a_server_error(
    shared_server, data
):
    await shared_server.update_policy(registration_policy="open")
    client = shared_server.create_client()
    registration = client.identity.create_registration(prekey_count=2, invite_code="")

    assert_no_server_error(await client.post("/register", data.draw(corrupt_value(registration))))
