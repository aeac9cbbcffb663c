"""Sends one wake to one endpoint (RFC 8030)."""

import re
import secrets
from http import HTTPStatus

import httpx
from sqlmodel import select

from waxwing_server.database import Database
from waxwing_server.outbound import (
    InvalidUrlError,
    OutboundClient,
    OutboundError,
    OutboundResponse,
    PrivateAddressError,
)
from waxwing_server.push.encryption import SALT_LENGTH, encrypt_payload, generate_private_key
from waxwing_server.push.models import PushSubscription, StoredVapidKey
from waxwing_server.push.schemas import PushOutcome, PushResult
from waxwing_server.push.vapid import VapidKey

# The same for every wake, so that neither content nor length tells its cause.
WAKE_PAYLOAD = b"wake"
# How long a push service holds a wake for a phone that is offline.
TTL_SECONDS = 7 * 24 * 60 * 60
MAX_RETRY_AFTER_SECONDS = 30 * 60


class PushSender:
    def __init__(self, database: Database, outbound: OutboundClient, host: str) -> None:
        self._database = database
        self._outbound = outbound
        self._subject = f"https://{host}"
        self._vapid_key: VapidKey | None = None

    async def get_vapid_key(self) -> VapidKey:
        """Loads the key at the first call. It never changes."""
        if self._vapid_key is None:
            [row] = await self._database.execute_statement(select(StoredVapidKey.private_key))
            self._vapid_key = VapidKey.from_bytes(row.private_key)
        return self._vapid_key

    async def send_wake(self, subscription: PushSubscription) -> PushOutcome:
        vapid_key = await self.get_vapid_key()
        headers = {
            "Authorization": vapid_key.create_authorization(
                httpx.URL(subscription.endpoint), subject=self._subject
            ),
            "Content-Encoding": "aes128gcm",
            "Content-Type": "application/octet-stream",
            "TTL": str(TTL_SECONDS),
            "Urgency": "high",
        }
        body = encrypt_payload(
            WAKE_PAYLOAD,
            receiver_public_key=subscription.p256dh,
            auth_secret=subscription.auth,
            sender_key=generate_private_key(),
            salt=secrets.token_bytes(SALT_LENGTH),
        )
        try:
            response = await self._outbound.send_request(
                "POST", subscription.endpoint, headers=headers, content=body
            )
        except PrivateAddressError as error:
            return PushOutcome(result=PushResult.PRIVATE_ADDRESS, detail=str(error))
        except InvalidUrlError:
            return PushOutcome(result=PushResult.REJECTED)
        except OutboundError:
            return PushOutcome(result=PushResult.UNREACHABLE)
        return PushOutcome(
            result=_classify_response(response),
            status_code=response.status_code,
            retry_after=_read_retry_after(response),
        )


def _classify_response(response: OutboundResponse) -> PushResult:
    if httpx.codes.is_success(response.status_code):
        return PushResult.ACCEPTED
    if response.status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.GONE):
        return PushResult.GONE
    if response.is_temporary_failure:
        return PushResult.UNAVAILABLE
    return PushResult.REJECTED


def _read_retry_after(response: OutboundResponse) -> int | None:
    seconds = response.headers.get("Retry-After", "")
    if not re.fullmatch(r"[0-9]{1,10}", seconds):
        return None
    return min(int(seconds), MAX_RETRY_AFTER_SECONDS)
