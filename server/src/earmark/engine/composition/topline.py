"""The vocal melody of each section, built by repeating and varying earlier lines."""

from collections import deque
from dataclasses import replace
from itertools import cycle
from random import Random

import numpy as np

from earmark.engine.composition.layout import LineSlot, SectionLayout, lay_out_section
from earmark.engine.composition.melodic_shape import (
    MelodicShape,
    choose_chorus_shape,
    choose_melodic_shape,
)
from earmark.engine.composition.melody import MelodyRequest, search_pitches
from earmark.engine.composition.memorability import score_memorability
from earmark.engine.composition.motif import select_motif
from earmark.engine.composition.phrasing import (
    Phrase,
    PhraseRole,
    SectionTopline,
    assign_phrase_roles,
)
from earmark.engine.composition.progressions import harmonize_section
from earmark.engine.composition.prosody import compute_accents
from earmark.engine.composition.rhythm import RhythmRequest, search_note_spans
from earmark.engine.composition.score import Note, Voice
from earmark.engine.composition.song_plan import SongPlan, get_centre_pitch
from earmark.engine.lyrics.types import LineRole, LyricSection, SectionKind

SPEAKING_PITCHES = {Voice.LOWER: 46, Voice.HIGHER: 53}
REPLY_LINE_ROLES = (LineRole.ECHO, LineRole.ANSWER)
CHORUS_RHYTHM_COUNT = 2
CHORUS_SHAPE_COUNT = 8


class ToplineWriter:
    """Writes sections in sung order, so that later ones reuse the tunes of earlier ones."""

    def __init__(self, plan: SongPlan, random: Random) -> None:
        self._plan = plan
        self._random = random
        self._generator = np.random.default_rng(random.getrandbits(64))
        verse_rhythms = deque(plan.style.verse_rhythms)
        verse_rhythms.rotate(random.randrange(len(verse_rhythms)))
        bridge_rhythm, *self._chorus_rhythms = random.sample(
            plan.style.chorus_rhythms, CHORUS_RHYTHM_COUNT + 1
        )
        self._rap_flows = cycle(verse_rhythms)
        self._rhythms = {SectionKind.VERSE: verse_rhythms[0], SectionKind.BRIDGE: bridge_rhythm}
        self._shapes = {kind: choose_melodic_shape(kind, random) for kind in self._rhythms}
        self._sung_phrases: dict[SectionKind, list[Phrase]] = {kind: [] for kind in SectionKind}
        self._toplines: dict[LyricSection, SectionTopline] = {}

    def write_section(self, section: LyricSection) -> SectionTopline:
        if section not in self._toplines:
            self._toplines[section] = self._write_new_section(section)
        return self._toplines[section]

    def _write_new_section(self, section: LyricSection) -> SectionTopline:
        plan, kind = self._plan, section.kind
        layout = lay_out_section(section, plan.style, plan.tempo_bpm, plan.pacing)
        if kind is SectionKind.CHORUS:
            topline = self._search_chorus(layout)
        elif plan.style.has_rapped_verses:
            return self._write_rhythm(kind, layout, next(self._rap_flows))
        else:
            unpitched = self._write_rhythm(kind, layout, self._rhythms[kind])
            topline = self._write_pitches(unpitched, self._shapes[kind])
        self._sung_phrases[kind] += topline.phrases
        return topline

    def _search_chorus(self, layout: SectionLayout) -> SectionTopline:
        kind = SectionKind.CHORUS
        rhythms = [self._write_rhythm(kind, layout, pattern) for pattern in self._chorus_rhythms]
        candidates = [
            self._write_pitches(unpitched, choose_chorus_shape(self._random))
            for unpitched in rhythms
            for _ in range(CHORUS_SHAPE_COUNT)
        ]
        return max(candidates, key=lambda topline: score_memorability(topline.phrases))

    def _choose_voice(self, slot: LineSlot, kind: SectionKind, role: PhraseRole) -> Voice:
        is_duet_verse = self._plan.style.is_duet and kind is SectionKind.VERSE
        is_partner_turn = is_duet_verse and role in (PhraseRole.RESPONSE, PhraseRole.TURNAROUND)
        is_reply = slot.line.role in REPLY_LINE_ROLES
        return self._plan.second_voice if is_reply != is_partner_turn else self._plan.lead_voice

    def _write_rhythm(
        self, kind: SectionKind, layout: SectionLayout, pattern: str
    ) -> SectionTopline:
        """Return the section with every note at its voice's speaking pitch."""
        plan = self._plan
        delivery = plan.style.get_delivery(kind)
        phrases: list[Phrase] = []
        for slot, role in zip(layout.slots, assign_phrase_roles(kind, layout), strict=True):
            phrase = Phrase(slot, kind, role, self._choose_voice(slot, kind, role))
            motif = select_motif(phrase, self._sung_phrases[kind] + phrases)
            ends_chorus = kind is SectionKind.CHORUS and slot is layout.slots[-1]
            has_long_ending = ends_chorus or slot.line.role is LineRole.HOOK
            request = RhythmRequest(slot, delivery, plan.tempo_bpm, pattern, motif, has_long_ending)
            notes = tuple(
                Note(start_beat, end_beat - start_beat, SPEAKING_PITCHES[phrase.voice])
                for start_beat, end_beat in search_note_spans(request)
            )
            phrases.append(replace(phrase, notes=notes))
        chords = harmonize_section(phrases, layout.bar_count, plan)
        return SectionTopline(layout.bar_count, tuple(chords), tuple(phrases))

    def _write_pitches(self, topline: SectionTopline, shape: MelodicShape) -> SectionTopline:
        phrases: list[Phrase] = []
        for phrase in topline.phrases:
            motif = select_motif(phrase, self._sung_phrases[phrase.kind] + phrases)
            onset_beats = [note.start_beat for note in phrase.notes]
            request = MelodyRequest(
                notes=phrase.notes,
                accents=compute_accents(phrase.slot.line),
                key=self._plan.key,
                chords=topline.chords,
                centre_pitch=get_centre_pitch(phrase.voice, phrase.kind),
                target_offsets=shape.compute_offsets(phrase.role, onset_beats),
                ends_on_tonic=phrase.kind is SectionKind.CHORUS and phrase is topline.phrases[-1],
                motif_pitches=motif.align_pitches(onset_beats),
                is_motif_transposable=motif.is_transposable,
            )
            pitches = search_pitches(request, self._generator)
            notes = tuple(
                replace(note, pitch=pitch)
                for note, pitch in zip(phrase.notes, pitches, strict=True)
            )
            phrases.append(replace(phrase, notes=notes))
        return replace(topline, phrases=tuple(phrases))
