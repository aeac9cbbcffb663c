"""Storing reports, and telling the moderators and admins who may see them."""

from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, exists, func, select, true
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.accounts.models import Account, Role
from waxwing_server.accounts.staff import acquire_staff_lock, is_sole_admin, list_active_staff
from waxwing_server.database import Database
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.events import EventType, publish_event
from waxwing_server.push.queue import queue_wakes
from waxwing_server.reports.models import Report, ReportStatus
from waxwing_server.reports.schemas import ReportRequest

# Reporters cost nothing to create, so only a limit per target bounds the table.
MAX_OPEN_REPORTS_PER_ACCOUNT = 100
LIMIT_RETRY_AFTER_SECONDS = 3600
# The count only feeds a badge, so counting stops here.
MAX_OPEN_REPORT_COUNT = 1000
MAIL_INTERVAL = timedelta(minutes=15)
REPORT_RETENTION = timedelta(days=180)

IS_OPEN = col(Report.status) == ReportStatus.OPEN


async def store_report(
    session: AsyncSession, reporter_address: str, reported_id: str, request: ReportRequest
) -> Report | None:
    """Returns the new report, or None after updating the reporter's open one about the account."""
    # The row lock serializes reports about one account with each other and with its suspension.
    account = await session.get(Account, reported_id, with_for_update={"key_share": True})
    if account is None or account.suspended:
        raise ApiError(ErrorCode.NOT_FOUND)
    note = (request.note or "").strip() or None
    statement = select(Report).where(IS_OPEN, Report.reported_id == account.id)
    open_reports = (await session.exec(statement)).all()
    for report in open_reports:
        if report.reporter_address == reporter_address:
            report.reason = request.reason
            report.note = note or report.note
            return None
    if len(open_reports) >= MAX_OPEN_REPORTS_PER_ACCOUNT:
        raise ApiError(ErrorCode.RATE_LIMITED, retry_after=LIMIT_RETRY_AFTER_SECONDS)

    report = Report(
        reporter_address=reporter_address, reported_id=account.id, reason=request.reason, note=note
    )
    session.add(report)
    await queue_wakes(session, await announce_report_change(session, account.id))
    return report


async def is_mail_due(session: AsyncSession, new_report: Report) -> bool:
    """A burst of reports causes one mail: none is due while a recent report is still open."""
    has_recent_report = exists().where(
        IS_OPEN,
        col(Report.id) != new_report.id,
        col(Report.created_at) > new_report.created_at - MAIL_INTERVAL,
    )
    return not await session.scalar(select(has_recent_report))


async def announce_report_change(session: AsyncSession, reported_id: str) -> list[str]:
    """Sends `account-changed` to all who see reports about `reported_id`; returns their ids."""
    staff = await list_active_staff(session)
    reviewer_ids = [
        account.id
        for account in staff
        if account.id != reported_id or is_sole_admin(account, staff)
    ]
    for reviewer_id in reviewer_ids:
        await publish_event(session, EventType.ACCOUNT_CHANGED, reviewer_id)
    return reviewer_ids


async def ensure_key_not_suspended(session: AsyncSession, account_id: str) -> None:
    """Refuses to register a deleted account again while a report about it is `actioned`."""
    has_report = exists().where(col(Report.reported_id) == account_id)
    if not await session.scalar(select(has_report)):
        return
    # A concurrent suspension then either precedes the query below, or finds the new account.
    await acquire_staff_lock(session)
    if await session.scalar(select(has_report.where(col(Report.status) == ReportStatus.ACTIONED))):
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED)


async def build_visibility_filter(session: AsyncSession, viewer: Account) -> ColumnElement[bool]:
    """Hides reports about `viewer`, unless no other admin could handle them."""
    if is_sole_admin(viewer, await list_active_staff(session)):
        return true()
    return col(Report.reported_id) != viewer.id


async def count_open_reports(session: AsyncSession, viewer: Account) -> int | None:
    """Returns None if `viewer` may see no reports."""
    if viewer.role is Role.MEMBER or viewer.suspended:
        return None
    is_visible = await build_visibility_filter(session, viewer)
    reports = select(Report.id).where(IS_OPEN, is_visible).limit(MAX_OPEN_REPORT_COUNT)
    return (await session.exec(select(func.count()).select_from(reports.subquery()))).one()


async def delete_expired_reports(database: Database) -> None:
    """An open report expires only if its account has been deleted."""
    expiry_time = func.now() - REPORT_RETENTION
    has_account = exists().where(col(Account.id) == Report.reported_id)
    await database.execute_statement(
        delete(Report).where(
            (col(Report.handled_at) < expiry_time)
            | (IS_OPEN & (col(Report.created_at) < expiry_time) & ~has_account)
        )
    )
