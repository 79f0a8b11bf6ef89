"""The one service that watches prices, for every kind of standing trigger.

A trigger's row is deleted in the transaction that applies its effect, so it acts exactly once
whatever restarts. To add a kind, add a member to `TriggerKind` and a handler to `HANDLERS`.
"""

import logging
from collections import defaultdict
from collections.abc import Callable, Sequence
from decimal import Decimal

from sqlalchemy import text

from sauda.domain.quotes import Tick
from sauda.domain.time import get_ist_date
from sauda.models.base import db
from sauda.models.instrument import Instrument
from sauda.models.price_trigger import PriceTrigger, TriggerKind
from sauda.services.calendar import get_calendar
from sauda.services.context import get_now, get_today
from sauda.services.orders.account import Account, lock_account
from sauda.services.orders.brackets import handle_target_trigger
from sauda.services.orders.protection import handle_protection_trigger
from sauda.services.standing_instructions.firing import handle_instruction_trigger

logger = logging.getLogger(__name__)

HANDLERS: dict[TriggerKind, Callable[[Account, PriceTrigger, Decimal], None]] = {
    TriggerKind.BRACKET_TARGET: handle_target_trigger,
    TriggerKind.PROTECTION: handle_protection_trigger,
    TriggerKind.STANDING_INSTRUCTION: handle_instruction_trigger,
}

# Each subquery reads one end of an index range, however many triggers the instrument has.
SELECT_REACHED_TOKENS = text("""
    SELECT ranges.token
    FROM unnest(
        CAST(:tokens AS integer[]), CAST(:lows AS numeric[]), CAST(:highs AS numeric[])
    ) AS ranges (token, low, high)
    WHERE high >= (SELECT min(price) FROM price_triggers WHERE token = ranges.token AND is_above)
       OR low <= (SELECT max(price) FROM price_triggers WHERE token = ranges.token AND NOT is_above)
""")
SELECT_REACHED_TRIGGERS = text("""
    SELECT id, client_id FROM price_triggers
    WHERE token = :token AND ((is_above AND price <= :price) OR (NOT is_above AND price >= :price))
    ORDER BY id
""")


def fire_price_triggers(ticks: Sequence[Tick]) -> None:
    """Fire every trigger that a tick reaches or jumps over, in the order of the ticks."""
    trades_by_token = defaultdict(list)
    for tick in ticks:
        if tick.price is not None:
            trades_by_token[tick.token].append((tick.price, tick.ts))
    if not trades_by_token:
        return

    ranges = {
        "tokens": list(trades_by_token),
        "lows": [min(price for price, _ in trades) for trades in trades_by_token.values()],
        "highs": [max(price for price, _ in trades) for trades in trades_by_token.values()],
    }
    for token in db.session.scalars(SELECT_REACHED_TOKENS, ranges).all():
        # No order can be sent on a pre-open or post-close price.
        if get_calendar().is_open(db.session.get_one(Instrument, token).segment, get_now()):
            for price, ts in trades_by_token[token]:
                # A feed repeats each instrument's last trade, however old, when it reconnects.
                if get_ist_date(ts) >= get_today():
                    _fire_at_price(token, price)


def _fire_at_price(token: int, price: Decimal) -> None:
    rows = db.session.execute(SELECT_REACHED_TRIGGERS, {"token": token, "price": price}).all()
    for trigger_id, client_id in rows:
        try:
            with lock_account(client_id) as account:
                trigger = db.session.get(PriceTrigger, trigger_id, populate_existing=True)
                if trigger is not None:
                    db.session.delete(trigger)
                    db.session.flush()
                    HANDLERS[trigger.kind](account, trigger, price)
        except Exception:
            logger.exception("Price trigger id=%s failed and stays armed", trigger_id)
