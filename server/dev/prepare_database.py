"""Creates the database of DATABASE_URL if it is missing, and migrates it."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path

import click
from alembic import command
from alembic.config import Config
from redis import Redis
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from earmark.database import CONNECT_TIMEOUT_SECONDS, create_database_engine
from earmark.resources import INFRASTRUCTURE_ERRORS
from earmark.settings import Settings, load_settings

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


@asynccontextmanager
async def connect_to_server(database_url: str) -> AsyncIterator[tuple[AsyncConnection, str]]:
    """Yield a connection to the `postgres` database, and the quoted name of the URL's database."""
    url = make_url(database_url)
    engine = create_database_engine(url.set(database="postgres").render_as_string(False))
    try:
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            yield (
                connection,
                engine.dialect.identifier_preparer.quote_identifier(url.database or ""),
            )
    finally:
        await engine.dispose()


async def drop_database(database_url: str) -> None:
    async with connect_to_server(database_url) as (connection, quoted_name):
        await connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


async def create_missing_database(database_url: str) -> None:
    async with connect_to_server(database_url) as (connection, quoted_name):
        names = await connection.scalars(text("SELECT datname FROM pg_database"))
        if make_url(database_url).database not in names.all():
            await connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


@contextmanager
def report_unavailable(server_name: str, variable_name: str) -> Iterator[None]:
    try:
        yield
    except INFRASTRUCTURE_ERRORS as error:
        cause = str(error).partition("\n")[0] or type(error).__name__
        raise click.ClickException(
            f"{server_name} is unavailable: start it, or set {variable_name} in .env ({cause})"
        ) from error


@click.command()
@click.option("--reset", "should_reset", is_flag=True, help="Drop the database first.")
def prepare_database(should_reset: bool) -> None:
    settings = load_settings(Settings)
    with report_unavailable("Redis", "REDIS_URL"):
        Redis.from_url(settings.redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    with report_unavailable("PostgreSQL", "DATABASE_URL"):
        if should_reset:
            asyncio.run(drop_database(settings.database_url))
        asyncio.run(create_missing_database(settings.database_url))
    command.upgrade(build_alembic_config(settings.database_url), "head")


if __name__ == "__main__":
    prepare_database()
