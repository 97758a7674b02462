import regex

from earmark.engine.notes.english.word_lists import WordList

STANCES = WordList("stances")
LEAD_IN_END_PATTERN = regex.compile(
    r"(?ir)(?<=\S )(?:that|to|by|of|from|with|in|into|on|as|for|because|if|when|is|are|was|were"
    r"|has|have|had|can|cannot|must|should|would|will|could|be|not|never|\w+n't)$"
    r"|(?<!(?:is|are|be|was|were|of) )\b"
    r"(?:includ(?:es?|ed|ing)|believe[sd]?|argue[sd]?|claimed|thinks?|thought|contains?)$"
)
# "What the cell is made of" ends with a preposition, but is complete.
STRANDING_PATTERN = regex.compile(r"(?i)\b(?:how|what|where|which|who)\b")


def ends_mid_sentence(text: str) -> bool:
    """Return whether the items below `text` complete it: "Quakers believe that"."""
    is_complete = text in STANCES or (STRANDING_PATTERN.search(text) and not text.endswith("that"))
    return LEAD_IN_END_PATTERN.search(text) is not None and not is_complete
