from enum import StrEnum


class Subject(StrEnum):
    """Each value is the name that users see."""

    BIOLOGY = "Biology"
    CHEMISTRY = "Chemistry"
    PHYSICS = "Physics"
    MATHS = "Maths"
    HISTORY = "History"
    GEOGRAPHY = "Geography"
    ENGLISH_LITERATURE = "English Literature"
    RS = "RS"
    ENGLISH_LANGUAGE = "English Language"
    COMPUTER_SCIENCE = "Computer Science"
    PSYCHOLOGY = "Psychology"
    ECONOMICS = "Economics"
    BUSINESS = "Business"
    US_HISTORY = "US History"
    US_GOVERNMENT = "US Government"
    SAT_MATH = "SAT Math"
    SAT_READING_AND_WRITING = "SAT Reading and Writing"
    OTHER = "Other"


class Level(StrEnum):
    GCSE = "gcse"
    A_LEVEL = "a_level"
    US_HIGH_SCHOOL = "us_high_school"
    SAT = "sat"
    OTHER = "other"


class SongStatus(StrEnum):
    QUEUED = "queued"
    SCREENING_NOTES = "screening_notes"
    WRITING_LYRICS = "writing_lyrics"
    COMPOSING = "composing"
    SCREENING_LYRICS = "screening_lyrics"
    READY = "ready"
    BLOCKED = "blocked"
    FAILED = "failed"
    HIDDEN = "hidden"


# In the order that a job passes through them.
UNFINISHED_STATUSES = (
    SongStatus.QUEUED,
    SongStatus.SCREENING_NOTES,
    SongStatus.WRITING_LYRICS,
    SongStatus.COMPOSING,
    SongStatus.SCREENING_LYRICS,
)
