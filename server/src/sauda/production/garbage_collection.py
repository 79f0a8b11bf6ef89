import gc

# Every write to a socket replaces a few long-lived objects. At Python's default threshold of 700,
# that starts a full collection every few seconds, which stops 1,600 sockets for 0.3 s.
YOUNG_OBJECT_THRESHOLD = 20_000
# Lower than the default of 10, so that closed sockets are still freed about as soon.
OLDER_GENERATION_THRESHOLD = 2


def configure_garbage_collector() -> None:
    gc.set_threshold(YOUNG_OBJECT_THRESHOLD, OLDER_GENERATION_THRESHOLD, OLDER_GENERATION_THRESHOLD)
