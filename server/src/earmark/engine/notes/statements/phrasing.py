"""Completion of a phrase with the subject and labels of its context."""

from collections.abc import Sequence
from dataclasses import replace

import regex

from earmark.engine.notes.english.casing import capitalize_initial, lowercase_initial
from earmark.engine.notes.english.dates import DATE_PATTERN
from earmark.engine.notes.english.lexicon import (
    count_words,
    get_verb_tags,
    get_word_classes,
    get_zipf_frequency,
)
from earmark.engine.notes.english.phrases import (
    PREPOSITIONS,
    QUOTATION_PATTERN,
    Phrase,
    Shape,
    is_plural_phrase,
)
from earmark.engine.notes.english.references import has_personal_title, is_name
from earmark.engine.notes.english.tokens import AUXILIARIES, PASSIVE_PARTICIPLES, Token
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.statements.context import Context
from earmark.engine.notes.statements.labels import Dependence, Role, add_labels
from earmark.engine.notes.statements.statement import Statement
from earmark.engine.notes.types import FactKind

MAX_GENERIC_WORD_COUNT = 8
MAX_COMMON_SUBJECT_WORD_COUNT = 14
MAX_BARE_SUBJECT_WORD_COUNT = 20
MAX_TECHNICAL_ZIPF = 3.7
ACTIVE_PAST_VERBS = WordList("active_past_verbs")
# These may be passive even before a noun: "elected President".
NAMING_PARTICIPLES = WordList("naming_participles", "passive_participles")
QUANTITY_NOUNS = WordList("quantity_nouns")
SINGULAR_AUXILIARIES = {"is", "was", "has", "does"}
PLURAL_AUXILIARIES = {"are", "were", "have", "do"}

DEFINING_VERB_PATTERN = regex.compile(
    r"(?:is|are|was|were) (?:an?|the(?! same)|all the|when|where|how|defined as)\b"
    r"|means?\b|refers? to\b|is \w+ing \w+ed by\b"
    r"|are (?:\S+ ){1,3}(?:that|which|in which|who)\b"
)
# These nouns need no article, so "term: a ..." can become "term is a ...".
MASS_NOUN_PATTERN = regex.compile(r"(?:ion|ism|sis|ity|ing|nce|ncy|acy|ogy|ment|ure)$")


def phrase_statement(phrase: Phrase, context: Context, *, needs_label: bool = False) -> Statement:
    is_inline = context.role is Role.TOPIC and context.labels[-1].is_required
    term = context.subject if is_inline and not context.is_reported else ""
    dependence = Dependence.FRAGMENT if needs_label else _get_dependence(phrase, context)
    labels = context.labels[:-1]
    if sentence := _join_to_subject(phrase, context, is_inline=bool(term)):
        is_short = count_words(sentence) <= MAX_GENERIC_WORD_COUNT // 2
        dependence = Dependence.GENERIC if is_short and term else Dependence.NONE
    elif not (sentence := _join_to_date(phrase, context)):
        sentence, labels = _format_body(phrase), context.labels
        if term and phrase.shape is Shape.ADJECTIVE:
            labels, term = (*labels[:-1], replace(labels[-1], is_fragment=True)), ""
    is_defining_clause = _is_definition(phrase) and not term
    text = add_labels(sentence, labels, dependence)
    return Statement(
        text,
        capitalize_initial(sentence),
        phrase,
        context,
        kind=_choose_kind(phrase, context, text, is_definition=bool(term) or is_defining_clause),
        subject=term or (phrase.subject if phrase.shape is Shape.CLAUSE else context.subject),
        tested_term=phrase.subject if is_defining_clause else term,
    )


def mark_heading_definition(statement: Statement, context: Context) -> Statement:
    """A long noun phrase directly under a heading defines that heading."""
    phrase = statement.phrase
    is_description = phrase.shape is Shape.NOUN_PHRASE and regex.match(
        r"(?:[^\s,]+ ){4}", phrase.text
    )
    if (
        not is_description
        or statement.context.labels != context.labels
        or context.role is not Role.TOPIC
        or not context.subject
    ):
        return statement
    return replace(statement, kind=FactKind.DEFINITION, tested_term=context.subject)


def agrees_with_subject(phrase: Phrase, subject: str) -> bool:
    """Return whether `subject` followed by `phrase` is a grammatical clause."""
    if phrase.shape is not Shape.PREDICATE or not phrase.verb or not subject:
        return False
    verb = phrase.verb.text.lower()
    is_plural = is_plural_phrase(subject)
    if verb in AUXILIARIES:
        return verb.removesuffix("n't") not in (
            SINGULAR_AUXILIARIES if is_plural else PLURAL_AUXILIARIES
        )
    verb_tags = get_verb_tags(verb)
    if "VBD" in verb_tags:
        return "VB" not in verb_tags and (
            "VBN" not in verb_tags or _is_active_past(verb, phrase.complement)
        )
    if is_plural:
        return "VB" in verb_tags and "ADJ" not in get_word_classes(verb)
    return "VBZ" in verb_tags


def _is_active_past(verb: str, complement: str) -> bool:
    """A past form without an object may be passive: "killed in 1914"."""
    has_object = regex.match(r"(?:the|an?|his|her|their|that|all|no)\b|\p{Lu}", complement)
    return verb in ACTIVE_PAST_VERBS or (bool(has_object) and verb not in NAMING_PARTICIPLES)


def choose_copula(subject: str) -> str:
    return "are" if is_plural_phrase(subject) else "is"


def _join_to_subject(phrase: Phrase, context: Context, *, is_inline: bool) -> str | None:
    """Return a full sentence where that is safe. "Subject: phrase" is the form that always is."""
    subject, body = context.subject, lowercase_initial(phrase.text)
    follows_lead_in = any(label.role is Role.LEAD_IN for label in context.labels[-2:])
    if not subject or context.role is not Role.TOPIC or follows_lead_in:
        return None
    if context.labels[-1].is_fragment and regex.match(r"(?:written|published) (?:in|by) ", body):
        # Under "Work – Character", only the work can have been written.
        return f"{context.labels[-2].text} was {body}" if has_personal_title(subject) else None
    if agrees_with_subject(phrase, subject):
        return f"{subject} {body[0].lower()}{body[1:]}"
    # The tense of a copula is unknown for a person or an event.
    if has_personal_title(subject) or regex.search(r"\d{4}", subject + body):
        return None
    if phrase.verb and phrase.shape is Shape.PREDICATE:
        is_passive = phrase.verb.text in PASSIVE_PARTICIPLES and PREPOSITIONS.starts_text(
            phrase.complement
        )
        is_timeless = regex.match(r"(?:made of|found in|measured in)\b", body)
        is_complement = is_passive and (bool(is_timeless) or not is_name(subject))
    elif phrase.shape is Shape.ADJECTIVE:
        is_complement = not is_name(subject) and (not is_inline or " of " in body)
    else:
        opener = r"(?:the|an?) " if MASS_NOUN_PATTERN.search(subject) else "the "
        is_definition = regex.match(
            rf"{opener}(?:[\p{{Ll}},-]+ ){{1,4}}(?:of|that|which|by which) ", body
        )
        is_complement = is_inline and bool(is_definition) and phrase.shape is Shape.NOUN_PHRASE
    return f"{subject} {choose_copula(subject)} {body}" if is_complement else None


def _join_to_date(phrase: Phrase, context: Context) -> str | None:
    date = context.labels[-1].text if context.labels else ""
    if phrase.shape is not Shape.CLAUSE or not DATE_PATTERN.fullmatch(date):
        return None
    if regex.search(r"[-–]|s$|^c\.", date):
        return None
    preposition = "On" if len(regex.findall(r"\d+", date)) > 1 else "In"
    return f"{preposition} {date}, {lowercase_initial(phrase.text)}"


def _format_body(phrase: Phrase) -> str:
    if phrase.shape is not Shape.EQUATION:
        return regex.sub(
            r"(?<=^(?i:more|less|fewer|\w+er) [^=]+) = (?=[^=]+$)", " means ", phrase.text
        )
    has_words = regex.search(r"\p{Ll}{4,} [-–] |[-–] \p{Ll}{4,}", phrase.text)
    is_minus = not has_words or QUANTITY_NOUNS.occurs_in(phrase.text)
    text = regex.sub(r" [-–] ", " − ", phrase.text) if is_minus else phrase.text
    return regex.sub(
        r"(?<=[\w)½²³%](?<!\b(?:sin|cos|tan|log|ln|of|for|and))) x (?=[\w(])", " × ", text
    )


def _get_dependence(phrase: Phrase, context: Context) -> Dependence:
    if context.is_later_step:
        return Dependence.NONE
    if phrase.shape is Shape.EQUATION and regex.match(r"[^=→]*\p{L}{4}", phrase.text):
        return Dependence.GENERIC
    if phrase.shape is not Shape.CLAUSE or not phrase.verb:
        return Dependence.FRAGMENT
    if (
        context.is_sole_item
        and regex.match(r"(?i)(?:the|an?) ", phrase.text)
        and not _is_definition(phrase)
    ):
        return Dependence.FRAGMENT
    if not phrase.subject and regex.match(r"an? [^,]+, ", phrase.text):
        return Dependence.FRAGMENT
    nouns = [token for token in phrase.tokens if token.end <= phrase.verb.start and token.is_noun]
    # Under "Lamarck" or "Plum pudding model", a general statement is that source's own.
    has_source = is_name(context.subject) or regex.search(
        r"(?i)\b(?:theory|model|approach)$", context.subject
    )
    is_attributed = has_source and not any(token.is_name for token in phrase.tokens)
    return Dependence.GENERIC if is_attributed or _is_generic(phrase, nouns) else Dependence.NONE


def _is_generic(phrase: Phrase, subject_nouns: Sequence[Token]) -> bool:
    """The shorter a clause and the commoner its subject, the more headings it could be under."""
    is_technical = any(get_zipf_frequency(noun.text) < MAX_TECHNICAL_ZIPF for noun in subject_nouns)
    is_definite = phrase.subject.lower().startswith("the ")
    if _is_definition(phrase) and (is_technical or not is_definite):
        return False
    word_count = count_words(phrase.text)
    if word_count <= MAX_GENERIC_WORD_COUNT:
        return not is_name(phrase.subject) or is_plural_phrase(phrase.subject)
    if is_technical or any(noun.is_name for noun in subject_nouns):
        return False
    is_bare = is_definite and len(subject_nouns) == 1
    return word_count <= (MAX_BARE_SUBJECT_WORD_COUNT if is_bare else MAX_COMMON_SUBJECT_WORD_COUNT)


def _is_definition(phrase: Phrase) -> bool:
    if not phrase.subject or not phrase.verb:
        return False
    return DEFINING_VERB_PATTERN.match(phrase.text, phrase.verb.start) is not None


def _choose_kind(phrase: Phrase, context: Context, text: str, *, is_definition: bool) -> FactKind:
    if any(label.role is Role.QUESTION and label.text[1:] in text for label in context.labels):
        return FactKind.QUESTION_AND_ANSWER
    if phrase.shape is Shape.EQUATION:
        return FactKind.EQUATION
    quoted_length = sum(map(len, QUOTATION_PATTERN.findall(phrase.text)))
    if phrase.shape is Shape.QUOTATION or quoted_length * 2 > len(phrase.text):
        return FactKind.QUOTATION
    return FactKind.DEFINITION if is_definition else FactKind.STATEMENT
