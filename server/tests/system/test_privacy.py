import json

from tests.support.clients import get_json
from tests.support.songs import (
    NOTES,
    create_song,
    get_audio_url,
    post_song,
    share_song,
    wait_for_final_status,
)

MARKER = "zq7privatemarker"
MARKED_NOTES = f"{MARKER} is sung\n{NOTES}"


async def submit_marked_notes(client):
    """Take marked notes through every outcome, and return the bodies of the refusals."""
    suffixes_by_status = {"ready": "", "failed": "[fail]", "blocked": "[block]"}
    for expected_status, suffix in suffixes_by_status.items():
        song = await create_song(client, notes=MARKED_NOTES + suffix)
        assert await wait_for_final_status(client, song) == expected_status
    await get_json(client, "/songs", query=MARKER)

    refused_notes = [MARKER, MARKER * 5, MARKER * 500, f"{MARKED_NOTES}\0.", [MARKED_NOTES]]
    responses = [await post_song(client, notes=notes) for notes in refused_notes]
    responses.append(await client.post("/songs", json={"notes": MARKED_NOTES}))
    assert {response.status_code for response in responses} == {422}
    return "".join(response.text for response in responses)


def read_logs(cluster):
    return cluster.api.read_log() + cluster.workers[0].read_log()


async def test_notes_appear_in_no_log(cluster, client):
    await submit_marked_notes(client)

    assert "generation_failed" in read_logs(cluster)
    assert MARKER not in read_logs(cluster)


async def test_notes_appear_in_no_error_response(client):
    assert MARKER not in await submit_marked_notes(client)


async def test_notes_appear_in_no_redis_command(cluster, client):
    commands = []
    async with cluster.resources.redis.monitor() as monitor:
        await submit_marked_notes(client)
        await cluster.resources.redis.echo("end")
        while "ECHO end" not in commands:
            commands.append((await monitor.next_command())["command"])

    assert "generate_song" in "".join(commands)
    assert MARKER not in "".join(commands)


async def test_credentials_and_addresses_appear_in_no_log(cluster, client):
    song = await create_song(client)
    await wait_for_final_status(client, song)
    share_token, audio_url = await share_song(client, song), await get_audio_url(client, song)
    await client.post("/auth/request-code", json={"email": client.email})
    for url in (audio_url, f"/shares/{share_token}", f"/s/{share_token}", f"/x/{share_token}"):
        await client.get(url)

    secrets = [client.token, client.email, share_token, audio_url.split("/")[-2]]

    assert [secret for secret in secrets if secret in read_logs(cluster)] == []


async def test_request_is_logged_as_json_with_its_route_template(cluster, client):
    request_id = (await client.get("/shares/abc")).headers["X-Request-ID"]

    [event] = [json.loads(line) for line in read_logs(cluster).splitlines() if request_id in line]

    assert (event["method"], event["route"], event["status"]) == ("GET", "/shares/{token}", 404)
