from daymark.accounts.sessions import delete_expired_credentials
from daymark.core.context import Runtime
from daymark.core.rate_limits import delete_expired_counters
from daymark.support.emails import send_inquiry_emails


async def run_daily_job(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        await delete_expired_counters(context)
        await delete_expired_credentials(context)
    await send_inquiry_emails(runtime)
