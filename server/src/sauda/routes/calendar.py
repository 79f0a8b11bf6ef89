from sauda.routes.authentication import create_client_blueprint
from sauda.schemas.calendar import CalendarSchema
from sauda.services.calendar import UpcomingCalendar, get_upcoming_calendar

blueprint = create_client_blueprint("calendar")


@blueprint.get("/calendar")
@blueprint.response(200, CalendarSchema)
def get_calendar() -> UpcomingCalendar:
    """Get each segment's sessions for the next 10 days and its holidays for the next year."""
    return get_upcoming_calendar()
