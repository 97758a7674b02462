"""Chooses the pitches with which an instrument plays a chord."""

from functools import cache

from earmark.engine.arrangement.styles import Voicing
from earmark.engine.arrangement.tables import load_tables

OCTAVE = 12
MAX_CAPO_FRET = 5
MAX_SIX_STRING_BARRE_FRET = 5
LOWEST_SEVENTH_PITCH = 57  # Where the close voicings that accompany a guitar start.


def raise_to_pitch_class(lowest_pitch: int, pitch_class: int) -> int:
    """Return the first pitch of `pitch_class` at or above `lowest_pitch`."""
    return lowest_pitch + (pitch_class - lowest_pitch) % OCTAVE


def get_voicing_pitch(pitches: tuple[int, ...], index: int) -> int:
    """Return `pitches[index]`, continuing upwards through the same pitch classes past the end."""
    if index < len(pitches):
        return pitches[index]
    previous_pitch = get_voicing_pitch(pitches, index - 1)
    return min(raise_to_pitch_class(previous_pitch + 1, pitch) for pitch in pitches)


@cache
def voice_chord(
    pitch_classes: tuple[int, ...], voicing: Voicing, lowest_pitch: int, scale: tuple[int, ...]
) -> tuple[int, ...]:
    """Return ascending MIDI pitches."""
    root = raise_to_pitch_class(lowest_pitch, pitch_classes[0])
    third, fifth = (raise_to_pitch_class(root, pitch_class) for pitch_class in pitch_classes[1:3])
    match voicing:
        case Voicing.ROOT:
            return (root, third, fifth)
        case Voicing.POWER:
            return (root, fifth, root + OCTAVE)
        case Voicing.CLOSE:
            return _voice_close_chord(pitch_classes, lowest_pitch)
        case Voicing.SPREAD:
            bottom, middle, top = _voice_close_chord(pitch_classes[:3], lowest_pitch)
            return (bottom, top, middle + OCTAVE)
        case Voicing.GUITAR:
            triad = pitch_classes[:3]
            shape = _find_open_chord(triad, scale) or _voice_barre_chord(triad)
            return _lower_high_roots(shape) if _has_major_seventh(pitch_classes) else shape


def _voice_close_chord(pitch_classes: tuple[int, ...], lowest_pitch: int) -> tuple[int, ...]:
    """Keeping every chord within one fixed octave holds common tones and moves the rest by step."""
    tones = _omit_semitone_clash(pitch_classes)
    return tuple(sorted(raise_to_pitch_class(lowest_pitch, tone) for tone in tones))


def _omit_semitone_clash(pitch_classes: tuple[int, ...]) -> tuple[int, ...]:
    """Leave a major seventh chord's root to the bass, and drop a minor chord's ninth."""
    if _has_major_seventh(pitch_classes):
        return pitch_classes[1:]
    third = pitch_classes[1]
    return tuple(tone for tone in pitch_classes if tone != (third - 1) % OCTAVE)


def _has_major_seventh(pitch_classes: tuple[int, ...]) -> bool:
    return (pitch_classes[0] - 1) % OCTAVE in pitch_classes


def _lower_high_roots(shape: tuple[int, ...]) -> tuple[int, ...]:
    """Play the major seventh where a root would be a semitone above another instrument's."""
    return tuple(
        pitch - 1 if pitch > LOWEST_SEVENTH_PITCH and (pitch - shape[0]) % OCTAVE == 0 else pitch
        for pitch in shape
    )


def _choose_capo_fret(scale: tuple[int, ...]) -> int:
    """Return the lowest fret at which every open string is in the key."""
    tuning = load_tables().guitar_tuning
    for fret in range(MAX_CAPO_FRET + 1):
        if all((pitch + fret) % OCTAVE in scale for pitch in tuning):
            return fret
    return 0


def _find_open_chord(triad: tuple[int, ...], scale: tuple[int, ...]) -> tuple[int, ...] | None:
    tables = load_tables()
    capo_fret = _choose_capo_fret(scale)
    for shape in tables.open_chord_shapes.values():
        pitches = tuple(
            open_pitch + capo_fret + int(fret)
            for open_pitch, fret in zip(tables.guitar_tuning, shape, strict=True)
            if fret != "x"
        )
        if pitches[0] % OCTAVE == triad[0] and {pitch % OCTAVE for pitch in pitches} == set(triad):
            return pitches
    return None


def _voice_barre_chord(triad: tuple[int, ...]) -> tuple[int, ...]:
    """Return the E shape low on the neck, and otherwise the five-string A shape."""
    lowest_string = load_tables().guitar_tuning[0]
    root = raise_to_pitch_class(lowest_string, triad[0])
    third, fifth = (raise_to_pitch_class(root, pitch_class) for pitch_class in triad[1:])
    pitches = (root, fifth, root + OCTAVE, third + OCTAVE, fifth + OCTAVE)
    if root - lowest_string <= MAX_SIX_STRING_BARRE_FRET:
        return (*pitches, root + 2 * OCTAVE)
    return pitches
