"""Hypothesis strategies for the JSON Schemas of the OpenAPI document."""

import re

from hypothesis import strategies as st

from tests.support.identities import encode_base64

# `st.text` rarely produces NUL, and never a surrogate.
CHARACTERS = st.one_of(st.characters(), st.just("\0"), st.integers(0xD800, 0xDFFF).map(chr))
TEXT = st.lists(CHARACTERS, max_size=12).map("".join)
HOSTILE_VALUES = st.one_of(
    TEXT,
    st.sampled_from(["\0", "\ud800", "%", "'", "9" * 30, "x" * 3000, "0001-01-01T00:00:00+23:59"]),
    st.sampled_from([None, True, [], {}, -1, 0, 2**31, 2**63, 10**40, 0.5, float("nan")]),
)


def create_valid_strategy(schema, document, known_strings):
    """Generates values that match `schema`, among them each of `known_strings` that fits."""

    def create_for(subschema):
        return create_valid_strategy(subschema, document, known_strings)

    if "$ref" in schema:
        return create_for(document["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    if "anyOf" in schema:
        return st.one_of([create_for(option) for option in schema["anyOf"]])
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    match schema["type"]:
        case "object":
            properties = {name: create_for(item) for name, item in schema["properties"].items()}
            required = {name: properties.pop(name) for name in schema.get("required", [])}
            return st.fixed_dictionaries(required, optional=properties)
        case "array":
            return st.lists(
                create_for(schema["items"]), min_size=schema.get("minItems", 0), max_size=3
            )
        case "integer":
            return st.integers(int(schema["minimum"]), int(schema["maximum"]))
        case "boolean":
            return st.booleans()
        case "null":
            return st.none()
        case "string":
            return _create_string_strategy(schema, known_strings)
    raise NotImplementedError(f"No strategy for {schema}")


def _create_string_strategy(schema, known_strings):
    if schema.get("contentEncoding") == "base64":
        sizes = st.sampled_from([32, 64, 16, 65])
        return sizes.flatmap(lambda size: st.binary(min_size=size, max_size=size)).map(
            encode_base64
        )
    if schema.get("format") == "date-time":
        return st.datetimes().map(lambda value: f"{value.isoformat()}Z")
    pattern = schema.get("pattern")
    generated = TEXT if pattern is None else st.from_regex(pattern, fullmatch=True)
    fitting = [value for value in known_strings if re.search(pattern or "", value)]
    return st.one_of(st.sampled_from(fitting), generated) if fitting else generated


@st.composite
def corrupt_value(draw, value):
    """Generates `value` with one node replaced by a hostile value."""
    if not value or not isinstance(value, dict | list) or draw(st.integers(0, 9)) == 9:
        return draw(HOSTILE_VALUES)
    key = draw(st.sampled_from(list(value) if isinstance(value, dict) else range(len(value))))
    copy = value.copy()
    copy[key] = draw(corrupt_value(value[key]))
    return copy
