from earmark.engine.composition.prosody import load_phone_durations_ms
from earmark.engine.vocals.phones import load_phone_classes


def list_classified_phones():
    return [phone for phone_class in load_phone_classes() for phone in phone_class.phones]


def test_classes_name_only_known_phones():
    assert set(list_classified_phones()) <= load_phone_durations_ms().keys()


def test_no_phone_is_in_two_classes():
    phones = list_classified_phones()

    assert len(phones) == len(set(phones))
