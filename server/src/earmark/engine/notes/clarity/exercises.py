"""Signs that a statement is an exercise, working, code or chatter, and not a fact."""

import regex

from earmark.engine.notes.clarity.evidence import Evidence
from earmark.engine.notes.english.phrases import Shape
from earmark.engine.notes.english.word_lists import WordList

TASK_VERBS = WordList("task_verbs")
OBJECTIVE_OPENERS = WordList("objective_openers")
ORDERED_HEADINGS = WordList("ordered_headings")
CASUAL_WORDS = WordList("casual_words")
CHATTER_WORDS = WordList("chatter_words")

EXERCISE_HEADING_PATTERN = regex.compile(
    r"(?i)(?:worked|exam|practice|sample|summary) "
    r"(?:example|question|problem|practice|solution)s?\b.*"
    r"|(?:example|exercise|problem|question|task|activity) \d[\d.]*\w?|q\d+\w?|do now"
)
EXAMPLE_HEADING_PATTERN = regex.compile(
    r"(?i)(?:examples?|solution|working|substitution|deriv\w+|proof)\b"
)
MATHEMATICS_PATTERN = regex.compile(r"[=≈<>]|\d ?[×÷+−/]|[×÷+−] ?\d|(?<![\w'’])[nxy](?![\w'’-])")
TASK_START_PATTERN = regex.compile(r"(?i)(?:^|[:,.] )(?:now |then |first,? )?")
ASSUMPTION_PATTERN = regex.compile(r"(?i)(?:now )?let \S+ (?:=|be) ")
NUMBER = r"(?<![\p{L}\d_])(?!10[⁻⁰-⁹¹²³^−])\d[\d.,]*+"
CALCULATION_PATTERN = regex.compile(
    rf"{NUMBER}\S{{0,3}} [×÷+−/x] \(?{NUMBER}.* = "
    rf"|= \(?-?{NUMBER}\S{{0,2}} ?[×÷+−] ?\(?{NUMBER}(?![nxy])"
)
RESULT_PATTERN = regex.compile(
    rf"(?:^|∴|[Tt]hen )(?![πegcR])\p{{L}}(?:_\w+)? [=≈] [−-]?{NUMBER}"
    r"(?: ?[\p{L}°%](?:/s)?)?(?:$|[,.] )"
    rf"|^[−-]?{NUMBER} = [−-]?[\d.]*\p{{L}}$"
)
WORD_PROBLEM_PATTERN = regex.compile(
    r"(?:An? |\p{Lu}\p{Ll}+ \w+s an? |\d[\d.]* \w+ of ).*\d ?(?:m|kg|N|J|g|V|Hz|m/s|cm|mol|W|Ω)\b"
    r".*\d ?(?:m|kg|N|J|g|V|A|Hz|m/s|cm|mol|s|W|Ω)\b"
)
NAME_PATTERN = regex.compile(r"\p{L}\p{Ll}{3}|[→⇌]|sin|cos|tan")
WORD_PATTERN = regex.compile(r"\p{L}\p{Ll}{2}|\p{Lu}{3}|[=→⇌]")
CODE_PATTERN = regex.compile(
    r"\b\p{Ll}{3,}\p{Lu}\p{Ll}{2,}\b(?![A-Z])|\b(?:push|pop|print|input|range|len|new)\(|\w\.\p{Ll}{2,}\("
    r"|INNER JOIN|(?i:^select) .* FROM "
    r"|^(?:public|private|end|def|return|endif|endwhile|import)(?: \S+){0,2}$| [!+]= "
)
SECOND_PERSON_PATTERN = regex.compile(r"(?i)\byour?\b")
FIRST_PERSON_PATTERN = regex.compile(r"\b(?:[Ww]e|[Oo]ur|my|mine)\b")
ANNOUNCEMENT_PATTERN = regex.compile(
    r"(?i)\b(?:has|have|are|were) (?:\d|two|three|four|five|several|many|different|various)"
    r" (?:\w+ ){0,2}(?:components|parts|ways|reasons|factors|things|steps|methods|solutions)$"
)


def is_under_exercise(evidence: Evidence) -> bool:
    """An example in words is a fact, but one with mathematics is a particular calculation."""
    has_mathematics = MATHEMATICS_PATTERN.search(evidence.phrase.text)
    return any(
        EXERCISE_HEADING_PATTERN.fullmatch(label.text)
        or (has_mathematics and EXAMPLE_HEADING_PATTERN.match(label.text))
        for label in evidence.statement.context.labels
    )


def sets_task(evidence: Evidence) -> bool:
    """The same verbs give the steps of a method, which are facts."""
    text, labels = evidence.phrase.text, evidence.statement.context.labels
    is_method = text.startswith("To ") or any(
        ORDERED_HEADINGS.occurs_in(label.text) for label in labels
    )
    return bool(ASSUMPTION_PATTERN.match(text)) or (
        not is_method
        and any(
            TASK_VERBS.pattern.match(text, start.end())
            for start in TASK_START_PATTERN.finditer(text)
        )
    )


def states_objective(evidence: Evidence) -> bool:
    """Detect a syllabus point or exam advice: "pH: understanding the scale"."""
    is_instruction = not evidence.is_clause and evidence.word_count > 2
    return is_instruction and OBJECTIVE_OPENERS.starts_text(evidence.phrase.text)


def has_calculation(evidence: Evidence) -> bool:
    """A calculation after "for example" follows the rule that it illustrates."""
    text = evidence.phrase.text.partition(", for example")[0]
    return bool(CALCULATION_PATTERN.search(text) or RESULT_PATTERN.search(text))


def is_word_problem(evidence: Evidence) -> bool:
    phrase = evidence.phrase
    return phrase.shape is Shape.CLAUSE and WORD_PROBLEM_PATTERN.match(phrase.text) is not None


def has_no_word(evidence: Evidence) -> bool:
    return not WORD_PATTERN.search(evidence.text)


def has_code(evidence: Evidence) -> bool:
    return CODE_PATTERN.search(evidence.text) is not None


def is_conversational(evidence: Evidence) -> bool:
    text = evidence.unquoted_text
    return bool(SECOND_PERSON_PATTERN.search(text) or FIRST_PERSON_PATTERN.search(text))


def has_casual_word(evidence: Evidence) -> bool:
    return CASUAL_WORDS.occurs_in(evidence.unquoted_text)


def has_chatter(evidence: Evidence) -> bool:
    return CHATTER_WORDS.occurs_in(evidence.unquoted_text)


def announces_list(evidence: Evidence) -> bool:
    return ANNOUNCEMENT_PATTERN.search(evidence.text) is not None


def is_unnamed_algebra(evidence: Evidence) -> bool:
    """Detect a line of a derivation: an equation with several brackets and no word or label."""
    text = evidence.text
    return (
        "=" in text and text.count("(") > 1 and not regex.search(r"\p{L}{4}|sin|cos|tan|log", text)
    )


def is_later_equation(evidence: Evidence) -> bool:
    """The first wordless equation under a heading is its formula; the next often rearrange it."""
    phrase = evidence.phrase
    is_wordless = phrase.shape is Shape.EQUATION and not NAME_PATTERN.search(phrase.text)
    return is_wordless and evidence.section_index > 0 and not evidence.statement.tested_term
