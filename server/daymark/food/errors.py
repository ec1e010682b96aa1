from enum import auto

from daymark.core.errors import ErrorCode


class FoodErrorCode(ErrorCode):
    DUPLICATE_FOOD_OPTION = auto()
    TOO_MANY_FOOD_OPTIONS = auto()
