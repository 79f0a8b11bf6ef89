"""Clients for development and tests."""

import secrets
from collections.abc import Iterable

from sauda.domain.enums import ClientStatus, Segment
from sauda.models.base import db
from sauda.models.client import Client
from sauda.services.transactions import transaction

TEST_PAN = "ABCDE1234F"


def create_client(
    *,
    client_id: str | None = None,
    name: str = "Asha Verma",
    plan_id: str = "zero",
    segments: Iterable[Segment] = Segment,
    status: ClientStatus = ClientStatus.ACTIVE,
) -> Client:
    client_id = client_id or f"T{secrets.token_hex(4).upper()}"
    client = Client(
        id=client_id,
        name=name,
        status=status,
        plan_id=plan_id,
        segments_enabled=list(segments),
        pan=TEST_PAN,
        # No real Indian mobile number starts with 0.
        phone_number=f"+910{secrets.randbelow(10**9):09d}",
        email=f"{client_id.lower()}@sauda.example",
    )
    with transaction():
        db.session.add(client)
    return client
