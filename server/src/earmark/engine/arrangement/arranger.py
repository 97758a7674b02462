"""Arranges a score for the band that its genre's style describes."""

from collections.abc import Sequence
from random import Random

from earmark.engine.arrangement.accompaniment import cut_notes, write_accompaniment
from earmark.engine.arrangement.drums import write_drums, write_restrained_drums
from earmark.engine.arrangement.humanization import humanize_takes
from earmark.engine.arrangement.melodies import write_melody
from earmark.engine.arrangement.notation import select_pattern
from earmark.engine.arrangement.segments import Segment, split_score
from earmark.engine.arrangement.styles import (
    AnyPart,
    ChordPart,
    DrumPart,
    MelodyPart,
    MelodyRole,
    Scene,
    load_style,
)
from earmark.engine.arrangement.tables import load_tables
from earmark.engine.arrangement.types import Automation, NoteEvent, Phrase, Region, Track
from earmark.engine.composition.score import Score
from earmark.engine.output import StemKind

VARIANT_COUNT = 60  # Divisible by every number of alternatives up to six.
RESTRAINED_GAINS_DB = {StemKind.DRUMS: -5, StemKind.BASS: -2.5, StemKind.MUSIC: -1}
MELODY_UNDER_VOCAL_GAIN_DB = -4
DOUBLING_GAIN_DB = -10
TAKE_GAIN_DB = -3  # Two takes together reach the level of the part.


def arrange_score(score: Score) -> tuple[Track, ...]:
    style = load_style(score.genre)
    segments = split_score(score)
    generator = Random(f"arrangement {score.genre} {score.seed}")
    # Drums and bass share a variant, because their patterns are written to lock together.
    groove_index = generator.randrange(VARIANT_COUNT)
    tracks = []
    for part in style.parts:
        if patch_names := _get_patch_names(part, score):
            is_in_groove = part.stem is not StemKind.MUSIC or part.follows_groove
            variant_index = groove_index if is_in_groove else generator.randrange(VARIANT_COUNT)
            patch_name = generator.choice(patch_names)
            regions = _write_regions(part, segments, score, variant_index)
            tracks += humanize_takes(Track(part, patch_name, regions), score.seed)
    return tuple(track for track in tracks if track.regions)


def _get_patch_names(part: AnyPart, score: Score) -> tuple[str, ...]:
    if score.is_restrained and part.restrained_patches is not None:
        return part.restrained_patches
    return part.patches


def _write_regions(
    part: AnyPart, segments: Sequence[Segment], score: Score, variant_index: int
) -> tuple[Region, ...]:
    return tuple(
        Region(
            segment.start_beat,
            segment.scene,
            _compute_gain_db(part, segment, score),
            Phrase(
                tuple(notes),
                _choose_automation(part, segment),
                _get_sidechain_db(part, segment, score),
            ),
        )
        for segment in segments
        if (notes := _write_notes(part, segment, score, variant_index))
    )


def _write_notes(
    part: AnyPart, segment: Segment, score: Score, variant_index: int
) -> list[NoteEvent]:
    if isinstance(part, DrumPart):
        write_groove = write_restrained_drums if score.is_restrained else write_drums
        return write_groove(part, segment, variant_index)
    if isinstance(part, MelodyPart):
        return write_melody(part, segment, score, variant_index)
    patterns = part.patterns
    if score.is_restrained and part.restrained_patterns:
        patterns = part.restrained_patterns
    pattern = select_pattern(patterns, segment.scenes, variant_index)
    notes = write_accompaniment(part, segment, pattern) if pattern else []
    if segment.scene is Scene.BUILD and not score.is_restrained:
        return cut_notes(notes, segment.duration_beats - load_style(score.genre).drop_beats)
    return notes


def _choose_automation(part: AnyPart, segment: Segment) -> Automation:
    if segment.scene is Scene.ENDING:
        return Automation.FADING
    if not isinstance(part, ChordPart) or segment.scene not in part.muffled_scenes:
        return Automation.NONE
    return Automation.OPENING if segment.scene in (Scene.INTRO, Scene.BUILD) else Automation.MUFFLED


def _get_sidechain_db(part: AnyPart, segment: Segment, score: Score) -> float:
    return 0 if score.is_restrained or segment.scene is Scene.ENDING else part.sidechain_db


def _compute_gain_db(part: AnyPart, segment: Segment, score: Score) -> float:
    gain_db = load_tables().scene_gains_db[segment.scene]
    gain_db += part.scene_gains_db.get(segment.scene, 0)
    if part.is_double_tracked:
        gain_db += TAKE_GAIN_DB
    if score.is_restrained:
        gain_db += RESTRAINED_GAINS_DB[part.stem]
    if isinstance(part, MelodyPart) and not segment.section.instrumental_melody:
        is_doubling = MelodyRole.DOUBLE in part.roles and segment.scene is Scene.FINAL_CHORUS
        return gain_db + (DOUBLING_GAIN_DB if is_doubling else MELODY_UNDER_VOCAL_GAIN_DB)
    return gain_db
