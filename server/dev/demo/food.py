from daymark.core.context import Context
from daymark.food.service import create_food_option
from dev.demo.workplaces import Demo


async def load_food(context: Context, demo: Demo) -> None:
    for label in ["Bibimbap", "Tacos", "Pho", "Falafel wrap", "Ramen"]:
        await create_food_option(context, demo.users["mina"], label)
