"""Checks every operation of the OpenAPI document, so a new route is covered without a new test."""

from collections import defaultdict
from uuid import uuid4

import pytest

from earmark.openapi import build_openapi_document
from earmark.users.tiers import Tier
from tests.support.clients import get_error, get_json
from tests.support.quiz import append_reviews, build_review
from tests.support.songs import generate_test_song

PUBLIC_OPERATION_IDS = {
    "getHealth",
    "getCatalog",
    "requestCode",
    "verifyCode",
    "downloadMedia",  # Authorised by its signature.
    "receiveStoreNotification",  # Authorised by the store's signature.
}
# Valid for every operation that takes an id, because each ignores the fields of the others.
REQUEST_BODY = {"title": "Title", "name": "Name", "toIndex": 0, "reason": "other"}

PRIVATE_OPERATIONS = [
    (method.upper(), path)
    for path, operations in build_openapi_document()["paths"].items()
    for method, operation in operations.items()
    if operation["operationId"] not in PUBLIC_OPERATION_IDS
]
OPERATIONS_WITH_IDS = [
    (method, path) for method, path in PRIVATE_OPERATIONS if "{" in path.replace("{token}", "")
]
LIST_PATHS = [path for method, path in PRIVATE_OPERATIONS if method == "GET" and "{" not in path]


@pytest.fixture
async def owner(sign_in):
    return await sign_in(Tier.PRO)


@pytest.fixture
async def owned_ids(owner, resources):
    song = await generate_test_song(owner, resources)
    [playlist] = await get_json(owner, "/playlists")
    card, *_ = await get_json(owner, "/quiz/cards")
    await append_reviews(owner, [build_review(card)])
    return {"song_id": song["id"], "playlist_id": playlist["id"], "card_id": card["id"]}


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
async def test_anonymous_caller_is_refused(anonymous_client, method, path):
    url = path.format_map(defaultdict(uuid4))

    response = await anonymous_client.request(method, url, json=REQUEST_BODY)

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path"), OPERATIONS_WITH_IDS)
async def test_id_works_only_for_its_owner(sign_in, owner, owned_ids, method, path):
    other_client = await sign_in(Tier.PRO)
    url = path.format(**owned_ids)

    other_response = await other_client.request(method, url, json=REQUEST_BODY)
    owner_response = await owner.request(method, url, json=REQUEST_BODY)

    assert get_error(other_response) == (404, "not_found")
    assert owner_response.is_success or get_error(owner_response) == (409, "song_not_failed")


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_list_holds_nothing_of_another_user(sign_in, owner, owned_ids, path):
    body = (await (await sign_in()).get(path)).raise_for_status().text

    assert [value for value in [owner.email, *owned_ids.values()] if value in body] == []
