from datetime import date

from ironline.crews.streak import MembershipPeriod, calculate_crew_streak

# Mondays. 28 December 2026 starts ISO week 53.
DEC_21, DEC_28, JAN_4 = date(2026, 12, 21), date(2026, 12, 28), date(2027, 1, 4)
TODAY = date(2027, 1, 6)


def build_period(*trained_weeks, joined_on=date(2026, 12, 1), left_on=None):
    return MembershipPeriod("user", joined_on, left_on, set(trained_weeks))


def test_weeks_in_which_everyone_trained_count_across_week_53():
    periods = [build_period(DEC_21, DEC_28, JAN_4), build_period(DEC_21, DEC_28, JAN_4)]

    assert calculate_crew_streak(periods, TODAY) == 3


def test_unfinished_week_does_not_break_the_streak():
    periods = [build_period(DEC_21, DEC_28, JAN_4), build_period(DEC_21, DEC_28)]

    assert calculate_crew_streak(periods, TODAY) == 2


def test_one_missed_week_ends_the_streak():
    periods = [build_period(DEC_21, DEC_28, JAN_4), build_period(DEC_21, JAN_4)]

    assert calculate_crew_streak(periods, TODAY) == 1


def test_member_is_exempt_in_the_week_of_joining():
    periods = [build_period(DEC_21, DEC_28), build_period(joined_on=date(2026, 12, 30))]

    assert calculate_crew_streak(periods, TODAY) == 2


def test_member_is_exempt_in_the_week_of_leaving():
    periods = [build_period(DEC_21, DEC_28), build_period(DEC_21, left_on=date(2027, 1, 3))]

    assert calculate_crew_streak(periods, TODAY) == 2


def test_leaving_does_not_repair_a_missed_week():
    periods = [build_period(DEC_21, DEC_28), build_period(DEC_21, left_on=JAN_4)]

    assert calculate_crew_streak(periods, TODAY) == 0


def test_week_without_any_workout_does_not_count():
    assert calculate_crew_streak([build_period(joined_on=TODAY)], TODAY) == 0
