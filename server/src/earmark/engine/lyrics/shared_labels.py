"""Sings a label such as "Uses of glucose:" once for consecutive facts that share it."""

from dataclasses import replace

from earmark.engine.lyrics.line_breaking import divide_phrase
from earmark.engine.lyrics.phrasings import Phrasing
from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.styles import Metre
from earmark.engine.lyrics.syntax import PREPOSITION_TAGS, has_negation, split_label
from earmark.engine.lyrics.tokens import Phrase, capitalize_phrase, count_syllables, create_phrase
from earmark.engine.lyrics.types import LineRole

MIN_SHARED_SYLLABLE_COUNT = 4  # A shorter label costs little, and repeating it aids recall.


def find_shared_label(previous: Statement, statement: Statement) -> Phrase:
    """Return the leading parts of the label of `statement` that need not be sung again."""
    label, _ = split_label(statement.phrase)
    previous_label, previous_body = split_label(previous.phrase)
    if split_label(previous_body)[0]:
        return ()  # The listener would attach `statement` to the inner label.
    shared: Phrase = ()
    for index, (token, previous_token) in enumerate(zip(label, previous_label, strict=False)):
        if token.core != previous_token.core or token.is_key_term:
            break
        if (
            all(item.suffix.endswith((",", ":")) for item in (token, previous_token))
            and not token.depth
        ):
            shared = label[: index + 1]
    if len(shared) == len(label) < len(previous_label):
        return ()  # After "Tests, hydrogen: pops", "also oxygen relights" would be about hydrogen.
    is_required = not statement.fact.is_repeatable or has_negation(shared)
    return () if is_required or count_syllables(shared) < MIN_SHARED_SYLLABLE_COUNT else shared


def list_continuations(statement: Statement, label: Phrase, metre: Metre) -> list[Phrasing]:
    """Phrase `statement` without `label`, as more of the previous fact's sentence."""
    phrase = statement.phrase[len(label) :]
    if label[-1].suffix.endswith(","):
        phrase = capitalize_phrase(phrase)
    elif not phrase[0].is_in("connectives"):
        is_dependent = phrase[0].is_in("clause_openers") or phrase[0].tag in PREPOSITION_TAGS
        is_step = statement.fact.sequence_index is not None
        phrase = create_phrase("and" if is_dependent or is_step else "also") + phrase
    context_words = tuple(token.word for token in label)
    return [
        Phrasing(
            tuple(
                replace(statement.build_line(line, LineRole.STATEMENT), context_words=context_words)
                for line in division.lines
            ),
            division.cost,
        )
        for division in divide_phrase(phrase, metre)
    ]
