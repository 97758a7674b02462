"""A saved copy has its own rows and files, and nothing of the first owner or of the notes."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.media.models import PendingMediaDeletion
from earmark.playlists.service import add_to_subject_playlist
from earmark.quiz.models import Card
from earmark.rate_limits import RateLimit, enforce_rate_limit
from earmark.resources import Resources
from earmark.shares.service import build_unavailable_error, find_saved_song, get_linked_song
from earmark.songs.enums import SongStatus
from earmark.songs.models import LyricLine, Song
from earmark.songs.queries import get_owned_song, list_visible_lines, lock_original_and_copies
from earmark.songs.search import build_search_lyrics
from earmark.users.locking import lock_user

COPY_LIMIT = RateLimit("saved-copies", max_count=60)


async def save_copy(session: AsyncSession, resources: Resources, user_id: UUID, token: str) -> Song:
    source = await get_linked_song(session, token)
    await enforce_rate_limit(resources, COPY_LIMIT, user_id)

    # The copy's own transaction cancels this row, so a crash or a rollback leaves no files behind.
    pending_deletion = PendingMediaDeletion(song_id=uuid4())
    session.add(pending_deletion)
    await session.commit()
    await session.delete(pending_deletion)
    await session.flush()

    await lock_user(session, user_id)
    await lock_original_and_copies(session, source.original_song_id)
    source = await get_linked_song(session, token)
    saved_song = await find_saved_song(session, user_id, source)
    if saved_song is None:
        saved_song = await copy_rows(session, source, pending_deletion.song_id, user_id)
        await resources.media_storage.copy_song_files(source.id, saved_song.id)
    await session.commit()
    return saved_song


async def copy_rows(session: AsyncSession, source: Song, copy_id: UUID, owner_id: UUID) -> Song:
    # This lock makes a deletion of the source wait until its rows and files have been copied.
    source_lock = select(Song.id).filter_by(id=source.id).with_for_update(read=True, key_share=True)
    if await session.scalar(source_lock) is None:
        raise build_unavailable_error()
    lines = await list_visible_lines(session, source)
    cards = (await session.scalars(select(Card).where(Card.song_id == source.id))).all()

    session.add(copy_song(source, lines, copy_id, owner_id))
    await session.flush()
    session.add_all([copy_line(line, copy_id) for line in lines])
    session.add_all([copy_card(card, copy_id) for card in cards])
    song = await get_owned_song(session, owner_id, copy_id)
    await add_to_subject_playlist(session, song)
    return song


def copy_song(source: Song, lines: list[LyricLine], copy_id: UUID, owner_id: UUID) -> Song:
    return Song(
        id=copy_id,
        owner_id=owner_id,
        source_song_id=source.original_song_id,
        status=SongStatus.READY,
        title=source.title,
        subject=source.subject,
        level=source.level,
        genre=source.genre,
        length_option=source.length_option,
        seed=source.seed,
        duration_ms=source.duration_ms,
        fact_count=source.fact_count,
        covered_fact_count=source.covered_fact_count,
        search_lyrics=build_search_lyrics(line.text for line in lines),
    )


def copy_line(line: LyricLine, song_id: UUID) -> LyricLine:
    return LyricLine(
        song_id=song_id,
        index=line.index,
        text=line.text,
        start_ms=line.start_ms,
        end_ms=line.end_ms,
        section=line.section,
        section_index=line.section_index,
        words=line.words,
        source_spans=[],
    )


def copy_card(card: Card, song_id: UUID) -> Card:
    return Card(
        song_id=song_id,
        line_index=card.line_index,
        words=card.words,
        start_ms=card.start_ms,
        end_ms=card.end_ms,
    )
