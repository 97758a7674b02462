import asyncio

import pytest

from earmark.quiz import service
from tests.support.clients import get_json
from tests.support.quiz import append_reviews, build_review
from tests.support.songs import generate_test_song


@pytest.fixture
async def cards(client, song):
    return await get_json(client, "/quiz/cards")


async def list_reviews(client):
    return (await get_json(client, "/quiz/reviews"))["reviews"]


async def test_each_sung_fact_has_a_card_in_sung_order(cards):
    assert [(card["lineIndex"], card["words"][-1]) for card in cards] == [
        (0, {"text": "DNA", "isKeyTerm": True}),
        (1, {"text": "proteins", "isKeyTerm": True}),
        (2, {"text": "energy", "isKeyTerm": True}),
    ]


async def test_cards_can_be_listed_for_one_song(client, song, cards, resources):
    await generate_test_song(client, resources)

    assert await get_json(client, "/quiz/cards", songId=song["id"]) == cards


async def test_removed_card_is_not_listed(client, cards):
    await client.delete(f"/quiz/cards/{cards[0]['id']}")

    assert await get_json(client, "/quiz/cards") == cards[1:]


async def test_log_returns_reviews_in_append_order(client, cards):
    reviews = [build_review(card) for card in cards]

    await append_reviews(client, reviews)

    assert await list_reviews(client) == reviews


async def test_review_sent_many_times_is_logged_once(client, cards):
    review = build_review(cards[0])

    await asyncio.gather(*(append_reviews(client, [review, review]) for _ in range(3)))

    assert await list_reviews(client) == [review]


async def test_logged_review_cannot_be_changed(client, cards):
    review = build_review(cards[0], rating="again")
    await append_reviews(client, [review])

    await append_reviews(client, [review | {"rating": "good"}])

    assert await list_reviews(client) == [review]


async def test_review_of_deleted_song_does_not_block_its_batch(client, song, cards, resources):
    await client.delete(f"/songs/{song['id']}")
    await generate_test_song(client, resources)
    valid_review = build_review((await get_json(client, "/quiz/cards"))[0])

    await append_reviews(client, [build_review(cards[0]), valid_review])

    assert await list_reviews(client) == [valid_review]


async def test_review_of_another_users_card_is_skipped(client, sign_in, cards):
    other_client = await sign_in()

    await append_reviews(other_client, [build_review(cards[0])])

    assert (await list_reviews(client), await list_reviews(other_client)) == ([], [])


async def test_cursor_continues_after_previous_page(client, cards, monkeypatch):
    monkeypatch.setattr(service, "REVIEW_PAGE_SIZE", 2)
    reviews = [build_review(card) for card in cards]
    await append_reviews(client, reviews)

    first_page = await get_json(client, "/quiz/reviews")
    second_page = await get_json(client, "/quiz/reviews", after=first_page["cursor"])

    assert (first_page["reviews"], first_page["hasMore"]) == (reviews[:2], True)
    assert (second_page["reviews"], second_page["hasMore"]) == (reviews[2:], False)
