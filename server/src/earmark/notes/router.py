from fastapi import APIRouter

from earmark.auth.concurrency import ONE_REQUEST_PER_USER
from earmark.auth.dependencies import DetachedUser
from earmark.dependencies import AppResources, AppServices, DatabaseSession
from earmark.errors import ErrorCode, document_errors
from earmark.notes import service
from earmark.notes.schemas import NOTES_ERRORS, NotesPreview, NotesPreviewRequest, SongNotes
from earmark.songs.dependencies import OwnedSong

router = APIRouter(tags=["notes"])


@router.get("/songs/{song_id}/notes")
async def get_song_notes(song: OwnedSong, session: DatabaseSession) -> SongNotes:
    """Return the notes of a song in any status, with the source of each sung line."""
    return await service.describe_notes(session, song)


@router.post(
    "/notes/preview",
    dependencies=[ONE_REQUEST_PER_USER],
    responses=document_errors(*NOTES_ERRORS, ErrorCode.RATE_LIMITED),
)
async def preview_notes(
    body: NotesPreviewRequest, user: DetachedUser, resources: AppResources, services: AppServices
) -> NotesPreview:
    """Count the facts that a song would hold. Nothing is stored and no quota is counted."""
    return await service.preview_notes(resources, services.lyric_writer, user, body)
