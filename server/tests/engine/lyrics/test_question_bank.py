from earmark.engine.lyrics.question_bank import QuestionBank
from earmark.engine.lyrics.statements import prepare_statements
from earmark.engine.lyrics.tokens import format_phrase
from tests.engine.lyrics.builders import build_fact


def list_first_fact_questions(*marked_texts):
    facts = [build_fact(text) for text in marked_texts]
    bank, [statement] = QuestionBank(facts), prepare_statements({0: facts[0]})
    exchanges = bank.list_questions(statement) + bank.list_prompts(statement)
    return [format_phrase(exchange.question) for exchange in exchanges]


def test_question_with_one_answer_in_the_notes_is_kept():
    questions = list_first_fact_questions("{Methane} absorbs heat", "Ozone absorbs light")

    assert "what absorbs heat?" in questions


def test_question_that_another_fact_answers_differently_is_dropped():
    questions = list_first_fact_questions("{Methane} absorbs heat", "Ozone absorbs heat")

    assert "what absorbs heat?" not in questions


def test_term_with_two_definitions_is_not_asked_about():
    questions = list_first_fact_questions(
        "A {solution} is a mixture of a solute and a solvent", "Solution: an answer to an equation"
    )

    assert "what is a solution?" not in questions


def test_label_with_several_items_is_not_a_prompt():
    questions = list_first_fact_questions("Uses of copper: {wires}", "Uses of copper: pipes")

    assert "Uses of copper?" not in questions
