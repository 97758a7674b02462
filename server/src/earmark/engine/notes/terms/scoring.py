"""Adjusts a candidate's score for whether the rest of its card makes it a fair question."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field

import regex

from earmark.engine.notes.terms.types import Candidate, CandidateKind
from earmark.engine.notes.terms.words import Word
from earmark.engine.notes.types import Span

STEM_LENGTH = 6  # Equates "competitors" and "compete".
MIN_RECURRING_COUNT = 3
MAX_COUNTED_REUSE = 2

NAMING_BONUS = 3.5
EMPHASIS_BONUS = 1.5
END_FOCUS_BONUS = 0.4
GIVEAWAY_PENALTY = 3.0
TOPIC_PENALTY = 2.0
RECURRENCE_PENALTY = 2.5
REUSE_PENALTY = 0.6
LATER_SENTENCE_PENALTY = 0.6
LIST_PENALTY = 1.6
PAIR_PENALTY = 0.4
EXAMPLE_PENALTY = 2.0
BRACKET_PENALTY = 1.4

# Each of these matches at the start of a candidate.
NAMING_PATTERN = regex.compile(
    r"(?<=\b(?:called|known as|termed|referred to as|call (?:this|these|it|them)|called this"
    r"|measured (?:in|with|using)) (?:the |an? )?“?(?:\p{Ll}+(?<!\b(?:for|by|to|of|the|an?)) )?)"
)
EXAMPLE_PATTERN = regex.compile(
    r"(?<=\b(?:such as|[Ff]or example|for instance|including|(?<=, )like)\b[^.;)]*)"
)
ITEM = r"(?:[^\s,.;:]+ ){0,2}[^\s,.;:]+"
CONJUNCTION = r"(?:,? (?:and|or|\+|&) )"
LIST_PATTERN = regex.compile(rf"{ITEM}(?:, {ITEM})+{CONJUNCTION}{ITEM}|{ITEM}(?:, {ITEM}){{2,}}")
PAIR_PATTERN = regex.compile(rf"\S+{CONJUNCTION}\S+")
SENTENCE_END_PATTERN = regex.compile(r"\w\w\. \p{Lu}")
BRACKET_PATTERN = regex.compile(r"(?<= )\([^()]*\)")

EXACT_KINDS = {CandidateKind.ANSWER, CandidateKind.FORMULA, CandidateKind.NUMBER}


@dataclass
class NotesUsage:
    """How the notes as a whole use each stem and term."""

    fact_count: int
    fact_counts_by_stem: Counter[str]
    topic_stems: set[str]
    blank_counts: Counter[frozenset[str]] = field(default_factory=Counter)

    def rate_recurrence(self, stems: set[str]) -> float:
        """Return the share of facts that have the least frequent of `stems`."""
        count = min(self.fact_counts_by_stem[stem] for stem in stems)
        return count / self.fact_count if count >= MIN_RECURRING_COUNT else 0.0


def collect_stems(words: Sequence[Word]) -> set[str]:
    return {
        part[:STEM_LENGTH] for word in words if word.is_content_word for part in word.key.split()
    }


class CandidateScorer:
    """Scores the candidates of one fact."""

    def __init__(
        self, text: str, words: Sequence[Word], emphasized_terms: Sequence[str], usage: NotesUsage
    ) -> None:
        self._text = text
        self._words = words
        self._emphasized_terms = [term.lower() for term in emphasized_terms]
        self._usage = usage
        self._lists = [match.span() for match in LIST_PATTERN.finditer(text)] if "," in text else []
        self._pairs = [match.span() for match in PAIR_PATTERN.finditer(text)]
        self._brackets = [match.span() for match in BRACKET_PATTERN.finditer(text)]

    def score_candidate(self, candidate: Candidate) -> float:
        if candidate.kind is CandidateKind.ANSWER:
            return candidate.score
        term = self._text[candidate.start : candidate.end].lower()
        is_emphasized = any(
            term in emphasized and 2 * len(term) >= len(emphasized)
            for emphasized in self._emphasized_terms
        )
        position = candidate.start / len(self._text)
        return (
            candidate.score
            + NAMING_BONUS * bool(NAMING_PATTERN.match(self._text, candidate.start))
            + EMPHASIS_BONUS * is_emphasized
            + END_FOCUS_BONUS * position * (candidate.kind not in EXACT_KINDS)
            - LATER_SENTENCE_PENALTY
            * bool(SENTENCE_END_PATTERN.search(self._text, 0, candidate.start + 1))
            - self._rate_ambiguity(candidate)
            - self._rate_predictability(candidate)
        )

    def get_stems(self, candidate: Candidate) -> set[str]:
        return collect_stems(
            [word for word in self._words if candidate.overlaps(word.start, word.end)]
        )

    def _rate_ambiguity(self, candidate: Candidate) -> float:
        """Many answers fit the blank of an example or of one item in a list."""

        def is_inside(spans: Sequence[Span]) -> bool:
            return any(candidate.overlaps(*span) for span in spans)

        penalty = EXAMPLE_PENALTY * bool(EXAMPLE_PATTERN.match(self._text, candidate.start))
        if candidate.kind is CandidateKind.FORMULA:
            return penalty
        penalty += BRACKET_PENALTY * is_inside(self._brackets)
        if candidate.kind in {CandidateKind.PHRASE, CandidateKind.NAME, CandidateKind.CONTRAST}:
            penalty += (
                LIST_PENALTY if is_inside(self._lists) else PAIR_PENALTY * is_inside(self._pairs)
            )
        return penalty

    def _rate_predictability(self, candidate: Candidate) -> float:
        """The card, the topic or the other cards may give the answer away."""
        stems = self.get_stems(candidate)
        if not stems or candidate.kind in EXACT_KINDS:
            return 0.0
        other_stems = collect_stems(
            [word for word in self._words if not candidate.overlaps(word.start, word.end)]
        )
        shown_ratio = len(stems & other_stems) / len(stems)
        penalty = REUSE_PENALTY * min(MAX_COUNTED_REUSE, self._usage.blank_counts[frozenset(stems)])
        if candidate.kind is CandidateKind.DEFINED_TERM:
            # A definition often reuses the words of a compound: "pair production".
            return penalty + GIVEAWAY_PENALTY * (shown_ratio == 1) / len(stems) ** 2
        penalty += GIVEAWAY_PENALTY * shown_ratio**2
        if candidate.kind is CandidateKind.CONTRAST:
            return penalty
        return penalty + max(
            TOPIC_PENALTY * (stems <= self._usage.topic_stems),
            min(TOPIC_PENALTY, RECURRENCE_PENALTY * self._usage.rate_recurrence(stems)),
        )
