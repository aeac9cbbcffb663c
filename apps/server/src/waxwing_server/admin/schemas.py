"""Bodies of the admin routes."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field, StrictBool

from waxwing_server.accounts.models import Role
from waxwing_server.admin.paging import Page
from waxwing_server.invites.models import InviteKind
from waxwing_server.policy.models import FederationMode, RegistrationPolicy
from waxwing_server.reports.models import ReportReason, ReportStatus
from waxwing_server.schemas import AccountId, Address, ApiModel, Host, Text

MAX_INVITE_USES = 100_000
MAX_INVITE_LIFETIME_SECONDS = 366 * 24 * 60 * 60
MAX_DOMAIN_COUNT = 2000
MAX_PASTED_TEXT_LENGTH = 2048

PastedText = Annotated[Text, Field(max_length=MAX_PASTED_TEXT_LENGTH)]


class AdminPolicy(ApiModel):
    registration_policy: RegistrationPolicy


class FederationRules(ApiModel):
    mode: FederationMode
    domains: list[PastedText] = Field(
        max_length=MAX_DOMAIN_COUNT,
        description="A request may hold pasted URLs and addresses, several to an item. "
        "A response holds hosts, sorted and without duplicates.",
    )


class FederationTestRequest(ApiModel):
    host: PastedText


class FederationTestResult(StrEnum):
    """`private_address`: the host's network is not in WAXWING_ALLOWED_PRIVATE_NETWORKS."""

    WORKS = "works"
    REFUSED_BY_THIS_SERVER = "refused_by_this_server"
    REFUSED_BY_OTHER_SERVER = "refused_by_other_server"
    UNREACHABLE = "unreachable"
    PRIVATE_ADDRESS = "private_address"
    NOT_WAXWING = "not_waxwing"


class FederationTestOutcome(ApiModel):
    host: Host
    result: FederationTestResult


class InviteRequest(ApiModel):
    kind: InviteKind
    max_uses: int = Field(ge=1, le=MAX_INVITE_USES)
    expires_in_seconds: int | None = Field(
        default=None,
        ge=1,
        le=MAX_INVITE_LIFETIME_SECONDS,
        description="Relative, because the phone's clock can be wrong. Absent: never expires.",
    )


class InviteState(StrEnum):
    ACTIVE = "active"
    REVOKED = "revoked"
    EXHAUSTED = "exhausted"
    EXPIRED = "expired"


class AdminInvite(ApiModel):
    id: int
    code: str | None = Field(
        description="In groups of four, joined by hyphens. Null unless the caller created it."
    )
    code_prefix: str = Field(description="The first group of the code, which identifies it.")
    kind: InviteKind
    state: InviteState
    max_uses: int
    uses: int
    expires_at: datetime | None
    created_by: Address | None = Field(description="Null if no existing account created it.")
    created_at: datetime


class AdminInvitePage(Page):
    items: list[AdminInvite]


class AdminUser(ApiModel):
    account_id: AccountId
    address: Address
    alias: str
    role: Role
    suspended: bool
    registered_at: datetime


class AdminUserPage(Page):
    items: list[AdminUser]


class RoleRequest(ApiModel):
    role: Role


class SuspensionRequest(ApiModel):
    suspended: StrictBool


class ReportFilter(StrEnum):
    OPEN = "open"
    HANDLED = "handled"


class AdminReport(ApiModel):
    id: int
    reporter_address: Address
    reported_address: Address
    reported_user: AdminUser | None = Field(description="Null if the account has been deleted.")
    reason: ReportReason
    note: str | None
    status: ReportStatus
    created_at: datetime
    handled_at: datetime | None


class AdminReportPage(Page):
    items: list[AdminReport]
