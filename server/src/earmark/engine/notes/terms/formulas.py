"""The sides of equations, and chemical formulae, as candidates."""

from collections.abc import Iterator

import regex

from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.terms.types import Candidate, CandidateKind

RESULT_SCORE = 9.0
INLINE_RESULT_SCORE = 5.5
EXPRESSION_SCORE = 4.5
MAX_RESULT_WORD_COUNT = 11

RESULT_PATTERN = regex.compile(
    r"(?<=[=≈→⇌∝] |[→⇌] \(\p{L}+\) )(?!(?<=[→⇌] )\(\p{L}+\) )[^=≈→⇌∝]+?"
    r"(?=$|[,.;] | (?:where|on|for|since|when|if|that|so|which|because|and \S+ =) "
    r"|(?<![+−×÷/]) \(\p{L}{3,}[ )])"
)
# A term of a formula has no word of three letters, other than a function.
OPERAND = (
    r"(?!(?:is|of|to|in|on|at|so|if|or|as|by|it|an|be)\b)(?:sin|cos|tan|log|(?!\p{Ll}{3})[^\s,;:])+"
)
EXPRESSION = rf"{OPERAND}(?: [+−×÷/±] [^\s,;:]+)*(?<!\.)(?![^\s,;:.])"
INLINE_RESULT_PATTERN = regex.compile(rf"(?<=[=≈⇌∝] ){EXPRESSION}")
EXPRESSION_PATTERN = regex.compile(rf"(?<![^\s,]){EXPRESSION}")
# Subscripts, charges, bonds, operators and Greek letters tell a formula from a word or a number.
SYMBOL_PATTERN = regex.compile(
    r"[₀-₉ₙ⁺⁻²³√^=×÷\p{Greek}]|\p{Lu}\p{Ll}?\d|\p{Lu}[-≡]\p{Lu}\b|(?<!\S)-[CON]\p{Lu}|\w\("
)


def find_formula_candidates(text: str, *, is_equation: bool) -> Iterator[Candidate]:
    result = RESULT_PATTERN.search(text) if is_equation else None
    if result and count_words(result[0]) <= MAX_RESULT_WORD_COUNT:
        yield Candidate(*result.span(), CandidateKind.FORMULA, RESULT_SCORE)
    if not SYMBOL_PATTERN.search(text):
        return
    for match in INLINE_RESULT_PATTERN.finditer(text):
        yield Candidate(*match.span(), CandidateKind.FORMULA, INLINE_RESULT_SCORE)
    for match in EXPRESSION_PATTERN.finditer(text):
        if len(match[0]) > 1 and SYMBOL_PATTERN.search(match[0]):
            yield Candidate(*match.span(), CandidateKind.FORMULA, EXPRESSION_SCORE)
