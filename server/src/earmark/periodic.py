"""Repeats maintenance tasks. As arq cron jobs they would wait in the queue behind songs."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager

import structlog

from earmark.resources import Resources

PeriodicTask = Callable[[Resources], Awaitable[None]]

logger = structlog.get_logger()


async def repeat_task(resources: Resources, task: PeriodicTask, interval_seconds: float) -> None:
    while True:
        try:
            await task(resources)
        except Exception:
            logger.exception("periodic_task_failed")
        await asyncio.sleep(interval_seconds)


@asynccontextmanager
async def run_periodic_tasks(
    resources: Resources, interval_seconds_by_task: Mapping[PeriodicTask, float]
) -> AsyncIterator[None]:
    """Run each task at once, which catches up after downtime, and then at its interval."""
    running_tasks = [
        asyncio.create_task(repeat_task(resources, task, interval_seconds))
        for task, interval_seconds in interval_seconds_by_task.items()
    ]
    try:
        yield
    finally:
        for running_task in running_tasks:
            running_task.cancel()
        await asyncio.wait(running_tasks)
