from fastapi import APIRouter, status

from earmark.auth.dependencies import CurrentUser
from earmark.dependencies import AppResources, DatabaseSession
from earmark.errors import ErrorCode, document_errors
from earmark.moderation import service
from earmark.moderation.schemas import HelpSubmission, ReportSubmission, SubmissionReceipt
from earmark.shares.dependencies import LinkedSong
from earmark.songs.dependencies import OwnedSong

router = APIRouter(tags=["moderation"], responses=document_errors(ErrorCode.RATE_LIMITED))


@router.post("/songs/{song_id}/reports", status_code=status.HTTP_201_CREATED)
async def report_song(
    body: ReportSubmission,
    song: OwnedSong,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
) -> SubmissionReceipt:
    report = await service.create_report(session, resources, user.id, song, body)
    return SubmissionReceipt.model_validate(report)


@router.post(
    "/shares/{token}/reports",
    status_code=status.HTTP_201_CREATED,
    responses=document_errors(ErrorCode.SHARE_UNAVAILABLE),
)
async def report_shared_song(
    body: ReportSubmission,
    song: LinkedSong,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
) -> SubmissionReceipt:
    report = await service.create_report(session, resources, user.id, song, body)
    return SubmissionReceipt.model_validate(report)


@router.post(
    "/help-requests",
    status_code=status.HTTP_201_CREATED,
    responses=document_errors(ErrorCode.NOT_FOUND),
)
async def create_help_request(
    body: HelpSubmission, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> SubmissionReceipt:
    help_request = await service.create_help_request(session, resources, user.id, body)
    return SubmissionReceipt.model_validate(help_request)
