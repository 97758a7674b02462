"""Renders each distinct phrase of a track, with the patch's effects."""

import numpy as np

from earmark.engine.arrangement.types import Automation, NoteEvent, Phrase, Track
from earmark.engine.composition.score import Score
from earmark.engine.dsp.filters import Equalizer, equalize_audio
from earmark.engine.dsp.signals import Audio, add_clip, count_samples, create_silence
from earmark.engine.instruments.effects import apply_patch_effects, apply_sidechain
from earmark.engine.instruments.instrument import Articulation, Instrument
from earmark.engine.instruments.patches import load_patches
from earmark.engine.instruments.sampler import Sampler

PRE_ROLL_SECONDS = 0.15  # Holds the strums and slow attacks that start before the first beat.
TAIL_SECONDS = 0.05  # Holds the filters' decay.
MUFFLING = Equalizer(lowpass_hz=1200)


def render_phrases(track: Track, score: Score, sampler: Sampler) -> dict[Phrase, Audio]:
    """Each phrase's audio starts `PRE_ROLL_SECONDS` before its region."""
    patch = load_patches()[track.patch_name]
    instrument = Instrument(patch, sampler, track.is_second_take)
    beat_seconds = 60 / score.tempo_bpm
    rendered = {}
    for phrase in dict.fromkeys(region.phrase for region in track.regions):
        audio = _play_notes(instrument, phrase.notes, score)
        audio = apply_patch_effects(audio, patch, beat_seconds)
        audio = _apply_automation(audio, phrase.automation)
        if phrase.sidechain_db:
            apply_sidechain(audio, phrase.sidechain_db, beat_seconds, PRE_ROLL_SECONDS)
        rendered[phrase] = audio
    return rendered


def _play_notes(instrument: Instrument, notes: tuple[NoteEvent, ...], score: Score) -> Audio:
    clips = [_play_note(instrument, note, score) for note in notes]
    channel_count = max(len(clip) for _, clip in clips)
    end_index = max(start_index + clip.shape[1] for start_index, clip in clips)
    audio = create_silence(channel_count, end_index + count_samples(TAIL_SECONDS))
    for start_index, clip in clips:
        add_clip(audio, clip, start_index)
    return audio


def _play_note(instrument: Instrument, note: NoteEvent, score: Score) -> tuple[int, Audio]:
    """Return the note's sample index within its phrase, and its audio."""
    start_seconds = score.convert_beat_to_seconds(note.start_beat)
    duration_seconds = score.convert_beat_to_seconds(note.end_beat) - start_seconds
    slides = tuple((beats * 60 / score.tempo_bpm, semitones) for beats, semitones in note.slides)
    articulation = Articulation(note.pitch, note.velocity, note.is_muted, slides)
    onset_seconds = start_seconds + note.delay_seconds - instrument.patch.latency_seconds
    start_index = count_samples(PRE_ROLL_SECONDS + onset_seconds)
    return start_index, instrument.render_note(articulation, duration_seconds)


def _apply_automation(audio: Audio, automation: Automation) -> Audio:
    if automation is Automation.NONE:
        return audio
    progress = np.linspace(0, 1, audio.shape[1], dtype=np.float32)
    if automation is Automation.FADING:
        return audio * np.square(1 - progress**2)
    filtered = equalize_audio(audio, MUFFLING)
    if automation is Automation.OPENING:
        filtered += (audio - filtered) * progress**2
    return filtered
