"""URL rule parts for IDs. One that is too large for its column gives 404, not a database error."""

from sauda.schemas.base import IdString, Token


def format_id_parameter(name: str = "id") -> str:
    return f"<int(max={IdString.max_value}):{name}>"


ID_PARAMETER = format_id_parameter()
TOKEN_PARAMETER = f"<int(max={Token.max_value}):token>"
