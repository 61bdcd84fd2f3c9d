from fastapi.testclient import TestClient

from tests.builders import build_delete, build_upsert

PASSWORD = "correct horse battery"


class SignedInClient(TestClient):
    """One device of a signed-in user."""

    def __init__(self, app, auth_session):
        super().__init__(app, headers={"Authorization": f"Bearer {auth_session['token']}"})
        self.token = auth_session["token"]
        self.user_id = auth_session["userId"]
        self.email = auth_session["email"]

    def sync(self, *operations, cursor=None):
        response = self.post("/sync", json={"cursor": cursor, "operations": operations})
        assert response.status_code == 200, response.text
        return response.json()

    def push(self, operation):
        """Send one operation and return its result."""
        return self.sync(operation)["results"][0]

    def save(self, entity, row):
        """Upsert `row` over whatever version is stored, and return its new version."""
        result = self.push(build_upsert(entity, row, baseVersion=2**31))
        assert result["status"] == "applied", result
        return result["version"]

    def remove(self, entity, row_id):
        result = self.push(build_delete(entity, row_id))
        assert result["status"] == "applied", result

    def pull_rows(self, entity):
        """Return the live rows of `entity` on the first page of a pull from the start."""
        changes = self.sync()["changes"]
        return [change["row"] for change in changes if change["entity"] == entity and change["row"]]
