"""The optional mail that tells the operator about a waiting report."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import structlog

from waxwing_server.settings import Settings

SMTP_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


def send_report_mail(settings: Settings) -> None:
    """Sends the mail if SMTP is configured, and logs a failure. Blocks, so run it in a thread."""
    if settings.smtp_host is None:
        return
    try:
        with _connect_to_server(settings.smtp_host, settings) as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username is not None:
                connection.login(settings.smtp_username, settings.smtp_password or "")
            connection.send_message(_build_message(settings))
    except (OSError, UnicodeError) as error:
        logger.warning("report_mail_failed", reason=repr(error))


def _connect_to_server(smtp_host: str, settings: Settings) -> smtplib.SMTP:
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            smtp_host,
            settings.smtp_port,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)


def _build_message(settings: Settings) -> EmailMessage:
    """Mail is not end-to-end encrypted, so the message holds nothing from the report."""
    message = EmailMessage()
    message["From"] = settings.report_mail_from
    message["To"] = settings.report_mail_to
    message["Subject"] = f"A report is waiting on {settings.host}"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.host.partition(":")[0])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content("A report is waiting. Open Waxwing to review it.")
    return message
