import pycrfsuite
import pytest

from earmark.engine.notes.layout.line_features import build_features
from earmark.engine.notes.layout.line_roles import LineRole, compute_probabilities, predict_roles
from earmark.engine.notes.layout.lines import split_lines
from training.line_roles.dataset import load_examples
from training.line_roles.fitting import fit_model

LINES = split_lines("birds\nrobin\nsings at night\nswift\nsleeps while it flies")


def test_probabilities_of_a_line_sum_to_one():
    roles = predict_roles(LINES)[1]

    assert roles.heading + roles.item + roles.detail + roles.independent == pytest.approx(1)


def test_example_prefixes_give_the_roles(tmp_path):
    (tmp_path / "notes.txt").write_text("# birds\n# robin\n- sings\n- nests\nowls hunt\n+ at night")

    assert load_examples(tmp_path)[0].roles == (
        LineRole.TITLE,
        LineRole.TOPIC,
        LineRole.FIRST_ITEM,
        LineRole.ITEM,
        LineRole.INDEPENDENT,
        LineRole.DETAIL,
    )


def test_training_gives_a_model_that_tells_a_heading_from_an_item(tmp_path):
    model_path = tmp_path / "model.crf"
    fit_model(load_examples()[::12], model_path)
    tagger = pycrfsuite.Tagger()
    tagger.open(str(model_path))

    probabilities = compute_probabilities(tagger, build_features(LINES))

    assert probabilities[3].heading > 0.5 > probabilities[4].heading
