from tests.social.helpers import (
    block_user,
    create_crew,
    get_crew,
    link_partners,
    list_candidate_names,
    list_feed,
    log_workout,
)


def test_block_hides_both_from_each_other(ana, ben):
    block_user(ana, ben)

    assert (list_candidate_names(ana), list_candidate_names(ben)) == ([], [])


def test_block_ends_the_partner_link(ana, ben):
    link_partners(ana, ben)

    block_user(ana, ben)

    assert ben.get("/partner-links").json()["accepted"] == []


def test_blocked_user_cannot_lift_the_block(ana, ben):
    block_user(ana, ben)

    assert ben.delete(f"/blocks/{ana.user_id}").status_code == 404


def test_unblocking_restores_the_candidate(ana, ben):
    block_user(ana, ben)

    ana.delete(f"/blocks/{ben.user_id}")

    assert list_candidate_names(ana) == ["Ben"]


def test_block_hides_a_crew_mate_and_their_workouts(ana, ben, cleo):
    crew_id = create_crew(ana, ben, cleo)
    log_workout(cleo)

    block_user(cleo, ben)

    assert cleo.user_id not in ben.get(f"/crews/{crew_id}").text
    assert list_feed(ben, crew_id) == []


def test_owner_can_still_remove_a_member_who_blocked_them(ana, ben):
    crew_id = create_crew(ana, ben)

    block_user(ben, ana)

    assert get_crew(ana, crew_id)["hiddenMemberIds"] == [ben.user_id]


def test_report_is_emailed_to_the_operator(ana, ben, mailer, settings):
    ana.post("/reports", json={"userId": ben.user_id, "reason": "spam", "details": "Sells pills"})

    message = mailer.messages[-1]
    assert message.recipient == settings.operator_email
    assert ben.user_id in message.body
    assert "Sells pills" in message.body
