"""Builds the chorus from the hook and the main facts."""

import heapq
import math
from collections.abc import Iterator, Sequence
from itertools import pairwise, product

from earmark.engine.lyrics.hooks import Hook
from earmark.engine.lyrics.phrasings import Phrasing, list_chorus_phrasings
from earmark.engine.lyrics.rearrangements import split_definition
from earmark.engine.lyrics.rhyme import score_couplets
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.styles import LyricStyle
from earmark.engine.lyrics.syntax import collect_stems, has_mathematics, has_word_in, split_subject
from earmark.engine.lyrics.tokens import Phrase
from earmark.engine.lyrics.types import LyricLine, SectionKind
from earmark.engine.notes.types import FactKind

# A number is a fact of that many lines, and "repeat" is the part before the previous one.
Pattern = tuple[str | int, ...]
PATTERN_COSTS: dict[Pattern, float] = {
    ("hook", "subtopics", 1, "hook"): -3.0,
    ("hook", "subtopics", 2): -2.5,
    ("hook", 1, "hook", 1): -1.0,
    (1, "hook", 1, "hook"): -1.0,
    ("hook", 2, "hook"): 0.0,
    (2, "hook"): 2.0,
    (3, "hook"): 1.0,
    ("hook", 3): 1.3,
    ("hook", "subtopics", "hook", "subtopics"): 5.0,
    (1, "hook", "repeat", "hook"): 3.5,
    ("hook", 1, "hook", "repeat"): 3.5,
    (4, "hook"): 4.0,
    ("hook", 2): 4.5,
    ("hook", 1): 5.5,
    ("hook", 5): 9.0,
    ("hook", 6): 11.0,
    ("hook", "hook"): 16.0,
}
# The topic is named once and never chanted.
RESTRAINED_PATTERN_COSTS: dict[Pattern, float] = {
    ("hook", 3): 0.0,
    ("hook", 1, 2): 0.0,
    ("hook", 2, 1): 0.0,
    ("hook", 2): 2.5,
    ("hook", 1): 4.0,
    ("hook", 4): 6.0,
    (3, "hook"): 1.0,
    (2, "hook"): 3.0,
    (1, "hook"): 4.5,
    ("hook", 5): 10.0,
    ("hook", "hook"): 16.0,
}
SHORTLIST_LENGTH = 10
MAX_FACT_LINE_COUNT = 6
TYPICAL_FACT_LINE_COUNT = 4
FACT_VALUE = 1.0
PRIORITY_WEIGHT = 9.0
TOPIC_MENTION_BONUS = 4.0
WHOLE_TOPIC_BONUS = 2.0
TOPIC_SUBJECT_BONUS = 2.0
DEPENDENT_FACT_COST = 4.5
FRAGMENT_COST = 2.5
DOUBT_WEIGHT = 20.0
INTERRUPTION_COST = 1.5  # For each bracket, example or further sentence.
OTHER_SUBJECT_COST = (
    1.5  # Beside the hook, a fact about something else seems to be about the topic.
)
OPENING_FACT_BONUS = 2.5
ROOT_LENGTH = 7
DEFINING_BONUS = 2.0
STUTTER_COST = 3.0  # The hook, then a line that starts with the same words.


class ChorusSearch:
    def __init__(self, statements: Sequence[Statement], hook: Hook, style: LyricStyle) -> None:
        self._hook = hook
        self._style = style
        self._metre = style.metres[SectionKind.CHORUS]
        max_count = MAX_FACT_LINE_COUNT * self._metre.max_syllable_count
        eligible = [
            item for item in statements if _can_be_chorus(item) and item.syllable_count <= max_count
        ]
        self._values = {item.fact_index: _compute_value(item, hook.topic) for item in eligible}
        typical_count = TYPICAL_FACT_LINE_COUNT * self._metre.target_syllable_count
        shortlist = heapq.nlargest(
            SHORTLIST_LENGTH,
            eligible,
            key=lambda item: (item.syllable_count <= typical_count, self._values[item.fact_index]),
        )
        self._choruses = list(self._list_choruses(self._collect_parts(shortlist)))

    def write_chorus(self, line_cost: float) -> tuple[LyricLine, ...]:
        """A higher `line_cost` gives a shorter chorus."""
        max_count = self._metre.max_syllable_count

        def compute_cost(chorus: Phrasing) -> float:
            size = sum(1 + (len(line.syllables) > max_count) for line in chorus.lines)
            return chorus.cost + line_cost * size

        return min(self._choruses, key=compute_cost).lines

    def _collect_parts(self, shortlist: Sequence[Statement]) -> dict[str | int, list[Phrasing]]:
        parts: dict[str | int, list[Phrasing]] = {
            "hook": [Phrasing((self._hook.line,), 0.0)],
        }
        if self._hook.subtopic_line:
            parts["subtopics"] = [Phrasing((self._hook.subtopic_line,), 0.0)]
        for statement in shortlist:
            for phrasing in list_chorus_phrasings(statement, self._style):
                parts.setdefault(len(phrasing.lines), []).append(phrasing)
        return parts

    def _list_choruses(self, choices: dict[str | int, list[Phrasing]]) -> Iterator[Phrasing]:
        pattern_costs = RESTRAINED_PATTERN_COSTS if self._style.is_restrained else PATTERN_COSTS
        for pattern, pattern_cost in pattern_costs.items():
            for parts in product(*(choices.get(name, []) for name in pattern if name != "repeat")):
                indexes = [i for part in parts if (i := part.lines[0].fact_index) is not None]
                lines = _join_parts(pattern, parts)
                if indexes != sorted(set(indexes)) or not self._opens_with_topic(lines[0]):
                    continue
                value = min((self._values[index] for index in indexes), default=0.0)
                cost = pattern_cost + sum(part.cost for part in parts)
                cost += STUTTER_COST * self._has_stutter(lines)
                yield Phrasing(lines, cost - value - self._score_rhymes(lines))

    def _opens_with_topic(self, line: LyricLine) -> bool:
        topic = self._hook.topic
        opening = " ".join(word.text for word in line.words[: len(topic) + 1]).lower()
        return line is self._hook.line or (bool(topic) and all(t.stem in opening for t in topic))

    def _has_stutter(self, lines: Sequence[LyricLine]) -> bool:
        return any(
            self._opens_with_topic(second)
            for first, second in pairwise(lines)
            if first is self._hook.line and second.fact_index is not None
        )

    def _score_rhymes(self, lines: Sequence[LyricLine]) -> float:
        """A second rhyme adds less than the first, so that two cannot displace the main fact."""
        return self._style.rhyme_weight * math.sqrt(score_couplets(lines))


def _compute_value(statement: Statement, topic: Phrase) -> float:
    """The best fact is a short, whole sentence that says what the topic is."""
    label, body = statement.label, statement.body
    topic_stems = _collect_roots(topic)
    shared_stems = topic_stems & _collect_roots(statement.phrase)
    definition = split_definition(statement)
    is_defining = definition is not None and bool(topic_stems & _collect_roots(definition[0]))
    has_context_label = not all(token.is_key_term for token in label)
    is_fragment = not (definition or split_subject(body)[0] or has_mathematics(body))
    return (
        FACT_VALUE
        + PRIORITY_WEIGHT * statement.priority
        + TOPIC_MENTION_BONUS * bool(shared_stems)
        + WHOLE_TOPIC_BONUS * (shared_stems == topic_stems)
        + TOPIC_SUBJECT_BONUS * bool(topic_stems & _collect_roots(statement.phrase[:2]))
        + DEFINING_BONUS * is_defining
        - DEPENDENT_FACT_COST * (has_context_label or body[0].is_in("pronouns"))
        + OPENING_FACT_BONUS / (1 + statement.fact_index)
        - OTHER_SUBJECT_COST * (bool(label or definition) and not shared_stems)
        - DOUBT_WEIGHT * statement.fact.doubt
        - FRAGMENT_COST * is_fragment
        - INTERRUPTION_COST * _count_interruptions(statement)
    )


def _collect_roots(phrase: Phrase) -> set[str]:
    """Give "radioactive" and "radioactivity" the same root."""
    return {stem[:ROOT_LENGTH] for stem in collect_stems(phrase)}


def _count_interruptions(statement: Statement) -> int:
    marks = "".join(token.prefix + token.suffix for token in statement.body[:-1])
    has_example = any(token.key in ("example", "such", "etc") for token in statement.body)
    label_part_count = sum("," in token.suffix for token in statement.label)
    return sum(map(marks.count, "(.;:–")) + has_example + label_part_count


def _join_parts(pattern: Pattern, parts: Sequence[Phrasing]) -> tuple[LyricLine, ...]:
    ordered_parts = list(parts)
    if "repeat" in pattern:
        index = pattern.index("repeat")
        ordered_parts.insert(index, parts[index - 2])
    return tuple(line for part in ordered_parts for line in part.lines)


def _can_be_chorus(statement: Statement) -> bool:
    """A step would be heard out of order, and one side's opinion would become the message."""
    is_step = statement.fact.kind is FactKind.STEP and not has_mathematics(statement.phrase)
    is_opinion = has_word_in(statement.phrase, "reporting_words")
    is_dependent = statement.antecedent_index is not None
    return statement.fact.is_repeatable and not (is_step or is_opinion or is_dependent)
