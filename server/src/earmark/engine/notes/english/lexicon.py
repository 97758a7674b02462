"""What a dictionary and a frequency list say about a word out of context."""

from functools import lru_cache

import lemminflect
import regex
import wordfreq

from earmark.engine.notes.english.word_lists import WordList

WORD_CACHE_SIZE = 8192
FUNCTION_WORDS = WordList("function_words", "prepositions", "auxiliaries", "subordinators")
IRREGULAR_PLURALS = WordList("irregular_plurals")
SINGULAR_NOUNS = WordList("singular_nouns")
AMBIGUOUS_NAMES = WordList("ambiguous_names", "male_titles", "female_titles", "belief_holders")
TECHNICAL_WORD_PATTERN = regex.compile(
    r"(?i)\p{L}{3,}(?:ide|ase|(?<!belg)ium|ity|tion|sis|oid|ance|plast|some|cyte|ene|ane)s?|alpha|beta|gamma"
)
WORD_PATTERN = regex.compile(r"[\p{L}\p{N}]+(?:'\p{L}+)?")


def get_zipf_frequency(word: str) -> float:
    """Return log10 of the occurrences in a billion words: 3 is rare, 6 is very common."""
    return wordfreq.zipf_frequency(word, "en")


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_lemmas(word: str) -> dict[str, tuple[str, ...]]:
    """Map each word class that `word` can have (NOUN, VERB, ADJ, ADV, AUX) to its lemmas."""
    return dict(lemminflect.getAllLemmas(word.lower()))


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_verb_tags(word: str) -> frozenset[str]:
    """Return the Penn tags that `word` can have as a verb."""
    return frozenset(
        tag
        for lemma in get_lemmas(word).get("VERB", ())
        for tag in ("VB", "VBZ", "VBD", "VBN", "VBG")
        if word.lower() in lemminflect.getInflection(lemma, tag, inflect_oov=False)
    )


@lru_cache(maxsize=WORD_CACHE_SIZE)
def is_usually_verb(word: str) -> bool:
    """A verb's past form is as frequent as its -s form ("moved"); a noun's is not ("planted")."""
    for lemma in get_lemmas(word).get("VERB", ()):
        past_forms = lemminflect.getInflection(lemma, "VBD", inflect_oov=False)
        present_forms = lemminflect.getInflection(lemma, "VBZ", inflect_oov=False)
        if past_forms and present_forms:
            return max(map(get_zipf_frequency, past_forms)) >= get_zipf_frequency(present_forms[0])
    return False


def is_dictionary_word(word: str) -> bool:
    return bool(get_lemmas(word)) or word in FUNCTION_WORDS or word in IRREGULAR_PLURALS


def is_common_word(word: str) -> bool:
    """Return whether `word` is written in lower case in the middle of a sentence."""
    is_known = is_dictionary_word(word) or TECHNICAL_WORD_PATTERN.fullmatch(word) is not None
    return is_known and word not in AMBIGUOUS_NAMES


def is_plural_noun(word: str) -> bool:
    lower_word = word.lower()
    if lower_word in IRREGULAR_PLURALS:
        return True
    if regex.search(r"(?:ss|us|sis)$", lower_word) or word.isupper() or word in SINGULAR_NOUNS:
        return False
    lemmas = get_lemmas(word).get("NOUN")
    return set(lemmas) != {lower_word} if lemmas else lower_word.endswith("s")


def get_content_lemmas(text: str) -> set[str]:
    """Return the lemmas of the content words, under which "enzyme" equals "Enzymes"."""
    words = (word.removesuffix("'s") for word in WORD_PATTERN.findall(text.lower()))
    return {
        next(iter(get_lemmas(word).values()), (word.removesuffix("s"),))[0]
        for word in words
        if word not in FUNCTION_WORDS
    }


def count_words(text: str) -> int:
    return len(text.split())
