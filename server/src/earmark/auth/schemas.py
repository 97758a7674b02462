from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from earmark.auth.codes import CODE_DIGIT_COUNT
from earmark.schemas import SINGLE_LINE, ApiModel
from earmark.users.schemas import Account, TimezoneName

EmailAddress = Annotated[EmailStr, SINGLE_LINE, AfterValidator(str.lower)]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(ApiModel):
    """`hasHadBirthday` must be true when `birthYear` could mean an age of 12 or 13."""

    email: EmailAddress
    code: Annotated[str, Field(pattern=f"^[0-9]{{{CODE_DIGIT_COUNT}}}$"), SINGLE_LINE]
    birth_year: Annotated[int, Field(ge=1900, le=9999)]
    has_had_birthday: bool | None = None
    timezone: TimezoneName


class SessionToken(ApiModel):
    token: str
    expires_at: datetime


class SignInResult(SessionToken):
    account: Account
