"""Wording that announces a candidate as the point of its sentence, or as one of many answers."""

import regex

from earmark.engine.notes.terms.types import Candidate, CandidateKind

NAMING_BONUS = 3.5
INTERPRETATION_BONUS = 1.5
DEFINED_SUBJECT_BONUS = 1.5
COMPLEMENT_BONUS = 0.8
RELATION_BONUS = 0.5
END_FOCUS_BONUS = 0.4
EXAMPLE_PENALTY = 2.6
LIST_PENALTY = 1.6
BRACKET_PENALTY = 1.4
PAIR_PENALTY = 0.6
LATER_SENTENCE_PENALTY = 0.6

# Each of these ends where the candidate starts.
NAMING_PATTERN = regex.compile(
    r"\b(?:call(?:ed)? (?:this|these|it|them)|called|known as|termed|referred to as"
    r"|measured (?:in|with|using)) (?:the |an? )?“?"
)
INTERPRETATION_PATTERN = regex.compile(
    r"\b(?:(?:symboli[sz]|personifi|embodi|signifi)es?|represents?|(?:symbol|metaphor) (?:of|for)"
    r"|(?:present|portray|depict)(?:s|ed)(?: \S+){0,2} as) (?:the |an? |his |her |their )?"
)
RELATION_PATTERN = regex.compile(
    r"\b(?:by|into|due to|(?:leads?|led) to|(?:made|consists?) of|(?:found|stored|occurs?) in"
    r"|(?:produce|form|release|cause|contain|make|secrete|need)s?) (?:the |an? )?|→ "
)
COMPLEMENT_PATTERN = regex.compile(r"\b(?:is|are|was|were|be|becomes?|became) (?=\S+(?: \S+)?$)")
CLAUSE_START_PATTERN = regex.compile(r"(?:^|[:.] )(?:[Tt]he |[Aa]n? )?")
# This starts where the candidate ends.
DEFINITION_PATTERN = regex.compile(
    r"(?: of (?:\S+ ){0,2}\S+)? "
    r"(?:(?:is|are) (?:the|an?|its|when|where|defined|equal)|means|refers) "
)

ITEM = r"(?:[^\s,.;:]++ ){0,3}[^\s,.;:]++"
CONJUNCTION = r"(?:,? (?:and|or|\+|&) )"
LIST_PATTERN = regex.compile(
    rf"(?<!\S){ITEM}(?:(?:, {ITEM})+{CONJUNCTION}{ITEM}|(?:, {ITEM}){{2,}})"
)
LONG_LIST_PATTERN = regex.compile(rf"(?<!\S){ITEM}(?:, {ITEM}){{5,}}")
PAIR_PATTERN = regex.compile(rf"(?<!\S)\S+{CONJUNCTION}\S+|(?<=: ){ITEM}, {ITEM}$")
EXAMPLE_PATTERN = regex.compile(
    r"\b(?:such as|[Ff]or example|for instance|including|(?<=, )like)\b"
    r".*?(?=[.;)]|, (?:is|are|was|were|can|have|has|which|but|so) |$)"
)
# The comma after an opening clause does not start a list.
OPENING_CLAUSE_PATTERN = regex.compile(
    r"(?<=^|: )(?i:when|if|as|since|because|although|during|after|before|in|at|for|to) [^,:]+, "
)
BRACKET_PATTERN = regex.compile(r" \([^()]*\)")
LATER_SENTENCES_PATTERN = regex.compile(r"(?<=\w\w)\. \p{Lu}.*")

WORDING_KINDS = {CandidateKind.PHRASE, CandidateKind.NAME, CandidateKind.CONTRAST}


class CueIndex:
    """The cues of one fact."""

    def __init__(self, text: str) -> None:
        self._text = text
        self._bonuses_by_start = {
            match.end(): bonus
            for pattern, bonus in (
                (RELATION_PATTERN, RELATION_BONUS),
                (COMPLEMENT_PATTERN, COMPLEMENT_BONUS),
                (INTERPRETATION_PATTERN, INTERPRETATION_BONUS),
                (NAMING_PATTERN, NAMING_BONUS),
            )
            for match in pattern.finditer(text)
        }
        self._clause_starts = {match.end() for match in CLAUSE_START_PATTERN.finditer(text)}
        self._asides = _find_regions(
            text,
            (EXAMPLE_PATTERN, EXAMPLE_PENALTY),
            (BRACKET_PATTERN, BRACKET_PENALTY),
            (LATER_SENTENCES_PATTERN, LATER_SENTENCE_PENALTY),
        )
        opening_clause = OPENING_CLAUSE_PATTERN.search(text)
        self._long_list = LONG_LIST_PATTERN.search(text)
        self._lists = [
            *_find_regions(text, (PAIR_PATTERN, PAIR_PENALTY)),
            *_find_regions(
                text,
                (LIST_PATTERN, LIST_PENALTY),
                start=opening_clause.end() if opening_clause else 0,
            ),
        ]

    def rate_candidate(self, candidate: Candidate) -> float:
        score = self._bonuses_by_start.get(candidate.start, 0.0)
        score -= sum(
            penalty for start, end, penalty in self._asides if start <= candidate.start < end
        )
        if candidate.kind not in WORDING_KINDS:
            return score
        is_defined = (
            candidate.kind is CandidateKind.PHRASE
            and candidate.start in self._clause_starts
            and DEFINITION_PATTERN.match(self._text, candidate.end) is not None
        )
        is_in_long_list = self._long_list is not None and candidate.overlaps(
            *self._long_list.span()
        )
        list_penalties = (penalty for *span, penalty in self._lists if candidate.overlaps(*span))
        return (
            score
            + DEFINED_SUBJECT_BONUS * is_defined
            + END_FOCUS_BONUS * candidate.start / len(self._text)
            - max(list_penalties, default=0)
            - LIST_PENALTY * is_in_long_list
        )


def _find_regions(
    text: str, *penalized_patterns: tuple[regex.Pattern[str], float], start: int = 0
) -> list[tuple[int, int, float]]:
    return [
        (*match.span(), penalty)
        for pattern, penalty in penalized_patterns
        for match in pattern.finditer(text, start)
    ]
