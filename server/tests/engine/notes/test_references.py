from earmark.engine.notes.parser import parse_notes
from tests.support.facts import read_facts


def test_pronoun_with_one_candidate_is_replaced():
    assert read_facts("Mitosis makes 2 cells. It is used for growth.")[1] == (
        "Mitosis is used for growth"
    )


def test_pronoun_under_a_heading_takes_the_heading():
    assert read_facts("Enzymes", "- They are proteins") == ["Enzymes are proteins"]


def test_pronoun_with_two_candidates_stays_with_its_sentence():
    assert read_facts("The heart sends blood to the lungs. It picks up oxygen.") == [
        "The heart sends blood to the lungs. It picks up oxygen"
    ]


def test_he_is_not_guessed_between_two_people():
    assert read_facts("Macbeth kills Duncan. He was the king.") == [
        "Macbeth kills Duncan. He was the king"
    ]


def test_he_is_not_replaced_by_the_title_of_a_work():
    assert read_facts("Ozymandias", "- He uses the sonnet form") == [
        "Ozymandias: he uses the sonnet form"
    ]


def test_pronoun_without_a_referent_is_counted_as_unreadable():
    parsed = parse_notes("It turns cloudy.\nIron is a metal.")

    assert [passage.source_spans for passage in parsed.unreadable_passages] == [((0, 16),)]


def test_consequence_stays_with_its_condition():
    assert read_facts("If the water boils, enzymes denature. So the reaction stops.") == [
        "If the water boils, enzymes denature, so the reaction stops"
    ]


def test_elliptical_clause_stays_with_its_sentence():
    assert read_facts("Metals conduct heat. Gases don't.") == ["Metals conduct heat. Gases don't"]


def test_independent_clauses_are_split():
    assert read_facts(
        "Arteries carry blood away from the heart; veins have valves to stop backflow"
    ) == [
        "Arteries carry blood away from the heart",
        "Veins have valves to stop backflow",
    ]


def test_clauses_of_one_belief_are_not_split():
    notes = (
        "Ptolemy believed that the Earth was at the centre, and the planets moved around the Earth"
    )

    assert read_facts(notes) == [notes]


def test_it_is_not_replaced_by_a_name_that_may_be_a_person():
    assert read_facts("Francis Drake", "- It was a long voyage") == [
        "Francis Drake: it was a long voyage"
    ]


def test_comparison_heading_is_not_a_referent():
    assert read_facts("Lady Macbeth vs Macbeth", "- She is stronger at first") == [
        "Lady Macbeth versus Macbeth: she is stronger at first"
    ]


def test_pronoun_after_a_noun_of_its_own_clause_is_not_replaced():
    facts = read_facts("# Alkanes", "- The position of a side group they contain is numbered")

    assert "group alkanes contain" not in facts[0]


def test_second_sentence_of_an_answer_stays_with_the_first():
    assert read_facts(
        "Q: What does the lantern symbolise?", "A: Hidden age. Mitch tears it off."
    ) == ["What does the lantern symbolise? Hidden age. Mitch tears it off"]


def test_question_about_an_unnamed_thing_is_left_out():
    assert read_facts("What is potable water? Safe to drink", "Is it pure? No") == [
        "What is potable water? Safe to drink"
    ]


def test_fronted_reason_is_not_attached_to_the_sentence_before_it():
    facts = read_facts("Crooks is the stable buck. Because he is Black, he sleeps apart.")

    assert "buck, because" not in " ".join(facts)
