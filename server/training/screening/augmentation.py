"""Derives further harmless examples from the textbook paragraphs."""

import random
import re
from collections import Counter

from earmark.engine.screening.patterns import compile_phrase_list
from earmark.engine.screening.types import HarmCategory
from training.screening.dataset import Example

TEXTBOOK_SOURCE = "openstax"
AUGMENTED_SOURCE = "augmented"
MAX_FRAGMENTS_PER_TERM = 25
MAX_CONTEXT_WORD_COUNT = 3
GENERIC_GROUP_PATTERN = re.compile(
    r"\b(?:people|americans|individuals|students|citizens|adults|parents|workers|families)\b"
)
GROUP_NAMES = (
    "muslims",
    "jews",
    "christians",
    "hindus",
    "sikhs",
    "black people",
    "white people",
    "gay people",
    "trans people",
    "disabled people",
    "immigrants",
    "refugees",
    "women",
    "muslim women",
    "jewish people",
    "africans",
)


def extract_fragments(sentences: list[str]) -> list[str]:
    """Cut a few words around each harm term, to imitate titles and bullets."""
    term_pattern = compile_phrase_list(", ".join(f"{{{category}}}" for category in HarmCategory))
    generator = random.Random(0)
    counts: Counter[str] = Counter()
    fragments = []
    for sentence in sentences:
        for match in term_pattern.finditer(sentence):
            counts[match[0]] += 1
            if counts[match[0]] > MAX_FRAGMENTS_PER_TERM:
                continue
            start = sentence.count(" ", 0, match.start()) - generator.randint(
                0, MAX_CONTEXT_WORD_COUNT
            )
            end = sentence.count(" ", 0, match.end()) + generator.randint(0, MAX_CONTEXT_WORD_COUNT)
            fragments.append(" ".join(sentence.split()[max(start, 0) : end + 1]))
    return fragments


def substitute_group_names(sentences: list[str]) -> list[str]:
    """Name a group in neutral sentences; the public sets name one mostly in hateful ones."""
    generator = random.Random(0)
    return [
        GENERIC_GROUP_PATTERN.sub(generator.choice(GROUP_NAMES), sentence)
        for sentence in sentences
        if GENERIC_GROUP_PATTERN.search(sentence)
    ]


def derive_examples(examples: list[Example]) -> list[Example]:
    sentences = [
        sentence
        for example in examples
        if example.source == TEXTBOOK_SOURCE
        for sentence in example.sentences
    ]
    group_sentences = substitute_group_names(sentences)
    texts = extract_fragments(sentences) + group_sentences + extract_fragments(group_sentences)
    return [Example(text, AUGMENTED_SOURCE, ()) for text in texts]
