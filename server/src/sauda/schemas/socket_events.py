"""The payloads that the app sends over the socket."""

from marshmallow import fields, validate

from sauda.schemas.base import BaseSchema, Token

MAX_SUBSCRIBED_TOKENS = 100


class TokensSchema(BaseSchema):
    tokens = fields.List(
        Token(), load_default=list, validate=validate.Length(max=MAX_SUBSCRIBED_TOKENS)
    )


class DepthSchema(BaseSchema):
    depth_token = Token(load_default=None, allow_none=True)


class DataSaverSchema(BaseSchema):
    data_saver = fields.Boolean(load_default=False, truthy={True}, falsy={False})


class ConnectSchema(TokensSchema, DepthSchema, DataSaverSchema):
    """Carries the first subscriptions too, which saves a round trip before the first quote."""

    session_token = fields.String(load_default="")
