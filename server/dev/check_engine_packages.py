"""Exits with one line that names the engine's missing system packages."""

import shutil
import sys
from ctypes.util import find_library


def main() -> None:
    locations = {
        "espeak-ng": shutil.which("espeak-ng"),
        "flite": find_library("flite_cmu_us_rms"),
        "libfluidsynth3": find_library("fluidsynth"),
    }
    missing_names = [name for name, location in locations.items() if location is None]
    if missing_names:
        sys.exit(f"The song engine needs these system packages: {', '.join(missing_names)}.")

    # This import fails without FluidSynth, so it follows the check above.
    from earmark.engine.instruments.sampler import find_soundfont

    try:
        find_soundfont()
    except FileNotFoundError as error:
        sys.exit(f"The song engine needs the fluid-soundfont-gm package: {error}.")


if __name__ == "__main__":
    main()
