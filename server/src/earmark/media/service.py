from pathlib import Path

import aiofiles.os
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.clock import get_current_time
from earmark.engine.output import MIX_FILE_NAME
from earmark.errors import ApiError, ErrorCode
from earmark.media import signing, stems
from earmark.media.gap_mix import GAP_MIX_FILE_NAME, ensure_gap_mix
from earmark.media.schemas import AudioMix, DownloadFile, SongAudio, SongStems, StemFile
from earmark.resources import Resources
from earmark.settings import ApiSettings
from earmark.shares.service import get_linked_song
from earmark.songs.enums import SongStatus
from earmark.songs.models import Song

MIX_FILE_NAMES = {AudioMix.FULL: MIX_FILE_NAME, AudioMix.GAPS: GAP_MIX_FILE_NAME}


async def sign_audio(
    session: AsyncSession,
    resources: Resources,
    settings: ApiSettings,
    song: Song,
    mix: AudioMix,
    share_token: str | None = None,
) -> SongAudio:
    if mix is AudioMix.GAPS:
        await ensure_gap_mix(session, resources, song)
    path = resources.media_storage.get_song_directory(song.id) / MIX_FILE_NAMES[mix]
    return SongAudio(
        url=signing.sign_media_url(settings, signing.MediaGrant(song.id, share_token), path.name),
        size_bytes=await aiofiles.os.path.getsize(path),
        expires_at=get_current_time() + signing.STREAM_URL_LIFETIME,
    )


def sign_stems(settings: ApiSettings, song: Song, directory: Path) -> SongStems:
    """Reads file metadata, so call it in a thread."""
    grant = signing.MediaGrant(song.id)
    return SongStems(
        files=[
            StemFile(
                kind=stem.kind,
                format=stem.format,
                url=signing.sign_media_url(settings, grant, stem.file_name),
                file_name=stems.build_download_name(song.title, stem.file_name),
                mime_type=stem.mime_type,
                size_bytes=stem.compute_size(directory),
            )
            for stem in stems.STEMS
        ],
        archive=DownloadFile(
            url=signing.sign_media_url(settings, grant, stems.ARCHIVE_FILE_NAME),
            file_name=stems.build_download_name(song.title, stems.ARCHIVE_FILE_NAME),
            mime_type=stems.ARCHIVE_MIME_TYPE,
            size_bytes=len(stems.build_archive(directory, song.title)),
        ),
        expires_at=get_current_time() + signing.STEM_URL_LIFETIME,
    )


async def authorize_download(
    session: AsyncSession, settings: ApiSettings, signature: str, file_name: str
) -> Song:
    grant = signing.verify_signature(settings, signature, file_name)
    if grant.share_token is not None:
        return await get_linked_song(session, grant.share_token)
    song = await session.get(Song, grant.song_id)
    if song is None or song.status is not SongStatus.READY:
        raise ApiError(ErrorCode.NOT_FOUND, f"song {grant.song_id} was deleted or hidden")
    return song
