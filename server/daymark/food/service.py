from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from daymark.accounts.locks import lock_user
from daymark.accounts.models import User
from daymark.core.context import Context
from daymark.core.errors import NotFoundError, RuleViolationError
from daymark.food.errors import FoodErrorCode
from daymark.food.models import FoodOption

MAX_FOOD_OPTIONS = 50


async def list_food_options(context: Context, user: User) -> list[FoodOption]:
    options = await context.session.scalars(
        select(FoodOption).where(FoodOption.user_id == user.id).order_by(FoodOption.sequence_number)
    )
    return list(options)


async def create_food_option(context: Context, user: User, label: str) -> FoodOption:
    await lock_user(context, user)
    if len(await list_food_options(context, user)) >= MAX_FOOD_OPTIONS:
        raise RuleViolationError(
            FoodErrorCode.TOO_MANY_FOOD_OPTIONS,
            f"a user can have at most {MAX_FOOD_OPTIONS} food options",
            field="label",
            details={"max": str(MAX_FOOD_OPTIONS)},
        )
    option = await context.session.scalar(
        insert(FoodOption)
        .values(user_id=user.id, label=label, casefolded_label=label.casefold())
        .on_conflict_do_nothing()
        .returning(FoodOption)
    )
    if option is None:
        raise RuleViolationError(
            FoodErrorCode.DUPLICATE_FOOD_OPTION, f"label ({label}) already exists", field="label"
        )
    return option


async def delete_food_option(context: Context, user: User, option_id: UUID) -> None:
    deleted_id = await context.session.scalar(
        delete(FoodOption)
        .where(FoodOption.id == option_id, FoodOption.user_id == user.id)
        .returning(FoodOption.id)
    )
    if deleted_id is None:
        raise NotFoundError("food option", option_id)
