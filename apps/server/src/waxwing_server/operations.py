"""What the operator's commands change in the database. A running server sees it at once."""

from datetime import timedelta

from sqlmodel import delete

from waxwing_server.accounts.models import Account, Role
from waxwing_server.accounts.staff import lock_account
from waxwing_server.addresses import get_local_account_id
from waxwing_server.admin.users import change_role
from waxwing_server.errors import ApiError
from waxwing_server.events import EventType, publish_event
from waxwing_server.invites.codes import build_join_link, generate_code
from waxwing_server.invites.models import Invite
from waxwing_server.policy.models import RegistrationPolicy
from waxwing_server.policy.service import load_policy
from waxwing_server.prekeys.models import StoredOneTimePrekey
from waxwing_server.settings import ConfigurationError, Settings
from waxwing_server.startup import open_verified_session
from waxwing_server.tables import get_current_time


async def create_invite(settings: Settings, role: Role, max_uses: int, lifetime: timedelta) -> str:
    """Returns the invite's link."""
    invite = Invite(
        code=generate_code(), role=role, max_uses=max_uses, expires_at=get_current_time() + lifetime
    )
    async with open_verified_session(settings) as session:
        session.add(invite)
    return build_join_link(settings.host, invite.code)


async def load_registration_policy(settings: Settings) -> RegistrationPolicy:
    async with open_verified_session(settings) as session:
        return (await load_policy(session)).registration_policy


async def set_registration_policy(settings: Settings, policy: RegistrationPolicy) -> None:
    async with open_verified_session(settings) as session:
        (await load_policy(session)).registration_policy = policy
        await publish_event(session, EventType.POLICY_CHANGED)


async def set_role(settings: Settings, typed_address: str, role: Role) -> Account:
    address = typed_address.strip().lower().removeprefix("waxwing://contact/")
    account_id = get_local_account_id(address, settings.host)
    async with open_verified_session(settings) as session:
        account = None if account_id is None else await lock_account(session, account_id)
        if account is None:
            raise ConfigurationError(
                f"No account has the address {address}. Give the full address, which ends in "
                f"@{settings.host}."
            )
        try:
            await change_role(session, account, role)
        except ApiError as error:
            raise ConfigurationError(error.detail or error.code) from None
    return account


async def clear_one_time_prekeys(settings: Settings) -> int:
    """Returns how many were deleted."""
    async with open_verified_session(settings) as session:
        return (await session.exec(delete(StoredOneTimePrekey))).rowcount
