from tests.builders import build_exercise, build_routine, build_set, build_upsert, build_workout


def build_workout_upsert(exercise_id):
    return build_upsert("workout", build_workout(sets_by_exercise_id={exercise_id: [build_set()]}))


def test_workout_can_use_an_exercise_created_in_the_same_batch(client):
    exercise = build_exercise()

    response = client.sync(build_upsert("exercise", exercise), build_workout_upsert(exercise["id"]))

    assert response["results"][1]["status"] == "applied"


def test_workout_can_use_an_archived_and_merged_exercise(client):
    exercise = build_exercise(isArchived=True, mergedIntoId="squat")
    client.save("exercise", exercise)

    assert client.push(build_workout_upsert(exercise["id"]))["status"] == "applied"


def test_workout_cannot_use_the_exercise_of_another_user(client, create_client):
    exercise = build_exercise()
    create_client().save("exercise", exercise)

    assert client.push(build_workout_upsert(exercise["id"]))["error"]["code"] == "unknown_exercise"


def test_routine_cannot_use_an_unknown_exercise(client):
    result = client.push(build_upsert("routine", build_routine("missing")))

    assert result["error"]["params"] == {"exerciseId": "missing"}


def test_catalog_exercise_cannot_be_overwritten(client):
    result = client.push(build_upsert("exercise", build_exercise(id="squat")))

    assert result["error"]["code"] == "foreign_id"


def test_exercise_cannot_be_merged_into_an_unknown_one(client):
    result = client.push(build_upsert("exercise", build_exercise(mergedIntoId="missing")))

    assert result["error"]["code"] == "unknown_exercise"


def test_two_exercises_cannot_be_merged_into_each_other(client):
    first = build_exercise()
    second = build_exercise(mergedIntoId=first["id"])
    client.save("exercise", first)
    client.save("exercise", second)

    result = client.push(build_upsert("exercise", first | {"mergedIntoId": second["id"]}))

    assert result["error"]["params"] == {"field": "mergedIntoId"}
