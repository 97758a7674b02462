from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, status

from earmark.auth.dependencies import CurrentUser
from earmark.dependencies import DatabaseSession
from earmark.quiz import service
from earmark.quiz.schemas import QuizCard, QuizReviewBatch, QuizReviewPage

MAX_CURSOR = 2**53 - 1  # The largest integer that JavaScript represents exactly.

router = APIRouter(prefix="/quiz", tags=["quiz"])


@router.get("/cards", response_model=list[QuizCard])
async def list_quiz_cards(
    user: CurrentUser,
    session: DatabaseSession,
    song_id: Annotated[UUID | None, Query(alias="songId")] = None,
) -> Response:
    """List the cards of the caller's ready songs, or of one of them, in sung order."""
    cards_json = await service.serialize_cards(session, user.id, song_id)
    return Response(cards_json, media_type="application/json")


@router.delete("/cards/{card_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_quiz_card(card_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.remove_card(session, user.id, card_id)


@router.get("/reviews")
async def list_quiz_reviews(
    user: CurrentUser,
    session: DatabaseSession,
    after: Annotated[int, Query(ge=0, le=MAX_CURSOR)] = 0,
) -> QuizReviewPage:
    """Read the review log in the order that the server received it."""
    return await service.list_reviews(session, user.id, after)


@router.post("/reviews", status_code=status.HTTP_204_NO_CONTENT)
async def append_quiz_reviews(
    body: QuizReviewBatch, user: CurrentUser, session: DatabaseSession
) -> None:
    """Append to the log. Entries with a known `id` or an unknown `cardId` are skipped."""
    await service.append_reviews(session, user.id, body.reviews)
