"""Sets the clock of a new development database, and fills it."""

from datetime import UTC, datetime, time, timedelta

from dev.server.clock_storage import store_clock
from dev.server.seed.bhavcopies import BhavcopySet
from dev.server.seed.logins import seed_logins
from dev.server.seed.market import seed_market
from dev.server.stand_ins import get_stand_ins
from dev.server.storage import delete_redis_keys
from sauda.domain.enums import Segment
from sauda.domain.time import combine_ist, get_ist_date
from sauda.services.calendar import get_calendar
from sauda.services.context import get_config
from sauda.services.transactions import transaction

START_TIME_OF_DAY = time(11, 0)


def initialise_database(
    start_time: datetime | None, bhavcopies: BhavcopySet | None, *, should_seed: bool
) -> None:
    config = get_config()
    delete_redis_keys(config.redis_url, config.redis_prefix)
    clock = get_stand_ins().clock
    clock.set_now(start_time or _get_default_start_time(bhavcopies))
    if bhavcopies:
        bhavcopies.import_files()
    # The stored clock marks the database as initialised, so it commits together with the seed.
    with transaction():
        if should_seed and not bhavcopies:
            seed_market()
        if should_seed:
            seed_logins()
        store_clock(clock)


def _get_default_start_time(bhavcopies: BhavcopySet | None) -> datetime:
    yesterday = get_ist_date(datetime.now(UTC)) - timedelta(days=1)
    last_day = bhavcopies.trade_date if bhavcopies else yesterday
    return combine_ist(get_calendar().add_trading_days(Segment.EQ, last_day, 1), START_TIME_OF_DAY)
