import pytest
from sqlalchemy import func, select

from earmark.database import Base
from earmark.media.deletion import complete_pending_deletions
from earmark.users.tiers import Tier
from tests.support.clients import get_error, get_json, post_json
from tests.support.environment import (
    fetch_values,
    list_media_files,
    override_settings,
    set_tier,
)
from tests.support.quiz import append_reviews, build_review
from tests.support.songs import generate_test_song, get_audio_url, share_song


async def list_populated_tables(resources):
    return [
        name
        for name, table in Base.metadata.tables.items()
        if await fetch_values(resources, select(func.count()).select_from(table)) != [0]
    ]


async def test_display_name_change_keeps_timezone(client):
    await client.patch("/me", json={"displayName": " Year 11 "})

    account = await get_json(client, "/me")

    assert (account["displayName"], account["timezone"]) == ("Year 11", "Europe/London")


async def test_expired_tier_is_free(client, resources):
    await set_tier(resources, Tier.PRO, remaining_days=0)

    account = await get_json(client, "/me")

    assert (account["tier"], account["tierExpiresAt"]) == ("free", None)


async def test_long_song_stays_playable_after_tier_expires(sign_in, resources):
    client = await sign_in(Tier.PLUS)
    song = await generate_test_song(client, resources, lengthOption="long")
    await set_tier(resources, Tier.PLUS, remaining_days=0)

    assert (await client.get(await get_audio_url(client, song))).status_code == 200


@pytest.mark.parametrize("tier", Tier)
async def test_account_limits_match_catalog(sign_in, tier):
    client = await sign_in(tier)

    limits = (await get_json(client, "/me"))["limits"]

    assert {"tier": tier, "limits": limits} in (await get_json(client, "/catalog"))["tiers"]


async def test_account_deletion_removes_every_row(client, song, resources):
    await share_song(client, song)
    await post_json(client, f"/songs/{song['id']}/reports", {"reason": "other"})
    await post_json(client, "/help-requests", {"category": "bug", "message": "No sound"})
    await append_reviews(client, [build_review((await get_json(client, "/quiz/cards"))[0])])

    await client.delete("/me")
    await complete_pending_deletions(override_settings(resources, heartbeat_timeout_seconds=0))

    assert await list_populated_tables(resources) == []


async def test_account_deletion_removes_every_file(client, song, resources):
    await client.delete("/me")

    assert list_media_files(resources) == []


async def test_account_deletion_invalidates_token(client):
    await client.delete("/me")

    assert get_error(await client.get("/me")) == (401, "unauthorized")
