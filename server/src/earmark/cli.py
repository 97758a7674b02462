"""The `earmark` command line."""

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


class LazyGroup(click.Group):
    """Imports a command when it runs, so an engine command does not load the web stack."""

    def list_commands(self, ctx: click.Context) -> list[str]:
        return list(COMMAND_PATHS)

    def get_command(self, ctx: click.Context, cmd_name: str) -> click.Command | None:
        path = COMMAND_PATHS.get(cmd_name)
        return cast(click.Command, resolve_name(path)) if path else None


main = LazyGroup(name="earmark", help="Run, operate and measure the Earmark server.")
