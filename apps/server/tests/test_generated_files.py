import asyncio
import io
import json
from pathlib import Path

import alembic.command

from waxwing_server.migrations import create_alembic_config
from waxwing_server.openapi import build_openapi_document

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def test_committed_openapi_document_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == build_openapi_document()


async def test_migrations_match_the_models(server):
    config = create_alembic_config(server.settings.database_url)
    config.stdout = io.StringIO()

    await asyncio.to_thread(alembic.command.check, config)

    assert "No new upgrade operations" in config.stdout.getvalue()
