"""Mixes the tracks of one instrumental stem: level, pan, reverb and room for the vocal."""

from collections.abc import Mapping, Sequence

import numpy as np

from earmark.engine.arrangement.styles import DrumPart, Scene, load_style
from earmark.engine.arrangement.types import Phrase, Track
from earmark.engine.composition.score import Score
from earmark.engine.dsp.dynamics import apply_dynamic_equalizer
from earmark.engine.dsp.filters import Bell, Equalizer
from earmark.engine.dsp.loudness import measure_loudness_lufs
from earmark.engine.dsp.reverb import add_reverb
from earmark.engine.dsp.signals import (
    Audio,
    add_clip,
    compute_pan_gains,
    convert_db_to_gain,
    count_samples,
    create_silence,
    mix_to_mono,
)
from earmark.engine.instruments.renderer import PRE_ROLL_SECONDS, render_phrases
from earmark.engine.instruments.sampler import Sampler
from earmark.engine.mixing.levels import LEAD_VOCAL_LUFS, build_span_curve
from earmark.engine.output import StemKind

# Cuts the voice's fundamental and formants out of the music, and leaves its bass and treble.
VOCAL_DUCKING = Equalizer(bells=(Bell(350, -2.5, 2.5), Bell(2200, -5, 2.2)))
CHORUS_SCENES = (Scene.CHORUS, Scene.FINAL_CHORUS)
DUCKING_RAMP_SECONDS = 0.3
DUCKING_LEAD_SECONDS = 0.15  # Consonants precede a line's first note.


def mix_backing_stem(
    stem: StemKind, tracks: Sequence[Track], score: Score, sampler: Sampler
) -> Audio:
    sample_count = count_samples(score.duration_seconds)
    audio = create_silence(2, sample_count)
    reverb_send = create_silence(1, sample_count)
    for track in tracks:
        if track.part.stem is stem:
            _add_track(audio, reverb_send, track, score, sampler)
    add_reverb(audio, reverb_send, load_style(score.genre).reverb)
    if stem is StemKind.MUSIC:
        amounts = build_span_curve(_list_vocal_spans(score), sample_count, DUCKING_RAMP_SECONDS)
        apply_dynamic_equalizer(audio, VOCAL_DUCKING, amounts)
    return audio


def _add_track(
    audio: Audio, reverb_send: Audio, track: Track, score: Score, sampler: Sampler
) -> None:
    phrases = render_phrases(track, score, sampler)
    scene_loudness_lufs = _measure_scenes(track, phrases)
    for region in track.regions:
        target_lufs = LEAD_VOCAL_LUFS + track.part.level_lu + region.gain_db
        gain_db = target_lufs - scene_loudness_lufs[region.scene]
        clip = phrases[region.phrase]
        start_seconds = score.convert_beat_to_seconds(region.start_beat) - PRE_ROLL_SECONDS
        start_index = count_samples(start_seconds)
        channel_gains = compute_pan_gains(track.pan) * np.float32(convert_db_to_gain(gain_db))
        add_clip(audio, clip * channel_gains, start_index)
        if track.part.reverb_db is not None:
            send_gain = np.float32(convert_db_to_gain(gain_db + track.part.reverb_db))
            add_clip(reverb_send, mix_to_mono(clip) * send_gain, start_index)


def _measure_scenes(track: Track, phrases: Mapping[Phrase, Audio]) -> dict[Scene, float]:
    """Return the loudness of each scene's loudest phrase.

    Levelling by measurement keeps the balance whichever patch, key and pattern the seed chooses.
    A drum kit has its first chorus's level throughout, so that a lone hi-hat stays quiet.
    """
    scenes = {region.scene for region in track.regions}
    if isinstance(track.part, DrumPart):
        choruses = (region for region in track.regions if region.scene in CHORUS_SCENES)
        reference = next(choruses, track.regions[-1])
        return dict.fromkeys(scenes, measure_loudness_lufs(phrases[reference.phrase]))
    phrase_lufs = {phrase: measure_loudness_lufs(audio) for phrase, audio in phrases.items()}
    return {
        scene: max(phrase_lufs[region.phrase] for region in track.regions if region.scene is scene)
        for scene in scenes
    }


def _list_vocal_spans(score: Score) -> list[tuple[float, float]]:
    return [
        (
            score.convert_beat_to_seconds(first.start_beat) - DUCKING_LEAD_SECONDS,
            score.convert_beat_to_seconds(last.start_beat + last.duration_beats),
        )
        for first, last in ((line.notes[0], line.notes[-1]) for line in score.vocal_lines)
    ]
