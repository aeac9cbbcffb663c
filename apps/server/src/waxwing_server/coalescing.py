"""Joins a connection's small writes, each of which would cost a system call and a TCP segment."""

import asyncio
from typing import Any


class CoalescingTransport:
    """Wraps a transport, and sends the writes of one event loop iteration as one.

    That joins a response's headers with its body, and consecutive WebSocket frames.
    """

    def __init__(self, transport: asyncio.Transport) -> None:
        self._transport = transport
        self._chunks: list[bytes] = []

    def __getattr__(self, name: str) -> Any:  # noqa: ANN401
        return getattr(self._transport, name)

    def is_closing(self) -> bool:
        # Every response calls this, and `__getattr__` is slow.
        return self._transport.is_closing()

    def write(self, data: bytes) -> None:
        if not self._chunks:
            asyncio.get_running_loop().call_soon(self._flush_chunks)
        self._chunks.append(data)

    def close(self) -> None:
        self._flush_chunks()
        self._transport.close()

    def _flush_chunks(self) -> None:
        chunks, self._chunks = self._chunks, []
        if not self._transport.is_closing():
            self._transport.write(b"".join(chunks))
