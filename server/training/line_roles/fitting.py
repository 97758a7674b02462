"""Fits the conditional random field on several layouts of each example."""

import random
from collections.abc import Iterator, Sequence
from dataclasses import replace
from pathlib import Path

import pycrfsuite

from earmark.engine.notes.layout.line_features import build_features
from earmark.engine.notes.layout.line_roles import LineRole
from earmark.engine.notes.layout.lines import Line
from earmark.engine.notes.layout.source_text import SourceText
from earmark.engine.notes.layout.syllabus_topics import find_topic_groups
from training.line_roles.dataset import HEADING_ROLES, Example

TRAINER_PARAMETERS = {
    "c1": 1.0,
    "c2": 22.0,
    "max_iterations": 120,
    "feature.possible_states": True,
    "feature.possible_transitions": True,
}
# The topic list covers the examples better than it covers other notes.
UNLISTED_TOPIC_PROBABILITY = 0.25
EXCERPT_COUNT = 2
OPENING_ROLES = {LineRole.TITLE, LineRole.TOPIC, LineRole.INDEPENDENT}
ITEM_ROLES = {LineRole.FIRST_ITEM, LineRole.ITEM}
BLANK_LINE_PROBABILITIES = {
    LineRole.TITLE: 0.9,
    LineRole.TOPIC: 0.9,
    LineRole.ASPECT: 0.6,
    LineRole.FIRST_ITEM: 0.08,
    LineRole.ITEM: 0.04,
    LineRole.DETAIL: 0.0,
    LineRole.INDEPENDENT: 0.5,
}


def fit_model(examples: Sequence[Example], model_path: Path) -> None:
    generator = random.Random(0)

    def find_groups(text: str) -> frozenset[int]:
        is_unlisted = generator.random() < UNLISTED_TOPIC_PROBABILITY
        return frozenset() if is_unlisted else find_topic_groups(text)

    trainer = pycrfsuite.Trainer(params=TRAINER_PARAMETERS, verbose=False)
    for example in examples:
        excerpts = [_take_excerpt(example, generator) for _ in range(EXCERPT_COUNT)]
        samples = [(lines, example.roles) for lines in _list_layouts(example, generator)]
        samples += [(_build_lines(excerpt.texts), excerpt.roles) for excerpt in excerpts]
        for lines, roles in samples:
            trainer.append(build_features(lines, find_groups), list(map(str, roles)))
    trainer.train(str(model_path))


def _list_layouts(example: Example, generator: random.Random) -> Iterator[list[Line]]:
    yield _build_lines(example.texts)
    yield _build_lines(_swap_case(example.texts))
    yield _build_lines(_emphasize_headings(example, generator))
    yield _add_blank_lines(example, generator)
    yield _mark_headings(example, generator, marked_probability=0.35)
    yield _mark_headings(example, generator, marked_probability=0.97)


def _take_excerpt(example: Example, generator: random.Random) -> Example:
    """Return a run of lines that starts with no item and ends with no heading."""
    roles = example.roles
    start = generator.choice(
        [index for index, role in enumerate(roles[:-1]) if role in OPENING_ROLES]
    )
    end = generator.choice(
        [
            index + 1
            for index, role in enumerate(roles)
            if index > start and role not in HEADING_ROLES
        ]
    )
    return Example(example.texts[start:end], roles[start:end])


def _build_lines(texts: Sequence[str]) -> list[Line]:
    return [Line(SourceText.from_notes(text)) for text in texts]


def _swap_case(texts: Sequence[str]) -> list[str]:
    """A phone keyboard capitalises every line or none."""
    if texts[-1][0].isupper():
        return [text.lower() for text in texts]
    return [text[0].upper() + text[1:] for text in texts]


def _emphasize_headings(example: Example, generator: random.Random) -> list[str]:
    emphasize = generator.choice([str.upper, str.title, str])
    return [
        emphasize(text) if role in HEADING_ROLES and generator.random() < 0.7 else text
        for text, role in zip(example.texts, example.roles, strict=True)
    ]


def _add_blank_lines(example: Example, generator: random.Random) -> list[Line]:
    first_line, *lines = _build_lines(example.texts)
    return [
        first_line,
        *(
            replace(line, follows_blank_line=generator.random() < BLANK_LINE_PROBABILITIES[role])
            for line, role in zip(lines, example.roles[1:], strict=True)
        ),
    ]


def _mark_headings(
    example: Example, generator: random.Random, *, marked_probability: float
) -> list[Line]:
    """Give some headings markup, and some of their sections bullets."""
    lines = _build_lines(example.texts)
    irregular_lines = [replace(line, follows_blank_line=generator.random() < 0.6) for line in lines]
    lines = generator.choice([lines, lines, irregular_lines, _add_blank_lines(example, generator)])
    has_bullets = False
    for index, role in enumerate(example.roles):
        if role in HEADING_ROLES:
            is_marked = generator.random() < marked_probability
            has_bullets = is_marked and generator.random() < 0.4
            lines[index] = replace(lines[index], heading_level=1 if is_marked else None)
        elif (has_bullets and role in ITEM_ROLES) or role is LineRole.DETAIL:
            lines[index] = replace(lines[index], marker="-")
    return lines
