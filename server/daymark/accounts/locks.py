from daymark.accounts.models import User
from daymark.core.context import Context


async def lock_user(context: Context, user: User) -> None:
    """Serialize the user's account-level writes until commit, and reload `user`."""
    await context.session.refresh(user, with_for_update={"key_share": True})
