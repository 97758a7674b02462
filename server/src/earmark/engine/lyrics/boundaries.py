"""The cost of ending a line between two words: 0 at a sentence end, most inside a phrase."""

import re

from earmark.engine.lyrics.fluency import score_pause
from earmark.engine.lyrics.syntax import (
    PREPOSITION_TAGS,
    count_finite_verbs,
    has_word_in,
    is_negation,
    is_noun,
    is_plain_word,
    is_verb,
    split_subject,
)
from earmark.engine.lyrics.tokens import OPERATOR_TAG, RELATION_TAG, VERSE_LINE_MARK, Phrase, Token
from earmark.engine.lyrics.word_classes import WORD_CLASSES
from earmark.engine.notes.english.tokens import FINITE_VERB_TAGS

SENTENCE_COST = 0.0  # Also between coordinated main clauses.
PUNCTUATION_COST = 0.15
CLAUSE_COST = 0.35
PHRASE_COST = 0.8
COMPLEMENT_COST = 1.5
TIGHT_COST = 2.2
FORMULA_COST = 3.5
INSIDE_PHRASE_COST = 6.0
MISLEADING_COST = 12.0
BRACKET_COST = 0.8
PAUSE_MODEL_WEIGHT = 0.1
LOOKAHEAD_TOKEN_COUNT = 5

ABBREVIATION_PATTERN = re.compile(r"(?:[A-Za-z]\.)+|(?:Mrs?|Dr|St|Mt|Fig|No|vs|approx)\.")
# Words that belong to what follows them.
PROCLITIC_TAGS = frozenset({"DT", "IN", "TO", "CC", "PRP$", "POS", "MD", "WDT", "WP", "WRB", "EX"})


def compute_break_costs(phrase: Phrase) -> list[float]:
    """Element `index` is the cost of a break before `phrase[index]`; the last is the end."""
    inner_costs = [_compute_break_cost(phrase, index) for index in range(1, len(phrase))]
    return [SENTENCE_COST, *inner_costs, SENTENCE_COST]


def _compute_break_cost(phrase: Phrase, index: int) -> float:
    left, right = phrase[index - 1], phrase[index]
    if _is_misleading_break(phrase, index):
        return MISLEADING_COST
    bracket_cost = BRACKET_COST * (bool(left.depth) + ("(" in left.prefix and left.depth > 0))
    starts_verse_line = (
        left.depth and right.core.istitle() and right.tag in PROCLITIC_TAGS - {"POS"}
    )
    if left.suffix.endswith(VERSE_LINE_MARK):
        return SENTENCE_COST if left.depth else FORMULA_COST  # Outside a quotation, it is "or".
    if starts_verse_line:
        return SENTENCE_COST
    is_abbreviation = ABBREVIATION_PATTERN.fullmatch(left.core + left.suffix) is not None
    if is_abbreviation and (right.tag in ("NNP", "CD") or right.core.islower()):
        return COMPLEMENT_COST if right.core.islower() else INSIDE_PHRASE_COST
    if _ends_main_clause(phrase, index):
        return SENTENCE_COST + bracket_cost
    if any(mark in left.suffix for mark in ":–—"):
        return PUNCTUATION_COST + bracket_cost
    if "," in left.suffix:
        is_tight = left.tag == right.tag and left.tag in ("JJ", "CD")
        return (COMPLEMENT_COST if is_tight else PUNCTUATION_COST) + bracket_cost
    model_cost = PAUSE_MODEL_WEIGHT * max(0.0, -score_pause(phrase, index))
    return _compute_syntactic_cost(phrase, index) + model_cost + bracket_cost


def _ends_main_clause(phrase: Phrase, index: int) -> bool:
    left, right = phrase[index - 1], phrase[index]
    if any(mark in left.suffix for mark in ".?!;"):
        return True
    if right.tag != "CC" and right.key not in ("so", "whereas", "while"):
        return False
    subject, _ = split_subject(phrase[index + 1 :])
    has_own_subject = (
        0 < len(subject) <= LOOKAHEAD_TOKEN_COUNT
        and not has_word_in(subject, "clause_openers")
        and ("," in left.suffix or count_finite_verbs(phrase[:index][-LOOKAHEAD_TOKEN_COUNT:]) > 0)
    )
    return has_own_subject and count_finite_verbs(phrase[:index]) > 0


def _is_misleading_break(phrase: Phrase, index: int) -> bool:
    """Whether either line would state something that the fact does not."""
    left, right = phrase[index - 1], phrase[index]
    if is_negation(left) and not left.suffix:
        return True
    if right.tag == OPERATOR_TAG or (left.tag == OPERATOR_TAG and right.tag == "CD"):
        return True  # "v² = u²" is false without "+ 2as".
    if left.is_in("function_names") and not left.suffix and not is_plain_word(right):
        return True  # "sin" is separated from its argument.
    if right.is_in("reporting_words") and right.tag == "VBP":
        return True  # "believe life is sacred" is a command.
    if right.is_in("clause_openers") or right.tag in PREPOSITION_TAGS or is_verb(right):
        return False
    starts_clause = count_finite_verbs(phrase[index:]) > 0 or ":" in left.suffix
    is_governed = left.is_in("reporting_words") or left.key in ("that", "if", "whether")
    return starts_clause and is_governed


def _compute_syntactic_cost(phrase: Phrase, index: int) -> float:
    left, right = phrase[index - 1], phrase[index]
    following = phrase[index + 1 : index + LOOKAHEAD_TOKEN_COUNT]
    if right.tag == RELATION_TAG:
        return INSIDE_PHRASE_COST
    if left.tag == RELATION_TAG:
        return PHRASE_COST if is_plain_word(phrase[index - 2]) else FORMULA_COST
    if left.tag == OPERATOR_TAG:
        return FORMULA_COST if is_plain_word(right) else INSIDE_PHRASE_COST
    if left.tag in PROCLITIC_TAGS or left.is_in("clause_openers") or _is_fixed(left, right):
        return INSIDE_PHRASE_COST + 1
    if left.tag == "CD" and right.key in ("to", "and", "or", "in") and following:
        return INSIDE_PHRASE_COST if following[0].tag == "CD" else PHRASE_COST
    starts_equation = bool(following) and following[0].tag == RELATION_TAG and len(right.core) < 3
    if right.prefix or left.suffix or starts_equation:
        return PHRASE_COST
    if right.is_in("clause_openers"):
        return COMPLEMENT_COST if left.is_in("copulas") else CLAUSE_COST
    if right.tag == "CC":
        return _compute_conjunction_cost(left, following)
    if following and _is_fixed(right, following[0]) and not left.is_in("copulas"):
        return PHRASE_COST if is_noun(left) else TIGHT_COST
    if right.tag in PREPOSITION_TAGS:
        if not following or following[0].tag in PREPOSITION_TAGS:
            return INSIDE_PHRASE_COST  # A particle, as in "acted upon by".
        return _compute_preposition_cost(left, right, following[0])
    return _compute_content_word_cost(left, right, following)


def _is_fixed(left: Token, right: Token) -> bool:
    return f"{left.key}_{right.key}" in WORD_CLASSES["fixed_phrases"]


def _compute_conjunction_cost(left: Token, following: Phrase) -> float:
    if any(token.tag == RELATION_TAG for token in following[:2]):
        return CLAUSE_COST
    is_modifier_pair = len(following) > 1 and following[0].tag == "JJ" and left.tag != "NNS"
    if is_modifier_pair or (following and following[0].tag[:2] == left.tag[:2]):
        return TIGHT_COST  # "left and right atria", "beds and banks".
    return CLAUSE_COST if any(map(is_verb, following)) else PHRASE_COST


def _compute_preposition_cost(left: Token, preposition: Token, complement: Token) -> float:
    if left.is_in("quantifiers") or left.is_in("copulas") or left.is_in("focus_adverbs"):
        return INSIDE_PHRASE_COST
    if preposition.key == "of":
        is_inside_name = left.is_name and complement.is_name
        return TIGHT_COST if is_noun(left) and not is_inside_name else INSIDE_PHRASE_COST
    return PHRASE_COST if is_noun(left) else COMPLEMENT_COST


def _compute_content_word_cost(left: Token, right: Token, following: Phrase) -> float:
    if left.is_in("copulas") and not is_verb(right):
        return TIGHT_COST
    is_adverb_before_verb = right.tag == "RB" and bool(following) and is_verb(following[0])
    if is_noun(left) and (is_verb(right) or is_adverb_before_verb):
        return PHRASE_COST
    if right.tag in FINITE_VERB_TAGS and left.tag not in ("PRP", "RB"):
        return COMPLEMENT_COST
    if left.tag in ("RB", "JJ"):
        return INSIDE_PHRASE_COST
    if right.tag in ("DT", "PRP$") or (right.tag == "PRP" and not is_verb(left)):
        return COMPLEMENT_COST
    if left.tag in ("VB", "VBZ", "VBP", "VBD") and right.tag.startswith(("NN", "JJ", "CD")):
        return TIGHT_COST
    return INSIDE_PHRASE_COST
