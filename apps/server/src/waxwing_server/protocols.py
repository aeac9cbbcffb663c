"""uvicorn's protocols, with the limits that an ASGI application cannot enforce itself."""

import asyncio
from typing import cast

from uvicorn.protocols.http.httptools_impl import HttpToolsProtocol
from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol

from waxwing_server.coalescing import CoalescingTransport

MAX_HEADER_BYTES = 64 * 1024
MAX_FRAGMENT_COUNT = 64
MAX_WRITE_BUFFER_BYTES = 1024 * 1024


class BoundedHttpProtocol(HttpToolsProtocol):
    """Refuses endless headers, which httptools would buffer without a limit."""

    # Bytes received since the parser last produced body data or completed a request.
    _unparsed_byte_count = 0

    def connection_made(self, transport: asyncio.Transport) -> None:  # type: ignore[override]
        # An upgrade hands this transport on to the WebSocket protocol.
        super().connection_made(cast(asyncio.Transport, CoalescingTransport(transport)))

    def data_received(self, data: bytes) -> None:
        self._unparsed_byte_count += len(data)
        super().data_received(data)
        if self._unparsed_byte_count > MAX_HEADER_BYTES and not self.transport.is_closing():
            self.send_400_response("Request headers are too large.")

    def on_body(self, body: bytes) -> None:
        self._unparsed_byte_count = 0
        super().on_body(body)

    def on_message_complete(self) -> None:
        self._unparsed_byte_count = 0
        super().on_message_complete()


class BoundedWebSocketProtocol(WebSocketsSansIOProtocol):
    """Drops a client that sends endless empty fragments, or pings without reading the pongs."""

    def data_received(self, data: bytes) -> None:
        super().data_received(data)
        if (
            len(self.frames) > MAX_FRAGMENT_COUNT
            or self.transport.get_write_buffer_size() > MAX_WRITE_BUFFER_BYTES
        ):
            self.transport.abort()
