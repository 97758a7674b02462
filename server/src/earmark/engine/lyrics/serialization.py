"""The JSON form of lyrics that the command line prints."""

from earmark.engine.lyrics.types import LyricLine, Lyrics, SectionKind


def serialize_line(line: LyricLine, section: SectionKind) -> dict[str, object]:
    return {
        "text": line.text,
        "spoken_text": line.spoken_text,
        "section": section.value,
        "source_spans": [list(span) for span in line.source_spans],
    }


def serialize_lyrics(lyrics: Lyrics) -> dict[str, object]:
    return {
        "lines": [
            serialize_line(line, section.kind)
            for section in lyrics.sections
            for line in section.lines
        ],
        "fact_count": lyrics.fact_count,
        "covered_fact_count": lyrics.covered_fact_count,
    }
