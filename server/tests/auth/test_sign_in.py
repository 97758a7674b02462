import asyncio

import pytest
from sqlalchemy import select

from earmark.clock import get_current_time
from earmark.users.models import User
from tests.support.clients import get_error
from tests.support.environment import fetch_values

EMAIL = "student@example.com"
CURRENT_YEAR = get_current_time().year


@pytest.fixture
def request_code(anonymous_client):
    return lambda email=EMAIL: anonymous_client.post("/auth/request-code", json={"email": email})


@pytest.fixture
def verify_code(anonymous_client):
    def post_code(code, **overrides):
        body = {"email": EMAIL, "code": code, "birthYear": 2000, "timezone": "UTC", **overrides}
        return anonymous_client.post("/auth/verify", json=body)

    return post_code


@pytest.fixture
async def code(request_code, mailer):
    await request_code()
    return mailer.codes_by_email[EMAIL]


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


async def test_first_sign_in_creates_free_account(code, verify_code):
    account = (await verify_code(code)).json()["account"]

    assert (account["email"], account["tier"]) == (EMAIL, "free")
    assert account["quota"]["remainingCount"] == 3


async def test_issued_token_authenticates_requests(code, verify_code, anonymous_client):
    token = (await verify_code(code)).json()["token"]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


async def test_email_is_trimmed_and_case_insensitive(client, request_code, verify_code, mailer):
    await request_code(f" {client.email.upper()}\n")

    response = await verify_code(mailer.codes_by_email[client.email], email=client.email.title())

    assert response.json()["account"]["id"] == str(client.user_id)


async def test_incorrect_code_is_refused(code, verify_code):
    assert get_error(await verify_code(build_incorrect_code(code))) == (400, "code_incorrect")


async def test_code_of_another_address_is_refused(code, verify_code):
    assert get_error(await verify_code(code, email="other@example.com")) == (400, "code_expired")


async def test_code_is_accepted_once_under_concurrent_use(code, verify_code):
    responses = await asyncio.gather(*(verify_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("incorrect_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(code, verify_code, incorrect_count, expected_status):
    for _ in range(incorrect_count):
        await verify_code(build_incorrect_code(code))

    assert (await verify_code(code)).status_code == expected_status


async def test_code_expires_within_ten_minutes(code, resources):
    [key] = await resources.redis.keys(resources.build_redis_key("code", "*"))

    assert 0 < await resources.redis.ttl(key) <= 600


async def test_redis_holds_neither_code_nor_address(code, resources):
    [key] = await resources.redis.keys(resources.build_redis_key("code", "*"))

    assert EMAIL.encode() not in key
    assert code.encode() not in await resources.redis.hvals(key)


async def test_code_request_does_not_reveal_whether_account_exists(client, request_code):
    responses = [await request_code(client.email), await request_code("unknown@example.com")]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


async def test_code_requests_are_limited_per_address(request_code):
    responses = [await request_code() for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
    assert int(responses[-1].headers["Retry-After"]) > 0


async def test_code_requests_are_limited_per_address_per_day(request_code, resources):
    status_codes = []
    for _ in range(16):
        status_codes.append((await request_code()).status_code)
        hourly_keys = await resources.redis.keys(resources.build_redis_key("rate", "hourly-*"))
        await resources.redis.delete(*hourly_keys)

    assert status_codes == [204] * 15 + [429]


async def test_code_requests_are_limited_per_client(request_code, replace_settings):
    replace_settings(hourly_codes_per_client=2)

    responses = [await request_code(f"student{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


@pytest.mark.parametrize(
    ("year_difference", "has_had_birthday", "expected_status"),
    [(12, True, 403), (13, False, 403), (13, None, 403), (13, True, 200), (14, None, 200)],
)
async def test_minimum_age_is_thirteen(
    code, verify_code, year_difference, has_had_birthday, expected_status
):
    response = await verify_code(
        code, birthYear=CURRENT_YEAR - year_difference, hasHadBirthday=has_had_birthday
    )

    assert response.status_code == expected_status


async def test_underage_sign_in_stores_no_user(code, verify_code, resources):
    await verify_code(code, birthYear=CURRENT_YEAR - 10)

    assert await fetch_values(resources, select(User.id)) == []


@pytest.mark.parametrize("timezone", ["Europe/Atlantis", "../UTC", ""])
async def test_unknown_timezone_is_refused(code, verify_code, timezone):
    assert get_error(await verify_code(code, timezone=timezone)) == (422, "invalid_request")


async def test_legacy_timezone_name_is_accepted(code, verify_code):
    assert (await verify_code(code, timezone="Asia/Calcutta")).status_code == 200


@pytest.mark.parametrize("email", ["student", "a@example.com\r\nBcc: b@example.com", "a\0@b.com"])
async def test_malformed_email_is_refused(request_code, email):
    assert get_error(await request_code(email)) == (422, "invalid_request")
