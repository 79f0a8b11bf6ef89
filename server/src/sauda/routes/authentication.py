"""Blueprints whose every route needs a session, and access to that session."""

from typing import cast

from flask import g, request
from flask_smorest import Blueprint

from sauda.models.client import Client
from sauda.models.client_session import ClientSession
from sauda.services.auth.sessions import authenticate_token


def create_client_blueprint(name: str, *, requires_pin: bool = True) -> Blueprint:
    blueprint = Blueprint(name, __name__)

    @blueprint.before_request
    def authenticate_request() -> None:
        # A browser's CORS preflight carries no token, and Flask answers it without the view.
        if request.method != "OPTIONS":
            token = request.headers.get("Authorization", "").removeprefix("Bearer ")
            g.client_session = authenticate_token(token, requires_pin=requires_pin)

    return blueprint


def get_current_session() -> ClientSession:
    return cast(ClientSession, g.client_session)


def get_current_client() -> Client:
    return get_current_session().client
