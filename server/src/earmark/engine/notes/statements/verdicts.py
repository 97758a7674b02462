"""True-or-false and myth-or-fact lists, in which a sentence may be there because it is wrong."""

from dataclasses import dataclass, replace

import regex

from earmark.engine.notes.english.casing import lowercase_initial
from earmark.engine.notes.english.phrases import Shape
from earmark.engine.notes.english.word_lists import WordList
from earmark.engine.notes.statements.statement import Defect, Statement

FALSE_LABELS = WordList("false_labels")
VERDICTS = WordList("false_labels", "true_labels")
REBUTTAL_PATTERN = regex.compile(
    r"(?i)(?:but )?(?:this|that)(?: is|'s) (?:\w+ly )?"
    r"(?:wrong|false|incorrect|untrue|not true|a myth|a (?:common )?misconception)"
    r"(?:$|[:,] | [-–—] )"
)
SEPARATOR_PATTERN = regex.compile(r"\)?(?:$| ?[:,] | [-–—→] | (?=\(|because))|(?<=[✓✗]) ?")
LEADING_CROSS_PATTERN = regex.compile(r"✗ ?\S")


@dataclass(frozen=True)
class Verdict:
    is_true: bool
    remainder: str  # The text after the verdict: the claim, or the reason for the verdict.
    introduces_claim: bool


def find_verdict(text: str, *, is_expected: bool) -> Verdict | None:
    """T and F are also symbols, so they count only where a verdict `is_expected`."""
    text = text.removeprefix("(")
    if LEADING_CROSS_PATTERN.match(text):
        return None  # A leading cross marks a weakness as often as a false claim.
    if is_expected and text.rstrip(")").upper() in {"T", "F"}:
        return Verdict(text[0].upper() == "T", "", introduces_claim=False)
    if rebuttal := REBUTTAL_PATTERN.match(text):
        return Verdict(False, text[rebuttal.end() :], introduces_claim=False)
    word = VERDICTS.pattern.match(text)
    separator = SEPARATOR_PATTERN.match(text, word.end()) if word else None
    if not word or not separator:
        return None
    remainder = regex.sub(r"^\((.*)\)$", r"\1", text[separator.end() :])
    introduces_claim = ":" in separator[0] or word[0].lower() not in {"true", "false"}
    return Verdict(word[0] not in FALSE_LABELS, remainder, bool(remainder) and introduces_claim)


def apply_verdict(claim: Statement, verdict: Verdict) -> Statement:
    defect = None if claim.defect is Defect.DOUBTFUL else claim.defect
    if verdict.is_true:
        return replace(claim, defect=defect)
    # The denial of a compound sentence would be heard as denying only its first part.
    is_simple = claim.phrase.shape is Shape.CLAUSE and not regex.search(
        r"[.,;:–(]\s| - ", claim.phrase.text
    )
    text = f"It is not true that {lowercase_initial(claim.phrase.text)}"
    is_readable = is_simple and not defect
    return replace(
        claim,
        text=text,
        sentence=text,
        is_denial=True,
        defect=None if is_readable else Defect.DOUBTFUL,
    )
