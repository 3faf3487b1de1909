import threading
from concurrent.futures import ThreadPoolExecutor

MAX_THREAD_COUNT = 16


def run_concurrently(functions):
    """Start `functions` together and return their results in order.

    Each request uses its own database connection. The functions run outside the test's
    application context, so they must not read attributes of model objects.
    """
    start_signal = threading.Event()

    def call_after_signal(function):
        start_signal.wait()
        return function()

    with ThreadPoolExecutor(MAX_THREAD_COUNT) as executor:
        futures = [executor.submit(call_after_signal, function) for function in functions]
        start_signal.set()
        return [future.result() for future in futures]
