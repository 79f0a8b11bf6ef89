from datetime import datetime, timedelta

from flask_smorest import Blueprint

from dev.server.clock_storage import store_clock
from dev.server.jobs import advance_clock_with_jobs
from dev.server.rate_limits import age_rate_limits
from dev.server.stand_ins import get_stand_ins
from sauda.errors import InvalidFieldsError
from sauda.schemas.base import BaseSchema, Timestamp
from sauda.services.context import get_now

blueprint = Blueprint("clock", __name__)

# The clock keeps running, so a time that a caller has just read or set is already past.
RUNNING_TOLERANCE = timedelta(minutes=5)


class ClockSchema(BaseSchema):
    now = Timestamp(required=True)


@blueprint.get("/clock")
@blueprint.response(200, ClockSchema)
def get_clock() -> dict[str, datetime]:
    return {"now": get_now()}


@blueprint.post("/clock")
@blueprint.arguments(ClockSchema, as_kwargs=True)
@blueprint.response(200, ClockSchema)
def advance_clock(now: datetime) -> dict[str, datetime]:
    clock = get_stand_ins().clock
    duration = now - clock.get_now()
    if duration < -RUNNING_TOLERANCE:
        raise InvalidFieldsError({"now": f"now={now.isoformat()} is earlier than the clock."})
    if duration > timedelta():
        advance_clock_with_jobs(now)
        age_rate_limits(duration)
        store_clock(clock)
    return {"now": get_now()}
