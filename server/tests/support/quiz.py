from uuid import uuid4


def build_review(card, **overrides):
    return {
        "id": uuid4().hex,
        "cardId": card["id"],
        "rating": "good",
        "reviewedAt": "2027-01-10T12:00:00Z",
        **overrides,
    }


async def append_reviews(client, reviews):
    (await client.post("/quiz/reviews", json={"reviews": reviews})).raise_for_status()
