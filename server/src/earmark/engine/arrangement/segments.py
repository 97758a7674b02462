"""Divides a score into runs of up to four bars, each with one scene."""

from dataclasses import dataclass, replace
from itertools import pairwise

from earmark.engine.arrangement.styles import Scene
from earmark.engine.composition.score import BEATS_PER_BAR, Chord, FormPart, Score, ScoreSection

SEGMENT_BEATS = 4 * BEATS_PER_BAR
BUILD_BEATS = 2 * BEATS_PER_BAR
MAX_SPARSE_VERSE_BEATS = 8 * BEATS_PER_BAR
VERSE_CYCLE_BEATS = 16 * BEATS_PER_BAR  # A longer verse drops back and builds again.


@dataclass(frozen=True)
class Segment:
    section: ScoreSection
    start_beat: float
    end_beat: float
    scenes: tuple[Scene, ...]  # The scene, then the fallbacks for a part that does not name it.

    @property
    def scene(self) -> Scene:
        return self.scenes[0]

    @property
    def duration_beats(self) -> float:
        return self.end_beat - self.start_beat

    @property
    def section_offset_beats(self) -> float:
        return self.start_beat - self.section.start_beat

    @property
    def is_section_end(self) -> bool:
        return self.end_beat == get_section_end_beat(self.section)

    @property
    def chords(self) -> list[Chord]:
        """The chords cut to the segment and positioned from its start."""
        chords = []
        for chord in self.section.chords:
            start_beat = max(chord.start_beat, self.start_beat)
            duration = min(chord.start_beat + chord.duration_beats, self.end_beat) - start_beat
            if duration > 0:
                offset = start_beat - self.start_beat
                chords.append(replace(chord, start_beat=offset, duration_beats=duration))
        return chords


def get_section_end_beat(section: ScoreSection) -> int:
    return section.start_beat + section.bar_count * BEATS_PER_BAR


def split_score(score: Score) -> list[Segment]:
    return [
        segment
        for section_index in range(len(score.sections))
        for segment in _split_section(score, section_index)
    ]


def _split_section(score: Score, section_index: int) -> list[Segment]:
    section = score.sections[section_index]
    end_beat = get_section_end_beat(section)
    closing_scene, closing_beat = _find_closing_scene(score, section_index)
    boundaries = [*range(section.start_beat, closing_beat, SEGMENT_BEATS), closing_beat]
    segments = [
        Segment(section, start, end, _choose_scenes(score, section, start))
        for start, end in pairwise(boundaries)
    ]
    if closing_scene:
        scenes = (closing_scene, *_choose_scenes(score, section, closing_beat))
        segments.append(Segment(section, closing_beat, end_beat, scenes))
    return segments


def _find_closing_scene(score: Score, section_index: int) -> tuple[Scene | None, int]:
    """Return the build or ending that closes a section, if any, and the beat that it starts on."""
    section = score.sections[section_index]
    end_beat = get_section_end_beat(section)
    if section_index == len(score.sections) - 1:
        return Scene.ENDING, int(section.chords[-1].start_beat)
    if (
        score.sections[section_index + 1].part is FormPart.CHORUS
        and section.part in (FormPart.VERSE, FormPart.BRIDGE)
        and end_beat - section.start_beat >= 2 * BUILD_BEATS
    ):
        return Scene.BUILD, end_beat - BUILD_BEATS
    return None, end_beat


def _choose_scenes(score: Score, section: ScoreSection, start_beat: int) -> tuple[Scene, ...]:
    peers = [peer for peer in score.sections if peer.part is section.part]
    match section.part:
        case FormPart.VERSE:
            half_beats = section.bar_count * BEATS_PER_BAR / 2
            limit_beats = MAX_SPARSE_VERSE_BEATS if section is peers[0] else SEGMENT_BEATS
            cycle_beat = (start_beat - section.start_beat) % VERSE_CYCLE_BEATS
            is_sparse = cycle_beat < min(half_beats, limit_beats)
            return (Scene.VERSE,) if is_sparse else (Scene.FULL_VERSE, Scene.VERSE)
        case FormPart.CHORUS if section is peers[-1] and not score.is_restrained:
            return (Scene.FINAL_CHORUS, Scene.CHORUS)
        case FormPart.OUTRO:
            return (Scene.OUTRO, Scene.CHORUS)
        case _:
            return (Scene(section.part),)
