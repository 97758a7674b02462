"""The headings that a statement needs in front of it to be true when read alone."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

import regex

from earmark.engine.notes.english.casing import capitalize_initial, lowercase_initial
from earmark.engine.notes.english.dates import DATE_PATTERN
from earmark.engine.notes.english.lexicon import (
    count_words,
    get_content_lemmas,
    get_word_classes,
)
from earmark.engine.notes.english.phrases import Shape, analyze_phrase
from earmark.engine.notes.english.references import has_personal_title, is_name
from earmark.engine.notes.english.word_lists import WordList

MAX_OPTIONAL_LABEL_WORD_COUNT = 4
MAX_CONTRAST_LABEL_WORD_COUNT = 5
MAX_OUTER_LABEL_WORD_COUNT = 8
STEM_LENGTH = 8  # Equates "metabolism" and "metabolic".
MAX_UNANCHORED_WORD_COUNT = 5  # "Walls: thick" is too short to identify what it describes.
ASPECTS_OF_TOPIC = WordList("aspects", "classifying_aspects", "descriptive_aspects", "stances")
ASPECT_PREPOSITIONS = {
    "response": "to",
    "solution": "to",
    "reason": "for",
    "evidence": "for",
    "method": "for",
    "test": "for",
    "equation": "for",
    "formula": "for",
    "treatment": "for",
}
APPOSED_ASPECTS = WordList("apposed_aspects")
STANCES = WordList("stances")
BELIEF_HOLDERS = WordList("belief_holders")
NOUN_LEAD_IN_PATTERN = regex.compile(r" (?:by|of|from|with|in|on|includ\w+|contains?) $")
PROMPT_HEADING_PATTERN = regex.compile(
    r"(?i)why|how|who|what|(?:why|how|who|where|what)(?: \S+){1,3}"
)
OPENING_WORD_PATTERN = regex.compile(r"(?i)^(?:many|most|some|the|in|on) ")
SENTENCE_SHAPES = {Shape.CLAUSE, Shape.INSTRUCTION}
PRONOUN_PATTERN = regex.compile(r"(?i)\b(?:it|its|they|them|their|he|his|she|her|this|these)\b")


class Role(Enum):
    TOPIC = auto()  # Enzymes
    ASPECT = auto()  # Advantages
    MODIFIER = auto()  # Short-term
    SCOPE = auto()  # Before 1914; Stage 2
    STATEMENT = auto()  # There are three types of rock
    LEAD_IN = auto()  # Quakers believe that
    QUESTION = auto()


class Dependence(Enum):
    NONE = auto()  # True under any heading.
    GENERIC = auto()  # A clause that could be said of a sibling heading instead.
    FRAGMENT = auto()  # Means nothing without a heading.


SENTENCE_ROLES = {Role.STATEMENT, Role.LEAD_IN, Role.QUESTION}


@dataclass(frozen=True)
class Label:
    text: str
    role: Role
    is_required: bool = False
    is_contrasted: bool = False  # It tells its items apart from those of a sibling heading.
    is_fragment: bool = False  # It needs the label above it, as a subtitle does.


def is_prompt_heading(name: str) -> bool:
    """Detect a short question about the topic above it: "why it failed", "how"."""
    return PROMPT_HEADING_PATTERN.fullmatch(name) is not None


def add_labels(body: str, labels: Sequence[Label], dependence: Dependence) -> str:
    text = ""
    phrase: list[Label] = []
    for label in _select_labels(body, labels, dependence):
        if label.role in SENTENCE_ROLES:
            separator = " " if label.role is Role.LEAD_IN or label.text.endswith("?") else ": "
            sentence = _prefix_phrase(phrase, label.text) + separator
            text, phrase = _continue_text(text, sentence), []
        else:
            phrase.append(label)
    return capitalize_initial(_continue_text(text, _prefix_phrase(phrase, body)))


def _select_labels(body: str, labels: Sequence[Label], dependence: Dependence) -> list[Label]:
    selected: list[Label] = []
    for label in reversed(labels):
        text = " ".join([*(inner.text for inner in selected), body])
        is_mentioned = _is_mentioned(label, text, dependence)
        is_needed = label.is_required or _is_helpful(label, dependence, is_first=not selected)
        if is_needed and not is_mentioned:
            selected.insert(0, label)
        if is_needed and not is_mentioned and label.is_fragment and not label.is_required:
            dependence = Dependence.FRAGMENT
        elif is_needed or is_mentioned or dependence is Dependence.FRAGMENT:
            dependence = _reduce_dependence(dependence, label, text)
    return selected


def _is_helpful(label: Label, dependence: Dependence, *, is_first: bool) -> bool:
    word_count = count_words(label.text)
    if dependence is Dependence.FRAGMENT:
        return is_first or word_count <= (
            MAX_OUTER_LABEL_WORD_COUNT
            if label.is_contrasted or label.role is not Role.TOPIC
            else MAX_OPTIONAL_LABEL_WORD_COUNT
        )
    is_short = word_count <= MAX_CONTRAST_LABEL_WORD_COUNT
    return dependence is Dependence.GENERIC and label.is_contrasted and is_short


def _reduce_dependence(dependence: Dependence, label: Label, text: str) -> Dependence:
    is_stance = label.text in STANCES or label.text.lower() in {"for", "against"}
    if label.role is Role.ASPECT and (is_stance or label.is_required):
        return Dependence.FRAGMENT
    if dependence is Dependence.FRAGMENT and DATE_PATTERN.fullmatch(label.text):
        return Dependence.GENERIC
    if label.role in {Role.ASPECT, Role.MODIFIER, Role.SCOPE} or dependence is Dependence.NONE:
        return dependence
    if label.is_fragment and dependence is Dependence.FRAGMENT:
        return dependence
    if label.role in {Role.STATEMENT, Role.LEAD_IN}:
        return Dependence.GENERIC if label.is_fragment else Dependence.NONE
    if label.role is Role.QUESTION and (
        PRONOUN_PATTERN.search(label.text) or not get_content_lemmas(label.text)
    ):
        return Dependence.FRAGMENT
    is_short = count_words(f"{label.text} {text}") <= MAX_UNANCHORED_WORD_COUNT
    is_unanchored = is_short and label.is_required and label.role is Role.TOPIC
    return Dependence.GENERIC if is_unanchored else Dependence.NONE


def _is_mentioned(label: Label, text: str, dependence: Dependence) -> bool:
    lemmas, text_lemmas = get_content_lemmas(label.text), get_content_lemmas(text)
    if not lemmas or label.role in SENTENCE_ROLES:
        return False
    if label.is_required:
        return _is_stated(label.text, text)
    if dependence is Dependence.FRAGMENT:
        return lemmas <= text_lemmas and (len(lemmas) == 1 or label.text.lower() in text.lower())
    if label.role is not Role.TOPIC:
        return lemmas <= text_lemmas
    words = [word for word in label.text.split() if get_content_lemmas(word)]
    is_person = has_personal_title(label.text) or is_name(label.text)
    stems = {lemma[:STEM_LENGTH] for lemma in get_content_lemmas(words[-1 if is_person else 0])}
    has_most_words = len(lemmas & text_lemmas) * 2 > len(lemmas) > 3
    return has_most_words or stems <= {lemma[:STEM_LENGTH] for lemma in text_lemmas}


def _is_stated(name: str, text: str) -> bool:
    """Return whether `text` opens with `name`, or names the believers that `name` stands for."""
    if BELIEF_HOLDERS.starts_text(name) and count_words(name) <= 2:
        holders = BELIEF_HOLDERS.pattern.findall(text)
        return bool(holders) and holders[0][:5].lower() == name[:5].lower()
    openings = (f"{name.lower()} ", f"{name.lower()}, ")
    return text.lower().startswith(openings) or OPENING_WORD_PATTERN.sub(
        "", text
    ).lower().startswith(openings)


def _continue_text(text: str, continuation: str) -> str:
    if not text:
        return continuation
    if text.endswith("? "):
        return text + capitalize_initial(continuation)
    if text.endswith(": "):
        continuation = continuation.replace(": ", " – ", 1)
    elif (
        NOUN_LEAD_IN_PATTERN.search(text)
        and analyze_phrase(continuation.split(":")[0]).shape in SENTENCE_SHAPES
    ):
        text = f"{text.rstrip()}: "
    return text + lowercase_initial(continuation)


def _prefix_phrase(labels: Sequence[Label], body: str) -> str:
    merged: list[Label] = []
    for label in labels:
        combined = _combine_labels(merged[-1], label) if merged else None
        merged[len(merged) - bool(combined) :] = [combined or label]
    names = [
        _lowercase_name(label.text) if index else label.text for index, label in enumerate(merged)
    ]
    return f"{', '.join(names)}: {lowercase_initial(body)}" if names else body


def _combine_labels(outer: Label, inner: Label) -> Label | None:
    """Make one noun phrase of two labels: "Effects of alcohol", "Short-term effects"."""
    if inner.role is Role.MODIFIER and (
        outer.role is Role.ASPECT
        or ASPECTS_OF_TOPIC.starts_text(outer.text)
        or get_word_classes(outer.text) == {"NOUN"}
    ):
        return Label(f"{inner.text} {outer.text[0].lower()}{outer.text[1:]}", Role.ASPECT)
    if outer.text.isdigit() and outer.role is Role.SCOPE:
        return Label(f"In {outer.text}, {_lowercase_name(inner.text)}", Role.SCOPE)
    if inner.role is Role.ASPECT and outer.role is Role.MODIFIER:
        return Label(f"{outer.text} {lowercase_initial(inner.text)}", Role.ASPECT)
    if inner.role is not Role.ASPECT or outer.role is not Role.TOPIC or outer.is_fragment:
        return None
    last_word = inner.text.split()[-1].lower()
    if last_word.removesuffix("s") == outer.text.split()[-1].lower().removesuffix("s"):
        return outer
    if last_word in {"for", "against"}:
        return Label(f"{inner.text} {_lowercase_name(outer.text)}", Role.ASPECT)
    is_apposed = last_word in APPOSED_ASPECTS or is_prompt_heading(inner.text)
    if is_apposed or ASPECTS_OF_TOPIC.starts_text(outer.text):
        return None
    preposition = ASPECT_PREPOSITIONS.get(last_word.removesuffix("s"), "of")
    return Label(f"{inner.text} {preposition} {_lowercase_name(outer.text)}", Role.ASPECT)


def _lowercase_name(name: str) -> str:
    """A heading in title case stays whole, since any of its words may be part of a name."""
    is_title_case = regex.search(r" \p{Lu}\p{Ll}", name) and not name.startswith("The ")
    return name if is_title_case else lowercase_initial(name)
