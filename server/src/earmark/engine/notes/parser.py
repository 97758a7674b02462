import re

from earmark.engine.notes.types import (
    Fact,
    FactKind,
    ParsedNotes,
    Passage,
    UnusableNotesError,
    UnusableNotesReason,
)

SENTENCE_PATTERN = re.compile(r"[A-Za-z].*?(?=[.!?]\s|[.!?]?\s*$)", re.MULTILINE)


def parse_notes(notes: str) -> ParsedNotes:
    facts = []
    for sentence in SENTENCE_PATTERN.finditer(notes):
        text = " ".join(sentence[0].replace("*", "").split())
        if len(text.split()) < 3 or re.search(r"https?:|[|\\{\[]", text):
            continue
        key_term = max(re.finditer(r"\w+", text), key=lambda word: len(word[0]))
        passage = Passage((sentence.span(),), ())
        facts.append(Fact(text, FactKind.STATEMENT, passage, key_term.span(), 1.0, True))
    if not facts:
        raise UnusableNotesError(UnusableNotesReason.NO_FACTS)
    return ParsedNotes(tuple(facts), (), is_sensitive=False)
