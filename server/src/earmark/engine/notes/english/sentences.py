"""Splitting of a block into sentences, and of a long sentence into independent clauses."""

from collections.abc import Iterator
from itertools import islice, pairwise

import regex
import sentencex

from earmark.engine.notes.english.lexicon import count_words, is_dictionary_word, is_technical_word
from earmark.engine.notes.english.phrases import PREPOSITIONS, SUBORDINATORS, Shape, analyze_phrase
from earmark.engine.notes.english.references import find_dangling_reference
from earmark.engine.notes.english.shorthand import expand_shorthand, load_shorthand
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.source_text import UNREADABLE_MARK, SourceText

MAX_UNSPLIT_WORD_COUNT = 12
MIN_CLAUSE_WORD_COUNT = 3
MAX_CLAUSE_LENGTH = 400
MAX_SINGABLE_WORD_COUNT = 30
MAX_BOUNDARY_COUNT = 16
GOVERNING_WORDS = WordList("reporting_words", "condition_words")

SENTENCE_END_PATTERN = regex.compile(r"[.!?…]\W*$")
# The number of an item in "causes: 1. debt 2. drought".
INLINE_NUMBER_PATTERN = regex.compile(r"(?:^|[:,-] )1\.(?!\d)(?:.* [2-9]\.)? $")
NAMED_EQUATION_PATTERN = regex.compile(r"\p{L}{4}[\p{L} ]{0,30} = ")
CLAUSE_START_PATTERN = regex.compile(r"(?:so|but|he|she|it|they|there|this|these|the) (?!that)")

EXTRA_BOUNDARIES = (
    # A question, answer, myth or fact on the same line as the one before it.
    r"(?<=\S )(?=(?:Q\d*|Ans|Answer|Fact|Myth|Reality):)|(?=A:)(?<=^Q\d*[:.].{1,300} )",
    r"(?<=^[^“\"(]{1,300}\w\?)(?=[ \p{L}])",
    # A full stop after a unit or numeral, which sentencex takes for an initial: "37°C. The".
    r"(?<=\d ?°?[A-Z]\. |\b(?:vitamin|[A-Z][a-z]+) [A-DIVX]\. )(?=(?:The|It|This|He|They) )",
    # A full stop with no space after it.
    r"(?<=\p{Ll}{3}\.)(?=\p{Lu}\p{Ll}+ )",
    # A verdict on the claim before it.
    r"(?=(?i:true|false)\b(?! \p{Ll})|[TF]$)(?<=(?:\S+ ){2}\S+(?: [-–—→]| ->|:) )",
    r"(?=\((?i:true|false)\)|\([TF]\)(?![,;]| \p{Ll})"
    r"|(?<!(?:is|=|or|returns) )(?:TRUE|FALSE)\b|[✓✗]$)(?<=(?:\S+ ){3})",
)
EXTRA_BOUNDARY_PATTERN = regex.compile("|".join(EXTRA_BOUNDARIES))
# After these, (T) and (F) are symbols and not verdicts.
SYMBOL_NAME_PATTERN = regex.compile(
    r"(?i)(?:force|frequency|friction|farad|fahrenheit|fluorine|length|period|time|temperature"
    r"|tension|tesla|thrust|thymine|tonne|torque)s? (?=\([tf]\))"
)
CLAUSE_BOUNDARY_PATTERN = regex.compile(
    r"(?:\([^()]{0,300}\)|“[^“”]{0,600}”|\"[^\"]{0,600}\")(*SKIP)(*FAIL)"
    r"|[;:] |, (?:and|whereas|while) |, | and "
)
LEADING_OPERATOR_PATTERN = regex.compile(r"[+×÷=)→]|->")


def split_sentences(block: SourceText) -> list[SourceText]:
    starts = {
        boundary["start_index"]
        for boundary in sentencex.get_sentence_boundaries("en", block.text)
        if _can_start_sentence(block.text, boundary["start_index"])
    }
    starts |= {match.start() for match in EXTRA_BOUNDARY_PATTERN.finditer(block.text)}
    starts -= {match.end() for match in SYMBOL_NAME_PATTERN.finditer(block.text)}
    bounds = pairwise(sorted({0, *starts, len(block)}))
    sentences = (block[start:end].strip_characters() for start, end in bounds)
    return [clause for sentence in sentences if sentence for clause in _split_clauses(sentence)]


def _can_start_sentence(text: str, index: int) -> bool:
    """sentencex also splits a formula, at an ellipsis or at a number before a bracket."""
    follows_sentence = SENTENCE_END_PATTERN.search(text[max(0, index - 12) : index])
    is_operator = LEADING_OPERATOR_PATTERN.match(text[index : index + 2])
    if INLINE_NUMBER_PATTERN.search(text[max(0, index - MAX_CLAUSE_LENGTH) : index]):
        return False
    return bool(follows_sentence) and not is_operator and not _follows_abbreviation(text, index)


def _follows_abbreviation(text: str, index: int) -> bool:
    word = regex.search(r"([\w.']+)\. $", text[max(0, index - 12) : index])
    if not word:
        return False
    if regex.fullmatch(r"[QA]\d*", word[1]) and text[: index - len(word[0])][-2:] in {
        "",
        "? ",
        ". ",
    }:
        return True
    lower_word = word[1].lower().rstrip(".")
    is_abbreviation = "." in lower_word.strip(".0123456789") or lower_word in load_shorthand()
    is_clipped = regex.fullmatch(r"\p{L}\p{Ll}{1,3}", word[1]) and not is_dictionary_word(word[1])
    is_prefix = (
        is_abbreviation
        or (bool(is_clipped) and is_technical_word(word[1]))
        or lower_word in {"c", "no", "p", "pg", "min", "max"}
    )
    return lower_word in {"e.g", "eg", "i.e", "ie", "v", "vs"} or (
        is_prefix and not text[index : index + 1].isupper()
    )


def _split_clauses(sentence: SourceText) -> Iterator[SourceText]:
    start = 0
    for boundary in islice(CLAUSE_BOUNDARY_PATTERN.finditer(sentence.text), MAX_BOUNDARY_COUNT):
        left = sentence.text[start : boundary.start()]
        right = sentence.text[boundary.end() : boundary.end() + MAX_CLAUSE_LENGTH]
        if len(left) <= MAX_CLAUSE_LENGTH and _can_split(left, boundary[0], right):
            yield sentence[start : boundary.start()]
            start = boundary.end()
    yield sentence[start:]


def _can_split(left: str, separator: str, right: str) -> bool:
    """A condition or an attribution on the left may also govern the right."""
    if separator + right == f": {UNREADABLE_MARK}":
        is_lead_in = regex.search(r"\b(?:is|are|by|as|equation|formula)$", left)
        return not is_lead_in and analyze_phrase(left).shape is Shape.CLAUSE
    if count_words(left.rpartition(";")[2]) < MIN_CLAUSE_WORD_COUNT or GOVERNING_WORDS.occurs_in(
        left
    ):
        return False
    if all(NAMED_EQUATION_PATTERN.match(side) for side in (left, right)):
        return separator in {", ", "; "}
    word_count = count_words(left) + count_words(right)
    if word_count <= MAX_UNSPLIT_WORD_COUNT or regex.search(r"[:–]| - ", left):
        return False
    if word_count > MAX_SINGABLE_WORD_COUNT and _is_loose_boundary(left, separator, right):
        return True
    return _is_closed_clause(left, separator) and _is_independent_clause(right, separator)


def _is_loose_boundary(left: str, separator: str, right: str) -> bool:
    """The right side may depend on the left; it is then read like any dependent sentence."""
    has_clause_start = CLAUSE_START_PATTERN.match(right) is not None
    is_marked = has_clause_start or separator not in {", ", " and "}
    if not is_marked or PREPOSITIONS.starts_text(left):
        return False
    # After a second comma, the words between the two may open the right side.
    if separator == ", " and "," in left and not right.startswith(("so ", "but ")):
        return False
    first_clause = right if has_clause_start else regex.split(r", | and ", right, maxsplit=1)[0]
    phrase = analyze_phrase(expand_shorthand(first_clause))
    if phrase.shape is not Shape.CLAUSE or not (has_clause_start or phrase.subject):
        return False
    return analyze_phrase(expand_shorthand(left)).shape is Shape.CLAUSE


def _is_closed_clause(text: str, separator: str) -> bool:
    """An opening phrase or a subordinate clause may extend over the clause that follows."""
    has_subordinate_clause = SUBORDINATORS.occurs_in(text) or regex.search(r"\b(?:so|as)\b", text)
    if separator == ": " or (separator != "; " and has_subordinate_clause):
        return False
    if separator in {", ", " and "} and regex.search(r",|\b(?:between|both)\b", text):
        return False
    phrase = analyze_phrase(expand_shorthand(text))
    starts_with_subject = phrase.subject and phrase.text.startswith(phrase.subject)
    return phrase.shape is Shape.CLAUSE and bool(
        starts_with_subject or phrase.tokens[0].tag == "PRP"
    )


def _is_independent_clause(text: str, separator: str) -> bool:
    phrase = analyze_phrase(expand_shorthand(text))
    if not phrase.subject or not phrase.text.startswith(phrase.subject) or not phrase.complement:
        return False
    # After a bare comma or "and", a noun may be the next item of a list instead of a subject.
    if separator in {", ", " and "} and not regex.match(r"(?i)the (?!.* and )", phrase.subject):
        return False
    has_pronoun = any(token.tag in {"PRP", "PRP$"} for token in phrase.tokens[:12])
    return not has_pronoun and find_dangling_reference(phrase) is None
