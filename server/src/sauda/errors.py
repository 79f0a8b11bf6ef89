"""The errors that a service raises and the API returns as `{code, message, fields?}`."""

from collections.abc import Mapping


class ApiError(Exception):
    """A refusal whose `message` is written for the client to read."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        fields: Mapping[str, str] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.fields = fields
        self.retry_after_seconds = retry_after_seconds


class InvalidFieldsError(ApiError):
    """`fields` maps each camelCase field name to what is wrong with it."""

    def __init__(self, fields: Mapping[str, str]) -> None:
        super().__init__(422, "INVALID_FIELDS", next(iter(fields.values())), fields)


class NotFoundError(ApiError):
    def __init__(self, record_name: str) -> None:
        super().__init__(404, "NOT_FOUND", f"We could not find that {record_name}.")
