"""Job handlers that replace the real ones, to show the pending state and the timeout."""

import time
from functools import partial

from ironline.jobs.models import JobKind
from ironline.jobs.runner import JobContext, JobHandlers
from ironline.nutrition.schemas import FoodAdjustment, FoodProposal
from ironline.schemas import ApiModel

CANNED_DELAY_SECONDS = 3

CANNED_RESULTS: dict[JobKind, ApiModel] = {
    JobKind.FOOD_ADJUSTMENT: FoodAdjustment(
        outcome=FoodProposal(
            kind="proposal",
            logged_day_count=24,
            mean_intake_kcal=2640,
            weekly_rate_kg=-0.2,
            expenditure_kcal=2860,
            goal_intake_kcal=2860,
            training_day_share=0.5,
            current_base_kcal=2545,
            proposed_base_kcal=2660,
            applied_limit=None,
        )
    ),
}


def return_after_delay(result: ApiModel, _context: JobContext) -> ApiModel:
    time.sleep(CANNED_DELAY_SECONDS)
    return result


def block_until_killed(_context: JobContext) -> ApiModel:
    """Celery kills the child process at the task's time limit."""
    while True:
        time.sleep(1)


STAND_IN_HANDLERS: dict[str, JobHandlers] = {
    "canned": {
        kind: partial(return_after_delay, result) for kind, result in CANNED_RESULTS.items()
    },
    "never": dict.fromkeys(JobKind, block_until_killed),
}
