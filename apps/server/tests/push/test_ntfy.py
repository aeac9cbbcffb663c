"""An operator's own ntfy, served over TLS from an address that is not public."""

import base64

import httpx
import pytest

from tests.support.certificates import create_certificate
from tests.support.programs import find_free_port, run_program
from tests.support.push import PushReceiver, advance_time
from tests.support.servers import LOOPBACK_IP
from tests.support.waiting import wait_until

TOPIC = "upA1b2C3d4E5f6"


class Ntfy(PushReceiver):
    def __init__(self, http_port, https_port):
        super().__init__()
        self.url = f"https://ntfy.example:{https_port}/{TOPIC}?up=1"
        self._poll_url = f"http://{LOOPBACK_IP}:{http_port}/{TOPIC}/json?poll=1"

    async def fetch_body(self):
        async with httpx.AsyncClient(trust_env=False) as client:
            response = await client.get(self._poll_url)
        return response.content and base64.b64decode(response.json()["message"])


@pytest.fixture
async def ntfy(tmp_path, monkeypatch):
    files = create_certificate("ntfy.example", tmp_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(files.certificate_path))
    config_path = tmp_path / "server.yml"
    config_path.write_text("log-level: warn")
    http_port, https_port = find_free_port(), find_free_port()
    async with run_program(
        "ntfy",
        "serve",
        f"--config={config_path}",
        f"--listen-http={LOOPBACK_IP}:{http_port}",
        f"--listen-https={LOOPBACK_IP}:{https_port}",
        f"--cert-file={files.certificate_path}",
        f"--key-file={files.key_path}",
        ports=[http_port, https_port],
    ):
        yield Ntfy(http_port, https_port)


async def test_unlisted_private_network_is_refused_with_the_setting_name(ntfy, start_server):
    client = await (await start_server()).register_account()
    await ntfy.subscribe_account(client, ntfy.url)

    outcome = (await client.post("/push-subscription/test")).json()

    assert outcome["result"] == "private_address"
    assert "WAXWING_ALLOWED_PRIVATE_NETWORKS" in outcome["detail"]
    assert not await ntfy.fetch_body()


async def test_wake_arrives_once_the_private_network_is_listed(ntfy, start_server):
    server = await start_server(allowed_private_networks=[f"{LOOPBACK_IP}/32"])
    sender, recipient = await server.register_account(), await server.register_account()
    await ntfy.subscribe_account(recipient, ntfy.url)

    await sender.send_envelopes(recipient)
    await advance_time(server, 3)

    assert await ntfy.decrypt_body(await wait_until(ntfy.fetch_body)) == b"wake"
