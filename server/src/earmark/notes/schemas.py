from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from earmark.engine.options import Genre, LengthOption
from earmark.errors import ErrorCode
from earmark.schemas import MAX_TITLE_LENGTH, SINGLE_LINE, ApiModel, NotesText

NOTES_ERRORS = (
    ErrorCode.NOTES_TOO_SHORT,
    ErrorCode.NOTES_TOO_LONG,
    ErrorCode.NOTES_ONLY_LINKS_OR_IMAGES,
    ErrorCode.NOTES_NOT_ENGLISH,
    ErrorCode.NOTES_NO_FACTS,
)


class NotesPreviewRequest(ApiModel):
    """The title is sung as the hook, so it takes some of the song's time."""

    title: Annotated[str, Field(max_length=MAX_TITLE_LENGTH), SINGLE_LINE] = ""
    notes: NotesText
    genre: Genre
    length_option: LengthOption


class NotesPreview(ApiModel):
    fact_count: int
    covered_fact_count: int


class NotesState(StrEnum):
    AVAILABLE = "available"
    PURGED = "purged"
    SAVED_COPY = "saved_copy"


class SourceSpan(ApiModel):
    """Start (inclusive) and end (exclusive) offsets into the notes, in Unicode code points."""

    start: int
    end: int


class LineSource(ApiModel):
    line_index: int
    spans: list[SourceSpan]


class SongNotes(ApiModel):
    """Unless `state` is available, `lines` is empty and the other fields are null.

    `remainingNotes` holds the passages that the song left out, under their headings. It is null
    when there are none.
    """

    state: NotesState
    text: str | None
    purge_after: datetime | None
    lines: list[LineSource]
    remaining_notes: str | None
