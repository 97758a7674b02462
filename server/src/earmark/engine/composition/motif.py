"""Selection of the earlier line whose rhythm and pitches a new line imitates."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from earmark.engine.composition.layout import TICKS_PER_BAR, TICKS_PER_BEAT
from earmark.engine.composition.phrasing import Phrase
from earmark.engine.lyrics.types import LineRole

MAX_ONSET_DISTANCE_BEATS = 0.25


@dataclass(frozen=True)
class Motif:
    """An earlier line's notes, moved to the slot of the line that imitates them."""

    onset_beats: tuple[float, ...] = ()
    pitches: tuple[int, ...] = ()
    is_transposable: bool = True  # Its steps are imitated, and not its pitches.
    has_same_words: bool = False

    def align_pitches(self, onset_beats: Sequence[float]) -> list[int | None]:
        """Return the pitch of the motif note that starts with each onset, or None."""
        if len(onset_beats) == len(self.pitches):
            return list(self.pitches)
        pitches: list[int | None] = [None] * len(onset_beats)
        for motif_beat, pitch in zip(self.onset_beats, self.pitches, strict=False):
            distances = np.abs(np.array(onset_beats) - motif_beat)
            if distances.min() <= MAX_ONSET_DISTANCE_BEATS:
                pitches[distances.argmin()] = pitch
        if not self.is_transposable:
            pitches[-1] = self.pitches[-1]
        return pitches


def select_motif(phrase: Phrase, earlier_phrases: Sequence[Phrase]) -> Motif:
    """Imitate the first line with the same words, else context, else metre, else role.

    An echo imitates the last notes of the line before it.
    """
    if not earlier_phrases:
        return Motif()
    line = phrase.slot.line
    if line.role is LineRole.ECHO:
        echoed_notes = earlier_phrases[-1].notes[-len(line.syllables) :]
        return Motif(pitches=tuple(note.pitch for note in echoed_notes))
    source = max(
        earlier_phrases,
        key=lambda earlier: (
            earlier.slot.line.role is not LineRole.ECHO,
            earlier.slot.line.spoken_text == line.spoken_text,
            earlier.has_same_context(phrase),
            (phrase.slot.start_tick - earlier.slot.start_tick) % (TICKS_PER_BAR // 2) == 0,
            earlier.role is phrase.role,
        ),
    )
    shift_beats = (phrase.slot.start_tick - source.slot.start_tick) / TICKS_PER_BEAT
    return Motif(
        onset_beats=tuple(note.start_beat + shift_beats for note in source.notes),
        pitches=tuple(note.pitch for note in source.notes),
        is_transposable=not source.has_same_context(phrase),
        has_same_words=source.slot.line.spoken_text == line.spoken_text,
    )
