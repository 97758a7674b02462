"""Whole notes as they arrive from a phone, Word, OneNote and a PDF."""

from tests.support.facts import read_facts


def test_phone_shorthand_gives_complete_facts():
    facts = read_facts(
        (
            "osmosis = water moves from dilute to concentrated solution thru partially "
            "permeable membrane"
        ),
        "doesnt need energy!!",
        "active transport DOES need energy bc its against the conc gradient 😭",
        "eg root hair cells take in minerals",
        "diffusion high -> low conc",
        "faster w/ higher temp & bigger surface area",
        "ask miss about req practical",
    )

    assert facts == [
        (
            "Osmosis means water moves from dilute to concentrated solution through "
            "partially permeable membrane"
        ),
        "Osmosis doesn't need energy",
        (
            "Active transport does need energy because it's against the concentration "
            "gradient. For example root hair cells take in minerals"
        ),
        (
            "Diffusion: high to low concentration. Faster with higher temperature and bigger "
            "surface area"
        ),
    ]


def test_word_bullets_give_complete_facts():
    facts = read_facts(
        "An Inspector Calls – Mr Birling\r",
        "\r",
        "\uf0b7\tWritten in 1945 but set in 1912\r",
        "\uf0b7\tCalls the Titanic “absolutely unsinkable”\r",
        "o\tdramatic irony\xa0– audience knows he’s wrong\r",
        "\uf0b7\tSacked Eva Smith for leading a strike\r",
        "o\tthis starts the chain of events that ends in her suicide\r",
        "\uf0b7\tBelieves that:\r",
        "o\ta man should only look after himself and his family\r",
        "o\tcommunity is nonsense\r",
        "\r",
        "\r",
        "Page 1 of 2",
    )

    assert facts == [
        "An Inspector Calls was written in 1945 but set in 1912",
        (
            "Mr Birling calls the Titanic “absolutely unsinkable”: dramatic irony – audience "
            "knows he's wrong"
        ),
        (
            "Mr Birling sacked Eva Smith for leading a strike. This starts the chain of "
            "events that ends in her suicide"
        ),
        "Mr Birling believes that a man should only look after himself and his family",
        "Mr Birling believes that community is nonsense",
    ]


def test_onenote_indents_give_complete_facts():
    facts = read_facts(
        "EUTHANASIA",
        "Tuesday, 12 January 2027",
        "14:05",
        "",
        "Voluntary euthanasia: a person asks for help to end their life",
        "Arguments against",
        "    Many Christians believe life is sacred (sanctity of life)",
        '    "You shall not murder" Exodus 20:13',
        "    Hospices offer palliative care instead",
        "Arguments for",
        "    Some say quality of life matters more",
        "    Situation ethics - do the most loving thing",
    )

    assert facts == [
        "Voluntary euthanasia: a person asks for help to end their life",
        "Arguments against euthanasia: many Christians believe life is sacred (sanctity of life)",
        "Arguments against euthanasia: “You shall not murder” Exodus 20:13",
        "Arguments against euthanasia: hospices offer palliative care instead",
        "Arguments for euthanasia: some say quality of life matters more",
        "Arguments for euthanasia, situation ethics: do the most loving thing",
    ]


def test_hard_wrapped_pdf_lines_give_complete_facts():
    facts = read_facts(
        "Q: What is formed at the cathode in the elec-",
        "trolysis of molten lead bromide? A: Lead.",
        "Q: Why must the compound be molten or dis-",
        "solved? A: So that the ions are free to ﬂow.",
        "Cations are positive and anions are negative. OIL",
        "RIG: oxidation is loss, reduction is gain (of e-).",
    )

    assert facts == [
        "What is formed at the cathode in the electrolysis of molten lead bromide? Lead",
        "Why must the compound be molten or dissolved? So that the ions are free to flow",
        "Cations are positive and anions are negative",
        "OIL RIG: oxidation is loss, reduction is gain (of e-)",
    ]


def test_wrapped_slide_bullet_keeps_its_date():
    facts = read_facts(
        "• The railway from Liverpool opened in", "1830", "• Canals lost their trade"
    )

    assert facts[0] == "The railway from Liverpool opened in 1830"


def test_lower_case_heading_is_not_the_end_of_the_bullet_above():
    facts = read_facts("arteries", "- carry blood away from the heart", "veins", "- have valves")

    assert facts == ["Arteries carry blood away from the heart", "Veins have valves"]


def test_dash_before_a_number_is_a_bullet_among_tight_bullets():
    facts = read_facts("Aerobic events", "-marathon", "-triathlon", "-5000m run")

    assert facts == ["Aerobic events: marathon, triathlon, 5000m run"]


def test_cross_before_a_disadvantage_denies_nothing():
    facts = read_facts("1. Wind power", "❌ Disadvantages", "❌ Turbines are noisy")

    assert facts == ["Disadvantages of wind power: turbines are noisy"]


def test_thumbs_mark_advantages_and_disadvantages():
    assert read_facts("Coal", "👍 reliable", "👎 releases smoke") == [
        "Advantage of coal: reliable",
        "Disadvantage of coal: releases smoke",
    ]


def test_labelled_aspect_after_a_blank_line_keeps_its_heading():
    facts = read_facts(
        "Solar power", "Uses light from the sun.", "", "Disadvantages: no output at night"
    )

    assert facts[-1] == "Disadvantages of solar power: no output at night"


def test_slide_number_is_not_part_of_its_title():
    assert read_facts("Slide 2: Veins", "- have valves") == ["Veins have valves"]


def test_definition_between_two_lists_owns_the_second():
    facts = read_facts(
        "# Vessels",
        "Arteries: vessels that leave the heart.",
        "- thick walls",
        "Veins: vessels that return to the heart.",
        "- have valves",
    )

    assert facts[-1] == "Veins have valves"


def test_markdown_lead_in_ends_with_its_list():
    facts = read_facts(
        "## Fossil fuels include:", "- coal", "- oil", "", "Wood is a renewable fuel"
    )

    assert facts[-1] == "Wood is a renewable fuel"


def test_unindented_dashes_belong_to_the_round_bullet_above():
    facts = read_facts("Vessels", "• Veins", "– have valves", "• Arteries", "– have thick walls")

    assert facts == ["Veins have valves", "Arteries have thick walls"]


def test_sentence_continues_across_a_page_break():
    facts = read_facts(
        "Iron is a metal.", "Iron rusts when it is left outside in", "", "Page 2", "", "damp air."
    )

    assert facts[-1] == "Iron rusts when it is left outside in damp air"


def test_first_line_with_indented_items_is_not_the_title_of_its_siblings():
    facts = read_facts("Baroque", "\tDynamics", "\t\tchange suddenly", "Classical", "\tPiano music")

    assert facts[-1] == "Classical: piano music"


def test_bulleted_topics_head_the_bullets_between_them():
    facts = read_facts("- arteries", "- have thick walls", "- veins", "- have valves")

    assert facts == ["Arteries have thick walls", "Veins have valves"]


def test_equation_after_a_gap_does_not_continue_the_list_above():
    facts = read_facts(
        "Solids", "- hard", "Gases", "- light", "- spread out", "", "- density = mass / volume"
    )

    assert facts[-1] == "Density = mass / volume"


def test_name_between_two_sets_of_aspects_is_their_topic():
    facts = read_facts(
        "Coal", "Pros:", "\tcheap", "Offshore wind farms (UK)", "Pros:", "\tno smoke is released"
    )

    assert facts[-1].startswith("Pros of offshore wind farms")


def test_aspect_does_not_belong_to_the_section_before_it():
    facts = read_facts(
        "Lenses", "", "Convex", "\tfocuses light", "Concave", "\tspreads light", "Uses", "\tcameras"
    )

    assert facts[-1] == "Uses of lenses: cameras"


def test_lower_case_lines_of_a_narrow_slide_continue_their_bullets():
    facts = read_facts(
        "• The new currency ended the", "inflation", "• American loans paid for new", "factories"
    )

    assert facts == [
        "The new currency ended the inflation",
        "American loans paid for new factories",
    ]


def test_line_that_starts_with_an_emoji_continues_no_bullet():
    facts = read_facts("- Silver chloride is a white solid", "⚠️ silver nitrate stains the skin")

    assert facts[0] == "Silver chloride is a white solid"
