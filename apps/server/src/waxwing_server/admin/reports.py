"""The reports inbox."""

from sqlalchemy import ColumnElement
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.accounts.models import Account
from waxwing_server.accounts.staff import LockedAccount, lock_target
from waxwing_server.addresses import format_address
from waxwing_server.admin.paging import split_page
from waxwing_server.admin.schemas import AdminReport, AdminReportPage, ReportFilter
from waxwing_server.admin.users import change_suspension, describe_user
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.reports.models import Report, ReportStatus
from waxwing_server.reports.service import IS_OPEN, announce_report_change, build_visibility_filter
from waxwing_server.tables import get_current_time


async def list_reports(
    session: AsyncSession,
    viewer: Account,
    host: str,
    status: ReportFilter,
    cursor: str | None,
    page_size: int,
) -> AdminReportPage:
    """Returns the newest reports first."""
    statement = (
        select(Report, Account)
        .outerjoin(Account, col(Account.id) == Report.reported_id)
        .where(IS_OPEN if status is ReportFilter.OPEN else ~IS_OPEN)
        .where(await build_visibility_filter(session, viewer))
        .order_by(col(Report.id).desc())
    )
    if cursor is not None:
        statement = statement.where(col(Report.id) < int(cursor))
    rows = (await session.exec(statement.limit(page_size + 1))).all()
    page, next_cursor = split_page(rows, page_size, lambda row: row[0].id)
    items = [_describe_report(report, account, host) for report, account in page]
    return AdminReportPage(items=items, next_cursor=next_cursor)


async def dismiss_report(session: AsyncSession, actor: Account, report_id: int) -> None:
    """Changes nothing if the report is already handled."""
    reported_id = await _find_reported_id(session, actor, report_id)
    condition = IS_OPEN & (col(Report.id) == report_id)
    await _close_reports(session, reported_id, condition, ReportStatus.DISMISSED)


async def suspend_reported_user(
    session: AsyncSession, actor: LockedAccount, report_id: int
) -> None:
    """Also closes all other open reports about that account.

    If the account has been deleted, the `actioned` reports keep its key from registering again.
    """
    reported_id = await _find_reported_id(session, actor, report_id)
    account = await lock_target(session, actor, reported_id)
    if account is not None:
        await change_suspension(session, actor, account, suspended=True)
    # Someone else may have dismissed this report since `actor` loaded it.
    condition = IS_OPEN | (col(Report.id) == report_id)
    await _close_reports(session, reported_id, condition, ReportStatus.ACTIONED)


def _describe_report(report: Report, account: Account | None, host: str) -> AdminReport:
    return AdminReport(
        **report.model_dump(),
        reported_address=format_address(report.reported_id, host),
        reported_user=None if account is None else describe_user(account, host),
    )


async def _find_reported_id(session: AsyncSession, actor: Account, report_id: int) -> str:
    is_visible = await build_visibility_filter(session, actor)
    statement = select(Report.reported_id).where(Report.id == report_id, is_visible)
    reported_id = (await session.exec(statement)).first()
    if reported_id is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return reported_id


async def _close_reports(
    session: AsyncSession, reported_id: str, condition: ColumnElement[bool], status: ReportStatus
) -> None:
    statement = update(Report).where(col(Report.reported_id) == reported_id, condition)
    await session.exec(statement.values(status=status, handled_at=get_current_time()))
    await announce_report_change(session, reported_id)
