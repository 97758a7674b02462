import errno
import shutil
from unittest.mock import patch

from earmark.media.deletion import complete_pending_deletions
from tests.support.environment import list_media_files, override_settings
from tests.support.songs import list_song_ids, save_copy, share_song


async def run_sweep(resources):
    await complete_pending_deletions(override_settings(resources, heartbeat_timeout_seconds=0))


async def test_sweep_retries_until_files_of_deleted_song_are_gone(client, song, resources):
    with patch.object(shutil, "rmtree", side_effect=PermissionError):
        (await client.delete(f"/songs/{song['id']}")).raise_for_status()
        await run_sweep(resources)

    await run_sweep(resources)

    assert list_media_files(resources) == []


async def test_sweep_keeps_files_of_ready_songs_and_copies(client, sign_in, song, resources):
    await save_copy(await sign_in(), await share_song(client, song))

    await run_sweep(resources)

    assert len(list_media_files(resources)) == 10


async def test_interrupted_copy_leaves_no_song_or_file(client, sign_in, song, resources):
    def write_partial_file(source_path, destination_path):
        destination_path.touch()
        raise OSError(errno.ENOSPC, "No space left on device")

    recipient, token = await sign_in(), await share_song(client, song)
    expected_files = list_media_files(resources)

    with patch.object(shutil, "copyfile", write_partial_file):
        await recipient.post(f"/shares/{token}/copy")
    await run_sweep(resources)

    assert (await list_song_ids(recipient), list_media_files(resources)) == ([], expected_files)
