import json
import logging

import pytest
import structlog

from waxwing_server.logs import configure_logging


@pytest.fixture(autouse=True)
def _restore_handlers(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])


@pytest.mark.parametrize("get_logger", [logging.getLogger, structlog.get_logger])
def test_exception_is_logged_with_its_type_and_stack_but_not_its_message(get_logger, capsys):
    configure_logging()

    try:
        raise ValueError("someone@example.org")
    except ValueError:
        get_logger("library").exception("failed")

    line = capsys.readouterr().err
    entry = json.loads(line)
    assert (entry["error"], entry["stack"][0].partition(":")[0]) == ("ValueError", __name__)
    assert "someone" not in line
