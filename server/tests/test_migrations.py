import asyncio
import io

from alembic import command

from dev.prepare_database import build_alembic_config
from tests.support.environment import create_temporary_database

NO_DIFFERENCE_MESSAGE = "No new upgrade operations detected.\n"


def compare_schema_with_models(database_url):
    config = build_alembic_config(database_url)
    config.stdout = io.StringIO()
    command.check(config)
    return config.stdout.getvalue()


async def test_migrations_match_models(database_url):
    assert (
        await asyncio.to_thread(compare_schema_with_models, database_url) == NO_DIFFERENCE_MESSAGE
    )


async def test_migrations_can_be_reverted_and_applied_again():
    async with create_temporary_database() as url:
        await asyncio.to_thread(command.downgrade, build_alembic_config(url), "base")
        await asyncio.to_thread(command.upgrade, build_alembic_config(url), "head")

        assert await asyncio.to_thread(compare_schema_with_models, url) == NO_DIFFERENCE_MESSAGE
