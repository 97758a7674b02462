"""Valid and invalid requests generated from the OpenAPI document, with a fixed seed."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from earmark.openapi import build_openapi_document
from earmark.users.tiers import Tier
from tests.support.clients import get_json
from tests.support.songs import create_song, share_song, wait_for_final_status

CONFIG = schemathesis.Config.from_dict({"seed": 1, "generation": {"database": "none"}})
SCHEMA = schemathesis.openapi.from_dict(build_openapi_document(), config=CONFIG)


@pytest.fixture
async def client(cluster):
    async with await cluster.create_client(Tier.PRO) as client:
        yield client


@pytest.fixture
async def existing_ids(client):
    song = await create_song(client)
    await wait_for_final_status(client, song)
    return {
        "song_id": song["id"],
        "playlist_id": (await get_json(client, "/playlists"))[0]["id"],
        "card_id": (await get_json(client, "/quiz/cards"))[0]["id"],
        "token": await share_song(client, song),
    }


@SCHEMA.parametrize()
@settings(derandomize=True, max_examples=15, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gives_no_server_error(case, cluster, client, existing_ids):
    # Generated ids only ever reach the 404, so each case is also sent with existing ones.
    generated_ids = dict(case.path_parameters)
    substituted_ids = {name: existing_ids.get(name, value) for name, value in generated_ids.items()}

    for path_parameters in [generated_ids, substituted_ids] if generated_ids else [{}]:
        case.path_parameters = path_parameters
        case.call_and_validate(
            base_url=cluster.url,
            headers={"Authorization": f"Bearer {client.token}"},
            checks=[not_a_server_error, response_schema_conformance],
        )
