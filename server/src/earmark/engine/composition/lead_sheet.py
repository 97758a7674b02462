"""Composition of a Score from lyrics."""

from collections.abc import Sequence
from random import Random

from earmark.engine.composition.backing_vocals import (
    choose_harmony_pitches,
    get_first_doubled_word_index,
)
from earmark.engine.composition.duration import INTRO_BAR_COUNT, OUTRO_BAR_COUNT
from earmark.engine.composition.form import build_intro, build_outro, move_notes, move_section
from earmark.engine.composition.phrasing import SectionTopline
from earmark.engine.composition.score import BEATS_PER_BAR, FormPart, Score, ScoreSection, VocalLine
from earmark.engine.composition.song_plan import SongPlan, plan_song
from earmark.engine.composition.styles import Delivery
from earmark.engine.composition.topline import ToplineWriter
from earmark.engine.lyrics.types import LineRole, Lyrics, SectionKind
from earmark.engine.options import MAX_DURATION_SECONDS, SongOptions


def list_chorus_indices(lyrics: Lyrics) -> list[int]:
    kinds = [section.kind for section in lyrics.sections]
    return [index for index, kind in enumerate(kinds) if kind is SectionKind.CHORUS]


def choose_transpositions(lyrics: Lyrics, plan: SongPlan, random: Random) -> list[int]:
    """Return each section's key in semitones from the first: the last chorus may step up."""
    chorus_indices = list_chorus_indices(lyrics)
    if len(chorus_indices) < 2 or lyrics.is_sensitive:
        return [0] * len(lyrics.sections)
    semitones = random.choice(plan.style.last_chorus_key_change_semitones)
    return [semitones * (index >= chorus_indices[-1]) for index in range(len(lyrics.sections))]


def build_vocal_lines(
    lyrics: Lyrics,
    section_index: int,
    topline: SectionTopline,
    plan: SongPlan,
    start_beat: int,
    semitones: int,
) -> list[VocalLine]:
    """The first chorus is harmonised only on its hook, so that later ones sound fuller."""
    chorus_indices = list_chorus_indices(lyrics)
    is_chorus = section_index in chorus_indices
    delivery = plan.style.get_delivery(lyrics.sections[section_index].kind)
    vocal_lines = []
    for phrase in topline.phrases:
        line = phrase.slot.line
        is_harmonized = (
            is_chorus
            and not lyrics.is_sensitive
            and (line.role is LineRole.HOOK or section_index != chorus_indices[0])
        )
        harmony = (
            choose_harmony_pitches(phrase.notes, plan.key, topline.chords) if is_harmonized else ()
        )
        vocal_lines.append(
            VocalLine(
                line=line,
                section=phrase.kind,
                section_index=section_index,
                notes=move_notes(phrase.notes, start_beat, semitones),
                voice=phrase.voice,
                is_rapped=delivery is Delivery.RAPPED,
                is_hard_tuned=is_chorus and plan.style.is_hard_tuned,
                is_stacked=delivery is Delivery.STACKED,
                first_doubled_word_index=get_first_doubled_word_index(line, delivery),
                harmony_pitches=tuple(pitch + semitones for pitch in harmony),
            )
        )
    return vocal_lines


def build_intro_and_outro(
    lyrics: Lyrics, toplines: Sequence[SectionTopline], plan: SongPlan, max_duration_seconds: int
) -> tuple[ScoreSection, ScoreSection]:
    """Bars left within `max_duration_seconds` lengthen the outro first, then the intro."""
    sung_bar_count = sum(topline.bar_count for topline in toplines)
    free_bar_count = int(max_duration_seconds / plan.bar_seconds) - sung_bar_count - INTRO_BAR_COUNT
    chorus = toplines[min(list_chorus_indices(lyrics), default=0)]
    outro = build_outro(chorus, plan, free_bar_count - OUTRO_BAR_COUNT)
    return build_intro(chorus, plan, free_bar_count - outro.bar_count), outro


def compose_score(lyrics: Lyrics, options: SongOptions) -> Score:
    """Raise ValueError if `lyrics` are empty or cannot fit the duration of `options.length`."""
    line_counts = [len(section.lines) for section in lyrics.sections]
    if min(line_counts, default=0) == 0:
        raise ValueError(f"lyrics need sections with at least one line, got {line_counts=}")
    random = Random(f"{options.genre}:{options.seed}")
    plan = plan_song(lyrics, options, random)
    writer = ToplineWriter(plan, random)
    toplines = [writer.write_section(section) for section in lyrics.sections]
    transpositions = choose_transpositions(lyrics, plan, random)
    intro, outro = build_intro_and_outro(
        lyrics, toplines, plan, MAX_DURATION_SECONDS[options.length]
    )

    sections = [intro]
    vocal_lines: list[VocalLine] = []
    start_beat = intro.bar_count * BEATS_PER_BAR
    for index, (topline, semitones) in enumerate(zip(toplines, transpositions, strict=True)):
        part = FormPart(lyrics.sections[index].kind)
        section = ScoreSection(part, 0, topline.bar_count, plan.key.scale, topline.chords, ())
        sections.append(move_section(section, start_beat, semitones))
        vocal_lines += build_vocal_lines(lyrics, index, topline, plan, start_beat, semitones)
        start_beat += topline.bar_count * BEATS_PER_BAR
    sections.append(move_section(outro, start_beat, transpositions[-1]))
    return Score(
        genre=options.genre,
        seed=options.seed,
        tempo_bpm=plan.tempo_bpm,
        swing_ratio=random.choice(plan.style.swing_ratios),
        is_restrained=lyrics.is_sensitive,
        sections=tuple(sections),
        vocal_lines=tuple(vocal_lines),
    )
