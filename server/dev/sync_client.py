"""A minimal phone, for benchmarks and reliability checks."""

from collections.abc import Sequence

import httpx2

from dev.sample_workouts import Json, build_upsert, get_yesterday
from ironline.enums import MuscleGroup
from ironline.ids import create_id

TIMEOUT_SECONDS = 120


class SyncClient:
    """A new account on `http`, whose requests carry its token from then on."""

    def __init__(self, http: httpx2.Client) -> None:
        credentials = {"email": f"{create_id()}@example.com", "password": create_id()}
        auth_session = http.post("/auth/signup", json=credentials).raise_for_status().json()
        http.headers["Authorization"] = f"Bearer {auth_session['token']}"
        self.http = http
        self.user_id: str = auth_session["userId"]
        self.cursor: Json | None = None

    def sync(self, operations: Sequence[Json] = ()) -> Json:
        """Raise unless every operation was applied."""
        body = {"cursor": self.cursor, "operations": operations}
        response: Json = self.http.post("/sync", json=body).raise_for_status().json()
        if failures := [result for result in response["results"] if result["status"] != "applied"]:
            raise RuntimeError(f"operations were not applied: {failures}")
        self.cursor = response["cursor"]
        return response

    def pull_all_rows(self) -> dict[str, Json]:
        self.cursor = None
        rows: dict[str, Json] = {}
        while True:
            response = self.sync()
            rows |= {change["rowId"]: change["row"] for change in response["changes"]}
            if not response["hasMore"]:
                return rows

    def become_discoverable(self) -> None:
        profile = {
            "id": self.user_id,
            "displayName": "Alex",
            "sex": "m",
            "birthYear": 1994,
            "experience": "intermediate",
            "units": "kg",
            "language": "en",
            "mode": "consistency",
            "preferredWeeklyDayCount": 3,
            "weeklyTargets": [{"weekStart": "2016-01-04", "dayCount": 3}],
        }
        self.sync([build_upsert("profile", profile)])
        self.http.put(
            "/gym-location", json={"latitude": 38.7, "longitude": -9.1}
        ).raise_for_status()
        self.http.patch("/partner-settings", json={"isDiscoverable": True}).raise_for_status()

    def upload_stats(self) -> None:
        score = {"avgWorkingKg": 60, "exerciseCount": 3, "setCount": 30, "confidence": "high"}
        stats = {
            "cursor": self.cursor,
            "date": get_yesterday().isoformat(),
            "personalRecords": [],
            "dotsSnapshots": [],
            "muscleScores": [{"muscleGroup": group, **score} for group in MuscleGroup],
            "currentTier": None,
            "weeklyFrequency": 3,
        }
        self.http.put("/stats", json=stats).raise_for_status()

    def create_crew(self) -> Json:
        """Return the new crew's overview."""
        response = self.http.post("/crews", json={"name": "Dawn Patrol", "timeZone": "UTC"})
        crew: Json = self.http.get(f"/crews/{response.raise_for_status().json()['id']}").json()
        return crew

    def join_crew(self, crew: Json) -> None:
        self.http.post("/crews/join", json={"inviteCode": crew["inviteCode"]}).raise_for_status()

    def request_food_adjustment(self) -> str:
        """Return the id of the job."""
        body = {
            "date": get_yesterday().isoformat(),
            "sex": "m",
            "goal": "maintain",
            "baseKcal": 2_500,
            "weeklyRateKg": 0,
        }
        job_id: str = self.http.post("/food-adjustments", json=body).raise_for_status().json()["id"]
        return job_id


def connect_client(url: str) -> SyncClient:
    return SyncClient(httpx2.Client(base_url=url, timeout=TIMEOUT_SECONDS))
