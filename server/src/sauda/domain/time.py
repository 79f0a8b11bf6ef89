"""Indian Standard Time, in which every exchange date and hour is stated."""

from datetime import date, datetime, time, timedelta, timezone

IST = timezone(timedelta(hours=5, minutes=30), "IST")


def get_ist_date(moment: datetime) -> date:
    return moment.astimezone(IST).date()


def combine_ist(day: date, time_of_day: time = time.min) -> datetime:
    return datetime.combine(day, time_of_day, IST)
