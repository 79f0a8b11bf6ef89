"""The test logins. Each one's code prints in the terminal, and its PIN is set at first sign-in."""

from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select

from dev.server.clients import OpeningHolding, create_client
from sauda.domain.enums import ClientStatus, Exchange, InstrumentType, Segment
from sauda.domain.money import round_to_paisa
from sauda.models.base import db
from sauda.models.client import Client
from sauda.models.instrument import Instrument
from sauda.services.quotes.store import get_quotes


@dataclass(frozen=True)
class Login:
    client_id: str
    name: str
    description: str
    cash: int
    plan_id: str = "zero"
    segments: tuple[Segment, ...] = tuple(Segment)
    status: ClientStatus = ClientStatus.ACTIVE
    has_holdings: bool = False


LOGINS = (
    Login("SD1001", "Asha Verma", "a new client on the zero plan", 100_000),
    Login("SD1002", "Rohan Iyer", "an active trader with holdings", 1_500_000, has_holdings=True),
    Login("SD1003", "Meera Nair", "a client on the Rs 9 plan", 500_000, plan_id="flat"),
    Login("SD1004", "Imran Shaikh", "an equity-only client", 50_000, segments=(Segment.EQ,)),
    Login("SD1005", "Kavya Reddy", "a blocked client", 0, status=ClientStatus.BLOCKED),
)

# Symbol: (quantity, of which unsettled, of which pledged, cost as a fraction of the last price).
HOLDINGS = {
    "RELIANCE": (50, 0, 0, Decimal("0.88")),
    "HDFCBANK": (120, 0, 40, Decimal("0.84")),
    "INFY": (40, 0, 0, Decimal("1.09")),
    "ITC": (300, 0, 0, Decimal("1.04")),
    "M&M": (25, 5, 0, Decimal("0.79")),
    "TATASTEEL": (600, 0, 0, Decimal("0.91")),
    "BEL": (200, 0, 0, Decimal("0.68")),
}
PLEDGED_COLLATERAL_RUPEES = Decimal(30_000)


def seed_logins() -> None:
    """Create `LOGINS`, on generated or on imported instruments."""
    for login in LOGINS:
        holdings = _build_holdings() if login.has_holdings else []
        is_pledged = any(holding.collateral_qty for holding in holdings)
        create_client(
            client_id=login.client_id,
            name=login.name,
            plan_id=login.plan_id,
            segments=login.segments,
            status=login.status,
            cash=Decimal(login.cash),
            collateral=PLEDGED_COLLATERAL_RUPEES if is_pledged else Decimal(0),
            holdings=holdings,
        )


def describe_logins() -> str:
    if db.session.get(Client, LOGINS[0].client_id) is None:
        return "This database was created with --no-seed. Add --reset to get the test logins."
    lines = (f"  {login.client_id}  {login.description}" for login in LOGINS)
    return "\n".join(["Test logins (the code prints here; you choose the PIN):", *lines])


def _build_holdings() -> list[OpeningHolding]:
    shares = db.session.scalars(
        select(Instrument).where(
            Instrument.symbol.in_(HOLDINGS),
            Instrument.exchange == Exchange.NSE,
            Instrument.inst_type == InstrumentType.EQ,
        )
    ).all()
    quotes = get_quotes(share.token for share in shares)
    holdings = []
    for share in shares:
        qty, t1_qty, collateral_qty, cost_ratio = HOLDINGS[share.symbol]
        average_cost = round_to_paisa(quotes[share.token].ltp * cost_ratio)
        holdings.append(OpeningHolding(share.token, qty, average_cost, t1_qty, collateral_qty))
    return holdings
