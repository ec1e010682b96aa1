"""Demo data: a café with three months of history that ends now."""

from datetime import datetime

from sqlalchemy import exists, select

from daymark.accounts.models import User
from daymark.core.adapters import Adapters
from daymark.core.context import Runtime
from daymark.core.settings import Settings
from daymark.core.storage import ObjectMediaStorage
from dev.demo.attendance import load_attendance
from dev.demo.chat import load_chat
from dev.demo.contracts import load_contracts
from dev.demo.corrections import load_corrections
from dev.demo.documents import load_documents
from dev.demo.food import load_food
from dev.demo.notifications import mark_old_notifications_read
from dev.demo.payroll import load_payroll
from dev.demo.privacy import load_privacy
from dev.demo.support import load_support
from dev.demo.workplaces import load_workplaces
from dev.fakes import FakeClock, FakeEmailSender, FakePushSender

FEATURE_LOADERS = [
    load_attendance,
    load_corrections,
    load_chat,
    load_contracts,
    load_documents,
    load_food,
    load_privacy,
    load_payroll,
    load_support,
    mark_old_notifications_read,
]


async def load_demo_data(settings: Settings, now: datetime) -> None:
    """Load the demo data in one transaction, unless the database has a user."""
    media_storage = ObjectMediaStorage(settings.media_storage_url)
    adapters = Adapters(FakeClock(now), FakeEmailSender(), FakePushSender(), media_storage)
    runtime = Runtime(settings, adapters)
    async with runtime.open_context() as context:
        if not await context.session.scalar(select(exists().select_from(User))):
            demo = await load_workplaces(context)
            for load_feature in FEATURE_LOADERS:
                context.now = demo.now
                await load_feature(context, demo)
    await runtime.close()
