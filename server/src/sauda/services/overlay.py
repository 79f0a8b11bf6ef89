from typing import Any


class Overlay:
    """A row with further attributes, for a schema that serialises both as one object."""

    def __init__(self, row: object, **attributes: object) -> None:
        vars(self).update(attributes, _row=row)

    def __getattr__(self, name: str) -> Any:
        return getattr(self._row, name)
