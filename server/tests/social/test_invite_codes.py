import re

from ironline.crews.invite_codes import generate_invite_code, normalize_invite_code


def test_codes_have_eight_unambiguous_characters():
    codes = [generate_invite_code() for _ in range(200)]

    assert all(re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", code) for code in codes)


def test_case_and_whitespace_are_ignored():
    assert normalize_invite_code(" k7mp 2x\u00a0qd\n") == "K7MP2XQD"
