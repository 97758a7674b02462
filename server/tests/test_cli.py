import json

import pytest
from click.testing import CliRunner

from earmark.cli import COMMAND_PATHS, main
from earmark.settings import ApiSettings

EMPTY_ENVIRONMENT = {name.upper(): None for name in ApiSettings.model_fields}


def run_command(*arguments, **environment):
    return CliRunner(env=EMPTY_ENVIRONMENT | environment).invoke(main, arguments)


@pytest.mark.parametrize("command_name", COMMAND_PATHS)
def test_each_command_has_help(command_name):
    assert f"Usage: earmark {command_name}" in run_command(command_name, "--help").stdout


def test_export_openapi_needs_no_settings(tmp_path):
    path = tmp_path / "openapi.json"

    run_command("export-openapi", str(path))

    assert json.loads(path.read_text())["paths"]["/songs"]["post"]["operationId"] == "createSong"


def test_api_refuses_to_start_without_secret_key():
    result = run_command("run-api")

    assert result.exit_code == 1
    assert "SECRET_KEY: Field required" in result.stderr


def test_short_secret_key_is_refused_without_being_printed():
    result = run_command("run-api", SECRET_KEY="changeme")

    assert "SECRET_KEY: " in result.stderr
    assert "changeme" not in result.output
