"""Questions and exam prompts, which label the answers that follow them."""

from dataclasses import replace

import regex

from earmark.engine.notes.english.lexicon import count_words, get_content_lemmas
from earmark.engine.notes.english.phrases import Shape, analyze_phrase, is_plural_phrase
from earmark.engine.notes.english.references import is_name
from earmark.engine.notes.statements.context import DOUBTFUL_HEADINGS, REPORTING_WORDS, Context
from earmark.engine.notes.statements.defects import MAX_LENGTH
from earmark.engine.notes.statements.labels import Label, Role

MIN_SELF_CONTAINED_ANSWER_WORD_COUNT = 12
PROMPT_PATTERN = regex.compile(
    r"(?i)^(?:describe|explain|define|outline|discuss) (?!means)|, (?:describe|explain)$"
    r"|^(?:state|name|list|give) (?:the|an?|one|two|three|four|\d)\b"
    r"|^(?:underline|be sure to|(?:justify|support|show) your) "
)
QUESTION_SUBJECT_PATTERN = regex.compile(
    r"(?i)(?:who|what) (?:is|are|was|were) (?!(?:it|its|he|his|she|her|they|their|this)\b)"
    r"((?:the |an? )?[\w-]+(?: [\w-]+)?)\?"
)
# The answers to these are conditions or their outcomes, and are false without the question.
CONDITIONAL_QUESTION_PATTERN = regex.compile(
    r"(?i)when (?:do|does|is|are|can|should|will) |what (?:if|happens (?:if|when)) "
)
RHETORICAL_PATTERN = regex.compile(r"(?i)^(?:but|or|and)\b.*\?$|\bright\?$")


def is_prompt(text: str) -> bool:
    return PROMPT_PATTERN.search(text) is not None and not regex.search(r" [-–=] ", text)


def is_rhetorical_question(text: str) -> bool:
    return RHETORICAL_PATTERN.search(text) is not None


def enter_question(question: str, context: Context, outer_context: Context) -> Context:
    """`context` holds any question that came earlier in the same block."""
    if question.rstrip("?") in DOUBTFUL_HEADINGS:
        return replace(context, is_doubtful=True)
    if context.role is Role.QUESTION and context.labels != outer_context.labels:
        if context.labels[-1].is_required:
            question = f"{context.labels[-1].text} {question}"[-2 * MAX_LENGTH :]
        context = outer_context
    label = Label(question, Role.QUESTION, is_required=True)
    subject = QUESTION_SUBJECT_PATTERN.match(question)
    return replace(context, is_doubtful=False).add_label(label, subject[1] if subject else "")


def release_questions(context: Context) -> Context:
    """Keep the questions of `context` only for the answers that are fragments."""
    labels = (
        replace(label, is_required=CONDITIONAL_QUESTION_PATTERN.match(label.text) is not None)
        if label.role is Role.QUESTION
        else label
        for label in context.labels
    )
    return replace(context, labels=tuple(labels))


def is_self_contained_answer(answer: str, context: Context) -> bool:
    questions = " ".join(label.text for label in context.labels if label.role is Role.QUESTION)
    if not questions or (phrase := analyze_phrase(answer)).shape is not Shape.CLAUSE:
        return False
    if REPORTING_WORDS.occurs_in(questions) and not REPORTING_WORDS.occurs_in(answer):
        # The answer may state a belief, unless it is about the one person who held it.
        headings = " ".join(label.text for label in context.labels if label.role is Role.TOPIC)
        is_holder = is_name(phrase.subject) and phrase.subject in headings
        has_person_subject = regex.search(
            r"(?i)\bs?he $", answer[: phrase.verb.start if phrase.verb else 0]
        )
        if not ((is_holder and not is_plural_phrase(phrase.subject)) or has_person_subject):
            return False
    restates_question = get_content_lemmas(phrase.subject) & get_content_lemmas(questions)
    return bool(restates_question) or count_words(answer) >= MIN_SELF_CONTAINED_ANSWER_WORD_COUNT
