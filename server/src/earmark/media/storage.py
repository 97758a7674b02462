import asyncio
import shutil
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

import aiofiles.os

from earmark.engine.output import MIX_FILE_NAME, StemKind

LAYOUT_VERSION = "v1"
COMPOSED_FILE_NAMES = (MIX_FILE_NAME, *(kind.file_name for kind in StemKind))


@dataclass(frozen=True)
class MediaStorage:
    """One directory per song: `<root>/v1/<first two digits of the id>/<id>/`."""

    root_directory: Path

    def get_song_directory(self, song_id: UUID) -> Path:
        return self.root_directory / LAYOUT_VERSION / song_id.hex[:2] / str(song_id)

    async def create_root_directory(self) -> None:
        await aiofiles.os.makedirs(self.root_directory, exist_ok=True)

    async def create_song_directory(self, song_id: UUID) -> Path:
        directory = self.get_song_directory(song_id)
        await aiofiles.os.makedirs(directory, exist_ok=True)
        return directory

    async def copy_song_files(self, source_id: UUID, copy_id: UUID) -> None:
        source_directory = self.get_song_directory(source_id)
        directory = await self.create_song_directory(copy_id)
        for file_name in COMPOSED_FILE_NAMES:
            await asyncio.to_thread(
                shutil.copyfile, source_directory / file_name, directory / file_name
            )

    async def delete_song_directory(self, song_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self.get_song_directory(song_id))
