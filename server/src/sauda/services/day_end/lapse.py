from sqlalchemy import select

from sauda.domain.calendar import Session
from sauda.models.instrument import Instrument
from sauda.models.order import IS_WORKING, Order
from sauda.services.jobs.client_batch import run_for_clients
from sauda.services.orders.account import lock_account
from sauda.services.orders.day_end import lapse_orders


def lapse_session_orders(session: Session) -> None:
    """End the orders that were still working at the close. An AMO for a later day stays."""
    has_lapsed = (
        IS_WORKING,
        Order.trading_date <= session.trading_date,
        Order.instrument.has(Instrument.segment == session.segment),
    )

    def lapse_client_orders(client_id: str) -> None:
        with lock_account(client_id) as account:
            lapse_orders(account, account.list_orders(*has_lapsed))

    run_for_clients(select(Order.client_id).where(*has_lapsed), lapse_client_orders)
