"""The seeded choices that hold for a whole song: tempo, key, voices and chords."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from random import Random

from earmark.engine.composition.duration import compute_duration_seconds, list_tempos_bpm
from earmark.engine.composition.harmony import Key
from earmark.engine.composition.layout import Pacing
from earmark.engine.composition.score import BEATS_PER_BAR, Voice
from earmark.engine.composition.styles import GenreStyle, load_genre_style
from earmark.engine.lyrics.types import Lyrics, SectionKind
from earmark.engine.options import MAX_DURATION_SECONDS, SongOptions

CHORUS_CENTRE_PITCHES = {Voice.LOWER: 53, Voice.HIGHER: 58}
CENTRE_OFFSETS_SEMITONES = {SectionKind.VERSE: -4, SectionKind.BRIDGE: -2, SectionKind.CHORUS: 0}
TONIC_OFFSETS_SEMITONES = range(-5, 2)  # From the chorus centre, so that its cadence is in range.
MAX_DURATION_RATIO = 1.1  # Longer results come from lines overflowing their phrases.


@dataclass(frozen=True)
class SongPlan:
    style: GenreStyle
    tempo_bpm: int
    pacing: Pacing
    key: Key
    lead_voice: Voice
    progressions: Mapping[str, Sequence[str]]  # Chord symbols by section kind, and "cadence".

    @property
    def bar_seconds(self) -> float:
        return BEATS_PER_BAR * 60 / self.tempo_bpm

    @property
    def second_voice(self) -> Voice:
        return Voice.HIGHER if self.lead_voice is Voice.LOWER else Voice.LOWER


def get_centre_pitch(voice: Voice, kind: SectionKind) -> int:
    return CHORUS_CENTRE_PITCHES[voice] + CENTRE_OFFSETS_SEMITONES[kind]


def choose_tempo(
    lyrics: Lyrics, style: GenreStyle, max_duration_seconds: int, random: Random
) -> tuple[int, Pacing]:
    for pacing in Pacing:
        durations = {
            tempo_bpm: compute_duration_seconds(lyrics.sections, style, tempo_bpm, pacing)
            for tempo_bpm in list_tempos_bpm(style)
        }
        limit_seconds = min(max_duration_seconds, MAX_DURATION_RATIO * min(durations.values()))
        tempos_bpm = [tempo_bpm for tempo_bpm in durations if durations[tempo_bpm] <= limit_seconds]
        if tempos_bpm:
            return (tempos_bpm[0] if lyrics.is_sensitive else random.choice(tempos_bpm)), pacing
    raise ValueError(
        f"lyrics need {min(durations.values()):.0f} s, "
        f"more than max_duration_seconds={max_duration_seconds}"
    )


def plan_song(lyrics: Lyrics, options: SongOptions, random: Random) -> SongPlan:
    style = load_genre_style(options.genre)
    tempo_bpm, pacing = choose_tempo(lyrics, style, MAX_DURATION_SECONDS[options.length], random)
    lead_voice = random.choice(list(Voice))
    is_minor_required = lyrics.is_sensitive and "minor" in style.modes
    mode = "minor" if is_minor_required else random.choice(style.modes)
    tonic_pitch = CHORUS_CENTRE_PITCHES[lead_voice] + random.choice(TONIC_OFFSETS_SEMITONES)
    progressions = {
        name: random.choice(choices).split() for name, choices in style.progressions[mode].items()
    }
    return SongPlan(style, tempo_bpm, pacing, Key(tonic_pitch, mode), lead_voice, progressions)
