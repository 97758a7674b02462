"""`earmark moderation`. Output is JSON lines, which keeps users' text inert in a terminal."""

import asyncio
import json
from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import wraps
from typing import Concatenate, ParamSpec
from uuid import UUID

import click
from sqlalchemy import Executable, func, select, update
from sqlalchemy.dialects.postgresql import aggregate_order_by

from earmark.clock import get_current_time
from earmark.moderation import service
from earmark.moderation.enums import ReportState
from earmark.moderation.models import HelpRequest, Report
from earmark.notes.models import NotesInput
from earmark.resources import Resources, open_resources
from earmark.settings import Settings, load_settings
from earmark.songs.models import LyricLine, Song
from earmark.songs.queries import match_original_or_copy
from earmark.users.models import User

STATE_CHOICE = click.Choice(ReportState, case_sensitive=False)

Parameters = ParamSpec("Parameters")

moderation_commands = click.Group("moderation", help="Review reports and help requests.")


def pass_resources(
    command: Callable[Concatenate[Resources, Parameters], Awaitable[None]],
) -> Callable[Parameters, None]:
    @wraps(command)
    def run_command(*arguments: Parameters.args, **options: Parameters.kwargs) -> None:
        async def run_with_resources() -> None:
            async with open_resources(load_settings(Settings)) as resources:
                await command(resources, *arguments, **options)

        asyncio.run(run_with_resources())

    return run_command


async def print_rows(resources: Resources, statement: Executable) -> int:
    """Return the row count."""
    async with resources.create_session.begin() as session:
        rows = (await session.execute(statement)).mappings().all()
    for row in rows:
        click.echo(json.dumps(dict(row), default=str))
    return len(rows)


@moderation_commands.command()
@click.option(
    "--state",
    "states",
    type=STATE_CHOICE,
    multiple=True,
    default=[ReportState.OPEN, ReportState.REVIEWING],
    help="Repeat for several states. The default is open and reviewing.",
)
@pass_resources
async def list_reports(resources: Resources, states: tuple[ReportState, ...]) -> None:
    """List reports, oldest first."""
    await print_rows(
        resources,
        select(*Report.__table__.columns, Song.title, Song.status.label("song_status"))
        .outerjoin(Song, Song.id == Report.song_id)
        .where(Report.state.in_(states))
        .order_by(Report.created_at),
    )


@moderation_commands.command()
@click.option("--days", "day_count", type=click.IntRange(1, 36_500), default=30, show_default=True)
@pass_resources
async def list_help_requests(resources: Resources, day_count: int) -> None:
    """List recent help requests with the address to reply to, oldest first."""
    await print_rows(
        resources,
        select(*HelpRequest.__table__.columns, User.email)
        .join(User, User.id == HelpRequest.user_id)
        .where(HelpRequest.created_at > get_current_time() - timedelta(days=day_count))
        .order_by(HelpRequest.created_at),
    )


@moderation_commands.command()
@click.argument("report_id", type=click.UUID)
@click.argument("state", type=STATE_CHOICE)
@pass_resources
async def set_report_state(resources: Resources, report_id: UUID, state: ReportState) -> None:
    """Set the state of a report. Upholding it does not hide the song."""
    statement = update(Report).where(Report.id == report_id).values(state=state)
    if not await print_rows(resources, statement.returning(Report.id, Report.state)):
        raise click.ClickException(f"report {report_id} does not exist")


@moderation_commands.command()
@click.argument("song_id", type=click.UUID)
@click.option("--notes", "should_print_notes", is_flag=True, help="Include the owner's notes.")
@pass_resources
async def show_song(resources: Resources, song_id: UUID, should_print_notes: bool) -> None:
    """Print a song's status and lyrics, or those of a copy if the song has been deleted."""
    lyrics = select(func.array_agg(aggregate_order_by(LyricLine.text, LyricLine.index)))
    statement = (
        select(Song.id, Song.title, Song.subject, Song.status, Song.block_reason)
        .add_columns(lyrics.where(LyricLine.song_id == Song.id).label("lyrics"))
        .where(match_original_or_copy(song_id))
        .order_by(Song.created_at)
        .limit(1)
    )
    if should_print_notes:
        notes = select(NotesInput.text).where(NotesInput.song_id == Song.id)
        statement = statement.add_columns(notes.label("notes"))
    if not await print_rows(resources, statement):
        raise click.ClickException(f"song {song_id} does not exist")


@moderation_commands.command()
@click.argument("song_id", type=click.UUID)
@pass_resources
async def hide_song(resources: Resources, song_id: UUID) -> None:
    """Hide a ready song, its original and every saved copy. This cannot be undone."""
    async with resources.create_session() as session:
        hidden_song_ids = await service.hide_song(session, resources, song_id)
    if not hidden_song_ids:
        raise click.ClickException(f"song {song_id} is not ready and has no ready copy")
    click.echo(json.dumps({"hidden_song_ids": hidden_song_ids}, default=str))
