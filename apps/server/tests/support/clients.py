"""A client that signs its requests, as the app does."""

import asyncio
import json
from contextlib import asynccontextmanager
from functools import partialmethod
from urllib.parse import unquote

from tests.support.identities import create_envelope
from tests.support.waiting import TIMEOUT_SECONDS


def get_error(response):
    """Returns the status and the code of a problem response."""
    assert response.headers.get("content-type") == "application/problem+json", response.text
    return response.status_code, response.json()["code"]


class SocketClient:
    def __init__(self, websocket):
        self.websocket = websocket

    async def send_frame(self, frame):
        await self.websocket.send(json.dumps(frame))

    async def receive_event(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return json.loads(await self.websocket.recv())

    async def wait_for_close_code(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            await self.websocket.wait_closed()
        return self.websocket.close_code


class SigningClient:
    """Calls `server` as `identity`."""

    def __init__(self, identity, server):
        self.identity = identity
        self.server = server
        self.address = identity.address
        self.account_id = identity.account_id

    def connect_to(self, server):
        """Returns a client with the same identity for another server or worker."""
        return SigningClient(self.identity, server)

    def build_request(self, method, url, *, json_body=None, content=b"", params=None, **options):
        """`options` are those of `Identity.create_credentials`."""
        if json_body is not None:
            content = json.dumps(json_body).encode()
        request = self.server.http.build_request(
            method,
            url,
            content=content,
            params=params,
            headers={"Content-Type": "application/json"},
        )
        path, _, query = request.url.raw_path.decode().partition("?")
        target = unquote(path) + (f"?{query}" if query else "")
        credentials = self.identity.create_credentials(
            method, self.server.host, target, content, **options
        )
        request.headers.update({f"waxwing-{name}": str(item) for name, item in credentials.items()})
        return request

    async def request(self, method, url, json=None, **options):
        request = self.build_request(method, url, json_body=json, **options)
        return await self.server.http.send(request)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    delete = partialmethod(request, "DELETE")

    async def register(self, **options):
        """`options` are those of `Identity.create_registration`."""
        return await self.post("/register", self.identity.create_registration(**options))

    async def send_envelopes(self, recipient, *envelopes, **options):
        """Posts to the server of `recipient`. Without `envelopes`, sends one new message."""
        client = (
            self if self.server.host == recipient.server.host else self.connect_to(recipient.server)
        )
        body = {"recipient": recipient.address, "envelopes": envelopes or [create_envelope()]}
        return await client.post("/messages", body, **options)

    async def fetch_envelopes(self):
        return (await self.get("/messages")).raise_for_status().json()["envelopes"]

    async def acknowledge_envelopes(self, envelopes):
        body = {"serverMsgIds": [envelope["serverMsgId"] for envelope in envelopes]}
        (await self.post("/messages/ack", body)).raise_for_status()

    def create_authenticate_frame(self, **options):
        credentials = self.identity.create_credentials("GET", self.server.host, "/ws", **options)
        return {"type": "authenticate", **credentials}

    @asynccontextmanager
    async def open_socket(self):
        """Yields an authenticated socket that has received `ready`."""
        async with self.server.open_socket() as socket:
            await socket.send_frame(self.create_authenticate_frame())
            assert await socket.receive_event() == {"type": "ready"}
            yield socket
