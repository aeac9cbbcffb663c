"""Report mail, against Mailpit as a real SMTP server."""

import asyncio

import httpx
import pytest
from pydantic import ValidationError

from tests.support.certificates import create_certificate
from tests.support.programs import find_free_port, run_program
from tests.support.reports import submit_report
from tests.support.servers import LOOPBACK_IP
from tests.support.waiting import wait_until
from waxwing_server.mail import send_report_mail
from waxwing_server.reports import router
from waxwing_server.settings import Settings

MAIL_SETTINGS = {
    "smtp_host": "localhost",
    "smtp_username": "waxwing",
    "smtp_password": "secret",
    "report_mail_from": "waxwing@example.org",
    "report_mail_to": "first@example.org, second@example.org",
}


def create_settings(**overrides):
    return Settings(database_url="postgresql://", host="example.org", **MAIL_SETTINGS | overrides)


@pytest.fixture
def start_mailpit(tmp_path, monkeypatch, exit_stack):
    """Returns the SMTP port, and a function that fetches the latest mail or None."""
    files = create_certificate("localhost", tmp_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(files.certificate_path))
    (tmp_path / "passwords").write_text("waxwing:secret")

    async def start_smtp_server(security_option="--smtp-require-starttls"):
        smtp_port, http_port = find_free_port(), find_free_port()
        program = run_program(
            "mailpit",
            "--disable-version-check",
            "--smtp-disable-rdns",
            f"--database={tmp_path / 'mail.db'}",
            f"--smtp={LOOPBACK_IP}:{smtp_port}",
            f"--listen={LOOPBACK_IP}:{http_port}",
            f"--smtp-tls-cert={files.certificate_path}",
            f"--smtp-tls-key={files.key_path}",
            f"--smtp-auth-file={tmp_path / 'passwords'}",
            security_option,
            ports=[smtp_port, http_port],
        )
        await exit_stack.enter_async_context(program)

        async def fetch_mail():
            async with httpx.AsyncClient(trust_env=False) as client:
                response = await client.get(
                    f"http://{LOOPBACK_IP}:{http_port}/api/v1/message/latest"
                )
            return response.json() if response.is_success else None

        return smtp_port, fetch_mail

    return start_smtp_server


async def test_mail_says_only_that_a_report_is_waiting(start_mailpit, start_server):
    smtp_port, fetch_mail = await start_mailpit()
    server = await start_server(**MAIL_SETTINGS, smtp_port=smtp_port)

    await submit_report(await server.register_account(), await server.register_account(), note="x")

    mail = await wait_until(fetch_mail)
    assert [item["Address"] for item in mail["To"]] == ["first@example.org", "second@example.org"]
    assert mail["Subject"] == f"A report is waiting on {server.host}"
    assert mail["Text"].strip() == "A report is waiting. Open Waxwing to review it."


@pytest.mark.parametrize(
    ("security", "option"), [("tls", "--smtp-require-tls"), ("none", "--smtp-auth-allow-insecure")]
)
async def test_mail_is_sent_with_the_configured_security(start_mailpit, security, option):
    smtp_port, fetch_mail = await start_mailpit(option)

    settings = create_settings(smtp_port=smtp_port, smtp_security=security)
    await asyncio.to_thread(send_report_mail, settings)

    assert await fetch_mail() is not None


async def test_no_mail_goes_to_a_server_with_an_untrusted_certificate(start_mailpit, monkeypatch):
    smtp_port, fetch_mail = await start_mailpit()
    monkeypatch.delenv("SSL_CERT_FILE")

    await asyncio.to_thread(send_report_mail, create_settings(smtp_port=smtp_port))

    assert await fetch_mail() is None


async def test_mail_failure_does_not_fail_the_report(start_server):
    server = await start_server(**MAIL_SETTINGS, smtp_port=find_free_port())

    response = await submit_report(await server.register_account(), await server.register_account())

    assert (response.status_code, await server.count_rows("report")) == (204, 1)


async def test_burst_of_reports_causes_one_mail(server, alice, bob, monkeypatch):
    mails = []

    async def record_mail(settings):
        mails.append(settings)

    monkeypatch.setattr(router, "send_report_mail", record_mail)

    await submit_report(alice, bob)
    await submit_report(bob, alice)

    assert len(mails) == 1


@pytest.mark.parametrize("address", [None, "operator", "a@example.org\nBcc: b@example.org"])
def test_smtp_host_requires_a_valid_recipient(address):
    with pytest.raises(ValidationError, match="report_mail_to"):
        create_settings(report_mail_to=address)
