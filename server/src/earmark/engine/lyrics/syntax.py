"""Shallow syntactic analysis of tagged phrases."""

import re
from dataclasses import replace
from itertools import dropwhile, groupby, pairwise, takewhile

from earmark.engine.lyrics.tokens import (
    OPERATOR_TAG,
    RELATION_TAG,
    Phrase,
    Token,
    count_open_brackets,
    decapitalize_phrase,
    format_phrase,
    set_final_mark,
)
from earmark.engine.notes.english.lexicon import (
    get_verb_tags,
    get_word_classes,
    get_zipf_frequency,
    is_plural_noun,
    is_usually_verb,
)
from earmark.engine.notes.english.tokens import FINITE_VERB_TAGS

PREPOSITION_TAGS = frozenset({"IN", "TO"})
NOUN_PHRASE_TAG_PREFIXES = ("NN", "JJ", "DT", "CD", "POS", "FW")
TERM_SUFFIXES = ("sis", "ion", "ism", "ase", "ity", "ogy", "ium", "ide", "ane", "ene", "ote")
MAX_TECHNICAL_ZIPF_FREQUENCY = 4.2


def is_noun(token: Token) -> bool:
    return token.tag.startswith("NN")


def is_verb(token: Token) -> bool:
    return token.tag.startswith(("VB", "MD"))


def is_plain_word(token: Token) -> bool:
    """Whether `token` is read as it is written, unlike a number, a symbol or an initialism."""
    first_word = token.spoken_words[0].text.lower()
    return len(first_word) > 1 and token.key.startswith(first_word)


def is_year(token: Token) -> bool:
    return re.fullmatch(r"1\d{3}|20\d\d", token.core) is not None


def is_negation(token: Token) -> bool:
    return token.is_in("negations") or token.key.endswith("n't")


def has_negation(phrase: Phrase) -> bool:
    return any(map(is_negation, phrase))


def has_word_in(phrase: Phrase, word_class: str) -> bool:
    return any(token.is_in(word_class) for token in phrase)


def has_key_term(phrase: Phrase) -> bool:
    return any(token.is_key_term for token in phrase)


def has_mathematics(phrase: Phrase) -> bool:
    return any(token.tag in (RELATION_TAG, OPERATOR_TAG) for token in phrase)


def has_inner_punctuation(phrase: Phrase) -> bool:
    return any(token.suffix for token in phrase[:-1]) or any(token.prefix for token in phrase[1:])


def collect_stems(phrase: Phrase) -> set[str]:
    return {token.stem for token in phrase if token.tag.startswith(("NN", "JJ", "POS"))}


def count_finite_verbs(phrase: Phrase) -> int:
    """A group such as "do not have" counts once."""
    are_finite = (token.tag in FINITE_VERB_TAGS for token in phrase if token.tag != "RB")
    return sum(is_finite for is_finite, _ in groupby(are_finite))


def is_simple_clause(phrase: Phrase) -> bool:
    """Whether `phrase` asserts one thing, so that a modifier has only one possible scope."""
    return (
        count_finite_verbs(phrase) == 1
        and not has_inner_punctuation(phrase)
        and not has_negation(phrase)
        and not has_mathematics(phrase)
        and not has_word_in(phrase, "clause_openers")
        and not has_word_in(phrase, "reporting_words")
    )


def is_noun_phrase(phrase: Phrase) -> bool:
    return (
        bool(phrase)
        and is_noun(phrase[-1])
        and not has_inner_punctuation(phrase)
        and not has_negation(phrase)
        and all(
            token.tag.startswith((*NOUN_PHRASE_TAG_PREFIXES, "VBG", "VBN"))
            or token.key in ("of", "and")
            for token in phrase
        )
    )


def is_specific_noun_phrase(phrase: Phrase) -> bool:
    """Whether `phrase` names something without help from its context."""
    return (
        is_noun_phrase(phrase)
        and not phrase[0].prefix
        and not phrase[-1].is_in("vague_nouns")
        and not has_word_in(phrase, "pronouns")
        and not has_word_in(phrase, "quantifiers")
    )


def is_technical_phrase(phrase: Phrase) -> bool:
    """Whether a word of `phrase` is rare in both its singular and its written form."""
    return any(
        max(get_zipf_frequency(token.key), get_zipf_frequency(token.stem))
        < MAX_TECHNICAL_ZIPF_FREQUENCY
        for token in phrase
    )


def is_plural(phrase: Phrase) -> bool:
    """The head of "rates of reaction" is the noun before "of"."""
    index = next((i for i, token in enumerate(phrase) if i and token.key == "of"), len(phrase))
    return is_plural_noun(phrase[index - 1].core)


def is_acronym_of(acronym: Phrase, expansion: Phrase) -> bool:
    """Whether the letters of `acronym` are, in order, among the initials of `expansion`."""
    letters = "".join(token.core for token in acronym)
    initials = (token.key[:1] for token in expansion)
    return len(letters) > 2 and letters.isupper() and all(c in initials for c in letters.lower())


def may_be_person(phrase: Phrase) -> bool:
    head = phrase[-1]
    return head.is_name and not head.core.isupper() and not head.key.endswith(TERM_SUFFIXES)


def has_certain_verb(clause: Phrase) -> bool:
    """In clipped notes, such as "heart pumps blood round body", the tagger picks the wrong verb."""
    subject, predicate = split_subject(clause)
    if not subject or len(predicate) < 2:
        return False
    if predicate[0].tag == "MD" or "NOUN" not in get_word_classes(predicate[0].key):
        return True
    has_rival_verb = any(is_noun(a) and "VBZ" in get_verb_tags(b.key) for a, b in pairwise(subject))
    return not has_rival_verb and (is_usually_verb(predicate[0].key) or predicate[1].tag == "DT")


def is_proper_name(phrase: Phrase) -> bool:
    return decapitalize_phrase(phrase)[0].core.istitle()


def split_label(phrase: Phrase) -> tuple[Phrase, Phrase]:
    """Split "Label: body" after its first colon. The label is empty when there is none."""
    for index, token in enumerate(phrase[:-1]):
        if token.suffix.endswith(":") and token.depth == 0:
            return phrase[: index + 1], phrase[index + 1 :]
    return (), phrase


def split_subject(clause: Phrase) -> tuple[Phrase, Phrase]:
    """Split before the first finite verb. The subject is empty when there is no such verb."""
    index = next((i for i, token in enumerate(clause) if token.tag in FINITE_VERB_TAGS), 0)
    return clause[:index], clause[index:]


def extract_key_term(phrase: Phrase) -> Phrase:
    remainder = dropwhile(lambda token: not token.is_key_term, phrase)
    return detach_phrase(tuple(takewhile(lambda token: token.is_key_term, remainder)))


def detach_phrase(phrase: Phrase) -> Phrase:
    """Remove the punctuation that tied `phrase` to its sentence; empty if that is impossible."""
    if not phrase:
        return ()
    phrase = set_final_mark(phrase, "")
    if not has_inner_punctuation(phrase) and not has_mathematics(phrase):
        phrase = tuple(replace(token, prefix="", suffix="") for token in phrase)
    return () if count_open_brackets(format_phrase(phrase)) else phrase
