import enum
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    URL,
    Cast,
    ColumnExpressionArgument,
    DateTime,
    Enum,
    MetaData,
    Subquery,
    Text,
    cast,
    func,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from earmark.clock import get_current_time

CONNECT_TIMEOUT_SECONDS = 5

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Enum values are stored as text, so a new member needs no migration.
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }
    type_annotation_map[enum.StrEnum] = type_annotation_map[enum.Enum]


def build_driver_url(database_url: str) -> URL:
    """Convert a libpq `postgresql://` URL to the form that asyncpg takes."""
    url = make_url(database_url)
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def create_database_engine(database_url: str, pool_size: int = 1) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Statement parameters include notes and email addresses.
        hide_parameters=True,
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS},
    )


async def acquire_advisory_lock(session: AsyncSession, name: str) -> None:
    """Hold a database-wide lock on `name` until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def aggregate_as_json(rows: Subquery, *order: ColumnExpressionArgument[Any]) -> Cast[str]:
    """Build the text of a JSON array with one object for each of `rows`."""
    return cast(func.json_agg(aggregate_order_by(rows.table_valued(), *order)), Text)
