"""A small score in C major with one chord a bar, for arrangement and mixing tests."""

from itertools import cycle

from earmark.engine.arrangement.segments import Segment
from earmark.engine.composition.score import (
    Chord,
    FormPart,
    Note,
    Score,
    ScoreSection,
    VocalLine,
    Voice,
)
from earmark.engine.lyrics.types import LineRole, LyricLine, SectionKind
from earmark.engine.options import Genre

C_MAJOR_SCALE = (0, 2, 4, 5, 7, 9, 11)
C_MAJOR, F_MAJOR, G_MAJOR, A_MINOR = (0, 4, 7), (5, 9, 0), (7, 11, 2), (9, 0, 4)
PROGRESSION = (C_MAJOR, G_MAJOR, A_MINOR, F_MAJOR)
HOOK_PITCHES = (48, 50, 52, 55)
EMPTY_LINE = LyricLine((), LineRole.STATEMENT, None, ())
BAR_COUNTS = (
    (FormPart.INTRO, 2),
    (FormPart.VERSE, 8),
    (FormPart.CHORUS, 2),
    (FormPart.BRIDGE, 2),
    (FormPart.CHORUS, 2),
    (FormPart.OUTRO, 2),
)


def build_section(part, start_beat, bar_count):
    bar_beats = range(start_beat, start_beat + 4 * bar_count, 4)
    chords = tuple(Chord(beat, 4, tones) for beat, tones in zip(bar_beats, cycle(PROGRESSION)))
    hook = build_phrase(start_beat) if part in (FormPart.INTRO, FormPart.OUTRO) else ()
    return ScoreSection(part, start_beat, bar_count, C_MAJOR_SCALE, chords, hook)


def build_phrase(start_beat):
    return tuple(Note(start_beat + index, 1, pitch) for index, pitch in enumerate(HOOK_PITCHES))


def build_segment(scene, bar_count=2):
    return Segment(build_section(FormPart.VERSE, 0, bar_count), 0, 4 * bar_count, (scene,))


def build_score(genre=Genre.POP, seed=1, is_restrained=False, bar_counts=BAR_COUNTS):
    """The singer has a four-beat line in every second bar."""
    sections = []
    for part, bar_count in bar_counts:
        start_beat = 4 * sum(section.bar_count for section in sections)
        sections.append(build_section(part, start_beat, bar_count))
    lines = tuple(
        VocalLine(
            EMPTY_LINE,
            SectionKind(section.part),
            index,
            build_phrase(chord.start_beat),
            Voice.LOWER,
            is_rapped=False,
        )
        for index, section in enumerate(sections[1:-1])
        for chord in section.chords[::2]
    )
    return Score(genre, seed, 120, 0.5, is_restrained, tuple(sections), lines)
