"""Signs that a statement is incomplete or garbled."""

import regex

from earmark.engine.notes.clarity.evidence import Evidence
from earmark.engine.notes.english.lexicon import count_words
from earmark.engine.notes.english.phrases import SUBORDINATORS, Shape

MAX_SHORT_WORD_COUNT = 4
MAX_QUOTATION_WORD_COUNT = 25
MIN_DEFINITION_WORD_COUNT = 5
OPEN_END_PATTERN = regex.compile(
    r"(?r)(?: (?:the|an?|(?<!for )(?:and|or)|but|which|because|its|their|than|if|[Ww]he[nr]e?"
    r"|[Hh]owever|is then|is \w+ this)|[=/])$"
)
LETTER_END_PATTERN = regex.compile(r"(?i)(?:[=+(].*|vitamin|group|type|hepatitis|class|grade) a$")
GOVERNING_END_PATTERN = regex.compile(r"(?r) (?:of|by|with|is|are|was|were)$")
# After one of these a sentence can end on a preposition or verb: "what it is made of".
STRANDING_PATTERN = regex.compile(r"\b(?:what|which|who|where|how|that|than|it|they|you|to \w+) ")
RELATIVE_START_PATTERN = regex.compile(
    r"(?i)(?:where \S{1,5} (?:is|are|and|=)|which|whereas|else) "
)
CONNECTIVE_START_PATTERN = regex.compile(
    r"(?i)(?:because|since|thus|hence|therefore|similarly|meaning|hinting|suggesting|and|or|but) "
)
ASKING_LABEL_PATTERN = regex.compile(r"(?i)\?|\b(?:why|reasons?|causes?)\b")
STRAY_SYMBOL_PATTERN = regex.compile(
    r"^[,;:>∴)\]–]|(?:^|: )(?:\.\.\.|…|\([^()]*\)$)|: ?> ?\d(?:\)|$)|\b(?:of|to|by|on): \p{Lu}|"
    r";;|;:|[;:,] [-–] | >$|> >|\p{Han}|_\([=,]\)|//|[♂♀⊛⋯]"
)
ENUMERATOR_PATTERN = regex.compile(r"(?<![^\s])\w\)")
REPEATED_WORDS_PATTERN = regex.compile(r"\b((?:\p{L}+ ){5,})\1")
CLAUSE_LINK_PATTERN = regex.compile(r"[,.;:–—(→=“+/?]| - ")
LATE_CAPITAL_PATTERN = regex.compile(r"\b\p{Ll}+ (?:If|When|They|This|These|There) \p{Ll}")
RELATION_PATTERN = regex.compile(r"[\d=→:]| [-–] ")


def ends_unfinished(evidence: Evidence) -> bool:
    text = evidence.text
    is_governing = GOVERNING_END_PATTERN.search(text) and not STRANDING_PATTERN.search(text)
    is_variable = LETTER_END_PATTERN.search(text)
    return bool(is_governing or OPEN_END_PATTERN.search(text)) and not is_variable


def starts_unfinished(evidence: Evidence) -> bool:
    """Detect the second half of a sentence: "where c is the speed of light"."""
    text = evidence.phrase.text
    if evidence.statement.sequence_index is not None or ASKING_LABEL_PATTERN.search(
        evidence.prefix
    ):
        return False
    is_fragment = not evidence.is_clause and CONNECTIVE_START_PATTERN.match(text)
    return bool(is_fragment or RELATIVE_START_PATTERN.match(text))


def has_stray_symbol(evidence: Evidence) -> bool:
    return STRAY_SYMBOL_PATTERN.search(evidence.unquoted_text) is not None


def has_unpaired_bracket(evidence: Evidence) -> bool:
    text = evidence.text
    is_open = text.count("(") > text.count(")") or text.count("“") > text.count("”")
    return is_open or ENUMERATOR_PATTERN.sub("", text).count(")") > text.count("(")


def repeats_words(evidence: Evidence) -> bool:
    return REPEATED_WORDS_PATTERN.search(evidence.unquoted_text) is not None


def has_unlinked_clauses(evidence: Evidence) -> bool:
    """Detect more verbs than the conjunctions, pronouns and punctuation can account for."""
    tokens = [token for token in evidence.phrase.tokens if not token.is_enclosed]
    verb_count = sum(token.is_finite_verb for token in tokens)
    link_count = len(CLAUSE_LINK_PATTERN.findall(evidence.phrase.text)) + sum(
        token.tag in {"CC", "PRP"} or token.text in SUBORDINATORS or token.text in {"as", "so"}
        for token in tokens
    )
    has_late_capital = LATE_CAPITAL_PATTERN.search(evidence.unquoted_text) is not None
    return verb_count > link_count + 1 or has_late_capital


def is_unlabelled_fragment(evidence: Evidence) -> bool:
    is_complete = evidence.phrase.shape is Shape.INSTRUCTION or RELATION_PATTERN.search(
        evidence.text
    )
    return evidence.is_fragment and not (evidence.prefix or is_complete)


def is_bare_heading(evidence: Evidence) -> bool:
    """Detect a few words that name a topic, alone or under a heading: "Waves: Doppler effect"."""
    labels = evidence.sung_labels
    is_answer = evidence.statement.tested_term or (labels and labels[-1].is_required)
    return (
        evidence.phrase.shape is Shape.NOUN_PHRASE
        and evidence.word_count <= MAX_SHORT_WORD_COUNT
        and not (evidence.is_clause or is_answer or RELATION_PATTERN.search(evidence.phrase.text))
        and "," not in evidence.phrase.text
    )


def is_subordinate_clause(evidence: Evidence) -> bool:
    is_answer = evidence.statement.tested_term or "?" in evidence.prefix
    return evidence.phrase.shape is Shape.ADVERBIAL and not is_answer


def is_very_short(evidence: Evidence) -> bool:
    is_short_clause = (
        evidence.phrase.shape is Shape.CLAUSE and evidence.word_count <= MAX_SHORT_WORD_COUNT
    )
    return is_short_clause or count_words(evidence.text) <= MAX_SHORT_WORD_COUNT


def is_full_definition(evidence: Evidence) -> bool:
    return bool(evidence.statement.tested_term) and evidence.word_count >= MIN_DEFINITION_WORD_COUNT


def is_later_step(evidence: Evidence) -> bool:
    """A step is sung only after the steps before it, which give it its context."""
    return evidence.statement.context.is_later_step


def is_title_line(evidence: Evidence) -> bool:
    is_first = evidence.section_index == 0 and not evidence.statement.context.heading_spans
    is_short = count_words(evidence.text) <= MAX_SHORT_WORD_COUNT
    return is_first and is_short and evidence.is_fragment and not evidence.prefix


def is_quoted_paragraph(evidence: Evidence) -> bool:
    """Several quoted sentences with no speaker or comment are a source, and not a key quotation."""
    is_long = evidence.word_count > MAX_QUOTATION_WORD_COUNT and ". " in evidence.text
    return is_long and not any(map(str.isalpha, evidence.unquoted_text))
