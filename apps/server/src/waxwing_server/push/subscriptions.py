"""Storing and deleting push subscriptions. An account has at most one."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete, func

from waxwing_server.database import Database
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.push.models import PushSubscription
from waxwing_server.push.schemas import PushSubscriptionRequest


async def store_subscription(
    database: Database, account_id: str, subscription: PushSubscriptionRequest
) -> None:
    """Replaces the account's subscription. A wake that was backing off becomes due at once."""
    values = subscription.model_dump() | {"failure_count": 0}
    wake_due_at = case((col(PushSubscription.wake_due_at).is_not(None), func.now()))
    await database.execute_statement(
        insert(PushSubscription)
        .values(account_id=account_id, **values)
        .on_conflict_do_update(
            index_elements=["account_id"], set_=values | {"wake_due_at": wake_due_at}
        )
    )


async def load_subscription(database: Database, account_id: str) -> PushSubscription:
    async with database.open_session() as session:
        subscription = await session.get(PushSubscription, account_id)
    if subscription is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The account has no push subscription.")
    return subscription


async def delete_subscription(
    database: Database, account_id: str, *, endpoint: str | None = None
) -> None:
    """With `endpoint`, a subscription that has since moved to another endpoint is kept."""
    statement = delete(PushSubscription).where(col(PushSubscription.account_id) == account_id)
    if endpoint is not None:
        statement = statement.where(col(PushSubscription.endpoint) == endpoint)
    await database.execute_statement(statement)
