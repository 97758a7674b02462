"""The role of each line in its section's tune, and the chords that follow from the roles."""

from enum import StrEnum
from itertools import pairwise

from earmark.engine.composition.harmony import loop_chords, spread_chord_pair
from earmark.engine.composition.layout import TICKS_PER_BEAT, TICKS_PER_PHRASE, SectionLayout
from earmark.engine.composition.score import BEATS_PER_BAR, Chord
from earmark.engine.composition.song_plan import SongPlan
from earmark.engine.lyrics.types import SectionKind


class PhraseRole(StrEnum):
    OPENING = "opening"  # States the motif over the first two chords.
    RESPONSE = "response"  # Varies it over the other two.
    CLOSING = "closing"  # Resolves a chorus, or rises out of a verse or bridge.


def assign_chorus_roles(layout: SectionLayout) -> list[PhraseRole]:
    """Alternate the roles, except that a repeated line keeps its role and so its tune."""
    roles_by_text: dict[str, PhraseRole] = {}
    roles: list[PhraseRole] = []
    for slot in layout.slots:
        follows_opening = roles[-1:] == [PhraseRole.OPENING]
        role = PhraseRole.RESPONSE if follows_opening else PhraseRole.OPENING
        roles.append(roles_by_text.setdefault(slot.line.spoken_text, role))
    return roles


def assign_phrase_roles(kind: SectionKind, layout: SectionLayout) -> list[PhraseRole]:
    if kind is SectionKind.CHORUS:
        roles = assign_chorus_roles(layout)
    else:
        roles = [
            PhraseRole.RESPONSE if slot.start_tick // TICKS_PER_PHRASE % 2 else PhraseRole.OPENING
            for slot in layout.slots
        ]
    return [*roles[:-1], PhraseRole.CLOSING]


def harmonize_section(kind: SectionKind, layout: SectionLayout, plan: SongPlan) -> list[Chord]:
    """Loop the progression by bar; in a chorus it follows the lines, whatever their lengths."""
    symbols = plan.progressions[kind]
    if kind is not SectionKind.CHORUS:
        return loop_chords(plan.key, symbols, layout.bar_count)
    symbols_by_role = {
        PhraseRole.OPENING: symbols[:2],
        PhraseRole.RESPONSE: symbols[2:],
        PhraseRole.CLOSING: plan.progressions["cadence"],
    }
    start_beats = [slot.start_tick // TICKS_PER_BEAT for slot in layout.slots]
    line_spans = pairwise([*start_beats, layout.bar_count * BEATS_PER_BAR])
    return [
        chord
        for role, (start, end) in zip(assign_phrase_roles(kind, layout), line_spans, strict=True)
        for chord in spread_chord_pair(plan.key, symbols_by_role[role], start, end - start)
    ]
