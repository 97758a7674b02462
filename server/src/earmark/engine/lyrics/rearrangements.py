"""Reorderings of a fact that keep its meaning and give its lines other last words.

Each rule returns None unless the sentence is simple enough for the reordering to be safe.
"""

from itertools import pairwise, takewhile
from typing import NamedTuple

from earmark.engine.lyrics.statements import Statement
from earmark.engine.lyrics.syntax import (
    PREPOSITION_TAGS,
    count_finite_verbs,
    has_inner_punctuation,
    has_mathematics,
    has_negation,
    has_word_in,
    is_noun_phrase,
    is_plural,
    is_simple_clause,
    is_verb,
    is_year,
    split_subject,
)
from earmark.engine.lyrics.tokens import (
    Phrase,
    Token,
    capitalize_phrase,
    create_phrase,
    decapitalize_phrase,
    join_phrases,
    set_final_mark,
)
from earmark.engine.notes.types import FactKind

GOVERNOR_TAGS = PREPOSITION_TAGS | {"VB", "VBZ", "VBP"}
PROCESS_SUFFIXES = ("ion", "sis", "ing", "phase")  # Processes are listed in the order they occur.
MEANING_OPENERS = ("a", "an", "the", "where", "when")
MAX_VALUE_TOKEN_COUNT = 4
MIN_DEFINING_TOKEN_COUNT = 5


class AttributeParts(NamedTuple):
    attribute: Phrase
    copula: Token
    value: Phrase


def list_rearrangements(statement: Statement) -> list[Phrase]:
    if statement.fact.kind not in (FactKind.STATEMENT, FactKind.DEFINITION):
        return []
    if not statement.fact.is_repeatable or statement.antecedent_index is not None:
        return []
    label, body = statement.label, statement.body
    bodies = [
        postpone_modifier(body),
        advance_modifier(body),
        advance_value(body),
        swap_final_pair(statement, body),
    ]
    phrases = [label + decapitalize_phrase(body) for body in bodies if body]
    definition = split_definition(statement)
    if definition and _can_invert(*definition):
        term, meaning = definition
        naming = create_phrase("that’s") + decapitalize_phrase(term)
        phrases.append(join_phrases(meaning, " –", naming))
    return [capitalize_phrase(phrase) for phrase in phrases]


def split_definition(statement: Statement) -> tuple[Phrase, Phrase] | None:
    """Split "An enzyme is a protein that…" or "Enzyme: a protein that…" into term and meaning."""
    phrase = statement.phrase
    term, meaning = statement.label, statement.body
    if not term:
        index = next((i for i, t in enumerate(phrase) if t.key in ("is", "are", "means")), 0)
        term, meaning = phrase[:index], phrase[index + 1 :]
        if not meaning or (phrase[index].key != "means" and meaning[0].key not in MEANING_OPENERS):
            return None
    elif statement.fact.kind is not FactKind.DEFINITION:
        return None
    is_term = is_noun_phrase(term) and term[-1].is_key_term
    is_qualified = has_word_in(term, "quantifiers") or has_word_in(term, "pronouns")
    if not is_term or is_qualified or not _is_single_description(meaning):
        return None
    return set_final_mark(term, ""), meaning


def split_attribute(clause: Phrase) -> AttributeParts | None:
    """Split "The charge of a proton is +1", in which a short value identifies the subject."""
    attribute, predicate = split_subject(clause)
    value = predicate[1:]
    if not is_simple_clause(clause) or not is_noun_phrase(attribute) or not value:
        return None
    is_attribute = attribute[0].key == "the" and any(token.key == "of" for token in attribute)
    is_value = len(value) <= MAX_VALUE_TOKEN_COUNT and not any(
        is_verb(token) or token.tag in (*PREPOSITION_TAGS, "RB", "JJR") for token in value
    )
    if is_attribute and is_value and predicate[0].is_in("copulas") and not clause[-1].suffix:
        return AttributeParts(attribute, predicate[0], value)
    return None


def advance_value(clause: Phrase) -> Phrase | None:
    """Turn "The unit of charge is the coulomb" into "The coulomb is the unit of charge"."""
    parts = split_attribute(clause)
    if parts is None or parts.value[0].key in ("a", "an") or parts.value[-1].tag != "NN":
        return None
    return (*parts.value, parts.copula, *decapitalize_phrase(parts.attribute))


def postpone_modifier(clause: Phrase) -> Phrase | None:
    """Turn "In 1922, Lenin created the USSR" into "Lenin created the USSR, in 1922"."""
    if not (clause[0].is_in("movable_prepositions") or clause[0].is_in("movable_conjunctions")):
        return None
    index = next((i + 1 for i, token in enumerate(clause) if token.suffix), len(clause))
    modifier, main = clause[:index], clause[index:]
    if modifier[-1].suffix != "," or modifier[-1].depth or not _accepts_modifier(main):
        return None
    if has_word_in(main, "pronouns"):
        return None
    return join_phrases(main, ",", set_final_mark(modifier, ""))


def advance_modifier(clause: Phrase) -> Phrase | None:
    """Turn "Ice melts when it is heated" into "When it is heated, ice melts"."""
    if len(clause) > 2 and clause[-2].key == "in" and is_year(clause[-1]):
        index = len(clause) - 2
    else:
        index = next((i for i, t in enumerate(clause) if t.is_in("movable_conjunctions")), 0)
    main, modifier = clause[:index], clause[index:]
    if not _accepts_modifier(main) or has_inner_punctuation(clause):
        return None
    is_bound = main[-1].tag in ("RB", "IN") or main[-1].is_in("copulas")  # "only if", "is when".
    is_compound = count_finite_verbs(modifier) > 1 or any(token.tag == "CC" for token in clause)
    if is_bound or is_compound or has_word_in(modifier[1:], "clause_openers"):
        return None
    return join_phrases(modifier, ",", main)


def swap_final_pair(statement: Statement, clause: Phrase) -> Phrase | None:
    """Turn "make salt and water" into "make water and salt"."""
    if len(clause) < 4 or has_inner_punctuation(clause[-3:]) or clause[-1].suffix:
        return None
    governor, first, conjunction, second = clause[-4:]
    is_pair = (
        conjunction.key in ("and", "or")
        and not first.prefix
        and sum(token.tag == "CC" for token in statement.phrase) == 1
        and first.tag == second.tag
        and first.tag in ("NN", "NNS", "JJ", "RB")
        and (governor.suffix == ":" or (not governor.suffix and governor.tag in GOVERNOR_TAGS))
        and governor.key != "of"  # "loss of habitat and pollution" has two readings.
    )
    is_ordered = has_word_in(statement.phrase, "order_words") or any(
        token.key.endswith(PROCESS_SUFFIXES) or token.is_name for token in (first, second)
    )
    if not is_pair or is_ordered or has_negation(clause):
        return None
    return (*clause[:-3], second, conjunction, first)


def _can_invert(term: Phrase, meaning: Phrase) -> bool:
    """A short "a…" names a wider class: not every single-celled organism is yeast."""
    is_class = meaning[0].key in ("a", "an") and len(meaning) < MIN_DEFINING_TOKEN_COUNT
    opening = tuple(takewhile(lambda token: not token.is_in("clause_openers"), meaning))
    is_sentence = count_finite_verbs(opening) > 0 or meaning[0].tag == "VB"
    return not (is_plural(term) or is_class or is_sentence)


def _accepts_modifier(clause: Phrase) -> bool:
    has_infinitive = any(a.tag == "TO" and b.tag == "VB" for a, b in pairwise(clause))
    has_focus = any(token.key in ("only", "even") or token.tag == "VBG" for token in clause)
    starts_with_subject = bool(clause) and not clause[0].tag.startswith(("VB", "MD"))
    return is_simple_clause(clause) and starts_with_subject and not (has_infinitive or has_focus)


def _is_single_description(meaning: Phrase) -> bool:
    """Whether a following "that's X" can only refer to the whole of `meaning`."""
    relative_count = sum(token.is_in("clause_openers") for token in meaning)
    return (
        count_finite_verbs(meaning) <= max(relative_count, 1) <= 1
        and not any(token.key in ("but", "so", "because", "whereas") for token in meaning)
        and not has_inner_punctuation(meaning)
        and not has_mathematics(meaning)
        and not meaning[0].is_in("pronouns")
        and not meaning[0].core[1:].isupper()
        and not (count_finite_verbs(meaning) > relative_count and _has_conjunction(meaning))
    )


def _has_conjunction(phrase: Phrase) -> bool:
    return any(token.tag == "CC" for token in phrase)
