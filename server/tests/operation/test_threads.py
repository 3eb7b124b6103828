from threading import Event

import gevent
import pytest

from lacet.threads import run_in_native_thread

TIMEOUT_S = 30


def test_other_greenlets_run_during_the_task() -> None:
    event = Event()
    gevent.spawn(event.set)

    assert run_in_native_thread(lambda: event.wait(TIMEOUT_S))


def test_exception_reaches_the_caller_unprinted(capfd: pytest.CaptureFixture[str]) -> None:
    with pytest.raises(ValueError, match="invalid literal"):
        run_in_native_thread(lambda: int("one"))

    assert capfd.readouterr().err == ""
