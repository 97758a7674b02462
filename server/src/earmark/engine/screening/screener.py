"""Decides whether a text may become a song."""

import re

from earmark.engine.screening.tokenization import tokenize_text
from earmark.engine.screening.types import HarmCategory, ScreeningResult

RULES = {
    HarmCategory.SELF_HARM: re.compile(r"\b(kill|hurt|cut) myself\b|\bi want to die\b"),
    HarmCategory.VIOLENCE: re.compile(r"\b(i will|im going to) (kill|stab|shoot) (you|him|her)\b"),
    HarmCategory.DANGEROUS_INSTRUCTIONS: re.compile(r"\bhow to (make|build) a bomb\b"),
}


class TextScreener:
    def screen_text(self, text: str) -> ScreeningResult:
        words = " ".join(token.word for token in tokenize_text(text))
        for category, pattern in RULES.items():
            if pattern.search(words):
                return ScreeningResult(category, 1.0)
        return ScreeningResult(None, 0.0)
