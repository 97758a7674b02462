import io
import zipfile
from itertools import product

import numpy as np
import pytest
import soundfile

from earmark.media.stems import build_download_name
from earmark.media.wav import BLOCK_FRAME_COUNT, compute_wav_size, stream_wav
from earmark.users.tiers import Tier
from tests.support.clients import get_error, post_json
from tests.support.environment import set_tier


@pytest.fixture
async def stems(client, song, resources):
    """The stems of a song that was made before the upgrade."""
    await set_tier(resources, Tier.PRO)
    return await post_json(client, f"/songs/{song['id']}/stems")


async def download_files(client, files):
    return {file["fileName"]: (await client.get(file["url"])).content for file in files}


def decode_samples(content):
    return soundfile.read(io.BytesIO(content), dtype="int32")[0]


async def test_pro_gets_four_stems_in_two_formats(stems):
    assert [(file["kind"], file["format"]) for file in stems["files"]] == list(
        product(["vocals", "drums", "bass", "music"], ["flac", "wav"])
    )


@pytest.mark.parametrize(
    ("tier", "remaining_days"), [(Tier.FREE, 1), (Tier.PLUS, 1), (Tier.PRO, 0)]
)
async def test_stems_need_an_active_pro_tier(client, song, resources, tier, remaining_days):
    await set_tier(resources, tier, remaining_days)

    assert get_error(await client.post(f"/songs/{song['id']}/stems")) == (403, "upgrade_required")


async def test_stated_sizes_are_exact(client, stems):
    files = [*stems["files"], stems["archive"]]

    contents = await download_files(client, files)

    assert [len(content) for content in contents.values()] == [file["sizeBytes"] for file in files]


async def test_served_wav_and_flac_decode_to_identical_samples(client, stems):
    contents = await download_files(client, stems["files"])

    np.testing.assert_array_equal(
        decode_samples(contents["Cells - bass.wav"]), decode_samples(contents["Cells - bass.flac"])
    )


async def test_archive_holds_the_eight_files(client, stems):
    response = await client.get(stems["archive"]["url"])

    with zipfile.ZipFile(io.BytesIO(response.content)) as archive:
        contents = {name: archive.read(name) for name in archive.namelist()}

    assert contents == await download_files(client, stems["files"])


async def test_head_reports_archive_size(client, stems):
    response = await client.head(stems["archive"]["url"])

    assert int(response.headers["Content-Length"]) == stems["archive"]["sizeBytes"]


async def test_title_is_percent_encoded_in_content_disposition(client, song, stems):
    await client.patch(f"/songs/{song['id']}", json={"title": "CO₂; x=1"})

    response = await client.head(stems["archive"]["url"])

    assert response.headers["Content-Disposition"] == (
        "attachment; filename*=utf-8''CO%E2%82%82%3B%20x%3D1%20-%20stems.zip"
    )


@pytest.mark.parametrize("subtype", ["PCM_16", "PCM_24"])
def test_wav_stream_keeps_every_sample_across_blocks(tmp_path, subtype):
    flac_path = tmp_path / "stem.flac"
    noise = np.random.default_rng(0).uniform(-1, 1, (2 * BLOCK_FRAME_COUNT + 1, 2))
    soundfile.write(flac_path, noise, 44_100, subtype)

    chunks = list(stream_wav(flac_path))

    assert (len(chunks), sum(map(len, chunks))) == (3, compute_wav_size(flac_path))
    np.testing.assert_array_equal(
        decode_samples(b"".join(chunks)), decode_samples(flac_path.read_bytes())
    )


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ('../Acids: "pH < 7"?', "Acids pH 7 - bass.wav"),
        ("Brontë’s novels", "Brontë’s novels - bass.wav"),
        ("???", "Song - bass.wav"),
        ("x" + "🧬" * 79, "x" + "🧬" * 49 + " - bass.wav"),
    ],
)
def test_download_name_is_valid_on_every_file_system(title, expected):
    assert build_download_name(title, "bass.wav") == expected
