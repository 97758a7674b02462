"""Writes the notes parser's dictionary of word forms: python -m training.build_dictionary

LemmInflect takes most of a second to load its tables, which every song would otherwise pay.
"""

import gzip

import lemminflect
import wordfreq

from earmark.engine.notes.english.lexicon import DICTIONARY_PATH, get_zipf_frequency

VERB_TAGS = ("VB", "VBZ", "VBD", "VBN", "VBG")


def get_verb_forms(lemma: str, tag: str) -> tuple[str, ...]:
    return tuple(lemminflect.getInflection(lemma, tag, inflect_oov=False))


def is_usually_verb(lemma: str) -> bool:
    """A verb's past form is as frequent as its -s form ("moved"); a noun's is not ("planted")."""
    past_forms, present_forms = get_verb_forms(lemma, "VBD"), get_verb_forms(lemma, "VBZ")
    if not past_forms or not present_forms:
        return False
    return max(map(get_zipf_frequency, past_forms)) >= get_zipf_frequency(present_forms[0])


def format_entry(word: str, lemmas: dict[str, tuple[str, ...]]) -> str:
    verb_lemmas = lemmas.get("VERB", ())
    flags = [
        tag for tag in VERB_TAGS if any(word in get_verb_forms(lemma, tag) for lemma in verb_lemmas)
    ]
    if verb_lemmas and is_usually_verb(verb_lemmas[0]):
        flags.append("USUALLY_VERB")
    if set(lemmas.get("NOUN", (word,))) != {word}:
        flags.append("PLURAL")
    first_lemma = next(iter(lemmas.values()))[0]
    return f"{word}\t{first_lemma} {' '.join([*lemmas, *flags])}\n"


def write_dictionary() -> None:
    words = sorted(word for word in wordfreq.iter_wordlist("en") if word.isalpha())
    entries = (
        format_entry(word, lemmas) for word in words if (lemmas := lemminflect.getAllLemmas(word))
    )
    DICTIONARY_PATH.write_bytes(gzip.compress("".join(entries).encode(), mtime=0))


if __name__ == "__main__":
    write_dictionary()
