from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, delete, exists, literal, select
from sqlalchemy.dialects.postgresql import insert

from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.core.i18n import Language
from daymark.core.realtime import get_user_room
from daymark.notifications.models import DisabledCategory, NotificationCategory
from daymark.notifications.schemas import NotificationPreferences


@dataclass(frozen=True)
class DeliverySettings:
    language: Language
    is_push_enabled: bool


async def load_delivery_settings(
    context: Context, user_ids: Collection[UUID], category: NotificationCategory
) -> dict[UUID, DeliverySettings]:
    is_disabled = exists().where(
        DisabledCategory.user_id == User.id, DisabledCategory.category == category
    )
    # One array parameter costs far less than an IN list with a parameter per user.
    is_recipient = User.id == any_(literal(list(user_ids), ARRAY(Uuid)))
    rows = await context.session.execute(
        select(User.id, User.language, ~is_disabled).where(is_recipient)
    )
    return {
        user_id: DeliverySettings(language, is_enabled) for user_id, language, is_enabled in rows
    }


async def get_preferences(context: Context, user: User) -> NotificationPreferences:
    disabled_categories = set(
        await context.session.scalars(
            select(DisabledCategory.category).where(DisabledCategory.user_id == user.id)
        )
    )
    return NotificationPreferences.model_validate(
        {category.value: category not in disabled_categories for category in NotificationCategory}
    )


async def set_preference(
    context: Context, user: User, category: NotificationCategory, *, is_enabled: bool
) -> None:
    if is_enabled:
        await context.session.execute(
            delete(DisabledCategory).filter_by(user_id=user.id, category=category)
        )
    else:
        await context.session.execute(
            insert(DisabledCategory)
            .values(user_id=user.id, category=category)
            .on_conflict_do_nothing()
        )
    context.publish_change([get_user_room(user.id)], "notifications")
