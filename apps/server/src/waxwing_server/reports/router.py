"""The route through which local and remote users report an account of this server."""

from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Request

from waxwing_server.addresses import get_local_account_id
from waxwing_server.auth.dependencies import CallerDep
from waxwing_server.context import ContextDep, SessionDep
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.mail import send_report_mail
from waxwing_server.rate_limits import RateLimit, get_ip_key
from waxwing_server.reports.schemas import ReportRequest
from waxwing_server.reports.service import is_mail_due, store_report

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=HTTPStatus.NO_CONTENT)
async def submit_report(
    body: ReportRequest,
    caller: CallerDep,
    request: Request,
    background_tasks: BackgroundTasks,
    context: ContextDep,
    session: SessionDep,
) -> None:
    """Reports a local account. Repeating it updates the caller's open report about that account."""
    context.rate_limiter.enforce_limit(RateLimit.REPORTS, caller.address, get_ip_key(request.scope))
    if body.reported_address == caller.address:
        raise ApiError(ErrorCode.INVALID_REQUEST, "reportedAddress must not be the caller's.")
    reported_id = get_local_account_id(body.reported_address, context.settings.host)
    if reported_id is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    new_report = await store_report(session, caller.address, reported_id, body)
    if new_report is not None and await is_mail_due(session, new_report):
        background_tasks.add_task(send_report_mail, context.settings)
    await session.commit()
