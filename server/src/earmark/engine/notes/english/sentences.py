"""Splitting of a block into sentences, and of a long sentence into independent clauses."""

from collections.abc import Iterator
from itertools import pairwise

import regex
import sentencex

from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.english.phrases import SUBORDINATORS, Shape, analyze_phrase
from earmark.engine.notes.english.references import find_dangling_reference
from earmark.engine.notes.english.shorthand import expand_shorthand, load_shorthand
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.layout.source_text import UNREADABLE_MARK, SourceText

MAX_UNSPLIT_WORD_COUNT = 12
MIN_CLAUSE_WORD_COUNT = 3
MAX_CLAUSE_LENGTH = 400
REPORTING_WORDS = WordList("reporting_words")

EXTRA_BOUNDARY_PATTERN = regex.compile(
    r"(?<=\S )(?=(?:Q\d*|Ans|Answer|Fact|Myth|Reality):)|(?<=^Q\d*[:.].{1,300} )(?=A:)"
    r"|(?<=^[^“\"(]{1,300}\w\?)(?=[ \p{L}])"
    r"|(?<=\d ?°?[A-Z]\. |\b(?:[Ww]ar|[Vv]itamin|[A-Z][a-z]+) [A-DIVX]\. )(?=(?:The|It|This|He|They) )"
    r"|(?<=\p{Ll}{3}\.)(?=\p{Lu}\p{Ll}+ )"
    r"|(?<=(?:\S+ ){2}\S+(?: [-–—→]| ->|:) )(?=(?i:true|false)\b(?! or| \p{Ll})|[TF]$)"
    r"|(?<=(?:\S+ ){3})(?=\((?i:true|false|t|f)\)|(?<!(?:is|=|or|returns) )(?:TRUE|FALSE)\b|[✓✗]$)"
    rf"|(?<=\w: )(?={UNREADABLE_MARK}$)"
)
CLAUSE_BOUNDARY_PATTERN = regex.compile(
    r"(?:\([^()]{0,300}\)|“[^“”]{0,600}”|\"[^\"]{0,600}\")(*SKIP)(*FAIL)"
    r"|; |, (?:and|whereas|while) |, | and "
)


def split_sentences(block: SourceText) -> list[SourceText]:
    starts = {
        boundary["start_index"]
        for boundary in sentencex.get_sentence_boundaries("en", block.text)
        if not _follows_abbreviation(block.text, boundary["start_index"])
    }
    starts |= {match.start() for match in EXTRA_BOUNDARY_PATTERN.finditer(block.text)}
    bounds = pairwise(sorted({0, *starts, len(block)}))
    sentences = (block[start:end].strip_characters() for start, end in bounds)
    return [clause for sentence in sentences if sentence for clause in _split_clauses(sentence)]


def _follows_abbreviation(text: str, index: int) -> bool:
    word = regex.search(r"([\w.']+)\. $", text[max(0, index - 12) : index])
    if not word:
        return False
    is_abbreviation = "." in word[1].strip(".0123456789") or word[1].lower() in load_shorthand()
    is_number_prefix = word[1].lower() in {"c", "no", "p", "pg"} and not text[index].isupper()
    return is_number_prefix or (is_abbreviation and not text[index].isupper())


def _split_clauses(sentence: SourceText) -> Iterator[SourceText]:
    boundaries = list(CLAUSE_BOUNDARY_PATTERN.finditer(sentence.text))
    start = 0
    if count_words(sentence.text) > MAX_UNSPLIT_WORD_COUNT:
        for boundary in boundaries:
            if boundary.start() - start > MAX_CLAUSE_LENGTH:
                break
            left = sentence.text[start : boundary.start()]
            right = sentence.text[boundary.end() : boundary.end() + MAX_CLAUSE_LENGTH]
            if _is_closed_clause(left, boundary[0]) and _is_independent_clause(right, boundary[0]):
                yield sentence[start : boundary.start()]
                start = boundary.end()
    yield sentence[start:]


def _is_closed_clause(text: str, separator: str) -> bool:
    """A condition, attribution or opening phrase may also govern the clause that follows."""
    if count_words(text) < MIN_CLAUSE_WORD_COUNT or REPORTING_WORDS.occurs_in(text):
        return False
    has_subordinate_clause = SUBORDINATORS.occurs_in(text) or regex.search(
        r"\b(?:since|so|as)\b", text
    )
    if regex.search(r"[:–]| - ", text) or (separator != "; " and has_subordinate_clause):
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
