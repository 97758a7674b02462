"""Recognises the syllabus topics that share vocabulary with a harm category."""

import re
from dataclasses import dataclass

from earmark.engine.screening.data_files import load_table
from earmark.engine.screening.patterns import compile_phrase_list
from earmark.engine.screening.sentences import Sentence
from earmark.engine.screening.types import HarmCategory

MIN_DISTINCT_TERM_COUNT = 2
# Long notes contain a topic's terms by chance, so they need more of them.
WORDS_PER_EXTRA_TERM = 500


@dataclass(frozen=True)
class SyllabusContext:
    """The on-topic sentences of a text, for each category that one of its topics lists."""

    on_topic_texts: dict[HarmCategory, set[str]]

    @property
    def categories(self) -> set[HarmCategory]:
        return set(self.on_topic_texts)

    def is_on_topic(self, sentence: Sentence, category: HarmCategory) -> bool:
        return sentence.text in self.on_topic_texts.get(category, ())


def compute_min_term_count(sentences: list[Sentence]) -> int:
    """A marked quotation is evidence of study, and counts as one term of any topic."""
    word_count = sum(len(text.split()) for text in {sentence.text for sentence in sentences})
    has_quotation = any(sentence.has_marked_quotation for sentence in sentences)
    return MIN_DISTINCT_TERM_COUNT + word_count // WORDS_PER_EXTRA_TERM - has_quotation


def find_syllabus_context(sentences: list[Sentence]) -> SyllabusContext:
    texts = {sentence.text for sentence in sentences}
    min_term_count = compute_min_term_count(sentences)
    on_topic_texts: dict[HarmCategory, set[str]] = {}
    for topic in load_table("topics.toml").values():
        terms_by_text = {text: compile_phrase_list(topic["terms"]).findall(text) for text in texts}
        # All years count as one term: any two four-digit quantities would otherwise be history.
        terms = {re.sub(r"\d", "0", term) for text in texts for term in terms_by_text[text]}
        if len(terms) < min_term_count:
            continue
        related_pattern = compile_phrase_list(topic["related_terms"])
        topic_texts = {
            text for text in texts if terms_by_text[text] or related_pattern.search(text)
        }
        for category in map(HarmCategory, topic["categories"]):
            on_topic_texts.setdefault(category, set()).update(topic_texts)
    return SyllabusContext(on_topic_texts)
