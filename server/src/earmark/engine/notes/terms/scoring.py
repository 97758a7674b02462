"""Adjusts a candidate's score for whether the rest of its card makes it a fair question."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field

from earmark.engine.notes.terms.cues import CueIndex
from earmark.engine.notes.terms.termhood import is_misspelt
from earmark.engine.notes.terms.types import Candidate, CandidateKind
from earmark.engine.notes.terms.words import Word

STEM_LENGTH = 6  # Equates "competitors" and "compete".
MIN_RECURRING_COUNT = 3
MAX_COUNTED_REUSE = 2

EMPHASIS_BONUS = 1.5
GIVEAWAY_PENALTY = 3.0
REPETITION_PENALTY = 3.0
TOPIC_PENALTY = 2.0
RECURRENCE_PENALTY = 2.5
REUSE_PENALTY = 0.6
MISSPELLING_PENALTY = 2.5

EXACT_KINDS = {CandidateKind.FORMULA, CandidateKind.NUMBER}


@dataclass
class NotesUsage:
    """How the notes as a whole use each stem, and which terms earlier facts have blanked."""

    fact_count: int
    fact_counts_by_stem: Counter[str]
    topic_stems: set[str]
    blank_counts: Counter[frozenset[str]] = field(default_factory=Counter)

    def rate_familiarity(self, stems: frozenset[str]) -> float:
        """What the notes are about is the first guess for any blank."""
        if stems <= self.topic_stems:
            return TOPIC_PENALTY
        count = min(self.fact_counts_by_stem[stem] for stem in stems)
        ratio = count / self.fact_count if count >= MIN_RECURRING_COUNT else 0
        return min(TOPIC_PENALTY, RECURRENCE_PENALTY * ratio)


def list_stems(words: Iterable[Word]) -> list[str]:
    return [
        part[:STEM_LENGTH] for word in words if word.is_content_word for part in word.key.split()
    ]


class CandidateScorer:
    """Scores the candidates of one fact."""

    def __init__(
        self, text: str, words: Sequence[Word], emphasized_terms: Sequence[str], usage: NotesUsage
    ) -> None:
        self._text = text
        self._words = words
        self._emphasized_terms = [term.lower() for term in emphasized_terms]
        self._usage = usage
        self._cues = CueIndex(text)
        self._stem_counts = Counter(list_stems(words))

    def score_candidate(self, candidate: Candidate) -> float:
        if candidate.kind is CandidateKind.ANSWER:
            return candidate.score
        return (
            candidate.score
            + self._cues.rate_candidate(candidate)
            + EMPHASIS_BONUS * self._is_emphasized(candidate)
            - self._rate_predictability(candidate)
            - MISSPELLING_PENALTY * self._has_misspelling(candidate)
        )

    def record_blank(self, candidate: Candidate) -> None:
        self._usage.blank_counts[frozenset(self._list_stems(candidate))] += 1

    def _list_stems(self, candidate: Candidate) -> list[str]:
        start, end = candidate.start, candidate.end
        return list_stems([word for word in self._words if start < word.end and word.start < end])

    def _has_misspelling(self, candidate: Candidate) -> bool:
        return candidate.kind is CandidateKind.PHRASE and any(
            is_misspelt(word) for word in self._words if candidate.overlaps(word.start, word.end)
        )

    def _is_emphasized(self, candidate: Candidate) -> bool:
        """A mark on a whole clause does not single out any of its words."""
        term = self._text[candidate.start : candidate.end].lower()
        return any(
            term in other and 2 * len(term) >= len(other) for other in self._emphasized_terms
        )

    def _is_repeated_exactly(self, candidate: Candidate, first_stem: str) -> bool:
        """The card blanks every exact repetition, which is awkward but gives nothing away."""
        count = self._text.lower().count(self._text[candidate.start : candidate.end].lower())
        return count == self._stem_counts[first_stem] > 1

    def _rate_predictability(self, candidate: Candidate) -> float:
        """The card, the topic or the other cards may give the answer away."""
        if candidate.kind in EXACT_KINDS or not (own_stems := self._list_stems(candidate)):
            return 0.0
        stems = frozenset(own_stems)
        shown_count = sum(self._stem_counts[stem] > own_stems.count(stem) for stem in stems)
        penalty = REUSE_PENALTY * min(MAX_COUNTED_REUSE, self._usage.blank_counts[stems])
        is_repeated = self._is_repeated_exactly(candidate, own_stems[0])
        if candidate.kind is CandidateKind.DEFINED_TERM and not is_repeated:
            # A definition often reuses the words of a compound: "pair production".
            return penalty + GIVEAWAY_PENALTY * (shown_count == len(stems)) / len(stems) ** 2
        if is_repeated:
            penalty += REPETITION_PENALTY * (self._stem_counts[own_stems[0]] - 1)
        else:
            penalty += GIVEAWAY_PENALTY * (shown_count / len(stems)) ** 2
        if candidate.kind in {CandidateKind.CONTRAST, CandidateKind.QUOTED_WORDS}:
            return penalty
        if candidate.kind is CandidateKind.LABEL:
            return penalty + TOPIC_PENALTY * (stems <= self._usage.topic_stems)
        return penalty + self._usage.rate_familiarity(stems)
