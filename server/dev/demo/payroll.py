from datetime import timedelta

from daymark.core.context import Context
from daymark.core.dates import get_day_start
from daymark.payroll.closing import close_month
from dev.demo.workplaces import Demo

CLOSING_DELAY = timedelta(days=2, hours=10)


async def load_payroll(context: Context, demo: Demo) -> None:
    """Close the month before last, a few days after it ended."""
    last_month = (demo.today.replace(day=1) - timedelta(days=1)).replace(day=1)
    month_before_last = (last_month - timedelta(days=1)).replace(day=1)
    context.now = get_day_start(last_month, demo.cafe.zone) + CLOSING_DELAY
    await close_month(context, demo.members["dana"], month_before_last)
