"""Reading the server's policy, and applying its federation rules."""

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from waxwing_server.hosts import matches_allowlist, matches_blocklist
from waxwing_server.policy.models import FederationMode, ServerPolicy


async def load_policy(session: AsyncSession) -> ServerPolicy:
    return (await session.exec(select(ServerPolicy))).one()


def is_host_allowed(policy: ServerPolicy, host: str) -> bool:
    """Returns whether the federation rules of `policy` admit `host`."""
    match policy.federation_mode:
        case FederationMode.OPEN:
            return True
        case FederationMode.ALLOWLIST:
            return matches_allowlist(host, policy.federation_domains)
        case FederationMode.BLOCKLIST:
            return not matches_blocklist(host, policy.federation_domains)
