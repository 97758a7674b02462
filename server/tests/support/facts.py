from earmark.engine.notes.parser import parse_notes


def read_facts(*lines):
    return [fact.text for fact in parse_notes("\n".join(lines)).facts]
