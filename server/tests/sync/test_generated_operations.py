"""Schemathesis rarely pairs an entity with a row of its type, so this test does."""

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.builders import build_operation
from tests.sync.rows import ROW_BUILDERS

JSON_VALUES = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats(allow_nan=False, allow_infinity=False)
    | st.text(),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(st.text(), values, max_size=3),
    max_leaves=5,
)


def replace_value(data, value):
    """Return `value` with one part, at any depth, replaced by arbitrary JSON."""
    if isinstance(value, dict) and value:
        key = data.draw(st.sampled_from(sorted(value)))
        return value | {key: replace_value(data, value[key])}
    if isinstance(value, list) and value and data.draw(st.booleans()):
        return [replace_value(data, value[0]), *value[1:]]
    return data.draw(JSON_VALUES)


@settings(
    max_examples=30,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data())
def test_any_field_value_is_rejected_or_pulled_as_it_was_applied(create_client, data):
    client = create_client()
    rows = {entity: build_row(client.user_id) for entity, build_row in ROW_BUILDERS.items()}
    operations = [
        build_operation(entity, row["id"], replace_value(data, row)) for entity, row in rows.items()
    ]

    response = client.sync(*operations)

    assert client.sync()["changes"] == response["changes"]
