from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from earmark.quota.schemas import Quota
from earmark.schemas import SINGLE_LINE, ApiModel
from earmark.users.tiers import Tier, TierLimits

MAX_DISPLAY_NAME_LENGTH = 40

get_timezone_names = cache(available_timezones)


def validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError("timezone must be an IANA time zone name")
    return name


TimezoneName = Annotated[str, AfterValidator(validate_timezone), Field(examples=["Europe/London"])]
DisplayName = Annotated[str, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), SINGLE_LINE]


class Account(ApiModel):
    """`tier` is the effective tier: free, with no `tierExpiresAt`, once a paid one has expired."""

    id: UUID
    email: str
    display_name: str
    birth_year: int
    timezone: str
    tier: Tier
    tier_expires_at: datetime | None
    is_tier_renewing: bool
    limits: TierLimits
    quota: Quota


class AccountUpdate(ApiModel):
    display_name: DisplayName | None = None
    timezone: TimezoneName | None = None
