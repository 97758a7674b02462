"""Words whose pronunciation depends on their part of speech, such as "lead" and "contract"."""

from collections.abc import Sequence

from earmark.engine.notes.tagger import tag_words
from earmark.engine.speech.pronunciation import look_up_with_inflection
from earmark.engine.speech.syllables import split_syllables
from earmark.engine.speech.tables import load_table
from earmark.engine.speech.types import Syllable

PRESENT_VERB_TAGS = frozenset({"VB", "VBP", "VBZ"})
# Pairs of words in which the heteronym sounds like the verb, whatever its tag.
VERB_LIKE_PAIRS = frozenset({("close", "bracket"), ("lead", "to"), ("a", "lead")})


def pronounce_heteronyms(words: Sequence[str]) -> dict[int, tuple[Syllable, ...]]:
    """Map the index of each heteronym in the sentence `words` to its syllables."""
    keys = [word.lower() for word in words]
    indexes = [
        index
        for index, key in enumerate(keys)
        if look_up_with_inflection(key, load_table("heteronyms").get)
        and key not in load_table("lexicon")
    ]
    tags = tag_words(words) if indexes else []
    pronunciations = {}
    for index in indexes:
        pairs = {tuple(keys[index - 1 : index + 1]), tuple(keys[index : index + 2])}
        is_verb = tags[index] in PRESENT_VERB_TAGS or not pairs.isdisjoint(VERB_LIKE_PAIRS)
        table = load_table("heteronyms", 2 if is_verb else 1)
        pronunciations[index] = split_syllables(
            look_up_with_inflection(keys[index], table.get) or ""
        )
    return pronunciations
