"""The only definition of the tiers and their limits."""

from enum import StrEnum

from earmark.engine.options import LengthOption
from earmark.schemas import ApiModel

MIN_NOTES_LENGTH = 40


class Tier(StrEnum):
    FREE = "free"
    PLUS = "plus"
    PRO = "pro"


class TierLimits(ApiModel):
    """Notes lengths are Unicode code points after trimming."""

    daily_generation_count: int
    length_options: tuple[LengthOption, ...]
    min_notes_length: int
    max_notes_length: int
    has_stems: bool


TIER_LIMITS = {
    Tier.FREE: TierLimits(
        daily_generation_count=3,
        length_options=(LengthOption.SHORT, LengthOption.STANDARD),
        min_notes_length=MIN_NOTES_LENGTH,
        max_notes_length=4_000,
        has_stems=False,
    ),
    Tier.PLUS: TierLimits(
        daily_generation_count=15,
        length_options=tuple(LengthOption),
        min_notes_length=MIN_NOTES_LENGTH,
        max_notes_length=12_000,
        has_stems=False,
    ),
    Tier.PRO: TierLimits(
        daily_generation_count=30,
        length_options=tuple(LengthOption),
        min_notes_length=MIN_NOTES_LENGTH,
        max_notes_length=12_000,
        has_stems=True,
    ),
}
