"""The errors that a request can end with, and their RFC 9457 representation."""

import time
from enum import StrEnum
from http import HTTPStatus

from pydantic import Field

from waxwing_server.schemas import ApiModel

DEFAULT_RETRY_AFTER_SECONDS = 5


class ErrorCode(StrEnum):
    """Stable identifier of an error. Clients translate it and show no server text."""

    INVALID_SIGNATURE = "invalid_signature"
    CLOCK_SKEW = "clock_skew"
    NONCE_REUSED = "nonce_reused"
    ACCOUNT_UNKNOWN = "account_unknown"
    REGISTRATION_CLOSED = "registration_closed"
    INVITE_REQUIRED = "invite_required"
    INVITE_INVALID = "invite_invalid"
    INVITE_EXPIRED = "invite_expired"
    INVITE_EXHAUSTED = "invite_exhausted"
    ACCOUNT_SUSPENDED = "account_suspended"
    ROLE_REQUIRED = "role_required"
    SENDER_UNVERIFIED = "sender_unverified"
    FEDERATION_REFUSED = "federation_refused"
    NOT_FOUND = "not_found"
    ALIAS_AMBIGUOUS = "alias_ambiguous"
    LAST_ADMIN = "last_admin"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INVALID_REQUEST = "invalid_request"
    RATE_LIMITED = "rate_limited"
    MAILBOX_FULL = "mailbox_full"
    SENDER_SERVER_UNREACHABLE = "sender_server_unreachable"
    UNAVAILABLE = "unavailable"


class RefusedBy(StrEnum):
    """Whose server's federation rules refused the request."""

    RECIPIENT = "recipient"
    SENDER = "sender"


_CODES_BY_STATUS = {
    HTTPStatus.UNAUTHORIZED: (
        ErrorCode.INVALID_SIGNATURE,
        ErrorCode.CLOCK_SKEW,
        ErrorCode.NONCE_REUSED,
        ErrorCode.ACCOUNT_UNKNOWN,
    ),
    HTTPStatus.FORBIDDEN: (
        ErrorCode.REGISTRATION_CLOSED,
        ErrorCode.INVITE_REQUIRED,
        ErrorCode.INVITE_INVALID,
        ErrorCode.INVITE_EXPIRED,
        ErrorCode.INVITE_EXHAUSTED,
        ErrorCode.ACCOUNT_SUSPENDED,
        ErrorCode.ROLE_REQUIRED,
        ErrorCode.SENDER_UNVERIFIED,
        ErrorCode.FEDERATION_REFUSED,
    ),
    HTTPStatus.NOT_FOUND: (ErrorCode.NOT_FOUND,),
    HTTPStatus.CONFLICT: (ErrorCode.ALIAS_AMBIGUOUS, ErrorCode.LAST_ADMIN),
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: (ErrorCode.PAYLOAD_TOO_LARGE,),
    HTTPStatus.UNPROCESSABLE_ENTITY: (ErrorCode.INVALID_REQUEST,),
    HTTPStatus.TOO_MANY_REQUESTS: (ErrorCode.RATE_LIMITED, ErrorCode.MAILBOX_FULL),
    HTTPStatus.SERVICE_UNAVAILABLE: (ErrorCode.SENDER_SERVER_UNREACHABLE, ErrorCode.UNAVAILABLE),
}
_STATUS_BY_CODE = {code: status for status, codes in _CODES_BY_STATUS.items() for code in codes}
_RETRYABLE_STATUSES = (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE)


class Problem(ApiModel):
    """The body of every error response."""

    title: str
    status: int
    code: ErrorCode
    detail: str | None = Field(default=None, description="For developers; never shown to users.")
    server_time: int | None = Field(
        default=None, description="Unix seconds. Set with `clock_skew`."
    )
    refused_by: RefusedBy | None = Field(default=None, description="Set with `federation_refused`.")
    invalid_entry: str | None = Field(
        default=None, description="With `invalid_request`: the submitted text that is not a host."
    )
    retry_after: int | None = Field(
        default=None, description="Seconds. Set with status 429 and 503."
    )


class ApiError(Exception):
    """An expected failure of a request. `code` determines the HTTP status."""

    def __init__(
        self,
        code: ErrorCode,
        detail: str | None = None,
        *,
        refused_by: RefusedBy | None = None,
        invalid_entry: str | None = None,
        retry_after: int = DEFAULT_RETRY_AFTER_SECONDS,
    ) -> None:
        super().__init__(code)
        self.code = code
        self.detail = detail
        self.refused_by = refused_by
        self.invalid_entry = invalid_entry
        self.retry_after = retry_after

    def to_problem(self) -> Problem:
        status = _STATUS_BY_CODE[self.code]
        return Problem(
            title=status.phrase,
            status=status,
            code=self.code,
            detail=self.detail,
            server_time=int(time.time()) if self.code is ErrorCode.CLOCK_SKEW else None,
            refused_by=self.refused_by,
            invalid_entry=self.invalid_entry,
            retry_after=self.retry_after if status in _RETRYABLE_STATUSES else None,
        )
