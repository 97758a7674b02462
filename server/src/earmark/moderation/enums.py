from enum import StrEnum


class ReportReason(StrEnum):
    HARMFUL = "harmful"
    INACCURATE_FACTS = "inaccurate_facts"
    OFFENSIVE_LYRICS = "offensive_lyrics"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    REVIEWING = "reviewing"
    UPHELD = "upheld"
    DISMISSED = "dismissed"


class HelpCategory(StrEnum):
    QUESTION = "question"
    BUG = "bug"
    SONG_REVIEW = "song_review"
