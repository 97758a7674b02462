"""Pronouns and demonstratives whose referent is outside their own sentence."""

from collections.abc import Sequence

import regex

from earmark.engine.notes.english.casing import lowercase_initial
from earmark.engine.notes.english.lexicon import (
    count_words,
    get_content_lemmas,
    is_common_word,
    is_plural_noun,
    is_technical_word,
)
from earmark.engine.notes.english.phrases import (
    PREPOSITIONS,
    SUBORDINATORS,
    Phrase,
    get_head_noun,
    is_plural_phrase,
)
from earmark.engine.notes.english.tokens import Token
from earmark.engine.notes.english.word_lists import WordList

MAX_PRECEDING_WORD_COUNT = 8
MAX_ABBREVIATION_LENGTH = 2
SINGULAR_PRONOUNS = {"it", "its"}
PLURAL_PRONOUNS = {"they", "them", "their"}
MALE_PRONOUNS = {"he", "him", "his"}
FEMALE_PRONOUNS = {"she", "her"}
PERSON_PRONOUNS = MALE_PRONOUNS | FEMALE_PRONOUNS
PRONOUNS = SINGULAR_PRONOUNS | PLURAL_PRONOUNS | PERSON_PRONOUNS
SUBJECT_PRONOUNS = {"it", "they", "he", "she"}
DEMONSTRATIVES = {"this", "these"}
CONTRACTIONS = {"'s": " is", "'re": " are", "'ve": " have", "'ll": " will"}

ANAPHORS = WordList("anaphors")
MALE_TITLES = WordList("male_titles")
FEMALE_TITLES = WordList("female_titles")
PERSON_NOUNS = WordList("person_nouns")
NAME_DATE_PATTERN = regex.compile(r"(?<=\p{L}),? (?:[-–] )?\(?\d{4}(?: ?[-–] ?\d{2,4})?\)?$")
EXPLETIVE_IT_PATTERN = regex.compile(
    r"(?i)it(?:'s| is| was| can be| becomes| would be) (?:\w+ly |not |very |still |more |also )*"
    r"(?:(?:(?:im)?possible|(?:il)?legal|important|necessary|essential|easy|easier|hard|harder"
    r"|difficult|wrong|better|best|(?:un)?likely|a sin|a myth|clear|true|false) (?:to|that|for)"
    r"|(?:thought|believed|said|estimated|known|mentioned|argued) that|(?:only|until) .{1,40} that)"
    r"|it (?:takes|took) .{1,40} (?:to(?! be )|for)\b|it (?:rains|snows|seems that)"
)


def find_dangling_reference(phrase: Phrase) -> Token | None:
    """Of several, return a subject pronoun, because naming it gives the others their referent."""
    if ANAPHORS.starts_text(phrase.text) and not regex.match(r"\S+ \S+ of ", phrase.text):
        return phrase.tokens[0]
    references = [
        token
        for index, token in enumerate(phrase.tokens)
        if not token.is_enclosed and _is_dangling(token, phrase.tokens[:index], phrase)
    ]
    return min(
        references, key=lambda token: token.text.lower() not in SUBJECT_PRONOUNS, default=None
    )


def _is_dangling(token: Token, earlier_tokens: Sequence[Token], phrase: Phrase) -> bool:
    word = token.text.lower()
    if word in PRONOUNS and token.text != "IT":
        is_expletive = EXPLETIVE_IT_PATTERN.match(phrase.text, token.start)
        return not is_expletive and not _has_local_referent(token, earlier_tokens, phrase)
    is_opener = all(other.tag in {"RB", "CC", ","} for other in earlier_tokens)
    is_determiner = word == "such" and not regex.match(
        r" (?:as|that|an?)\b|\W?$|,", phrase.text[token.end :]
    )
    if word not in DEMONSTRATIVES and not (word == "that" and is_opener) and not is_determiner:
        return False
    # The first three tokens are too few to be a clause that the demonstrative refers to.
    if not any(other.text in ",;:–”" or other.tag == "CC" for other in earlier_tokens[3:]):
        return True
    # An opening phrase is no clause either: "In plant cells, this".
    return earlier_tokens[0].text in PREPOSITIONS and not any(
        other.is_finite_verb or other.text in ":–”" for other in earlier_tokens
    )


def _has_local_referent(pronoun: Token, earlier_tokens: Sequence[Token], phrase: Phrase) -> bool:
    word = pronoun.text.lower()
    if phrase.text.startswith("“"):
        return True  # A comment on a quotation refers to its speaker or subject.
    verb_start = phrase.verb.start if phrase.verb else len(phrase.text)
    if pronoun.start < verb_start:
        # The noun of an opening phrase is no referent ("In fact it"), but a later subject is.
        follows_opener = (
            word in SUBJECT_PRONOUNS
            and phrase.verb is not None
            and not any(
                token.is_finite_verb or token.text in ":–-" or token.text in SUBORDINATORS
                for token in earlier_tokens
            )
        )
        candidates = [] if follows_opener else find_candidate_referents(pronoun, earlier_tokens)
        return bool(candidates) or can_refer_to(pronoun, phrase.subject)
    complement = [token for token in earlier_tokens if token.start > verb_start]
    starts_clause = any(
        token.tag in {"CC", ",", ":", "TO"} or token.text in SUBORDINATORS for token in complement
    )
    is_object = (
        word in {"it", "them"} and not starts_clause and phrase.text.startswith(phrase.subject)
    )
    is_subject = any(token.is_finite_verb for token in phrase.tokens[len(earlier_tokens) :][:3])
    if is_object and not is_subject:
        # An object pronoun cannot refer to the subject of its own verb.
        has_earlier_clause = any(
            (token.is_finite_verb or token.text == ",") and token.start < verb_start
            for token in earlier_tokens
        )
        return has_earlier_clause or bool(find_candidate_referents(pronoun, complement))
    # A rare word that is a subject without an article may be a surname.
    may_be_surname = phrase.subject.istitle() and is_technical_word(phrase.subject)
    return (
        word not in PERSON_PRONOUNS
        or (may_be_surname and word not in {"him", "her"})
        or bool(find_candidate_referents(pronoun, earlier_tokens))
    )


def find_candidate_referents(pronoun: Token, tokens: Sequence[Token]) -> list[Token]:
    word = pronoun.text.lower()
    nouns = [token for token in tokens if token.is_noun or token.tag == "VBG"]
    if word in PERSON_PRONOUNS:
        return [
            noun
            for noun in nouns
            if noun.is_name or is_name(noun.text) or noun.text in PERSON_NOUNS
        ]
    if word in PLURAL_PRONOUNS and len(nouns) > 1 and any(token.tag == "CC" for token in tokens):
        return nouns
    return [noun for noun in nouns if is_plural_noun(noun.text) == (word in PLURAL_PRONOUNS)]


def can_refer_to(pronoun: Token, noun_phrase: str) -> bool:
    word = pronoun.text.lower()
    if not noun_phrase or word not in PRONOUNS:
        return False
    if is_plural_phrase(noun_phrase) and not (word in PERSON_PRONOUNS and is_name(noun_phrase)):
        return word in PLURAL_PRONOUNS
    if MALE_TITLES.starts_text(noun_phrase):
        return word in MALE_PRONOUNS
    if FEMALE_TITLES.starts_text(noun_phrase):
        return word in FEMALE_PRONOUNS
    if word in PERSON_PRONOUNS:
        return is_name(noun_phrase) or get_head_noun(noun_phrase) in PERSON_NOUNS
    return word in SINGULAR_PRONOUNS


def has_personal_title(noun_phrase: str) -> bool:
    return MALE_TITLES.starts_text(noun_phrase) or FEMALE_TITLES.starts_text(noun_phrase)


def is_name(noun_phrase: str) -> bool:
    """A word that no dictionary has counts in lower case too, as students type "hyde"."""
    words = NAME_DATE_PATTERN.sub("", noun_phrase).split()
    is_capitalized = all(word[0].isupper() and word != "The" for word in words)
    is_word = noun_phrase.isalpha() and len(noun_phrase) > MAX_ABBREVIATION_LENGTH
    return (is_capitalized or is_word) and not all(map(is_common_word, words))


def replace_pronoun(phrase: Phrase, pronoun: Token, referent: str) -> str | None:
    """Return None for an object pronoun, which seldom refers to the subject under discussion."""
    before, after = phrase.text[: pronoun.start], phrase.text[pronoun.end :]
    if count_words(before) > MAX_PRECEDING_WORD_COUNT:
        return None  # Its referent is more likely to be among those words.
    clause_start = before.rfind(",") + 1
    if pronoun.text.lower() not in PERSON_PRONOUNS and any(
        token.is_noun and clause_start <= token.start < pronoun.start for token in phrase.tokens
    ):
        return None  # A noun of its own clause is a likelier referent.
    next_tokens = [token for token in phrase.tokens if token.start >= pronoun.end][:2]
    word = pronoun.text.lower()
    if word in {"its", "their", "his", "her"} and pronoun.start == 0:
        if regex.match(r" (?:an?|the|not|in|\w+ed (?:by|in|of|to))\b", after):
            return None
        return referent + ("'" if referent.endswith("s") else "'s") + after
    is_subject = any(token.tag.startswith(("VB", "MD")) for token in next_tokens) or not before
    if word not in SUBJECT_PRONOUNS or not is_subject:
        return None
    if contraction := regex.match(r"'\w+", after):
        verb_count = sum(token.is_finite_verb for token in phrase.tokens[:6])
        if contraction[0] not in CONTRACTIONS or (not before and verb_count > 1):
            return None
        is_perfect = regex.match(r"'s (?:been|got)\b", after)
        after = (" has" if is_perfect else CONTRACTIONS[contraction[0]]) + after[
            contraction.end() :
        ]
    return before + (lowercase_initial(referent) if before else referent) + after


def replace_demonstrative(phrase: Phrase, demonstrative: Token, referent: str) -> str | None:
    """Replace "this plan" with a `referent` that has the same head noun, "the Marshall Plan"."""
    noun = regex.match(r" (\p{L}+)", phrase.text[demonstrative.end :])
    if not noun or not referent or demonstrative.text.lower() not in DEMONSTRATIVES:
        return None
    is_specific = len(get_content_lemmas(referent)) > 1 and not regex.match(r"(?i)an? ", referent)
    if get_head_noun(referent).lower() != noun[1].lower() or not is_specific:
        return None
    before, after = (
        phrase.text[: demonstrative.start],
        phrase.text[demonstrative.end + noun.end() :],
    )
    return before + (lowercase_initial(referent) if before else referent) + after
