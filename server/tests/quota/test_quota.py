from datetime import datetime, timedelta

import pytest

from earmark.quota.service import charge_generation, get_quota, refund_generation
from earmark.users.models import User
from earmark.users.tiers import Tier
from tests.support.clients import get_json
from tests.support.songs import create_song, get_remaining_count

parse_time = datetime.fromisoformat


@pytest.fixture
async def session(resources):
    async with resources.create_session() as session:
        yield session


@pytest.fixture
async def user(session, client):
    return await session.get(User, client.user_id)


async def spend_quota(session, user, now):
    """Return the number of generations that were available."""
    remaining_count = (await get_quota(session, user, now)).remaining_count
    for _ in range(remaining_count):
        await charge_generation(session, user, now)
    return remaining_count


@pytest.mark.parametrize(("tier", "expected"), [(Tier.FREE, 3), (Tier.PLUS, 15), (Tier.PRO, 30)])
async def test_daily_count_follows_tier(sign_in, tier, expected):
    assert await get_remaining_count(await sign_in(tier)) == expected


async def test_quota_resets_at_local_midnight(session, user):
    user.timezone = "America/New_York"
    await spend_quota(session, user, parse_time("2027-01-10T12:00-05:00"))

    assert await spend_quota(session, user, parse_time("2027-01-10T23:59:59-05:00")) == 0
    assert await spend_quota(session, user, parse_time("2027-01-11T00:00-05:00")) == 3


@pytest.mark.parametrize(
    ("timezone", "day_start", "expected_hours"),
    [
        ("Europe/London", "2027-03-28T00:00Z", 23),
        ("Europe/London", "2027-10-31T00:00+01:00", 25),
        ("Africa/Cairo", "2025-04-25T01:00+03:00", 23),  # The clocks skip midnight itself.
    ],
)
async def test_day_length_follows_daylight_saving(
    session, user, timezone, day_start, expected_hours
):
    user.timezone = timezone
    start_time = parse_time(day_start)
    await spend_quota(session, user, start_time - timedelta(hours=1))

    quota = await get_quota(session, user, start_time)

    assert quota.remaining_count == 3
    assert quota.resets_at - start_time == timedelta(hours=expected_hours)


async def test_refund_after_midnight_goes_to_the_charged_day(session, user):
    charged_date = await charge_generation(session, user, parse_time("2027-01-10T23:59Z"))
    await charge_generation(session, user, parse_time("2027-01-11T00:01Z"))

    await refund_generation(session, user.id, charged_date)

    assert await spend_quota(session, user, parse_time("2027-01-11T00:02Z")) == 2


async def test_changing_timezone_keeps_count_and_reset_time(client):
    await create_song(client)
    expected_quota = (await get_json(client, "/me"))["quota"]

    response = await client.patch("/me", json={"timezone": "Pacific/Kiritimati"})

    assert response.json()["quota"] == expected_quota


async def test_hourly_timezone_changes_grant_no_extra_generations(session, user):
    generation_count = 0
    await spend_quota(session, user, parse_time("2027-01-10T12:00Z"))

    for hour in range(23):
        # The zone in which it is 23:00, so the next local midnight is an hour away.
        user.timezone = f"Etc/GMT{(hour + 13) % 24 - 12:+}"
        generation_count += await spend_quota(
            session, user, parse_time(f"2027-01-11T{hour:02}:00Z")
        )

    assert generation_count == 3


async def test_deleting_unfinished_song_refunds_nothing(client):
    song = await create_song(client)

    await client.delete(f"/songs/{song['id']}")

    assert await get_remaining_count(client) == 2
