"""Compiles the phrase lists of the data files into regular expressions."""

import re
from functools import cache

from earmark.engine.screening.data_files import load_table

INFLECTION = "(?:s|es|d|ed|ing)?"
NEGATION = "(?:not|never|dont|wont|wouldnt|didnt|accidentally|avoid|why|how|that|whether)"
WORD_GAP = rf"(?: (?!{NEGATION}\b)\w+){{0,4}}? "
PLACEHOLDER_PATTERN = re.compile(r"\{([a-z_]+)\}")
# A comma inside a repetition such as {1,2} is not followed by whitespace.
ENTRY_SEPARATOR_PATTERN = re.compile(r",\s+")


@cache
def load_phrase_lists() -> dict[str, str]:
    return {
        **load_table("terms.toml"),
        **load_table("names.toml"),
        **load_table("rules.toml")["phrases"],
    }


def expand_phrase_list(phrase_list: str) -> str:
    alternatives = ENTRY_SEPARATOR_PATTERN.sub("|", phrase_list.strip())
    expanded = PLACEHOLDER_PATTERN.sub(
        lambda match: expand_phrase_list(load_phrase_lists()[match[1]]), alternatives
    )
    return f"(?:{expanded})"


@cache
def compile_phrase_list(phrase_list: str) -> re.Pattern[str]:
    """Return a pattern that matches any entry of `phrase_list` as whole words."""
    source = expand_phrase_list(phrase_list).replace("~", INFLECTION).replace(" ... ", WORD_GAP)
    source = source.replace(" ", r"\s")
    return re.compile(rf"(?<!\S){source}(?!\S)", re.MULTILINE)
