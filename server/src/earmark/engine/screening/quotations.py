"""Finds the parts of a text that are someone else's words."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from earmark.engine.screening.patterns import compile_phrase_list
from earmark.engine.screening.tokenization import tokenize_text

MARKED_QUOTATION_PATTERN = re.compile(
    r"""
    ["“] [^"“”]{1,400} ["”]
    | (?<!\w) ['‘] (?: [^'‘’\n] | (?<=\w)['’](?=\w) ){1,400} ['’] (?!\w)
    """,
    re.VERBOSE,
)
# Markdown block quotes, and reported or denied statements up to any "but I".
UNMARKED_QUOTATION_PATTERN = re.compile(
    r"""
    ^[ \t]*> .*
    | (?<!\b[Ii]\ ) \b
      (?: says | said | shouts | cries | threatens | declares | chants? | tells | thinks | thought
        | believed? | claim(?:s|ed)? | argued? | [Nn]ot\ all | [Ss]tereotypes? | [Mm]yth )
      \b (?!\ me\b) (?: (?!\bbut\ [Ii](?:m|ve)?\b) [^.!?\n] )*
    """,
    re.VERBOSE | re.MULTILINE,
)
BLANK = "\0"
BLANK_RUN_PATTERN = re.compile(f"{BLANK}+")
SENTENCE_PATTERN = re.compile(r"(?:\be\.g\.?|[^.!?\n])+")


@dataclass(frozen=True)
class MarkedQuotation:
    offsets: range
    words: str
    is_introduced: bool


@dataclass(frozen=True)
class QuotationOffsets:
    """Character offsets of quoted text. Each set is a subset of the one before it."""

    # In quotation marks, a block quote or reported speech.
    quoted: set[int]
    # In quotation marks.
    marked: set[int]
    # In quotation marks and introduced by its sentence, as in `Job: "..."`.
    cited: set[int]


def normalize_words(text: str) -> str:
    return " ".join(token.word for token in tokenize_text(text))


def find_marked_quotations(text: str) -> Iterator[MarkedQuotation]:
    """Skip the writer's own speech, as in `I told her "..."`, which can be a disclosure."""
    # Blanking keeps the offsets, and hides the pronouns and full stops inside quotation marks.
    blanked_text = MARKED_QUOTATION_PATTERN.sub(lambda match: BLANK * len(match[0]), text)
    own_voice_pattern = compile_phrase_list("{own_voice}")
    for sentence in SENTENCE_PATTERN.finditer(blanked_text):
        if BLANK not in sentence[0] or own_voice_pattern.search(normalize_words(sentence[0])):
            continue
        is_introduced = any(map(str.isalpha, sentence[0].partition(BLANK)[0]))
        for match in BLANK_RUN_PATTERN.finditer(blanked_text, *sentence.span()):
            yield MarkedQuotation(
                offsets=range(*match.span()),
                words=normalize_words(text[match.start() : match.end()]),
                is_introduced=is_introduced,
            )


def find_quotation_offsets(text: str) -> QuotationOffsets:
    quotations = list(find_marked_quotations(text))
    # Lyrics repeat a citation on a line of its own.
    cited_words = {quotation.words for quotation in quotations if quotation.is_introduced}
    citations = [quotation for quotation in quotations if quotation.words in cited_words]
    marked = {offset for quotation in quotations for offset in quotation.offsets}
    unmarked_matches = UNMARKED_QUOTATION_PATTERN.finditer(text)
    return QuotationOffsets(
        quoted=marked.union(*(range(*match.span()) for match in unmarked_matches)),
        marked=marked,
        cited={offset for citation in citations for offset in citation.offsets},
    )
