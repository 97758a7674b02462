import pytest

from earmark.moderation.service import HELP_REQUEST_LIMIT, REPORT_LIMIT
from tests.support.clients import get_error
from tests.support.environment import exhaust_rate_limit

HELP_REQUEST = {"category": "question", "message": "How do I download a song?"}


@pytest.mark.parametrize(("character_count", "expected_status"), [(500, 201), (501, 422)])
async def test_report_comment_has_at_most_500_characters(
    client, song, character_count, expected_status
):
    body = {"reason": "other", "comment": "🧬" * character_count + "\n"}

    response = await client.post(f"/songs/{song['id']}/reports", json=body)

    assert response.status_code == expected_status


async def test_reports_are_rate_limited(client, song, resources):
    await exhaust_rate_limit(resources, REPORT_LIMIT, client.user_id)

    response = await client.post(f"/songs/{song['id']}/reports", json={"reason": "other"})

    assert get_error(response) == (429, "rate_limited")


async def test_help_requests_are_rate_limited(client, resources):
    await exhaust_rate_limit(resources, HELP_REQUEST_LIMIT, client.user_id)

    assert get_error(await client.post("/help-requests", json=HELP_REQUEST)) == (
        429,
        "rate_limited",
    )


async def test_help_request_needs_a_message(client):
    response = await client.post("/help-requests", json=HELP_REQUEST | {"message": " \n"})

    assert get_error(response) == (422, "invalid_request")


async def test_help_request_cannot_name_song_of_another_user(sign_in, song):
    other_client = await sign_in()

    response = await other_client.post("/help-requests", json=HELP_REQUEST | {"songId": song["id"]})

    assert get_error(response) == (404, "not_found")
