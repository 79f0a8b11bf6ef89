"""Derives bad requests from a valid one, keeping enough of it to get past the first check."""

import os
import random
from dataclasses import replace
from pathlib import Path

import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode

API = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
SEED = int(os.environ.get("BAD_INPUT_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("BAD_INPUT_EXAMPLES", "5"))

# Values at the edges of Python's and PostgreSQL's types, which random generation seldom hits.
BOUNDARY_VALUES = {
    "integer": [0, -1, 10**7, 2**31 - 1, 2**31, 2**63 - 1, 2**63, 1.5, float("inf")],
    "decimal": ["0", "-1", "0.0001", "9999999.95", "999999999999.99", "NaN", "1e999999999"],
    "date": ["0001-01-01", "2027-02-30", "9999-12-31"],
    "date-time": ["0001-01-01T00:00+23:59", "1970-01-01T00:00+23:59", "9999-12-31T23:59-23:59"],
    "string": ["", "\0", "\ud800", "²", "%_\\'", "0", str(2**31), str(2**63 - 1), "9" * 5000],
    "uuid": ["", 1],
    "boolean": [[]],
    "array": [[], [None], ["\0"], [str(2**31)]],
    "object": [[], {"\ud800": 1}],
}


def get_operation(route):
    method, path = route.split()
    return API[path][method]


def generate_boundary_requests(request):
    """Yield `request` with one value at a time replaced."""
    operation = get_operation(request.route)
    for location, parameters in (("path", operation.path_parameters), ("query", operation.query)):
        for parameter in parameters:
            for value in list_boundary_values(parameter.definition["schema"]):
                # A URL cannot carry a lone surrogate.
                if "\ud800" not in str(value):
                    values = getattr(request, location) | {parameter.name: value}
                    yield replace(request, **{location: values})
    if request.body is not None:
        schema = operation.definition.raw["requestBody"]["content"]["application/json"]["schema"]
        for body in generate_boundary_bodies(request.body, schema):
            yield replace(request, body=body)


def generate_boundary_bodies(value, schema):
    schema = resolve_reference(schema)
    yield None
    yield from list_boundary_values(schema)
    if isinstance(value, list):
        yield from ([item] for item in generate_boundary_bodies(value[0], schema["items"]))
    elif isinstance(value, dict):
        for name, field_schema in schema["properties"].items():
            for field_value in generate_boundary_bodies(value.get(name), field_schema):
                yield value | {name: field_value}


def list_boundary_values(schema):
    if "enum" in schema:
        return [*schema["enum"], [[]]]
    type_name = schema["type"][0] if isinstance(schema["type"], list) else schema["type"]
    return BOUNDARY_VALUES[schema.get("format", type_name)]


def resolve_reference(schema):
    if "$ref" not in schema:
        return schema
    return API.raw_schema["components"]["schemas"][schema["$ref"].rpartition("/")[2]]


def generate_random_requests(request):
    """Yield Schemathesis's requests: as generated, and mixed with the valid values."""
    operation = get_operation(request.route)
    if not (operation.query or operation.body):
        return
    generator = random.Random(SEED)
    for mode in GenerationMode:
        for case in draw_cases(operation, mode):
            query = dict(case.query or {})
            if request.file is not None:
                yield replace(request, file=request.file + generator.randbytes(20))
            elif not isinstance(case.body, bytes):
                body = None if request.body is None else case.body
                yield replace(request, query=query, body=body)
                yield replace(
                    request,
                    query=mix_values(request.query, query, generator),
                    body=mix_values(request.body, body, generator),
                )


def draw_cases(operation, mode):
    cases = []

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def mix_values(valid_values, generated_values, generator):
    if not isinstance(generated_values, dict):
        return valid_values
    chosen_items = (item for item in generated_values.items() if generator.random() < 0.3)
    return valid_values | dict(chosen_items)
