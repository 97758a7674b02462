"""The level that every part of the mix is set against, and per-block automation curves."""

from collections.abc import Iterable

from earmark.engine.dsp.dynamics import count_blocks, create_block_curve, smooth_curve
from earmark.engine.dsp.signals import Curve

# Leaves enough headroom for each stem, and for their sum, to stay below full scale.
LEAD_VOCAL_LUFS = -24.0


def build_span_curve(
    spans_seconds: Iterable[tuple[float, float]], sample_count: int, ramp_seconds: float
) -> Curve:
    """Return 1 inside the spans and 0 outside, with a ramp centred on each edge."""
    curve = create_block_curve(sample_count)
    for start_seconds, end_seconds in spans_seconds:
        curve[max(count_blocks(start_seconds), 0) : max(count_blocks(end_seconds), 0)] = 1
    return smooth_curve(curve, ramp_seconds)
