"""Real servers on loopback ports, in the test's own event loop."""

import socket
from contextlib import asynccontextmanager
from ipaddress import ip_address

import httpx
import uvicorn
from sqlalchemy import text
from websockets.asyncio.client import connect

from tests.support.clients import SigningClient, SocketClient
from tests.support.identities import Identity
from tests.support.waiting import TIMEOUT_SECONDS
from waxwing_server.app import create_app
from waxwing_server.events import EventType, publish_event
from waxwing_server.policy.service import load_policy
from waxwing_server.serving import UVICORN_OPTIONS
from waxwing_server.settings import Settings

LOOPBACK_IP = "127.0.0.1"


async def resolve_to_loopback(_hostname):
    """The default resolver of test servers, so that no test reaches DNS or another machine."""
    return [ip_address(LOOPBACK_IP)]


class ServerClient:
    """Unsigned access to the server that listens on `port` and calls itself `host`."""

    def __init__(self, host, port):
        self.host = host
        self.port = port
        # Plain HTTP only; `verify=False` skips loading the certificate store, which is slow.
        self.http = httpx.AsyncClient(
            base_url=f"http://{LOOPBACK_IP}:{port}",
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            verify=False,
        )

    def create_client(self, host=None):
        """Returns a client with a new, unregistered key whose address is at `host`."""
        return SigningClient(Identity(host or self.host), self)

    @asynccontextmanager
    async def open_socket(self):
        async with connect(f"ws://{LOOPBACK_IP}:{self.port}/ws", proxy=None) as websocket:
            yield SocketClient(websocket)


class RunningServer(ServerClient):
    """One worker, with direct access to its application and database."""

    def __init__(self, app, port):
        self.app = app
        self.context = app.state.context
        self.settings = self.context.settings
        super().__init__(self.settings.host, port)

    async def execute_sql(self, statement, **parameters):
        """Commits `statement`, whose placeholders are written `:name`, and returns its rows."""
        return await self.context.database.execute_statement(text(statement), parameters)

    async def count_rows(self, table):
        return (await self.execute_sql(f"SELECT count(*) FROM {table}"))[0][0]

    async def add_rows(self, *rows):
        async with self.context.database.open_session() as session:
            session.add_all(rows)
            await session.commit()

    async def publish_event(self, event_type, account_id=""):
        async with self.context.database.open_session() as session:
            await publish_event(session, event_type, account_id)
            await session.commit()

    async def register_account(self, role="member", *, suspended=False, prekey_count=0):
        client = self.create_client()
        (await client.register(prekey_count=prekey_count)).raise_for_status()
        await self.update_account(client, role=role, suspended=suspended)
        return client

    async def update_account(self, client, *, role="member", suspended=False):
        await self.execute_sql(
            "UPDATE account SET role = :role, suspended = :suspended WHERE id = :id",
            role=role,
            suspended=suspended,
            id=client.account_id,
        )

    async def update_policy(self, **columns):
        async with self.context.database.open_session() as session:
            (await load_policy(session)).sqlmodel_update(columns)
            await publish_event(session, EventType.POLICY_CHANGED)
            await session.commit()
        self.context.policy_cache.invalidate_policy()


@asynccontextmanager
async def serve_app(app, listener):
    """Serves the ASGI application `app` on the bound socket `listener`."""
    config = uvicorn.Config(app, **UVICORN_OPTIONS)
    config.load()
    server = uvicorn.Server(config)
    # `Server.serve` would also install signal handlers.
    server.lifespan = config.lifespan_class(config)
    await server.startup([listener])
    try:
        yield
    finally:
        await server.shutdown([listener])


def create_listener():
    """Returns a socket on a free loopback port, and that port."""
    # asyncio sets TCP_NODELAY only if the protocol number is explicit.
    listener = socket.socket(socket.AF_INET, socket.SOCK_STREAM, socket.IPPROTO_TCP)
    listener.bind((LOOPBACK_IP, 0))
    return listener, listener.getsockname()[1]


@asynccontextmanager
async def run_server(database_url, resolver=resolve_to_loopback, **overrides):
    listener, port = create_listener()
    defaults = {
        "host": f"localhost:{port}",
        "allow_insecure_loopback": True,
        "rate_limits_enabled": False,
    }
    app = create_app(Settings(database_url=database_url, **defaults | overrides), resolver)
    server = RunningServer(app, port)
    async with serve_app(app, listener), server.http:
        yield server
