"""The `earmark` command line."""

import atexit
import gc
from pkgutil import resolve_name
from typing import cast

import click

COMMAND_PATHS = {
    "run-api": "earmark.main:run_api",
    "run-worker": "earmark.worker:run_worker",
    "moderation": "earmark.moderation.commands:moderation_commands",
    "export-openapi": "earmark.openapi:export_openapi",
    "generate-song": "earmark.engine.commands:generate_song",
    "write-lyrics": "earmark.engine.lyrics.commands:write_lyrics",
    "normalize-text": "earmark.engine.speech.commands:normalize_text",
    "screen-text": "earmark.engine.screening.commands:screen_text",
}
ENGINE_PATH_PREFIX = "earmark.engine."
GC_ALLOCATION_THRESHOLD = 100_000


class LazyGroup(click.Group):
    """Imports a command when it runs, so an engine command does not load the web stack."""

    def list_commands(self, ctx: click.Context) -> list[str]:
        return list(COMMAND_PATHS)

    def get_command(self, ctx: click.Context, cmd_name: str) -> click.Command | None:
        path = COMMAND_PATHS.get(cmd_name)
        if path is None:
            return None
        if path.startswith(ENGINE_PATH_PREFIX):
            _reduce_garbage_collection()
        return cast(click.Command, resolve_name(path))


def _reduce_garbage_collection() -> None:
    """By default, Python rescans the engine's dictionaries as they load and again at exit."""
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    atexit.register(gc.freeze)


main = LazyGroup(name="earmark", help="Run, operate and measure the Earmark server.")
