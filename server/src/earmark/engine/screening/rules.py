"""Applies the explicit rules of `data/rules.toml`."""

from earmark.engine.screening.data_files import load_table
from earmark.engine.screening.patterns import compile_phrase_list
from earmark.engine.screening.sentences import Sentence
from earmark.engine.screening.types import HarmCategory


def join_sentences(sentences: list[Sentence], *, has_quotations: bool) -> str:
    """A space in a pattern matches one line break but not two, which end a sentence."""
    return "".join(
        ("\n" if sentence.is_continuation else "\n\n")
        + (sentence.text if has_quotations else sentence.unquoted_text)
        for sentence in sentences
    )


def match_rules(
    sentences: list[Sentence], syllabus_categories: set[HarmCategory]
) -> HarmCategory | None:
    """Return the category of the first rule that matches."""
    full_text = join_sentences(sentences, has_quotations=True)
    unquoted_text = join_sentences(sentences, has_quotations=False)
    for rule in load_table("rules.toml")["rules"]:
        category = HarmCategory(rule["category"])
        exemption = rule.get("syllabus_exemption") if category in syllabus_categories else None
        if exemption == "all":
            continue
        text = unquoted_text if exemption == "quotations" else full_text
        if any(compile_phrase_list(pattern).search(text) for pattern in rule["patterns"]):
            return category
    return None
