"""Routes that put an account into a given state, for end-to-end tests and screenshots."""

from uuid import UUID, uuid4

from fastapi import APIRouter, status
from pydantic import NonNegativeInt
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.purchases import BILLING_PERIOD
from dev.sample_song import SAMPLE_NOTES, SAMPLE_OPTIONS, SampleSong
from dev.stand_ins import ConsoleMailer
from earmark.auth.schemas import EmailAddress
from earmark.clock import get_current_time
from earmark.dependencies import AppResources, DatabaseSession
from earmark.engine.options import Genre
from earmark.engine.screening.types import HarmCategory
from earmark.errors import ApiError, ErrorCode
from earmark.generation.submission import build_song, insert_song
from earmark.moderation import service as moderation_service
from earmark.notes.models import NotesInput
from earmark.quota.service import get_current_day
from earmark.schemas import ApiModel, Title
from earmark.songs.enums import Level, SongStatus, Subject
from earmark.songs.schemas import SongRequest, SongSummary
from earmark.users.locking import lock_user
from earmark.users.models import User
from earmark.users.tiers import Tier

router = APIRouter(prefix="/dev")
mailer = ConsoleMailer()
sample_song = SampleSong()


class TierChange(ApiModel):
    email: EmailAddress
    tier: Tier


class QuotaChange(ApiModel):
    email: EmailAddress
    used_count: NonNegativeInt


class SongSeed(ApiModel):
    email: EmailAddress
    title: Title = SAMPLE_OPTIONS.title
    subject: Subject = Subject.BIOLOGY
    genre: Genre = SAMPLE_OPTIONS.genre
    status: SongStatus = SongStatus.READY
    block_reason: HarmCategory = HarmCategory.VIOLENCE


async def lock_user_by_email(session: AsyncSession, email: str) -> User:
    user_id = await session.scalar(select(User.id).where(User.email == email))
    if user_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"{email} has never signed in")
    return await lock_user(session, user_id)


@router.get("/sign-in-code")
async def get_sign_in_code(email: EmailAddress) -> dict[str, str]:
    if email not in mailer.codes_by_email:
        raise ApiError(ErrorCode.NOT_FOUND, f"no code was sent to {email}")
    return {"code": mailer.codes_by_email[email]}


@router.post("/tier", status_code=status.HTTP_204_NO_CONTENT)
async def set_tier(body: TierChange, session: DatabaseSession) -> None:
    user = await lock_user_by_email(session, body.email)
    user.tier = body.tier
    user.tier_expires_at = get_current_time() + BILLING_PERIOD
    user.is_tier_renewing = True
    await session.commit()


@router.post("/quota", status_code=status.HTTP_204_NO_CONTENT)
async def set_used_quota(body: QuotaChange, session: DatabaseSession) -> None:
    user = await lock_user_by_email(session, body.email)
    day = await get_current_day(session, user, get_current_time())
    day.generations_used = body.used_count
    session.add(day)
    await session.commit()


@router.post("/songs")
async def seed_song(
    body: SongSeed, session: DatabaseSession, resources: AppResources
) -> SongSummary:
    user = await lock_user_by_email(session, body.email)
    request = SongRequest(
        idempotency_key=uuid4().hex,
        title=body.title,
        subject=body.subject,
        level=Level.GCSE,
        genre=body.genre,
        length_option=SAMPLE_OPTIONS.length,
        notes=SAMPLE_NOTES,
    )
    song = build_song(user.id, request)
    await insert_song(session, song, request.notes)
    if body.status in (SongStatus.READY, SongStatus.HIDDEN):
        await sample_song.make_song_ready(session, resources.media_storage, song)
    if body.status is SongStatus.BLOCKED:
        song.block_reason = body.block_reason
    song.status = body.status
    await session.commit()
    return SongSummary.model_validate(song)


@router.post("/songs/{song_id}/hide", status_code=status.HTTP_204_NO_CONTENT)
async def hide_song(song_id: UUID, session: DatabaseSession, resources: AppResources) -> None:
    await moderation_service.hide_song(session, resources, song_id)


@router.post("/songs/{song_id}/purge-notes", status_code=status.HTTP_204_NO_CONTENT)
async def purge_notes(song_id: UUID, session: DatabaseSession) -> None:
    await session.execute(delete(NotesInput).where(NotesInput.song_id == song_id))
    await session.commit()
