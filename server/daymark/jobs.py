from daymark.core.context import Runtime
from daymark.core.rate_limits import delete_expired_counters


async def run_daily_job(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        await delete_expired_counters(context)
