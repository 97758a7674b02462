import pytest
from click.testing import CliRunner

from dev.prepare_database import prepare_database
from tests.support.environment import build_environment
from tests.support.processes import find_free_port


@pytest.mark.parametrize(
    ("variable_name", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_unreachable_server_is_reported_in_one_line(settings, variable_name, scheme):
    closed_url = f"{scheme}://127.0.0.1:{find_free_port()}/0"
    runner = CliRunner(env=build_environment(settings) | {variable_name: closed_url})

    [message] = runner.invoke(prepare_database).stderr.splitlines()

    assert f"is unavailable: start it, or set {variable_name}" in message
