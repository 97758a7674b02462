import asyncio

from fastapi import APIRouter, Request, Response

from earmark.auth.dependencies import CurrentUser
from earmark.dependencies import AppResources, AppSettings, DatabaseSession
from earmark.errors import ApiError, ErrorCode, document_errors
from earmark.media import responses, service
from earmark.media.schemas import AudioMix, SongAudio, SongStems
from earmark.songs.dependencies import READY_SONG_ERRORS, ReadySong

router = APIRouter(tags=["media"])


@router.get("/songs/{song_id}/audio", responses=document_errors(*READY_SONG_ERRORS))
async def get_song_audio(
    song: ReadySong,
    session: DatabaseSession,
    resources: AppResources,
    settings: AppSettings,
    mix: AudioMix = AudioMix.FULL,
) -> SongAudio:
    """Sign a stream URL. The first request for the gaps mix renders it."""
    return await service.sign_audio(session, resources, settings, song, mix)


@router.post(
    "/songs/{song_id}/stems",
    responses=document_errors(*READY_SONG_ERRORS, ErrorCode.UPGRADE_REQUIRED),
)
async def request_stems(
    song: ReadySong, user: CurrentUser, resources: AppResources, settings: AppSettings
) -> SongStems:
    """Sign download URLs for a user whose tier includes stems at this moment."""
    if not user.limits.has_stems:
        raise ApiError(ErrorCode.UPGRADE_REQUIRED, f"tier {user.effective_tier} has no stems")
    directory = resources.media_storage.get_song_directory(song.id)
    return await asyncio.to_thread(service.sign_stems, settings, song, directory)


@router.head("/media/{signature}/{file_name}", include_in_schema=False)
@router.get(
    "/media/{signature}/{file_name}",
    response_class=Response,
    responses=document_errors(ErrorCode.MEDIA_URL_EXPIRED),
)
async def download_media(
    signature: str,
    file_name: str,
    request: Request,
    session: DatabaseSession,
    resources: AppResources,
    settings: AppSettings,
) -> Response:
    """Serve a signed URL while its song is ready and its share link, if any, is active."""
    song = await service.authorize_download(session, settings, signature, file_name)
    await session.close()
    directory = resources.media_storage.get_song_directory(song.id)
    return await asyncio.to_thread(
        responses.build_media_response, directory, song.title, file_name, request.method
    )
