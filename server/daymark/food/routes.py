from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from daymark.accounts.dependencies import CurrentUser
from daymark.core.context import RequestContext
from daymark.core.schemas import Page
from daymark.food import service
from daymark.food.schemas import FoodOptionCreation, FoodOptionResponse

router = APIRouter(prefix="/food-options", tags=["food"])


@router.get("")
async def list_food_options(context: RequestContext, user: CurrentUser) -> Page[FoodOptionResponse]:
    options = await service.list_food_options(context, user)
    items = [FoodOptionResponse.model_validate(option) for option in options]
    return Page(items=items, next_cursor=None)


@router.post("", status_code=201)
async def create_food_option(
    body: FoodOptionCreation, context: RequestContext, user: CurrentUser
) -> FoodOptionResponse:
    option = await service.create_food_option(context, user, body.label)
    return FoodOptionResponse.model_validate(option)


@router.delete("/{optionId}", status_code=204)
async def delete_food_option(
    option_id: Annotated[UUID, Path(alias="optionId")], context: RequestContext, user: CurrentUser
) -> None:
    await service.delete_food_option(context, user, option_id)
