"""Runs the Alembic migrations that ship in this package."""

from alembic.config import Config
from alembic.script import ScriptDirectory


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", __name__.replace(".", ":"))
    return config


def list_revisions() -> list[str]:
    """Returns the ids of all migrations, the newest first."""
    scripts = ScriptDirectory.from_config(create_alembic_config(""))
    return [script.revision for script in scripts.walk_revisions()]
