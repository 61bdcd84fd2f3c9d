"""What holds for photos and form checks alike."""

import pytest

from ironline.limits import Limit
from ironline.media import storage
from tests.media.uploads import list_media_files, run_upload_job, upload_photo, upload_video


@pytest.fixture(params=[("/photos", upload_photo), ("/formchecks", upload_video)])
def kind(request):
    return request.param


@pytest.fixture
def path(kind):
    return kind[0]


@pytest.fixture
def upload(kind):
    return kind[1]


def test_upload_creates_a_pending_job(client, upload, job_publisher):
    job = upload(client).json()["job"]

    assert (job["status"], job_publisher.job_ids) == ("pending", [job["id"]])


def test_upload_without_redis_is_kept_with_a_failed_job(client, path, upload, job_publisher):
    job_publisher.is_available = False

    upload(client)

    assert [record["job"]["status"] for record in client.get(path).json()] == ["failed"]


def test_upload_without_a_token_returns_401(anonymous_client, upload):
    assert upload(anonymous_client).status_code == 401


def test_request_without_a_file_returns_422(client, path):
    assert client.post(path, data={"file": "text"}).json()["params"] == {"field": "file"}


def test_list_is_newest_first(client, path, upload):
    first_id, second_id = upload(client).json()["id"], upload(client).json()["id"]

    assert [record["id"] for record in client.get(path).json()] == [second_id, first_id]


def test_list_omits_other_users(client, create_client, path, upload):
    upload(client)

    assert create_client().get(path).json() == []


def test_media_is_served_only_to_its_owner(client, create_client, anonymous_client, upload):
    urls = [value for key, value in upload(client).json().items() if key.endswith("Url")]
    callers = [client, create_client(), anonymous_client]

    statuses = [[caller.get(url).status_code for url in urls] for caller in callers]

    assert statuses == [[200, 200], [404, 404], [401, 401]]


def test_another_user_cannot_delete(client, create_client, path, upload):
    record_id = upload(client).json()["id"]

    assert create_client().delete(f"{path}/{record_id}").status_code == 404


def test_deleting_removes_the_record_and_its_files(client, settings, path, upload):
    client.delete(f"{path}/{upload(client).json()['id']}")

    assert (client.get(path).json(), list_media_files(settings)) == ([], [])


def test_job_of_a_deleted_record_leaves_no_file(client, database, settings, path, upload):
    response = upload(client)
    client.delete(f"{path}/{response.json()['id']}")

    run_upload_job(database, settings, response)

    assert list_media_files(settings) == []


def test_upload_over_the_quota_is_refused_and_leaves_no_file(client, settings, upload, monkeypatch):
    monkeypatch.setattr(storage, "MEDIA_QUOTA", Limit("mediaBytes", 0, 100))

    response = upload(client)

    assert (response.json()["code"], list_media_files(settings)) == ("media_quota_exceeded", [])


def test_deleting_a_users_media_keeps_that_of_others(client, create_client, settings):
    upload_video(client)
    upload_photo(create_client())

    storage.delete_user_media(settings, client.user_id)

    assert list_media_files(settings) == ["image.jpg", "thumbnail.jpg"]
