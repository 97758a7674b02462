"""Where a section ends when no bullet, indent or blank line shows it.

A wrong heading makes a false fact, so such a section ends at the first line that may have a
subject of its own. Lines that follow move up to the level of the heading.
"""

from collections.abc import Iterator, Sequence

import regex

from earmark.engine.notes.english.comparisons import are_compared_topics, is_compared_topic
from earmark.engine.notes.english.lexicon import count_words, get_content_lemmas
from earmark.engine.notes.english.phrases import Shape, analyze_phrase, reports_quantity
from earmark.engine.notes.english.references import is_name
from earmark.engine.notes.english.shorthand import expand_shorthand
from earmark.engine.notes.layout.lines import Block
from earmark.engine.notes.layout.plain_titles import (
    ASPECTS,
    DEPENDENT_START_PATTERN,
    DESCRIPTIVE_ADJECTIVES,
    MAX_ANALYZED_LENGTH,
    is_aspect_name,
    is_case_study,
)

LABEL_END_PATTERN = regex.compile(r":| [-–=] ")


def trim_guessed_sections(blocks: Sequence[Block], *, is_root: bool = True) -> Iterator[Block]:
    for index, block in enumerate(blocks):
        children = list(trim_guessed_sections(block.children, is_root=False))
        section = Block(block.line, children)
        end = (
            _find_end(section, blocks, index, is_root=is_root)
            if block.line.is_guessed_heading
            else len(children)
        )
        yield Block(block.line, children[:end])
        yield from children[end:]


def _find_end(section: Block, siblings: Sequence[Block], index: int, *, is_root: bool) -> int:
    certain_count = _count_certain_lines(siblings, index, is_root=is_root)
    # "Context" after the last of several characters is not that character's.
    previous_children = siblings[index - 1].children if index else []
    rejects_aspects = bool(previous_children) and not any(map(_is_aspect, previous_children))
    for child_index, child in enumerate(section.children):
        if _is_rival(child, section) or (rejects_aspects and child_index > 0 and _is_aspect(child)):
            return child_index
        if child_index >= certain_count and _has_own_subject(child, section):
            return child_index
    return len(section.children)


def _is_aspect(block: Block) -> bool:
    return is_aspect_name(block.line.text.rstrip(":"))


def _count_certain_lines(blocks: Sequence[Block], index: int, *, is_root: bool) -> int:
    """Compared topics run up to the next one, and the last is as long as the one before it."""
    heading, children = blocks[index].line.text, blocks[index].children
    aspect_indexes = [
        child_index for child_index, child in enumerate(children) if _is_aspect(child)
    ]
    if aspect_indexes:
        return aspect_indexes[-1]  # "Causes" needs the heading above it.
    if index + 1 < len(blocks) and _are_compared(blocks[index], blocks[index + 1]):
        return len(children)
    if index > 0 and _are_compared(blocks[index - 1], blocks[index]):
        return max(1, _count_parallel_lines(blocks[index - 1].children, children))
    is_title = is_root and index == 0 and not (is_name(heading) or is_compared_topic(heading))
    return 0 if is_title and children and _is_complete(children[0].line.text) else 1


def _count_parallel_lines(previous_blocks: Sequence[Block], blocks: Sequence[Block]) -> int:
    """The parallel ends at a line that has a label where the previous section had none."""
    for index, (previous, block) in enumerate(zip(previous_blocks, blocks, strict=False)):
        if _has_label(block) and not _has_label(previous):
            return index
    return len(previous_blocks)


def _are_compared(first: Block, second: Block) -> bool:
    texts = first.line.text, second.line.text
    return are_compared_topics(*texts) or (bool(second.children) and all(map(is_case_study, texts)))


def _is_rival(block: Block, heading: Block) -> bool:
    """Under a dated heading, a line with another name and date is another event."""
    name = LABEL_END_PATTERN.split(block.line.text, maxsplit=1)[0]
    return is_case_study(heading.line.text) and is_case_study(name) and not block.children


def _has_label(block: Block) -> bool:
    return LABEL_END_PATTERN.search(block.line.text) is not None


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
    if is_case_study(heading.line.text) and reports_quantity(phrase):
        return False
    if get_content_lemmas(heading.line.text) <= get_content_lemmas(phrase.subject):
        return False
    first_token = phrase.tokens[0]
    starts_with_term = first_token.is_name or is_compared_topic(first_token.text)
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
