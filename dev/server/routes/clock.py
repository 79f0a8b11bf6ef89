from datetime import datetime

from flask_smorest import Blueprint

from dev.server.clock_storage import store_clock
from dev.server.jobs import advance_clock_with_jobs
from dev.server.stand_ins import get_stand_ins
from sauda.errors import InvalidFieldsError
from sauda.schemas.base import BaseSchema, Timestamp
from sauda.services.context import get_now

blueprint = Blueprint("clock", __name__)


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
    if now < clock.get_now():
        raise InvalidFieldsError({"now": f"now={now.isoformat()} is earlier than the clock."})
    advance_clock_with_jobs(now)
    store_clock(clock)
    return {"now": get_now()}
