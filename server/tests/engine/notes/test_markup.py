import pytest

from earmark.engine.notes.layout.latex import convert_latex
from earmark.engine.notes.layout.source_text import UNREADABLE_MARK
from tests.support.facts import read_facts

FACT = "Plants store glucose as starch"


@pytest.mark.parametrize(
    "notes",
    [
        "Plants store **glucose** as _starch_",
        "Plants store [glucose](https://example.com/a_(b)) as [[Starch|starch]]",
        "Plants store glucose as ~~glycogen~~ starch",
        "Plants store glucose as f\u0336a\u0336t\u0336 starch",
        "Plants store <b>glucose</b>&nbsp;as starch[^1]\n\n[^1]: In leaves and roots",
        "🌱 Plants store glucose as starch 😭",
        "Plants store glucose as starch (see page 12)",
        "![A leaf](leaf.png)\nPlants store glucose as starch\nPage 1 of 2",
        "---\ntags: biology\n---\nPlants store glucose as starch",
        "Plants store glucose as {{c1::starch}}",
        "Plants store glucose as starch\n<<Leaves.docx>>\n[insert diagram here]",
        "Plants store ==**glucose**== as _**starch**_",
        "> [!note]\n> Plants store glucose as starch",
        ">1) Plants store glucose as starch",
        "Plants store glucose[2] as starch.[3][a]",
        "Plants \ufb06ore glu\u00adcose as starch",
        "Plants store glucose as starch\nask miss about the practical\ntest on friday!!",
        "Plants store glucose as starch\n\nHomework\n- Questions about leaves",
    ],
)
def test_markup_and_asides_are_dropped(notes):
    assert read_facts(notes) == [FACT]


@pytest.mark.parametrize(
    ("latex", "expected"),
    [
        (r"a = \frac{v-u}{t}", "a = (v − u)/t"),
        (r"x = \frac{-b \pm \sqrt{b^2-4ac}}{2a}", "x = (−b ± √(b² − 4ac))/(2a)"),
        (r"E_k = \frac{1}{2}mv^2", "E_k = ½mv²"),
        (r"V = \frac{4}{3}\pi r^3", "V = (4/3)πr³"),
        (r"6.02 \times 10^{23}", "6.02 × 10²³"),
        (r"a^{m+n}", "a^(m + n)"),
        (r"H_2O", "H₂O"),
        (r"g\space mol^-1", "g mol⁻¹"),
        (r"\ce{H+ + OH- -> H2O}", "H⁺ + OH⁻ → H₂O"),
        (r"\ce{SO4^2-}", "SO₄²⁻"),
        (r"\SI{9.8}{\metre\per\second\squared}", "9.8 m/s²"),
    ],
)
def test_latex_keeps_its_grouping(latex, expected):
    assert convert_latex(latex) == expected


@pytest.mark.parametrize(
    "latex",
    [r"\sum_{i=1}^{n} x_i", r"^{14}_{6}C", r"\bar{x}", r"\unknown{x}", "{" * 100, r"\frac{a"],
)
def test_latex_without_a_plain_form_is_unreadable(latex):
    assert convert_latex(latex) == UNREADABLE_MARK


def test_prices_are_not_latex():
    assert read_facts("Wages rose from $5 to $20") == ["Wages rose from $5 to $20"]


def test_escaped_brackets_are_not_latex():
    assert read_facts(r"Rome fell in 476 \(the west only\)") == ["Rome fell in 476 (the west only)"]


@pytest.mark.parametrize(
    ("notes", "expected"),
    [
        ("ppl moved bc the govt didnt help", "People moved because the government didn't help"),
        ("Caesar died in 44 bc", "Caesar died in 44 BC"),
        ("active transport DOES need energy", "Active transport does need energy"),
        ("heat flows from hot -> cold", "Heat flows from hot to cold"),
        ("temp ↑ resistance ↓", "Temperature goes up, resistance goes down"),
        ("exercise ↑ heart rate", "Exercise increases heart rate"),
        ("↑ taxes -> ↓ spending", "Higher taxes → lower spending"),
        ("KE = 1/2mv^2", "KE = ½mv²"),
        ("x^1/2 is the square root of x", "x^(1/2) is the square root of x"),
        ("profit = total revenue - total costs", "Profit = total revenue − total costs"),
        ("weight = mass x field strength", "Weight = mass × field strength"),
    ],
)
def test_shorthand_is_expanded(notes, expected):
    assert read_facts(notes) == [expected]


def test_script_attaches_to_the_text_before_its_formula():
    assert read_facts("CO$_2$ has a volume of 24 dm$^3$") == ["CO₂ has a volume of 24 dm³"]


def test_greater_than_sign_is_not_a_quotation_mark():
    assert read_facts(">70% of the Earth is covered by water")[0].startswith(">70%")


def test_callout_title_covers_only_its_body():
    facts = read_facts(
        "# Veins", "> [!def] Lumen", "> the space inside a vessel", "", "- have valves"
    )

    assert facts[-1] == "Veins have valves"


def test_numbers_of_counted_headings_are_dropped():
    facts = read_facts("# 1 Arteries", "# 2 Capillaries", "# 3 Veins", "- have valves")

    assert facts == ["Veins have valves"]


def test_exponent_that_lost_its_superscript_is_restored():
    assert read_facts("The charge is 1.6 × 10−19 C") == ["The charge is 1.6 × 10⁻¹⁹ C"]


def test_product_is_not_read_as_an_exponent():
    assert read_facts("A box holds 3 × 108 eggs") == ["A box holds 3 × 108 eggs"]
