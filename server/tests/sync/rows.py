from tests import builders

# Each builder takes the user id.
ROW_BUILDERS = {
    "profile": builders.build_profile,
    "trainingSettings": builders.build_training_settings,
    "foodSettings": builders.build_food_settings,
    "recoveryCheckin": builders.build_recovery_checkin,
    "plannedTrainingDay": builders.build_planned_training_day,
    "exercise": lambda _: builders.build_exercise(),
    "routine": lambda _: builders.build_routine(),
    "workout": lambda _: builders.build_workout(),
    "bodyEntry": lambda _: builders.build_body_entry(),
    "meal": lambda _: builders.build_meal(),
}
