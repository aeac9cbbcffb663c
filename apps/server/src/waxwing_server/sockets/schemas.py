"""The JSON text frames of the WebSocket at /ws."""

from typing import Annotated, Literal

from pydantic import Field, RootModel

from waxwing_server.auth.signatures import Credentials
from waxwing_server.errors import ErrorCode
from waxwing_server.messages.schemas import Envelope
from waxwing_server.schemas import ApiModel


class AuthenticateFrame(Credentials):
    """The first frame, signed as `GET /ws` with an empty body."""

    type: Literal["authenticate"]


class PingFrame(ApiModel):
    """The heartbeat, sent every 25 seconds. The server closes a socket that stays silent."""

    type: Literal["ping"]


class ReadyEvent(ApiModel):
    """Every envelope accepted from now on arrives on the socket. Fetch the earlier ones."""

    type: Literal["ready"]


class PongEvent(ApiModel):
    type: Literal["pong"]


class EnvelopeEvent(Envelope):
    """`delivered` carries an envelope of kind `receipt`, and `message` any other."""

    type: Literal["message", "delivered"]


class PrekeysLowEvent(ApiModel):
    type: Literal["prekeys-low"]


class AccountChangedEvent(ApiModel):
    """The role, suspension or open report count changed: read `GET /account` again."""

    type: Literal["account-changed"]


class ErrorEvent(ApiModel):
    """The server closes the socket after this event."""

    type: Literal["error"]
    code: ErrorCode
    server_time: int | None = Field(default=None, description="Set with `clock_skew`.")
    retry_after: int | None = Field(default=None, description="Seconds. Set if retryable.")


class SocketFrame(RootModel[Annotated[AuthenticateFrame | PingFrame, Field(discriminator="type")]]):
    """A frame from the client."""


class SocketEvent(
    RootModel[
        Annotated[
            ReadyEvent
            | PongEvent
            | EnvelopeEvent
            | PrekeysLowEvent
            | AccountChangedEvent
            | ErrorEvent,
            Field(discriminator="type"),
        ]
    ]
):
    """A frame from the server."""
