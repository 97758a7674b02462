"""The instrumental intro and outro, and the placement of sections in the song."""

from collections.abc import Sequence
from dataclasses import replace

from earmark.engine.composition.duration import INTRO_BAR_COUNT, OUTRO_BAR_COUNT
from earmark.engine.composition.harmony import SEMITONES_PER_OCTAVE
from earmark.engine.composition.layout import TICKS_PER_BAR
from earmark.engine.composition.phrasing import SectionTopline
from earmark.engine.composition.progressions import HALF_BAR_BEATS, add_cadence, truncate_chords
from earmark.engine.composition.score import BEATS_PER_BAR, Chord, FormPart, Note, ScoreSection
from earmark.engine.composition.song_plan import SongPlan

HOOK_BAR_COUNT = 2
MIN_HOOK_NOTE_COUNT = 4
MAX_INTRO_SECONDS = 8.3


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


def find_hook_beat(chorus: SectionTopline) -> int:
    """Return the start of the first chorus line with enough notes to be a tune."""
    phrase = max(chorus.phrases, key=lambda phrase: min(len(phrase.notes), MIN_HOOK_NOTE_COUNT))
    return phrase.slot.start_tick // TICKS_PER_BAR * BEATS_PER_BAR


def quote_hook(
    chorus: SectionTopline, beat_count: int, rest_beats: int
) -> tuple[list[Chord], list[Note]]:
    """Return `beat_count` beats of the chorus; the melody rests for the last `rest_beats`."""
    hook_beat = find_hook_beat(chorus)
    chords = [
        replace(chord, start_beat=chord.start_beat + shift_beats)
        for shift_beats in range(-hook_beat, beat_count, chorus.bar_count * BEATS_PER_BAR)
        for chord in chorus.chords
        if chord.start_beat + shift_beats >= 0
    ]
    end_beat = beat_count - rest_beats
    melody = [
        replace(note, duration_beats=min(note.end_beat, end_beat) - note.start_beat)
        for phrase in chorus.phrases
        for note in move_notes(phrase.notes, -hook_beat, 0)
        if 0 <= note.start_beat < end_beat
    ]
    return truncate_chords(chords, beat_count), melody


def build_intro(chorus: SectionTopline, plan: SongPlan, spare_bar_count: int) -> ScoreSection:
    bar_count = INTRO_BAR_COUNT + HOOK_BAR_COUNT
    if spare_bar_count < HOOK_BAR_COUNT or bar_count * plan.bar_seconds > MAX_INTRO_SECONDS:
        bar_count = INTRO_BAR_COUNT
    chords, melody = quote_hook(chorus, bar_count * BEATS_PER_BAR, rest_beats=1)
    return ScoreSection(FormPart.INTRO, 0, bar_count, plan.key.scale, tuple(chords), tuple(melody))


def build_outro(chorus: SectionTopline, plan: SongPlan, spare_bar_count: int) -> ScoreSection:
    """Return the final tonic chord, after the hook and a cadence if there is time for them."""
    hook_bar_count = HOOK_BAR_COUNT if spare_bar_count >= HOOK_BAR_COUNT else 0
    bar_count = hook_bar_count + OUTRO_BAR_COUNT
    final_note = Note(hook_bar_count * BEATS_PER_BAR, BEATS_PER_BAR, plan.key.tonic_pitch)
    rest_beats = OUTRO_BAR_COUNT * BEATS_PER_BAR + HALF_BAR_BEATS
    chords, melody = quote_hook(chorus, bar_count * BEATS_PER_BAR, rest_beats)
    chords = add_cadence(chords, final_note.start_beat, plan)
    return ScoreSection(
        FormPart.OUTRO, 0, bar_count, plan.key.scale, tuple(chords), (*melody, final_note)
    )
