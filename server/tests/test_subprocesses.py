import asyncio
import os
import subprocess

import pytest

from earmark.subprocesses import SubprocessCrashError, run_in_subprocess
from earmark.tracebacks import summarize_exception
from tests.support.clients import wait_until
from tests.support.processes import is_process_running

pytestmark = pytest.mark.usefixtures("fork_server")


def raise_key_error():
    raise KeyError("missing")


def start_child_and_loop(pid_path):
    pid_path.write_text(str(subprocess.Popen(["sleep", "300"]).pid))
    while True:
        pass


async def test_result_larger_than_pipe_buffer_is_returned():
    assert await run_in_subprocess(bytes, 5_000_000) == bytes(5_000_000)


async def test_exception_keeps_its_type_and_stack():
    with pytest.raises(KeyError) as raised:
        await run_in_subprocess(raise_key_error)

    assert summarize_exception(raised.value)[-1]["frames"][-1].endswith("in raise_key_error")


async def test_exit_without_result_raises_crash_error():
    with pytest.raises(SubprocessCrashError):
        await run_in_subprocess(os._exit, 1)


async def test_cancellation_kills_the_whole_process_group(tmp_path):
    pid_path = tmp_path / "child.pid"
    call = asyncio.create_task(run_in_subprocess(start_child_and_loop, pid_path))
    child_pid = await wait_until(lambda: pid_path.exists() and pid_path.read_text())

    call.cancel()
    await asyncio.wait([call])

    assert await wait_until(lambda: not is_process_running(child_pid))
