import pytest

from earmark.resources import open_resources
from tests.support.clients import get_json
from tests.support.processes import find_free_port


async def test_healthy_server_reports_worker_slots(anonymous_client):
    assert await get_json(anonymous_client, "/health") == {"status": "ok", "workerSlotCount": 1}


@pytest.mark.parametrize("name", ["PostgreSQL", "Redis", "The media directory"])
async def test_failed_check_is_named(app, anonymous_client, settings, tmp_path, name):
    overrides_by_name = {
        "PostgreSQL": {"database_url": f"postgresql://127.0.0.1:{find_free_port()}/missing"},
        "Redis": {"redis_url": f"redis://127.0.0.1:{find_free_port()}"},
        "The media directory": {"media_directory": tmp_path / "missing"},
    }

    async with open_resources(settings.model_copy(update=overrides_by_name[name])) as resources:
        app.state.resources = resources
        response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()["message"]) == (503, f"{name} is unavailable")
