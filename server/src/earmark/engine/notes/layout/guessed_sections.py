"""Where a section ends when no bullet, indent or blank line shows it.

A wrong heading makes a false fact, so such a section ends at the first line that may have a
subject of its own. Lines that follow move up to the level of the heading.
"""

from collections.abc import Iterator, Sequence

import regex

from earmark.engine.notes.english.lexicon import count_words, get_content_lemmas
from earmark.engine.notes.english.phrases import Shape, analyze_phrase
from earmark.engine.notes.english.references import is_name
from earmark.engine.notes.english.shorthand import expand_shorthand
from earmark.engine.notes.layout.lines import Block
from earmark.engine.notes.layout.plain_titles import (
    ASPECTS,
    COMPARED_TOPICS,
    DEPENDENT_START_PATTERN,
    DESCRIPTIVE_ADJECTIVES,
    MAX_ANALYZED_LENGTH,
    is_aspect_name,
    is_compared_topic,
)

LABEL_END_PATTERN = regex.compile(r":| [-–=] ")


def trim_guessed_sections(blocks: Sequence[Block], *, is_root: bool = True) -> Iterator[Block]:
    for index, block in enumerate(blocks):
        children = list(trim_guessed_sections(block.children, is_root=False))
        end = len(children)
        if block.line.is_guessed_heading:
            start = _count_certain_lines(blocks, index, is_root=is_root)
            end = next((i for i in range(start, end) if _has_own_subject(children[i], block)), end)
        yield Block(block.line, children[:end])
        yield from children[end:]


def _count_certain_lines(blocks: Sequence[Block], index: int, *, is_root: bool) -> int:
    """Compared topics run up to the next one, and the last is as long as the one before it."""
    heading = blocks[index].line
    aspect_indexes = [
        child_index
        for child_index, child in enumerate(blocks[index].children)
        if is_aspect_name(child.line.text.rstrip(":"))
    ]
    if aspect_indexes:
        return aspect_indexes[-1]  # "Causes" needs the heading above it.
    if not is_compared_topic(heading.text):
        is_title = is_root and index == 0 and not is_name(heading.text) and blocks[index].children
        return 0 if is_title and _is_complete(blocks[index].children[0].line.text) else 1
    if index + 1 < len(blocks) and is_compared_topic(blocks[index + 1].line.text):
        return len(blocks[index].children)
    follows_peer = index > 0 and is_compared_topic(blocks[index - 1].line.text)
    return len(blocks[index - 1].children) if follows_peer else 1


def _is_complete(text: str) -> bool:
    shape = analyze_phrase(expand_shorthand(text[:MAX_ANALYZED_LENGTH])).shape
    return shape in {Shape.CLAUSE, Shape.EQUATION} or LABEL_END_PATTERN.search(text) is not None


def _has_own_subject(block: Block, heading: Block) -> bool:
    line = block.line
    text = expand_shorthand(line.text[:MAX_ANALYZED_LENGTH])
    name = LABEL_END_PATTERN.split(text, maxsplit=1)[0]
    if not line.is_plain or is_aspect_name(name):
        return False
    phrase = analyze_phrase(text)
    if DEPENDENT_START_PATTERN.match(text) or not phrase.tokens:
        return False
    if get_content_lemmas(heading.line.text) <= get_content_lemmas(phrase.subject):
        return False
    first_token = phrase.tokens[0]
    starts_with_term = first_token.is_name or COMPARED_TOPICS.starts_text(text)
    is_about_work = text.lower().startswith(("written", "published"))
    if _is_complete(text) or is_about_work:
        return True
    if phrase.shape is not Shape.NOUN_PHRASE:
        # "Retained profit" is a term, unless the heading is a person who retained it.
        return bool(regex.fullmatch(r"\w+ed \p{Ll}+(?<!ly)", text)) and not is_name(
            heading.line.text
        )
    is_listed = ASPECTS.starts_text(heading.line.text)
    is_attribute = DESCRIPTIVE_ADJECTIVES.starts_text(text) or first_token.tag in {"CD", "DT"}
    has_value = (
        count_words(text) <= 3 and regex.search(r"\b\d{1,3}\b", text) and not starts_with_term
    )
    return not (is_listed or is_attribute or has_value)
