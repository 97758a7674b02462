"""Splitting of "term: description" lines, in all the punctuation that students use."""

import regex

from earmark.engine.notes.english.dates import DATE_PATTERN
from earmark.engine.notes.english.lead_ins import ends_mid_sentence
from earmark.engine.notes.english.lexicon import count_words, get_word_classes, is_technical_word
from earmark.engine.notes.english.phrases import (
    OPERATOR_PATTERN,
    SUBORDINATORS,
    Shape,
    analyze_phrase,
)
from earmark.engine.notes.english.references import is_name
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.statements.context import Context, enter_inline_label
from earmark.engine.notes.statements.labels import Role

MAX_LABEL_WORD_COUNT = 8
MAX_TERM_WORD_COUNT = 2  # "Work done" and "Heat capacity" look like verb phrases but are terms.
CONNECTIVES = WordList("example_openers", "continuation_openers", "consequence_openers")
DESCRIPTIVE_ADJECTIVES = WordList("descriptive_adjectives")
QUANTITY_NOUNS = WordList("quantity_nouns")
SYMBOL_PATTERN = regex.compile(r".|(?:\p{Lu}\p{Ll}){2,}")  # "v" or "VpIp".
SEPARATOR_PATTERN = regex.compile(
    r"(?:\([^()]*\)|“[^“”]*”|\d [-–] \d{1,4}\b(?![,.]\d| ?%| \p{Ll}))(*SKIP)(*FAIL)"
    r"| ?:[:-]? |(?<=\p{L})::?(?=\p{L})| [-–]+ | ?— ?|(?<=[\p{L}\d)]{2})[-–] (?!and |or )| = "
    r"|(?<=^\p{Lu}\p{L}+(?: v| \p{Lu}[\p{L}.]+){1,3}) → (?=(?:\p{Lu}\S* )?\p{Ll}[^→]*$)"
)
NON_LABEL_SYMBOL_PATTERN = regex.compile(r"[“→≠]")
COMPARATIVE_PATTERN = regex.compile(r"(?i)(?:more|less|fewer|\w+er) \w")


def split_inline_label(text: str, context: Context) -> tuple[str, Context]:
    """Return `text` without its label, and `context` with that label entered."""
    date = DATE_PATTERN.match(text)
    # A plural may be what the number counts: "1500 Spartans".
    if date and regex.match(r" \p{Lu}\p{L}*+(?<!s)", text[date.end() :]):
        text = f"{date[0]}:{text[date.end() :]}"
    separator = SEPARATOR_PATTERN.search(text)
    if not separator:
        name, _, body = text.partition(" ")
        has_label = _is_technical_noun(name) and DESCRIPTIVE_ADJECTIVES.starts_text(body)
        is_clause = has_label and analyze_phrase(text).shape is Shape.CLAUSE
        return (
            (body, enter_inline_label(context, name))
            if has_label and not is_clause
            else (text, context)
        )
    name, body = text[: separator.start()], text[separator.end() :]
    if ":" in separator[0] and ends_mid_sentence(name):
        return f"{name} {body}", context
    if not _is_label(name, separator[0].strip(), body):
        return text, context
    inner_context = enter_inline_label(context, name, is_equated=separator[0] == " = ")
    is_prefix = inner_context.labels == context.labels or inner_context.role is Role.SCOPE
    if is_prefix and ":" in separator[0]:
        return split_inline_label(body, inner_context)
    return body, inner_context


def _is_technical_noun(word: str) -> bool:
    return get_word_classes(word) == {"NOUN"} and is_technical_word(word)


def _is_label(name: str, separator: str, body: str) -> bool:
    if not body or not 0 < count_words(name) <= MAX_LABEL_WORD_COUNT:
        return False
    if NON_LABEL_SYMBOL_PATTERN.search(name) or CONNECTIVES.starts_text(name):
        return False
    if ":" not in separator and _is_operator(name, separator, body):
        return False
    is_term = count_words(name) <= MAX_TERM_WORD_COUNT and not ends_mid_sentence(name)
    return is_term or analyze_phrase(name).shape is not Shape.CLAUSE


def _is_operator(left: str, separator: str, right: str) -> bool:
    if separator == "→":
        return "+" in right or not is_name(left.split()[-1])
    if separator == "=":
        is_comparison = COMPARATIVE_PATTERN.match(left)
        return (
            bool(is_comparison)
            or SYMBOL_PATTERN.fullmatch(left.split()[-1]) is not None
            or SUBORDINATORS.occurs_in(left)
            or analyze_phrase(f"{left} = {right}").shape is Shape.EQUATION
        )
    if DATE_PATTERN.fullmatch(left) and DATE_PATTERN.fullmatch(right):
        return True
    operand, equals_sign, result = right.partition(" = ")
    if not regex.search(r"\p{L}{2}|\d{3}", left):
        is_symbol = regex.match(r"\p{L}\p{N}? (?:is|gives)\b", operand)
        return bool(equals_sign or is_symbol) or not regex.search(r"\p{L}{3}", operand)
    is_subtraction = QUANTITY_NOUNS.occurs_in(left) and QUANTITY_NOUNS.occurs_in(operand)
    if not equals_sign:
        return is_subtraction and max(count_words(left), count_words(right)) <= MAX_TERM_WORD_COUNT
    return is_subtraction and not OPERATOR_PATTERN.search(result)
