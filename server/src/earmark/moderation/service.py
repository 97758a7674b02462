from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.moderation.models import HelpRequest, Report
from earmark.moderation.schemas import HelpSubmission, ReportSubmission
from earmark.rate_limits import RateLimit, enforce_rate_limit
from earmark.resources import Resources
from earmark.songs.enums import SongStatus
from earmark.songs.events import publish_status_change
from earmark.songs.models import Song
from earmark.songs.queries import get_owned_song, lock_original_and_copies, match_original_or_copy

REPORT_LIMIT = RateLimit("reports", max_count=20)
HELP_REQUEST_LIMIT = RateLimit("help-requests", max_count=10)


async def create_report(
    session: AsyncSession,
    resources: Resources,
    reporter_id: UUID,
    song: Song,
    submission: ReportSubmission,
) -> Report:
    await enforce_rate_limit(resources, REPORT_LIMIT, reporter_id)
    report = Report(
        song_id=song.id,
        original_song_id=song.original_song_id,
        reporter_id=reporter_id,
        reason=submission.reason,
        comment=submission.comment or None,
    )
    session.add(report)
    await session.commit()
    return report


async def create_help_request(
    session: AsyncSession, resources: Resources, user_id: UUID, submission: HelpSubmission
) -> HelpRequest:
    if submission.song_id is not None:
        await get_owned_song(session, user_id, submission.song_id)
    await enforce_rate_limit(resources, HELP_REQUEST_LIMIT, user_id)
    help_request = HelpRequest(
        user_id=user_id,
        category=submission.category,
        song_id=submission.song_id,
        message=submission.message,
    )
    session.add(help_request)
    await session.commit()
    return help_request


async def resolve_original_song_id(session: AsyncSession, song_id: UUID) -> UUID:
    """An id with no row may be that of a deleted original whose copies remain."""
    song = await session.get(Song, song_id)
    return song.original_song_id if song else song_id


async def hide_song(session: AsyncSession, resources: Resources, song_id: UUID) -> list[UUID]:
    """Hide a song with its original and all other copies, and return the ids that changed."""
    original_song_id = await resolve_original_song_id(session, song_id)
    await lock_original_and_copies(session, original_song_id)
    result = await session.execute(
        update(Song)
        .where(match_original_or_copy(original_song_id), Song.status == SongStatus.READY)
        .values(status=SongStatus.HIDDEN, search_lyrics="")
        .returning(Song.id, Song.owner_id)
    )
    hidden_songs = result.all()
    await session.commit()
    for song in hidden_songs:
        await publish_status_change(resources, song.owner_id, song.id)
    return [song.id for song in hidden_songs]
