"""Each field of each valid request, replaced in turn by values that break naive code."""

import json
import re

import pytest

from tests.api.matrix import RULES
from tests.api.matrix.chat import SOCKET_RULES
from tests.api.matrix.rule import fill_placeholders
from tests.helpers.sockets import SocketClient

NUL, LONE_SURROGATE = "\0", "\ud800"
EXTREME_NUMBERS = [-1, 2**31, 2**63, 10**30, 1e308, float("nan")]
EXTREME_TEXTS = [f"abcdefgh{NUL}", f"abcdefgh{LONE_SURROGATE}", "\U0001f600" * 30, "{0} %s\r\n'"]
EXTREME_TIMES = [
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "1969-01-02T00:00:00Z",
    "2000-01-01T00:00:00+23:59",
    "2099-12-31T00:00:00-23:59",
    "0001-01-01",
    "2000-01-01",
    "2099-12-31",
    "2000-01",
    "2099-12",
    10**18,
]


def list_replacements(value):
    """Return copies of the JSON `value`, each with one of its leaves replaced."""
    match value:
        case dict():
            return [value | {key: new} for key in value for new in list_replacements(value[key])]
        case list():
            return [[new] for new in list_replacements(value[0])]
        case int() | float():
            return EXTREME_NUMBERS
        case str() if value.isdecimal():
            return EXTREME_NUMBERS
        case str() if re.match(r"\d{4}-\d\d", value):
            return EXTREME_TIMES
        case str():
            return EXTREME_TEXTS
    return []


def list_request_variants(request):
    """A URL cannot encode a lone surrogate, and httpx's JSON encoder refuses it and NaN."""
    queries = list_replacements(request["params"])
    bodies = list_replacements(request["json"])
    return [
        *(
            request | {"params": query}
            for query in queries
            if LONE_SURROGATE not in json.dumps(query, ensure_ascii=False)
        ),
        *(request | {"json": None, "content": json.dumps(body)} for body in bodies),
    ]


@pytest.mark.parametrize("rule", [rule for rule in RULES if rule.body or rule.query], ids=str)
async def test_extreme_value_causes_no_server_error(scenario, api_schema, rule):
    client = scenario.clients[rule.permitted_role]
    for request in list_request_variants(rule.build_request(scenario.values)):
        async with scenario.roll_back():
            response = await client.request(**request, headers={"Content-Type": "application/json"})

        assert response.status_code < 500, request
        rule.get_operation(api_schema).validate_response(response)


@pytest.mark.parametrize(("event", "template"), [rule[:2] for rule in SOCKET_RULES])
async def test_extreme_socket_payload_causes_no_server_error(scenario, server_url, event, template):
    socket_client = SocketClient()
    await socket_client.connect(server_url, scenario.clients["owner"].token)
    payloads = list_replacements(fill_placeholders(template, scenario.values))
    error_codes = set()
    for payload in [*payloads, None, "text", [1], b"bytes"]:
        async with scenario.roll_back():
            ack = await socket_client.call(event, payload)
        error_codes.add(ack.get("error", {}).get("code"))
    await socket_client.close()

    assert error_codes <= {None, "validation_failed"}
