"""Runs migrations against DATABASE_URL, or against `config.attributes["database_url"]`."""

import asyncio
import os
from importlib import import_module
from pathlib import Path
from typing import Literal

from alembic import context
from sqlalchemy import Connection, Enum

import earmark
from earmark.database import Base, create_database_engine


def import_models() -> None:
    for path in Path(earmark.__file__).parent.glob("*/models.py"):
        import_module(f"earmark.{path.parent.name}.models")


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """An enum column is plain text in the database, so a migration need not list its values."""
    return f"sa.String({item.length})" if kind == "type" and isinstance(item, Enum) else False


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(apply_migrations)
    finally:
        await engine.dispose()


import_models()
asyncio.run(migrate_database())
