"""The long-lived objects of one worker, wired in one place."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from typing import Annotated

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.requests import HTTPConnection

from waxwing_server.auth.nonces import NonceStore
from waxwing_server.database import Database
from waxwing_server.events import EventListener
from waxwing_server.federation.verifier import SenderVerifier
from waxwing_server.jobs import run_scheduled_jobs
from waxwing_server.messages.store import MailboxStore
from waxwing_server.outbound import OutboundClient, Resolver
from waxwing_server.policy.cache import PolicyCache
from waxwing_server.push.dispatcher import PushDispatcher
from waxwing_server.push.sender import PushSender
from waxwing_server.rate_limits import RateLimiter
from waxwing_server.settings import Settings
from waxwing_server.sockets.registry import SocketRegistry


class ServerContext:
    """Constructing it opens no connection; `run_services` does."""

    def __init__(self, settings: Settings, resolver: Resolver) -> None:
        self.settings = settings
        self.database = Database(settings.database_url, settings.database_pool_size)
        self.events = EventListener(settings.database_url, self.database)
        self.rate_limiter = RateLimiter(settings)
        self.policy_cache = PolicyCache(self.database, self.events)
        self.nonces = NonceStore(self.database)
        self.mailboxes = MailboxStore(self.database, settings)
        self.sockets = SocketRegistry(self.events)
        self.outbound = OutboundClient(
            allowed_private_networks=settings.allowed_private_networks,
            allow_insecure_loopback=settings.allow_insecure_loopback,
            resolver=resolver,
        )
        self.sender_verifier = SenderVerifier(settings, self.policy_cache, self.outbound)
        self.push_sender = PushSender(self.database, self.outbound, settings.host)
        self.push_dispatcher = PushDispatcher(self.database, self.push_sender)

    @asynccontextmanager
    async def run_services(self) -> AsyncIterator[None]:
        """Starts the background tasks, and on exit stops them in reverse order."""
        async with AsyncExitStack() as stack:
            stack.push_async_callback(self.database.close_connections)
            stack.push_async_callback(self.outbound.aclose)
            await stack.enter_async_context(self.events.run_in_background())
            await stack.enter_async_context(self.push_dispatcher.run_in_background())
            stack.enter_context(run_scheduled_jobs(self.database, self.nonces, self.mailboxes))
            yield


def get_context(connection: HTTPConnection) -> ServerContext:
    context: ServerContext = connection.app.state["context"]
    return context


# FastAPI would run a synchronous dependency in a thread.
async def _provide_context(connection: HTTPConnection) -> ServerContext:
    return get_context(connection)


async def _provide_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with get_context(connection).database.open_session() as session:
        yield session


ContextDep = Annotated[ServerContext, Depends(_provide_context)]
# The session closes before the response is sent, so a slow client holds no connection or lock.
SessionDep = Annotated[AsyncSession, Depends(_provide_session, scope="function")]
