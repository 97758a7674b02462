"""The base class and field types of request and response bodies."""

import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_TITLE_LENGTH = 80

# The set that JavaScript's String.prototype.trim removes, so app and server count alike.
TRIMMED_CHARACTERS = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
CONTROL_CHARACTERS_PATTERN = re.compile(r"[\x01-\x1f\x7f-\x9f\u2028\u2029]+")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


def clean_text(text: str) -> str:
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValueError("text must not contain NUL characters or unpaired surrogates")
    return text.strip(TRIMMED_CHARACTERS)


def clean_single_line(value: object) -> object:
    if not isinstance(value, str):
        return value
    return clean_text(CONTROL_CHARACTERS_PATTERN.sub(" ", value))


def clean_multiple_lines(value: object) -> object:
    return clean_text(value) if isinstance(value, str) else value


# These run before a field's length constraints, which therefore apply to the trimmed text.
SINGLE_LINE = BeforeValidator(clean_single_line)
MULTIPLE_LINES = BeforeValidator(clean_multiple_lines)

Title = Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH), SINGLE_LINE]
NotesText = Annotated[str, AfterValidator(clean_text)]
ClientGeneratedId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{8,64}$")]
