"""Analyze the clips that DIRECTORY/manifest.csv lists, and fail below the documented figures.

The manifest's columns are file, exercise (a tracked lift, or "none" for a clip without lifting),
full_rep_count and visible_faults ("none seen" for a fault-free clip). Missing files are skipped.
"""

import argparse
import csv
import sys
from dataclasses import dataclass
from pathlib import Path

from dev.analyze_video import analyze_file
from ironline.enums import TrackedLift
from ironline.vision.results import FaultCode, FormAnalysis

VIDEO_SUFFIXES = {".mp4", ".mov", ".webm"}
MIN_EXACT_SHARE = 0.95
MIN_WITHIN_ONE_SHARE = 0.95
EXPECTED_FAULT_REPS = {
    "squat_front_01.mp4": (FaultCode.KNEES_INWARD, [3]),
    "deadlift_side_03.mp4": (FaultCode.BENT_ARMS, [1]),
}
# A plate hides the trunk in this clip, so an unclear result is also correct.
OCCLUDED_SHALLOW_CLIP = "squat_side_01.mp4"


@dataclass(frozen=True)
class ClipOutcome:
    file_name: str
    expected_rep_count: int
    is_fault_free: bool
    analysis: FormAnalysis

    @property
    def count_error(self) -> int:
        return abs(self.analysis.rep_count - self.expected_rep_count)

    @property
    def fault_reps(self) -> dict[str, list[int]]:
        return {fix.code.value: fix.rep_numbers for fix in self.analysis.fixes}


def evaluate_clip(directory: Path, row: dict[str, str], lift: TrackedLift) -> ClipOutcome:
    outcome = ClipOutcome(
        file_name=row["file"],
        expected_rep_count=int(row["full_rep_count"]),
        is_fault_free=row["visible_faults"] == "none seen",
        analysis=analyze_file(directory / row["file"], lift),
    )
    counts = f"{outcome.analysis.rep_count} of {outcome.expected_rep_count} reps"
    details = outcome.analysis.unclear_reason or outcome.fault_reps or ""
    print(f"{outcome.file_name:34}{lift:16}{counts:16}{details}", flush=True)
    return outcome


def has_expected_fault(outcome: ClipOutcome) -> bool:
    if outcome.file_name == OCCLUDED_SHALLOW_CLIP:
        return (
            bool(outcome.analysis.unclear_reason) or FaultCode.SHALLOW_DEPTH in outcome.fault_reps
        )
    code, rep_numbers = EXPECTED_FAULT_REPS[outcome.file_name]
    return outcome.fault_reps.get(code) == rep_numbers


def report_share(label: str, results: list[bool], min_share: float) -> bool:
    is_met = sum(results) >= min_share * len(results)
    print(f"{label}: {sum(results)} of {len(results)}{'' if is_met else ' FAILED'}")
    return is_met


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("directory", type=Path)
    directory = parser.parse_args().directory
    with (directory / "manifest.csv").open(newline="") as manifest:
        rows = [
            row
            for row in csv.DictReader(manifest)
            if (path := directory / row["file"]).suffix in VIDEO_SUFFIXES and path.exists()
        ]
    if not rows:
        sys.exit(f"directory {directory} holds none of the clips in its manifest")

    lifting = [
        evaluate_clip(directory, row, TrackedLift(row["exercise"]))
        for row in rows
        if row["exercise"] != "none"
    ]
    negatives = [
        evaluate_clip(directory, row, lift)
        for row in rows
        if row["exercise"] == "none"
        for lift in TrackedLift
    ]
    known_faults = {*EXPECTED_FAULT_REPS, OCCLUDED_SHALLOW_CLIP}
    checks = [
        ("Exact count", [clip.count_error == 0 for clip in lifting], MIN_EXACT_SHARE),
        ("Count within one", [clip.count_error <= 1 for clip in lifting], MIN_WITHIN_ONE_SHARE),
        ("Fault-free, no fix", [not clip.fault_reps for clip in lifting if clip.is_fault_free], 1),
        ("Negative, no reps", [clip.count_error == 0 for clip in negatives], 1),
        (
            "Known fault",
            [has_expected_fault(clip) for clip in lifting if clip.file_name in known_faults],
            1,
        ),
    ]
    results = [report_share(*check) for check in checks]
    sys.exit(0 if all(results) else 1)


if __name__ == "__main__":
    main()
