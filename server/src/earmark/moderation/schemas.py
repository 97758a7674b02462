from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from earmark.moderation.enums import HelpCategory, ReportReason
from earmark.schemas import MULTIPLE_LINES, ApiModel

MAX_REPORT_COMMENT_LENGTH = 500
MAX_HELP_MESSAGE_LENGTH = 2_000

ReportComment = Annotated[str, Field(max_length=MAX_REPORT_COMMENT_LENGTH), MULTIPLE_LINES]


class ReportSubmission(ApiModel):
    reason: ReportReason
    comment: ReportComment | None = None


class HelpSubmission(ApiModel):
    category: HelpCategory
    song_id: UUID | None = None
    message: Annotated[str, Field(min_length=1, max_length=MAX_HELP_MESSAGE_LENGTH), MULTIPLE_LINES]


class SubmissionReceipt(ApiModel):
    id: UUID
    created_at: datetime
