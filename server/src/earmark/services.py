"""The implementations that an entry point hands to the API and to the worker."""

from dataclasses import dataclass

from earmark.auth.mail import Mailer
from earmark.billing.stores import Stores
from earmark.engine.interfaces import Composer, LyricWriter, Screener


@dataclass(frozen=True)
class ApiServices:
    """`screener` and `lyric_writer` run in subprocesses, so they must be picklable."""

    mailer: Mailer
    stores: Stores
    screener: Screener
    lyric_writer: LyricWriter


@dataclass(frozen=True)
class WorkerServices:
    """Each one runs in a subprocess, so it must be picklable."""

    screener: Screener
    lyric_writer: LyricWriter
    composer: Composer
