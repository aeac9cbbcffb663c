"""The body that a reporter submits."""

from pydantic import Field

from waxwing_server.reports.models import ReportReason
from waxwing_server.schemas import Address, ApiModel, Text

MAX_NOTE_LENGTH = 500


class ReportRequest(ApiModel):
    reported_address: Address
    reason: ReportReason
    note: Text | None = Field(default=None, max_length=MAX_NOTE_LENGTH)
