"""How much a phrase needs the headings above it."""

from collections.abc import Sequence

import regex

from earmark.engine.notes.english.lexicon import count_words, is_technical_word
from earmark.engine.notes.english.phrases import Phrase, Shape, is_plural_phrase, reports_quantity
from earmark.engine.notes.english.references import is_name
from earmark.engine.notes.english.tokens import Token
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.statements.context import ASPECTS, Context
from earmark.engine.notes.statements.labels import Dependence, Role

MIN_TELEGRAPHIC_WORD_COUNT = 3
MAX_GENERIC_WORD_COUNT = 8
MAX_COMMON_SUBJECT_WORD_COUNT = 14
DESCRIPTIVE_ADJECTIVES = WordList("descriptive_adjectives")
TOPIC_NOUNS = WordList("topic_nouns", "person_nouns")
ARTICLE_PATTERN = regex.compile(r"(?i)(?:the|an?) ")
SOURCE_PATTERN = regex.compile(r"(?i)\b(?:theory|model|approach)$")
DEFINING_VERB_PATTERN = regex.compile(
    r"(?:is|are|was|were) (?:an?|the(?! same| opposite)|all the|when|where|how|defined as)\b"
    r"|means?\b|refers? to\b|is \w+ing \w+ed by\b"
    r"|are (?:\S+ ){1,3}(?:that|which|in which|who)\b"
)
INDEFINITE_SUBJECT_PATTERN = regex.compile(r"(?i)^$|^one |other\b")
WORDED_EQUATION_PATTERN = regex.compile(r"[^=→]*\p{L}{4}|.*→")


def assess_dependence(phrase: Phrase, context: Context) -> Dependence:
    if context.is_later_step:
        return Dependence.NONE
    if phrase.shape is not Shape.CLAUSE or not phrase.verb:
        return _assess_verbless_phrase(phrase, context)
    if reports_quantity(phrase):
        return Dependence.FRAGMENT
    # A long definition with no subject can look like a clause: "the energy released when ...".
    may_define_heading = context.is_sole_item or (not phrase.subject and phrase.text[0] == "a")
    if may_define_heading and ARTICLE_PATTERN.match(phrase.text) and not is_defining_clause(phrase):
        return Dependence.FRAGMENT
    # Under "Lamarck" or "Plum pudding model", a general statement is that source's own.
    has_source = is_name(context.subject) or SOURCE_PATTERN.search(context.subject)
    is_attributed = has_source and not _has_name(phrase.tokens)
    is_long = count_words(phrase.text) > MAX_GENERIC_WORD_COUNT
    if (
        is_long
        and not (is_attributed or phrase.subject.startswith(("The ", "the ")))
        and context.labels
        and count_words(context.labels[-1].text) > 3
    ):
        return Dependence.NONE
    nouns = [token for token in phrase.tokens if token.end <= phrase.verb.start and token.is_noun]
    return Dependence.GENERIC if is_attributed or _is_generic(phrase, nouns) else Dependence.NONE


def is_telegraphic_statement(phrase: Phrase) -> bool:
    """Detect a line that has its own subject but no verb: "UK mains 230V"."""
    if phrase.shape is not Shape.NOUN_PHRASE or DESCRIPTIVE_ADJECTIVES.starts_text(phrase.text):
        return False
    first_part = regex.split(r", | (?:of|and|\+) ", phrase.text, maxsplit=1)[0]
    has_subject = phrase.tokens[0].tag not in {"DT", "VBG", "VBN"}
    return has_subject and count_words(first_part) >= MIN_TELEGRAPHIC_WORD_COUNT


def _assess_verbless_phrase(phrase: Phrase, context: Context) -> Dependence:
    if phrase.shape is Shape.EQUATION and WORDED_EQUATION_PATTERN.match(phrase.text):
        return Dependence.GENERIC
    # The song has a title of its own, so the notes' title adds nothing to a complete item.
    is_under_title = sum(not label.is_fragment for label in context.labels) <= 1 and all(
        label.role is Role.TOPIC and not label.is_contrasted and not ASPECTS.starts_text(label.text)
        for label in context.labels
    )
    is_complete = phrase.shape in {Shape.EQUATION, Shape.QUOTATION} or (
        context.is_flat and is_telegraphic_statement(phrase)
    )
    return Dependence.GENERIC if is_under_title and is_complete else Dependence.FRAGMENT


def _is_generic(phrase: Phrase, subject_nouns: Sequence[Token]) -> bool:
    """The shorter a clause and the commoner its subject, the more headings it could be under."""
    is_technical = any(is_technical_word(noun.text) for noun in subject_nouns)
    is_definite = phrase.subject.lower().startswith("the ")
    if is_defining_clause(phrase) and (is_technical or not is_definite):
        return False
    if phrase.subject.lower().removeprefix("the ") in TOPIC_NOUNS:
        return True
    word_count = count_words(phrase.text)
    if word_count <= MAX_GENERIC_WORD_COUNT:
        return not is_name(phrase.subject) or is_plural_phrase(phrase.subject)
    if _has_name(subject_nouns):
        return False
    # "The anode" may be that of one process, however long its sentence is.
    is_particular = is_definite and " of " not in phrase.subject
    return is_particular or (not is_technical and word_count <= MAX_COMMON_SUBJECT_WORD_COUNT)


def _has_name(tokens: Sequence[Token]) -> bool:
    """Students also capitalise common terms: "Kinetic Energy"."""
    return any(token.is_name and is_name(token.text) for token in tokens)


def is_defining_clause(phrase: Phrase) -> bool:
    if not phrase.verb or INDEFINITE_SUBJECT_PATTERN.search(phrase.subject):
        return False
    return DEFINING_VERB_PATTERN.match(phrase.text, phrase.verb.start) is not None
