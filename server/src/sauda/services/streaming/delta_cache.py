from collections.abc import Mapping

from sauda.domain.quote_codec import QuoteFrame, encode_delta

Frames = Mapping[int, QuoteFrame | None]


class DeltaCache(dict[int, str]):
    """Each token's delta between two sets of frames, encoded when it is first looked up.

    The delta is empty for an unchanged token, and for one that joins `snapshot_tokens`.
    """

    def __init__(self, previous_frames: Frames, frames: Frames) -> None:
        super().__init__()
        self.snapshot_tokens: set[int] = set()
        self._previous_frames = previous_frames
        self._frames = frames

    def __missing__(self, token: int) -> str:
        previous, frame = self._previous_frames.get(token), self._frames.get(token)
        if frame is None or frame is previous:
            delta: str | None = ""
        else:
            delta = None if previous is None else encode_delta(previous, frame)
        if delta is None:
            self.snapshot_tokens.add(token)
        self[token] = delta or ""
        return self[token]
