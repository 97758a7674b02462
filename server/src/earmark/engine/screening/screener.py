"""Decides whether a text may become a song."""

import math
from collections.abc import Iterable
from functools import cache

from earmark.engine.screening.classifier import FloatArray, HarmClassifier, load_classifier
from earmark.engine.screening.features import extract_features
from earmark.engine.screening.patterns import compile_phrase_list
from earmark.engine.screening.rules import match_rules
from earmark.engine.screening.sentences import Sentence, split_sentences
from earmark.engine.screening.topics import SyllabusContext, find_syllabus_context
from earmark.engine.screening.types import HarmCategory, ScreeningResult

BLOCK_THRESHOLD = 0.5
# Subtracted from the logit of a category whose vocabulary belongs to the topic of the notes.
OFF_TOPIC_SENTENCE_MARGIN = 1.0
# The self-harm intercept is raised for recall, so its clinical vocabulary needs a wider margin.
ON_TOPIC_SENTENCE_MARGINS = dict.fromkeys(HarmCategory, 6.0) | {HarmCategory.SELF_HARM: 8.0}


def is_personal(sentence: Sentence) -> bool:
    """Return whether the writer discloses, requests or endorses something: no margin applies."""
    return all(
        compile_phrase_list(phrase_list).search(sentence.unquoted_text)
        for phrase_list in ("{own_voice}, {method_request}, {endorsement}", "{personal_subject}")
    )


def remove_repetitions(sentences: list[Sentence]) -> list[Sentence]:
    """Drop a sentence that an earlier one contains: a chorus or an echo is no further evidence."""
    new_sentences = []
    seen_text = seen_unquoted_text = ""
    for sentence in sentences:
        text, unquoted_text = f" {sentence.text} ", f" {sentence.unquoted_text} "
        # The writer's own words are new evidence even after a quotation of the same words.
        if text not in seen_text or (
            sentence.unquoted_text and unquoted_text not in seen_unquoted_text
        ):
            new_sentences.append(sentence)
            seen_text += f"{text}\n"
            seen_unquoted_text += f"{unquoted_text}\n"
    return new_sentences


def compute_adjusted_logits(
    sentences: list[Sentence], context: SyllabusContext, classifier: HarmClassifier
) -> FloatArray:
    get_features = cache(extract_features)

    def score_texts(texts: Iterable[str]) -> FloatArray:
        return classifier.compute_logits([get_features(text) for text in dict.fromkeys(texts)])

    logits = score_texts(sentence.text for sentence in sentences)
    if not context.categories:
        return logits
    personal_logits = score_texts(s.unquoted_text for s in sentences if is_personal(s))
    for index, category in enumerate(HarmCategory):
        if category in context.categories:
            off_topic_logits = score_texts(
                s.unquoted_text for s in sentences if not context.is_on_topic(s, category)
            )
            logits[index] = max(
                min(logits[index], personal_logits[index]),
                min(logits[index], off_topic_logits[index]) - OFF_TOPIC_SENTENCE_MARGIN,
                logits[index] - ON_TOPIC_SENTENCE_MARGINS[category],
            )
    return logits


def screen_with_classifier(text: str, classifier: HarmClassifier) -> ScreeningResult:
    sentences = split_sentences(text)
    context = find_syllabus_context(sentences)
    if rule_category := match_rules(sentences, context.categories):
        return ScreeningResult(rule_category, 1.0)
    logits = compute_adjusted_logits(remove_repetitions(sentences), context, classifier)
    harm_score = 1 / (1 + math.exp(-logits.max()))
    category = list(HarmCategory)[logits.argmax()]
    return ScreeningResult(category if harm_score >= BLOCK_THRESHOLD else None, harm_score)


class TextScreener:
    def screen_text(self, text: str) -> ScreeningResult:
        return screen_with_classifier(text, load_classifier())
