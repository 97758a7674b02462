"""Plays notes on one patch, rendering each distinct note once."""

from typing import NamedTuple

import numpy as np

from earmark.engine.arrangement.tables import load_tables
from earmark.engine.dsp.signals import (
    Audio,
    apply_fade_in,
    apply_fade_out,
    compute_pan_gains,
    convert_db_to_gain,
    convert_pitch_to_hz,
    count_samples,
    create_time_axis,
    mix_to_mono,
)
from earmark.engine.instruments.drum_sounds import load_drum_sounds, render_drum_hit
from earmark.engine.instruments.effects import add_vibrato
from earmark.engine.instruments.patches import (
    FmSource,
    KitPiece,
    KitSource,
    Patch,
    SampledSource,
    SubBassSource,
    SubtractiveSource,
    load_patches,
)
from earmark.engine.instruments.sampler import (
    ANALYSIS_SAMPLE_COUNT,
    Preset,
    Sampler,
    find_onset_index,
)
from earmark.engine.instruments.synthesizers import (
    render_fm_note,
    render_sub_bass_note,
    render_subtractive_note,
)

VELOCITY_LAYER_COUNT = 5
VELOCITY_EXPONENT = 1.6
# Two takes of the same sample at the same pitch would comb-filter on a mono speaker.
SECOND_TAKE_KEY_OFFSET = 2
SECOND_TAKE_DETUNE_SEMITONES = 0.05
PRE_ONSET_SECONDS = 0.004  # Keeps the start of the pick or hammer noise.
MAX_TRIMMED_SAMPLE_COUNT = count_samples(0.06)


class Articulation(NamedTuple):
    """Everything that decides a note's waveform, apart from its length and level."""

    pitch: int
    velocity: float
    is_muted: bool = False
    slides: tuple[tuple[float, int], ...] = ()  # Start in seconds and target in semitones.


class Instrument:
    def __init__(self, patch: Patch, sampler: Sampler, is_second_take: bool = False) -> None:
        self.patch = patch
        self._sampler = sampler
        self._is_second_take = is_second_take
        self._held_notes: dict[Articulation, Audio] = {}
        self._drum_hits: dict[tuple[Articulation, float], Audio] = {}

    def render_note(self, articulation: Articulation, duration_seconds: float) -> Audio:
        """Return a new array with the note and its release."""
        gain = np.float32(articulation.velocity**VELOCITY_EXPONENT)
        layer = articulation._replace(velocity=self._select_velocity_layer(articulation.velocity))
        source = self.patch.source
        if isinstance(source, KitSource):
            return self._get_drum_hit(source, layer, duration_seconds) * gain
        held_seconds = max(duration_seconds - self.patch.damping_seconds, duration_seconds / 2)
        sample_count = count_samples(held_seconds + self.patch.release_seconds)
        if layer not in self._held_notes or self._held_notes[layer].shape[1] < sample_count:
            waveform = self._render_source(source, layer, sample_count)
            self._held_notes[layer] = self._shape_note(waveform)
        audio = self._held_notes[layer][:, :sample_count] * gain
        apply_fade_out(audio, self.patch.release_seconds)
        return audio

    def _select_velocity_layer(self, velocity: float) -> float:
        if not isinstance(self.patch.source, SampledSource | KitSource):
            return 1
        return max(round(velocity * VELOCITY_LAYER_COUNT), 1) / VELOCITY_LAYER_COUNT

    def _get_drum_hit(self, kit: KitSource, layer: Articulation, duration_seconds: float) -> Audio:
        piece = find_kit_piece(kit, layer.pitch)
        sound = load_drum_sounds()[piece.sound_name]
        key = (layer, sound.duration_seconds or duration_seconds)
        if key not in self._drum_hits:
            hit = render_drum_hit(sound, layer.velocity, duration_seconds, self._sampler)
            hit *= compute_pan_gains(piece.pan) * convert_db_to_gain(piece.level_db)
            self._drum_hits[key] = hit
        return self._drum_hits[key]

    def _render_source(
        self,
        source: SampledSource | SubtractiveSource | FmSource | SubBassSource,
        layer: Articulation,
        sample_count: int,
    ) -> Audio:
        frequency_hz = convert_pitch_to_hz(layer.pitch)
        if isinstance(source, SubtractiveSource):
            return render_subtractive_note(source, frequency_hz, sample_count)
        if isinstance(source, FmSource):
            return render_fm_note(source, frequency_hz, sample_count)
        if isinstance(source, SubBassSource):
            return render_sub_bass_note(source, frequency_hz, sample_count, layer.slides)
        return self._render_sample(source, layer, sample_count)

    def _render_sample(
        self, source: SampledSource, layer: Articulation, sample_count: int
    ) -> Audio:
        """Trim the sample's lead-in, which makes some bass and guitar keys up to 45 ms late."""
        preset = Preset(source.bank, self.patch.program)
        if layer.is_muted and source.muted_program is not None:
            preset = Preset(source.bank, source.muted_program)
        pitch = layer.pitch + SECOND_TAKE_DETUNE_SEMITONES * self._is_second_take
        key_offset = SECOND_TAKE_KEY_OFFSET * self._is_second_take
        length = max(sample_count + MAX_TRIMMED_SAMPLE_COUNT, ANALYSIS_SAMPLE_COUNT)
        audio = self._sampler.render_note(preset, pitch, layer.velocity, length, key_offset)
        target_index = count_samples(self.patch.latency_seconds + PRE_ONSET_SECONDS)
        start_index = min(max(find_onset_index(audio) - target_index, 0), MAX_TRIMMED_SAMPLE_COUNT)
        return audio[:, start_index : start_index + sample_count]

    def _shape_note(self, waveform: Audio) -> Audio:
        audio = mix_to_mono(waveform) if self.patch.is_mono else waveform
        if self.patch.vibrato_cents:
            audio = add_vibrato(audio, self.patch.vibrato_cents)
        if self.patch.decay_seconds:
            audio *= np.exp(-create_time_axis(audio.shape[1]) / self.patch.decay_seconds)
        apply_fade_in(audio, self.patch.attack_seconds)
        return audio


def find_kit_piece(kit: KitSource, drum_key: int) -> KitPiece:
    drum_keys = load_tables().drum_keys
    for drum_name, piece in kit.pieces.items():
        if drum_keys[drum_name] == drum_key:
            return piece
    base_kit = load_patches()[kit.base_kit].source if kit.base_kit else None
    if not isinstance(base_kit, KitSource):
        raise KeyError(f"kit has no piece for drum_key={drum_key}")
    return find_kit_piece(base_kit, drum_key)
