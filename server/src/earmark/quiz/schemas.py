from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field

from earmark.quiz.models import ReviewRating
from earmark.schemas import ApiModel, ClientGeneratedId

MAX_REVIEW_BATCH_SIZE = 500
MIN_REVIEW_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_REVIEW_TIME = datetime(3000, 1, 1, tzinfo=UTC)


def validate_review_time(time: datetime) -> datetime:
    if not MIN_REVIEW_TIME <= time <= MAX_REVIEW_TIME:
        raise ValueError(f"year must be between {MIN_REVIEW_TIME.year} and {MAX_REVIEW_TIME.year}")
    return time


class QuizCardWord(ApiModel):
    text: str
    is_key_term: bool


class QuizCard(ApiModel):
    """One sung fact. Every occurrence of its key term in `words` is marked."""

    id: UUID
    song_id: UUID
    line_index: int
    words: list[QuizCardWord]
    start_ms: int
    end_ms: int


class QuizReview(ApiModel):
    id: ClientGeneratedId
    card_id: UUID
    rating: ReviewRating
    reviewed_at: Annotated[AwareDatetime, AfterValidator(validate_review_time)]


class QuizReviewBatch(ApiModel):
    reviews: Annotated[list[QuizReview], Field(max_length=MAX_REVIEW_BATCH_SIZE)]


class QuizReviewPage(ApiModel):
    """Pass `cursor` as `after` to get the entries that were appended since."""

    reviews: list[QuizReview]
    cursor: int
    has_more: bool
