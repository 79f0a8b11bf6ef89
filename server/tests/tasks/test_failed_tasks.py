import gc
import logging
import weakref


class Payload:
    """Stands for what a failed task's traceback keeps alive."""


def test_failure_frees_the_reference_cycles_of_earlier_failures(app, caplog):
    # A captured log record would keep the traceback alive.
    caplog.set_level(logging.CRITICAL, logger="celery.app.trace")
    references = []

    @app.extensions["celery"].task(name="fail_with_cycle", shared=False)
    def fail_with_cycle():
        payload = Payload()
        payload.cycle = payload
        references.append(weakref.ref(payload))
        raise ConnectionRefusedError

    gc.disable()
    try:
        for _ in range(2):
            fail_with_cycle.apply(throw=False)
        assert references[0]() is None
    finally:
        gc.enable()
