"""Builds the chorus from the hook and the main facts."""

import heapq
from collections.abc import Iterator, Sequence
from itertools import product

from earmark.engine.lyrics.hooks import Hook, list_term_lines
from earmark.engine.lyrics.phrasings import Phrasing, list_chorus_phrasings
from earmark.engine.lyrics.rhyme import list_couplets, score_couplets
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.styles import LyricStyle
from earmark.engine.lyrics.syntax import collect_stems, has_mathematics, has_word_in, split_label
from earmark.engine.lyrics.types import LyricLine, SectionKind
from earmark.engine.notes.types import FactKind

# The parts of each chorus pattern, and the pattern's cost. A number is a fact of that many lines.
PatternCosts = dict[tuple[str | int, ...], float]
PATTERN_COSTS: PatternCosts = {
    ("hook", 2, "closing"): 0.0,
    ("hook", "terms", 2): 0.6,
    ("hook", 1, "terms", "closing"): 0.6,
    ("hook", 1, "hook", "terms"): 0.8,
    ("hook", 2, "terms"): 1.5,
    ("hook", 3): 0.8,
    ("hook", 1, "hook", "repeat"): 2.5,
    ("hook", 2): 3.5,
    ("hook", 1): 4.5,
    ("hook", 1, "hook", 1): 6.0,
    ("hook", "terms", "hook", "repeat"): 2.5,
    ("hook", "terms"): 4.0,
    ("hook", 4, "closing"): 10.0,
    ("hook", "closing"): 14.0,
}
# The topic is named once, like a heading, and never chanted.
RESTRAINED_PATTERN_COSTS: PatternCosts = {
    ("hook", 3): 0.0,
    ("hook", 2): 0.0,
    ("hook", 1): 1.5,
    ("hook", 4): 6.0,
    ("hook", "closing"): 14.0,
}
SHORTLIST_LENGTH = 12
MAX_FACT_LINE_COUNT = 4
FACT_VALUE = 1.0
PRIORITY_WEIGHT = 9.0
TOPIC_BONUS = 2.0
TOPIC_SUBJECT_BONUS = 3.0
DEPENDENT_FACT_COST = 4.5
RHYME_WEIGHT_RATIO = 0.8  # Which fact is repeated matters more here than in a verse.
TAG_RHYME_RATIO = 0.25  # A rhyme on a tag is worth less than a rhyme on the notes' own words.
TAG_BONUS = 0.2


class ChorusSearch:
    def __init__(self, statements: Sequence[Statement], hook: Hook, style: LyricStyle) -> None:
        self._hook = hook
        self._style = style
        hook_phrasing = Phrasing((hook.line,), 0.0)
        tagged_phrasings = [Phrasing((line,), -TAG_BONUS) for line in hook.tagged_lines]
        metre = style.metres[SectionKind.CHORUS]
        self._parts: dict[str | int, list[Phrasing]] = {
            "hook": [hook_phrasing],
            "closing": [hook_phrasing, *tagged_phrasings],
            "terms": [] if style.is_restrained else list_term_lines(statements, hook.topic, metre),
        }
        for phrasing in self._list_fact_phrasings(statements):
            self._parts.setdefault(len(phrasing.lines), []).append(phrasing)

    def write_chorus(self, line_cost: float) -> tuple[LyricLine, ...]:
        """A higher `line_cost` gives a shorter chorus."""
        max_count = self._style.metres[SectionKind.CHORUS].max_syllable_count

        def score_chorus(chorus: Phrasing) -> float:
            size = sum(1 + (len(line.syllables) > max_count) for line in chorus.lines)
            return self._score_rhymes(chorus.lines) - chorus.cost - line_cost * size

        return max(self._list_choruses(), key=score_chorus).lines

    def _list_choruses(self) -> Iterator[Phrasing]:
        pattern_costs = RESTRAINED_PATTERN_COSTS if self._style.is_restrained else PATTERN_COSTS
        for pattern, pattern_cost in pattern_costs.items():
            choices = [self._parts.get(part, []) for part in pattern if part != "repeat"]
            for parts in product(*choices):
                indexes = [i for part in parts if (i := part.lines[0].fact_index) is not None]
                if indexes != sorted(set(indexes)):
                    continue
                lines = tuple(line for part in parts for line in part.lines)
                repeated_lines = parts[1].lines if "repeat" in pattern else ()
                cost = pattern_cost + sum(part.cost for part in parts)
                yield Phrasing(lines + repeated_lines, cost)

    def _score_rhymes(self, lines: Sequence[LyricLine]) -> float:
        return (
            RHYME_WEIGHT_RATIO
            * self._style.rhyme_weight
            * sum(
                score_couplets(couplet)
                * (TAG_RHYME_RATIO if couplet[1] in self._hook.tagged_lines else 1.0)
                for couplet in dict.fromkeys(list_couplets(lines))
            )
        )

    def _list_fact_phrasings(self, statements: Sequence[Statement]) -> Iterator[Phrasing]:
        max_count = MAX_FACT_LINE_COUNT * self._style.metres[SectionKind.CHORUS].max_syllable_count
        values = {
            statement: self._compute_value(statement)
            for statement in statements
            if _can_be_chorus(statement) and statement.syllable_count <= max_count
        }
        for statement in heapq.nlargest(SHORTLIST_LENGTH, values, key=values.__getitem__):
            for phrasing in list_chorus_phrasings(statement, self._style):
                yield Phrasing(phrasing.lines, phrasing.cost - values[statement])

    def _compute_value(self, statement: Statement) -> float:
        label, body = split_label(statement.phrase)
        topic_stems = collect_stems(self._hook.topic)
        shared_stems = topic_stems & collect_stems(statement.phrase)
        has_context_label = not all(token.is_key_term for token in label)
        return (
            FACT_VALUE
            + PRIORITY_WEIGHT * statement.priority
            + TOPIC_BONUS * len(shared_stems) / max(len(topic_stems), 1)
            + TOPIC_SUBJECT_BONUS * bool(topic_stems & collect_stems(statement.phrase[:2]))
            - DEPENDENT_FACT_COST * (has_context_label or body[0].is_in("pronouns"))
        )


def _can_be_chorus(statement: Statement) -> bool:
    """A step would be heard out of order, and one side's opinion would become the message."""
    is_step = statement.fact.kind is FactKind.STEP and not has_mathematics(statement.phrase)
    is_opinion = has_word_in(statement.phrase, "reporting_words")
    return statement.fact.is_repeatable and not is_step and not is_opinion
