from uuid import UUID

from fastapi import APIRouter, status

from earmark.auth.dependencies import CurrentUser
from earmark.dependencies import AppResources, AppSettings, DatabaseSession
from earmark.errors import ErrorCode, document_errors
from earmark.media import service as media_service
from earmark.media.schemas import AudioMix, SongAudio
from earmark.shares import copies, service
from earmark.shares.dependencies import LinkedSong
from earmark.shares.schemas import Share, SharedSong
from earmark.songs.dependencies import READY_SONG_ERRORS, OwnedSong
from earmark.songs.schemas import SongSummary

router = APIRouter(tags=["shares"])


@router.post(
    "/songs/{song_id}/share", responses=document_errors(*READY_SONG_ERRORS, ErrorCode.RATE_LIMITED)
)
async def create_share(
    song_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    settings: AppSettings,
) -> Share:
    """Return the song's active link, and create one if there is none."""
    token = await service.create_link(session, resources, user.id, song_id)
    return Share(token=token, url=settings.build_public_url(f"/s/{token}"))


@router.delete("/songs/{song_id}/share", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_share(song: OwnedSong, session: DatabaseSession) -> None:
    """Revoke the link and its stream URLs. Saved copies remain."""
    await service.revoke_link(session, song)


@router.get("/shares/{token}", responses=document_errors(ErrorCode.SHARE_UNAVAILABLE))
async def get_shared_song(
    song: LinkedSong, user: CurrentUser, session: DatabaseSession
) -> SharedSong:
    return await service.describe_shared_song(session, user.id, song)


@router.get("/shares/{token}/audio", responses=document_errors(ErrorCode.SHARE_UNAVAILABLE))
async def get_shared_song_audio(
    token: str,
    song: LinkedSong,
    session: DatabaseSession,
    resources: AppResources,
    settings: AppSettings,
    mix: AudioMix = AudioMix.FULL,
) -> SongAudio:
    return await media_service.sign_audio(
        session, resources, settings, song, mix, share_token=token
    )


@router.post(
    "/shares/{token}/copy",
    responses=document_errors(ErrorCode.SHARE_UNAVAILABLE, ErrorCode.RATE_LIMITED),
)
async def save_shared_song(
    token: str, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> SongSummary:
    """Save an independent copy without counting quota. Saving again returns the same copy."""
    song = await copies.save_copy(session, resources, user.id, token)
    return SongSummary.model_validate(song)
