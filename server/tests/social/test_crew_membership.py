import pytest

from ironline.crews import membership
from tests.client import PASSWORD
from tests.social.helpers import create_crew, get_crew, join_crew


def test_invite_code_matches_regardless_of_case_and_spaces(ana, ben):
    crew_id = create_crew(ana)
    invite_code = get_crew(ana, crew_id)["inviteCode"]

    response = join_crew(ben, f" {invite_code[:4]} {invite_code[4:]} ".lower())

    assert response.json() == {"id": crew_id}


def test_guessing_invite_codes_is_rate_limited(ana, ben):
    invite_code = get_crew(ana, create_crew(ana))["inviteCode"]

    guess_status_codes = [join_crew(ben, f"0000000{digit}").status_code for digit in range(10)]

    assert guess_status_codes == [404] * 10
    assert join_crew(ben, invite_code).status_code == 429


def test_joining_twice_adds_one_member(ana, ben):
    crew_id = create_crew(ana, ben, ben)

    assert len(get_crew(ana, crew_id)["members"]) == 2


def test_full_crew_refuses_a_new_member(ana, ben, cleo, monkeypatch):
    monkeypatch.setattr(membership, "MAX_CREW_MEMBERS", 2)
    crew_id = create_crew(ana, ben)

    error = join_crew(cleo, get_crew(ana, crew_id)["inviteCode"]).json()

    assert (error["code"], error["params"]) == ("crew_full", {"max": 2})


def test_replaced_invite_code_stops_working(ana, ben):
    crew_id = create_crew(ana)
    old_code = get_crew(ana, crew_id)["inviteCode"]

    ana.post(f"/crews/{crew_id}/invite-code")

    assert join_crew(ben, old_code).json()["code"] == "invalid_invite_code"


@pytest.mark.parametrize(
    "body", [{"name": "  ", "timeZone": "UTC"}, {"name": "Crew", "timeZone": "Mars/Olympus"}]
)
def test_blank_name_or_unknown_time_zone_is_refused(ana, body):
    assert ana.post("/crews", json=body).status_code == 422


def test_owner_renames_the_crew(ana, ben):
    crew_id = create_crew(ana, ben)

    ana.patch(f"/crews/{crew_id}", json={"name": " Night Shift "})

    assert get_crew(ben, crew_id)["name"] == "Night Shift"


def test_member_cannot_use_owner_actions(ana, ben):
    crew_id = create_crew(ana, ben)

    responses = [
        ben.patch(f"/crews/{crew_id}", json={"name": "Mine"}),
        ben.post(f"/crews/{crew_id}/invite-code"),
        ben.delete(f"/crews/{crew_id}/members/{ana.user_id}"),
        ben.delete(f"/crews/{crew_id}"),
    ]

    assert [response.status_code for response in responses] == [403] * 4


def test_removed_member_loses_access(ana, ben):
    crew_id = create_crew(ana, ben)

    ana.delete(f"/crews/{crew_id}/members/{ben.user_id}")

    assert ben.get(f"/crews/{crew_id}").status_code == 404
    assert ben.get(f"/crews/{crew_id}/workouts").status_code == 404


def test_deleted_crew_disappears_for_its_members(ana, ben):
    ana.delete(f"/crews/{create_crew(ana, ben)}")

    assert ben.get("/crews").json() == []


def test_longest_standing_member_succeeds_a_leaving_owner(ana, ben, cleo):
    crew_id = create_crew(ana, cleo, ben)

    ana.delete(f"/crews/{crew_id}/members/{ana.user_id}")

    assert get_crew(ben, crew_id)["ownerId"] == cleo.user_id


def test_last_member_leaving_deletes_the_crew(ana, ben):
    crew_id = create_crew(ana)
    invite_code = get_crew(ana, crew_id)["inviteCode"]

    ana.delete(f"/crews/{crew_id}/members/{ana.user_id}")

    assert join_crew(ben, invite_code).status_code == 404


def test_deleting_the_account_hands_the_crew_over(ana, ben):
    crew_id = create_crew(ana, ben)

    ana.request("DELETE", "/account", json={"password": PASSWORD}).raise_for_status()

    assert get_crew(ben, crew_id)["ownerId"] == ben.user_id
