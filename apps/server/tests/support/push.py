"""The receiving side of Web Push: a phone's keys and a local endpoint."""

import asyncio
import json
import os
from contextlib import asynccontextmanager
from pathlib import Path

from starlette.applications import Starlette
from starlette.responses import Response
from starlette.routing import Route

from tests.support.identities import encode_base64
from tests.support.servers import create_listener, serve_app
from tests.support.waiting import wait_until
from waxwing_server.push.encryption import encode_public_key, generate_private_key

DECRYPTOR_PATH = Path(__file__).with_name("decrypt_push.mjs")


class PushReceiver:
    def __init__(self):
        self._private_key = generate_private_key()
        self._auth_secret = os.urandom(16)

    def create_subscription(self, endpoint_url):
        return {
            "endpoint": endpoint_url,
            "p256dh": encode_base64(encode_public_key(self._private_key.public_key())),
            "auth": encode_base64(self._auth_secret),
        }

    async def subscribe_account(self, client, endpoint_url):
        subscription = self.create_subscription(endpoint_url)
        (await client.put("/push-subscription", subscription)).raise_for_status()

    async def decrypt_body(self, body):
        """Decrypts with the npm package http_ece, which shares no code with the server."""
        values = {
            "body": body.hex(),
            "privateKey": f"{self._private_key.private_numbers().private_value:064x}",
            "authSecret": self._auth_secret.hex(),
        }
        process = await asyncio.create_subprocess_exec(
            "node", DECRYPTOR_PATH, json.dumps(values), stdout=asyncio.subprocess.PIPE
        )
        payload, _ = await process.communicate()
        assert process.returncode == 0
        return payload


class PushEndpoint(PushReceiver):
    """Records each request, waits for `can_respond`, and answers with `response`."""

    def __init__(self, port):
        super().__init__()
        self.url = f"http://localhost:{port}/push"
        self.response = Response(status_code=201)
        self.can_respond = asyncio.Event()
        self.can_respond.set()
        self.bodies = []
        self.headers = []

    async def handle_request(self, request):
        self.bodies.append(await request.body())
        self.headers.append(request.headers)
        await self.can_respond.wait()
        return self.response

    async def wait_for_requests(self, count):
        async def has_requests():
            return len(self.bodies) >= count

        await wait_until(has_requests)


@asynccontextmanager
async def run_push_endpoint(client):
    """Yields an endpoint to which `client` is subscribed."""
    listener, port = create_listener()
    endpoint = PushEndpoint(port)
    app = Starlette(routes=[Route("/push", endpoint.handle_request, methods=["POST"])])
    async with serve_app(app, listener):
        await endpoint.subscribe_account(client, endpoint.url)
        try:
            yield endpoint
        finally:
            endpoint.can_respond.set()


async def advance_time(server, seconds):
    """The queue reads the database's clock, so this moves its stored times back instead."""
    await server.execute_sql(
        """
        WITH moved AS (UPDATE envelope SET received_at = received_at - make_interval(secs => :s))
        UPDATE push_subscription SET
            wake_due_at = wake_due_at - make_interval(secs => :s),
            last_attempt_at = last_attempt_at - make_interval(secs => :s)
        """,
        s=seconds,
    )
