"""Arming and disarming of price triggers. Call both under the owning client's funds lock."""

from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import delete

from sauda.models.base import db
from sauda.models.price_trigger import PriceTrigger, TriggerKind


class TriggerLevel(NamedTuple):
    price: Decimal
    is_above: bool


def arm_triggers(
    kind: TriggerKind, owner_id: int, client_id: str, token: int, levels: Iterable[TriggerLevel]
) -> None:
    """Replace the owner's triggers with one at each of `levels`."""
    disarm_triggers(kind, owner_id)
    db.session.add_all(
        PriceTrigger(
            kind=kind,
            owner_id=owner_id,
            client_id=client_id,
            token=token,
            price=level.price,
            is_above=level.is_above,
        )
        for level in levels
    )


def disarm_triggers(kind: TriggerKind, owner_id: int) -> None:
    db.session.execute(
        delete(PriceTrigger).where(PriceTrigger.kind == kind, PriceTrigger.owner_id == owner_id)
    )
