from collections.abc import Sequence

from earmark.engine.notes.types import Passage


def build_remaining_notes(notes: str, omitted_passages: Sequence[Passage]) -> str:
    spans = {
        span
        for passage in omitted_passages
        for span in (*passage.heading_spans, *passage.source_spans)
    }
    return "\n".join(notes[start:end] for start, end in sorted(spans))
