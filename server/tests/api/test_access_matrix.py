"""Every route and socket event, called by every kind of caller."""

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from daymark.chat.sockets import socket_router
from tests.api import scenario as scenario_data
from tests.api.matrix import RULES
from tests.api.matrix.chat import SOCKET_RULES
from tests.api.matrix.rule import OK, Statuses, fill_placeholders, format_route
from tests.helpers.sockets import SocketClient

READERS_BY_SECRET = {
    "{ownerEmail}": {"owner", "admin"},
    str(scenario_data.OWNER_RATE): {"owner", "admin"},
    scenario_data.CORRECTION_REASON: {"owner", "admin"},
    "{termsHash}": {"owner", "admin"},
    "{documentId}": {"owner", "admin"},
    scenario_data.DRAFT_DUTIES: {"admin"},
    '"{inviteCode}"': {"admin"},
    scenario_data.DIRECT_TEXT: {"owner", "colleague"},
    scenario_data.INQUIRY_BODY: {"owner"},
    scenario_data.FOOD_LABEL: {"owner"},
}


async def send_request(scenario, rule, role):
    async with scenario.roll_back():
        return await scenario.clients[role].request(**rule.build_request(scenario.values))


def list_secrets(scenario, response):
    """Return the secrets in `response`. An id that the request itself named is not one."""
    request_text = f"{response.request.url} {response.request.read()}"
    return [
        secret
        for secret in READERS_BY_SECRET
        if (value := fill_placeholders(secret, scenario.values)) in response.text
        and (response.is_success or value not in request_text)
    ]


@pytest.fixture(scope="module", params=RULES, ids=str)
def rule(request):
    return request.param


@pytest.fixture(scope="module")
async def responses(scenario, rule):
    return {role: await send_request(scenario, rule, role) for role in Statuses._fields}


def test_every_route_has_a_rule(openapi_document):
    paths = openapi_document["paths"]
    routes = {format_route(method, path) for path in paths for method in paths[path]}

    assert {rule.route for rule in RULES} == routes


def test_each_caller_gets_the_expected_status(rule, responses):
    statuses = {
        role: OK if response.is_success else response.status_code
        for role, response in responses.items()
    }

    assert statuses == rule.statuses._asdict()


def test_no_caller_receives_the_secret_of_another(scenario, responses):
    leaks = [
        (role, secret)
        for role, response in responses.items()
        for secret in list_secrets(scenario, response)
        if role not in READERS_BY_SECRET[secret]
    ]

    assert leaks == []


def test_responses_match_the_schema(api_schema, rule, responses):
    for response in responses.values():
        rule.get_operation(api_schema).validate_response(response)


def test_shared_caches_may_not_store_the_responses(responses):
    for response in responses.values():
        assert response.headers["Cache-Control"].startswith(("no-store", "private"))


async def test_every_secret_is_visible_to_a_permitted_caller(scenario):
    """Without this, a secret that no route can return would pass the leak test."""
    visible_secrets = set()
    for rule in RULES:
        if rule.method == "GET":
            for role in ("owner", "admin"):
                visible_secrets.update(
                    list_secrets(scenario, await send_request(scenario, rule, role))
                )

    assert visible_secrets == set(READERS_BY_SECRET)


async def get_ack_status(server_url, client, event, payload):
    socket_client = SocketClient()
    try:
        await socket_client.connect(server_url, client.token)
        ack = await socket_client.call(event, payload)
    except SocketConnectionError:
        return 401
    finally:
        await socket_client.close()
    return OK if "data" in ack else {"not_found": 404}[ack["error"]["code"]]


def test_every_socket_event_has_a_rule():
    assert {event for event, _, _ in SOCKET_RULES} == set(socket_router.routes)


@pytest.mark.parametrize(("event", "template", "expected_statuses"), SOCKET_RULES)
async def test_each_caller_gets_the_expected_ack(
    scenario, server_url, event, template, expected_statuses
):
    payload = fill_placeholders(template, scenario.values)
    statuses = {}
    for role, client in scenario.clients.items():
        async with scenario.roll_back():
            statuses[role] = await get_ack_status(server_url, client, event, payload)

    assert statuses == expected_statuses._asdict()
