from dataclasses import dataclass
from enum import StrEnum


class HarmCategory(StrEnum):
    HATE = "hate"
    BULLYING = "bullying"
    SELF_HARM = "self_harm"
    SEXUAL_CONTENT = "sexual_content"
    VIOLENCE = "violence"
    DANGEROUS_INSTRUCTIONS = "dangerous_instructions"


@dataclass(frozen=True)
class ScreeningResult:
    """`category` is None when the text is allowed. `harm_score` is between 0 and 1."""

    category: HarmCategory | None
    harm_score: float

    @property
    def is_blocked(self) -> bool:
        return self.category is not None
