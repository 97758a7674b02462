import asyncio
import json
from uuid import uuid4

import pytest
from click.testing import CliRunner

from earmark.cli import main
from tests.support.clients import post_json
from tests.support.environment import build_environment
from tests.support.songs import NOTES, get_status, share_song


@pytest.fixture
def run_command(settings):
    def invoke_in_thread(*arguments):
        runner = CliRunner(env=build_environment(settings), catch_exceptions=False)
        return asyncio.to_thread(runner.invoke, main, ["moderation", *arguments])

    return invoke_in_thread


@pytest.fixture
async def report(client, sign_in, song):
    path = f"/shares/{await share_song(client, song)}/reports"
    return await post_json(await sign_in(), path, {"reason": "harmful", "comment": "Verse \x1b[2J"})


def parse_rows(result):
    return [json.loads(line) for line in result.stdout.splitlines()]


async def test_new_report_is_listed_as_open(run_command, song, report):
    [row] = parse_rows(await run_command("list-reports"))

    assert (row["id"], row["song_id"]) == (report["id"], song["id"])
    assert (row["reason"], row["state"], row["title"]) == ("harmful", "open", "Cells")


async def test_terminal_escape_in_comment_is_printed_as_text(run_command, report):
    assert r"Verse \u001b[2J" in (await run_command("list-reports")).stdout


async def test_dismissed_report_is_listed_only_on_request(run_command, report):
    await run_command("set-report-state", report["id"], "dismissed")

    assert parse_rows(await run_command("list-reports")) == []
    assert len(parse_rows(await run_command("list-reports", "--state", "dismissed"))) == 1


async def test_report_outlives_its_song(run_command, client, song, report):
    await client.delete(f"/songs/{song['id']}")

    [row] = parse_rows(await run_command("list-reports"))

    assert (row["song_id"], row["original_song_id"]) == (None, song["id"])


async def test_help_request_is_listed_with_reply_address(run_command, client, song):
    body = {"category": "song_review", "songId": song["id"], "message": "Please check"}
    await post_json(client, "/help-requests", body)

    [row] = parse_rows(await run_command("list-help-requests"))

    assert (row["email"], row["song_id"], row["message"]) == (
        client.email,
        song["id"],
        "Please check",
    )


async def test_show_song_prints_lyrics_without_notes(run_command, song):
    [row] = parse_rows(await run_command("show-song", song["id"]))

    assert row["lyrics"] == [line["text"] for line in song["lines"]]
    assert "notes" not in row


async def test_show_song_prints_notes_on_request(run_command, song):
    [row] = parse_rows(await run_command("show-song", song["id"], "--notes"))

    assert row["notes"] == NOTES


async def test_hide_song_changes_status(run_command, client, song):
    await run_command("hide-song", song["id"])

    assert await get_status(client, song) == "hidden"


@pytest.mark.parametrize("command", ["hide-song {}", "show-song {}", "set-report-state {} upheld"])
async def test_unknown_id_is_named_in_the_error(run_command, command):
    unknown_id = str(uuid4())

    result = await run_command(*command.format(unknown_id).split())

    assert result.exit_code == 1
    assert unknown_id in result.stderr
