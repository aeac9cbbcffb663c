"""Public routes that describe the server."""

from fastapi import APIRouter
from sqlmodel import select

from waxwing_server.context import ContextDep, SessionDep
from waxwing_server.errors import ApiError, ErrorCode
from waxwing_server.policy.schemas import Health, ServerInfo
from waxwing_server.policy.service import load_policy

PROTOCOL_VERSIONS = [1]

router = APIRouter(tags=["server"])


@router.get("/server-info")
async def get_server_info(context: ContextDep, session: SessionDep) -> ServerInfo:
    """Describes the server to an app that is about to join it. Needs no signature."""
    vapid_key = await context.push_sender.get_vapid_key()
    policy = await load_policy(session)
    return ServerInfo(
        name=context.settings.server_name,
        host=context.settings.host,
        registration_policy=policy.registration_policy,
        protocol_versions=PROTOCOL_VERSIONS,
        vapid_public_key=vapid_key.public_key,
    )


@router.get("/health")
async def get_health(context: ContextDep) -> Health:
    """Answers 503 while this worker cannot reach PostgreSQL. Needs no signature."""
    if not context.events.is_connected:
        raise ApiError(ErrorCode.UNAVAILABLE)
    await context.database.execute_statement(select(1))
    return Health(status="ok")
