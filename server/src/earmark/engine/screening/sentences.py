"""Groups the words of a text into the sentences that rules and classifier read."""

import re
from dataclasses import dataclass

from earmark.engine.screening.quotations import find_quotation_offsets
from earmark.engine.screening.tokenization import Token, tokenize_text

MAX_SENTENCE_WORD_COUNT = 40
LINE_BREAK_PATTERN = re.compile(r"[\n\r\v\f\u2028\u2029]")
SENTENCE_END_PATTERN = re.compile(r"[.!?…][^\w\s]{0,3}\s")
# After these words, "I" is a Roman numeral.
NUMERAL_PREFIX_PATTERN = re.compile(
    r"\b((?:war|act|scene|part|type|phase|meiosis|mary|elizabeth|charles|james|edward|henry"
    r"|william|richard|nicholas|alexander|francis|napoleon|wilhelm) )i\b(?! (?:will|am|want)\b)"
)


@dataclass(frozen=True)
class Sentence:
    """`text` is lower-case words joined by single spaces; `unquoted_text` omits quotations."""

    text: str
    unquoted_text: str
    # Omits only the quotations that are citations.
    uncited_text: str
    has_marked_quotation: bool
    # True when only a line break precedes the sentence, as in hard-wrapped text and lyrics.
    is_continuation: bool


def group_tokens(text: str) -> list[tuple[str, list[Token]]]:
    """Return the tokens of each sentence, with the characters that precede the sentence."""
    groups: list[tuple[str, list[Token]]] = []
    previous_end = 0
    for token in tokenize_text(text):
        separator = text[previous_end : token.span[0]]
        is_boundary = LINE_BREAK_PATTERN.search(separator) or SENTENCE_END_PATTERN.search(separator)
        if not groups or is_boundary or len(groups[-1][1]) == MAX_SENTENCE_WORD_COUNT:
            groups.append((separator, []))
        groups[-1][1].append(token)
        previous_end = token.span[1]
    return groups


def join_words(tokens: list[Token]) -> str:
    return NUMERAL_PREFIX_PATTERN.sub(r"\g<1>1st", " ".join(token.word for token in tokens))


def split_sentences(text: str) -> list[Sentence]:
    offsets = find_quotation_offsets(text)
    return [
        Sentence(
            text=join_words(tokens),
            unquoted_text=join_words([t for t in tokens if t.span[0] not in offsets.quoted]),
            uncited_text=join_words([t for t in tokens if t.span[0] not in offsets.cited]),
            has_marked_quotation=any(t.span[0] in offsets.marked for t in tokens),
            is_continuation=separator.isspace(),
        )
        for separator, tokens in group_tokens(text)
    ]
