"""The role of each line in its section's tune."""

from dataclasses import dataclass
from enum import StrEnum

from earmark.engine.composition.layout import TICKS_PER_PHRASE, LineSlot, SectionLayout
from earmark.engine.composition.score import Chord, Note, Voice
from earmark.engine.lyrics.types import SectionKind


class PhraseRole(StrEnum):
    OPENING = "opening"  # States the motif over the first two chords.
    RESPONSE = "response"  # Varies it over the other two.
    TURNAROUND = "turnaround"  # Replaces every second response in a verse.
    BUILD = "build"  # Rises out of a verse or bridge.


VERSE_ROLES = (PhraseRole.OPENING, PhraseRole.RESPONSE, PhraseRole.OPENING, PhraseRole.TURNAROUND)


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


def alternate_roles(layout: SectionLayout) -> list[PhraseRole]:
    """Alternate the roles, except that a repeated line keeps its role and so its tune."""
    roles_by_text: dict[str, PhraseRole] = {}
    roles: list[PhraseRole] = []
    for slot in layout.slots:
        follows_opening = roles[-1:] == [PhraseRole.OPENING]
        role = PhraseRole.RESPONSE if follows_opening else PhraseRole.OPENING
        roles.append(roles_by_text.setdefault(slot.line.spoken_text, role))
    return roles


def assign_phrase_roles(kind: SectionKind, layout: SectionLayout) -> list[PhraseRole]:
    if kind is SectionKind.VERSE:
        phrase_indices = [slot.start_tick // TICKS_PER_PHRASE for slot in layout.slots]
        roles = [VERSE_ROLES[index % len(VERSE_ROLES)] for index in phrase_indices]
    else:
        roles = alternate_roles(layout)
    return roles if kind is SectionKind.CHORUS else [*roles[:-1], PhraseRole.BUILD]
