"""The vocal melody of each section, built by repeating and varying earlier lines."""

import tomllib
from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cache
from itertools import cycle
from pathlib import Path
from random import Random

import numpy as np

from earmark.engine.composition.layout import (
    TICKS_PER_BEAT,
    TICKS_PER_PHRASE,
    LineSlot,
    lay_out_section,
)
from earmark.engine.composition.melody import MelodyRequest, search_pitches
from earmark.engine.composition.phrasing import PhraseRole, assign_phrase_roles, harmonize_section
from earmark.engine.composition.prosody import compute_accents
from earmark.engine.composition.rhythm import RhythmRequest, get_end_beat, search_onset_beats
from earmark.engine.composition.score import Chord, Note, Voice
from earmark.engine.composition.song_plan import SongPlan, get_centre_pitch
from earmark.engine.composition.styles import Delivery
from earmark.engine.lyrics.types import LineRole, LyricSection, SectionKind

CONTOURS_PATH = Path(__file__).with_name("contours.toml")
RAP_PITCHES = {Voice.LOWER: 46, Voice.HIGHER: 53}  # The median of the spoken intonation.
SECOND_VOICE_LINE_ROLES = (LineRole.ECHO, LineRole.ANSWER)
ANTICIPATION_BEATS = 0.25


@dataclass(frozen=True)
class Phrase:
    """One sung or rapped line. Beats count from the start of its section."""

    slot: LineSlot
    kind: SectionKind
    role: PhraseRole
    voice: Voice
    notes: tuple[Note, ...] = ()

    def has_same_context(self, other: "Phrase") -> bool:
        """Return whether both lie over the same chords in the same range."""
        is_same_offset = (self.slot.start_tick - other.slot.start_tick) % TICKS_PER_PHRASE == 0
        is_same_position = self.kind is SectionKind.CHORUS or is_same_offset
        return is_same_position and (self.role, self.voice) == (other.role, other.voice)


@dataclass(frozen=True)
class SectionTopline:
    bar_count: int
    chords: tuple[Chord, ...]
    phrases: tuple[Phrase, ...]


@dataclass(frozen=True)
class Motif:
    """An earlier line's notes, moved to the slot of the line that imitates them."""

    onset_beats: tuple[float, ...] = ()
    pitches: tuple[int, ...] = ()
    is_transposable: bool = True

    def align_pitches(self, onset_beats: Sequence[float]) -> list[int | None]:
        """Return the motif's pitch at each of `onset_beats`, or None beyond its end."""
        if len(onset_beats) == len(self.pitches):
            return list(self.pitches)
        pitches: list[int | None] = [
            self.pitches[max(bisect_right(self.onset_beats, beat + ANTICIPATION_BEATS) - 1, 0)]
            if self.pitches and beat <= self.onset_beats[-1] + ANTICIPATION_BEATS
            else None
            for beat in onset_beats
        ]
        if not self.is_transposable:
            pitches[-1] = self.pitches[-1]
        return pitches


@cache
def load_contours() -> dict[str, dict[str, list[list[int]]]]:
    return tomllib.loads(CONTOURS_PATH.read_text(encoding="utf-8"))


def select_motif(phrase: Phrase, earlier_phrases: Sequence[Phrase]) -> Motif:
    """Imitate the first line with the same words, else the same context, else the same role."""
    if not earlier_phrases:
        return Motif()
    line = phrase.slot.line
    if line.role is LineRole.ECHO:
        return (
            Motif(
                pitches=tuple(
                    note.pitch for note in earlier_phrases[-1].notes[-len(line.syllables) :]
                )
            )
            if len(line.syllables) <= len(earlier_phrases[-1].notes)
            else Motif()
        )
    related_role = PhraseRole.RESPONSE if phrase.role is PhraseRole.CLOSING else phrase.role
    source = max(
        earlier_phrases,
        key=lambda earlier: (
            earlier.slot.line.role is not LineRole.ECHO,
            earlier.slot.line.spoken_text == line.spoken_text,
            earlier.has_same_context(phrase),
            earlier.role is related_role,
        ),
    )
    shift_beats = (phrase.slot.start_tick - source.slot.start_tick) / TICKS_PER_BEAT
    return Motif(
        onset_beats=tuple(note.start_beat + shift_beats for note in source.notes),
        pitches=tuple(note.pitch for note in source.notes),
        is_transposable=not source.has_same_context(phrase),
    )


class ToplineWriter:
    """Writes sections in sung order, so that later ones reuse the tunes of earlier ones."""

    def __init__(self, plan: SongPlan, random: Random) -> None:
        self._plan = plan
        self._generator = np.random.default_rng(random.getrandbits(64))
        self._contours = {
            (kind, role): random.choice(load_contours()[kind][role])
            for kind in SectionKind
            for role in PhraseRole
        }
        verse_rhythms = random.sample(plan.style.verse_rhythms, len(plan.style.verse_rhythms))
        chorus_rhythm, bridge_rhythm = random.sample(plan.style.chorus_rhythms, 2)
        self._rap_flows = cycle(verse_rhythms)
        self._sung_rhythms = {
            SectionKind.VERSE: verse_rhythms[0],
            SectionKind.CHORUS: chorus_rhythm,
            SectionKind.BRIDGE: bridge_rhythm,
        }
        self._sung_phrases: dict[SectionKind, list[Phrase]] = {kind: [] for kind in SectionKind}
        self._toplines: dict[LyricSection, SectionTopline] = {}

    def write_section(self, section: LyricSection) -> SectionTopline:
        if section not in self._toplines:
            self._toplines[section] = self._write_new_section(section)
        return self._toplines[section]

    def _write_new_section(self, section: LyricSection) -> SectionTopline:
        plan, kind = self._plan, section.kind
        layout = lay_out_section(section, plan.style, plan.tempo_bpm, plan.pacing)
        chords = tuple(harmonize_section(kind, layout, plan))
        is_rapped = plan.style.get_delivery(kind) is Delivery.RAPPED
        pattern = next(self._rap_flows) if is_rapped else self._sung_rhythms[kind]
        phrases = [] if is_rapped else self._sung_phrases[kind]
        for slot, role in zip(layout.slots, assign_phrase_roles(kind, layout), strict=True):
            phrase = Phrase(slot, kind, role, self._choose_voice(slot, kind, role))
            notes = self._write_notes(phrase, select_motif(phrase, phrases), pattern, chords)
            phrases.append(replace(phrase, notes=notes))
        return SectionTopline(layout.bar_count, chords, tuple(phrases[-len(layout.slots) :]))

    def _choose_voice(self, slot: LineSlot, kind: SectionKind, role: PhraseRole) -> Voice:
        is_duet_response = (
            self._plan.style.is_duet and kind is SectionKind.VERSE and role is PhraseRole.RESPONSE
        )
        is_reply = slot.line.role in SECOND_VOICE_LINE_ROLES
        return self._plan.second_voice if is_reply != is_duet_response else self._plan.lead_voice

    def _write_notes(
        self, phrase: Phrase, motif: Motif, pattern: str, chords: Sequence[Chord]
    ) -> tuple[Note, ...]:
        plan = self._plan
        delivery = plan.style.get_delivery(phrase.kind)
        rhythm = RhythmRequest(phrase.slot, delivery, plan.tempo_bpm, pattern, motif.onset_beats)
        onset_beats = search_onset_beats(rhythm)
        melody = MelodyRequest(
            onset_beats=onset_beats,
            end_beat=get_end_beat(rhythm, onset_beats[-1]),
            accents=compute_accents(phrase.slot.line),
            key=plan.key,
            chords=chords,
            centre_pitch=get_centre_pitch(phrase.voice, phrase.kind),
            contour=self._contours[phrase.kind, phrase.role],
            ends_on_tonic=phrase.kind is SectionKind.CHORUS and phrase.role is PhraseRole.CLOSING,
            motif_pitches=motif.align_pitches(onset_beats),
            is_motif_transposable=motif.is_transposable,
        )
        if delivery is Delivery.RAPPED:
            pitches = (RAP_PITCHES[phrase.voice],) * len(onset_beats)
        else:
            pitches = search_pitches(melody, self._generator)
        return tuple(
            Note(start_beat, end_beat - start_beat, pitch)
            for (start_beat, end_beat), pitch in zip(melody.note_spans, pitches, strict=True)
        )
