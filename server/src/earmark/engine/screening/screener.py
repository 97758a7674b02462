"""Decides whether a text may become a song."""

import math

import numpy as np

from earmark.engine.screening.classifier import FloatArray, HarmClassifier, load_classifier
from earmark.engine.screening.features import extract_features
from earmark.engine.screening.rules import match_rules
from earmark.engine.screening.sentences import Sentence, split_sentences
from earmark.engine.screening.topics import SyllabusContext, find_syllabus_context
from earmark.engine.screening.types import HarmCategory, ScreeningResult

BLOCK_THRESHOLD = 0.5
# Subtracted from the logit of a category whose vocabulary belongs to the topic of the notes.
OFF_TOPIC_SENTENCE_MARGIN = 1.0
ON_TOPIC_SENTENCE_MARGIN = 6.0


def compute_adjusted_logits(
    sentences: list[Sentence], context: SyllabusContext, classifier: HarmClassifier
) -> FloatArray:
    # Keyed by text, because a repeated chorus is no further evidence.
    features = {text: extract_features(text) for text in dict.fromkeys(s.text for s in sentences)}
    logits = classifier.compute_logits(list(features.values()))
    if not context.categories:
        return logits
    off_topic_texts = dict.fromkeys(
        sentence.unquoted_text for sentence in sentences if not context.is_on_topic(sentence)
    )
    off_topic_logits = classifier.compute_logits(
        [features.get(text) or extract_features(text) for text in off_topic_texts]
    )
    syllabus_logits = np.maximum(
        np.minimum(logits, off_topic_logits) - OFF_TOPIC_SENTENCE_MARGIN,
        logits - ON_TOPIC_SENTENCE_MARGIN,
    )
    is_syllabus = [category in context.categories for category in HarmCategory]
    return np.where(is_syllabus, syllabus_logits, logits)


def screen_with_classifier(text: str, classifier: HarmClassifier) -> ScreeningResult:
    sentences = split_sentences(text)
    context = find_syllabus_context(sentences)
    if rule_category := match_rules(sentences, context.categories):
        return ScreeningResult(rule_category, 1.0)
    logits = compute_adjusted_logits(sentences, context, classifier)
    harm_score = 1 / (1 + math.exp(-logits.max()))
    category = list(HarmCategory)[logits.argmax()]
    return ScreeningResult(category if harm_score >= BLOCK_THRESHOLD else None, harm_score)


class TextScreener:
    def screen_text(self, text: str) -> ScreeningResult:
        return screen_with_classifier(text, load_classifier())
