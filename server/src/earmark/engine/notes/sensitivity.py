"""Which notes need a restrained song, and which facts must be sung at most once."""

import regex

from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.statements.context import REPORTING_WORDS
from earmark.engine.notes.statements.statement import Statement

MIN_DEATH_MENTION_COUNT = 2
ATROCITY_WORDS = WordList("atrocity_words")
DEATH_WORDS = WordList("death_words")
IMPERSONAL_DEATH_WORDS = WordList("impersonal_death_words")
VIOLENT_WORDS = WordList("violent_words")
PROTECTED_GROUPS = WordList("protected_groups")
HOSTILE_WORDS = WordList("hostile_words")

CASUALTY_COUNT_PATTERN = regex.compile(
    r"(?i)\d,\d{3}|million|thousand|hundreds|\d (?:people|dead|de?ied|deaths)"
)
# "Many Christians believe" names the holder of a belief, not the target of a claim.
HOLDER_PATTERN = regex.compile(
    r"(?i)\b(?:christians|catholics|protestants|muslims|jews|hindus|sikhs)"
    r" (?:\w+ )?(?:believe|say|think|teach|argue)"
)


def is_sensitive_text(notes: str) -> bool:
    if ATROCITY_WORDS.occurs_in(" ".join(notes.split())):
        return True
    mention_count = sum(
        DEATH_WORDS.count_occurrences(sentence)
        * (2 if CASUALTY_COUNT_PATTERN.search(sentence) else 1)
        for sentence in regex.split(r"[\r\n]|\.\s", notes)
        if not IMPERSONAL_DEATH_WORDS.occurs_in(sentence)
    )
    return mention_count >= MIN_DEATH_MENTION_COUNT


def is_repeatable_statement(statement: Statement, *, is_sensitive: bool) -> bool:
    """A chorus or an echo repeats words without the attribution or denial around them."""
    text = statement.text
    if statement.is_denial or VIOLENT_WORDS.occurs_in(text):
        return False
    is_reported = statement.context.is_reported or "“" in text or REPORTING_WORDS.occurs_in(text)
    is_hostile = HOSTILE_WORDS.occurs_in(text)
    if PROTECTED_GROUPS.occurs_in(HOLDER_PATTERN.sub("", text)):
        return not (is_reported or is_hostile)
    return not (is_sensitive and is_reported and is_hostile)
