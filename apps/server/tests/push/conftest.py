import pytest

from tests.support.push import run_push_endpoint


@pytest.fixture
async def endpoint(bob):
    """The endpoint to which `bob` is subscribed."""
    async with run_push_endpoint(bob) as endpoint:
        yield endpoint
