"""Adds to the OpenAPI file what no route declares: error codes and socket payloads."""

from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from daymark.core.errors import ErrorCode
from daymark.core.schemas import SocketPayload


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = app.openapi()
    _, payload_schemas = models_json_schema(
        [(payload_class, "serialization") for payload_class in SocketPayload.__subclasses__()],
        ref_template="#/components/schemas/{model}",
    )
    error_codes = {code.value for code_class in ErrorCode.__subclasses__() for code in code_class}
    schemas = {
        **payload_schemas["$defs"],
        **document["components"]["schemas"],
        "ErrorCode": {"type": "string", "enum": sorted(error_codes)},
    }
    components = {**document["components"], "schemas": dict(sorted(schemas.items()))}
    return {**document, "components": components}
