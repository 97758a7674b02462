"""Letter case of text that moves between the start and the middle of a sentence."""

import regex

from earmark.engine.notes.english.lexicon import FUNCTION_WORDS, is_common_word

LOWER_CASE_WORD_PATTERN = regex.compile(r"\b\p{Ll}+\b")
CAPITALIZED_WORD_PATTERN = regex.compile(
    r"(?:\p{Lu}\p{Ll}+(?:'\p{Ll}+)?|A(?= \p{L}{2})"
    r"(?! (?:and|or|is|to|pairs|m(?:in|aj)or(?=$|,| (?:in|scale|chord)\b))\b))\b"
)
CAPITALIZABLE_WORD_PATTERN = regex.compile(
    r"(?:\p{Ll}{2,}(?=[ ,:'/?-]|$)|a(?= \p{L}{2}))(?! [=×÷+−])"
)
LONG_WORD_PATTERN = regex.compile(r"\p{Ll}{4,}")
NAME_CONTINUATION_PATTERN = regex.compile(r"(?: of(?: the)?|,| and)?[ -]\p{Lu}\p{Ll}")


def capitalize_initial(text: str) -> str:
    """Symbols such as "pH", "mRNA", "v" and "sin(x)" keep their case."""
    is_word = CAPITALIZABLE_WORD_PATTERN.match(text)
    first_word = text.split(" ", 1)[0]
    is_long_word = LONG_WORD_PATTERN.fullmatch(first_word)
    return text[0].upper() + text[1:] if is_word or is_long_word else text


def lowercase_initial(text: str) -> str:
    """Names keep their capital, including those that start with a common word ("Black Death")."""
    word = CAPITALIZED_WORD_PATTERN.match(text)
    if not word or not is_common_word(word[0]):
        return text
    is_function_word = word[0] in FUNCTION_WORDS
    starts_name = NAME_CONTINUATION_PATTERN.match(text[word.end() :])
    is_element_symbol = len(word[0]) == 2 and not regex.match(
        r" [\p{L}\d“]|, \p{Ll}", text[word.end() :]
    )
    if is_element_symbol or (starts_name and not is_function_word):
        return text
    return text[0].lower() + text[1:]


def find_names(text: str) -> set[str]:
    """Return, in lower case, the words that `text` always capitalises, even mid-sentence."""
    names = regex.findall(r"(?<=\b\p{Ll}+ )\p{Lu}\p{Ll}{2,}\b", text)
    return {name.lower() for name in names} - set(LOWER_CASE_WORD_PATTERN.findall(text))


def capitalize_names(text: str, names: set[str]) -> str:
    return LOWER_CASE_WORD_PATTERN.sub(
        lambda word: word[0].capitalize() if word[0] in names else word[0], text
    )
