"""Routes for an account's push subscription."""

from http import HTTPStatus

from fastapi import APIRouter

from waxwing_server.auth.dependencies import AccountDep, AnyAccountDep
from waxwing_server.context import ContextDep
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.outbound import InvalidUrlError
from waxwing_server.push import subscriptions
from waxwing_server.push.schemas import PushOutcome, PushResult, PushSubscriptionRequest
from waxwing_server.rate_limits import RateLimit

router = APIRouter(prefix="/push-subscription", tags=["push"])


@router.put("", status_code=HTTPStatus.NO_CONTENT)
async def set_push_subscription(
    body: PushSubscriptionRequest, account: AccountDep, context: ContextDep
) -> None:
    """Stores the caller's Web Push subscription in place of any earlier one."""
    try:
        context.outbound.parse_url(body.endpoint)
    except InvalidUrlError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"endpoint: {error}") from error
    await subscriptions.store_subscription(context.database, account.id, body)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_push_subscription(account: AnyAccountDep, context: ContextDep) -> None:
    """Succeeds without a subscription too. A suspended account may call it."""
    await subscriptions.delete_subscription(context.database, account.id)


@router.post("/test", response_model_exclude_none=True)
async def send_test_push(account: AccountDep, context: ContextDep) -> PushOutcome:
    """Sends one wake now and returns the endpoint's result. 404 without a subscription."""
    context.rate_limiter.enforce_limit(RateLimit.CONNECTION_TESTS, account.id)
    subscription = await subscriptions.load_subscription(context.database, account.id)
    outcome = await context.push_sender.send_wake(subscription)
    if outcome.result is PushResult.GONE:
        await subscriptions.delete_subscription(
            context.database, account.id, endpoint=subscription.endpoint
        )
    return outcome
