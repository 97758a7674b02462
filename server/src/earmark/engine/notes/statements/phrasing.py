"""Completion of a phrase with the subject and labels of its context."""

from dataclasses import replace

import regex

from earmark.engine.notes.english.casing import capitalize_initial, lowercase_initial
from earmark.engine.notes.english.dates import DATE_PATTERN
from earmark.engine.notes.english.lexicon import (
    count_words,
    get_content_lemmas,
    get_verb_tags,
    get_word_classes,
    is_only_verb,
    is_usually_verb,
)
from earmark.engine.notes.english.phrases import (
    CHANGE_NOUNS,
    DESCRIPTIVE_ADJECTIVES,
    PREPOSITIONS,
    QUOTATION_PATTERN,
    Phrase,
    Shape,
    get_head_noun,
    is_plural_phrase,
)
from earmark.engine.notes.english.references import has_personal_title, is_name
from earmark.engine.notes.english.tokens import (
    AUXILIARIES,
    NOTE_VERBS,
    PASSIVE_PARTICIPLES,
    tag_text,
)
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.statements.context import Context
from earmark.engine.notes.statements.dependence import assess_dependence, is_defining_clause
from earmark.engine.notes.statements.labels import Dependence, Role, add_labels
from earmark.engine.notes.statements.statement import Statement
from earmark.engine.notes.types import FactKind

MAX_SHORT_SENTENCE_WORD_COUNT = 4
MAX_EQUATED_WORD_COUNT = 2
ACTIVE_PAST_VERBS = WordList("active_past_verbs")
# These may be passive even before a noun: "elected President".
NAMING_PARTICIPLES = WordList("naming_participles", "passive_participles")
NON_NOUN_OPENERS = WordList("auxiliaries", "prepositions", "particles")
QUANTITY_NOUNS = WordList("quantity_nouns")
SINGULAR_AUXILIARIES = {"is", "was", "has", "does"}
PLURAL_AUXILIARIES = {"are", "were", "have", "do"}

# Two things, a dated name or an activity: "Risk and reward", "Asch 1951", "Adding vectors".
THEME_PATTERN = regex.compile(r"(?i) and |\d{4}|^\p{L}{3,}ing \p{L}+s$")
ADJECTIVE_ENDING_PATTERN = regex.compile(r"(?:al|ic|ive|ary|ous)$")
# These nouns need no article, so "term: a ..." can become "term is a ...".
MASS_NOUN_PATTERN = regex.compile(r"(?:ion|ism|sis|ity|ing|nce|ncy|acy|ogy|ment|ure)$")
DASH_BESIDE_WORD_PATTERN = regex.compile(r"\p{Ll}{4,} [-–] |[-–] \p{Ll}{4,}")
SPACED_DASH_PATTERN = regex.compile(r" [-–] ")
TIMES_LETTER_PATTERN = regex.compile(
    r"(?<=[\w)½²³%](?<!\b(?:sin|cos|tan|log|ln|of|for|and))) x (?=[\w(])"
)


def phrase_statement(phrase: Phrase, context: Context, *, needs_label: bool = False) -> Statement:
    is_inline = context.role is Role.TOPIC and context.labels[-1].is_required
    term = context.subject if is_inline and not context.is_reported else ""
    dependence = Dependence.FRAGMENT if needs_label else assess_dependence(phrase, context)
    labels = context.labels[:-1]
    if sentence := _join_to_subject(phrase, context, is_inline=bool(term)):
        is_short = count_words(sentence) <= MAX_SHORT_SENTENCE_WORD_COUNT
        dependence = Dependence.GENERIC if is_short and term else Dependence.NONE
    elif not (sentence := _join_to_date(phrase, context)):
        sentence, labels = format_operators(phrase), context.labels
        if term and phrase.shape is Shape.ADJECTIVE:
            labels, term = (*labels[:-1], replace(labels[-1], is_fragment=True)), ""
    defines_subject = is_defining_clause(phrase) and not term
    tested_term = phrase.subject if defines_subject else term
    is_reported_term = is_inline and context.is_reported and phrase.shape is Shape.NOUN_PHRASE
    text = add_labels(sentence, labels, dependence)
    return Statement(
        text,
        capitalize_initial(sentence),
        phrase,
        context,
        kind=_choose_kind(phrase, context, text, is_definition=bool(tested_term)),
        subject=term or (phrase.subject if phrase.shape is Shape.CLAUSE else context.subject),
        tested_term=context.subject if is_reported_term else tested_term,
    )


def mark_heading_definition(statement: Statement, context: Context) -> Statement:
    """A long noun phrase directly under a heading defines that heading."""
    phrase = statement.phrase
    is_description = phrase.shape is Shape.NOUN_PHRASE and regex.match(
        r"(?:[^\s,=]+ ){4}", phrase.text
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
        return (
            "VB" not in verb_tags
            and ("NOUN" not in get_word_classes(verb) or "VBN" in verb_tags)
            and ("VBN" not in verb_tags or _is_active_past(verb, phrase.complement))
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
    if not context.labels[-1].is_required and not _can_describe_heading(phrase, subject):
        return None
    if (
        context.is_flat
        and not context.labels[-1].is_required
        and body.startswith(("can ", "can't "))
    ):
        return None  # The subject may be a person: "Transplant", then "can live normally".
    if phrase.verb and get_content_lemmas(subject) <= get_content_lemmas(
        " ".join(body.split()[:2])
    ):
        return None  # The label only names the point: "Efficiency: increases efficiency".
    is_noun = is_noun_subject(subject)
    if agrees_with_subject(phrase, subject):
        is_safe = body.split()[0] in AUXILIARIES or (is_noun and _has_certain_verb(phrase))
        return f"{subject} {body[0].lower()}{body[1:]}" if is_safe else None
    if (
        context.is_equated
        and (phrase.shape is Shape.CLAUSE or DESCRIPTIVE_ADJECTIVES.starts_text(subject))
        and not (is_plural_phrase(subject) or (" " in subject and is_name(subject)))
    ):
        return f"{subject} means {body}"
    # The tense of a copula is unknown for a person or an event.
    is_dated = has_personal_title(subject) or regex.search(r"\d{4}", subject + body)
    if (
        is_dated
        or not (is_noun or context.is_equated)
        or not _is_complement(phrase, context, is_inline=is_inline)
    ):
        is_parallel = body.split()[0] == subject.split()[0].lower()
        is_equation = context.is_equated and (
            is_parallel or count_words(body) <= MAX_EQUATED_WORD_COUNT
        )
        return f"{subject} = {phrase.text}" if is_equation else None
    return f"{subject} {choose_copula(subject)} {body}"


def is_noun_subject(label: str) -> bool:
    """Labels are also adjectives ("Moral"), predicates ("Have valves") and quoted words."""
    tokens = tag_text(label)
    last_word_classes = get_word_classes(get_head_noun(label))
    is_adjective = "ADJ" in last_word_classes and (
        "NOUN" not in last_word_classes or ADJECTIVE_ENDING_PATTERN.search(label)
    )
    has_verb = len(tokens) > 1 and (
        tokens[0].text in NON_NOUN_OPENERS or _is_finite_form(tokens[0].text)
    )
    has_pronoun = any(token.text in {"me", "us", "you", "I", "it"} for token in tokens)
    return not (is_adjective or has_verb or has_pronoun or label in CHANGE_NOUNS)


def _is_finite_form(word: str) -> bool:
    return is_only_verb(word) and not get_verb_tags(word) & {"VBG", "VBN"}


def _has_certain_verb(phrase: Phrase) -> bool:
    """In "Parietal lobes: touch and pain", the apparent verb is the first noun of a list."""
    verb = phrase.verb.text if phrase.verb else ""
    if "NOUN" not in get_word_classes(verb):
        return True
    if conjunct := regex.match(r"(?:and|or|,) (\w+)", phrase.complement):
        return is_only_verb(conjunct[1]) or is_usually_verb(conjunct[1])
    return " " in phrase.complement or is_usually_verb(verb) or verb in NOTE_VERBS


def _can_describe_heading(phrase: Phrase, heading: str) -> bool:
    """A heading may name only the theme: "Foreign policy", then "wanted to avoid war"."""
    if THEME_PATTERN.search(heading):
        return False
    if not phrase.verb:
        return True
    verb = phrase.verb.text.lower()
    is_past = verb in {"was", "were", "had", "did"} or (
        "VBD" in get_verb_tags(verb) and verb not in PASSIVE_PARTICIPLES
    )
    if not phrase.complement or verb in {"must", "should"}:
        return False
    return not is_past or is_name(heading) or has_personal_title(heading)


def _is_complement(phrase: Phrase, context: Context, *, is_inline: bool) -> bool:
    subject, body = context.subject, lowercase_initial(phrase.text)
    if phrase.shape is Shape.PREDICATE and phrase.verb:
        is_participle = (
            phrase.verb.text in PASSIVE_PARTICIPLES and not ACTIVE_PAST_VERBS.starts_text(body)
        )
        is_timeless = body.startswith(("made of", "found in", "measured in")) or not is_name(
            subject
        )
        return is_participle and is_timeless and PREPOSITIONS.starts_text(phrase.complement)
    if phrase.shape is Shape.ADJECTIVE:
        is_description = is_inline and " of " in body and not is_name(subject)
        return is_description or (
            context.is_equated and not DESCRIPTIVE_ADJECTIVES.starts_text(subject)
        )
    article = r"(?:the|an?) " if MASS_NOUN_PATTERN.search(subject) else "the "
    is_definition = regex.match(
        rf"{article}(?:[\p{{Ll}},-]+ ){{1,4}}(?:of|that|(?:by )?which) ", body
    )
    return is_inline and phrase.shape is Shape.NOUN_PHRASE and bool(is_definition)


def _join_to_date(phrase: Phrase, context: Context) -> str | None:
    date = context.labels[-1].text if context.labels else ""
    if phrase.shape is not Shape.CLAUSE or not DATE_PATTERN.fullmatch(date):
        return None
    if regex.search(r"[-–]|s$|^c\.", date):
        return None
    preposition = "On" if len(regex.findall(r"\d+", date)) > 1 else "In"
    return f"{preposition} {date}, {lowercase_initial(phrase.text)}"


def format_operators(phrase: Phrase) -> str:
    if phrase.shape is not Shape.EQUATION:
        return regex.sub(
            r"(?<=^(?i:more|less|fewer|\w+er) [^=]+) = (?=[^=]+$)", " means ", phrase.text
        )
    has_words = DASH_BESIDE_WORD_PATTERN.search(phrase.text)
    is_minus = not has_words or QUANTITY_NOUNS.occurs_in(phrase.text)
    text = SPACED_DASH_PATTERN.sub(" − ", phrase.text) if is_minus else phrase.text
    return TIMES_LETTER_PATTERN.sub(" × ", text)


def _choose_kind(phrase: Phrase, context: Context, text: str, *, is_definition: bool) -> FactKind:
    if any(label.role is Role.QUESTION and label.text[1:] in text for label in context.labels):
        return FactKind.QUESTION_AND_ANSWER
    if phrase.shape is Shape.EQUATION:
        return FactKind.EQUATION
    quoted_length = sum(map(len, QUOTATION_PATTERN.findall(phrase.text)))
    if phrase.shape is Shape.QUOTATION or quoted_length * 2 > len(phrase.text):
        return FactKind.QUOTATION
    return FactKind.DEFINITION if is_definition else FactKind.STATEMENT
