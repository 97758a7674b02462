"""What the headings above a passage say about it."""

from dataclasses import dataclass, replace
from itertools import takewhile

import regex

from earmark.engine.notes.english.asides import is_aside
from earmark.engine.notes.english.casing import capitalize_initial
from earmark.engine.notes.english.dates import is_numbered_part
from earmark.engine.notes.english.lexicon import count_words, get_content_lemmas
from earmark.engine.notes.english.phrases import Shape, analyze_phrase, get_head_noun
from earmark.engine.notes.english.tokens import AUXILIARIES
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.statements.labels import Label, Role, is_prompt_heading
from earmark.engine.notes.types import Span

MAX_SUBJECT_WORD_COUNT = 5
GENERIC_HEADINGS = WordList("generic_headings")
DOUBTFUL_HEADINGS = WordList("doubtful_headings")
SCHOOL_SUBJECTS = WordList("school_subjects")
FALSE_LABELS = WordList("false_labels")
STANCES = WordList("stances")
CLASSIFYING_ASPECTS = WordList("classifying_aspects")
DESCRIPTIVE_ASPECTS = WordList("descriptive_aspects")
ASPECTS = WordList("aspects", "classifying_aspects", "descriptive_aspects", "stances")
DESCRIPTIVE_ADJECTIVES = WordList("descriptive_adjectives")
ASPECT_MODIFIERS = WordList("aspect_modifiers")
REPORTING_WORDS = WordList("reporting_words")
BELIEF_HOLDERS = WordList("belief_holders")

NUMBERING_PATTERN = regex.compile(
    r"(?i)^(?:(?:topic|unit|chapter|lesson|section|module|week|paper|part|lecture) \d+[\w.]*"
    r"|(?:year|theme|aos|required practical) ?\d\d?(?:[/-]\d\d?)?"
    r"|(?-i:Theme [A-H])"
    r"|\p{L}?\d+(?:\.\d+)+|\d{1,2}(?=[:.] )|(?-i:[BCP]\d{1,2}(?= \p{L})))(?:[:.]? +|$)"
)
QUALIFIER_PATTERN = regex.compile(r"(?i)\b(?:if|when|unless|not?|never|cannot|would)\b|n't\b")
SYNONYM_PATTERN = regex.compile(r" \(\p{L}\p{Ll}{4,}\)$")
TOPIC_QUESTION_PATTERN = regex.compile(r"(?i)^what (?:is|are) (?!it\b|they\b|the )(?:an? )?")
# A day since 2020 as a heading is when the notes were taken, and not when their events happened.
LESSON_DATE_PATTERN = regex.compile(
    r"(?:\p{L}+day,? )?(?:\p{L}{3,9}\.? \d\d?\w{0,2},?|\d\d?\w{0,2} \p{L}{3,9}\.?,?) 20[2-9]\d"
    r"|\d\d?[./]\d\d?[./](?:20)?[2-9]\d|20[2-9]\d-\d\d-\d\d"
)
# The number of an exam question: "s18 32 Q5.c".
REFERENCE_CODE_PATTERN = regex.compile(r"[msw]\d\d \d\d(?: [\w.]{1,8}){0,3}")
SCOPE_PATTERN = regex.compile(
    r"(?i)else if |to \w+ \w|(?:the )?(?:beginning|start|middle|end) of (?:the )?"
    r"(?:play|novel|novella|poem|story)"
)
HEADING_SEPARATOR_PATTERN = regex.compile(r": | [-–—|] (?!\d)")
GENERIC_SUFFIX_PATTERN = regex.compile(
    r"(?i)(?: (?:revision|notes|knowledge organiser|summary|overview|recap"
    r"|(?:paper|unit|topic) \d+))+$"
)
GENERIC_PREFIX_PATTERN = regex.compile(r"^(?:I?GCSE|AQA|OCR|Edexcel|Key) ")
NAME_SEPARATOR_PATTERN = regex.compile(r", | and | \+ |/")
ADVERBIAL_START_PATTERN = regex.compile(r"(?i)(?!of |to )\w+ ")
NON_SUBJECT_PATTERN = regex.compile(
    r"^\d{2,} |^\w+ing (?i:the|an?|my|your) |[,=→]| (?:for|to|with|on|by|between|versus) "
)


@dataclass(frozen=True)
class Context:
    labels: tuple[Label, ...] = ()
    heading_spans: tuple[Span, ...] = ()
    subject: str = ""  # What a phrase without a subject of its own is about.
    is_reported: bool = False  # The passage is someone's belief or claim.
    is_doubtful: bool = False  # The passage may be false.
    is_sole_item: bool = False  # Nothing else is under the heading, so it may define it.
    is_equated: bool = False  # The passage follows its label and an equals sign.
    is_flat: bool = False  # No bullet or indent shows where the heading's section ends.
    is_parallel: bool = False  # A distant line starts alike, so each continues its own topic.
    is_listed: bool = False  # The passage is a list item under a heading.
    repeated_headings: frozenset[str] = frozenset()  # Each is under several outer headings.
    is_later_step: bool = False  # The first step of its sequence has the labels.

    @property
    def role(self) -> Role | None:
        return self.labels[-1].role if self.labels else None

    def add_label(self, label: Label, subject: str = "") -> "Context":
        is_reported = self.is_reported or REPORTING_WORDS.occurs_in(label.text)
        return replace(
            self,
            labels=(*self.labels, label),
            subject=subject,
            is_reported=is_reported,
            is_later_step=False,
        )

    def add_heading_span(self, span: Span) -> "Context":
        return replace(self, heading_spans=(*self.heading_spans, span))


def enter_heading(context: Context, heading: str, *, is_contrasted: bool) -> Context:
    outer_label_count = len(context.labels)
    for part in HEADING_SEPARATOR_PATTERN.split(NUMBERING_PATTERN.sub("", heading), maxsplit=2):
        context = _enter_name(context, part, is_contrasted=is_contrasted, is_inline=False)
    if [label.role for label in context.labels[outer_label_count:]] != [Role.TOPIC, Role.TOPIC]:
        return context
    subtitle = replace(context.labels[-1], is_fragment=True)
    return replace(context, labels=(*context.labels[:-1], subtitle))


def release_scopes(context: Context) -> Context:
    """Demote labels of time and place, for prose that states its own."""
    labels = (
        replace(label, is_required=_changes_meaning(label.text), is_contrasted=False)
        if label.role is Role.SCOPE and not is_numbered_part(label.text)
        else label
        for label in context.labels
    )
    return replace(context, labels=tuple(labels))


def release_lead_in(context: Context) -> Context:
    """Only direct items complete a lead-in, so deeper ones lose it unless it qualifies them."""
    labels = (
        label
        for label in context.labels
        if label.role is not Role.LEAD_IN
        or _changes_meaning(label.text)
        or QUALIFIER_PATTERN.search(label.text)
    )
    return replace(context, labels=tuple(labels))


def enter_inline_label(context: Context, name: str, *, is_equated: bool = False) -> Context:
    """Enter the `name` of a "name: description" or "name = description" line."""
    context = _enter_name(context, name, is_contrasted=True, is_inline=True)
    return replace(context, is_equated=is_equated)


def relax_labels(context: Context, outer_context: Context) -> Context:
    """Demote the inline labels of `context` to headings, for the sentences after their own."""
    labels = tuple(
        label
        if label in outer_context.labels or label.role is Role.SCOPE
        else replace(label, is_required=_changes_meaning(label.text))
        for label in context.labels
    )
    return replace(context, labels=labels, is_equated=False)


def _enter_name(context: Context, name: str, *, is_contrasted: bool, is_inline: bool) -> Context:
    name = TOPIC_QUESTION_PATTERN.sub("", name.strip(" :;-–—.!"))
    if name in FALSE_LABELS or DOUBTFUL_HEADINGS.occurs_in(name):
        return replace(context, is_doubtful=True)
    if REFERENCE_CODE_PATTERN.fullmatch(name) or (
        not is_inline and (LESSON_DATE_PATTERN.fullmatch(name) or is_aside(name))
    ):
        return context
    if not is_inline:
        name = GENERIC_SUFFIX_PATTERN.sub("", SYNONYM_PATTERN.sub("", name))
    name = _remove_generic_words(name)
    if (
        name.lower() in {"", "where"}
        or name in DESCRIPTIVE_ASPECTS
        or (name in SCHOOL_SUBJECTS and not is_inline)
    ):
        return context
    aspect, _, topic = name.partition(" of ")
    if topic and aspect in DESCRIPTIVE_ASPECTS:
        name = capitalize_initial(topic)
    role = _classify_name(name)
    if role is Role.ASPECT:
        name = name[0] + name[1:].lower() if name.istitle() else name
        is_contrasted = CLASSIFYING_ASPECTS.occurs_in(name)
    is_required = (
        is_inline or role is Role.SCOPE or _changes_meaning(name) or name.lower().startswith("why ")
    )
    label = Label(name, role, is_required, is_contrasted)
    is_nested = context.is_listed if is_inline else bool(context.subject)
    if role is Role.TOPIC and is_nested and _is_description(name):
        return context.add_label(replace(label, is_fragment=True))
    if role is Role.TOPIC and context.labels and name.lower() in context.repeated_headings:
        return context.add_label(replace(label, is_fragment=True))
    if name in STANCES:
        context = _leave_stance(context)
    if role is not Role.TOPIC:
        return context.add_label(label, context.subject)
    if name in BELIEF_HOLDERS and (context.labels or not is_inline):
        return replace(context, is_reported=True).add_label(replace(label, is_fragment=True), name)
    return context.add_label(label, name if _can_be_subject(name) else "")


def _leave_stance(context: Context) -> Context:
    """A stance ends at the next, however they are indented: "Advantages", then "Disadvantages"."""
    labels = takewhile(lambda label: label.text not in STANCES, context.labels)
    return replace(context, labels=tuple(labels))


def _remove_generic_words(name: str) -> str:
    remainder = GENERIC_HEADINGS.remove_occurrences(name)
    if remainder != name and not get_content_lemmas(remainder):
        return ""
    return (
        GENERIC_PREFIX_PATTERN.sub("", name).removesuffix(" definition").removesuffix(" Definition")
    )


def _changes_meaning(name: str) -> bool:
    is_holder = BELIEF_HOLDERS.occurs_in(name) and count_words(name) == 1
    is_stance = STANCES.occurs_in(name) or name.lower() in {"for", "against", "do", "don't"}
    return is_holder or is_stance or REPORTING_WORDS.occurs_in(name)


def _classify_name(name: str) -> Role:
    if name in ASPECT_MODIFIERS:
        return Role.MODIFIER
    parts = NAME_SEPARATOR_PATTERN.split(
        ASPECT_MODIFIERS.remove_occurrences(name.partition(" (")[0])
    )
    if name.lower() in {"for", "against"} or all(part in ASPECTS for part in parts):
        return Role.ASPECT
    if is_prompt_heading(name):
        return Role.ASPECT
    is_adverbial = (
        ADVERBIAL_START_PATTERN.match(name) and analyze_phrase(name).shape is Shape.ADVERBIAL
    )
    is_scope = is_adverbial or is_numbered_part(name) or SCOPE_PATTERN.match(name)
    return Role.SCOPE if is_scope else Role.TOPIC


def _can_be_subject(name: str) -> bool:
    if count_words(name) > MAX_SUBJECT_WORD_COUNT or NON_SUBJECT_PATTERN.search(name):
        return False
    head_noun = get_head_noun(name)
    if head_noun in ASPECTS or head_noun in REPORTING_WORDS or ASPECTS.starts_text(name):
        return False
    return count_words(name) <= 2 or analyze_phrase(name).shape is Shape.NOUN_PHRASE


def _is_description(name: str) -> bool:
    """Detect a label that describes its heading: "thin walls", in "thin walls - short path"."""
    phrase = analyze_phrase(name)
    if " " not in name or phrase.shape is Shape.ADJECTIVE:
        return phrase.shape is Shape.ADJECTIVE
    if AUXILIARIES.starts_text(name):
        return True
    return (
        phrase.shape is not Shape.NOUN_PHRASE and count_words(name) > 2
    ) or DESCRIPTIVE_ADJECTIVES.occurs_in(name)
