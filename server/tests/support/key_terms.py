from earmark.engine.notes.parser import parse_notes


def get_key_terms(notes: str) -> list[str]:
    facts = parse_notes(notes).facts
    return [fact.text[slice(*fact.key_term_span or (0, 0))] for fact in facts]
