"""Sends a request to the dev app with the credentials that its route needs."""

import io
import json
import uuid
from dataclasses import dataclass, field
from typing import Any
from urllib.parse import quote

from flask import Flask
from werkzeug.test import TestResponse

from sauda.domain.bank_signature import SIGNATURE_HEADER, compute_signature
from sauda.routes.back_office import API_KEY_HEADER
from sauda.services.context import get_config


def create_key() -> str:
    return str(uuid.uuid4())


@dataclass(frozen=True)
class SampleRequest:
    route: str
    """The method and the path as openapi.json writes it, such as "GET /orders/{id}"."""
    body: Any = None
    """A function among its values is called each time the request is sent."""
    path: dict[str, Any] = field(default_factory=dict)
    query: dict[str, Any] = field(default_factory=dict)
    file: bytes | None = None
    session_token: str | None = None
    """Replaces the caller's session."""


class Caller:
    def __init__(self, app: Flask, session_token: str = "") -> None:
        self.app = app
        self.session_token = session_token
        with app.app_context():
            self._config = get_config()

    def send_request(self, request: SampleRequest) -> TestResponse:
        method, path_template = request.route.split()
        path_values = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in request.path.items()
        }
        body = json.dumps(request.body, default=lambda get_value: get_value()).encode()
        content: dict[str, Any] = {}
        if request.file is not None:
            content = {"data": {"file": (io.BytesIO(request.file), "file.csv")}}
        elif method != "GET":
            content = {"data": body, "content_type": "application/json"}
        return self.app.test_client().open(
            path_template.format_map(path_values),
            method=method,
            query_string=request.query,
            headers={
                "Authorization": f"Bearer {request.session_token or self.session_token}",
                API_KEY_HEADER: self._config.back_office_api_key,
                SIGNATURE_HEADER: compute_signature(self._config.bank_signing_key, body),
            },
            buffered=True,
            **content,
        )

    def fetch_json(self, route: str, body: Any = None, **options: Any) -> Any:
        response = self.send_request(SampleRequest(route, body, **options))
        return check_success(response).get_json(silent=True)


def check_success(response: TestResponse) -> TestResponse:
    if response.status_code >= 300:
        request = response.request
        raise RuntimeError(
            f"{request.method} {request.path} gave {response.status_code}: {response.text}"
        )
    return response
