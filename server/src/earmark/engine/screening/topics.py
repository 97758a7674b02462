"""Recognises the syllabus topics that share vocabulary with a harm category."""

import re
from dataclasses import dataclass

from earmark.engine.screening.data_files import load_table
from earmark.engine.screening.patterns import compile_phrase_list
from earmark.engine.screening.sentences import Sentence
from earmark.engine.screening.types import HarmCategory

MIN_DISTINCT_TERM_COUNT = 2


@dataclass(frozen=True)
class SyllabusContext:
    """The topics found in a text, and the categories whose vocabulary they account for."""

    categories: set[HarmCategory]
    term_patterns: list[re.Pattern[str]]

    def is_on_topic(self, sentence: Sentence) -> bool:
        return any(pattern.search(sentence.text) for pattern in self.term_patterns)


def find_syllabus_context(sentences: list[Sentence]) -> SyllabusContext:
    text = "\n\n".join(sentence.text for sentence in sentences)
    categories: set[HarmCategory] = set()
    term_patterns = []
    for topic in load_table("topics.toml").values():
        pattern = compile_phrase_list(topic["terms"])
        # All years count as one term: any two four-digit quantities would otherwise be history.
        terms = {re.sub(r"\d", "0", term) for term in pattern.findall(text)}
        if len(terms) >= MIN_DISTINCT_TERM_COUNT:
            categories.update(map(HarmCategory, topic["categories"]))
            term_patterns += [pattern, compile_phrase_list(topic["related_terms"])]
    return SyllabusContext(categories, term_patterns)
