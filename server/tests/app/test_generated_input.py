"""Sends each route valid and invalid input that schemathesis generates from its schema."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from hanaseba.app import build_openapi_document

EXAMPLE_COUNT = 12
SCHEMA = schemathesis.openapi.from_dict(build_openapi_document())
# An operation with no parameter and no body has no input to vary.
OPERATIONS = [
    operation
    for operation in (result.ok() for result in SCHEMA.get_all_operations())
    if operation.definition.raw.keys() & {"parameters", "requestBody"}
]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_input_causes_no_server_error(subscriber, operation):
    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    def send_case(case):
        arguments = case.as_transport_kwargs(base_url="http://testserver")
        arguments["headers"].pop("Authorization", None)
        del arguments["cookies"]
        assert subscriber.request(**arguments).status_code != 500

    send_case()
