"""Describes exceptions without their messages, which can quote notes, tokens or addresses."""

import traceback
from typing import TypedDict


class ExceptionSummary(TypedDict):
    type: str
    detail: str | None
    frames: list[str]


class SubprocessTracebackError(Exception):
    """The `__cause__` of an exception from a subprocess, whose traceback pickling drops."""

    def __init__(self, summaries: list[ExceptionSummary]) -> None:
        super().__init__(summaries)
        self.summaries = summaries


def get_safe_detail(error: BaseException) -> str | None:
    if isinstance(error, OSError):
        return error.strerror
    return getattr(error, "sqlstate", None)


def summarize_exception(error: BaseException) -> list[ExceptionSummary]:
    """List the type and stack of `error` and of each exception that caused it."""
    if isinstance(error, SubprocessTracebackError):
        return error.summaries
    frames = traceback.extract_tb(error.__traceback__)
    summary = ExceptionSummary(
        type=type(error).__name__,
        detail=get_safe_detail(error),
        frames=[f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    )
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    return [summary, *(item for cause in causes if cause for item in summarize_exception(cause))]
