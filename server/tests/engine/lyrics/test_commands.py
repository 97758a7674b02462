import json

import pytest
from click.testing import CliRunner

from earmark.engine.lyrics.commands import write_lyrics

NOTES = "Sound cannot travel through a vacuum.\r\nLight travels at 300,000 km/s.\r\n"


@pytest.fixture
def notes_path(tmp_path):
    path = tmp_path / "notes.txt"
    path.write_bytes(NOTES.encode())
    return path


def run_command(*paths):
    arguments = ["--genre", "pop", "--length", "short", *map(str, paths)]
    output = CliRunner().invoke(write_lyrics, arguments, catch_exceptions=False).output
    return [json.loads(line) for line in output.splitlines()]


def test_result_has_the_documented_fields(notes_path):
    [result] = run_command(notes_path)

    assert set(result) == {"file_path", "lines", "fact_count", "covered_fact_count"}
    assert set(result["lines"][0]) == {"text", "spoken_text", "section", "source_spans"}


def test_source_spans_count_windows_line_endings(notes_path):
    [result] = run_command(notes_path)

    [(start, end)] = next(line for line in result["lines"] if "km/s" in line["text"])[
        "source_spans"
    ]

    assert NOTES[start:end].startswith("Light travels at 300,000 km/s")


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"https://example.com/revision/physics/waves", "only_links_or_images"),
        (b"caf\xe9", "the file is not UTF-8: invalid byte at offset 3"),
    ],
)
def test_unusable_file_gives_an_error_that_names_the_cause(tmp_path, content, expected_error):
    path = tmp_path / "unusable.txt"
    path.write_bytes(content)

    assert run_command(path) == [{"file_path": str(path), "error": expected_error}]


def test_missing_file_does_not_stop_later_files(tmp_path, notes_path):
    results = run_command(tmp_path / "missing.txt", notes_path)

    assert ["error" in result for result in results] == [True, False]
