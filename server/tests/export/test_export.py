import csv
import json
from io import BytesIO, StringIO
from zipfile import ZipFile

import pytest
from PIL import Image
from sqlalchemy.sql.util import find_tables

from ironline.database import load_metadata
from ironline.export.records import build_queries
from ironline.moderation.models import Block
from ironline.sync.entities import MODELS
from tests.builders import (
    build_active_workout,
    build_body_entry,
    build_exercise,
    build_meal,
    build_set,
    build_workout,
)


def download_archive(client):
    response = client.get("/export")
    assert response.status_code == 200
    return ZipFile(BytesIO(response.content))


def download_document(client):
    return json.loads(download_archive(client).read("ironline.json"))


def download_csv(client, name="workouts.csv"):
    text = download_archive(client).read(name).decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def upload_photo(client):
    image = BytesIO()
    Image.new("RGB", (300, 400)).save(image, "JPEG")
    response = client.post("/photos", data={"date": "2026-06-12"}, files={"file": image.getvalue()})
    assert response.status_code == 201, response.text
    return response.json()["id"]


def test_new_account_exports_the_three_data_files(client):
    assert download_archive(client).namelist() == ["ironline.json", "workouts.csv", "body.csv"]


def test_document_states_its_format_version(client):
    assert download_document(client)["formatVersion"] == 1


def test_document_holds_rows_in_their_sync_format(client):
    meal, workout = build_meal(), build_workout()
    client.save("meal", meal)
    client.save("workout", workout)

    rows = download_document(client)["rows"]

    assert (rows["meal"], rows["workout"]) == ([meal], [workout])


def test_document_holds_no_credential(client):
    assert download_document(client)["rows"]["account"][0].keys() == {"id", "email", "createdAt"}


def test_export_holds_nothing_of_another_user(client, create_client):
    other_client = create_client()
    other_client.save("workout", build_workout())
    upload_photo(other_client)

    archive = download_archive(client)
    rows = json.loads(archive.read("ironline.json"))["rows"]

    assert [name for name, records in rows.items() if records] == ["account"]
    assert len(archive.namelist()) == 3


def test_export_does_not_reveal_who_blocked_the_user(client, create_client, database):
    blocker_id = create_client().user_id
    with database.write() as session:
        session.add(Block(blocker_id=blocker_id, blocked_id=client.user_id))

    assert download_document(client)["rows"]["block"] == []


def test_active_workout_is_not_exported(client):
    client.save("activeWorkout", build_active_workout(build_workout()))

    assert download_document(client)["rows"]["workout"] == []


def test_photo_is_exported_as_stored(client):
    photo_id = upload_photo(client)

    content = download_archive(client).read(f"photos/2026-06-12-{photo_id}.jpg")

    assert content == client.get(f"/photos/{photo_id}/image").content


def test_weight_keeps_its_decimals(client):
    client.save("workout", build_workout("2026-06-12", {"bench_press": [build_set(102.5)]}))

    assert download_csv(client)[0]["weight_kg"] == "102.5"


def test_workouts_are_listed_oldest_first(client):
    client.save("workout", build_workout("2026-06-12"))
    client.save("workout", build_workout("2026-06-01"))

    assert [row["date"] for row in download_csv(client)] == ["2026-06-01", "2026-06-12"]


def test_weigh_in_keeps_its_local_date(client):
    client.save("bodyEntry", build_body_entry("2026-06-12", weightKg=80, bodyFatPct=14.5))

    assert download_csv(client, "body.csv") == [
        {"date": "2026-06-12", "weight_kg": "80", "body_fat_pct": "14.5"}
    ]


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", " =1+1", "\t=1+1", "'quoted"])
def test_text_cannot_run_as_a_formula(client, name):
    exercise = build_exercise(name=name)
    client.save("exercise", exercise)
    client.save("workout", build_workout("2026-06-12", {exercise["id"]: [build_set()]}, notes=name))

    row = download_csv(client)[0]

    assert (row["exercise_name"], row["workout_notes"]) == (f"'{name}", f"'{name}")


def test_merged_exercise_is_exported_as_its_target(client):
    exercise = build_exercise(mergedIntoId="squat")
    client.save("exercise", exercise)
    client.save("workout", build_workout("2026-06-12", {exercise["id"]: [build_set()]}))

    assert download_csv(client)[0]["exercise_id"] == "squat"


def test_every_table_is_exported_or_known_to_be_internal():
    queried_tables = {
        table.name
        for query in build_queries("user").values()
        for table in find_tables(query, check_columns=True)
    }
    synced_tables = {model.__tablename__ for model in MODELS.values()}
    workout_tables = {"workout_exercises", "set_entries"}
    stats_tables = {"stats_summaries", "personal_records", "dots_snapshots", "muscle_scores"}
    exported_tables = queried_tables | synced_tables | workout_tables | stats_tables

    assert load_metadata().tables.keys() - exported_tables == {
        "applied_operations",
        "deleted_accounts",
        "epochs",
        "login_sessions",
        "oauth_grants",
        "password_reset_codes",
        "restored_versions",
        "row_versions",
    }
