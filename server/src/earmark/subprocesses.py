"""Runs CPU-bound calls in killable subprocesses, forked from a server that has loaded the engine.

A thread would hold the interpreter lock against the event loop, and cannot be stopped.
"""

import asyncio
import multiprocessing
import os
import signal
import sys
import threading
from collections.abc import Callable, Sequence
from contextlib import suppress
from multiprocessing.connection import Connection
from multiprocessing.process import BaseProcess
from typing import TypeVar, TypeVarTuple, cast

from earmark.tracebacks import SubprocessTracebackError, summarize_exception

NICENESS = 5  # Requests get the CPU first when the API and the engine share a machine.

Result = TypeVar("Result")
Arguments = TypeVarTuple("Arguments")

context = multiprocessing.get_context("forkserver")
process_slots = asyncio.Semaphore(2 * multiprocessing.cpu_count())


class SubprocessCrashError(RuntimeError):
    pass


async def start_fork_server(module_names: Sequence[str]) -> None:
    """Return once the fork server has imported `module_names`."""
    context.set_forkserver_preload([__name__, *module_names])
    await run_in_subprocess(os.getpid)


async def run_in_subprocess(
    function: Callable[[*Arguments], Result], *arguments: *Arguments
) -> Result:
    """Return or raise what the call does. Cancellation kills it and all of its child processes."""
    async with process_slots:
        receiver, sender = context.Pipe(duplex=False)
        process = context.Process(target=serve_call, args=(sender, function, arguments))
        with receiver, sender:
            startup = asyncio.create_task(asyncio.to_thread(process.start))
            try:
                await asyncio.shield(startup)
                sender.close()
                return cast(Result, await receive_result(process, receiver))
            finally:
                await startup
                await kill_process_group(process)


async def receive_result(process: BaseProcess, receiver: Connection) -> object:
    await wait_until_readable(receiver.fileno(), process.sentinel)
    outcome = None
    with suppress(EOFError):
        if receiver.poll():
            outcome = await asyncio.to_thread(receiver.recv)
    if outcome is None:
        raise SubprocessCrashError(f"subprocess {process.pid} exited without a result")
    value, traceback_error = outcome
    if traceback_error is not None:
        raise value from traceback_error
    return value


async def wait_until_readable(*file_descriptors: int) -> None:
    loop = asyncio.get_running_loop()
    is_readable = asyncio.Event()
    for file_descriptor in file_descriptors:
        loop.add_reader(file_descriptor, is_readable.set)
    try:
        await is_readable.wait()
    finally:
        for file_descriptor in file_descriptors:
            loop.remove_reader(file_descriptor)
            # uvloop leaves a watched descriptor non-blocking, which breaks Connection.recv.
            os.set_blocking(file_descriptor, True)


async def kill_process_group(process: BaseProcess) -> None:
    process.kill()
    with suppress(ProcessLookupError, PermissionError):
        os.killpg(cast(int, process.pid), signal.SIGKILL)
    await wait_until_readable(process.sentinel)
    process.join()
    process.close()


def serve_call(
    sender: Connection, function: Callable[..., object], arguments: tuple[object, ...]
) -> None:
    os.setpgrp()
    os.nice(NICENESS)
    discard_output()
    threading.Thread(target=exit_with_parent, daemon=True).start()
    try:
        sender.send((function(*arguments), None))
    except Exception as error:
        sender.send((error, SubprocessTracebackError(summarize_exception(error))))


def discard_output() -> None:
    """Keep libraries' warnings, which can quote the notes, out of the logs."""
    null_descriptor = os.open(os.devnull, os.O_WRONLY)
    for stream in (sys.stdout, sys.stderr):
        os.dup2(null_descriptor, stream.fileno())


def exit_with_parent() -> None:
    cast(BaseProcess, multiprocessing.parent_process()).join()
    os.killpg(os.getpid(), signal.SIGKILL)
