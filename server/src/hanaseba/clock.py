from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(time: datetime, timezone: str) -> date:
    return time.astimezone(ZoneInfo(timezone)).date()


def get_monday(local_date: date) -> date:
    return local_date - timedelta(days=local_date.weekday())
