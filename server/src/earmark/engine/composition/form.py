"""The instrumental intro and outro, and the placement of sections in the song."""

from collections.abc import Sequence
from dataclasses import replace

from earmark.engine.composition.duration import INTRO_BAR_COUNT, OUTRO_BAR_COUNT
from earmark.engine.composition.harmony import SEMITONES_PER_OCTAVE, Key
from earmark.engine.composition.phrasing import SectionTopline
from earmark.engine.composition.progressions import truncate_chords
from earmark.engine.composition.score import BEATS_PER_BAR, Chord, FormPart, Note, ScoreSection

HOOK_BAR_COUNT = 2
MAX_INTRO_SECONDS = 8.5


def move_notes(notes: Sequence[Note], beats: float, semitones: int) -> tuple[Note, ...]:
    return tuple(
        Note(note.start_beat + beats, note.duration_beats, note.pitch + semitones) for note in notes
    )


def transpose_pitch_classes(pitch_classes: Sequence[int], semitones: int) -> tuple[int, ...]:
    return tuple((pitch_class + semitones) % SEMITONES_PER_OCTAVE for pitch_class in pitch_classes)


def move_section(section: ScoreSection, beats: int, semitones: int) -> ScoreSection:
    return replace(
        section,
        start_beat=section.start_beat + beats,
        scale=transpose_pitch_classes(section.scale, semitones),
        chords=tuple(
            Chord(
                chord.start_beat + beats,
                chord.duration_beats,
                transpose_pitch_classes(chord.pitch_classes, semitones),
            )
            for chord in section.chords
        ),
        instrumental_melody=move_notes(section.instrumental_melody, beats, semitones),
    )


def quote_hook(part: FormPart, chorus: SectionTopline, key: Key, bar_count: int) -> ScoreSection:
    """Return the first `bar_count` bars of the chorus, repeated if it is shorter."""
    beat_count = bar_count * BEATS_PER_BAR
    repeat_beats = range(0, beat_count, chorus.bar_count * BEATS_PER_BAR)
    chords = [
        replace(chord, start_beat=repeat_beat + chord.start_beat)
        for repeat_beat in repeat_beats
        for chord in chorus.chords
    ]
    # The last beat is left free for the singer's pickup.
    melody = tuple(
        replace(note, duration_beats=min(note.duration_beats, beat_count - note.start_beat))
        for phrase in chorus.phrases
        for note in phrase.notes
        if 0 <= note.start_beat < beat_count - 1
    )
    return ScoreSection(
        part, 0, bar_count, key.scale, tuple(truncate_chords(chords, beat_count)), melody
    )


def build_intro(
    chorus: SectionTopline, key: Key, spare_bar_count: int, bar_seconds: float
) -> ScoreSection:
    long_bar_count = INTRO_BAR_COUNT + HOOK_BAR_COUNT
    is_long = (
        spare_bar_count >= HOOK_BAR_COUNT and long_bar_count * bar_seconds <= MAX_INTRO_SECONDS
    )
    return quote_hook(FormPart.INTRO, chorus, key, long_bar_count if is_long else INTRO_BAR_COUNT)


def build_outro(chorus: SectionTopline, key: Key, spare_bar_count: int) -> ScoreSection:
    """Return the final tonic chord, after the hook if there is time for it."""
    hook_bar_count = HOOK_BAR_COUNT if spare_bar_count >= HOOK_BAR_COUNT else 0
    hook = quote_hook(FormPart.OUTRO, chorus, key, hook_bar_count)
    final_beat = hook_bar_count * BEATS_PER_BAR
    return replace(
        hook,
        bar_count=hook_bar_count + OUTRO_BAR_COUNT,
        chords=(*hook.chords, key.build_chord("I", final_beat, OUTRO_BAR_COUNT * BEATS_PER_BAR)),
        instrumental_melody=(
            *hook.instrumental_melody,
            Note(final_beat, BEATS_PER_BAR, key.tonic_pitch),
        ),
    )
