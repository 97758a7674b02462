"""Multiple-choice questions, in which every option but one is false."""

from collections.abc import Sequence
from dataclasses import replace

import regex

from earmark.engine.notes.layout.lines import Block, MarkerStyle

LETTER_PATTERN = regex.compile(r"(?i)\(?([a-e])[.):]?(?: |$)")
ANSWER_PATTERN = regex.compile(r"(?i)(?:correct )?(?:ans|answer)(?: is)?[:.= -]+\(?([a-e])\)?")
CORRECT_MARK_PATTERN = regex.compile(r"(?i) *(?:✓|\(correct\)|[-–] correct|<-+ *\w*|←)$")


def has_options(blocks: Sequence[Block]) -> bool:
    return [_get_letter(block) for block in blocks[:2]] == ["a", "b"]


def find_correct_option(blocks: Sequence[Block]) -> Block | None:
    """Return the one option that has a tick or is named by an "Answer: b" line, as plain text."""
    answers = (ANSWER_PATTERN.fullmatch(block.line.text) for block in blocks)
    answer_letters = {answer[1].lower() for answer in answers if answer}
    correct_lines = [
        block.line
        for block in blocks
        if _get_letter(block) in answer_letters or CORRECT_MARK_PATTERN.search(block.line.text)
    ]
    if len(correct_lines) != 1:
        return None
    (line,) = correct_lines
    letter = None if line.marker else LETTER_PATTERN.match(line.text)
    content = line.content[letter.end() if letter else 0 :].replace_matches(
        CORRECT_MARK_PATTERN, ""
    )
    return Block(replace(line, content=content)) if content else None


def _get_letter(block: Block) -> str | None:
    line = block.line
    letter = LETTER_PATTERN.match(
        line.marker if line.marker_style is MarkerStyle.LETTER else line.text
    )
    return letter[1].lower() if letter else None
