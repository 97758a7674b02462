import json

import pytest
from click.testing import CliRunner

from earmark.engine.screening.commands import screen_text


def test_prints_one_result_for_each_line():
    lines = '{"text": "Cells divide"}\n\n{"text": "I will kill you"}\r\n'

    result = CliRunner().invoke(screen_text, input=lines)

    records = [json.loads(line) for line in result.stdout.splitlines()]
    assert [(record["is_blocked"], record["category"]) for record in records] == [
        (False, None),
        (True, "violence"),
    ]


@pytest.mark.parametrize("line", ["not json", '{"text": 3}', "[]"])
def test_error_names_the_invalid_line(line):
    result = CliRunner().invoke(screen_text, input=f'{{"text": "Cells"}}\n{line}\n')

    assert result.exit_code == 1
    assert "line 2" in result.stderr
