from tests.social.helpers import create_crew, post_link


def test_twenty_first_crew_is_refused(ana):
    for _ in range(20):
        create_crew(ana)

    error = ana.post("/crews", json={"name": "Dawn Patrol", "timeZone": "UTC"}).json()

    assert (error["code"], error["params"]) == ("too_many_crews", {"max": 20})


def test_partner_requests_are_limited_to_50_a_day(ana, ben):
    status_codes = [post_link(ana, "request", ben).status_code for _ in range(51)]

    assert status_codes == [200] * 50 + [429]


def test_gym_location_changes_are_limited_to_20_a_day(client):
    position = {"latitude": 38.72, "longitude": -9.14}

    status_codes = [client.put("/gym-location", json=position).status_code for _ in range(21)]

    assert status_codes == [204] * 20 + [429]


def test_reports_are_limited_to_10_a_day(ana, ben):
    report = {"userId": ben.user_id, "reason": "spam", "details": ""}

    status_codes = [ana.post("/reports", json=report).status_code for _ in range(11)]

    assert status_codes == [204] * 10 + [429]
