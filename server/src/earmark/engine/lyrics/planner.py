"""Fits the chorus, the verses and the bridge into a length option."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from earmark.engine.composition.duration import estimate_duration_seconds
from earmark.engine.composition.layout import Pacing
from earmark.engine.lyrics.bridge import BridgeSearch
from earmark.engine.lyrics.chorus import ChorusSearch
from earmark.engine.lyrics.form import FORMS, Lines, arrange_sections, join_lines, split_verses
from earmark.engine.lyrics.hooks import Hook
from earmark.engine.lyrics.question_bank import QuestionBank
from earmark.engine.lyrics.rhyme import score_couplets
from earmark.engine.lyrics.selection import (
    SHORT_NOTES_WORDS_PER_SECOND,
    compute_value,
    list_earlier_steps,
    rank_statements,
    shortlist_statements,
)
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.styles import LyricStyle
from earmark.engine.lyrics.types import LyricSection
from earmark.engine.lyrics.verse_candidates import CandidateIndex, SungFact
from earmark.engine.lyrics.verse_search import VerseSearch
from earmark.engine.options import MAX_DURATION_SECONDS, SongOptions

MAX_SYLLABLES_PER_SECOND = 3.5  # No song sings its distinct facts faster than this.
SHORTLIST_SYLLABLES_PER_SECOND = 4.0
MIN_VERSE_SYLLABLE_COUNT = 45  # With fewer, the verses also sing the facts of the chorus.
MAX_LINE_COST = 24.0
BISECTION_STEP_COUNT = 7
MAX_FILL_ATTEMPT_COUNT = 6
MIN_FILL_RATIO = 0.9
CHORUS_FACT_BRIDGE_COST = 2.0
ASKED_FACT_BRIDGE_COST = 8.0  # The bridge would repeat the question of a verse.

Sections = tuple[LyricSection, ...]


@dataclass(frozen=True)
class Density:
    pacing: Pacing
    verse_line_cost: float
    chorus_line_cost: float
    max_bridge_line_count: int


RELAXED = Density(Pacing.REGULAR, verse_line_cost=0, chorus_line_cost=0.3, max_bridge_line_count=6)
DENSEST = Density(Pacing.COMPACT, verse_line_cost=3, chorus_line_cost=8, max_bridge_line_count=2)
DENSITIES = (
    RELAXED,
    replace(RELAXED, verse_line_cost=3.0),
    replace(RELAXED, pacing=Pacing.MODERATE, verse_line_cost=2.0),
    replace(RELAXED, pacing=Pacing.MODERATE, verse_line_cost=8.0, max_bridge_line_count=3),
    replace(RELAXED, pacing=Pacing.COMPACT, verse_line_cost=8.0, max_bridge_line_count=3),
)


@dataclass(frozen=True)
class _Outline:
    density: Density
    chorus_lines: Lines
    chorus_statements: list[Statement]
    verse_statements: list[Statement]


class SongPlanner:
    """The seed is never consulted, so a preview counts the facts that the song will hold."""

    def __init__(
        self,
        statements: Sequence[Statement],
        question_bank: QuestionBank,
        hook: Hook,
        style: LyricStyle,
        options: SongOptions,
    ) -> None:
        self._statements = statements
        self._style = style
        self._genre = options.genre
        self._form = FORMS[options.length]
        self._max_seconds = MAX_DURATION_SECONDS[options.length]
        self._chorus_search = ChorusSearch(statements, hook, style)
        self._verse_search = VerseSearch(CandidateIndex(style, question_bank))
        self._bridge_search = BridgeSearch(style, question_bank)

    def plan_song(self, notes_word_count: int) -> Sections | None:
        """Return the most relaxed song with every fact, or else one with the best facts.

        Only short notes give up a full chorus to fit. None means that no fact fits.
        """
        syllable_rate = sum(item.syllable_count for item in self._statements) / self._max_seconds
        if syllable_rate <= MAX_SYLLABLES_PER_SECOND:
            for density in DENSITIES:
                if sections := self._plan_every_fact(density):
                    return sections
        if notes_word_count <= SHORT_NOTES_WORDS_PER_SECOND * self._max_seconds:
            return self._plan_every_fact(DENSEST) or self._plan_best_facts(DENSEST)
        return self._plan_best_facts(RELAXED) or self._plan_best_facts(DENSEST)

    def _plan_every_fact(self, density: Density) -> Sections | None:
        outline = self._build_outline(density)
        facts = self._verse_search.phrase_all(outline.verse_statements, density.verse_line_cost)
        return self._arrange_within_limit(outline, facts)

    def _plan_best_facts(self, density: Density) -> Sections | None:
        """Bisect for the lowest cost per line at which the selected facts fit."""
        outline = self._build_outline(density)
        shortlist = shortlist_statements(
            outline.verse_statements, SHORTLIST_SYLLABLES_PER_SECOND * self._max_seconds
        )
        values = {statement: compute_value(statement) for statement in shortlist}
        best_facts: tuple[SungFact, ...] = ()
        low_cost, high_cost = 0.0, MAX_LINE_COST
        for _ in range(BISECTION_STEP_COUNT):
            line_cost = (low_cost + high_cost) / 2
            facts = self._verse_search.select_facts(values, line_cost)
            if not facts or self._arrange_within_limit(outline, facts):
                best_facts, high_cost = facts, line_cost
            else:
                low_cost = line_cost
        return self._fill_remaining_time(outline, best_facts, shortlist)

    def _fill_remaining_time(
        self, outline: _Outline, facts: Sequence[SungFact], shortlist: Sequence[Statement]
    ) -> Sections | None:
        sections = self._arrange_within_limit(outline, facts)
        selected = {fact.statement for fact in facts}
        candidates = [
            statement
            for statement in rank_statements(shortlist)
            if statement not in selected
            and selected.issuperset(list_earlier_steps(statement, shortlist))
            and statement.antecedent_index in {None, *(item.fact_index for item in selected)}
        ]
        for candidate in candidates[:MAX_FILL_ATTEMPT_COUNT]:
            statements = [item for item in shortlist if item in selected or item is candidate]
            facts = self._verse_search.phrase_all(statements, DENSEST.verse_line_cost)
            fuller_sections = self._arrange_within_limit(outline, facts)
            if fuller_sections and self._is_improvement(outline, fuller_sections, sections):
                sections = fuller_sections
                selected.add(candidate)
        return sections

    def _is_improvement(
        self, outline: _Outline, fuller: Sections, current: Sections | None
    ) -> bool:
        """One more fact can shift every later couplet. A nearly full song keeps its rhymes."""
        if current is None or _score_rhymes(fuller) >= _score_rhymes(current):
            return True
        seconds = estimate_duration_seconds(current, self._genre, outline.density.pacing)
        return seconds < MIN_FILL_RATIO * self._max_seconds

    def _build_outline(self, density: Density) -> _Outline:
        chorus_lines = self._chorus_search.write_chorus(density.chorus_line_cost)
        indexes = {line.fact_index for line in chorus_lines}
        chorus_statements = [item for item in self._statements if item.fact_index in indexes]
        indexes -= {item.antecedent_index for item in self._statements}
        verse_statements = [
            item
            for item in self._statements
            if item.fact_index not in indexes or item.fact.sequence_index is not None
        ]
        if sum(item.syllable_count for item in verse_statements) < MIN_VERSE_SYLLABLE_COUNT:
            verse_statements = list(self._statements)
        return _Outline(density, chorus_lines, chorus_statements, verse_statements)

    def _group_into_verses(self, facts: Sequence[SungFact]) -> Sequence[Sequence[SungFact]]:
        groups = split_verses(facts, self._form.max_verse_count)
        verses = list(map(join_lines, groups))
        if not any(len(a) % 2 or b[0].context_words for a, b in pairwise(verses)):
            return groups
        # The split shifted the couplets or parted a fact from its label.
        line_cost = DENSEST.verse_line_cost
        return [
            self._verse_search.phrase_all([fact.statement for fact in group], line_cost)
            for group in groups
        ]

    def _write_bridge(self, outline: _Outline, facts: Sequence[SungFact]) -> Lines:
        max_line_count = min(
            self._form.max_bridge_line_count, outline.density.max_bridge_line_count
        )
        sung = list(
            dict.fromkeys([*outline.chorus_statements, *(fact.statement for fact in facts)])
        )
        costs = dict.fromkeys(outline.chorus_statements, CHORUS_FACT_BRIDGE_COST)
        costs |= {
            fact.statement: ASKED_FACT_BRIDGE_COST for fact in facts if fact.is_call_and_response
        }
        return self._bridge_search.write_bridge(sung, costs, max_line_count)

    def _arrange_within_limit(
        self, outline: _Outline, facts: Sequence[SungFact]
    ) -> Sections | None:
        if not facts:
            return None
        groups = self._group_into_verses(facts)
        verses = [join_lines(group) for group in groups]
        bridge_lines = self._write_bridge(outline, [fact for group in groups for fact in group])
        is_chorus_in_verse = any(fact.statement in outline.chorus_statements for fact in facts)
        has_first_fact = self._statements[0] in outline.chorus_statements
        opens_with_chorus = (
            self._style.opens_with_chorus or has_first_fact
        ) and not is_chorus_in_verse
        sections = arrange_sections(
            verses, outline.chorus_lines, bridge_lines, self._form, opens_with_chorus
        )
        seconds = estimate_duration_seconds(sections, self._genre, outline.density.pacing)
        return sections if seconds <= self._max_seconds else None


def _score_rhymes(sections: Sections) -> float:
    return sum(score_couplets(section.lines) for section in sections)
