import asyncio

from earmark.engine.interfaces import Screener
from earmark.engine.screening.types import HarmCategory
from earmark.subprocesses import run_in_subprocess

SCREENING_TIMEOUT_SECONDS = 30


async def find_harm(screener: Screener, *texts: str) -> HarmCategory | None:
    """Return the category of the first flagged text. An error propagates: nothing passes unseen."""
    async with asyncio.timeout(SCREENING_TIMEOUT_SECONDS):
        for text in texts:
            result = await run_in_subprocess(screener.screen_text, text)
            if result.is_blocked:
                return result.category
    return None
