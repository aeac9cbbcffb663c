"""Keeps the policy in memory, so that a federated request needs no query for the rules."""

from waxwing_server.database import Database
from waxwing_server.events import EventListener, EventType
from waxwing_server.policy.models import ServerPolicy
from waxwing_server.policy.service import load_policy


class PolicyCache:
    """`POLICY_CHANGED` invalidates it in every worker."""

    def __init__(self, database: Database, events: EventListener) -> None:
        self._database = database
        self._events = events
        self._policy: ServerPolicy | None = None
        self._version = 0
        events.add_handler(EventType.POLICY_CHANGED, lambda _event: self.invalidate_policy())
        events.add_disconnect_handler(self.invalidate_policy)

    async def get_policy(self) -> ServerPolicy:
        if self._policy is not None:
            return self._policy
        version, was_connected = self._version, self._events.is_connected
        async with self._database.open_session() as session:
            policy = await load_policy(session)
        # A change during the query, or one whose event was lost, may be missing from `policy`.
        if was_connected and version == self._version:
            self._policy = policy
        return policy

    def invalidate_policy(self) -> None:
        self._policy = None
        self._version += 1
