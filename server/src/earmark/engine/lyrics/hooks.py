"""The lines of a chorus that state no fact: the hook and lists of key terms."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import reduce
from itertools import combinations

from earmark.engine.lyrics.echoes import double_short_phrase, find_repeatable_term
from earmark.engine.lyrics.line_breaking import compute_length_cost
from earmark.engine.lyrics.phrasings import Phrasing
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.styles import LyricStyle, Metre
from earmark.engine.lyrics.syntax import collect_stems, is_noun, is_proper_name
from earmark.engine.lyrics.tokens import (
    Phrase,
    capitalize_phrase,
    count_syllables,
    create_phrase,
    decapitalize_phrase,
    join_phrases,
)
from earmark.engine.lyrics.types import LineRole, LyricLine, SectionKind
from earmark.engine.notes.types import Span

FALLBACK_HOOK = "Here is what to know"
MAX_LISTED_TERM_COUNT = 7
MAX_TERM_LINE_COUNT = 10
TERM_PAIR_COST = 0.6
HEADING_COST = 0.5  # Terms under one heading belong together.


@dataclass(frozen=True)
class Hook:
    topic: Phrase
    line: LyricLine


def build_hook(topic: Phrase, notes: str, style: LyricStyle) -> Hook:
    if not topic:
        return Hook((), _build_hook_line(create_phrase(FALLBACK_HOOK), ()))
    phrase = topic
    if not style.is_restrained:
        phrase = double_short_phrase(topic, style.metres[SectionKind.CHORUS])
        if count_syllables(topic) == 1:
            phrase = join_phrases(phrase, ",", topic)  # Two syllables are too few for a tune.
    return Hook(topic, _build_hook_line(phrase, _find_topic_spans(topic, notes)))


def list_term_lines(statements: Sequence[Statement], topic: Phrase, metre: Metre) -> list[Phrasing]:
    """Return lines such as "Alpha, beta, gamma", whose terms are the subjects of facts."""
    terms = _collect_subject_terms(statements, topic)
    phrasings = []
    for group in (*combinations(terms, 3), *combinations(terms, 2)):
        heading_count = len({statement.fact.passage.heading_spans for statement in group})
        phrase = _join_terms([terms[item] for item in group])
        are_alike = len({is_proper_name(terms[item]) for item in group}) == 1
        if are_alike and count_syllables(phrase) <= metre.max_syllable_count:
            spans = {span for item in group for span in item.fact.passage.source_spans}
            cost = compute_length_cost(count_syllables(phrase), metre) + HEADING_COST * (
                heading_count - 1
            )
            line = _build_hook_line(phrase, tuple(sorted(spans)))
            phrasings.append(Phrasing((line,), cost + TERM_PAIR_COST * (len(group) == 2)))
    return sorted(phrasings, key=lambda phrasing: phrasing.cost)[:MAX_TERM_LINE_COUNT]


def _join_terms(terms: Sequence[Phrase]) -> Phrase:
    """A comma between only two terms would say that one means the other."""
    if len(terms) == 2:
        return terms[0] + create_phrase("and") + decapitalize_phrase(terms[1])
    return reduce(lambda first, second: join_phrases(first, ",", second), terms)


def _collect_subject_terms(
    statements: Sequence[Statement], topic: Phrase
) -> dict[Statement, Phrase]:
    terms = {}
    seen_stems = [collect_stems(topic)]
    for statement in sorted(statements, key=lambda item: -item.fact.importance):
        term = find_repeatable_term(statement)
        is_subject = any(token.is_key_term for token in statement.phrase[:2])
        if term and is_subject and is_noun(term[-1]) and collect_stems(term) not in seen_stems:
            seen_stems.append(collect_stems(term))
            terms[statement] = term
        if len(terms) == MAX_LISTED_TERM_COUNT:
            break
    return dict(sorted(terms.items(), key=lambda entry: entry[0].fact_index))


def _build_hook_line(phrase: Phrase, source_spans: tuple[Span, ...]) -> LyricLine:
    words = tuple(token.word for token in capitalize_phrase(phrase))
    return LyricLine(words, LineRole.HOOK, None, source_spans)


def _find_topic_spans(topic: Phrase, notes: str) -> tuple[Span, ...]:
    """A topic that only the title names has no source."""
    words = ("(?:and|&)" if token.key == "and" else re.escape(token.core) for token in topic)
    match = re.search(r"(?<!\w)" + r"\W{1,8}".join(words), notes, re.IGNORECASE)
    return (match.span(),) if match else ()
