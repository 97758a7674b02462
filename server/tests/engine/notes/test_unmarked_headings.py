"""Lines typed with no bullets, indents or blank lines."""

from tests.support.facts import read_facts


def test_dated_event_heads_its_figures():
    facts = read_facts(
        "upper course",
        "steep valleys",
        "lower course",
        "wide floodplains",
        "boscastle flood 2004",
        "no one died",
        "58 buildings flooded",
    )

    assert facts[-2:] == [
        "Boscastle flood 2004: no one died",
        "Boscastle flood 2004: 58 buildings flooded",
    ]


def test_timeline_entry_does_not_head_the_next_entry():
    assert read_facts("The war ended", "yalta conference 1945", "berlin blockade 1948")[1:] == [
        "Yalta conference 1945",
        "Berlin blockade 1948",
    ]


def test_dated_predicate_is_not_a_heading():
    facts = read_facts(
        "Cities", "Rio", "pop 7 million", "hosted olympics 2016", "Bristol", "2 universities"
    )

    assert facts[-1] == "Bristol: 2 universities"


def test_repeated_aspects_belong_to_the_line_above_them():
    facts = read_facts(
        "Energy", "Wind", "Pros", "Renewable", "Cons", "Noisy", "Coal", "Pros", "Reliable"
    )

    assert facts == ["Pros of wind: renewable", "Cons of wind: noisy", "Pros of coal: reliable"]


def test_equation_ends_a_list_of_disadvantages():
    facts = read_facts("Coal", "Cons", "Releases CO2", "Efficiency = useful / total")

    assert facts[-1] == "Efficiency = useful / total"


def test_lines_after_a_possible_heading_do_not_inherit_the_earlier_heading():
    facts = read_facts(
        "waves", "carry energy", "have a frequency", "can be reflected", "sound", "needs a medium"
    )

    assert not [fact for fact in facts if fact.startswith("Waves") and "medium" in fact]


def test_unlisted_topics_divide_their_descriptions():
    facts = read_facts(
        "garden birds",
        "robin",
        "defends its territory all year",
        "sings at night near street lights",
        "swift",
        "sleeps while it flies",
    )

    assert facts[1:] == ["Robin sings at night near street lights", "Swift sleeps while it flies"]


def test_question_without_a_question_mark_is_an_aspect_of_the_title():
    facts = read_facts(
        "the chartists",
        "why they failed",
        "leaders kept arguing",
        "what they wanted",
        "secret ballot",
    )

    assert facts[-1] == "The chartists, what they wanted: secret ballot"


def test_aspect_after_several_topics_is_not_given_to_the_last():
    facts = read_facts(
        "macbeth",
        "banquo",
        "stays loyal to the king",
        "macduff",
        "flees to england",
        "weaknesses",
        "too trusting",
    )

    assert facts == ["Banquo stays loyal to the king", "Macduff flees to england"]


def test_mnemonic_is_not_the_heading_of_its_first_word():
    facts = read_facts(
        "Causes of war", "MAIN", "militarism", "alliances", "imperialism", "nationalism"
    )

    assert facts == ["Causes of war: MAIN, militarism, alliances, imperialism, nationalism"]


def test_line_that_ends_with_a_verb_does_not_lead_in_to_the_next():
    facts = read_facts("Its = possessive, it's = it is", "ephemeral - short lived")

    assert facts[-1] == "Ephemeral: short lived"


def test_listed_sibling_topics_head_bare_terms():
    facts = read_facts(
        "Diseases", "Measles", "Virus", "Red rash", "Salmonella", "Bacteria", "Vomiting"
    )

    assert facts == ["Measles: virus, red rash", "Salmonella: bacteria, vomiting"]


def test_lines_that_start_in_lower_case_are_not_hard_wraps():
    facts = read_facts(
        "1 KB = 1000 bytes (not 1024, that's a KiB)",
        "binary search only works on sorted lists. It's O(log n)",
        "TCP/IP has 4 layers",
    )

    assert facts[-1] == "TCP/IP has 4 layers"


def test_long_word_list_keeps_every_word():
    words = [f"{stem}{number}" for stem in ("oak", "elm") for number in range(32)]

    assert ", ".join(read_facts(*words)).lower().split(", ") == words


def test_prompt_to_define_keeps_its_answer():
    assert read_facts("Iron is a metal", "define osmosis", "diffusion of water")[-1] == (
        "Define osmosis: diffusion of water"
    )


def test_term_heads_the_definition_below_it():
    facts = read_facts("The eye focuses light", "retina", "layer of light receptors")

    assert facts[-1] == "Retina: layer of light receptors"


def test_belief_is_never_sung_without_its_heading():
    facts = read_facts(
        "comets",
        "made of ice and dust",
        "what people used to believe",
        "bad luck",
        "they brought plague",
        "kings would die soon after one appeared",
    )

    assert all("believe" in fact for fact in facts[1:])


def test_list_after_a_lead_in_has_no_headings():
    facts = read_facts(
        "Rust is caused by:", "", "oxygen", "water", "", "Paint keeps water away from iron."
    )

    assert facts[0] == "Rust is caused by oxygen, water"


def test_line_about_both_topics_is_not_given_to_the_last():
    facts = read_facts("xylem", "carries water", "phloem", "carries sugar", "both run up the stem")

    assert facts == ["Xylem carries water", "Phloem carries sugar"]


def test_list_of_mistakes_does_not_end_at_a_line_with_its_own_subject():
    facts = read_facts(
        "iron is a metal",
        "common mistakes",
        "weight in kg",
        "current",
        "heavy objects fall faster than light ones in a vacuum",
        "speed = time / distance",
    )

    assert facts == ["Iron is a metal"]
