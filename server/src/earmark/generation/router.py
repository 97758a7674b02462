from uuid import UUID

from fastapi import APIRouter, WebSocket, status

from earmark.auth.concurrency import ONE_REQUEST_PER_USER
from earmark.auth.dependencies import CurrentUser
from earmark.dependencies import AppResources, AppServices, AppSettings, DatabaseSession
from earmark.errors import ErrorCode, document_errors
from earmark.generation import status_socket, submission
from earmark.notes.schemas import NOTES_ERRORS
from earmark.songs.schemas import SongRequest, SongSummary

SUBMISSION_ERRORS = (
    *NOTES_ERRORS,
    ErrorCode.UPGRADE_REQUIRED,
    ErrorCode.QUOTA_EXCEEDED,
    ErrorCode.TOO_MANY_UNFINISHED_SONGS,
    ErrorCode.QUEUE_BUSY,
)

router = APIRouter(prefix="/songs", tags=["songs"])


@router.post(
    "",
    dependencies=[ONE_REQUEST_PER_USER],
    status_code=status.HTTP_202_ACCEPTED,
    responses=document_errors(*SUBMISSION_ERRORS),
)
async def create_song(
    body: SongRequest,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    services: AppServices,
) -> SongSummary:
    """Count one generation and queue the job. A refused request counts nothing."""
    song = await submission.submit_song(session, resources, services, user.id, body)
    return SongSummary.model_validate(song)


@router.post(
    "/{song_id}/retry",
    dependencies=[ONE_REQUEST_PER_USER],
    status_code=status.HTTP_202_ACCEPTED,
    responses=document_errors(
        *SUBMISSION_ERRORS, ErrorCode.SONG_NOT_FAILED, ErrorCode.NOTES_PURGED
    ),
)
async def retry_song(
    song_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    services: AppServices,
) -> SongSummary:
    """Replace a failed song with a new one, which has a new id. Repeating the call is safe."""
    song = await submission.resubmit_song(session, resources, services, user.id, song_id)
    return SongSummary.model_validate(song)


@router.websocket("/status")
async def stream_song_statuses(
    websocket: WebSocket, resources: AppResources, settings: AppSettings
) -> None:
    await status_socket.serve_connection(websocket, resources, settings)
