"""Enumerations that several features share."""

from enum import StrEnum, auto


class WeightUnit(StrEnum):
    KG = auto()
    LB = auto()


class Sex(StrEnum):
    MALE = "m"
    FEMALE = "f"


class ExperienceLevel(StrEnum):
    BEGINNER = auto()
    INTERMEDIATE = auto()
    ADVANCED = auto()


class Mode(StrEnum):
    TRAIN_TOGETHER = auto()
    SHARP = auto()
    CONSISTENCY = auto()


class MuscleGroup(StrEnum):
    LEGS = auto()
    BACK = auto()
    CHEST = auto()
    SHOULDERS = auto()
    ARMS = auto()
    CORE = auto()


class TrackedLift(StrEnum):
    BENCH = auto()
    DEADLIFT = auto()
    SQUAT = auto()
    ROW = auto()
    OVERHEAD_PRESS = auto()


class Equipment(StrEnum):
    BARBELL = auto()
    DUMBBELL = auto()
    MACHINE = auto()
    CABLE = auto()
    BODYWEIGHT = auto()
    OTHER = auto()


class TrainingPlan(StrEnum):
    DELOAD = auto()
    NORMAL = auto()
    HARD = auto()


class WorkoutStatus(StrEnum):
    ACTIVE = auto()
    FINISHED = auto()


class FoodGoal(StrEnum):
    LOSE = auto()
    MAINTAIN = auto()
    GAIN = auto()


class Confidence(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


class Tier(StrEnum):
    BEGINNER = auto()
    NOVICE = auto()
    INTERMEDIATE = auto()
    ADVANCED = auto()
    ELITE = auto()
    WORLD_CLASS = auto()
