"""The operator's settings. Each is read from the environment variable WAXWING_<FIELD NAME>."""

from typing import Annotated, Literal
from urllib.parse import urlsplit

from pydantic import (
    BeforeValidator,
    Field,
    IPvAnyNetwork,
    NonNegativeInt,
    PositiveInt,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from waxwing_server.hosts import is_loopback_host, normalize_host

ENVIRONMENT_PREFIX = "WAXWING_"
MEBIBYTE = 1024 * 1024


class ConfigurationError(Exception):
    """The server cannot run as configured. Each of `problems` says what to change."""

    def __init__(self, *problems: str) -> None:
        super().__init__("\n".join(problems))
        self.problems = problems


def _split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


NetworkList = Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(_split_commas)]
Port = Annotated[int, Field(ge=1, le=65535)]
MailAddresses = Annotated[str, Field(pattern=r"^[^\r\n]+@[^\r\n]+$")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix=ENVIRONMENT_PREFIX,
        env_ignore_empty=True,
        str_strip_whitespace=True,
        use_attribute_docstrings=True,
    )

    database_url: str = Field(repr=False)
    """PostgreSQL's address, as in postgresql://user:password@localhost:5432/waxwing."""

    host: str
    """The public host, as in chat.example.org. It is part of every address and cannot change."""

    server_name: str = Field(default="Waxwing", min_length=1, max_length=80)
    """The name that the app shows before a user joins."""

    trusted_proxies: NetworkList = []
    """Comma-separated addresses or networks of reverse proxies whose X-Forwarded-For counts."""

    allowed_private_networks: NetworkList = []
    """Comma-separated non-public networks that federation checks and pushes may connect to."""

    allow_insecure_loopback: bool = False
    """Use plain HTTP with loopback peers. For development: requires a loopback host."""

    database_pool_size: int = Field(default=10, ge=4)
    """The most connections that one worker uses for queries. It opens one more for LISTEN."""

    metrics_port: Port | None = None
    """Serve Prometheus metrics on this port. Unset, no metrics are collected."""

    metrics_bind: str = "127.0.0.1"
    """The IP address that the metrics port listens on."""

    max_open_accounts: PositiveInt = 200_000
    """From about this many accounts, joining needs an invite even if registration is open."""

    envelope_retention_days: PositiveInt = 90
    """Days after which an unacknowledged envelope is deleted."""

    mailbox_max_envelopes: PositiveInt = 50_000
    """Envelopes in one mailbox. Senders on other servers may use half."""

    mailbox_max_bytes: PositiveInt = 128 * MEBIBYTE
    """Ciphertext bytes in one mailbox. Senders on other servers may use half."""

    mailbox_max_envelopes_per_sender: PositiveInt = 5_000
    """Envelopes from one sender in one mailbox."""

    mailbox_max_bytes_per_sender: PositiveInt = 16 * MEBIBYTE
    """Ciphertext bytes from one sender in one mailbox."""

    one_time_prekeys_per_hour: NonNegativeInt = 20
    """One-time prekeys of one account that are handed out in an hour, across all callers."""

    rate_limits_enabled: bool = True
    """Apply the rates below. Each worker process counts separately."""

    requests_per_minute_per_ip: PositiveInt = 6_000
    """Requests from one IPv4 address or IPv6 /64 network."""

    requests_per_minute_per_account: PositiveInt = 1_200
    """Signed requests and socket frames from one account, local or remote."""

    registrations_per_hour: PositiveInt = 30
    """Registration attempts, and with them invite code attempts, from one IP address."""

    alias_lookups_per_hour: PositiveInt = 120
    """Alias lookups from one account, and from one IP address."""

    reports_per_hour: PositiveInt = 20
    """Reports from one account, and from one IP address."""

    connection_tests_per_hour: PositiveInt = 60
    """Test pushes and federation tests from one account."""

    smtp_host: str | None = None
    """The SMTP server for the mail that says a report is waiting. Unset, no mail is sent."""

    smtp_port: Port = 587
    """The SMTP server's port."""

    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    """How the SMTP connection is encrypted: starttls, tls (usual on port 465) or none."""

    smtp_username: str | None = None
    """The SMTP user. Unset, the server does not authenticate."""

    smtp_password: str | None = Field(default=None, repr=False)
    """The SMTP user's password."""

    report_mail_from: MailAddresses | None = None
    """The sender of report mail, as in waxwing@example.org."""

    report_mail_to: MailAddresses | None = None
    """Comma-separated recipients of report mail, as in operator@example.org."""

    @field_validator("database_url")
    @classmethod
    def _check_database_url(cls, database_url: str) -> str:
        url = urlsplit(database_url)
        if url.scheme not in ("postgresql", "postgres"):
            raise ValueError("must start with postgresql://")
        try:
            _ = url.port
        except ValueError:
            raise ValueError("has an invalid port; percent-encode the password") from None
        return database_url

    @field_validator("host")
    @classmethod
    def _normalize_host(cls, host: str) -> str:
        return normalize_host(host)

    @field_validator("allow_insecure_loopback")
    @classmethod
    def _require_loopback_host(cls, is_allowed: bool, info: ValidationInfo) -> bool:
        if is_allowed and "host" in info.data and not is_loopback_host(info.data["host"]):
            raise ValueError("requires WAXWING_HOST to be a loopback host, such as localhost:8000")
        return is_allowed

    @field_validator("smtp_username", "smtp_password")
    @classmethod
    def _require_ascii(cls, credential: str | None) -> str | None:
        # smtplib encodes credentials as ASCII, and its error for any other text quotes them.
        if credential is not None and not credential.isascii():
            raise ValueError("must contain ASCII characters only")
        return credential

    @field_validator("report_mail_from", "report_mail_to")
    @classmethod
    def _require_with_smtp_host(cls, addresses: str | None, info: ValidationInfo) -> str | None:
        if addresses is None and info.data.get("smtp_host") is not None:
            raise ValueError("required when WAXWING_SMTP_HOST is set")
        return addresses


def load_settings() -> Settings:
    """Reads the environment. Raises one `ConfigurationError` that lists every invalid variable."""
    try:
        return Settings()  # type: ignore[call-arg]
    except ValidationError as error:
        problems = []
        for item in error.errors():
            field_name = str(item["loc"][0])
            reason = "not set" if item["type"] == "missing" else item["msg"]
            problems.append(
                f"{ENVIRONMENT_PREFIX}{field_name.upper()}: {reason.removeprefix('Value error, ')}."
                f" {Settings.model_fields[field_name].description}"
            )
        raise ConfigurationError(*problems) from None


def describe_settings() -> str:
    """Returns each variable's name, default and description."""
    lines = []
    for field_name, field in Settings.model_fields.items():
        if field.is_required():
            default = "required"
        elif field.default in (None, []):
            default = "optional"
        else:
            default = f"default: {field.default}"
        lines.append(
            f"{ENVIRONMENT_PREFIX}{field_name.upper()} ({default})\n    {field.description}"
        )
    return "\n".join(lines)
