"""Schemathesis generates valid and invalid requests, which then get the scenario's real ids.

For a longer run: FUZZ_EXAMPLES=200 FUZZ_SEED=7 pytest tests/api/test_fuzzing.py
"""

import asyncio
import os

import hypothesis
import pytest
from schemathesis import GenerationMode, checks

from tests.api.matrix import RULES
from tests.api.matrix.rule import PLACEHOLDER, fill_placeholders

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "4"))
SEED = int(os.environ.get("FUZZ_SEED", "0"))
CHECKS = [
    checks.not_a_server_error,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
FIRST_RULE_BY_ROUTE = {rule.route: rule for rule in reversed(RULES)}


def generate_cases(operation, mode):
    """Generating before sending keeps Hypothesis, which is synchronous, apart from the server."""
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def replace_ids(generated_fields, valid_fields, values):
    """Use the rule's ids instead of generated ones, which would all end in a 404."""
    if not isinstance(generated_fields, dict):
        return generated_fields
    fields = {name: value for name, value in generated_fields.items() if not name.endswith("Id")}
    ids = {name: value for name, value in valid_fields.items() if PLACEHOLDER.search(str(value))}
    return fields | fill_placeholders(ids, values)


def apply_real_ids(case, rule, values):
    names = PLACEHOLDER.findall(case.path)
    case.path_parameters = {
        name: values[key] for name, key in zip(names, PLACEHOLDER.findall(rule.path), strict=True)
    }
    case.query = replace_ids(case.query, rule.query, values)
    case.body = replace_ids(case.body, rule.body or {}, values)


@pytest.mark.parametrize("rule", FIRST_RULE_BY_ROUTE.values(), ids=FIRST_RULE_BY_ROUTE)
async def test_generated_request_gets_a_documented_response(scenario, api_schema, server_url, rule):
    operation = rule.get_operation(api_schema)
    headers = {"Authorization": f"Bearer {scenario.clients[rule.permitted_role].token}"}
    has_inputs = rule.body or rule.query
    for mode in GenerationMode if has_inputs else [GenerationMode.POSITIVE]:
        for case in generate_cases(operation, mode):
            apply_real_ids(case, rule, scenario.values)
            async with scenario.roll_back():
                await asyncio.to_thread(
                    case.call_and_validate, base_url=server_url, headers=headers, checks=CHECKS
                )
