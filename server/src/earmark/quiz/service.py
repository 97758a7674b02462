from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from earmark.database import aggregate_as_json
from earmark.errors import ApiError, ErrorCode
from earmark.quiz.models import Card, Review
from earmark.quiz.schemas import QuizCard, QuizReview, QuizReviewPage
from earmark.songs.enums import SongStatus
from earmark.songs.models import Song
from earmark.songs.queries import get_owned_song
from earmark.users.locking import lock_user

REVIEW_PAGE_SIZE = 2_000
CARD_COLUMNS = [
    getattr(Card, name).label(field.alias) for name, field in QuizCard.model_fields.items()
]


async def serialize_cards(session: AsyncSession, user_id: UUID, song_id: UUID | None) -> str:
    """Return a JSON array of QuizCard.

    PostgreSQL builds it, because 10,000 Pydantic models would block the event loop for 0.5 s.
    """
    cards = select(*CARD_COLUMNS).where(~Card.is_removed).subquery()
    statement = (
        select(aggregate_as_json(cards, Song.created_at, Song.id, cards.c.lineIndex))
        .join_from(cards, Song, Song.id == cards.c.songId)
        .where(Song.owner_id == user_id, Song.status == SongStatus.READY)
    )
    if song_id is not None:
        await get_owned_song(session, user_id, song_id)
        statement = statement.where(Song.id == song_id)
    return await session.scalar(statement) or "[]"


async def remove_card(session: AsyncSession, user_id: UUID, card_id: UUID) -> None:
    removed_card_id = await session.scalar(
        update(Card)
        .where(Card.id == card_id, Card.song_id == Song.id, Song.owner_id == user_id)
        .values(is_removed=True)
        .returning(Card.id)
    )
    if removed_card_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"card {card_id} does not exist")
    await session.commit()


async def list_reviews(session: AsyncSession, user_id: UUID, after: int) -> QuizReviewPage:
    result = await session.scalars(
        select(Review)
        .where(Review.user_id == user_id, Review.sequence_number > after)
        .order_by(Review.sequence_number)
        .limit(REVIEW_PAGE_SIZE)
    )
    reviews = result.all()
    return QuizReviewPage(
        reviews=[QuizReview.model_validate(review) for review in reviews],
        cursor=reviews[-1].sequence_number if reviews else after,
        has_more=len(reviews) == REVIEW_PAGE_SIZE,
    )


async def append_reviews(session: AsyncSession, user_id: UUID, reviews: list[QuizReview]) -> None:
    # The lock makes sequence numbers commit in order, so a cursor never skips an entry.
    await lock_user(session, user_id)
    owned_card_ids = set(
        await session.scalars(
            select(Card.id)
            .join(Song)
            .where(Song.owner_id == user_id, Card.id.in_({review.card_id for review in reviews}))
        )
    )
    rows = [
        {"user_id": user_id, **dict(review)}
        for review in reviews
        if review.card_id in owned_card_ids
    ]
    if rows:
        await session.execute(insert(Review).on_conflict_do_nothing(), rows)
    await session.commit()
