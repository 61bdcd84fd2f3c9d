"""Job handlers that replace the real ones, to show the pending state and the timeout."""

import time
from functools import partial

from dev.canned_media_results import build_canned_form_check_result, build_canned_photo_result
from ironline.jobs.models import JobKind
from ironline.jobs.runner import JobContext, JobHandler, JobHandlers
from ironline.nutrition.adjustment import WINDOW_DAY_COUNT, LoggedDay, calculate_adjustment
from ironline.nutrition.schemas import FoodAdjustment, FoodAdjustmentRequest
from ironline.schemas import ApiModel

CANNED_DELAY_SECONDS = 3


def build_canned_food_adjustment(context: JobContext) -> FoodAdjustment:
    request = FoodAdjustmentRequest.model_validate(context.params)
    days = [LoggedDay(request.base_kcal, is_training_day=False)] * WINDOW_DAY_COUNT
    losing_weight = request.model_copy(update={"weekly_rate_kg": -0.1})
    return FoodAdjustment(outcome=calculate_adjustment(losing_weight, days))


CANNED_HANDLERS: JobHandlers = {
    JobKind.FOOD_ADJUSTMENT: build_canned_food_adjustment,
    JobKind.FORM_CHECK: build_canned_form_check_result,
    JobKind.PHOTO_NOTES: build_canned_photo_result,
}


def run_after_delay(handler: JobHandler, context: JobContext) -> ApiModel:
    time.sleep(CANNED_DELAY_SECONDS)
    return handler(context)


def block_until_killed(_context: JobContext) -> ApiModel:
    """Celery kills the child process at the task's time limit."""
    while True:
        time.sleep(1)


STAND_IN_HANDLERS: dict[str, JobHandlers] = {
    "canned": {
        kind: partial(run_after_delay, handler) for kind, handler in CANNED_HANDLERS.items()
    },
    "never": dict.fromkeys(JobKind, block_until_killed),
}
