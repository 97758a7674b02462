import pytest

from tests.support.facts import read_facts


@pytest.mark.parametrize(
    "notes",
    [
        "| Metal | Symbol |\n|---|---|\n| Iron | Fe |\n| Arsenic | As |",
        "Metal | Symbol\nIron | Fe\nArsenic | As",
        "Metal\tSymbol\nIron\tFe\nArsenic\tAs",
        "Metal\t\tSymbol\nIron\t\tFe\nArsenic\tAs",
        "Metal\tSymbol\nIron\tFe\n\t\nArsenic\tAs",
        "\tMetal\tSymbol\n\tIron\tFe\n\tArsenic\tAs",
        '"Metal"\t"Symbol"\n"Iron"\t"Fe"\n"Arsenic"\t"As"',
        "Metal,Symbol\nIron,Fe\nArsenic,As",
        '"Metal";"Symbol"\n"Iron";"Fe"\n"Arsenic";"As"',
        "Metal     Symbol\nIron      Fe\nArsenic   As",
    ],
)
def test_cell_keeps_its_row_and_column(notes):
    assert read_facts(notes) == ["The symbol of iron is Fe", "The symbol of arsenic is As"]


def test_header_unit_moves_to_the_value():
    assert read_facts("Metal\tMass (g)", "Iron\t56") == ["The mass of iron is 56 g"]


@pytest.mark.parametrize("corner", ["\t", ""])
def test_comparison_table_describes_its_columns(corner):
    facts = read_facts(f"{corner}Mitosis\tMeiosis", "Daughter cells\t2\t4", "Divisions\t1\t2")

    assert facts[:2] == ["Mitosis, daughter cells: 2", "Meiosis, daughter cells: 4"]


def test_side_by_side_lists_do_not_describe_each_other():
    assert read_facts("Advantages\tDisadvantages", "Cheap to run\tNoisy at night") == [
        "Advantages: cheap to run",
        "Disadvantages: noisy at night",
    ]


def test_flashcards_have_no_header():
    assert read_facts("allele\ta version of a gene", "What is a gamete?\ta sex cell") == [
        "Allele: a version of a gene",
        "What is a gamete? A sex cell",
    ]


def test_cross_in_a_cell_means_no():
    facts = read_facts("| Cell | Nucleus |", "|-|-|", "| Yeast | ✅ |", "| Bacteria | ❌ |")

    assert facts == ["Yeast, nucleus: yes", "Bacteria, nucleus: no"]


def test_empty_cell_does_not_shift_its_row():
    facts = read_facts("Particle\tCharge\tMass", "Proton\t+1\t1", "Neutron\t\t1")

    assert facts[-1] == "The mass of neutron is 1"


def test_spreadsheet_cell_with_a_line_break_stays_one_cell():
    assert read_facts("Metal\tUses", 'Iron\t"bridges\nships"') == ["Iron, uses: bridges, ships"]


def test_row_numbers_do_not_name_the_rows():
    assert read_facts("| # | Metal | Symbol |", "|-|-|-|", "| 1 | Iron | Fe |") == [
        "The symbol of iron is Fe"
    ]


def test_term_in_the_second_column_names_the_row():
    assert read_facts("Definition\tTerm", "A version of a gene\tAllele") == [
        "Allele: a version of a gene"
    ]


def test_repeated_category_does_not_name_the_rows():
    facts = read_facts("Type\tDisease\tSymptom", "Virus\tMeasles\tred rash", "Virus\tFlu\tfever")

    assert facts[1] == "The symptom of measles is red rash"


def test_compared_topics_are_lists_side_by_side():
    assert read_facts("Igneous\tSedimentary\tMetamorphic", "granite\tchalk\tslate") == [
        "Igneous: granite",
        "Sedimentary: chalk",
        "Metamorphic: slate",
    ]


def test_adjective_that_names_a_row_takes_the_noun_of_its_column():
    assert read_facts("Course\tFeatures\tLoad", "Upper\twaterfalls, gorges\tboulders")[0] == (
        "Upper course, features: waterfalls, gorges"
    )


def test_row_name_with_a_line_break_stays_one_cell():
    assert read_facts("Metal\tUses", '"Iron\nsteel"\tbridges') == ["Iron, steel, uses: bridges"]


def test_wide_table_describes_its_columns():
    header = "Name\tgiga\tmega\tkilo\tcenti\tmilli\tmicro\tnano"

    assert read_facts(header, "Power\t9\t6\t3\t-2\t-3\t-6\t-9")[0] == "The power of giga is 9"


def test_timeline_column_describes_the_event_and_not_the_date():
    facts = read_facts(
        "Date\tEvent\tWhy it matters",
        "1920\tKapp Putsch\tDefeated by a general strike",
        "1924\tDawes Plan\tBrought loans from America",
    )

    assert facts[1] == "Kapp Putsch, why it matters: defeated by a general strike"


def test_symbol_table_is_read_by_quantity():
    facts = read_facts("| Symbol | Quantity | Unit |", "|-|-|-|", "| I | Current | A |")

    assert facts == ["The symbol of current is I", "The unit of current is A"]


def test_truth_table_is_left_out():
    facts = read_facts(
        "An AND gate needs both inputs to be on.",
        "",
        "| A | B | Q |",
        "|-|-|-|",
        "| 0 | 0 | 0 |",
        "| 0 | 1 | 0 |",
    )

    assert facts == ["An AND gate needs both inputs to be on"]


def test_column_of_the_students_progress_is_dropped():
    facts = read_facts(
        "Component\tTest\tConfident?", "Agility\tIllinois run\ty", "Power\tVertical jump\tn"
    )

    assert not any("onfident" in fact for fact in facts)


def test_attribute_between_two_compared_columns_names_its_row():
    facts = read_facts(
        "| Deep rock | | Surface rock |", "|-|-|-|", "| large | crystal size | small |"
    )

    assert facts == [
        "The crystal size of deep rock is large",
        "The crystal size of surface rock is small",
    ]


def test_tab_inside_a_quoted_cell_does_not_divide_it():
    assert read_facts("Metal\tSymbol\tState", 'Iron\tFe\t"grey\tsolid"') == read_facts(
        "Metal\tSymbol\tState", "Iron\tFe\tgrey solid"
    )


def test_merged_row_name_covers_the_rows_below_it():
    facts = read_facts("Gland\tHormone\tTarget", "Pancreas\tinsulin\tliver", "\tglucagon\tliver")

    assert facts == read_facts(
        "Gland\tHormone\tTarget", "Pancreas\tinsulin\tliver", "Pancreas\tglucagon\tliver"
    )


def test_row_names_may_be_in_the_middle_column():
    facts = read_facts("| Mitosis | | Meiosis |", "|-|-|-|", "| 2 | Daughter cells | 4 |")

    assert facts == ["Mitosis, daughter cells: 2", "Meiosis, daughter cells: 4"]


def test_rows_are_the_subjects_when_the_columns_are_aspects():
    facts = read_facts(
        "| | Advantages | Disadvantages |", "|-|-|-|", "| Wind | Renewable | Unreliable |"
    )

    assert facts == ["Wind, advantages: renewable", "Wind, disadvantages: unreliable"]


def test_name_that_heads_several_rows_is_kept():
    facts = read_facts(
        "Character\tQuote\tTheme",
        "Macbeth\t“Is this a dagger”\tGuilt",
        "Macbeth\t“Out, brief candle”\tDespair",
    )

    assert facts[0] == "Macbeth: “Is this a dagger”"


def test_row_is_named_by_two_columns_when_neither_identifies_it():
    facts = read_facts(
        "| ΔH | ΔS | Feasible? |",
        "|-|-|-|",
        "| negative | positive | always |",
        "| negative | negative | at low temperature |",
        "| positive | negative | never |",
    )

    assert facts[0] == "ΔH negative and ΔS positive: Feasible? Always"


def test_columns_around_a_both_column_are_separate_lists():
    facts = read_facts("| Deviant | Both | Criminal |", "|-|-|-|", "| Lying | Murder | Speeding |")

    assert facts[2] == "Criminal: speeding"
