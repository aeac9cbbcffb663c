"""The sockets that are open in this worker, and the events that concern them."""

from collections.abc import Iterator
from contextlib import contextmanager

from waxwing_server.events import Event, EventListener, EventType
from waxwing_server.messages.store import MailboxEntry, parse_notified_entries
from waxwing_server.sockets.connection import AccountSocket, CloseCode
from waxwing_server.sockets.schemas import AccountChangedEvent, PrekeysLowEvent

_ACCOUNT_CHANGED_FRAME = AccountChangedEvent(type="account-changed").model_dump_json()
_PREKEYS_LOW_FRAME = PrekeysLowEvent(type="prekeys-low").model_dump_json()


class SocketRegistry:
    """An account has one live socket across all workers: a new one replaces the previous."""

    def __init__(self, events: EventListener) -> None:
        self._sockets: dict[str, list[AccountSocket]] = {}
        events.add_handler(EventType.ACCOUNT_CHANGED, self._handle_account_changed)
        events.add_handler(EventType.ACCOUNT_DISABLED, self._handle_account_disabled)
        events.add_handler(EventType.MAILBOX_CHANGED, self._handle_mailbox_changed)
        events.add_handler(EventType.PREKEYS_LOW, self._handle_prekeys_low)
        events.add_handler(EventType.SOCKET_OPENED, self._handle_socket_opened)
        events.add_disconnect_handler(self._close_all_sockets)

    @contextmanager
    def register_socket(self, socket: AccountSocket) -> Iterator[None]:
        sockets = self._sockets.setdefault(socket.account_id, [])
        sockets.append(socket)
        try:
            yield
        finally:
            socket.stop_sending()
            sockets.remove(socket)
            if not sockets:
                del self._sockets[socket.account_id]

    def deliver_entries(self, account_id: str, entries: list[MailboxEntry]) -> None:
        for socket in self._sockets.get(account_id, ()):
            socket.queue_entries(entries)

    def _handle_mailbox_changed(self, event: Event) -> None:
        for socket in self._sockets.get(event.account_id, ()):
            socket.queue_entries(parse_notified_entries(event.detail))

    def _handle_account_changed(self, event: Event) -> None:
        for socket in self._sockets.get(event.account_id, ()):
            socket.queue_signal(_ACCOUNT_CHANGED_FRAME)

    def _handle_account_disabled(self, event: Event) -> None:
        for socket in self._sockets.get(event.account_id, ()):
            socket.queue_signal(_ACCOUNT_CHANGED_FRAME)
            socket.request_close(CloseCode.POLICY_VIOLATION)

    def _handle_prekeys_low(self, event: Event) -> None:
        for socket in self._sockets.get(event.account_id, ()):
            socket.queue_signal(_PREKEYS_LOW_FRAME)

    def _handle_socket_opened(self, event: Event) -> None:
        # Events arrive in commit order, so a socket that is already announced is the older one.
        for socket in self._sockets.get(event.account_id, ()):
            if socket.id == event.detail:
                socket.is_announced = True
            elif socket.is_announced:
                socket.request_close(CloseCode.REPLACED)

    def _close_all_sockets(self) -> None:
        """Events may be missed from now on. Clients reconnect and fetch their mailboxes."""
        for sockets in self._sockets.values():
            for socket in sockets:
                socket.request_close(CloseCode.TRY_AGAIN_LATER)
