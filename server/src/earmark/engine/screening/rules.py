"""Applies the explicit rules of `data/rules.toml`."""

from earmark.engine.screening.data_files import load_table
from earmark.engine.screening.patterns import compile_phrase_list
from earmark.engine.screening.sentences import Sentence
from earmark.engine.screening.types import HarmCategory


def remove_exempt_words(sentence: Sentence, exemption: str | None) -> str:
    remaining_texts = {
        None: sentence.text,
        "citations": sentence.uncited_text,
        "quotations": sentence.unquoted_text,
        "all": "",
    }
    return remaining_texts[exemption]


def join_sentences(sentences: list[Sentence], exemption: str | None) -> str:
    """A space in a pattern matches one line break but not two, which end a sentence."""
    return "".join(
        ("\n" if sentence.is_continuation else "\n\n") + remove_exempt_words(sentence, exemption)
        for sentence in sentences
    )


def match_rules(
    sentences: list[Sentence], syllabus_categories: set[HarmCategory]
) -> HarmCategory | None:
    """Return the category of the first rule that matches."""
    for rule in load_table("rules.toml")["rules"]:
        category = HarmCategory(rule["category"])
        exemption = rule.get("syllabus_exemption") if category in syllabus_categories else None
        text = join_sentences(sentences, exemption)
        if any(compile_phrase_list(pattern).search(text) for pattern in rule["patterns"]):
            return category
    return None
