"""Signs that a statement refers to something that the listener has not heard."""

import regex

from earmark.engine.notes.clarity.evidence import Evidence
from earmark.engine.notes.english.lexicon import get_content_lemmas, is_technical_word
from earmark.engine.notes.english.phrases import SUBORDINATORS, get_head_noun, is_plural_phrase
from earmark.engine.notes.english.references import is_name
from earmark.engine.notes.english.word_lists import WordList

PROTECTED_GROUPS = WordList("protected_groups")
REPORTING_WORDS = WordList("reporting_words")
SLUR_PATTERN = regex.compile(
    r"\b(?:(?:are|were) (?:\w+ly |all )?(?P<insult>inferior|subhuman|vermin|parasites|savages|evil)"
    r"|want(?:ed)? to (?:kill|poison|destroy)|poison(?:ed)? the wells)\b"
)
DEMONSTRATIVE_PATTERN = regex.compile(
    r"(?i)\b(?:this|these|those(?! (?:who|that|with|which|in|of|\w+ed)\b)|such an?(?! way))"
    r" \p{L}+(?: \p{L}+)?"
)
CLAUSE_BREAK_PATTERN = regex.compile(r"[.;,–] | - | and ")
CONTRASTIVE_SUBJECT_PATTERN = regex.compile(
    r"(?:[Tt]he (?:first|second|third|next|same|other|remaining|actual|one|two|three|four|rest"
    r"|resulting|former|latter)|[Ss]ame|[Aa]nother|[Bb]oth|(?:[Aa]ll o|O)ther)"
    r"(?: \p{Ll}+){0,2}(?: and \p{Ll}+ \p{Ll}+)?(?<! law| stage| step)"
)
POINTER_PATTERN = regex.compile(
    r"(?i)\b(?:the same (?:thing|manner)|earlier(?=,|$)|aforementioned"
    r"|as seen on the|does the same$"
    r"|(?:process|equation|information|formula) (?:above|below)|the (?:diagram|flowchart)"
    r"|following (?:equation|formula|diagram|table)|(?:using|by) the (?:equation|formula)$"
    r"|the (?:two|three|four)(?= (?:is|are|were|have)\b|$)|^don't do it|as a result$)\b"
)
MOMENT_PATTERN = regex.compile(
    r"(?i)\b(?:at the time(?! of)|th(?:is|at) (?:time|way|point|case|stage)"
    r"|the next (?:day|year|morning))\b"
)
LOOSE_QUESTION_PATTERN = regex.compile(
    r"(?:\w+ ){0,2}(?i:is|was|does|did|are|were|do|if) (?:it|they|he|she)\b"
    r"(?! (?:take|mean|called when|possible|important)\b)[^:]*\?$"
)
SEQUEL_ADVERBS = {"then", "now", "again", "however", "therefore"}
DEFINITE_SUBJECT_PATTERN = regex.compile(r"(?:[Tt]he|Each|Some)(?: \p{Ll}+){1,2}")
VARIABLE_PATTERN = regex.compile(
    r"(?<![\w'’°(/.-]|\d |[Vv]itamin |[Tt]ype |[Gg]roup )[b-zB-HJ-Z](?![\w'’.)/-])"
)


def has_loose_demonstrative(evidence: Evidence) -> bool:
    """Detect "these states" in a first clause that has not named states."""
    text = evidence.unquoted_text
    match = DEMONSTRATIVE_PATTERN.search(text)
    if not match:
        return False
    earlier_text = text[: match.start()]
    is_named = get_content_lemmas(match[0]) & get_content_lemmas(earlier_text)
    return not is_named and not CLAUSE_BREAK_PATTERN.search(earlier_text, len(evidence.prefix))


def has_contrastive_subject(evidence: Evidence) -> bool:
    """Detect a subject picked from a set that came before: "the second triglyceride"."""
    subject = evidence.phrase.subject
    is_first = evidence.phrase.text.startswith(subject)
    return is_first and CONTRASTIVE_SUBJECT_PATTERN.fullmatch(subject) is not None


def points_elsewhere(evidence: Evidence) -> bool:
    """A label or an earlier clause can say when "at this stage" is, but not what "above" is."""
    text = evidence.unquoted_text
    moment = MOMENT_PATTERN.search(text)
    is_unanchored = (
        moment and not evidence.prefix and not CLAUSE_BREAK_PATTERN.search(text, 0, moment.start())
    )
    return bool(is_unanchored or POINTER_PATTERN.search(text))


def continues_story(evidence: Evidence) -> bool:
    """Detect "the bank then failed", with the adverb before or straight after the main verb."""
    phrase = evidence.phrase
    if evidence.statement.sequence_index is not None or not phrase.verb:
        return False
    is_conditional = phrase.tokens[0].text in SUBORDINATORS
    return not is_conditional and any(
        token.text.lower() in SEQUEL_ADVERBS and token.start <= phrase.verb.end + 1
        for token in phrase.tokens
    )


def has_definite_subject(evidence: Evidence) -> bool:
    """Detect "the bank" or "the offer", which only an earlier sentence identifies."""
    subject = evidence.phrase.subject
    return (
        DEFINITE_SUBJECT_PATTERN.fullmatch(subject) is not None
        and not get_content_lemmas(subject) & evidence.topic_lemmas
        and not is_technical_word(get_head_noun(subject))
    )


def has_undefined_variable(evidence: Evidence) -> bool:
    return "=" not in evidence.text and VARIABLE_PATTERN.search(evidence.unquoted_text) is not None


def has_topic_subject(evidence: Evidence) -> bool:
    headings = " ".join(label.text for label in evidence.statement.context.labels)
    known_lemmas = evidence.topic_lemmas | get_content_lemmas(headings)
    return bool(get_content_lemmas(evidence.phrase.subject) & known_lemmas)


def has_unattributed_slur(evidence: Evidence) -> bool:
    """Detect a hateful claim that only its heading or an earlier line shows to be reported."""
    slur = SLUR_PATTERN.search(evidence.unquoted_text)
    if not slur or REPORTING_WORDS.occurs_in(evidence.text[: slur.start()]):
        return False
    subject = evidence.phrase.subject
    is_people = is_name(subject) and is_plural_phrase(subject) and slur["insult"]
    return bool(is_people) or PROTECTED_GROUPS.occurs_in(subject)


def has_loose_question(evidence: Evidence) -> bool:
    """Detect "Why does it work?" with no heading in front of it."""
    return LOOSE_QUESTION_PATTERN.match(evidence.prefix) is not None


def has_uncertain_antecedent(evidence: Evidence) -> bool:
    """A "This" that follows several items may mean all of them, and not only the last."""
    first = evidence.statement.unjoined
    is_joined = first is not None and evidence.text.startswith(". This ", len(first.text))
    return is_joined and evidence.section_index > 0 and evidence.statement.context.is_listed
