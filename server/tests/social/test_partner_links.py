from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import time_machine
from sqlalchemy import select

from ironline.clock import get_utc_now
from ironline.partners.models import PartnerLink
from tests.social.helpers import (
    block_user,
    link_partners,
    list_candidate_names,
    post_link,
    set_discoverable,
)


def list_link_names(client):
    links = client.get("/partner-links").json()
    return {
        state: [item["displayName"] for item in items] for state, items in links.items() if items
    }


def decline_request(sender, recipient):
    post_link(sender, "request", recipient).raise_for_status()
    post_link(recipient, "decline", sender).raise_for_status()


def test_request_is_sent_for_one_and_incoming_for_the_other(ana, ben):
    post_link(ana, "request", ben)

    assert (list_link_names(ana), list_link_names(ben)) == (
        {"sent": ["Ben"]},
        {"incoming": ["Ana"]},
    )


def test_requested_lifter_leaves_the_candidate_list(ana, ben):
    post_link(ana, "request", ben)

    assert list_candidate_names(ana) == []


def test_simultaneous_crossed_requests_become_one_accepted_link(ana, ben, database):
    with ThreadPoolExecutor() as executor:
        list(executor.map(post_link, [ana, ben], ["request", "request"], [ben, ana]))

    with database.read() as session:
        assert session.scalars(select(PartnerLink.status)).all() == ["accepted"]


def test_sender_cannot_accept_their_own_request(ana, ben):
    post_link(ana, "request", ben)

    assert post_link(ana, "accept", ben).status_code == 404


def test_request_to_oneself_is_refused(ana):
    assert post_link(ana, "request", ana).status_code == 404


def test_declined_sender_cannot_ask_again_after_29_days(ana, ben):
    with time_machine.travel(get_utc_now() - timedelta(days=29)):
        decline_request(ana, ben)

    assert post_link(ana, "request", ben).json()["code"] == "request_declined"


def test_declined_sender_can_ask_again_after_30_days(ana, ben):
    with time_machine.travel(get_utc_now() - timedelta(days=30, minutes=1)):
        decline_request(ana, ben)

    assert post_link(ana, "request", ben).json() == {"linkState": "sent"}


def test_declined_sender_cannot_reset_the_waiting_period(ana, ben):
    decline_request(ana, ben)

    ana.delete(f"/partner-links/{ben.user_id}")
    block_user(ana, ben)
    ana.delete(f"/blocks/{ben.user_id}")

    assert post_link(ana, "request", ben).json()["code"] == "request_declined"


def test_lifter_who_declined_can_send_a_request(ana, ben):
    decline_request(ana, ben)

    assert post_link(ben, "request", ana).json() == {"linkState": "sent"}


def test_recipient_can_remove_an_accepted_link(ana, ben):
    link_partners(ana, ben)

    ben.delete(f"/partner-links/{ana.user_id}")

    assert list_link_names(ana) == {}


def test_request_of_a_hidden_sender_is_not_listed(ana, ben):
    post_link(ana, "request", ben)

    set_discoverable(ana, False)

    assert list_link_names(ben) == {}


def test_contact_line_shows_only_after_acceptance(ana, ben):
    ben.patch("/partner-settings", json={"contactLine": "@ben"})
    post_link(ana, "request", ben)
    pending_profile = ana.get(f"/partners/{ben.user_id}").json()

    post_link(ben, "accept", ana)

    assert pending_profile["contactLine"] is None
    assert ana.get(f"/partners/{ben.user_id}").json()["contactLine"] == "@ben"


def test_accepted_partner_who_hides_stays_without_a_distance(ana, ben):
    link_partners(ana, ben)

    set_discoverable(ben, False)

    assert ana.get(f"/partners/{ben.user_id}").json()["distance"] is None
