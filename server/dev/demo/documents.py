from daymark.core.context import Context
from dev.demo.workplaces import Demo


async def load_documents(context: Context, demo: Demo) -> None:
    pass
