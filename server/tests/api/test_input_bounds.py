"""Every string, list and number that a request can contain has a maximum."""

import re

import pytest

from daymark.chat.sockets import socket_router

# The parser of each format bounds its length, and the route's max_body_size bounds a file.
BOUNDED_FORMATS = {"uuid", "date", "date-time", "time", "binary"}
ANCHORED_FINITE_PATTERN = re.compile(r"\^(?!.*,\})[^*+]*\$")


def has_maximum(schema):
    if "enum" in schema or "const" in schema:
        return True
    match schema.get("type"):
        case "string":
            return bool(
                "maxLength" in schema
                or "contentMediaType" in schema
                or schema.get("format") in BOUNDED_FORMATS
                or ANCHORED_FINITE_PATTERN.fullmatch(schema.get("pattern", ""))
            )
        case "integer" | "number":
            return {"minimum", "maximum"} <= schema.keys()
        case "array":
            return "maxItems" in schema
        case "object":
            return not schema.get("additionalProperties")
        case schema_type:
            return schema_type in ("boolean", "null") or "anyOf" in schema


def list_unbounded_inputs(document, name, schema):
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        schema = document["components"]["schemas"][name]
    children = [
        *((f"{name}.{key}", child) for key, child in schema.get("properties", {}).items()),
        *((name, child) for child in schema.get("anyOf", [])),
        *([(f"{name}[]", schema["items"])] if "items" in schema else []),
    ]
    names = [] if has_maximum(schema) else [name]
    for child_name, child in children:
        names += list_unbounded_inputs(document, child_name, child)
    return names


def generate_input_schemas(document):
    for path_item in document["paths"].values():
        for operation in path_item.values():
            for parameter in operation.get("parameters", []):
                yield f"{operation['operationId']}.{parameter['name']}", parameter["schema"]
            for content in operation.get("requestBody", {}).get("content", {}).values():
                yield operation["operationId"], content["schema"]
    for event, route in socket_router.routes.items():
        yield event, {"$ref": route.payload_class.__name__}


def test_every_input_has_a_maximum(openapi_document):
    unbounded_inputs = {
        input_name
        for name, schema in generate_input_schemas(openapi_document)
        for input_name in list_unbounded_inputs(openapi_document, name, schema)
    }

    assert unbounded_inputs == set()


@pytest.mark.parametrize(
    "schema",
    [
        {},
        {"type": "string"},
        {"type": "string", "pattern": "^[0-9]+$"},
        {"type": "integer", "minimum": 0},
        {"type": "array", "items": {"type": "boolean"}},
        {"type": "array", "maxItems": 5, "items": {"anyOf": [{"type": "string"}]}},
    ],
)
def test_unbounded_schema_is_detected(schema):
    assert list_unbounded_inputs({}, "input", schema)
